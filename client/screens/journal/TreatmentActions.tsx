import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { layout } from "@/components/layout";
import { DeleteRow, MenuRow } from "@/components/Row";
import { useWording } from "@/contexts/AppearanceContext";
import { useRuntime } from "@/contexts/RuntimeContext";
import { datesOf, joinParts } from "@/lib/diary/describe";
import type { Diary } from "@/lib/diary/diary";
import { linesNotPloughedIn, linksBrokenBy } from "@/lib/diary/ploughingIn";
import type { Treatment } from "@/lib/diary/treatment";
import type { EntryOrigin, Navigation } from "@/types/navigation";

export function TreatmentActions({ diary, treatment }: { diary: Diary; treatment: Treatment }) {
  const { t } = useWording();
  const { diaryStore, messages } = useRuntime();
  const navigation = useNavigation<Navigation>();
  const open = (intent: EntryOrigin["intent"]) => () =>
    navigation.navigate("Entry", { intent, id: treatment.id });

  async function remove() {
    const dates = datesOf(linksBrokenBy(diary, treatment));
    const isSure = await messages.ask({
      title: t("detail.deleteTitle"),
      message: joinParts(
        [dates && t("detail.deleteUnlinks", { dates }), t("detail.deleteMessage")],
        "\n\n",
      ),
      confirm: t("common.delete"),
      destructive: true,
    });
    if (!isSure) return;
    try {
      await diaryStore.remove("treatments", treatment.id);
      navigation.goBack();
      messages.toast(t("detail.deleted"));
    } catch {
      messages.toast(t("common.writeFailed"));
    }
  }

  return (
    <View style={layout.rows}>
      {linesNotPloughedIn(diary, treatment).length > 0 && (
        <MenuRow
          icon="pitchfork"
          title={t("detail.recordPloughingIn")}
          onPress={open("ploughIn")}
        />
      )}
      <MenuRow icon="repeat" title={t("detail.repeat")} onPress={open("repeat")} />
      <MenuRow icon="pencil-outline" title={t("common.edit")} onPress={open("edit")} />
      <DeleteRow onPress={remove} />
    </View>
  );
}

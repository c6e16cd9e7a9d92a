import { useNavigation } from "@react-navigation/native";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { MenuRow } from "@/components/Row";
import { useWording } from "@/contexts/AppearanceContext";
import { useRuntime } from "@/contexts/RuntimeContext";
import { useCruise } from "@/hooks/useCruise";
import type { Navigation } from "@/types/navigation";

/** What holds a running session back, and what can follow a finished one. */
export function SessionNotes() {
  const { t } = useWording();
  const navigation = useNavigation<Navigation>();
  const { cruiseStore } = useRuntime();
  const isFinished = useCruise(({ session }) => session === "finished");
  const screenOnly = useCruise((state) => state.screenOnly);
  const soundFailed = useCruise((state) => state.soundFailed && state.settings.soundOn);

  return (
    <>
      {soundFailed && <Notice text={t("speed.soundFailed")} />}
      {screenOnly && (
        <MenuRow
          tone="notice"
          title={t("speed.screenOnly")}
          detail={t("speed.access.denied.action")}
          onPress={cruiseStore.mendAccess}
        />
      )}
      {isFinished && (
        <Button
          large
          kind="secondary"
          icon="notebook-plus-outline"
          label={t("speed.logWork")}
          onPress={() => {
            cruiseStore.forgetFinished();
            navigation.navigate("Tabs", { screen: "Journal" });
            navigation.navigate("Entry");
          }}
        />
      )}
    </>
  );
}

import { useController } from "react-hook-form";

import { CropBox } from "@/components/form/CropBox";
import { SwitchBox } from "@/components/form/SwitchBox";
import { TextBox } from "@/components/form/TextBox";
import { DeleteRow, Row } from "@/components/Row";
import { useWording } from "@/contexts/AppearanceContext";
import { useRuntime } from "@/contexts/RuntimeContext";
import { historyOf } from "@/lib/diary/diary";
import type { Field } from "@/lib/diary/field";
import { blankField, fieldDraftOf, judgeField } from "@/lib/entry/fieldDraft";
import type { ScreenProps } from "@/types/navigation";

import { FormScreen } from "./FormScreen";
import { useCatalogueForm } from "./useCatalogueForm";

export default function FieldScreen({ route }: ScreenProps<"Field">) {
  const { t, number } = useWording();
  const { diaryStore, messages } = useRuntime();
  const { id } = route.params;
  const { editor, control, diary, saved, remove } = useCatalogueForm("fields", id, {
    initial: (field, diary) =>
      fieldDraftOf(diary, field ?? blankField(id, new Date()), new Date(), number),
    judge: (typed, diary) => judgeField(diary, typed, new Date()),
  });
  const { value: crops, onChange: setCrops } = useController({ control, name: "crops" }).field;

  const archive = (field: Field) =>
    editor.finishWith(async () => {
      const isSure = await messages.ask({
        title: t("farm.archiveTitle", { name: field.name }),
        message: t("farm.archiveMessage"),
        confirm: t("farm.archive"),
      });
      if (!isSure) return undefined;
      await diaryStore.save("fields", {
        ...field,
        archived: true,
        updatedAt: new Date().toISOString(),
      });
      return t("farm.archivedToast");
    });

  function restore() {
    editor.form.setValue("archived", false);
    return editor.submit();
  }

  return (
    <FormScreen title={t(saved ? "farm.fields.one" : "farm.fields.add")} editor={editor}>
      {saved?.archived && (
        <Row
          icon="archive-arrow-up-outline"
          title={t("farm.restoreField")}
          detail={t("farm.archived")}
          onPress={restore}
        />
      )}
      <TextBox control={control} name="name" label={t("labels.name")} autoFocus={!saved} />
      <TextBox control={control} name="areaHa" label={t("labels.area")} unit="ha" />
      <CropBox
        label={t("farm.currentCrop")}
        optional
        crops={crops}
        onChange={(crop) => setCrops(crop ? [crop] : [])}
      />
      <TextBox control={control} name="parcelNo" label={t("farm.parcelNo")} optional />
      <SwitchBox
        control={control}
        name="steepSlope"
        label={t("labels.steepSlope")}
        hint={t("farm.steepHint")}
      />
      {saved && !(saved.archived && historyOf(diary, id).length > 0) && (
        <DeleteRow
          onPress={() => (historyOf(diary, id).length > 0 ? archive(saved) : remove(saved.name))}
        />
      )}
    </FormScreen>
  );
}

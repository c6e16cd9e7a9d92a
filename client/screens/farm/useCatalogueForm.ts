import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import type { FieldValues } from "react-hook-form";

import { useWording } from "@/contexts/AppearanceContext";
import { useRuntime } from "@/contexts/RuntimeContext";
import { useRecordForm } from "@/hooks/useRecordForm";
import { findById } from "@/lib/collections";
import { type Diary, type RecordOf, recordsOf } from "@/lib/diary/diary";
import type { Verdict } from "@/lib/entry/verdict";
import type { Catalogue } from "@/types/navigation";

interface Options<C extends Catalogue, Typed> {
  initial(saved: RecordOf<C> | undefined, diary: Diary): Typed;
  judge(typed: Typed, diary: Diary): Verdict<RecordOf<C>>;
}

/** The form of one field, fertilizer or product, new or saved. */
export function useCatalogueForm<C extends Catalogue, Typed extends FieldValues>(
  catalogue: C,
  id: string,
  options: Options<C, Typed>,
) {
  const { t } = useWording();
  const navigation = useNavigation();
  const { diaryStore, messages } = useRuntime();
  const [diary] = useState(() => diaryStore.getState().diary);
  const saved = findById(recordsOf(diary, catalogue), id);

  const editor = useRecordForm({
    initial: () => options.initial(saved, diary),
    judge: (typed) => options.judge(typed, diary),
    save: (record) => diaryStore.save(catalogue, record).then(() => t("farm.saved")),
    close: navigation.goBack,
  });

  const remove = (name: string) =>
    editor.finishWith(async () => {
      const isSure = await messages.ask({
        title: t("farm.deleteTitle", { name }),
        message: t("farm.deleteMessage"),
        confirm: t("common.delete"),
        destructive: true,
      });
      return isSure ? diaryStore.remove(catalogue, id).then(() => t("farm.deleted")) : undefined;
    });

  return { editor, control: editor.form.control, diary, saved, remove };
}

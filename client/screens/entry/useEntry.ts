import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { useWording } from "@/contexts/AppearanceContext";
import { useRuntime } from "@/contexts/RuntimeContext";
import { useRecordForm } from "@/hooks/useRecordForm";
import { findById } from "@/lib/collections";
import { type Day, dayOf } from "@/lib/diary/days";
import { datesOf } from "@/lib/diary/describe";
import { linksBrokenBy } from "@/lib/diary/ploughingIn";
import type { Treatment } from "@/lib/diary/treatment";
import { type Answer, changesFrom, ploughIn, type Situation } from "@/lib/entry/autofill";
import { blankDraft, dayOfDraft, type Draft, draftOf } from "@/lib/entry/draft";
import { doAgain } from "@/lib/entry/materials";
import { judgeDraft, stamped } from "@/lib/entry/rules";
import type { EntryOrigin, Navigation } from "@/types/navigation";

function firstDraft(blank: Situation, origin?: EntryOrigin): Draft {
  const source = findById(blank.diary.treatments, origin?.id);
  if (!origin || !source) return blank.draft;
  if (origin.intent === "edit") return draftOf(source, blank.number);
  const answer = origin.intent === "repeat" ? doAgain(source) : ploughIn(source, origin.fieldId);
  return { ...blank.draft, ...changesFrom(answer, blank) };
}

/** The one form behind all three steps. */
export function useEntry(origin?: EntryOrigin) {
  const { t, number } = useWording();
  const { diaryStore, messages, services } = useRuntime();
  const navigation = useNavigation<Navigation>();
  const diary = () => diaryStore.getState().diary;
  const today = () => dayOf(new Date());

  async function save(treatment: Treatment) {
    const before = findById(diary().treatments, treatment.id);
    const dates = before && datesOf(linksBrokenBy(diary(), before, treatment));
    const isSure =
      !dates ||
      (await messages.ask({
        title: t("entry.unlinkTitle"),
        message: t("entry.unlinkMessage", { dates }),
        confirm: t("common.save"),
      }));
    if (!isSure) return undefined;
    await diaryStore.save("treatments", stamped(diary(), treatment, new Date()));
    return t("entry.saved");
  }

  const editor = useRecordForm({
    initial() {
      const draft = blankDraft(services.newId(), new Date());
      return firstDraft({ diary: diary(), draft, day: today(), number }, origin);
    },
    judge: (draft: Draft) => judgeDraft(diary(), draft, today()),
    save,
    close: navigation.popToTop,
  });
  const { form } = editor;
  const [day, setDay] = useState(() => dayOfDraft(form.getValues()) ?? today());

  function apply(answer: Answer, onDay = day) {
    const changes = changesFrom(answer, {
      diary: diary(),
      draft: form.getValues(),
      day: onDay,
      number,
    });
    for (const box of Object.keys(changes) as (keyof Draft)[]) {
      form.setValue(box, changes[box], { shouldDirty: true });
    }
    if (form.formState.isSubmitted) void form.trigger();
  }

  function changeDay(newDay: Day) {
    apply(() => ({}), newDay);
    setDay(newDay);
  }

  return { ...editor, control: form.control, day, apply, changeDay };
}

export interface StepProps {
  entry: ReturnType<typeof useEntry>;
}

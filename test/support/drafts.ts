import { changesFrom } from "@/lib/entry/autofill";
import { blankDraft, dayOfDraft, draftOf } from "@/lib/entry/draft";
import { WORDING } from "@/lib/wording";

export const TODAY = "2027-01-08";

const { number } = WORDING.pl;

/** Each step is an answer, or a day typed into the date box. */
const after = (diary, first, steps) =>
  steps.reduce((draft, step) => {
    const [answer, day] =
      typeof step === "string" ? [() => ({ date: step }), step] : [step, dayOfDraft(draft)];
    return { ...draft, ...changesFrom(answer, { diary, draft, day, number }) };
  }, first);

export const answered = (diary, ...steps) =>
  after(diary, blankDraft("new", new Date(`${TODAY}T12:00`)), steps);

export const edited = (diary, record, ...steps) => after(diary, draftOf(record, number), steps);

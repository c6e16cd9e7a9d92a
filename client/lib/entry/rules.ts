/** Rules that depend on today, the farm or the field. They bind what is typed, never old records. */
import { findById } from "@/lib/collections";
import { addDays, type Day } from "@/lib/diary/days";
import { readDecimal } from "@/lib/diary/decimal";
import type { Diary } from "@/lib/diary/diary";
import { needsExtendedRecords } from "@/lib/diary/farm";
import { fieldOf } from "@/lib/diary/field";
import { linkCandidates } from "@/lib/diary/ploughingIn";
import { covers, type Treatment, TREATMENT_SCHEMAS, treatmentSchema } from "@/lib/diary/treatment";

import { dayOfDraft, type Draft } from "./draft";
import { judge, type Problems, type Verdict } from "./verdict";

function needsCrop(diary: Diary, type: Draft["type"], typedNContent: string) {
  if (type === "sowing" || type === "protection" || type === "harvest") return true;
  const limeWithN = type === "liming" && Number(readDecimal(typedNContent).value) > 0;
  return (type === "fertilization" || limeWithN) && needsExtendedRecords(diary.farm);
}

function cropProblems(diary: Diary, { type, application, lines }: Draft): Problems {
  if (!needsCrop(diary, type, application.nContent)) return {};
  return Object.fromEntries(
    lines.flatMap((line, index) => (line.crop ? [] : [[`lines.${index}.crop`, "cropRequired"]])),
  );
}

function linkProblems(diary: Diary, draft: Draft, date: Day): Problems {
  const { type, steepSlope, lines, fertilizationId } = draft;
  if (type !== "ploughingIn") return {};
  const spread = findById(linkCandidates(diary, { date, lines }), fertilizationId);
  if (!spread && findById(diary.treatments, fertilizationId))
    return { fertilizationId: "linkMisfits" };
  if (!steepSlope || !needsExtendedRecords(diary.farm)) return {};
  if (!spread) return { fertilizationId: "linkRequired" };
  const missesSlope = lines.some(
    (line) => fieldOf(diary, line).steepSlope && !covers(spread, line.fieldId),
  );
  return missesSlope ? { fertilizationId: "linkMissesField" } : {};
}

/** The draft without the boxes of other types. */
function ownBoxes(draft: Draft) {
  const { entries } = TREATMENT_SCHEMAS[draft.type ?? "other"];
  return Object.fromEntries(Object.entries(draft).filter(([box]) => box in entries));
}

export function judgeDraft(diary: Diary, draft: Draft, today: Day): Verdict<Treatment> {
  const date = dayOfDraft(draft);
  return judge(treatmentSchema, ownBoxes(draft), {
    ...cropProblems(diary, draft),
    ...(date && linkProblems(diary, draft, date)),
    ...(date && date > addDays(today, 1) && { date: "future" }),
  });
}

/** The record to store. A line whose crop area was corrected takes the field's present area too. */
export function stamped(diary: Diary, treatment: Treatment, now: Date): Treatment {
  const before = findById(diary.treatments, treatment.id);
  const lines = treatment.lines.map((line) => {
    const saved = before?.lines.find(({ fieldId }) => fieldId === line.fieldId);
    return saved?.cropAreaHa === line.cropAreaHa
      ? line
      : { ...line, fieldAreaHa: fieldOf(diary, line).areaHa };
  });
  const updatedAt = now.toISOString();
  return { ...treatment, lines, createdAt: before?.createdAt ?? updatedAt, updatedAt };
}

/** The treatment that the figures typed so far would make, for live N figures and notices. */
export const previewDraft = (draft: Draft, day: Day) =>
  judge(treatmentSchema, ownBoxes({ ...draft, date: day, notes: "" })).record;

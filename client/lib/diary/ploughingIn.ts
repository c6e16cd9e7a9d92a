import { isOnStandingCrop } from "./cropHistory";
import { addDays } from "./days";
import { type Diary, type FieldWork, historyOf } from "./diary";
import { fieldOf } from "./field";
import {
  covers,
  isSpreading,
  type Line,
  newestFirst,
  type Spreading,
  spreadsNatural,
  type Treatment,
  type TreatmentOf,
} from "./treatment";

type PloughingIn = TreatmentOf<"ploughingIn">;
type Tillage = Pick<PloughingIn, "date" | "lines">;

/** The fields on which this tillage could have worked that treatment's fertilizer in. */
const sharedLines = ({ date, lines }: Tillage, spread: Treatment): Line[] =>
  spreadsNatural(spread) && spread.date <= date
    ? lines.filter((line) => covers(spread, line.fieldId))
    : [];

/** What a ploughing-in on that day and those fields may link to, newest first. */
export const linkCandidates = (diary: Diary, { date, lines }: Tillage): Spreading[] =>
  [
    ...new Set(
      lines.flatMap((line) => historyOf(diary, line.fieldId).map((work) => work.treatment)),
    ),
  ]
    .filter(isSpreading)
    .filter((spread) => sharedLines({ date, lines }, spread).length > 0)
    .sort(newestFirst);

/** A stored link counts only while the fertilization still fits it. */
export const linkedFertilization = (diary: Diary, ploughingIn: PloughingIn) =>
  linkCandidates(diary, ploughingIn).find(({ id }) => id === ploughingIn.fertilizationId);

const pointsAt = (treatment: Treatment, { id }: Treatment): treatment is PloughingIn =>
  treatment.type === "ploughingIn" && treatment.fertilizationId === id;

/** The earliest ploughing-in of this fertilization on this field. */
export function ploughingInOf(diary: Diary, { treatment: spread, line }: FieldWork) {
  if (!spreadsNatural(spread)) return undefined;
  return historyOf(diary, line.fieldId).findLast(
    ({ treatment }) => pointsAt(treatment, spread) && treatment.date >= spread.date,
  )?.treatment;
}

export const linesNotPloughedIn = (diary: Diary, treatment: Treatment): Line[] =>
  spreadsNatural(treatment)
    ? treatment.lines.filter((line) => !ploughingInOf(diary, { treatment, line }))
    : [];

export const latestUnlinked = (diary: Diary, tillage: Tillage) =>
  linkCandidates(diary, tillage).find((spread) =>
    linesNotPloughedIn(diary, spread).some((line) => covers(tillage, line.fieldId)),
  );

/** Natural fertilizer must be worked into bare arable land on a steep slope. */
export const mustBePloughedIn = (diary: Diary, work: FieldWork) =>
  spreadsNatural(work.treatment) &&
  fieldOf(diary, work.line).steepSlope &&
  !isOnStandingCrop(diary, work);

/** The first ploughing or cultivation on any of these fields within a week from the day. */
export function tillageAfter(diary: Diary, { date, lines }: Tillage) {
  const weekLater = addDays(date, 7);
  return diary.treatments.findLast(
    (other) =>
      (other.type === "ploughing" || other.type === "cultivation") &&
      other.date >= date &&
      other.date <= weekLater &&
      lines.some((line) => covers(other, line.fieldId)),
  );
}

/** The ploughings-in that lose their link on some field if `before` becomes `after`, or goes. */
export const linksBrokenBy = (diary: Diary, before: Treatment, after?: Treatment) =>
  diary.treatments.filter((other) => {
    if (!pointsAt(other, before)) return false;
    const kept = after ? sharedLines(other, after) : [];
    return sharedLines(other, before).some((line) => !kept.includes(line));
  });

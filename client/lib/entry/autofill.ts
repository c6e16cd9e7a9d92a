/** How one answer in the treatment form fills in the others. */
import { distinctBy, findById } from "@/lib/collections";
import type { Crop } from "@/lib/diary/crop";
import { cropOn } from "@/lib/diary/cropHistory";
import { type Day, formatDay, monthOf } from "@/lib/diary/days";
import type { Diary } from "@/lib/diary/diary";
import { fieldOf } from "@/lib/diary/field";
import { latestUnlinked, linesNotPloughedIn, tillageAfter } from "@/lib/diary/ploughingIn";
import { covers, type Line, type Treatment, type TreatmentType } from "@/lib/diary/treatment";

import {
  cropOffer,
  type Draft,
  NO_APPLICATION,
  type Offer,
  typedLine,
  type WriteNumber,
} from "./draft";

export interface Situation {
  diary: Diary;
  draft: Draft;
  /** The last whole date that the date box held. */
  day: Day;
  number: WriteNumber;
}

/** Gives the boxes to change. */
export type Answer = (situation: Situation) => Partial<Draft>;

/** Winter rape opens the autumn sowings in August. */
const isAutumn = (day: Day) => monthOf(day) >= 8;

function offeredCrop({ diary, draft, day }: Situation, line: Line) {
  const grown = cropOn(diary, fieldOf(diary, line), day);
  if (draft.type !== "sowing") return grown;
  // A saved sowing that is moved to the right field is still a sowing of the same crop.
  return findById(diary.treatments, draft.id) ? (draft.seed ?? grown) : (grown ?? draft.seed);
}

/** What the app offers for the draft's type, day and fields, wherever the farmer has not spoken. */
function offers(situation: Situation): Partial<Draft> {
  const { diary, draft, day } = situation;
  const { type, lines } = draft;
  const isOpen = (offer: Offer) => !draft.settled.includes(offer);
  const changes: Partial<Draft> = {
    lines: lines.map((line) =>
      isOpen(cropOffer(line)) ? { ...line, crop: offeredCrop(situation, line) } : line,
    ),
  };
  if (type === "sowing" && isOpen("autumnSowing")) changes.autumnSowing = isAutumn(day);
  if (type === "ploughingIn" && isOpen("steepSlope")) {
    changes.steepSlope = lines.some((line) => fieldOf(diary, line).steepSlope);
  }
  if (type === "ploughingIn" && isOpen("fertilizationId")) {
    changes.fertilizationId = latestUnlinked(diary, { date: day, lines })?.id ?? "";
  }
  return changes;
}

/** The answer's own changes, and those that follow from them. */
export function changesFrom(answer: Answer, situation: Situation): Partial<Draft> {
  const own = answer(situation);
  return { ...own, ...offers({ ...situation, draft: { ...situation.draft, ...own } }) };
}

/** From now on these values stay as they are, whatever becomes of the date or the fields. */
export const settle =
  (...offered: Offer[]): Answer =>
  ({ draft }) => ({ settled: [...new Set([...draft.settled, ...offered])] });

export const chooseFields =
  (fieldIds: string[]): Answer =>
  ({ diary, draft, number }) => {
    const typed = distinctBy([...draft.lines, ...draft.untickedLines], (line) => line.fieldId);
    const lineOf = (fieldId: string): Line => {
      const { areaHa } = fieldOf(diary, { fieldId });
      const whole = { fieldId, fieldAreaHa: areaHa, cropAreaHa: areaHa, treatedAreaHa: areaHa };
      return typed.find((line) => line.fieldId === fieldId) ?? typedLine(whole, number);
    };
    return {
      lines: fieldIds.map(lineOf),
      untickedLines: typed.filter((line) => !fieldIds.includes(line.fieldId)),
    };
  };

export const chooseCrop =
  (crop: Crop | undefined, lines: Line[]): Answer =>
  (situation) => ({
    lines: situation.draft.lines.map((line) =>
      covers({ lines }, line.fieldId) ? { ...line, crop } : line,
    ),
    ...settle(...lines.map(cropOffer))(situation),
  });

export const chooseType =
  (type: TreatmentType): Answer =>
  ({ draft: { application, beforeLiming } }) => {
    const { fertilizer, doseUnit } = application;
    const isLiming = fertilizer?.category === "lime" && doseUnit === "tPerHa";
    if (type === "liming" && fertilizer && !isLiming) {
      return { type, application: NO_APPLICATION, beforeLiming: application };
    }
    const wasPutAside = type === "fertilization" && !fertilizer && beforeLiming;
    return wasPutAside ? { type, application: beforeLiming } : { type };
  };

/**
 * The ploughing-in of a natural fertilization. It takes the day and the fields of a tillage that
 * followed within a week, and without one the fertilization's own.
 */
export const ploughIn =
  (spread: Treatment, fieldId?: string): Answer =>
  ({ diary, number }) => {
    const waiting = linesNotPloughedIn(diary, spread).filter(
      (line) => !fieldId || line.fieldId === fieldId,
    );
    const tillage = tillageAfter(diary, { date: spread.date, lines: waiting });
    const lines = waiting.filter((line) => !tillage || covers(tillage, line.fieldId));
    return {
      type: "ploughingIn",
      date: formatDay((tillage ?? spread).date),
      lines: lines.map((line) => typedLine(line, number)),
      fertilizationId: spread.id,
      settled: ["fertilizationId", ...lines.map(cropOffer)],
    };
  };

/** How one answer in the treatment form fills in the others. */
import { findById } from "@/lib/collections";
import { authorisationOf, lastApplicationOf, lastUseOf } from "@/lib/diary/catalogue";
import type { Crop } from "@/lib/diary/crop";
import { cropOn } from "@/lib/diary/cropHistory";
import { type Day, formatDay, monthOf } from "@/lib/diary/days";
import type { Diary } from "@/lib/diary/diary";
import { doseUnitsOf, type Fertilizer } from "@/lib/diary/fertilizer";
import { fieldOf } from "@/lib/diary/field";
import {
  latestUnlinked,
  linesNotPloughedIn,
  linkCandidates,
  tillageAfter,
} from "@/lib/diary/ploughingIn";
import type { Product } from "@/lib/diary/product";
import { covers, type Line, type Treatment, type TreatmentType } from "@/lib/diary/treatment";

import { type Draft, jobOf, NO_APPLICATION, typedLine, typedUse, type WriteNumber } from "./draft";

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

function ploughingInDefaults({ diary, day }: Situation, lines: Line[]): Partial<Draft> {
  return {
    steepSlope: lines.some((line) => fieldOf(diary, line).steepSlope),
    fertilizationId: latestUnlinked(diary, { date: day, lines })?.id ?? "",
  };
}

/** The link as it is while it still fits, else the latest fertilization that awaits one. */
function fittingLink({ diary, draft }: Situation, date: Day, lines: Line[]) {
  const kept = findById(linkCandidates(diary, { date, lines }), draft.fertilizationId);
  return { fertilizationId: (kept ?? latestUnlinked(diary, { date, lines }))?.id ?? "" };
}

export const chooseFields =
  (fieldIds: string[]): Answer =>
  (situation) => {
    const { diary, draft, day, number } = situation;
    const typed = new Map(draft.lines.map((line) => [line.fieldId, line]));
    const freshLine = (fieldId: string): Line => {
      const field = fieldOf(diary, { fieldId });
      const { areaHa } = field;
      const areas = { fieldAreaHa: areaHa, cropAreaHa: areaHa, treatedAreaHa: areaHa };
      return typedLine({ fieldId, crop: cropOn(diary, field, day), ...areas }, number);
    };
    const lines = fieldIds.map((fieldId) => typed.get(fieldId) ?? freshLine(fieldId));
    return draft.type === "ploughingIn"
      ? { lines, ...ploughingInDefaults(situation, lines), ...fittingLink(situation, day, lines) }
      : { lines };
  };

export const chooseCrop =
  (crop: Crop | undefined, lines: Line[]): Answer =>
  ({ draft }) => ({
    lines: draft.lines.map((line) => (covers({ lines }, line.fieldId) ? { ...line, crop } : line)),
  });

export const chooseType =
  (type: TreatmentType): Answer =>
  (situation) => {
    const { draft, day } = situation;
    if (type === draft.type) return {};
    if (type === "sowing") return { type, autumnSowing: isAutumn(day) };
    if (type === "ploughingIn") return { type, ...ploughingInDefaults(situation, draft.lines) };
    const { fertilizer, doseUnit } = draft.application;
    if (type === "liming" && (fertilizer?.category !== "lime" || doseUnit !== "tPerHa")) {
      return { type, application: NO_APPLICATION };
    }
    return { type };
  };

/** What the app offered for the old day follows the date. What the farmer chose or saved stays. */
export const moveTo =
  (newDay: Day): Answer =>
  (situation) => {
    const { diary, draft, day } = situation;
    const isSaved = Boolean(findById(diary.treatments, draft.id));
    const lines = draft.lines.map((line) => {
      const field = fieldOf(diary, line);
      const wasOffered = !isSaved && line.crop?.name === cropOn(diary, field, day)?.name;
      return wasOffered ? { ...line, crop: cropOn(diary, field, newDay) } : line;
    });
    return {
      lines,
      ...(draft.autumnSowing === isAutumn(day) && { autumnSowing: isAutumn(newDay) }),
      ...(draft.type === "ploughingIn" && fittingLink(situation, newDay, lines)),
    };
  };

export const chooseFertilizer =
  (chosen: Fertilizer): Answer =>
  ({ diary, draft, number }) => {
    const { nContent = "", ...fertilizer } = chosen;
    const last = lastApplicationOf(diary, fertilizer);
    const units = doseUnitsOf(fertilizer);
    const keepsUnit = last && draft.type !== "liming" && units.includes(last.doseUnit);
    const doseUnit = keepsUnit ? last.doseUnit : units[0];
    const typed = draft.application;
    return {
      application: {
        fertilizer,
        nContent: number(last?.nContent ?? nContent),
        // 150 typed as kg/ha of nitrate must not quietly become 150 t/ha of manure.
        dose: !typed.fertilizer || typed.doseUnit === doseUnit ? typed.dose : "",
        doseUnit,
      },
    };
  };

export const addProduct =
  (product: Product): Answer =>
  ({ diary, draft, number }) => {
    const last = lastUseOf(diary, product);
    const use = {
      ...product,
      activeSubstance: product.activeSubstance ?? last?.activeSubstance,
      authorisationNo: authorisationOf(diary, product),
      dose: last?.dose ?? "",
      doseUnit: last?.doseUnit ?? "lPerHa",
      target: last?.target ?? "",
    };
    return { products: [...draft.products, typedUse(use, number)] };
  };

export const dropProduct =
  (index: number): Answer =>
  ({ draft }) => ({ products: draft.products.filter((_, other) => other !== index) });

export const doAgain =
  (treatment: Treatment): Answer =>
  (situation) => {
    const { diary, number } = situation;
    const job = jobOf(treatment, number);
    const last =
      job.application?.fertilizer && lastApplicationOf(diary, job.application.fertilizer);
    if (job.application && last) job.application.nContent = number(last.nContent);
    return { ...chooseType(treatment.type)(situation), ...job };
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
      steepSlope: lines.some((line) => fieldOf(diary, line).steepSlope),
    };
  };

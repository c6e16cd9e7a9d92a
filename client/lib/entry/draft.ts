import type { Crop } from "@/lib/diary/crop";
import { type Day, dayOf, formatDay, readDay } from "@/lib/diary/days";
import type { Decimal } from "@/lib/diary/decimal";
import type { Application } from "@/lib/diary/fertilizer";
import type { ProductUse } from "@/lib/diary/product";
import {
  type Line,
  type Treatment,
  TREATMENT_SCHEMAS,
  type TreatmentType,
} from "@/lib/diary/treatment";

/**
 * The treatment form's boxes, as typed. It has the boxes of every type at once, so that going back
 * to choose another type loses nothing.
 */
export interface Draft {
  id: string;
  type?: TreatmentType;
  date: string;
  lines: Line[];
  notes: string;
  createdAt: string;
  updatedAt: string;
  depthCm: string;
  variety: string;
  rateKgPerHa: string;
  autumnSowing: boolean;
  application: Omit<Application, "fertilizer"> & Partial<Pick<Application, "fertilizer">>;
  products: ProductUse[];
  waterLPerHa: string;
  bbch: string;
  startTime: string;
  reason: string;
  operator: string;
  yieldTPerHa: string;
  fertilizationId: string;
  steepSlope: boolean;

  /** The offers that the farmer has answered or saved, which the app no longer changes. */
  settled: Offer[];
  /** The crop of the sowing that the form started from. */
  seed?: Crop;
  /** Kept in case the farmer comes back to them. */
  untickedLines: Line[];
  beforeLiming?: Draft["application"];
}

/** A value that the app fills in from the date and the fields. */
export type Offer = "autumnSowing" | "steepSlope" | "fertilizationId" | `crop:${string}`;

export const cropOffer = ({ fieldId }: Line): Offer => `crop:${fieldId}`;

/** Writes a stored number the way the farmer would type it. */
export type WriteNumber = (value: Decimal) => string;

export const NO_APPLICATION: Draft["application"] = {
  fertilizer: undefined,
  nContent: "",
  dose: "",
  doseUnit: "kgPerHa",
};

export const blankDraft = (id: string, now: Date): Draft => ({
  id,
  type: undefined,
  date: formatDay(dayOf(now)),
  lines: [],
  notes: "",
  createdAt: now.toISOString(),
  updatedAt: now.toISOString(),
  depthCm: "",
  variety: "",
  rateKgPerHa: "",
  autumnSowing: false,
  application: NO_APPLICATION,
  products: [],
  waterLPerHa: "",
  bbch: "",
  startTime: "",
  reason: "",
  operator: "",
  yieldTPerHa: "",
  fertilizationId: "",
  steepSlope: false,
  settled: [],
  untickedLines: [],
});

/** Missing while the date box holds half a date. */
export const dayOfDraft = ({ date }: Pick<Draft, "date">): Day | undefined => readDay(date).value;

export const typedUse = (use: ProductUse, number: WriteNumber): ProductUse => ({
  ...use,
  activeSubstance: use.activeSubstance ?? "",
  authorisationNo: use.authorisationNo ?? "",
  dose: number(use.dose),
});

/** What stays the same when a job is done again: its type, materials, doses and targets. */
export function jobOf(treatment: Treatment, number: WriteNumber): Partial<Draft> {
  const { type } = treatment;
  switch (type) {
    case "ploughing":
      return { type, depthCm: number(treatment.depthCm ?? "") };
    case "sowing":
      return {
        type,
        seed: treatment.lines[0]?.crop,
        variety: treatment.variety ?? "",
        rateKgPerHa: number(treatment.rateKgPerHa ?? ""),
      };
    case "fertilization":
    case "liming": {
      const { nContent, dose } = treatment.application;
      return {
        type,
        application: { ...treatment.application, nContent: number(nContent), dose: number(dose) },
      };
    }
    case "protection":
      return {
        type,
        products: treatment.products.map((use) => typedUse(use, number)),
        waterLPerHa: number(treatment.waterLPerHa ?? ""),
      };
    case "cultivation":
    case "harrowing":
    case "harvest":
    case "ploughingIn":
    case "mowing":
    case "other":
      return { type };
  }
}

export const typedLine = (line: Line, number: WriteNumber): Line => ({
  ...line,
  cropAreaHa: number(line.cropAreaHa),
  treatedAreaHa: number(line.treatedAreaHa),
});

/** A saved treatment back in the form's boxes. */
export function draftOf(treatment: Treatment, number: WriteNumber): Draft {
  const filled = Object.entries(treatment).filter(([, value]) => value !== undefined);
  const draft: Draft = {
    ...blankDraft(treatment.id, new Date(treatment.createdAt)),
    ...Object.fromEntries(filled),
    ...jobOf(treatment, number),
  };
  return {
    ...draft,
    date: formatDay(treatment.date),
    lines: treatment.lines.map((line) => typedLine(line, number)),
    yieldTPerHa: number(draft.yieldTPerHa),
    settled: [
      ...treatment.lines.map(cropOffer),
      ...(["autumnSowing", "steepSlope", "fertilizationId"] as const).filter(
        (box) => box in TREATMENT_SCHEMAS[treatment.type].entries,
      ),
    ],
  };
}

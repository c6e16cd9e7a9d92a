import * as v from "valibot";

import type { Problem } from "@/i18n/problems";
import { ascending, distinctBy } from "@/lib/collections";

import { cropSchema } from "./crop";
import type { Day } from "./days";
import { applicationSchema, isNatural } from "./fertilizer";
import { productUseSchema } from "./product";
import {
  area,
  bbchStage,
  between,
  clockTime,
  day,
  id,
  instant,
  name,
  notes,
  optional,
  positive,
  required,
} from "./values";

/** One field of a treatment, with its crop and areas as they were on the day. */
const lineSchema = v.pipe(
  v.strictObject({
    fieldId: id,
    crop: v.optional(cropSchema),
    fieldAreaHa: required(area),
    cropAreaHa: required(area),
    treatedAreaHa: required(area),
  }),
  v.forward(
    v.check(
      (line) => Number(line.treatedAreaHa) <= Number(line.cropAreaHa),
      "overCropArea" satisfies Problem,
    ),
    ["treatedAreaHa"],
  ),
);

const linesSchema = v.pipe(
  v.array(lineSchema),
  v.nonEmpty("fieldRequired" satisfies Problem),
  v.check((lines) => new Set(lines.map((line) => line.fieldId)).size === lines.length),
);

const ofType = <const T extends string, E extends v.ObjectEntries>(type: T, details: E) =>
  v.strictObject({
    id,
    type: v.literal(type),
    date: day,
    lines: linesSchema,
    ...details,
    notes: optional(notes),
    createdAt: instant,
    updatedAt: instant,
  });

/** In the order of the buttons. */
export const TREATMENT_SCHEMAS = {
  ploughing: ofType("ploughing", { depthCm: optional(between(1, 60, "depthRange")) }),
  cultivation: ofType("cultivation", {}),
  harrowing: ofType("harrowing", {}),
  sowing: ofType("sowing", {
    variety: optional(name),
    rateKgPerHa: optional(positive),
    autumnSowing: v.boolean(),
  }),
  fertilization: ofType("fertilization", { application: applicationSchema }),
  protection: ofType("protection", {
    products: v.pipe(v.array(productUseSchema), v.nonEmpty("productRequired" satisfies Problem)),
    waterLPerHa: optional(positive),
    bbch: optional(bbchStage),
    startTime: optional(clockTime),
    reason: optional(name),
    operator: optional(name),
  }),
  liming: ofType("liming", { application: applicationSchema }),
  harvest: ofType("harvest", { yieldTPerHa: optional(positive) }),
  ploughingIn: ofType("ploughingIn", {
    fertilizationId: optional((value) => ({ value })),
    steepSlope: v.boolean(),
  }),
  mowing: ofType("mowing", {}),
  other: ofType("other", {}),
};

export type TreatmentType = keyof typeof TREATMENT_SCHEMAS;

export const TREATMENT_TYPES = Object.keys(TREATMENT_SCHEMAS) as TreatmentType[];

export const treatmentSchema = v.variant("type", Object.values(TREATMENT_SCHEMAS));

export type Treatment = v.InferOutput<typeof treatmentSchema>;
export type TreatmentOf<T extends TreatmentType> = Extract<Treatment, { type: T }>;
export type Line = v.InferOutput<typeof lineSchema>;

/** A treatment that puts fertilizer or lime on a field. */
export type Spreading = TreatmentOf<"fertilization" | "liming">;

export const isSpreading = (treatment: Treatment): treatment is Spreading =>
  treatment.type === "fertilization" || treatment.type === "liming";

export const spreadsNatural = (treatment: Treatment) =>
  isSpreading(treatment) && isNatural(treatment.application.fertilizer);

export const covers = ({ lines }: { lines: Line[] }, fieldId: string) =>
  lines.some((line) => line.fieldId === fieldId);

export const cropsOf = (lines: Line[]) =>
  distinctBy(
    lines.flatMap(({ crop }) => crop ?? []),
    ({ name }) => name,
  );

interface Dated {
  date: Day;
  createdAt: string;
}

/** By day, and within a day by the order of entry. */
export const newestFirst = (a: Dated, b: Dated) =>
  ascending(b.date, a.date) || ascending(b.createdAt, a.createdAt);

import * as v from "valibot";

import type { Problem } from "@/i18n/problems";

import { type Decimal, readDecimal } from "./decimal";
import { between, id, instant, name, optional, positive, required } from "./values";
import presets from "../../../assets/fertilizers.json";

export const CATEGORIES = [
  "mineralN",
  "multi",
  "manure",
  "slurry",
  "digestate",
  "lime",
  "other",
] as const;
const N_UNITS = ["percent", "kgPerT", "kgPerM3"] as const;
const DOSE_UNITS = ["kgPerHa", "tPerHa", "lPerHa", "m3PerHa"] as const;

type Category = (typeof CATEGORIES)[number];
type NUnit = (typeof N_UNITS)[number];
type DoseUnit = (typeof DOSE_UNITS)[number];

/** The units that N content can be stated in, the usual one first. */
export const N_UNITS_OF: Record<Category, [NUnit, ...NUnit[]]> = {
  mineralN: ["percent"],
  multi: ["percent"],
  manure: ["kgPerT", "kgPerM3"],
  slurry: ["kgPerM3", "kgPerT"],
  digestate: ["kgPerM3", "kgPerT"],
  lime: ["percent"],
  other: ["percent", "kgPerT", "kgPerM3"],
};

const identity = {
  id,
  name: required(name),
  category: v.picklist(CATEGORIES),
  nUnit: v.picklist(N_UNITS),
  /** kg/l, for a liquid whose N content is a share of its mass. */
  density: optional(between(0.5, 2.5, "densityRange")),
};

const fitsUnit = (nContent: Decimal | undefined, nUnit: NUnit) =>
  !(Number(nContent) > (nUnit === "percent" ? 100 : 1000));

const tooMuchN = (nUnit: NUnit): Problem => (nUnit === "percent" ? "percentRange" : "contentRange");

export const fertilizerSchema = v.pipe(
  v.strictObject({
    ...identity,
    nContent: optional(readDecimal),
    nContentSetAt: v.optional(instant),
  }),
  v.forward(
    v.check(
      ({ nContent, nUnit }) => fitsUnit(nContent, nUnit),
      ({ input }) => tooMuchN(input.nUnit),
    ),
    ["nContent"],
  ),
);

export type Fertilizer = v.InferOutput<typeof fertilizerSchema>;

/** What was spread and how much, with the treatment's own copy of the fertilizer. */
export const applicationSchema = v.pipe(
  v.strictObject({
    fertilizer: v.strictObject(identity, "fertilizerRequired" satisfies Problem),
    nContent: required(readDecimal),
    dose: required(positive),
    doseUnit: v.picklist(DOSE_UNITS),
  }),
  v.forward(
    v.check(
      ({ nContent, fertilizer }) => fitsUnit(nContent, fertilizer.nUnit),
      ({ input }) => tooMuchN(input.fertilizer.nUnit),
    ),
    ["nContent"],
  ),
  v.forward(
    v.check(
      ({ fertilizer, doseUnit }) => doseUnitsOf(fertilizer).includes(doseUnit),
      "unitMismatch" satisfies Problem,
    ),
    ["dose"],
  ),
);

export type Application = v.InferOutput<typeof applicationSchema>;

/** The dose units from which N can be worked out, the usual one first. */
export function doseUnitsOf(fertilizer: {
  category: Category;
  nUnit: NUnit;
  density?: Decimal;
}): [DoseUnit, ...DoseUnit[]] {
  if (fertilizer.nUnit === "kgPerM3") return ["m3PerHa"];
  if (fertilizer.nUnit === "kgPerT") return ["tPerHa"];
  if (fertilizer.category === "lime") return ["tPerHa", "kgPerHa"];
  return fertilizer.density ? ["lPerHa", "kgPerHa", "tPerHa"] : ["kgPerHa", "tPerHa"];
}

export const isNatural = ({ category }: { category: Category }) =>
  category === "manure" || category === "slurry" || category === "digestate";

export const presetFertilizers = (): Fertilizer[] =>
  presets.map(({ english: _, ...preset }) => v.parse(fertilizerSchema, preset));

const englishNames = new Map(presets.map((preset) => [preset.id, preset.english]));

export const englishFertilizerName = ({ id, name }: Fertilizer) => englishNames.get(id) ?? name;

import type Big from "big.js";

import { yearOf } from "./days";
import { sum } from "./decimal";
import { type Diary, type FieldWork, historyOf } from "./diary";
import { isNatural } from "./fertilizer";
import { type Field, fieldOf } from "./field";
import { averagedOverField, nitrogenPerHa, roundNitrogen } from "./nitrogen";
import { isSpreading, type Spreading, spreadsNatural } from "./treatment";

const NATURAL_KG_PER_HA = 170;
const STEEP_MINERAL_KG_PER_HA = 100;
/** No law sets this. A dose above it is most likely in the wrong unit or has a zero too many. */
const LIKELY_MINERAL_KG_PER_HA = 400;

export interface Excess {
  kind: "steepDose" | "unlikelyDose" | "naturalDose" | "naturalYear";
  field: Field;
  year: number;
  kgPerHa: Big;
}

/**
 * The limit that a dose breaks on one field, if any. The treatment need not be saved yet. Figures
 * are judged as they are shown, so a notice never says that 170 is over 170.
 */
export function excessOf(
  diary: Diary,
  { treatment, line }: FieldWork<Spreading>,
): Excess | undefined {
  const field = fieldOf(diary, line);
  const year = yearOf(treatment.date);
  const perHa = nitrogenPerHa(treatment.application);
  const over = (limit: number, kind: Excess["kind"], kgPerHa: Big) =>
    roundNitrogen(kgPerHa).gt(limit) ? { kind, field, year, kgPerHa } : undefined;

  if (!isNatural(treatment.application.fertilizer)) {
    return field.steepSlope
      ? over(STEEP_MINERAL_KG_PER_HA, "steepDose", perHa)
      : over(LIKELY_MINERAL_KG_PER_HA, "unlikelyDose", perHa);
  }
  const otherDoses = historyOf(diary, field.id).flatMap(({ treatment: other, line }) =>
    isSpreading(other) &&
    spreadsNatural(other) &&
    other.id !== treatment.id &&
    yearOf(other.date) === year
      ? [averagedOverField(line, nitrogenPerHa(other.application))]
      : [],
  );
  return (
    over(NATURAL_KG_PER_HA, "naturalYear", sum([averagedOverField(line, perHa), ...otherDoses])) ??
    over(NATURAL_KG_PER_HA, "naturalDose", perHa)
  );
}

import type Big from "big.js";

import { groupBy } from "@/lib/collections";
import { sum } from "@/lib/diary/decimal";
import type { Diary, FieldWork } from "@/lib/diary/diary";
import { isNatural } from "@/lib/diary/fertilizer";
import { type Field, fieldOf } from "@/lib/diary/field";
import { nitrogenOn, nitrogenPerHa, nitrogenSpreadings, roundNitrogen } from "@/lib/diary/nitrogen";
import type { Line, Spreading } from "@/lib/diary/treatment";
import { byName } from "@/lib/names";
import type { Scope } from "@/types/reports";

import { workIn } from "./selection";

/** One application of nitrogen on one field. */
export interface NitrogenRow extends FieldWork<Spreading> {
  field: Field;
  perHa: Big;
  kg: Big;
}

export const nitrogenRows = (diary: Diary, scope: Scope): NitrogenRow[] =>
  workIn(diary, nitrogenSpreadings(diary.treatments), scope).map(({ treatment, line }) => {
    const perHa = nitrogenPerHa(treatment.application);
    return { treatment, line, field: fieldOf(diary, line), perHa, kg: nitrogenOn(line, perHa) };
  });

export const totalKg = (rows: NitrogenRow[]) => sum(rows.map(({ kg }) => kg));

export const rowsByField = (rows: NitrogenRow[]) =>
  [...groupBy(rows, ({ field }) => field)].sort(([a], [b]) => byName(a, b));

/** kg N/ha by source. The total adds the two rounded figures, so it checks by eye. */
export function bySource(rows: NitrogenRow[], average: (line: Line, perHa: Big) => Big) {
  const perHaFrom = (natural: boolean) => {
    const doses = rows
      .filter(({ treatment }) => isNatural(treatment.application.fertilizer) === natural)
      .map(({ line, perHa }) => average(line, perHa));
    return doses.length > 0 ? roundNitrogen(sum(doses)) : undefined;
  };
  const [mineral, natural] = [perHaFrom(false), perHaFrom(true)];
  return { mineral, natural, together: sum([mineral ?? "0", natural ?? "0"]) };
}

import type { Day } from "@/lib/diary/days";
import { type Diary, type FieldWork, workOf } from "@/lib/diary/diary";
import { sortedFields } from "@/lib/diary/field";
import { nitrogenSpreadings } from "@/lib/diary/nitrogen";
import { isWithin, seasonOf, seasonPeriod } from "@/lib/diary/periods";
import type { Treatment } from "@/lib/diary/treatment";
import type { Journal, Scope } from "@/types/reports";

export const sprayings = (treatments: Treatment[]) =>
  treatments.filter((treatment) => treatment.type === "protection");

const TREATMENTS_IN: Record<Journal, (treatments: Treatment[]) => Treatment[]> = {
  field: (treatments) => treatments,
  nitrogen: nitrogenSpreadings,
  protection: sprayings,
};

/** The latest season in which the journal has records, or today's. */
export const latestSeason = (diary: Diary, journal: Journal, today: Day) =>
  seasonPeriod(seasonOf(TREATMENTS_IN[journal](diary.treatments)[0]?.date ?? today));

/** The work within the scope, oldest first, and the fields of one treatment in alphabetical order. */
export function workIn<T extends Treatment>(
  diary: Diary,
  treatments: T[],
  scope: Scope,
): FieldWork<T>[] {
  const chosen = scope.fieldIds && new Set(scope.fieldIds);
  const ranks = new Map(sortedFields(diary.fields).map(({ id }, rank) => [id, rank]));
  const rankOf = ({ line }: FieldWork) => ranks.get(line.fieldId) ?? 0;
  return treatments
    .filter(({ date }) => isWithin(date, scope))
    .reverse()
    .flatMap((treatment) => workOf([treatment]).sort((a, b) => rankOf(a) - rankOf(b)))
    .filter(({ line }) => !chosen || chosen.has(line.fieldId));
}

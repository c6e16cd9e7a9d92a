import * as v from "valibot";

import type { Problem } from "@/i18n/problems";

import { type Day, formatDay, monthOf, yearOf } from "./days";
import { day } from "./values";

export const periodSchema = v.pipe(
  v.object({ from: day, to: day }),
  v.forward(
    v.check(({ from, to }) => from <= to, "endBeforeStart" satisfies Problem),
    ["to"],
  ),
);

/** A run of days with both ends included. */
export type Period = v.InferOutput<typeof periodSchema>;

/** A season runs from 1 July to 30 June and is known by the year it starts in. */
export const seasonOf = (day: Day) => yearOf(day) - (monthOf(day) < 7 ? 1 : 0);

export const seasonName = (season: number) => `${season}/${String(season + 1).slice(2)}`;

export const seasonPeriod = (season: number): Period => ({
  from: `${season}-07-01`,
  to: `${season + 1}-06-30`,
});

export const yearPeriod = (year: number): Period => ({
  from: `${year}-01-01`,
  to: `${year}-12-31`,
});

export const isWithin = (day: Day, { from, to }: Period) => from <= day && day <= to;

export const formatPeriod = ({ from, to }: Period) => `${formatDay(from)}–${formatDay(to)}`;

/** The name of a period that is exactly a season or a calendar year. */
export function periodName({ from, to }: Period) {
  const year = yearOf(from);
  const equals = (other: Period) => other.from === from && other.to === to;
  if (equals(seasonPeriod(year))) return { kind: "season" as const, name: seasonName(year) };
  return equals(yearPeriod(year)) ? { kind: "year" as const, name: String(year) } : undefined;
}

export const periodSlug = (period: Period) =>
  periodName(period)?.name.replace("/", "-") ?? `${period.from}_${period.to}`;

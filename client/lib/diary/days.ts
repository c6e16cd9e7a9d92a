import dayjs from "dayjs";

import type { Reading } from "@/i18n/problems";

/** A calendar day, YYYY-MM-DD. Never an instant, so it reads the same in every time zone. */
export type Day = string;

/** The day that the phone's own calendar shows at that moment. */
export const dayOf = (moment: Date | string): Day => dayjs(moment).format("YYYY-MM-DD");

export const dateOf = (day: Day): Date => dayjs(day).toDate();

export const addDays = (day: Day, count: number): Day =>
  dayOf(dayjs(day).add(count, "day").toDate());

export const yearOf = (day: Day) => Number(day.slice(0, 4));

export const monthOf = (day: Day) => Number(day.slice(5, 7));

export const formatDay = (day: Day) => `${day.slice(8)}.${day.slice(5, 7)}.${day.slice(0, 4)}`;

const YEAR_FIRST = /^(19|2\d)\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const DAY_FIRST = /^(\d\d?)[\s.,-]+(\d\d?)[\s.,-]+(\d{4})$/;

/** Reads 8.1.2027, 08-01-2027 or 2027-01-08. Slashes are refused: they may put the month first. */
export function readDay(typed: string): Reading<Day> {
  const value = typed
    .trim()
    .replace(
      DAY_FIRST,
      (_, day: string, month: string, year: string) =>
        `${year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`,
    );
  if (!YEAR_FIRST.test(value)) return { problem: "notADate" };
  const exists = value.slice(8) <= "28" || dayOf(value) === value;
  return exists ? { value } : { problem: "noSuchDay" };
}

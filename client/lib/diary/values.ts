/**
 * The values that records are made of. Each schema takes text as a person types it and gives the
 * stored form, which it also accepts. So one schema checks a form, a stored record and a backup.
 */
import * as v from "valibot";

import type { Problem, Reading } from "@/i18n/problems";
import { tidy } from "@/lib/names";

import { readDay } from "./days";
import { type Decimal, decimalPlaces, readDecimal } from "./decimal";

type Reader<T = string> = (typed: string) => Reading<T>;

export const required = <T>(read: Reader<T>) =>
  v.pipe(
    v.string(),
    v.rawTransform<string, T>(({ dataset, addIssue, NEVER }) => {
      const reading = read(dataset.value);
      if (reading.problem === undefined) return reading.value;
      addIssue({ message: reading.problem });
      return NEVER;
    }),
  );

export const optional = (read: Reader) =>
  v.optional(
    required<string | undefined>((typed) => (typed.trim() ? read(typed) : { value: undefined })),
  );

const numberWhere =
  (problemWith: (value: Decimal) => Problem | false): Reader =>
  (typed) => {
    const reading = readDecimal(typed);
    const problem = reading.value !== undefined && problemWith(reading.value);
    return problem ? { problem } : reading;
  };

export const positive = numberWhere((value) => value === "0" && "zero");

export const area = numberWhere((value) =>
  value === "0" ? "zero" : decimalPlaces(value) > 4 && "areaPlaces",
);

export const between = (min: number, max: number, problem: Problem) =>
  numberWhere((value) => (Number(value) < min || Number(value) > max) && problem);

const isLongerThan = (text: string, limit: number) =>
  text.length > limit && [...text].length > limit;

export const name: Reader = (typed) => {
  const value = tidy(typed);
  if (!value) return { problem: "required" };
  return isLongerThan(value, 120) ? { problem: "longName" } : { value };
};

export const notes: Reader = (typed) => {
  const value = typed.trim();
  return isLongerThan(value, 2000) ? { problem: "longNotes" } : { value };
};

const matching =
  (pattern: RegExp, problem: Problem, write: (parts: (string | undefined)[]) => string): Reader =>
  (typed) => {
    const match = pattern.exec(tidy(typed));
    return match ? { value: write(match.slice(1)) } : { problem };
  };

const twoDigits = (part = "") => part.padStart(2, "0");

/** 7, 7.30, 7,30 and 0730 all become HH:MM. */
export const clockTime = matching(/^([01]?\d|2[0-3])(?:[:.,\s]*([0-5]\d))?$/, "notATime", (parts) =>
  parts.map((part) => twoDigits(part)).join(":"),
);

/** One growth stage (31) or a span of them (30-32, or 30,32 on a keypad without a hyphen). */
export const bbchStage = matching(/^(?:bbch ?)?(\d\d?)(?:[-–.,\s]+(\d\d))?$/i, "notBbch", (parts) =>
  parts.flatMap((part) => (part ? twoDigits(part) : [])).join("-"),
);

export const eppoCode = matching(/^([a-z\d][a-z]{4,5})$/i, "notEppo", ([code = ""]) =>
  code.toUpperCase(),
);

export const day = required(readDay);

export const id = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));

/** Always in UTC with milliseconds, so that instants sort as text. */
export const instant = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.transform((text) => (/T[\d:]+\.\d{3}Z$/.test(text) ? text : new Date(text).toISOString())),
);

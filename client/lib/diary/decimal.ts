import Big from "big.js";

import type { Reading } from "@/i18n/problems";

/** An exact, non-negative number in its shortest form with a dot: "0", "34.4", "1200". */
export type Decimal = string;

const MAX_LENGTH = 18;
const SHORTEST_FORM = /^(0|[1-9]\d*)(\.\d*[1-9])?$/;

/** Reads a number as people type it: comma or dot is the decimal mark, and spaces are ignored. */
export function readDecimal(typed: string): Reading<Decimal> {
  if (typed.length <= MAX_LENGTH && SHORTEST_FORM.test(typed)) return { value: typed };

  const text = typed.replace(/\s/g, "").replace(/,/g, ".");
  if (!text) return { problem: "numberRequired" };
  if (/^[-−–]/.test(text)) return { problem: "negative" };
  if (/[^\d.]/.test(text) || !/\d/.test(text)) return { problem: "notANumber" };
  if (text.indexOf(".") !== text.lastIndexOf(".")) return { problem: "manyMarks" };
  const value = Big(text).toFixed();
  return value.length > MAX_LENGTH ? { problem: "manyDigits" } : { value };
}

export const decimalPlaces = (value: Decimal) =>
  value.includes(".") ? value.length - value.indexOf(".") - 1 : 0;

export const sum = (values: readonly (Big | Decimal)[]) =>
  values.reduce<Big>((total, value) => total.plus(value), Big(0));

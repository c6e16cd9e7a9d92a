/** How values are written on paper: always in Polish, since a Polish inspector reads it. */
import Big from "big.js";

import { type Decimal, decimalPlaces } from "@/lib/diary/decimal";
import type { Field } from "@/lib/diary/field";
import { WORDING } from "@/lib/wording";

import type { Cell, Column } from "./table";

export const polish = WORDING.pl;

/** Nothing applies here. An empty cell, by contrast, is to be filled in by pen. */
export const DASH = "–";

export const areaText = (areaHa: Decimal) =>
  polish.number(decimalPlaces(areaHa) < 2 ? Big(areaHa).toFixed(2) : areaHa);

export const nitrogenText = (kg: Big) => polish.nitrogen(kg, { isAboveZero: true, padded: true });

export const parcelText = ({ parcelNo }: Field) =>
  parcelNo && (/^dz/i.test(parcelNo) ? parcelNo : `dz. ${parcelNo}`);

export const fieldCell = (field: Field): Cell => ({ text: field.name, under: parcelText(field) });

export const NUMBER_COLUMN: Column<unknown> = {
  heading: ["Lp.", "No."],
  weight: 36,
  align: "centre",
  cell: (_, index) => String(index + 1),
};

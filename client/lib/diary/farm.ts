import * as v from "valibot";

import { readDecimal } from "./decimal";
import { area, instant, name, optional, required } from "./values";

export const farmSchema = v.strictObject({
  name: optional(name),
  areaHa: required(area),
  livestockUnits: required((typed) => readDecimal(typed.trim() || "0")),
  createdAt: instant,
});

export type Farm = v.InferOutput<typeof farmSchema>;

/** From 10 ha or 10 livestock units, the nitrate programme also asks for crops and ploughing-in. */
export const needsExtendedRecords = (farm?: Partial<Farm>) =>
  Number(farm?.areaHa) >= 10 || Number(farm?.livestockUnits) >= 10;

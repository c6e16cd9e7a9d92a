import * as v from "valibot";

import { id, name, optional, positive, required } from "./values";

export const productSchema = v.strictObject({
  id,
  name: required(name),
  activeSubstance: optional(name),
  authorisationNo: optional(name),
});

export type Product = v.InferOutput<typeof productSchema>;

export const PRODUCT_UNITS = ["lPerHa", "kgPerHa"] as const;

/** One product in the tank: the treatment's own copy of it, with its dose and target. */
export const productUseSchema = v.strictObject({
  ...productSchema.entries,
  dose: required(positive),
  doseUnit: v.picklist(PRODUCT_UNITS),
  target: required(name),
});

export type ProductUse = v.InferOutput<typeof productUseSchema>;

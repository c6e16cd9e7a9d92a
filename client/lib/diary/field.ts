import * as v from "valibot";

import { memoize } from "@/lib/collections";
import { byName } from "@/lib/names";

import { cropSchema } from "./crop";
import { area, day, id, instant, name, optional, required } from "./values";

export const fieldSchema = v.strictObject({
  id,
  name: required(name),
  areaHa: required(area),
  parcelNo: optional(name),
  /** Each time the farmer set or cleared the field's crop, oldest first. */
  cropChanges: v.array(
    v.strictObject({ date: day, createdAt: instant, crop: v.optional(cropSchema) }),
  ),
  steepSlope: v.boolean(),
  archived: v.boolean(),
  createdAt: instant,
  updatedAt: instant,
});

export type Field = v.InferOutput<typeof fieldSchema>;

export const sortedFields = memoize((fields: Field[]) => [...fields].sort(byName));

const indexFields = memoize((fields: Field[]) => new Map(fields.map((field) => [field.id, field])));

/** The field behind a treatment's line. Loading and restoring both make sure that it exists. */
export function fieldOf({ fields }: { fields: Field[] }, { fieldId }: { fieldId: string }): Field {
  const field = indexFields(fields).get(fieldId);
  if (!field) throw new Error(`The diary has no field ${fieldId}`);
  return field;
}

import type { Crop } from "@/lib/diary/crop";
import { cropOn, withCurrentCrop } from "@/lib/diary/cropHistory";
import { dayOf } from "@/lib/diary/days";
import type { Diary } from "@/lib/diary/diary";
import { type Field, fieldSchema } from "@/lib/diary/field";

import type { WriteNumber } from "./draft";
import { judge, nameClash } from "./verdict";

/** The field form's boxes. `crops` holds the current crop, or nothing. */
type FieldDraft = Field & { crops: Crop[] };

export const blankField = (id: string, now: Date): Field => ({
  id,
  name: "",
  areaHa: "",
  cropChanges: [],
  steepSlope: false,
  archived: false,
  createdAt: now.toISOString(),
  updatedAt: now.toISOString(),
});

export function fieldDraftOf(
  diary: Diary,
  field: Field,
  now: Date,
  number: WriteNumber,
): FieldDraft {
  const crop = cropOn(diary, field, dayOf(now));
  return {
    ...field,
    areaHa: number(field.areaHa),
    parcelNo: field.parcelNo ?? "",
    crops: crop ? [crop] : [],
  };
}

export function judgeField(diary: Diary, { crops, ...field }: FieldDraft, now: Date) {
  const rivals = field.archived ? [] : diary.fields.filter(({ archived }) => !archived);
  return judge(
    fieldSchema,
    { ...withCurrentCrop(diary, field, crops[0], now), updatedAt: now.toISOString() },
    nameClash(field, rivals),
  );
}

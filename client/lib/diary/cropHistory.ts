import { sameName } from "@/lib/names";

import { type Crop, isGrassland, isPerennial } from "./crop";
import { addDays, type Day, dayOf } from "./days";
import { type Diary, type FieldWork, historyOf } from "./diary";
import type { Field } from "./field";
import { newestFirst, type TreatmentType } from "./treatment";

export const NAMES_THE_CROP: TreatmentType[] = ["sowing", "fertilization", "protection", "harvest"];

const endsCrop = ({ treatment, line }: FieldWork) =>
  treatment.type === "harvest" && !isPerennial(line.crop);

/** The latest word on what the field grows, up to that day. */
export function cropOn(diary: Diary, field: Field, day: Day): Crop | undefined {
  const change = field.cropChanges.findLast(({ date }) => date <= day);
  const work = historyOf(diary, field.id).find(
    ({ treatment, line }) =>
      treatment.date <= day && line.crop && NAMES_THE_CROP.includes(treatment.type),
  );
  if (work && (!change || newestFirst(work.treatment, change) <= 0)) {
    return endsCrop(work) ? undefined : work.line.crop;
  }
  return (change ?? field.cropChanges[0])?.crop;
}

export const lastHarvested = (diary: Diary, fieldId: string, day: Day) =>
  historyOf(diary, fieldId).find((work) => work.treatment.date <= day && endsCrop(work))?.line.crop;

/** Notes that the field grows this crop from now on. A second word on one day corrects the first. */
export function withCurrentCrop(diary: Diary, field: Field, crop: Crop | undefined, now: Date) {
  const date = dayOf(now);
  const current = cropOn(diary, field, date);
  if (current?.name === crop?.name && current?.eppo === crop?.eppo) return field;
  const earlier = field.cropChanges.filter((change) => change.date < date);
  return { ...field, cropChanges: [...earlier, { date, createdAt: now.toISOString(), crop }] };
}

/** Whether the work was done on grassland or on a crop that is known to have been growing. */
export function isOnStandingCrop(diary: Diary, { treatment: { date }, line }: FieldWork): boolean {
  if (isGrassland(line.crop)) return true;
  const last = historyOf(diary, line.fieldId).find(
    (work) =>
      (work.treatment.type === "sowing" && work.treatment.date < date) ||
      ((work.treatment.type === "ploughing" || endsCrop(work)) && work.treatment.date <= date),
  );
  if (!last) return isPerennial(line.crop);
  const sown = last.line.crop;
  return (
    last.treatment.type === "sowing" &&
    (!line.crop || sameName(line.crop.name, sown?.name)) &&
    (isPerennial(sown) || date <= addDays(last.treatment.date, 365))
  );
}

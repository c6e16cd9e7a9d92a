/** The diary as separately stored records. A slot is "farm", "settings" or "<collection>:<id>". */
import * as v from "valibot";

import { distinctBy } from "@/lib/collections";
import {
  type Collection,
  COLLECTIONS,
  type Diary,
  emptyDiary,
  type FieldWork,
  ordered,
  orphanedWork,
  RECORD_SCHEMAS,
} from "@/lib/diary/diary";
import type { Field } from "@/lib/diary/field";

export interface Loaded {
  diary: Diary;
  /** Slots that should hold a record and could not be read. */
  damaged: string[];
}

export const slotOf = (collection: Collection, id: string) => `${collection}:${id}`;

export function toSlots(diary: Diary): Map<string, unknown> {
  const slots = new Map<string, unknown>([["settings", diary.settings]]);
  if (diary.farm) slots.set("farm", diary.farm);
  for (const collection of COLLECTIONS) {
    for (const record of diary[collection]) slots.set(slotOf(collection, record.id), record);
  }
  return slots;
}

const isPart = (name: string): name is keyof Diary => Object.hasOwn(RECORD_SCHEMAS, name);

/** Adds the record to a diary under construction, if it is sound and in its own slot. */
function place(diary: Diary, slot: string, value: unknown): boolean {
  const [part = "", id] = slot.split(":");
  if (!isPart(part)) return false;
  const result = v.safeParse(RECORD_SCHEMAS[part], value);
  if (!result.success || ("id" in result.output && result.output.id !== id)) return false;
  if (part === "farm" || part === "settings") Object.assign(diary, { [part]: result.output });
  else (diary[part] as unknown[]).push(result.output);
  return true;
}

/** Keeps the treatments of a lost field readable, under a name that the farmer can correct. */
const lostField = ({ treatment, line }: FieldWork): Field => ({
  id: line.fieldId,
  name: "?",
  areaHa: line.fieldAreaHa,
  cropChanges: [],
  steepSlope: false,
  archived: true,
  createdAt: treatment.createdAt,
  updatedAt: treatment.createdAt,
});

export function fromSlots(slots: Iterable<readonly [string, unknown]>): Loaded {
  const diary = emptyDiary();
  const damaged = new Set<string>();
  for (const [slot, value] of slots) {
    if (!place(diary, slot, value)) damaged.add(slot);
  }
  for (const work of distinctBy(orphanedWork(diary), ({ line }) => line.fieldId)) {
    diary.fields.push(lostField(work));
    damaged.add(slotOf("fields", work.line.fieldId));
  }
  if (!diary.farm && diary.fields.length > 0) damaged.add("farm");
  return { diary: ordered(diary), damaged: [...damaged] };
}

/** Takes only the damaged records from a copy, so that nothing newer than the copy is lost. */
export function mendFrom(copy: Diary, { diary, damaged }: Loaded): Loaded {
  const spares = toSlots(copy);
  const slots = toSlots(diary);
  for (const slot of damaged) {
    if (spares.has(slot)) slots.set(slot, spares.get(slot));
  }
  return { diary: fromSlots(slots).diary, damaged: damaged.filter((slot) => !spares.has(slot)) };
}

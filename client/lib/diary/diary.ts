import * as v from "valibot";

import { LANGUAGES } from "@/i18n/languages";
import { ascending, groupBy, memoize } from "@/lib/collections";
import { cruiseSettingsSchema, DEFAULT_CRUISE } from "@/lib/cruise/settings";
import { JOURNALS } from "@/types/reports";

import { type Farm, farmSchema } from "./farm";
import { fertilizerSchema } from "./fertilizer";
import { fieldSchema } from "./field";
import { productSchema } from "./product";
import { type Line, newestFirst, type Treatment, treatmentSchema } from "./treatment";
import { day, id, instant } from "./values";

const settingsSchema = v.strictObject({
  cruise: cruiseSettingsSchema,
  /** Unset follows the phone. */
  language: v.optional(v.picklist(LANGUAGES)),
  lastBackupAt: v.optional(instant),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

/** The schema of one record in each part of the diary. */
export const RECORD_SCHEMAS = {
  farm: farmSchema,
  settings: settingsSchema,
  fields: fieldSchema,
  fertilizers: fertilizerSchema,
  products: productSchema,
  treatments: treatmentSchema,
  exports: v.strictObject({
    id,
    journal: v.picklist(JOURNALS),
    from: day,
    to: day,
    createdAt: instant,
  }),
};

export const COLLECTIONS = ["fields", "fertilizers", "products", "treatments", "exports"] as const;

export type Collection = (typeof COLLECTIONS)[number];
export type RecordOf<C extends Collection> = v.InferOutput<(typeof RECORD_SCHEMAS)[C]>;
type Collections = { [C in Collection]: RecordOf<C>[] };

/** Everything the farmer keeps. It is never mutated, and its treatments are newest first. */
export interface Diary extends Collections {
  /** Missing until setup. */
  farm?: Farm;
  settings: Settings;
}

export const emptyDiary = (): Diary => ({
  settings: { cruise: DEFAULT_CRUISE },
  fields: [],
  fertilizers: [],
  products: [],
  treatments: [],
  exports: [],
});

const byId = (a: { id: string }, b: { id: string }) => ascending(a.id, b.id);

const ORDER: { [C in Collection]: (a: RecordOf<C>, b: RecordOf<C>) => number } = {
  fields: byId,
  fertilizers: byId,
  products: byId,
  treatments: (a, b) => newestFirst(a, b) || byId(a, b),
  exports: byId,
};

export const recordsOf = <C extends Collection>(diary: Collections, collection: C): RecordOf<C>[] =>
  diary[collection];

const withAll = <C extends Collection>(
  diary: Diary,
  collection: C,
  records: RecordOf<C>[],
): Diary => ({
  ...diary,
  [collection]: [...records].sort(ORDER[collection]),
});

/** Gives equal diaries for equal records, whatever order they were written or read in. */
export const ordered = (diary: Diary) =>
  COLLECTIONS.reduce((result, name) => withAll(result, name, diary[name]), diary);

export const withoutRecord = (diary: Diary, collection: Collection, id: string): Diary => ({
  ...diary,
  [collection]: diary[collection].filter((record) => record.id !== id),
});

export function withRecord<C extends Collection>(diary: Diary, collection: C, record: RecordOf<C>) {
  const others = recordsOf(withoutRecord(diary, collection, record.id), collection);
  return withAll(diary, collection, [record, ...others]);
}

/** One treatment on one of its fields. */
export interface FieldWork<T extends Treatment = Treatment> {
  treatment: T;
  line: Line;
}

export const workOf = <T extends Treatment>(treatments: readonly T[]): FieldWork<T>[] =>
  treatments.flatMap((treatment) => treatment.lines.map((line) => ({ treatment, line })));

const workByField = memoize((treatments: Treatment[]) =>
  groupBy(workOf(treatments), ({ line }) => line.fieldId),
);

/** Everything done on a field, newest first. */
export const historyOf = (diary: Diary, fieldId: string): FieldWork[] =>
  workByField(diary.treatments).get(fieldId) ?? [];

/** Work on fields that the diary does not hold. */
export function orphanedWork({ fields, treatments }: Diary): FieldWork[] {
  const known = new Set(fields.map((field) => field.id));
  const isOrphan = (line: Line) => !known.has(line.fieldId);
  return workOf(treatments.filter(({ lines }) => lines.some(isOrphan))).filter(({ line }) =>
    isOrphan(line),
  );
}

import * as v from "valibot";

import { dayOf } from "@/lib/diary/days";
import { COLLECTIONS, type Diary, ordered, orphanedWork, RECORD_SCHEMAS } from "@/lib/diary/diary";
import { instant } from "@/lib/diary/values";
import type { PickedFile } from "@/types/services";

import { FORMAT, parseJson } from "./format";

const LARGEST_BYTES = 50 * 1024 * 1024;

const envelopeSchema = v.object({ app: v.literal("miedza"), format: v.number() });

const backupSchema = v.object({
  format: v.literal(FORMAT),
  savedAt: instant,
  diary: v.strictObject({
    farm: RECORD_SCHEMAS.farm,
    settings: RECORD_SCHEMAS.settings,
    fields: v.array(RECORD_SCHEMAS.fields),
    fertilizers: v.array(RECORD_SCHEMAS.fertilizers),
    products: v.array(RECORD_SCHEMAS.products),
    treatments: v.array(RECORD_SCHEMAS.treatments),
    exports: v.array(RECORD_SCHEMAS.exports),
  }),
});

export interface Backup {
  savedAt: string;
  diary: Diary;
}

export interface Refusal {
  reason: "tooLarge" | "unreadable" | "foreign" | "cutOff" | "damaged" | "newer";
  place?: string;
}

export const backupName = ({ savedAt }: Backup) => `miedza-kopia-${dayOf(savedAt)}.json`;

/** Plain ASCII, so that no editor or mail program can spoil a Polish letter by re-encoding it. */
export const writeBackup = (backup: Backup) =>
  JSON.stringify({ app: "miedza", format: FORMAT, ...backup }).replace(
    /[\u007f-\uffff]/g,
    (char) => `\\u${char.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );

function inconsistencyIn(diary: Diary): string | undefined {
  const repeated = COLLECTIONS.find(
    (name) => new Set(diary[name].map(({ id }) => id)).size < diary[name].length,
  );
  if (repeated) return `diary.${repeated}`;
  return orphanedWork(diary).length > 0 ? "diary.fields" : undefined;
}

export function readBackup(text: string): Backup | Refusal {
  // Trimming also drops a byte order mark.
  const json = parseJson(text.trim());
  if (json === undefined || text.includes("\ufffd")) {
    return { reason: /"app"\s*:\s*"miedza"/.test(text) ? "cutOff" : "foreign" };
  }
  if (!v.is(envelopeSchema, json)) return { reason: "foreign" };
  if (json.format > FORMAT) return { reason: "newer" };

  const result = v.safeParse(backupSchema, json, { abortEarly: true });
  if (!result.success) return { reason: "damaged", place: v.getDotPath(result.issues[0]) ?? "" };
  const { savedAt, diary } = result.output;
  const place = inconsistencyIn(diary);
  return place ? { reason: "damaged", place } : { savedAt, diary: ordered(diary) };
}

export const openBackup = async (file: PickedFile): Promise<Backup | Refusal> =>
  file.size > LARGEST_BYTES ? { reason: "tooLarge" } : readBackup(await file.text());

/**
 * One record, one key; one action, one write. Replacing the whole diary fills a new generation of
 * keys and then switches the head key to it, so an interruption leaves the old diary or the new.
 */
import * as v from "valibot";

import { groupBy } from "@/lib/collections";
import type { Diary } from "@/lib/diary/diary";
import type { KeyValueStorage } from "@/types/services";

import { FORMAT, parseJson } from "./format";
import { fromSlots, type Loaded, toSlots } from "./slots";

const HEAD_KEY = "miedza:head";
/** Android writes a value of over 2 MB and then fails every read that includes it. */
const LONGEST_VALUE = 900_000;

const headSchema = v.object({ format: v.number(), generation: v.optional(v.number()) });

const keyOf = (generation: number, slot: string) => `miedza:${generation}:${slot}`;

/** 0 for a key that holds no record. */
const generationOf = (key: string) => Number(/^miedza:(\d+):/.exec(key)?.[1] ?? 0);

function encode(record: unknown) {
  const value = JSON.stringify(record);
  if (value.length > LONGEST_VALUE) throw new Error("The record is too large to be read back");
  return value;
}

export function createPersistence(storage: KeyValueStorage) {
  /** Unknown until the diary has been read. */
  let generation: number | undefined;
  let headIsSound = false;
  let damagedValues: [string, string][] = [];

  async function recordKeys() {
    const byGeneration = groupBy(await storage.getAllKeys(), generationOf);
    byGeneration.delete(0);
    return byGeneration;
  }

  async function pointAt(target: number) {
    headIsSound = false;
    await storage.setItem(HEAD_KEY, encode({ format: FORMAT, generation: target }));
    headIsSound = true;
    generation = target;
  }

  async function dropAllBut(kept: number) {
    const keys = await recordKeys();
    keys.delete(kept);
    if (keys.size > 0) await storage.multiRemove([...keys.values()].flat());
  }

  /** Copies damaged values to keys that nothing ever writes again or removes. */
  async function setAside(values: [string, string][]) {
    if (values.length === 0) return;
    await storage.multiSet(values.map(([key, value]) => [`damaged:${Date.now()}:${key}`, value]));
    damagedValues = damagedValues.filter((pair) => !values.includes(pair));
  }

  async function writableKey(slot: string) {
    if (generation === undefined) throw new Error("The diary has not been read");
    if (!headIsSound) await pointAt(generation);
    const key = keyOf(generation, slot);
    await setAside(damagedValues.filter(([damagedKey]) => damagedKey === key));
    return key;
  }

  return {
    async load(): Promise<Loaded | "newer"> {
      const [keys, [headPair]] = await Promise.all([recordKeys(), storage.multiGet([HEAD_KEY])]);
      const parsed = v.safeParse(headSchema, parseJson(headPair?.[1]));
      const head = parsed.success ? parsed.output : undefined;
      if (head && head.format > FORMAT) return "newer";

      // Without a sound head, the fullest generation is the diary and any other a leftover.
      const [fullest] = [...keys].sort(([, a], [, b]) => b.length - a.length);
      const current = head?.generation ?? fullest?.[0] ?? 1;
      const ownKeys = keys.get(current);
      const pairs = ownKeys ? await storage.multiGet(ownKeys) : [];
      const prefixLength = keyOf(current, "").length;
      const loaded = fromSlots(
        pairs.map(([key, value]) => [key.slice(prefixLength), parseJson(value)]),
      );

      const damagedKeys = new Set(loaded.damaged.map((slot) => keyOf(current, slot)));
      damagedValues = pairs
        .filter(([key]) => damagedKeys.has(key))
        .map(([key, value]) => [key, value ?? ""]);
      generation = current;
      headIsSound = head?.generation === current;
      return loaded;
    },

    put: async (slot: string, record: unknown) =>
      storage.setItem(await writableKey(slot), encode(record)),

    remove: async (slot: string) => storage.multiRemove([await writableKey(slot)]),

    async replace(diary: Diary) {
      const previous = generation;
      const next = Math.max(previous ?? 0, ...(await recordKeys()).keys()) + 1;
      // A diary that could not be read is never dropped. Leftovers cost only space, so a failure to
      // drop them is no failure of the restore.
      const tidyUp = (kept?: number) => previous && kept && Promise.allSettled([dropAllBut(kept)]);

      if (previous && !headIsSound) await pointAt(previous);
      await setAside(damagedValues);
      try {
        await storage.multiSet(
          [...toSlots(diary)].map(([slot, record]) => [keyOf(next, slot), encode(record)]),
        );
      } catch (error) {
        await tidyUp(previous);
        throw error;
      }
      await pointAt(next);
      await tidyUp(next);
    },
  };
}

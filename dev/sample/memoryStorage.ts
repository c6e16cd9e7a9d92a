import type { Diary } from "@/lib/diary/diary";
import { createPersistence } from "@/store/persistence";
import type { KeyValueStorage } from "@/types/services";

export const memoryStorage = (values: Map<string, string | null>): KeyValueStorage => ({
  getAllKeys: async () => [...values.keys()],
  multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
  setItem: async (key, value) => void values.set(key, value),
  multiSet: async (pairs) => pairs.forEach(([key, value]) => values.set(key, value)),
  multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
});

/** The keys and values that the app would store for this diary. */
export async function storedForm(diary: Diary) {
  const values = new Map<string, string>();
  await createPersistence(memoryStorage(values)).replace(diary);
  return values;
}

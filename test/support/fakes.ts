import { createDiaryStore } from "@/store/diaryStore";

import { memoryStorage, storedForm } from "../../dev/sample/memoryStorage";

/** A phone's storage and documents folder, which outlive any number of launches. */
export async function fakePhone(diary?) {
  const values = diary ? await storedForm(diary) : new Map();
  const phone = {
    values,
    safetyCopy: undefined,
    storage: memoryStorage(values),
    files: {
      readSafetyCopy: async () => phone.safetyCopy,
      writeSafetyCopy: async (text) => void (phone.safetyCopy = text),
    },
    keyOf: (ending) => [...values.keys()].find((key) => key.endsWith(`:${ending}`)),
    async launch(storage = phone.storage) {
      const store = createDiaryStore({ storage, files: phone.files });
      await store.open();
      return store;
    },
  };
  return phone;
}

/** Changes keys one by one, as iOS does, and fails at each change for which `fails` says so. */
export function failingStorage(values, fails) {
  let changes = 0;
  const change = (apply) => {
    if (fails(changes++)) throw new Error("The write failed");
    apply();
  };
  return {
    ...memoryStorage(values),
    setItem: async (key, value) => change(() => values.set(key, value)),
    multiSet: async (pairs) => pairs.forEach((pair) => change(() => values.set(...pair))),
    multiRemove: async (keys) => keys.forEach((key) => change(() => values.delete(key))),
  };
}

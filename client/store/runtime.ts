import { memoize } from "@/lib/collections";
import type { Services } from "@/types/services";

import { createCruiseStore } from "./cruiseStore";
import { createDiaryStore } from "./diaryStore";
import { createMessageStore } from "./messageStore";

/** One set of stores for one set of services, so a session outlives a remount of the screens. */
export const runtimeFor = memoize((services: Services) => {
  const diaryStore = createDiaryStore(services);
  void diaryStore.open();
  return {
    services,
    diaryStore,
    cruiseStore: createCruiseStore(services, diaryStore),
    messages: createMessageStore(),
  };
});

export type Runtime = ReturnType<typeof runtimeFor>;

import { createStore } from "zustand/vanilla";

import {
  type Collection,
  type Diary,
  emptyDiary,
  type RecordOf,
  type Settings,
  withoutRecord,
  withRecord,
} from "@/lib/diary/diary";
import type { Farm } from "@/lib/diary/farm";
import { createQueue } from "@/lib/queue";
import type { FileService, KeyValueStorage } from "@/types/services";

import { type Backup, readBackup, writeBackup } from "./backupFile";
import { createPersistence } from "./persistence";
import { type Loaded, slotOf } from "./slots";

export interface DiaryState extends Loaded {
  status: "loading" | "ready" | "unreadable" | "newer";
  /** The safety copy, when the stored diary came up empty, damaged or unreadable. */
  spare?: Backup;
  /** The recovery screen stands in front of everything else. */
  recovering: boolean;
}

interface Places {
  storage: KeyValueStorage;
  files: Pick<FileService, "readSafetyCopy" | "writeSafetyCopy">;
}

export function createDiaryStore({ storage, files }: Places) {
  const persistence = createPersistence(storage);
  const inTurn = createQueue();
  const store = createStore<DiaryState>(() => ({
    status: "loading",
    diary: emptyDiary(),
    damaged: [],
    recovering: false,
  }));
  let copyIsStale = false;

  const isWhole = ({ diary, damaged }: Loaded) => Boolean(diary.farm) && damaged.length === 0;

  /** Memory changes only after storage has, so the screen never shows what was not saved. */
  const change = (write: (diary: Diary) => Promise<Partial<DiaryState>>) =>
    inTurn(async () => {
      const changed = await write(store.getState().diary);
      copyIsStale = true;
      store.setState(changed);
    });

  async function put(slot: string, record: unknown, diary: Diary) {
    await persistence.put(slot, record);
    return { diary, damaged: store.getState().damaged.filter((other) => other !== slot) };
  }

  /** A copy that cannot be read is as good as none. */
  async function findSpare() {
    const [read] = await Promise.allSettled([files.readSafetyCopy()]);
    const copy = read.status === "fulfilled" && read.value ? readBackup(read.value) : undefined;
    return copy && "diary" in copy ? copy : undefined;
  }

  return {
    ...store,

    open: () =>
      inTurn(async () => {
        const loaded = await persistence.load().catch(() => "unreadable" as const);
        if (typeof loaded === "string") {
          const spare = loaded === "unreadable" ? await findSpare() : undefined;
          store.setState({ status: loaded, spare, recovering: true });
        } else {
          const spare = isWhole(loaded) ? undefined : await findSpare();
          store.setState({ ...loaded, status: "ready", spare, recovering: Boolean(spare) });
        }
      }),

    setRecovering: (recovering: boolean) => store.setState({ recovering }),

    saveFarm: (farm: Farm) => change((diary) => put("farm", farm, { ...diary, farm })),

    saveSettings: (changes: Partial<Settings>) =>
      change((diary) => {
        const settings = { ...diary.settings, ...changes };
        return put("settings", settings, { ...diary, settings });
      }),

    save: <C extends Collection>(collection: C, record: RecordOf<C>) =>
      change((diary) =>
        put(slotOf(collection, record.id), record, withRecord(diary, collection, record)),
      ),

    remove: (collection: Collection, id: string) =>
      change(async (diary) => {
        await persistence.remove(slotOf(collection, id));
        return { diary: withoutRecord(diary, collection, id) };
      }),

    replace: (diary: Diary) =>
      change(async () => {
        await persistence.replace(diary);
        return { diary, status: "ready", damaged: [], spare: undefined, recovering: false };
      }),

    async refreshSafetyCopy() {
      const state = store.getState();
      if (!copyIsStale || !isWhole(state)) return;
      const { diary } = state;
      await files.writeSafetyCopy(writeBackup({ savedAt: new Date().toISOString(), diary }));
      copyIsStale = store.getState().diary !== diary;
    },
  };
}

export type DiaryStore = ReturnType<typeof createDiaryStore>;

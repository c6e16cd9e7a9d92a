/** The cruise session. It lives outside React, and arriving fixes are all that drives its cues. */
import { createStore } from "zustand/vanilla";

import { advance, AT_REST, type Reading, STALE_MS } from "@/lib/cruise/cruise";
import type { CruiseSettings } from "@/lib/cruise/settings";
import { createQueue } from "@/lib/queue";
import type { Cue, Fix } from "@/types/cruise";
import type { LocationAccess, Services, SessionNotice } from "@/types/services";

import type { DiaryStore } from "./diaryStore";
import { createLease } from "./lease";

export interface CruiseState {
  settings: CruiseSettings;
  /** Unknown until the Speed tab first opens. */
  access?: LocationAccess;
  reading?: Reading;
  session: "none" | "running" | "finished";
  screenOnly: boolean;
  soundFailed: boolean;
}

export function createCruiseStore(
  { location, sound, keepAwake }: Pick<Services, "location" | "sound" | "keepAwake">,
  diary: DiaryStore,
) {
  const store = createStore<CruiseState>(() => ({
    settings: diary.getState().diary.settings.cruise,
    session: "none",
    screenOnly: false,
    soundFailed: false,
  }));
  const { getState: get, setState: set } = store;
  const isRunning = () => get().session === "running";

  let cruise = AT_REST;
  let silenceTimer: ReturnType<typeof setTimeout> | undefined;
  let notice: SessionNotice;
  let tabIsOpen = false;
  let appIsOnScreen = true;
  let settingsBeingSaved = 0;

  diary.subscribe(({ diary: { settings } }, before) => {
    const changed = settings.cruise !== before.diary.settings.cruise;
    if (changed && settingsBeingSaved === 0) set({ settings: settings.cruise });
  });

  function play(cue: Cue) {
    if (!isRunning() || !get().settings.soundOn) return;
    sound.play(cue).then(
      () => set({ soundFailed: false }),
      () => set({ soundFailed: isRunning() }),
    );
  }

  /** Only the screen depends on this timer: Android freezes timers in the background. */
  function expectFix() {
    clearTimeout(silenceTimer);
    silenceTimer = setTimeout(() => set({ reading: {} }), STALE_MS);
  }

  let soundIsOpen = false;

  function receive(fixes: Fix[]) {
    const next = advance(cruise, fixes, get().settings);
    if (next.cruise === cruise) return;
    // A warning that nobody could hear must not hold back the first one that they can.
    cruise = soundIsOpen ? next.cruise : { ...next.cruise, warning: undefined };
    if (next.cue && soundIsOpen) play(next.cue);
    set({ reading: cruise.reading });
    expectFix();
  }

  const holdSound = createLease(async () => {
    const release = await sound.open();
    // iOS may refuse a first sound from the background, and the driver can set the volume by it.
    play("back");
    return release;
  });
  const holdScreen = createLease(keepAwake);
  const holdTracking = createLease(() => location.track(receive, notice));
  const holdWatch = createLease(() => location.watch(receive));
  const inTurn = createQueue();

  /** Takes and gives back whatever the present state calls for, however quickly it has changed. */
  const settle = () =>
    inTurn(async () => {
      soundIsOpen = await holdSound(isRunning());
      if (!soundIsOpen) set({ soundFailed: isRunning() });
      await holdScreen(isRunning());
      const isTracking = await holdTracking(isRunning());
      set({ screenOnly: isRunning() && !isTracking });

      const isLooking = appIsOnScreen && get().access === "granted" && (tabIsOpen || isRunning());
      await holdWatch(isLooking && !isTracking);
      if (isLooking || isTracking) {
        if (!get().reading) expectFix();
      } else {
        clearTimeout(silenceTimer);
        cruise = AT_REST;
        set({ reading: undefined });
      }
    });

  async function recheck() {
    if (appIsOnScreen && (tabIsOpen || isRunning())) {
      set({ access: await location.check().catch(() => "denied" as const) });
    }
    await settle();
  }

  return {
    ...store,

    setTabOpen(isOpen: boolean) {
      tabIsOpen = isOpen;
      return recheck();
    },

    setOnScreen(isOnScreen: boolean) {
      appIsOnScreen = isOnScreen;
      return recheck();
    },

    /** If the phone does not respond, the explanation and its button simply stay on screen. */
    async mendAccess() {
      await Promise.allSettled([location.mend(get().access ?? "unasked")]);
      await recheck();
    },

    async start(sessionNotice: SessionNotice) {
      notice = sessionNotice;
      set({ session: "running" });
      const access = await inTurn(() => location.check().catch(() => "denied" as const));
      set(access === "granted" ? { access } : { access, session: "none" });
      await settle();
    },

    stop() {
      if (isRunning()) set({ session: "finished", screenOnly: false, soundFailed: false });
      return settle();
    },

    forgetFinished: () => set(({ session }) => (session === "finished" ? { session: "none" } : {})),

    /** Applies at once, even if saving then fails: a full phone must not lock the target. */
    async adjust(changes: Partial<CruiseSettings>) {
      const settings = { ...get().settings, ...changes };
      set({ settings });
      settingsBeingSaved += 1;
      await diary.saveSettings({ cruise: settings }).finally(() => (settingsBeingSaved -= 1));
    },
  };
}

/** The speedometer and its cues. Time comes only from the fixes, so nothing here needs a timer. */
import type { Cue, Fix } from "@/types/cruise";

import type { CruiseSettings } from "./settings";

export const STALE_MS = 3000;
const WORST_ACCURACY_M = 20;
const AVERAGED_FIXES = 3;
const STOPPED_BELOW_KMH = 1;
/** Just under 3 s: fixes jitter, and waiting a full 3,000 ms would often slip to the fourth. */
const REPEAT_MS = 2750;

export type Zone = "searching" | "weak" | "stopped" | "slow" | "inBand" | "fast";

/** What the screen shows. A reading without a speed means a weak signal. */
export interface Reading {
  speedKmh?: number;
  accuracyM?: number;
}

interface Cruise {
  /** Missing until the receiver has had its chance. */
  reading?: Reading;
  latestTime: number;
  goodFixes: { time: number; kmh: number }[];
  /** The last warning, until the speed is back in band. */
  warning?: { cue: Cue; time: number };
}

export const AT_REST: Cruise = { latestTime: -Infinity, goodFixes: [] };

export function zoneOf(reading: Reading | undefined, settings: CruiseSettings): Zone {
  if (!reading) return "searching";
  const { speedKmh } = reading;
  if (speedKmh === undefined) return "weak";
  if (speedKmh < STOPPED_BELOW_KMH) return "stopped";
  if (speedKmh > settings.targetKmh + settings.toleranceKmh) return "fast";
  return speedKmh < settings.targetKmh - settings.toleranceKmh ? "slow" : "inBand";
}

function measure(before: Cruise, { time, ageMs, speedMps, accuracyM }: Fix): Cruise {
  if (speedMps === null || accuracyM === null || !(speedMps >= 0 && accuracyM > 0)) return before;

  // After the clock is set back, every fix would seem a repeat until the time caught up.
  const clockWentBack = time + Math.max(ageMs, 0) < before.latestTime - STALE_MS;
  const cruise = clockWentBack ? AT_REST : before;
  if (time <= cruise.latestTime) return before;

  if (accuracyM > WORST_ACCURACY_M || ageMs > STALE_MS) {
    return { ...cruise, latestTime: time, reading: ageMs > STALE_MS ? {} : { accuracyM } };
  }
  const isUnbroken = time - (cruise.goodFixes.at(-1)?.time ?? time) <= STALE_MS;
  const earlier = isUnbroken ? cruise.goodFixes : [];
  const goodFixes = [...earlier, { time, kmh: speedMps * 3.6 }].slice(-AVERAGED_FIXES);
  const mean = goodFixes.reduce((total, { kmh }) => total + kmh, 0) / goodFixes.length;
  const reading = { speedKmh: Math.round(mean * 10) / 10, accuracyM };
  return { ...cruise, latestTime: time, goodFixes, reading };
}

/** Takes the fixes that arrived together and gives at most one cue, for the newest of them. */
export function advance(
  before: Cruise,
  fixes: readonly Fix[],
  settings: CruiseSettings,
): { cruise: Cruise; cue?: Cue } {
  const cruise = [...fixes].sort((a, b) => a.time - b.time).reduce(measure, before);
  if (cruise === before) return { cruise };

  const { warning, latestTime: time } = cruise;
  const zone = zoneOf(cruise.reading, settings);
  if (zone === "inBand" && warning) {
    return { cruise: { ...cruise, warning: undefined }, cue: "back" };
  }
  const isDue = warning?.cue !== zone || time - warning.time >= REPEAT_MS;
  if ((zone === "fast" || zone === "slow") && isDue) {
    return { cruise: { ...cruise, warning: { cue: zone, time } }, cue: zone };
  }
  return { cruise };
}

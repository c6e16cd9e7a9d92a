import { advance, AT_REST } from "@/lib/cruise/cruise";
import type { CruiseSettings } from "@/lib/cruise/settings";
import type { Cue, Fix } from "@/types/cruise";
import Papa from "papaparse";

const COLUMNS = ["t_ms", "speed_mps", "accuracy_m"];

export const toNumber = (typed: string) => Number(typed.replace(",", "."));

/** Reads a recording. Each fix arrives at the latest time seen so far; an empty value is unknown. */
export function readTrack(csv: string): Fix[] {
  const { data, meta, errors } = Papa.parse<Record<string, string>>(csv.trim(), {
    header: true,
    skipEmptyLines: "greedy",
    transformHeader: (name) => name.trim().toLowerCase(),
  });
  if (!COLUMNS.every((name) => meta.fields?.includes(name))) {
    throw new Error(`The track's first line must name the columns ${COLUMNS.join(",")}.`);
  }
  if (errors[0]) throw new Error(`Fix ${(errors[0].row ?? 0) + 1}: ${errors[0].message}.`);

  let now = -Infinity;
  return data.map((row, index) => {
    const [time = null, speedMps = null, accuracyM = null] = COLUMNS.map((name) => {
      const value = row[name]?.trim() ? toNumber(row[name]) : null;
      if (Number.isNaN(value))
        throw new Error(`Fix ${index + 1}: ${name} "${row[name]}" is not a number.`);
      return value;
    });
    if (time === null) throw new Error(`Fix ${index + 1} has no t_ms.`);
    now = Math.max(now, time);
    return { time, ageMs: now - time, speedMps, accuracyM };
  });
}

export function replay(fixes: Fix[], settings: CruiseSettings): { time: number; cue: Cue }[] {
  let state = AT_REST;
  return fixes.flatMap((fix) => {
    const { cruise, cue } = advance(state, [fix], settings);
    state = cruise;
    return cue ? [{ time: fix.time, cue }] : [];
  });
}

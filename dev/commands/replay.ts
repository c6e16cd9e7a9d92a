import { readFile } from "node:fs/promises";
import { parseArgs } from "node:util";

import { cruiseSettingsSchema, DEFAULT_CRUISE } from "@/lib/cruise/settings";
import * as v from "valibot";

import { command } from "../node/command";
import { readTrack, replay, toNumber } from "../node/track";

command(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      target: { type: "string", default: String(DEFAULT_CRUISE.targetKmh) },
      tolerance: { type: "string", default: String(DEFAULT_CRUISE.toleranceKmh) },
    },
  });
  const [file] = positionals;
  if (!file) throw new Error("Usage: npm run replay -- FILE.csv [--target 8] [--tolerance 1]");
  const settings = {
    targetKmh: toNumber(values.target),
    toleranceKmh: toNumber(values.tolerance),
    soundOn: true,
  };
  if (!v.is(cruiseSettingsSchema, settings)) {
    throw new Error("--target takes 1 to 40 km/h and --tolerance 0.5 to 3, both in steps of 0.5.");
  }
  const cues = replay(readTrack(await readFile(file, "utf8")), settings);
  process.stdout.write(cues.map(({ time, cue }) => `${time},${cue}\n`).join(""));
});

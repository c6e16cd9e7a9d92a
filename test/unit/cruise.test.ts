import fc from "fast-check";

import { advance, AT_REST } from "@/lib/cruise/cruise";
import { DEFAULT_CRUISE } from "@/lib/cruise/settings";

import { readTrack, replay } from "../../dev/node/track";

const fix = (seconds, kmh, rest = {}) => ({
  time: seconds * 1000,
  ageMs: 0,
  speedMps: kmh / 3.6,
  accuracyM: 5,
  ...rest,
});
const eachSecond = (...speeds) => speeds.map((kmh, second) => fix(second, kmh));
const cuesOf = (fixes) =>
  replay(fixes, DEFAULT_CRUISE)
    .map(({ time, cue }) => `${time / 1000} ${cue}`)
    .join(", ");

test.each([
  ["too fast repeats every 3 s", eachSecond(10, 10, 10, 10, 10, 10, 10), "0 fast, 3 fast, 6 fast"],
  ["a return is confirmed once", eachSecond(5, 8, 8, 8, 8), "0 slow, 2 back"],
  ["three fixes are averaged", eachSecond(8, 8, 10.5, 10.5), "3 fast"],
  ["the upper edge, as displayed, is inside", eachSecond(9.04), ""],
  ["the lower edge, as displayed, is inside", eachSecond(6.96), ""],
  ["9.1 is outside", eachSecond(9.06), "0 fast"],
  ["under 1 km/h is silent", eachSecond(0, 0.9, 0.9, 0.9), ""],
  ["the rhythm survives a dip under 1 km/h", eachSecond(1.2, 0.2, 3, 3), "0 slow, 3 slow"],
  ["20 m is good enough", [fix(0, 10, { accuracyM: 20, ageMs: 3000 })], "0 fast"],
  [
    "weak and stale fixes are silent",
    [fix(0, 10, { accuracyM: 20.1 }), fix(1, 10, { ageMs: 3001 })],
    "",
  ],
  [
    "unknown values are ignored",
    [fix(0, 8), fix(1, -3.6), fix(2, 0, { speedMps: null }), fix(3, 30, { accuracyM: 0 })],
    "",
  ],
  [
    "a fix no newer than the last is ignored",
    [fix(5, 8), fix(5, 30), fix(4, 30, { ageMs: 1000 })],
    "",
  ],
  ["the average lasts through a gap of 3 s", [fix(0, 8), fix(3, 10)], ""],
  ["and starts afresh after a longer one", [fix(0, 8), fix(3.5, 10)], "3.5 fast"],
  ["a clock set back does not silence it", [fix(3600, 8), fix(1, 10)], "1 fast"],
])("%s", (_, fixes, expected) => expect(cuesOf(fixes)).toBe(expected));

test("a batch gives one cue, for where it ends", () => {
  const { cruise, cue } = advance(AT_REST, eachSecond(3, 3, 12, 12, 12).reverse(), DEFAULT_CRUISE);
  expect([cue, cruise.reading.speedKmh]).toEqual(["fast", 12]);
});

const jitter = fc.integer({ min: 976, max: 1019 });

test("with a real receiver's jitter, repeats come 2.75 to 3.25 s apart", () => {
  fc.assert(
    fc.property(fc.array(jitter, { minLength: 30 }), (gaps) => {
      let time = 0;
      const cues = replay(
        gaps.map((gap) => fix(0, 12, { time: (time += gap) })),
        DEFAULT_CRUISE,
      );
      expect(cues).toHaveLength(Math.ceil(gaps.length / 3));
      cues
        .slice(1)
        .forEach((cue, index) =>
          expect(Math.abs(cue.time - cues[index].time - 3000)).toBeLessThanOrEqual(250),
        );
    }),
    { seed: 3 },
  );
});

test("on a track with gaps, bad fixes change no cue, and every exit is announced", () => {
  const leg = fc.record({
    gap: fc.oneof(
      { arbitrary: jitter, weight: 9 },
      { arbitrary: fc.integer({ min: 2000, max: 129_000 }), weight: 1 },
    ),
    kmh: fc.integer({ min: 0, max: 14 }).map((steps) => steps * 0.9),
    fault: fc.constantFrom(
      { accuracyM: 35 },
      { speedMps: -1 },
      { accuracyM: -1 },
      { ageMs: 4000 },
      "cached",
    ),
  });
  fc.assert(
    fc.property(fc.array(leg, { minLength: 100 }), (legs) => {
      let time = 0;
      const good = legs.map(({ gap, kmh }) => fix(0, kmh, { time: (time += gap) }));
      const spoiled = good.flatMap((each, index) => {
        const { fault } = legs[index];
        const cached = { time: each.time - 948_000, ageMs: 948_000 };
        return [
          each,
          fix(0, 30, { time: each.time + 400, ...(fault === "cached" ? cached : fault) }),
        ];
      });
      expect(cuesOf(spoiled)).toBe(cuesOf(good));

      let [state, lastHeard] = [AT_REST, "back"];
      for (const each of good) {
        const { cruise, cue } = advance(state, [each], DEFAULT_CRUISE);
        const { speedKmh } = cruise.reading;
        [state, lastHeard] = [cruise, cue ?? lastHeard];
        if (speedKmh < 1) expect(cue).toBeUndefined();
        else expect(lastHeard).toBe(speedKmh > 9 ? "fast" : speedKmh < 7 ? "slow" : "back");
      }
    }),
    { seed: 4, numRuns: 50 },
  );
});

test("a recording reads alike from a spreadsheet, and a late fix gets its age", () => {
  const fixes = readTrack("t_ms,speed_mps,accuracy_m\n5000,2.5,4\n1000,-1,4\n");
  expect(fixes.map(({ ageMs }) => ageMs)).toEqual([0, 4000]);
  expect(readTrack("\ufeffT_MS; speed_mps;accuracy_m\r\n5000;2,5;4\r\n;;\r\n1000;-1;4")).toEqual(
    fixes,
  );
  expect(() => readTrack("t_ms,speed_mps,accuracy_m\n0,fast,4")).toThrow(
    'Fix 1: speed_mps "fast" is not a number.',
  );
});

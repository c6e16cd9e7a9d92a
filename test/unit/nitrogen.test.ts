import { workOf } from "@/lib/diary/diary";
import { nitrogenPerHa, nitrogenTotal } from "@/lib/diary/nitrogen";
import { excessOf } from "@/lib/diary/nitrogenLimits";
import { WORDING } from "@/lib/wording";

import { diaryOf, field, manure, on, spread } from "../support/records";

const DAY = "2026-10-05";

test.each([
  [["2,5"], "pulan", "150", { nContent: "34,4" }, "51,6", "129"],
  [["2.5"], "pulan", "150", { nContent: "34.4" }, "51,6", "129"],
  [["1"], "rsm-32", "200", {}, "84,48", "84,48"],
  [["1"], "rsm-32", "200", { doseUnit: "kgPerHa" }, "64", "64"],
  [["5"], "saletra-amonowa-34", "0,15", { doseUnit: "tPerHa" }, "51", "255"],
  [["1,235", "1,235"], "saletra-amonowa-34", "150", {}, "51", "125,98"],
  [["3,2"], "obornik-bydlecy", "30", {}, "93", "297,6"],
  [["2"], "gnojowica-bydleca", "20", {}, "80", "160"],
  [["100"], "polifoska-5", "20,1", {}, "1,01", "100,5"],
  [["1"], "polifoska-4", "0,1", {}, "<0,01", "<0,01"],
])("%j ha of %s at %s %j: %s kg N/ha, %s kg", (areas, preset, dose, rest, perHa, total) => {
  const { application, lines } = spread(
    DAY,
    areas.map((ha) => field("Pole", ha)),
    preset,
    dose,
    rest,
  );
  const exact = nitrogenPerHa(application);
  const shown = [exact, nitrogenTotal(lines, exact)].map((kg) =>
    WORDING.pl.nitrogen(kg, { isAboveZero: true }),
  );
  expect(shown).toEqual([perHa, total]);
});

test.each([
  ["pulan", { doseUnit: "lPerHa" }, "unitMismatch"],
  ["obornik-bydlecy", { doseUnit: "m3PerHa" }, "unitMismatch"],
  ["pulan", { nContent: "100,1" }, "percentRange"],
])("%s with %j is refused", (preset, rest, problem) => {
  expect(() => spread(DAY, [field("Pole", "1")], preset, "1", rest)).toThrow(problem);
});

describe("limits", () => {
  const flat = field("Płaskie", "4");
  const steep = field("Górka", "4", { steepSlope: true });
  const half = on(flat, { cropAreaHa: "2", treatedAreaHa: "2" });
  const natural = (kg, place = flat, date = DAY) =>
    manure(date, [place], String(kg), { nContent: "1" });
  const mineral = (kg, place) => spread(DAY, [place], "pulan", String(kg), { nContent: "100" });

  test.each([
    ["exactly 170", [natural(170)], undefined],
    ["two doses in a year", [natural(100), natural(71, flat, "2026-01-01")], "naturalYear 171"],
    ["two doses in two years", [natural(100), natural(100, flat, "2027-01-01")], undefined],
    ["digestate", [natural(100), spread(DAY, [flat], "poferment", "30")], "naturalYear 184"],
    ["170 on each half", [natural(170, half), natural(170, half)], undefined],
    ["one heavy dose on a half", [natural(200, half)], "naturalDose 200"],
    ["mineral N beside natural", [natural(170), mineral(90, flat)], undefined],
    ["100 mineral on a slope", [mineral(100, steep)], undefined],
    ["101 mineral on a slope", [mineral(101, steep)], "steepDose 101"],
    [
      "a crop area typed too large",
      [natural(171, on(flat, { cropAreaHa: "40" }))],
      "naturalYear 171",
    ],
    ["a mineral dose in the wrong unit", [mineral(51000, flat)], "unlikelyDose 51000"],
    ["101 mineral on flat land", [mineral(101, flat)], undefined],
  ])("%s", (_, treatments, expected) => {
    const shrunkSince = { ...flat, areaHa: "1" };
    const excess = excessOf(diaryOf([shrunkSince, steep], treatments), workOf(treatments)[0]);
    expect(excess && `${excess.kind} ${excess.kgPerHa}`).toBe(expected);
  });
});

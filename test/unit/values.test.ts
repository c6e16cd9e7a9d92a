import fc from "fast-check";
import * as v from "valibot";

import { readDay } from "@/lib/diary/days";
import { readDecimal } from "@/lib/diary/decimal";
import { needsExtendedRecords } from "@/lib/diary/farm";
import { periodSchema, periodSlug, seasonOf } from "@/lib/diary/periods";
import { area, bbchStage, clockTime, eppoCode, name, notes } from "@/lib/diary/values";
import { byName, sameName, search } from "@/lib/names";

const cases = (read, table) =>
  test.each(Object.entries(table))("%j gives %s", (typed, expected) => {
    const { value, problem } = read(typed);
    expect(value ?? problem).toBe(expected);
  });

describe("numbers", () => {
  cases(readDecimal, {
    "2,5": "2.5",
    "2.50": "2.5",
    " 1 200 ": "1200",
    "1\u00a0200,5": "1200.5",
    ",5": "0.5",
    "5,": "5",
    "007": "7",
    "0,0000001": "0.0000001",
    "1,2,5": "manyMarks",
    "1..5": "manyMarks",
    "1.200,5": "manyMarks",
    "-3": "negative",
    "1e3": "notANumber",
    abc: "notANumber",
    ",": "notANumber",
    " ": "numberRequired",
    "1234567890123456789": "manyDigits",
  });

  test("any text is refused or read to a form that reads the same again", () => {
    const typed = fc.string({
      unit: fc.constantFrom(..."00123456789.., -e"),
      maxLength: 20,
      size: "max",
    });
    fc.assert(
      fc.property(typed, (text) => {
        const { value = "0" } = readDecimal(text);
        expect(readDecimal(value)).toEqual({ value });
      }),
      { seed: 1, numRuns: 2000, examples: [[",12345678901234567"]] },
    );
  });
});

describe("areas", () =>
  cases(area, { "1,2345": "1.2345", "1,23456": "areaPlaces", "0,0": "zero", 1000000: "1000000" }));

describe("days", () =>
  cases(readDay, {
    "8.1.2027": "2027-01-08",
    " 08-01-2027 ": "2027-01-08",
    "8,1,2027": "2027-01-08",
    "2027-01-08": "2027-01-08",
    "29.02.2024": "2024-02-29",
    "29.02.2027": "noSuchDay",
    "01/02/2027": "notADate",
    "8.1.27": "notADate",
    "1.13.2027": "notADate",
  }));

describe("times", () =>
  cases(clockTime, {
    7: "07:00",
    "7,30": "07:30",
    1930: "19:30",
    730: "07:30",
    "24:00": "notATime",
  }));

describe("stages", () =>
  cases(bbchStage, {
    5: "05",
    "bbch 31": "31",
    "30 – 32": "30-32",
    "30,32": "30-32",
    100: "notBbch",
  }));

describe("EPPO codes", () => cases(eppoCode, { " trzaw": "TRZAW", TRZ: "notEppo" }));

test("names stop at 120 characters and notes at 2,000", () => {
  expect([120, 121].map((length) => name("ż".repeat(length)).problem)).toEqual([
    undefined,
    "longName",
  ]);
  expect([2000, 2001].map((length) => notes("🚜".repeat(length)).problem)).toEqual([
    undefined,
    "longNotes",
  ]);
});

test("names are compared, searched and sorted as Polish", () => {
  expect(sameName(" ŁĄKA  duża", "łąka duża".normalize("NFD"))).toBe(true);
  expect(sameName("Laka", "Łąka")).toBe(false);
  expect(search(["Łąka za Źródłem", "Las"], "zrodl LAKA", String)).toEqual(["Łąka za Źródłem"]);
  const crops = ["Ziemniak", "Burak cukrowy", "Jabłoń", "Łąka"];
  const plurals = ["ziemniaki", "buraki cukrowe", "jabłonie", "łąki"];
  expect(plurals.flatMap((typed) => search(crops, typed, String))).toEqual(crops);
  const sorted = ["Las", "Łąka", "Pole 2", "Pole 10", "Zagon", "Źródło", "Żwir"].map((name) => ({
    name,
  }));
  expect([...sorted].reverse().sort(byName)).toEqual(sorted);
});

test("a season turns on 1 July, and a period names its file", () => {
  expect(["2026-06-30", "2026-07-01"].map(seasonOf)).toEqual([2025, 2026]);
  expect(periodSlug({ from: "2026-01-01", to: "2026-12-31" })).toBe("2026");
  expect(periodSlug({ from: "2026-01-01", to: "2026-03-31" })).toBe("2026-01-01_2026-03-31");
  expect(v.is(periodSchema, { from: "2.1.2027", to: "1.1.2027" })).toBe(false);
});

test.each([
  ["9.9999", "9.99", false],
  ["10", "0", true],
  ["8", "10", true],
])("%s ha and %s LU: extended records %s", (areaHa, livestockUnits, expected) => {
  expect(needsExtendedRecords({ areaHa, livestockUnits })).toBe(expected);
});

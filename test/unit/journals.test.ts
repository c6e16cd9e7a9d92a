import fc from "fast-check";
import Papa from "papaparse";

import { nitrogenJournal } from "@/lib/reports/nitrogenJournal";
import { overviewOf } from "@/lib/reports/overview";
import { protectionCsv } from "@/lib/reports/protectionCsv";
import { renderJournal } from "@/lib/reports/render";

import { generateDiary } from "../../dev/sample/generate";
import {
  crop,
  diaryOf,
  field,
  manure,
  on,
  ploughIn,
  product,
  SEASON,
  SMALL_FARM,
  spray,
  spread,
  work,
} from "../support/records";

const texts = ({ rows }) => rows.map(({ cells }) => cells.map(({ text }) => text));
const hundredths = (printed) => BigInt(printed.replace(",", ""));
const total = (printed) =>
  printed.filter((text) => text !== "–").reduce((all, text) => all + hundredths(text), 0n);

/** The right kg in hundredths, worked out in whole numbers and without the app's arithmetic. */
function expectedKg({ fertilizer, nContent, dose, doseUnit }, areaHa) {
  const toKg = { kgPerHa: "1", tPerHa: "1000", lPerHa: fertilizer.density }[doseUnit];
  const factors = [
    nContent,
    dose,
    areaHa,
    ...(fertilizer.nUnit === "percent" ? [toKg, "0.01"] : []),
  ];
  const digits = factors.reduce((all, text) => all * BigInt(text.replace(".", "")), 100n);
  const scale = factors.reduce(
    (all, text) => all * 10n ** BigInt(text.split(".")[1]?.length ?? 0),
    1n,
  );
  return (2n * digits + scale) / (2n * scale);
}

test("each application with N appears once for each field, and the totals agree", () => {
  const day = fc
    .integer({ min: 0, max: 900 })
    .map((n) => new Date(Date.UTC(2024, 0, n)).toISOString().slice(0, 10));
  fc.assert(
    fc.property(fc.nat(), day, day, fc.integer({ min: 1, max: 3 }), (seed, one, other, step) => {
      const diary = generateDiary({ treatments: 150, seed });
      const [from, to] = [one, other].sort();
      const names = new Map(
        diary.fields.filter((_, index) => index % step === 0).map(({ id, name }) => [id, name]),
      );
      const expected = diary.treatments
        .filter(({ application, date }) => application?.nContent > 0 && date >= from && date <= to)
        .flatMap(({ application, date, lines }) =>
          lines
            .filter(({ fieldId }) => names.has(fieldId))
            .map(
              (line) =>
                `${date} ${names.get(line.fieldId)} ${expectedKg(application, line.treatedAreaHa)}`,
            ),
        );
      fc.pre(expected.length > 0);

      const [table, summary] = nitrogenJournal(diary, {
        from,
        to,
        fieldIds: [...names.keys()],
      }).tables;
      const rows = texts(table);
      const days = rows.map((row) => row[1].split(".").reverse().join("-"));
      expect(
        rows.map((row, index) => `${days[index]} ${row[2]} ${hundredths(row[10])}`).sort(),
      ).toEqual(expected.sort());
      expect(days).toEqual([...days].sort());
      expect(total(rows.map((row) => row[10]))).toBe(hundredths(table.total.value));
      expect(total(texts(summary).map((row) => row[3]))).toBe(hundredths(table.total.value));
    }),
    { seed: 2027, numRuns: 60 },
  );
});

describe("the ploughing-in cell and its check", () => {
  const steep = field("Górka", "3", { grows: "Pszenica ozima", steepSlope: true });
  const flat = field("Równe", "3", { grows: "Pszenica ozima" });
  const growing = (name) => [on(steep, { crop: crop(name) })];
  const dung = manure("2026-10-10", [steep]);
  const sowing = (date, places = [steep]) => work("sowing", date, places, { autumnSowing: true });

  test.each([
    ["flat land", [manure("2026-10-10", [flat])], "–", []],
    ["bare slope", [dung], "", ["noPloughingIn"]],
    ["grassland", [manure("2026-10-10", growing("Łąka"))], "–", []],
    ["a growing crop", [dung, sowing("2026-09-20")], "–", []],
    ["a crop sown later", [dung, sowing("2026-10-12")], "", ["noPloughingIn"]],
    [
      "another crop sown",
      [dung, sowing("2026-08-01", growing("Międzyplon"))],
      "",
      ["noPloughingIn"],
    ],
    [
      "a harvested crop",
      [dung, sowing("2025-10-20"), work("harvest", "2026-08-01", [steep])],
      "",
      ["noPloughingIn"],
    ],
    ["the next day", [dung, ploughIn("2026-10-11", [steep], dung)], "11.10.2026", []],
    [
      "two days later",
      [dung, ploughIn("2026-10-12", [steep], dung)],
      "12.10.2026",
      ["latePloughingIn"],
    ],
    [
      "a link from the day before",
      [dung, ploughIn("2026-10-09", [steep], dung)],
      "",
      ["noPloughingIn"],
    ],
    [
      "a link from another field",
      [dung, ploughIn("2026-10-11", [flat], dung)],
      "",
      ["noPloughingIn"],
    ],
  ])("%s", (_, treatments, cell, kinds) => {
    const diary = diaryOf([steep, flat], treatments);
    expect(texts(nitrogenJournal(diary, SEASON).tables[0])[0].at(-1)).toBe(cell);
    expect(
      overviewOf(diary, { ...SEASON, journal: "nitrogen" }).queries.map(({ kind }) => kind),
    ).toEqual(kinds);
  });
});

test("a missing crop is blank where it is required, and a dash where not", () => {
  const bare = field("Klin", "1");
  const cropCell = (farm) =>
    texts(
      nitrogenJournal(diaryOf([bare], [spread("2026-10-10", [bare])], { farm }), SEASON).tables[0],
    )[0][3];
  expect([{}, SMALL_FARM].map(cropCell)).toEqual(["", "–"]);
});

test("a long list of fields is printed as a count, and no rows give no document", () => {
  const diary = generateDiary({ treatments: 100, fields: 30, seed: 1 });
  const fieldIds = diary.fields.slice(1).map(({ id }) => id);
  const render = (from) =>
    renderJournal(
      diary,
      { journal: "field", from, to: "2030-01-01", fieldIds },
      { language: "pl", today: from },
    );
  expect(render("2020-01-01").html).toContain("Pola: <b>29 z 30</b>");
  expect(render("2029-01-01")).toBeUndefined();
});

test("the CSV has decimal commas, and nothing that a spreadsheet would run or convert", () => {
  const odd = field("12/3", "1.25", { grows: "Owies", parcelNo: "12/3" });
  const tank = [
    product('=HYPERLINK("x";"y")', {
      dose: "0.004",
      target: "@mszyce",
      activeSubstance: "+a",
      authorisationNo: "007",
    }),
  ];
  const csv = protectionCsv(
    diaryOf([odd], [spray("2026-10-05", [odd], tank, { reason: " =1+1", bbch: "10-12" })]),
    SEASON,
  );
  expect(csv[0]).toBe("\ufeff");
  expect(Papa.parse(csv, { header: true, delimiter: ";" }).data[0]).toMatchObject({
    Data: "2026-10-05",
    Pole: "'12/3",
    Działka: "dz. 12/3",
    "Kod EPPO": "AVESA",
    "Powierzchnia zabiegu (ha)": "1,25",
    Środek: `'=HYPERLINK("x";"y")`,
    "Numer zezwolenia": "'007",
    "Substancja czynna": "'+a",
    Dawka: "0,004",
    "Zwalczany agrofag": "'@mszyce",
    "Faza BBCH": "BBCH 10-12",
    Przyczyna: "'=1+1",
  });
});

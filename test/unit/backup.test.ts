import { readFileSync } from "node:fs";

import fc from "fast-check";

import { nitrogenRows, totalKg } from "@/lib/reports/nitrogenRows";
import { renderJournal } from "@/lib/reports/render";
import { openBackup, readBackup, writeBackup } from "@/store/backupFile";
import { JOURNALS } from "@/types/reports";

import { generateDiary } from "../../dev/sample/generate";
import { fakePhone } from "../support/fakes";
import { work } from "../support/records";

const savedAt = "2027-01-08T10:00:00.000Z";
const EVER = { from: "1900-01-01", to: "2100-01-01" };
const fixture = (name) => readFileSync(`${__dirname}/../fixtures/${name}`, "utf8");

const journalsOf = (diary) =>
  JOURNALS.map((journal) =>
    renderJournal(diary, { ...EVER, journal }, { language: "pl", today: "2027-01-08" }),
  );

test("backup, restore and restart give back an equal diary and identical journals", () =>
  fc.assert(
    fc.asyncProperty(
      fc.nat(),
      fc.nat(120),
      fc.string({ unit: "binary" }),
      async (seed, treatments, notes) => {
        const old = await (await fakePhone(generateDiary({ treatments, seed }))).launch();
        await old.save(
          "treatments",
          work("other", "2026-01-01", old.getState().diary.fields, { notes }),
        );
        const { diary } = old.getState();

        const phone = await fakePhone();
        const text = writeBackup({ savedAt, diary });
        expect(text).toMatch(/^[ -~]+$/);
        await (await phone.launch()).replace(readBackup(text).diary);
        const restored = (await phone.launch()).getState().diary;
        expect(restored).toEqual(diary);
        expect(journalsOf(restored)).toEqual(journalsOf(diary));
      },
    ),
    { seed: 19, numRuns: 25 },
  ));

describe("format 1, which every later version must open", () => {
  const text = fixture("backup-format-1.json");

  test("opens whole from a backup and from storage", async () => {
    const { diary } = readBackup(text);
    expect(diary).toEqual(JSON.parse(text).diary);
    expect(totalKg(nitrogenRows(diary, EVER)).toFixed(2)).toBe("868.80");

    const phone = await fakePhone();
    await phone.storage.multiSet(Object.entries(JSON.parse(fixture("storage-format-1.json"))));
    const state = (await phone.launch()).getState();
    expect([state.diary, state.damaged]).toEqual([diary, []]);
  });

  test.each([
    [
      "a bad date",
      ({ treatments }) => (treatments[2].date = "2026-02-30"),
      "diary.treatments.2.date",
    ],
    ["an unknown key", ({ treatments }) => (treatments[0].note = "x"), "diary.treatments.0.note"],
    ["a repeated id", ({ treatments }) => treatments.push(treatments[0]), "diary.treatments"],
    ["a missing field", ({ fields }) => fields.shift(), "diary.fields"],
    ["a missing list", (diary) => delete diary.products, "diary.products"],
  ])("with %s is refused at that place", (_, spoil, place) => {
    const json = JSON.parse(text);
    spoil(json.diary);
    expect(readBackup(JSON.stringify(json))).toEqual({ reason: "damaged", place });
  });

  test("with an instant rewritten in local time restores alike", () => {
    const local = text.replaceAll("2027-01-08T10:00:00.000Z", "2027-01-08T11:00:00+01:00");
    expect(local).not.toBe(text);
    expect(readBackup(local)).toEqual(readBackup(text));
  });

  test("with letters lost to another encoding is refused", () => {
    expect(readBackup(JSON.stringify(JSON.parse(text)).replace("ł", "\ufffd")).reason).toBe(
      "cutOff",
    );
  });
});

test.each(["", "null", "[]", '{"app":"other","format":1}'])("%j is a foreign file", (text) => {
  expect(readBackup(text)).toEqual({ reason: "foreign" });
});

test("a file over 50 MB is refused unread", async () => {
  const text = jest.fn();
  expect(await openBackup({ size: 50 * 1024 * 1024 + 1, text })).toEqual({ reason: "tooLarge" });
  expect(text).not.toHaveBeenCalled();
});

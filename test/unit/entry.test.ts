import { cropOn, withCurrentCrop } from "@/lib/diary/cropHistory";
import { dayOf } from "@/lib/diary/days";
import { presetFertilizers } from "@/lib/diary/fertilizer";
import { TREATMENT_TYPES } from "@/lib/diary/treatment";
import { chooseCrop, chooseFields, chooseType, ploughIn as followUp } from "@/lib/entry/autofill";
import { draftOf } from "@/lib/entry/draft";
import { chooseFertilizer, doAgain } from "@/lib/entry/materials";
import { recentJobs } from "@/lib/entry/recentJobs";
import { judgeDraft } from "@/lib/entry/rules";
import { WORDING } from "@/lib/wording";

import { generateDiary } from "../../dev/sample/generate";
import { answered, TODAY } from "../support/drafts";
import {
  crop,
  diaryOf,
  field,
  manure,
  on,
  ploughIn,
  SMALL_FARM,
  spread,
  work,
} from "../support/records";

const { number } = WORDING.pl;
const wheat = field("Długie", "2", { grows: "Pszenica ozima" });
const meadow = field("Łąka", "2", { grows: "Łąka" });
const hill = field("Górka", "3", { steepSlope: true });
const preset = (id) => presetFertilizers().find((each) => each.id === id);

test("every type of record goes through the form unchanged", () => {
  const diary = generateDiary({ treatments: 300, seed: 5 });
  expect(new Set(diary.treatments.map(({ type }) => type))).toEqual(new Set(TREATMENT_TYPES));
  for (const record of diary.treatments) {
    expect(judgeDraft(diary, draftOf(record, number), TODAY)).toEqual({ record, problems: {} });
  }
});

test.each(["00:30", "23:30"])(
  "at %s on 7 January, the 8th is taken and the 9th refused",
  (time) => {
    const diary = diaryOf([wheat]);
    const draft = answered(diary, chooseFields([wheat.id]), chooseType("mowing"));
    const today = dayOf(new Date(`2027-01-07T${time}:00+01:00`));
    expect(judgeDraft(diary, { ...draft, date: "8.1.2027" }, today).problems).toEqual({});
    expect(judgeDraft(diary, { ...draft, date: "9.1.2027" }, today).problems).toEqual({
      date: "future",
    });
  },
);

test.each([
  ["0,9", "depthRange"],
  ["1", undefined],
  ["60", undefined],
  ["61", "depthRange"],
])("a depth of %s cm: %s", (depthCm, problem) => {
  const diary = diaryOf([wheat]);
  const draft = answered(diary, chooseFields([wheat.id]), chooseType("ploughing"));
  expect(judgeDraft(diary, { ...draft, depthCm }, TODAY).problems.depthCm).toBe(problem);
});

test("a fertilization needs its crop only with extended records", () => {
  const draft = draftOf(spread(TODAY, [wheat, hill]), number);
  const problemsOn = (farm) =>
    judgeDraft(diaryOf([wheat, hill], [], { farm }), draft, TODAY).problems;
  expect(problemsOn({})).toEqual({ "lines.1.crop": "cropRequired" });
  expect(problemsOn(SMALL_FARM)).toEqual({});
});

describe("the crop offered", () => {
  const diary = diaryOf(
    [wheat, meadow],
    [
      work("mowing", "2026-06-01", [wheat, meadow]),
      work("harvest", "2026-07-28", [wheat, meadow]),
      manure("2026-08-10", [on(wheat, { crop: crop("Rzepak ozimy") })]),
    ],
  );

  test.each([
    ["2020-01-01", "Pszenica ozima"],
    ["2026-07-27", "Pszenica ozima"],
    ["2026-07-28", undefined],
    ["2026-08-18", "Rzepak ozimy"],
  ])("on %s is %s, and a meadow stays a meadow", (day, name) => {
    expect([wheat, meadow].map((each) => cropOn(diary, each, day)?.name)).toEqual([name, "Łąka"]);
  });

  test("changes from the day that it is set on the field", () => {
    const changed = withCurrentCrop(diary, wheat, crop("Owies"), new Date("2027-01-05T12:00"));
    expect(["2027-01-04", "2027-01-05"].map((day) => cropOn(diary, changed, day).name)).toEqual([
      "Rzepak ozimy",
      "Owies",
    ]);
  });

  test("follows the date unless the farmer chose it", () => {
    const moved = (...answers) =>
      answered(diary, chooseFields([wheat.id]), ...answers, "2026-05-01").lines[0].crop.name;
    expect(moved()).toBe("Pszenica ozima");
    expect(moved(chooseCrop(crop("Owies"), [on(wheat)]))).toBe("Owies");
  });
});

test("N content starts from the fertilizer's last use", () => {
  const old = manure("2026-03-01", [wheat]);
  const diary = diaryOf([wheat], [old, manure("2026-08-01", [wheat], "20", { nContent: "4.7" })]);
  expect(answered(diary, chooseFertilizer(preset("obornik-bydlecy"))).application.nContent).toBe(
    "4,7",
  );
  expect(answered(diary, doAgain(old)).application).toMatchObject({ nContent: "4,7", dose: "30" });
});

test("a dose is kept for a fertilizer in the same unit, and never carried into another", () => {
  const nitrate = spread(TODAY, [wheat]);
  const after = (id) =>
    answered(diaryOf([wheat]), doAgain(nitrate), chooseFertilizer(preset(id))).application.dose;
  expect(["pulan", "obornik-bydlecy"].map(after)).toEqual(["150", ""]);
});

test("recent jobs are the last different ones", () => {
  const records = ["100", "150", "150"].map((dose) => spread(TODAY, [wheat], "pulan", dose));
  expect(recentJobs(diaryOf([wheat], records).treatments, WORDING.pl)).toEqual([
    records[2],
    records[0],
  ]);
});

describe("a ploughing-in", () => {
  const [first, second] = ["2026-08-01", "2026-09-01"].map((date) => manure(date, [wheat]));

  test("links to the latest natural fertilization that has none, up to its day", () => {
    const others = [
      spread("2026-10-01", [wheat]),
      manure("2027-01-09", [wheat]),
      ploughIn("2026-09-02", [wheat], second),
    ];
    const diary = diaryOf([wheat], [first, second, ...others]);
    const answers = [chooseFields([wheat.id]), chooseType("ploughingIn")];
    expect(answered(diary, ...answers).fertilizationId).toBe(first.id);
    expect(answered(diary, ...answers, "2026-07-31").fertilizationId).toBe("");
  });

  test("must cover each of its steep fields with the link", () => {
    const diary = diaryOf([wheat, hill], [first]);
    const draft = answered(diary, chooseFields([wheat.id, hill.id]), chooseType("ploughingIn"));
    expect(judgeDraft(diary, draft, TODAY).problems).toEqual({
      fertilizationId: "linkMissesField",
    });
  });

  test.each([
    ["2026-08-08", "08.08.2026", 1],
    ["2026-08-09", "01.08.2026", 2],
  ])("after tillage on %s starts on %s with %d field(s)", (tilled, date, count) => {
    const both = manure("2026-08-01", [wheat, hill]);
    const draft = answered(
      diaryOf([wheat, hill], [both, work("cultivation", tilled, [hill])]),
      followUp(both),
    );
    expect([draft.date, draft.lines.length]).toEqual([date, count]);
  });
});

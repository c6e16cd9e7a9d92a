/** Second thoughts in the treatment form lose nothing and change nothing else. */
import { presetFertilizers } from "@/lib/diary/fertilizer";
import { chooseFields, chooseType } from "@/lib/entry/autofill";
import { chooseFertilizer, doAgain } from "@/lib/entry/materials";
import { judgeDraft } from "@/lib/entry/rules";

import { answered, edited, TODAY } from "../support/drafts";
import {
  diaryOf,
  field,
  manure,
  on,
  ploughIn,
  product,
  spray,
  spread,
  work,
} from "../support/records";

const rape = field("Długie", "5", { grows: "Rzepak ozimy" });
const oats = field("Klin", "2", { grows: "Owies" });
const bare = field("Górka", "2");

test("a link outlasts a half-typed date, and a date that does not fit it is refused", () => {
  const august = manure("2026-08-10", [rape]);
  const record = ploughIn("2026-08-12", [rape], august);
  const diary = diaryOf([rape], [manure("2026-03-10", [rape]), august, record]);
  expect(edited(diary, record, "2026-08-01", "2026-08-11").fertilizationId).toBe(august.id);
  expect(judgeDraft(diary, edited(diary, record, "2026-08-01"), TODAY).problems).toEqual({
    fertilizationId: "linkMisfits",
  });
});

test("a field that is unticked and ticked again keeps its areas", () => {
  const record = spread(TODAY, [on(rape, { treatedAreaHa: "1.2" })]);
  const draft = edited(
    diaryOf([rape], [record]),
    record,
    chooseFields([]),
    chooseFields([rape.id]),
  );
  expect(draft.lines[0].treatedAreaHa).toBe("1,2");
});

test("a sowing keeps its crop when moved, and lends it to a bare field when repeated", () => {
  const record = work("sowing", "2026-08-20", [rape], { autumnSowing: true });
  const diary = diaryOf([rape, oats, bare], [record]);
  expect(edited(diary, record, chooseFields([oats.id])).lines[0].crop.name).toBe("Rzepak ozimy");
  const { lines } = answered(diary, chooseFields([oats.id, bare.id]), doAgain(record));
  expect(lines.map(({ crop }) => crop.name)).toEqual(["Owies", "Rzepak ozimy"]);
});

test("a look at Liming, or choosing the same fertilizer again, keeps what was typed", () => {
  const record = spread(TODAY, [rape], "saletra-amonowa-34", "150", { nContent: "34.4" });
  const answers = [
    chooseType("liming"),
    chooseType("fertilization"),
    chooseFertilizer(presetFertilizers()[0]),
  ];
  expect(edited(diaryOf([rape]), record, ...answers).application).toMatchObject({
    dose: "150",
    nContent: "34,4",
  });
});

test("a job done again takes the corrections made in the lists since", () => {
  const fertilizer = {
    id: "own",
    name: "RSM S",
    category: "mineralN",
    nUnit: "percent",
    density: "1.8",
  };
  const alfa = product("Alfa", { authorisationNo: "R-1" });
  const jobs = [
    spread(TODAY, [rape], "rsm-32", "100", { fertilizer, nContent: "82" }),
    spray(TODAY, [rape], [alfa]),
  ];
  const diary = diaryOf([rape], jobs, {
    fertilizers: [
      { ...fertilizer, density: "1.28", nContent: "28", nContentSetAt: "2027-01-08T10:00:00.000Z" },
    ],
    products: [{ ...alfa, authorisationNo: "R-11" }],
  });
  expect(answered(diary, ...jobs.map(doAgain))).toMatchObject({
    application: { fertilizer: { density: "1.28" }, nContent: "28", dose: "100" },
    products: [{ authorisationNo: "R-11", dose: "1" }],
  });
});

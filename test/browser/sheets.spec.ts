/** The journals as real PDFs, read back, and as pages measured in Chromium. */
import { renderJournal } from "@/lib/reports/render";

import { expect, test } from "./farmer";
import { htmlToPdf } from "../../dev/node/chromium";
import { generateDiary } from "../../dev/sample/generate";
import { readPdf } from "../support/pdf";
import {
  crop,
  diaryOf,
  field,
  manure,
  on,
  ploughIn,
  product,
  SEASON,
  spray,
  spread,
  work,
} from "../support/records";
import { worstCase } from "../support/worstCase";

const render = (diary, journal, { language = "pl", ...scope } = {}) =>
  renderJournal(diary, { ...SEASON, journal, ...scope }, { language, today: "2027-06-30" });
const printed = async (diary, journal = "nitrogen", scope = {}) =>
  readPdf(await htmlToPdf(render(diary, journal, scope).html));

const wheat = field("Długie", "2", { grows: "Pszenica ozima", parcelNo: "185/2" });
const rape = field("Klin", "3", { grows: "Rzepak ozimy" });
const five = field("Piątka", "5", { grows: "Owies" });

test("nitrogen rows can be checked line by line", async () => {
  const twins = [
    field("Lewe", "1,235", { grows: "Soja" }),
    field("Prawe", "1,235", { grows: "Soja" }),
  ];
  const dung = manure("2027-06-30", [wheat, rape]);
  const { text, size, smallestPt } = await printed(
    diaryOf(
      [wheat, rape, five, ...twins],
      [
        work("harvest", "2026-07-28", [on(wheat, { crop: crop("Groch") })]),
        work("sowing", "2026-09-25", [wheat], { autumnSowing: true }),
        spread("2027-03-01", [rape, wheat]),
        spread("2027-03-02", [five], "rsm-32", "200"),
        spread("2027-03-03", [on(five, { treatedAreaHa: "1,2" })]),
        spread("2027-03-04", twins),
        dung,
        ploughIn("2027-07-01", [rape], dung),
      ],
    ),
  );
  for (const row of [
    "1 01.03.2027 Długie dz. 185/2 Pszenica ozima 2,00 2,00 Saletra amonowa 34 34% 150 kg/ha 51,00 102,00 –",
    "2 01.03.2027 Klin Rzepak ozimy 3,00 3,00 Saletra amonowa 34 34% 150 kg/ha 51,00 153,00 –",
    "3 02.03.2027 Piątka Owies 5,00 5,00 RSM 32 (1,32 kg/l) 32% 200 l/ha 84,48 422,40 –",
    "4 03.03.2027 Piątka Owies 5,00 1,20 Saletra amonowa 34 34% 150 kg/ha 51,00 61,20 –",
    "5 04.03.2027 Lewe Soja 1,235 1,235 Saletra amonowa 34 34% 150 kg/ha 51,00 62,99 –",
    "6 04.03.2027 Prawe Soja 1,235 1,235 Saletra amonowa 34 34% 150 kg/ha 51,00 62,99 –",
    "Obornik bydlęcy 3,1 kg N/t 30 t/ha 93,00 186,00 –",
    "Obornik bydlęcy 3,1 kg N/t 30 t/ha 93,00 279,00 01.07.2027",
    "Razem kg N 1329,58",
    "Długie dz. 185/2 Pszenica ozima 2,00 288,00 51,00 93,00 144,00 28.07.2026 Groch 25.09.2026 Pszenica ozima",
    "Piątka Owies 5,00 483,60 96,72 – 96,72 – –",
    "Data Podpis",
  ]) {
    expect(text).toContain(row);
  }
  expect(size.map((points) => Math.round((points / 72) * 25.4))).toEqual([297, 210]);
  expect(smallestPt).toBeGreaterThanOrEqual(8);
});

test("typed text is printed as typed", async ({ farmer }) => {
  const odd = field('Łąka <b>"A&B"</b>', "1", { grows: "Łąka" });
  const sowing = work("sowing", "2026-09-01", [odd], {
    variety: "Zażółć gęślą jaźń",
    autumnSowing: true,
    notes: "=1+1",
  });
  const diary = diaryOf([odd], [sowing, spread("2026-08-01", [odd])]);
  expect((await printed(diary)).text).toContain(odd.name);
  const { text } = await printed(diary, "field");
  await farmer.opens(diary);
  await farmer.presses(/^Sowing/);
  for (const typed of [odd.name, sowing.variety, sowing.notes]) {
    expect(text).toContain(typed);
    await farmer.sees(typed);
  }
});

test("a tank mix gives a row per product, each with its own unit", async () => {
  const tank = [
    product("A", { authorisationNo: "R-1/2020" }),
    product("B", { dose: "0,004", doseUnit: "kgPerHa" }),
  ];
  const record = spray("2026-10-05", [five], tank, { bbch: "12", startTime: "19.30" });
  const { text } = await printed(diaryOf([five], [record]), "protection");
  expect(text).toContain("Rodzaj zastosowania: zabieg powierzchniowy");
  expect(text).toContain(
    "05.10.2026 godz. 19:30 Piątka Owies EPPO AVESA 5,00 A zezw. R-1/2020 1 l/ha chwasty 12 chwasty",
  );
  expect(text).toContain("5,00 B 0,004 kg/ha");
});

test("40 fields and 3 products are one save and 120 rows", async ({ farmer }) => {
  const fields = Array.from({ length: 40 }, (_, index) =>
    field(`Pole ${index + 1}`, "2", { grows: "Owies" }),
  );
  const products = ["Alfa", "Beta", "Gamma"].map((name) => product(name));
  await farmer.opens(diaryOf(fields, [], { products }));
  await farmer.presses("Add treatment");
  await farmer.presses("Select all");
  await farmer.presses("Next");
  await farmer.presses("Plant protection");
  for (const { name } of products) {
    await farmer.presses(name);
    await farmer.types({ Dose: "1", "Target pest": "chwasty" });
  }
  await farmer.saves();
  await expect(farmer.rows()).toHaveCount(1);
  const { text } = await farmer.exports("Protection");
  const rows = [...text.matchAll(/(Pole \d+) Owies EPPO AVESA 2,00 (\w+) 1 l\/ha/g)].map(
    ([, ...row]) => row,
  );
  expect(rows).toEqual(fields.flatMap((each) => products.map(({ name }) => [each.name, name])));
});

test("a note of 2,000 characters prints whole", async () => {
  const notes = Array.from({ length: 400 }, (_, index) => String(1000 + index)).join(" ");
  const { text } = await printed(
    diaryOf([five], [work("other", "2026-09-01", [five], { notes })]),
    "field",
  );
  expect(text).toContain(notes);
});

test("every page of a long journal has its head, its number and its share of the rows", async () => {
  const diary = generateDiary({ treatments: 500, seed: 7 });
  const { pages, text } = await printed(diary, "nitrogen", { from: "2000-01-01" });
  pages.forEach((page, index) => {
    expect(page).toMatch(
      /Ewidencja zabiegów.*Gospodarstwo przykładowe.*Okres: .*Pola: wszystkie.*Uprawa/,
    );
    expect(page).toContain(`Strona ${index + 1} z ${pages.length}`);
  });
  const rows = [
    ...text.matchAll(
      /(\d+) \d\d\.\d\d\.\d{4} \p{L}.*?\/ha \d+,\d\d (\d+),(\d\d) (?:–|[\d.]{10})/gu,
    ),
  ];
  expect(rows.map((row) => Number(row[1]))).toEqual(rows.map((_, index) => index + 1));
  const hundredths = rows.reduce((total, row) => total + Number(row[2] + row[3]), 0);
  expect(text).toContain(`Razem kg N ${(hundredths / 100).toFixed(2).replace(".", ",")}`);
});

/** Runs in the page. */
function measureSheets() {
  const bottom = (element) => element.getBoundingClientRect().bottom;
  const isBroken = (cell) => {
    const range = new Range();
    range.selectNodeContents(cell);
    return /^[\d.,]{1,11}$/.test(cell.textContent) && range.getClientRects().length > 1;
  };
  const cells = [...document.querySelectorAll("td, th, p, h1")];
  const sheets = [...document.querySelectorAll("section")];
  return {
    heights: [...new Set(sheets.map((sheet) => sheet.offsetHeight))],
    spare: sheets.map((sheet) => bottom(sheet) - bottom(sheet.lastChild.previousSibling)),
    spilling: [...cells, ...sheets].filter((each) => each.scrollWidth > each.clientWidth).length,
    brokenFigures: [...new Set(cells.filter(isBroken).map((cell) => cell.textContent))],
  };
}

for (const journal of ["nitrogen", "field", "protection"]) {
  for (const width of [1052, 1122]) {
    test(`nothing overflows the ${journal} journal at ${width} px`, async ({ page }) => {
      await page.setViewportSize({ width, height: 800 });
      await page.emulateMedia({ media: "print" });
      const ordinary = generateDiary({ treatments: 300, seed: 3 });
      for (const diary of [worstCase(), ordinary]) {
        for (const language of ["pl", "en"]) {
          const fieldIds = diary === ordinary ? undefined : [diary.treatments[0].lines[0].fieldId];
          await page.setContent(
            render(diary, journal, { language, from: "2000-01-01", ownCopy: true, fieldIds }).html,
          );
          // Android has only Roboto. Where it is not installed, this measures the same font again.
          for (const family of ["Helvetica", "Roboto"]) {
            await page.addStyleTag({ content: `* { font-family: ${family}, Arial !important }` });
            const { spare, ...faults } = await page.evaluate(measureSheets);
            expect(faults).toEqual({ heights: [730], spilling: 0, brokenFigures: [] });
            if (diary === ordinary) expect(Math.max(...spare.slice(0, -1))).toBeLessThan(730 / 4);
          }
        }
      }
    });
  }
}

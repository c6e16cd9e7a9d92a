import { expect, test } from "./farmer";
import { diaryOf, field, manure, on, ploughIn, product, spray, spread } from "../support/records";

const barn = field("Za stodołą", "5", { grows: "Pszenica ozima", parcelNo: "185/2" });
const hill = field("Górka", "3", { grows: "Rzepak ozimy", steepSlope: true });
const preview = (page) => page.frameLocator("iframe");

test("the nitrogen journal leaves lime out, opens on the latest season and takes two taps", async ({
  farmer,
  page,
}) => {
  const records = [
    spread("2026-03-05", [barn]),
    spread("2026-03-06", [barn], "wapno-weglanowe", "2"),
  ];
  await farmer.opens(diaryOf([{ ...barn, archived: true }], records));
  await farmer.goesTo("Reports");
  await farmer.sees("Season 2025/26");
  await expect(page.getByRole("status")).toHaveText("Rows1Total255 kg N");

  farmer.taps = 0;
  await farmer.presses("Preview PDF");
  const pdf = await farmer.getsPdf();
  expect(farmer.taps).toBe(2);
  expect(pdf.text).toContain("Saletra amonowa 34");
  expect(pdf.text).toContain("Record of nitrogen fertilization");
  expect(pdf.text).not.toContain("Wapno");
  await expect(preview(page).locator("section")).toHaveCount(pdf.pages.length);

  await farmer.presses("Back");
  await farmer.sees("Last exported 08.01.2027");
  await farmer.presses(/^Period/);
  await farmer.picks("Year 2027");
  await farmer.sees("No records in range");
  await expect(farmer.control("Preview PDF")).toHaveCount(0);
});

test("the screen's totals add each field's rounded kg, for any set of fields", async ({
  farmer,
  page,
}) => {
  const twins = [
    field("Lewe", "1,235", { grows: "Owies" }),
    field("Prawe", "1.235", { grows: "Owies" }),
  ];
  await farmer.opens(diaryOf(twins, [spread("2026-10-05", twins)]));
  await farmer.rows().click();
  await farmer.sees("125.98 kg N");
  await expect(farmer.text("62.99 kg N")).toHaveCount(2);
  await farmer.presses("Back");
  await farmer.goesTo("Reports");
  await farmer.sees("125.98 kg N");
  await farmer.presses(/^Fields/);
  await farmer.ticks("Prawe");
  await farmer.presses("Done");
  await expect(page.getByRole("status")).toHaveText("Rows1Total62.99 kg N");
  expect((await farmer.exports()).text).toContain("Pola: Prawe");
});

test("each check opens the form that settles it", async ({ farmer }) => {
  const late = manure("2026-08-01", [hill], "10");
  const records = [
    spread("2026-10-05", [on(barn, { crop: undefined })]),
    spread("2026-10-04", [hill], "saletra-amonowa-34", "300"),
    manure("2026-09-01", [hill], "10"),
    late,
    ploughIn("2026-08-05", [hill], late),
  ];
  await farmer.opens(diaryOf([barn, hill], records));
  await farmer.goesTo("Reports");
  await expect(farmer.control("Górka", "group")).toHaveText(
    /164 kg N\/ha.*mineral 102.*natural 62/,
  );

  await farmer.presses(/^The crop is missing/);
  await farmer.presses("Winter wheat");
  await farmer.saves();
  await farmer.presses(/^102 kg N\/ha in one mineral dose/);
  await farmer.sees("the limit is 100 (Górka)");
  await farmer.types({ Dose: "200" });
  await farmer.saves();
  await farmer.presses(/^No ploughing-in/);
  await farmer.saves();
  await farmer.presses(/^Ploughed in later/);
  await farmer.types({ Date: "02.08.2026" });
  await farmer.saves();
  await farmer.sees("The check found nothing");
});

test.describe("the protection journal", () => {
  const alfa = product("Alfa 500 SC");
  const record = spray("2026-10-05", [hill], [alfa], { bbch: "31", operator: "Operator-7" });
  const diary = diaryOf([hill], [record], { products: [alfa] });

  test.beforeEach(async ({ farmer }) => {
    await farmer.opens(diary);
    await farmer.goesTo("Reports");
    await farmer.picks("Protection");
  });

  test("previews the product and stage, and opens the share sheet", async ({ farmer, page }) => {
    await farmer.presses("Preview PDF");
    await expect(preview(page).locator("tbody tr")).toHaveText([/Alfa 500 SC.*31/]);
    await farmer.getsPdf();
    await farmer.sees("Share sheet: ewidencja-ochrony-roslin-2026-27.pdf");
  });

  test("takes a number typed later without rewriting the record", async ({ farmer }) => {
    const storedRecord = async () =>
      Object.values(await farmer.stored()).find((value) => value.includes("bbch"));
    const before = await storedRecord();
    await farmer.presses(/^The authorisation number is missing/);
    await farmer.types({ "Authorisation number": "R-12/2020" });
    await farmer.saves();
    await farmer.presses(/^The parcel number is missing/);
    await farmer.types({ "Parcel number": "12/3" });
    await farmer.saves();
    await farmer.sees("The check found nothing");
    const { name, bytes } = await farmer.downloads("Export CSV");
    expect(name).toBe("ewidencja-ochrony-roslin-2026-27.csv");
    expect(String(bytes)).toMatch(/"dz\. 12\/3".*"R-12\/2020"/);
    expect(await storedRecord()).toBe(before);
  });

  test("names the operator only on the farmer's own copy, never in mail or CSV", async ({
    farmer,
  }) => {
    expect((await farmer.exports("Protection")).text).not.toContain("Operator-7");
    await farmer.presses("Back");
    await farmer.presses(/^My own copy/, "switch");
    expect(String((await farmer.downloads("Export CSV")).bytes)).not.toContain("Operator-7");
    expect((await farmer.exports("Protection")).text).toContain("Operator-7");
    expect((await farmer.getsPdf("E-mail")).text).not.toContain("Operator-7");
    await farmer.sees("Last opened: Mail to");
    await farmer.panel("Mail account").press("Space");
    expect((await farmer.getsPdf("E-mail")).text).not.toContain("Operator-7");
    await farmer.sees("Last opened: Share sheet");
  });
});

test("the PDF service answers only the dev page", async ({ request }) => {
  for (const headers of [{}, { origin: "http://localhost:1" }]) {
    expect((await request.post("/pdf", { headers, data: "<p>" })).status()).toBe(403);
  }
});

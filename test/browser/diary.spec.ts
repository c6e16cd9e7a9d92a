import { expect, test } from "./farmer";
import { application, diaryOf, field, spread, work } from "../support/records";

const barn = field("Za stodołą", "5", { grows: "Pszenica ozima" });
const hill = field("Górka", "3", { grows: "Rzepak ozimy" });
const oneRecord = () => diaryOf([barn, hill], [spread("2026-10-05", [barn])]);

test("a fresh install leads from setup to a nitrogen PDF", async ({ farmer, page }) => {
  await farmer.opens();
  await farmer.types({ "Farmland area": "8" });
  await farmer.sees("Basic nitrate records are enough");
  await farmer.saves();
  await farmer.sees("No treatments yet");

  await farmer.presses("Add treatment");
  await farmer.presses("Add field");
  await farmer.types({ Name: "Za stodołą", Area: "5" });
  await farmer.presses("Save");
  await expect(farmer.control(/Za stodołą/, "checkbox")).toBeChecked();
  await farmer.presses("Next");
  await farmer.presses("Fertilization");
  await farmer.presses("Ammonium nitrate 34");
  await farmer.types({ Dose: "150" });
  await farmer.sees("51 kg N/ha");
  await farmer.sees("255 kg N");
  await farmer.saves();
  await farmer.sees("Treatment saved");

  await page.reload();
  await expect(farmer.rows()).toHaveText([/Fertilization.*N 51 kg\/ha.*08.01.2027 · Za stodołą/]);
  const pdf = await farmer.exports();
  expect(pdf.name).toBe("ewidencja-azotu-2026-27.pdf");
  expect(pdf.text).toContain(
    "1 08.01.2027 Za stodołą – 5,00 5,00 Saletra amonowa 34 34% 150 kg/ha 51,00 255,00 –",
  );
});

test("8 ha with 12 livestock units needs extended records", async ({ farmer }) => {
  await farmer.opens();
  await farmer.types({ "Farmland area": "8", "Livestock units": "12" });
  await farmer.saves();
  await farmer.goesTo("Farm");
  await farmer.presses(/^Farm profile/);
  await farmer.sees("Extended nitrate records are required");
});

test("the list follows an edit and a delete", async ({ farmer }) => {
  await farmer.opens(oneRecord());
  await farmer.rows().click();
  await farmer.presses("Edit");
  await farmer.types({ Dose: "200" });
  await farmer.saves();
  await expect(farmer.rows()).toHaveText([/N 68 kg\/ha/]);

  await farmer.rows().click();
  await farmer.presses("Delete");
  await farmer.sees("Delete this treatment?");
  await farmer.presses("Delete");
  await farmer.sees("No treatments yet");
  expect(Object.keys(await farmer.stored()).join()).not.toContain("treatments");
});

test("a field with history is archived and can come back; one without is deleted", async ({
  farmer,
}) => {
  await farmer.opens(oneRecord());
  await farmer.goesTo("Farm");
  await farmer.presses("Fields");
  await farmer.presses(/^Górka/);
  await farmer.presses("Delete");
  await farmer.sees("Delete “Górka”?");
  await farmer.presses("Delete");
  await farmer.presses(/^Za stodołą/);
  await farmer.presses("Delete");
  await farmer.presses("Archive");
  await farmer.sees("Archived · 5 ha");
  await farmer.seesNo("Górka");

  await farmer.opens();
  await expect(farmer.rows()).toHaveText([/Za stodołą/]);
  await farmer.presses("Add treatment");
  await farmer.sees("Add your first field");
  await farmer.presses("Close");

  await farmer.goesTo("Farm");
  await farmer.presses("Fields");
  await farmer.presses(/^Za stodołą/);
  await farmer.presses(/^Restore field/);
  await farmer.sees(/^5 ha · Winter wheat$/);
});

test("a field's name is taken whatever its case or spaces", async ({ farmer }) => {
  await farmer.opens(oneRecord());
  await farmer.presses("Add treatment");
  await farmer.presses("Add field");
  await farmer.types({ Name: "  GÓRKA ", Area: "0" });
  await farmer.presses("Save");
  await farmer.sees("This name is already in use.");
  await farmer.sees("The number must be above 0.");
});

test("changing a field leaves its old records as they were", async ({ farmer }) => {
  await farmer.opens(oneRecord());
  await farmer.goesTo("Farm");
  await farmer.presses("Fields");
  await farmer.presses(/^Za stodołą/);
  await farmer.types({ Area: "3" });
  await farmer.presses(/^Current crop/);
  await farmer.types({ "Search or type a name": "laka" });
  await farmer.picks("Meadow");
  await farmer.presses("Save");
  await farmer.sees("3 ha · Meadow");
  await farmer.presses("Back");
  expect((await farmer.exports()).text).toMatch(/Pszenica ozima 5,00 5,00 .* 51,00 255,00/);
});

test("a record stays editable after its fertilizer is removed and its field archived", async ({
  farmer,
}) => {
  const own = { id: "own", name: "Mieszanka z GS", category: "multi", nUnit: "percent" };
  const record = work("fertilization", "2026-10-05", [barn], {
    application: application("polifoska-6", "100", { fertilizer: own, nContent: "20" }),
  });
  await farmer.opens(diaryOf([{ ...barn, archived: true }], [record], { fertilizers: [own] }));
  await farmer.goesTo("Farm");
  await farmer.presses("Own fertilizers");
  await farmer.presses(/^Mieszanka/);
  await farmer.presses("Delete");
  await farmer.sees("Saved treatments do not change.");
  await farmer.presses("Delete");
  await farmer.sees("No own fertilizers");

  await farmer.opens();
  await farmer.rows().click();
  await farmer.presses("Edit");
  await farmer.types({ Dose: "200" });
  await farmer.sees("Mieszanka z GS");
  await farmer.saves();
  await expect(farmer.rows()).toHaveText([/N 40 kg\/ha.*Za stodołą/]);
});

test("the Journal filters by field, type and season", async ({ farmer }) => {
  const records = [
    spread("2026-06-30", [barn]),
    spread("2026-07-01", [barn, hill]),
    work("mowing", "2026-08-01", [hill]),
  ];
  await farmer.opens(diaryOf([barn, hill], records));
  await expect(farmer.rows()).toHaveText([/01.08/, /01.07/, /30.06/]);
  await farmer.presses("Field");
  await farmer.picks("Za stodołą");
  await expect(farmer.rows()).toHaveText([/01.07/, /30.06/]);
  await farmer.presses("Season");
  await farmer.picks("2025/26 01.07.2025–30.06.2026");
  await expect(farmer.rows()).toHaveText([/30.06/]);
  await farmer.presses("Type");
  await farmer.picks("Mowing");
  await farmer.presses("Clear filters");
  await expect(farmer.rows()).toHaveCount(3);
});

test("the language can be switched, and support written to", async ({ farmer, page }) => {
  await farmer.opens(oneRecord());
  await farmer.goesTo("Farm");
  await farmer.presses(/^Language/);
  await farmer.picks("Polski");
  await farmer.sees("Gospodarstwo");
  await page.reload();
  await farmer.presses("Napisz do nas");
  await farmer.sees("Mail to pomoc@miedza.example");
  await farmer.panel("Mail account").uncheck();
  await farmer.presses("Napisz do nas");
  await farmer.sees("Napisz na pomoc@miedza.example");
});

test("the dev panel loads the sample farm and clears it", async ({ farmer }) => {
  await farmer.opens();
  await farmer.presses("Load the sample farm");
  await expect(farmer.rows().first()).toBeVisible();
  await farmer.presses("Clear all data");
  await farmer.sees("Farm field log");
});

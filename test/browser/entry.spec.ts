import { expect, Farmer, test } from "./farmer";
import { diaryOf, field, product, SMALL_FARM, spray, spread, work } from "../support/records";

const barn = field("Za stodołą", "5", { grows: "Pszenica ozima" });
const hill = field("Górka", "3", { grows: "Rzepak ozimy", steepSlope: true });

async function beginsNitrate(farmer) {
  await farmer.opens(diaryOf([barn, hill]));
  await farmer.begins("Fertilization", "Za stodołą");
  await farmer.presses("Ammonium nitrate 34");
}

test.describe("taps", () => {
  test("a first fertilization takes 6 and the dose", async ({ farmer, page }) => {
    await beginsNitrate(farmer);
    await expect(farmer.box("Dose")).toBeFocused();
    await page.keyboard.type("150");
    await farmer.saves();
    await expect(farmer.rows()).toHaveText([/N 51 kg\/ha/]);
    expect(farmer.taps).toBe(6);
  });

  test("or 7 with a fertilizer from the full list", async ({ farmer, page }) => {
    await farmer.opens(diaryOf([barn]));
    await farmer.begins("Fertilization", "Za stodołą");
    await farmer.presses(/Choose fertilizer/);
    await farmer.picks("Pulan");
    await expect(farmer.box("Dose")).toBeFocused();
    await page.keyboard.type("150");
    await farmer.saves();
    await expect(farmer.rows()).toHaveText([/N 51.6 kg\/ha/]);
    expect(farmer.taps).toBe(7);
  });

  test("a recent job on another field takes 4 and no keyboard", async ({ farmer }) => {
    await farmer.opens(diaryOf([barn, hill], [spread("2026-10-05", [barn])]));
    await farmer.presses("Add treatment");
    await farmer.ticks("Górka");
    await farmer.presses("Ammonium nitrate 34 150 kg/ha");
    await expect(farmer.box("Dose")).not.toBeFocused();
    await farmer.saves();
    expect(farmer.taps).toBe(4);
    await farmer.presses(/08.01.2027 · Górka/);
    await farmer.sees("Winter rape 3 ha · 153 kg N");
  });
});

test("Repeat keeps products and doses, and clears what belongs to the day", async ({ farmer }) => {
  const day = { bbch: "31", startTime: "20:00", notes: "Wiatr", waterLPerHa: "200" };
  await farmer.opens(diaryOf([barn, hill], [spray("2026-10-05", [barn], [product("Alfa")], day)]));
  await farmer.rows().click();
  await farmer.presses("Repeat");
  await farmer.ticks("Górka");
  await farmer.presses("Next");
  const boxes = {
    Date: "08.01.2027",
    Dose: "1",
    "Target pest": "chwasty",
    "Water volume": "200",
    "BBCH stage": "",
    "Start time": "",
    Notes: "",
  };
  for (const [label, value] of Object.entries(boxes))
    await expect(farmer.box(label)).toHaveValue(value);
  await farmer.saves();
  await expect(farmer.rows()).toHaveCount(2);
});

test("a bad dose gets its reason at the box, and nothing is saved", async ({ farmer }) => {
  await beginsNitrate(farmer);
  const before = await farmer.stored();
  const reasons = {
    "1,2,5": "more than one comma",
    "-3": "cannot be negative",
    "1..5": "more than one comma",
    "1e3": "only digits",
    "": "Enter a number",
    abc: "only digits",
  };
  for (const [typed, reason] of Object.entries(reasons)) {
    await farmer.types({ Dose: typed });
    await farmer.presses("Save");
    await farmer.sees(reason);
    await expect(farmer.box("Dose")).toHaveValue(typed);
  }
  expect(await farmer.stored()).toEqual(before);
  await farmer.types({ Dose: " 1 200 " });
  await farmer.saves();
  await expect(farmer.rows()).toHaveText([/N 408 kg\/ha/]);
});

test("a change of unit keeps the box, and part of a field counts as that part", async ({
  farmer,
}) => {
  await beginsNitrate(farmer);
  await farmer.types({ Dose: "0,15" });
  await farmer.control("Unit", "combobox").selectOption("t/ha");
  await expect(farmer.box("Dose")).toHaveValue("0,15");
  await farmer.presses(/^Za stodołą/);
  await farmer.types({ "Treated area": "5,1" });
  await farmer.presses("Save");
  await farmer.sees("cannot exceed the crop area");
  await farmer.types({ "Treated area": "1,2" });
  await farmer.sees("61.2 kg N");
  await farmer.saves();
  expect((await farmer.exports()).text).toContain(
    "5,00 1,20 Saletra amonowa 34 34% 0,15 t/ha 51,00 61,20",
  );
});

test("after a harvest the crop is asked for, required, and then remembered", async ({ farmer }) => {
  await farmer.opens(diaryOf([barn], [work("harvest", "2026-07-28", [barn])]));
  await farmer.begins("Fertilization", "Za stodołą");
  await farmer.types({ Date: "20.7.2026" });
  await expect(farmer.control("Crop: Winter wheat")).toBeVisible();
  await farmer.types({ Date: "10.08.2026" });
  await farmer.presses("Cattle manure");
  await farmer.types({ Dose: "30" });
  const before = await farmer.stored();
  await farmer.presses("Save");
  await farmer.sees("For which crop?");
  await farmer.sees("Choose the crop.");
  expect(await farmer.stored()).toEqual(before);
  await farmer.seesNo("Winter wheat");
  await farmer.presses("Winter rape");
  await farmer.seesNo("Choose the crop.");
  await farmer.saves();

  await farmer.begins("Fertilization", "Za stodołą");
  await farmer.types({ Date: "18.08.2026" });
  await expect(farmer.control("Crop: Winter rape")).toBeVisible();
});

test("170 kg of natural N passes; 175 gets a notice and still saves", async ({ farmer }) => {
  await farmer.opens(diaryOf([barn]));
  await farmer.begins("Fertilization", "Za stodołą");
  await farmer.presses("Cattle manure");
  await farmer.types({ Dose: "34", "Nitrogen content": "5" });
  await farmer.sees("170 kg N/ha");
  await farmer.seesNo("the limit");
  await farmer.types({ Dose: "35" });
  await farmer.sees("175 kg N/ha from natural fertilizer in 2027");
  await farmer.saves();
  await farmer.goesTo("Reports");
  await farmer.sees("175 kg N/ha from natural fertilizer in 2027");
  expect((await farmer.exports()).text).not.toContain("limit");
});

test("an unlinked ploughing-in on a slope is refused only with extended records", async ({
  farmer,
}) => {
  await farmer.opens(diaryOf([hill]));
  await farmer.begins(/^Ploughing-in/, "Górka");
  await farmer.presses("Save");
  await farmer.sees("choose the natural fertilizer that was ploughed in");

  await farmer.opens(diaryOf([hill], [], { farm: SMALL_FARM }));
  await farmer.begins(/^Ploughing-in/, "Górka");
  await farmer.saves();
  await expect(farmer.rows()).toHaveText([/Ploughing-in/]);
});

test("going back keeps what was typed, and leaving asks first", async ({ farmer }) => {
  await beginsNitrate(farmer);
  await farmer.types({ Dose: "150", Notes: "Rano" });
  await farmer.presses("Back");
  await farmer.presses("Back");
  await farmer.ticks("Górka");
  await farmer.presses("Next");
  await farmer.presses("Next");
  await farmer.sees("408 kg N");
  await farmer.presses("Close");
  await farmer.presses("Keep editing");
  await expect(farmer.box("Notes")).toHaveValue("Rano");
  await farmer.presses("Close");
  await farmer.presses("Discard");
  await farmer.sees("No treatments yet");
});

test("a liquid fertilizer can be added on the way", async ({ farmer }) => {
  await beginsNitrate(farmer);
  await farmer.types({ Dose: "150" });
  await farmer.presses(/^Fertilizer:/);
  await farmer.types({ "Search or type a name": "RSM S" });
  await farmer.presses("Add fertilizer");
  await expect(farmer.box("Name")).toHaveValue("RSM S");
  await farmer.types({ "Nitrogen content": "26", Density: "1,3" });
  await farmer.presses("Save");
  await expect(farmer.box("Dose")).toHaveValue("");
  await farmer.types({ Dose: "100" });
  await farmer.sees("33.8 kg N/ha");
});

test("a failed write leaves the form open, and a second try saves", async ({ farmer, page }) => {
  await beginsNitrate(farmer);
  await farmer.types({ Dose: "150" });
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = () => {
      Storage.prototype.setItem = setItem;
      throw new Error("The disk is full");
    };
  });
  await farmer.presses("Save");
  await farmer.sees("Could not save. Nothing was changed.");
  await farmer.saves();
  await expect(farmer.rows()).toHaveCount(1);
});

test("the calendar and Yesterday set the date", async ({ farmer, page }) => {
  await beginsNitrate(farmer);
  await farmer.presses("Yesterday");
  await expect(farmer.box("Date")).toHaveValue("07.01.2027");
  await farmer.presses("Calendar");
  await page.getByTestId("react-native-paper-dates-day-2027-0-10").click();
  await expect(farmer.box("Date")).toHaveValue("10.01.2027");
  await farmer.presses("Save");
  await farmer.sees("cannot be later than tomorrow");
});

test.describe("half past midnight in Warsaw", () => {
  test.use({ now: "2027-03-01T00:30:00+01:00" });

  test("is the same day in New York", async ({ farmer, browser, context }) => {
    await beginsNitrate(farmer);
    await farmer.types({ Dose: "150" });
    await farmer.saves();

    const abroad = await browser.newPage({
      timezoneId: "America/New_York",
      storageState: await context.storageState(),
    });
    const traveller = new Farmer(abroad);
    await traveller.opens();
    await traveller.sees("March 2027");
    await traveller.goesTo("Reports");
    await traveller.presses(/^Period/);
    await traveller.presses("Date range");
    await traveller.types({ From: "01.03.2027", To: "31.03.2027" });
    await traveller.presses("Done");
    expect((await traveller.exports()).text).toContain("1 01.03.2027 Za stodołą");
    await abroad.close();
  });
});

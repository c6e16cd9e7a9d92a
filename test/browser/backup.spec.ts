import { writeBackup } from "@/store/backupFile";

import { expect, test } from "./farmer";
import { diaryOf, field, spread, work } from "../support/records";

const barn = field("Za stodołą", "5", { grows: "Pszenica ozima" });
const nitrate = spread("2026-10-05", [barn]);
const diary = diaryOf([barn], [nitrate, work("mowing", "2026-08-01", [barn])]);
const backup = writeBackup({ savedAt: "2026-12-24T12:00:00.000Z", diary });

const damage = (page, { id }) =>
  page.evaluate((ending) => {
    const key = Object.keys(localStorage).find((each) => each.endsWith(ending));
    localStorage.setItem(key, "{damaged");
  }, `:${id}`);

async function logsHarrowing(farmer) {
  await farmer.begins("Harrowing", "Za stodołą");
  await farmer.saves();
}

async function leavesSafetyCopy(farmer) {
  await farmer.opens(diary);
  await logsHarrowing(farmer);
  await farmer.showsApp(false);
  await expect
    .poll(() => farmer.page.evaluate(async () => Boolean(await caches.match("/safety-copy.json"))))
    .toBe(true);
  await farmer.showsApp(true);
}

test("a restore says what it holds and replaces, and takes a re-saved file", async ({ farmer }) => {
  await farmer.opens(diaryOf([field("Inne", "1"), field("Drugie", "1")]));
  await farmer.goesTo("Farm");
  await farmer.offersFile(
    `\ufeff${JSON.stringify(JSON.parse(backup), null, "\t").replace(/\n/g, "\r\n")}\r\n`,
  );
  await farmer.sees("The backup of 24.12.2026 holds: 1 field, 2 treatments.");
  await farmer.sees("It replaces everything on this phone: 2 fields, 0 treatments.");
  await farmer.presses("Restore");
  await farmer.goesTo("Journal");
  await expect(farmer.rows()).toHaveCount(2);
});

test("a cut-off, foreign or newer file is refused with its reason", async ({ farmer }) => {
  await farmer.opens(diary);
  await farmer.goesTo("Farm");
  const before = await farmer.stored();
  const files = {
    "cut off or damaged": backup.slice(0, -40),
    "not a Miedza backup": "%PDF-1.7\n",
    "from a newer Miedza": backup.replace('"format":1', '"format":2'),
  };
  for (const [reason, contents] of Object.entries(files)) {
    await farmer.offersFile(contents);
    await farmer.sees(reason);
    await farmer.presses("Close");
  }
  expect(await farmer.stored()).toEqual(before);
});

test("a damaged record is reported and kept while the rest carry on", async ({ farmer, page }) => {
  await farmer.opens(diary);
  await damage(page, nitrate);
  await farmer.opens();
  await logsHarrowing(farmer);
  await expect(farmer.rows()).toHaveText([/Harrowing/, /Mowing/]);
  await farmer.presses(/^1 record is damaged/);
  await farmer.presses("Carry on without");
  await expect(farmer.rows()).toHaveCount(2);
  await farmer.seesNo("damaged");
  expect(Object.values(await farmer.stored())).toContain("{damaged");
});

test("emptied storage brings the offer of the safety copy", async ({ farmer, page }) => {
  await leavesSafetyCopy(farmer);
  await page.evaluate(() => localStorage.clear());
  await farmer.opens();
  await farmer.sees("1 field, 3 treatments");
  await farmer.presses("Restore the copy");
  await expect(farmer.rows()).toHaveCount(3);
});

test("the safety copy mends a damaged record without undoing later work", async ({
  farmer,
  page,
}) => {
  await leavesSafetyCopy(farmer);
  await logsHarrowing(farmer);
  await damage(page, nitrate);
  await farmer.opens();
  await farmer.presses("Restore the copy");
  await expect(farmer.rows()).toHaveText([/Harrowing/, /Harrowing/, /Fertilization/, /Mowing/]);
});

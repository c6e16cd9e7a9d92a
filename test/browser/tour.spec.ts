/** Visits every screen and state. Each stop is checked, and its picture left in test-results. */
import AxeBuilder from "@axe-core/playwright";

import { withRecord } from "@/lib/diary/diary";
import { WORDING } from "@/lib/wording";

import { expect, test } from "./farmer";
import { sampleFarm } from "../../dev/sample/generate";
import { manure } from "../support/records";

const SMALL = { width: 360, height: 640 };
const LARGE = { width: 390, height: 844 };
const LOOKS = [
  { locale: "pl", colorScheme: "light", viewport: SMALL },
  { locale: "pl", colorScheme: "dark", viewport: LARGE },
  { locale: "en", colorScheme: "dark", viewport: SMALL },
  { locale: "en", colorScheme: "light", viewport: LARGE },
];

/** Runs in the page: text that is cut short, broken inside a word or not in the app's typeface. */
function badlySetText() {
  const faults = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node; (node = walker.nextNode());) {
    const parent = node.parentElement;
    if (
      !node.data.trim() ||
      parent.closest("aside, [aria-hidden=true]") ||
      !parent.checkVisibility()
    )
      continue;
    if (parent.scrollWidth > parent.clientWidth + 1) faults.push(`clipped: ${node.data}`);
    if (!getComputedStyle(parent).fontFamily.includes("Montserrat"))
      faults.push(`typeface: ${node.data}`);
    for (const { 0: word, index } of node.data.matchAll(/\p{L}+/gu)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      if (range.getClientRects().length > 1) faults.push(`broken: ${word}`);
    }
  }
  return faults;
}

async function inspect(page, name) {
  await page.screenshot({ path: test.info().outputPath(`${name}.png`) });
  expect.soft(await page.evaluate(badlySetText), name).toEqual([]);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false })
    .exclude("aside")
    .analyze();
  const serious = violations.filter(({ impact }) => ["serious", "critical"].includes(impact));
  expect
    .soft(
      serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
      name,
    )
    .toEqual([]);
}

for (const look of LOOKS) {
  test.describe(`${look.locale} ${look.colorScheme} ${look.viewport.width}`, () => {
    test.use(look);
    test.slow();
    const { t, fertilizer } = WORDING[look.locale];
    const sample = sampleFarm("2027-01-08");
    const slope = sample.fields.find(({ steepSlope }) => steepSlope);
    const heavy = manure("2026-11-20", [slope], "60");
    const farm = withRecord(sample, "treatments", heavy);

    const stops = (farmer) => async (name, landmark) => {
      await farmer.sees(landmark);
      // Dialogs and toasts fade in, and contrast is judged on the finished picture.
      await farmer.page.waitForTimeout(350);
      await inspect(farmer.page, name);
    };

    test("first run", async ({ farmer }) => {
      const stop = stops(farmer);
      await farmer.opens();
      await stop("01-setup", t("common.tagline"));
      await farmer.offersFile("%PDF-1.4", t("backup.restore"));
      await stop("02-refused", t("backup.refusals.foreign"));
      await farmer.presses(t("common.close"));
      await farmer.types({ [t("farm.area")]: "25", [t("farm.livestock")]: "1,2,5" });
      await farmer.presses(t("common.save"));
      await stop("03-setup-error", t("problems.manyMarks"));
      await farmer.types({ [t("farm.livestock")]: "" });
      await farmer.presses(t("common.save"));
      await stop("04-journal-empty", t("journal.emptyTitle"));
      await farmer.seesNo(t("farm.saved"));
      await farmer.goesTo(t("tabs.Reports"));
      await stop("05-reports-empty", t("reports.emptyTitle"));
      await farmer.goesTo(t("tabs.Journal"));
      await farmer.presses(t("journal.add"));
      await stop("06-no-fields", t("entry.noFieldsTitle"));
      await farmer.presses(t("farm.fields.add"));
      await stop("07-field", t("farm.parcelNo"));
      await farmer.presses(new RegExp(`^${t("farm.currentCrop")}`));
      await farmer.types({ [t("entry.searchOrType")]: "Konopie" });
      await stop("08-own-crop", t("labels.eppo"));
      await farmer.presses(t("entry.useCrop"));
      await farmer.presses(t("common.back"));
      await stop("09-discard", t("common.discardTitle"));
      await farmer.showsApp(false);
      await farmer.page.waitForFunction(() => caches.match("/safety-copy.json"));
      await farmer.page.evaluate(() => localStorage.clear());
      await farmer.opens();
      await stop("10-recovery", t("backup.copyTitle"));
    });

    test("journal", async ({ farmer }) => {
      const stop = stops(farmer);
      await farmer.opens(farm);
      await stop("11-journal", "Górka");
      await farmer.rows().first().click();
      await stop("12-detail", t("detail.repeat"));
      await farmer.presses(t("common.back"));
      await farmer.presses(t("journal.add"));
      await farmer.ticks("Górka");
      await stop("13-step-fields", t("entry.recentJobs"));
      await farmer.presses(t("common.next"));
      await stop("14-step-type", t("entry.whichType"));
      await farmer.presses(t("types.fertilization"));
      await stop("15-fertilization", t("entry.chooseFertilizer"));
      await farmer.presses(new RegExp(t("entry.chooseFertilizer")));
      await stop("16-fertilizers", t("farm.fertilizers.add"));
      await farmer.picks(fertilizer(heavy.application.fertilizer));
      await farmer.types({ [t("labels.dose")]: "70" });
      await stop("17-notice", "217 kg N/ha");
      await farmer.presses(/^Górka/);
      await stop("18-lines", t("labels.treatedArea"));
      await farmer.presses(/^Górka/);
      await farmer.presses(t("common.calendar"));
      await stop("19-calendar", /^\p{L}+ 2027$/u);
      await farmer.presses(t("common.close"));
      for (const type of ["sowing", "protection", "ploughingIn"]) {
        await farmer.presses(t("common.back"));
        await farmer.presses(new RegExp(`^${t(`types.${type}`)}`));
        if (type === "protection") await farmer.presses("Chwastex 500 SC");
        await stop(`20-${type}`, t("labels.notes"));
      }
    });

    test("speed", async ({ farmer, page }) => {
      const stop = stops(farmer);
      const simulate = async (speed, accuracy = "5") => {
        await farmer.panel("Simulated speed").fill(speed);
        await farmer.panel("Simulated accuracy").fill(accuracy);
        await page.getByRole("main").evaluate((app) => app.scrollIntoView());
      };
      await farmer.opens(farm);
      await farmer.goesTo(t("tabs.Speed"));
      await stop("21-permission", t("speed.access.unasked.title"));
      await farmer.presses(t("speed.access.unasked.action"));
      await stop("22-in-band", t("speed.zones.inBand"));
      await farmer.panel("Background tracking allowed").uncheck();
      await simulate("28.8");
      await farmer.presses(t("speed.start"));
      await stop("23-fast", /^28.8$/);
      await page.setViewportSize({ width: look.viewport.height, height: look.viewport.width });
      await stop("24-sideways", t("speed.zones.fast"));
      await page.setViewportSize(look.viewport);
      await farmer.goesTo(t("tabs.Farm"));
      await stop("25-running", t("farm.profile"));
      await farmer.goesTo(t("tabs.Speed"));
      await simulate("8", "50");
      await farmer.presses(t("speed.stop"));
      await stop("26-weak", t("speed.zones.weak"));
    });

    test("reports and farm", async ({ farmer, page }) => {
      const stop = stops(farmer);
      await farmer.opens(farm);
      await farmer.goesTo(t("tabs.Reports"));
      await stop("27-reports", t("reports.checkTitle"));
      await farmer
        .text(t("reports.checkTitle"))
        .evaluate((caption) => caption.scrollIntoView({ container: "nearest" }));
      await stop("28-checks", t("reports.perField"));
      await farmer.presses(new RegExp(`^${t("reports.period")}`));
      await stop("29-periods", t("reports.years"));
      await farmer.presses(t("reports.range"));
      await stop("30-range", t("reports.done"));
      await farmer.presses(t("reports.done"));
      await farmer.presses(t("reports.preview"));
      await page.route("/pdf", () => undefined);
      await farmer.presses(t("reports.share"));
      await stop("31-preview-busy", /\d .+…/);
      await farmer.presses(t("common.back"));
      await farmer.goesTo(t("tabs.Farm"));
      const pages = {
        profile: ["farm.profile", t("farm.extended")],
        fields: ["farm.fields.title", "Górka"],
        fertilizers: ["farm.fertilizers.title", t("farm.fertilizers.emptyTitle")],
        products: ["farm.products.title", "Tribex"],
        cruise: ["farm.cruise", t("speed.toleranceKmh")],
      };
      for (const [name, [row, landmark]] of Object.entries(pages)) {
        await farmer.presses(new RegExp(`^${t(row)}`));
        await stop(`32-${name}`, landmark);
        if (name === "fertilizers" || name === "products") {
          await farmer.presses(t(`farm.${name}.add`));
          await stop(`33-new-${name}`, t("labels.name"));
          await farmer.presses(t("common.back"));
        }
        await farmer.presses(t("common.back"));
      }
    });
  });
}

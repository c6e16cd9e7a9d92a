import { readFile } from "node:fs/promises";

import { test as base, expect } from "@playwright/test";

import { storedForm } from "../../dev/sample/memoryStorage";
import { readPdf } from "../support/pdf";

/** Uses the app as a farmer does: by what is written on the screen. */
export class Farmer {
  taps = 0;

  constructor(readonly page) {}

  async opens(diary?) {
    if (diary) await this.hasStored([...(await storedForm(diary))]);
    await this.page.goto("/");
  }

  async hasStored(pairs) {
    await this.page.goto("/metadata.json");
    await this.page.evaluate((all) => all.forEach((pair) => localStorage.setItem(...pair)), pairs);
  }

  control = (name, role = "button") => this.page.getByRole(role, { name, exact: true });
  box = (name) => this.control(name, "textbox");
  text = (text) => this.page.getByText(text).filter({ visible: true });
  rows = () => this.page.getByRole("button", { name: /\d\d\.\d\d\.\d{4} · / });
  panel = (label) => this.page.getByRole("complementary").getByLabel(label);
  stored = () => this.page.evaluate(() => ({ ...localStorage }));

  sees = (text) => expect(this.text(text).first()).toBeVisible();
  seesNo = (text) => expect(this.text(text)).toHaveCount(0);

  async presses(name, role?) {
    this.taps += 1;
    await this.control(name, role).last().click();
  }

  ticks = (name) => this.presses(new RegExp(`^${name}`), "checkbox");
  picks = (name) => this.presses(new RegExp(`^${name}`), "radio");
  goesTo = (tab) => this.presses(tab, "tab");

  async types(values) {
    for (const [label, text] of Object.entries(values)) await this.box(label).last().fill(text);
  }

  async begins(type, ...fields) {
    await this.presses("Add treatment");
    for (const name of fields) await this.ticks(name);
    await this.presses("Next");
    await this.presses(type);
  }

  async saves() {
    await this.presses("Save");
    await expect(this.control("Journal", "tab")).toBeVisible();
  }

  async downloads(button) {
    const [download] = await Promise.all([
      this.page.waitForEvent("download", { timeout: 60_000 }),
      this.presses(button),
    ]);
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }

  async getsPdf(button = "Share") {
    const { name, bytes } = await this.downloads(button);
    return { name, ...(await readPdf(bytes)) };
  }

  async exports(journal = "Nitrogen") {
    await this.goesTo("Reports");
    await this.picks(journal);
    await this.presses("Preview PDF");
    return this.getsPdf();
  }

  async offersFile(contents, button = "Restore from a backup") {
    const [chooser] = await Promise.all([
      this.page.waitForEvent("filechooser"),
      this.presses(button),
    ]);
    await chooser.setFiles({
      name: "kopia.json",
      mimeType: "application/octet-stream",
      buffer: Buffer.from(contents),
    });
  }

  /** Puts another app in front, or comes back. */
  showsApp = (isShown) =>
    this.page.evaluate(
      (state) => {
        Object.defineProperty(document, "visibilityState", { value: state, configurable: true });
        document.dispatchEvent(new Event("visibilitychange"));
      },
      isShown ? "visible" : "hidden",
    );
}

/** Every test also proves that the app logs no error and asks for nothing outside its origin. */
export const test = base.extend({
  now: ["2027-01-08T12:00:00+01:00", { option: true }],

  async farmer({ page, baseURL, now }, run) {
    const faults = [];
    page.on("console", (message) => message.type() === "error" && faults.push(message.text()));
    page.on("pageerror", (error) => faults.push(error.message));
    page.on("request", (request) => {
      if (new URL(request.url()).origin !== baseURL) faults.push(request.url());
    });
    if (now) await page.clock.setSystemTime(now);
    await run(new Farmer(page));
    // The preview's sandbox turns away the scripts that Playwright puts into every frame.
    expect(
      faults.filter((fault) => !fault.startsWith("Blocked script execution in 'about:")),
    ).toEqual([]);
  },
});

export { expect };

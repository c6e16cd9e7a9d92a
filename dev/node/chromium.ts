import { chromium } from "@playwright/test";
import which from "which";

const USUAL_NAMES = [
  "chromium",
  "chromium-browser",
  "google-chrome",
  "google-chrome-stable",
  "chrome",
];

export function findChromium(): string {
  const setting = process.env.CHROMIUM_PATH;
  for (const name of setting ? [setting] : USUAL_NAMES) {
    const path = which.sync(name, { nothrow: true });
    if (path) return path;
  }
  throw new Error(
    setting
      ? `Chromium was not found at CHROMIUM_PATH (${setting}).`
      : "Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its executable.",
  );
}

export const launchChromium = () => chromium.launch({ executablePath: findChromium() });

/** Prints with scripts and the network off. */
export async function htmlToPdf(html: string) {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.route("**", (route) => route.abort());
    await page.emulateMedia({ media: "print" });
    await page.setContent(html, { timeout: 0 });
    return await page.pdf({ preferCSSPageSize: true, printBackground: true });
  } finally {
    await browser.close();
  }
}

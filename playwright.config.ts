import { defineConfig } from "@playwright/test";

import { findChromium } from "./dev/node/chromium";

export default defineConfig({
  testDir: "test/browser",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: process.env.MIEDZA_URL,
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/Warsaw",
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  // Playwright puts the named group into the environment, so the server can take any free port.
  webServer: process.env.MIEDZA_URL
    ? undefined
    : {
        command: "npx tsx dev/commands/serve.ts",
        wait: { stdout: /Miedza: (?<miedza_url>\S+)/ },
        timeout: 600_000,
      },
});

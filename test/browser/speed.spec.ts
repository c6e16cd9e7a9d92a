import { expect, test } from "./farmer";
import { diaryOf } from "../support/records";

// A fake clock does not move the stamps on Chromium's fixes.
test.use({ now: "" });

test.beforeEach(async ({ farmer, page }) => {
  await page.addInitScript(() => {
    window.heard = [];
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      window.heard.push({ cue: /(fast|slow|back)\./.exec(this.src)[1], at: performance.now() });
      return play.call(this);
    };
  });
  await farmer.opens(diaryOf());
});

const heard = (page) => page.evaluate(() => window.heard);
const cues = async (page) => (await heard(page)).map(({ cue }) => cue);
const band = (farmer) => farmer.control("Current speed", "group");

async function drives(farmer, speed, accuracy = "5") {
  await farmer.panel("Simulated speed").fill(speed);
  await farmer.panel("Simulated accuracy").fill(accuracy);
  await farmer.goesTo("Speed");
  await farmer.presses("Allow location");
}

test("10 km/h against 8 ± 1 beeps high every 3 s, on any tab", async ({ farmer, page }) => {
  await drives(farmer, "10");
  await expect(band(farmer)).toHaveText(/±5 m.*10\.0.*Too fast/);
  await expect(band(farmer)).toHaveCSS("background-color", "rgb(179, 20, 15)");
  expect(await cues(page)).toEqual([]);

  await farmer.presses("Start");
  await farmer.goesTo("Journal");
  await expect
    .poll(() => cues(page), { timeout: 15_000 })
    .toEqual(["back", "fast", "fast", "fast"]);
  const [, first, , third] = await heard(page);
  expect(Math.round((third.at - first.at) / 2000)).toBe(3);

  await farmer.presses("Cruise control is on · 8 km/h");
  await farmer.presses("Increase: Tolerance");
  await farmer.presses("Increase: Target speed");
  await farmer.sees("On target");
  await expect.poll(async () => (await cues(page)).at(-1)).toBe("back");
  await farmer.presses("Stop");
  await farmer.sees("Notification: none");
  await farmer.presses("Log this work");
  await farmer.sees("New treatment");
});

test("50 m of accuracy shows Weak GPS and gives no beep", async ({ farmer, page }) => {
  await drives(farmer, "15", "50");
  await farmer.presses("Start");
  await expect(band(farmer)).toHaveText(/±50 m.*–.*Weak GPS/);
  await page.waitForTimeout(3500);
  expect(await cues(page), "only the tone at Start").toEqual(["back"]);
});

test("the old speed leaves the screen when fixes stop", async ({ farmer }) => {
  await drives(farmer, "8.4");
  await farmer.sees("8.4");
  await farmer.panel("Fixes arrive").uncheck();
  await expect(band(farmer)).toHaveText(/^No GPS fix–.*Weak GPS/);
});

test("each obstacle is explained, with its button, and rechecked on return", async ({ farmer }) => {
  await farmer.panel("Location access").selectOption("denied");
  await farmer.goesTo("Speed");
  await farmer.sees("Speed is measured by GPS");
  await farmer.presses("Open settings");
  await farmer.sees("Last opened: Settings");
  await farmer.panel("Location access").selectOption("approximate");
  await farmer.sees("Precise location is needed");
  await farmer.panel("Location access").selectOption("off");
  await expect(farmer.control("Switch location on")).toBeVisible();

  await farmer.panel("Location access").selectOption("granted");
  await farmer.panel("Background tracking").uncheck();
  await farmer.presses("Start");
  await farmer.sees("only while on screen");
  await farmer.sees("On target");
  await farmer.panel("Background tracking").check();
  await farmer.seesNo("only while on screen");
});

test("a doubled tap neither undoes Start nor Stop", async ({ farmer }) => {
  await drives(farmer, "8");
  await farmer.control("Start").dblclick();
  await farmer.sees("Notification: Cruise control is on");
  await farmer.control("Stop").dblclick();
  await expect(farmer.control("Start")).toBeEnabled();
  await farmer.sees("Notification: none");
});

test("holding − repeats down to the limit, and the setting is remembered", async ({
  farmer,
  page,
}) => {
  await drives(farmer, "8");
  await farmer.control("Decrease: Target speed").hover();
  await page.mouse.down();
  await expect(farmer.control("Target speed", "group")).toContainText("1.0 km/h");
  await page.waitForTimeout(500);
  await page.mouse.up();
  await farmer.opens();
  await farmer.goesTo("Farm");
  await farmer.sees("1 ± 1 km/h");
});

for (const viewport of [
  { width: 360, height: 640 },
  { width: 640, height: 360 },
]) {
  test(`every control is in reach at ${viewport.width} × ${viewport.height}`, async ({
    farmer,
    page,
  }) => {
    await page.setViewportSize(viewport);
    await farmer.goesTo("Speed");
    await farmer.presses("Allow location");
    for (const name of ["Start", "Increase: Target speed", "Decrease: Tolerance"]) {
      await expect(farmer.control(name)).toBeInViewport({ ratio: 1 });
      expect((await farmer.control(name).boundingBox()).height).toBeGreaterThanOrEqual(64);
    }
  });
}

test("Chromium's GPS drives the real expo-location and expo-audio", async ({
  farmer,
  page,
  context,
}) => {
  await context.grantPermissions(["geolocation"]);
  const devtools = await context.newCDPSession(page);
  let latitude = 52;
  const lastCueAt = (kmh) => async () => {
    latitude += 0.0001;
    await devtools.send("Emulation.setGeolocationOverride", {
      latitude,
      longitude: 19,
      accuracy: 4,
      speed: kmh / 3.6,
    });
    return (await cues(page)).at(-1);
  };
  await farmer.panel("Use this device's GPS").check();
  await farmer.goesTo("Speed");
  await farmer.presses("Start");
  await expect.poll(lastCueAt(5)).toBe("slow");
  await expect(band(farmer)).toHaveText(/±4 m.*5\.0.*Too slow/);
  await expect.poll(lastCueAt(8)).toBe("back");
  await expect.poll(lastCueAt(12)).toBe("fast");
  expect(JSON.stringify(await farmer.stored())).not.toContain("52.0");
});

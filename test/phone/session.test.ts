import { Linking, PermissionsAndroid, Platform } from "react-native";

import { device } from "@/services/device";
import { foregroundLocation } from "@/services/location";
import { sound } from "@/services/sound";
import { track } from "@/services/tracking";
import { createCruiseStore } from "@/store/cruiseStore";

import { audio, deliver, location, locationAt, resetSystem, system } from "./nativeModules";
import { fakePhone } from "../support/fakes";
import { diaryOf } from "../support/records";

jest.mock("expo-location", () => jest.requireActual("./nativeModules").location);
jest.mock("expo-task-manager", () => jest.requireActual("./nativeModules").taskManager);
jest.mock("expo-audio", () => jest.requireActual("./nativeModules").audio);
jest.mock("expo-keep-awake", () => jest.requireActual("./nativeModules").keepAwake);
jest.mock("../../assets/sounds/fast.wav", () => "fast");
jest.mock("../../assets/sounds/slow.wav", () => "slow");
jest.mock("../../assets/sounds/back.wav", () => "back");

const NOTICE = { title: "Tempomat włączony", body: "…" };
const isAndroid = Platform.OS === "android";
const held = () => [
  system.isRegistered,
  system.watchers.size,
  system.players.size,
  system.locks.size,
];
const NOTHING = [false, 0, 0, 0];

let cruise, diaryStore;

beforeEach(async () => {
  // Timers never fire unless a test advances them, as in Android's background.
  jest.useFakeTimers({ now: new Date("2027-04-01T08:00:00Z") });
  resetSystem();
  jest.spyOn(Platform, "Version", "get").mockReturnValue(34);
  jest.spyOn(PermissionsAndroid, "request").mockClear().mockResolvedValue("denied");
  diaryStore = await (await fakePhone(diaryOf())).launch();
  cruise = createCruiseStore(
    { ...device, sound, location: { ...foregroundLocation, track } },
    diaryStore,
  );
  await cruise.setTabOpen(true);
});

afterEach(() => cruise.stop());

let uptime = 0;

/** Both clocks move on a second for each fix; no timer fires. */
async function drive(kmh, seconds, clockErrorMs = 0) {
  for (let second = 0; second < seconds; second++) {
    jest.setSystemTime(Date.now() + 1000);
    jest.spyOn(performance, "now").mockReturnValue((uptime += 1000));
    await deliver(locationAt(kmh, Date.now() - clockErrorMs));
    await jest.advanceTimersByTimeAsync(0);
  }
}

async function switchApps(isOnScreen) {
  system.isOnScreen = isOnScreen;
  await cruise.setOnScreen(isOnScreen);
}

test("behind another app, with timers frozen, the notification stays and the beeps go on", async () => {
  await cruise.start(NOTICE);
  await switchApps(false);
  await drive(10, 7);
  expect(system.heard).toEqual(["back", "fast", "fast", "fast"]);
  expect(held()).toEqual([true, 0, 3, 1]);
  expect(PermissionsAndroid.request).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  expect(location.startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
    accuracy: 6,
    timeInterval: 1000,
    distanceInterval: 0,
    activityType: 4,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle: NOTICE.title, killServiceOnDestroy: true },
  });
  expect(audio.setAudioModeAsync).toHaveBeenLastCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: "mixWithOthers",
  });
});

test("without a session, GPS runs silently and only while the tab is on screen", async () => {
  await drive(10, 2);
  expect([cruise.getState().reading.speedKmh, system.heard]).toEqual([10, []]);
  await switchApps(false);
  expect(held()).toEqual(NOTHING);
  await switchApps(true);
  expect(held()).toEqual([false, 1, 0, 0]);
  await cruise.setTabOpen(false);
  expect([held(), jest.getTimerCount()]).toEqual([NOTHING, 0]);
});

test("an unsorted batch plays one cue, and a task error none", async () => {
  await cruise.start(NOTICE);
  await deliver(
    ...[0, 2000, 1000, 9000, 6000].map((age) => locationAt(age > 3000 ? 12 : 5, Date.now() - age)),
  );
  await system.task({ data: null, error: { message: "kCLErrorDomain 0" } });
  expect(system.heard).toEqual(["back", "slow"]);
});

test.each([10_000, -10_000])("a phone clock that is %d ms off", async (clockErrorMs) => {
  await cruise.start(NOTICE);
  await drive(10, 3, clockErrorMs);
  // iOS stamps fixes by the phone's own clock, so there a 10 s lag really is a stale fix.
  const isTrusted = isAndroid || clockErrorMs < 0;
  expect(system.heard).toEqual(isTrusted ? ["back", "fast"] : ["back"]);
});

test("fixes that begin to arrive late are stale, however steadily they come", async () => {
  await cruise.start(NOTICE);
  await drive(8, 3);
  jest.setSystemTime(Date.now() + 6000);
  uptime += 6000;
  await drive(15, 6, 6000);
  expect([system.heard, cruise.getState().reading]).toEqual([["back"], {}]);
});

test.each([0, 1, 3, 6, 10, 15, 20, 30, 50])(
  "Stop after %d steps of a double Start releases everything",
  async (steps) => {
    await cruise.setTabOpen(false);
    const starts = [cruise.start(NOTICE), cruise.start(NOTICE)];
    for (let step = 0; step < steps; step++) await Promise.resolve();
    await Promise.all([...starts, cruise.stop(), cruise.stop()]);
    expect([held(), jest.getTimerCount()]).toEqual([NOTHING, 0]);

    system.heard = [];
    await cruise.start(NOTICE);
    expect(system.heard).toEqual(["back"]);
  },
);

test("refused tracking works on screen, says so, and is tried again on return", async () => {
  system.refusesTracking = true;
  await cruise.start(NOTICE);
  await drive(5, 1);
  expect([system.heard, cruise.getState().screenOnly]).toEqual([["back", "slow"], true]);
  await switchApps(false);
  system.refusesTracking = false;
  await switchApps(true);
  expect([held(), cruise.getState().screenOnly]).toEqual([[true, 0, 3, 1], false]);
});

test("the band works when players and keep-awake throw", async () => {
  Object.assign(system, { playersThrow: true, keepAwakeThrows: true });
  await cruise.start(NOTICE);
  await drive(10, 1);
  expect(cruise.getState()).toMatchObject({ soundFailed: true, reading: { speedKmh: 10 } });
  system.playersThrow = false;
  await drive(10, 3);
  expect([system.heard, cruise.getState().soundFailed]).toEqual([["fast"], false]);
});

test("settings change a running session, and follow a restore", async () => {
  await cruise.start(NOTICE);
  await Promise.all([cruise.adjust({ soundOn: false }), cruise.adjust({ targetKmh: 12 })]);
  await drive(8, 3);
  await cruise.adjust({ soundOn: true });
  await drive(8, 1);
  expect(system.heard).toEqual(["back", "slow"]);
  await diaryStore.replace(diaryOf());
  expect(cruise.getState().settings.targetKmh).toBe(8);
});

test.each([
  ["unasked", { status: "undetermined" }],
  ["denied", { status: "denied" }],
  [
    "approximate",
    { status: "granted", [Platform.OS]: { accuracy: isAndroid ? "coarse" : "reduced" } },
  ],
])("%s access starts nothing", async (access, permission) => {
  system.permission = permission;
  await cruise.start(NOTICE);
  expect([cruise.getState().access, cruise.getState().session, held()]).toEqual([
    access,
    "none",
    NOTHING,
  ]);
});

test("location that is switched off leads to the right settings page", async () => {
  system.servicesEnabled = false;
  await switchApps(true);
  await cruise.mendAccess();
  expect(cruise.getState().access).toBe("off");
  expect(isAndroid ? Linking.sendIntent : Linking.openSettings).toHaveBeenCalled();
});

test("a task that no session owns ends itself at its next fix", async () => {
  await cruise.setTabOpen(false);
  system.isRegistered = true;
  await drive(10, 1);
  expect([held(), system.heard]).toEqual([NOTHING, []]);
});

import { execFileSync } from "node:child_process";

import en from "../../assets/locales/en.json";
import pl from "../../assets/locales/pl.json";

const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
    {
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    },
  ),
);
const { android, ios } = config._internal.modResults;

test("Android asks for what a session needs and no more", () => {
  const asked = android.manifest.manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
  expect(asked.sort()).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_LOCATION",
    "INTERNET",
    "MODIFY_AUDIO_SETTINGS",
    "POST_NOTIFICATIONS",
    "RECEIVE_BOOT_COMPLETED",
    "VIBRATE",
  ]);
});

test("Android has room for the diary, an icon for the service and no playback service", () => {
  expect(android.gradleProperties).toContainEqual({
    type: "property",
    key: "AsyncStorage_db_size_in_MB",
    value: "200",
  });
  const application = JSON.stringify(android.manifest.manifest.application);
  expect(application).toContain("foreground_service_icon");
  expect(application).not.toContain("AudioControlsService");
});

test("iOS runs location and audio in the background, and backs the diary up", () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(expect.arrayContaining(["audio", "location"]));
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
});

test("every permission text is our own, in both languages", () => {
  const texts = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith("UsageDescription"));
  expect(Object.fromEntries(texts)).toEqual(en.ios);
  expect(Object.keys(pl.ios)).toEqual(Object.keys(en.ios));
  expect(Object.keys(config.locales)).toEqual(["en", "pl"]);
});

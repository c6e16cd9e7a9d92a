const { withGradleProperties } = require("expo/config-plugins");

const iosTexts = require("./assets/locales/en.json").ios;
const { version } = require("./package.json");

const APP_ID = "pl.miedza.app";
const BRAND_GREEN = "#3A4A1C";
const STORAGE_SIZE = "AsyncStorage_db_size_in_MB";

/** Android's storage otherwise stops taking records at 6 MB. */
const withRoomyStorage = (config) =>
  withGradleProperties(config, (gradle) => ({
    ...gradle,
    modResults: [
      ...gradle.modResults.filter(({ key }) => key !== STORAGE_SIZE),
      { type: "property", key: STORAGE_SIZE, value: "200" },
    ],
  }));

/** @type {import("expo/config").ExpoConfig} */
module.exports = {
  name: "Miedza",
  slug: "miedza",
  scheme: "miedza",
  version,
  platforms: ["android", "ios"],
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  locales: { en: "./assets/locales/en.json", pl: "./assets/locales/pl.json" },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      RCTAsyncStorageExcludeFromBackup: false,
      UIBackgroundModes: ["audio"],
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: "./assets/images/mark.png", backgroundColor: BRAND_GREEN },
    permissions: [
      // expo-task-manager persists its jobs without declaring this, and crashes on the first fix.
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.POST_NOTIFICATIONS",
    ],
    blockedPermissions: [
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    withRoomyStorage,
    "expo-font",
    "expo-mail-composer",
    ["expo-localization", { supportedLocales: ["en", "pl"] }],
    [
      "expo-splash-screen",
      { image: "./assets/images/mark.png", imageWidth: 240, backgroundColor: BRAND_GREEN },
    ],
    [
      "expo-location",
      {
        // Updates that start on screen need only the "while in use" permission on both systems.
        isAndroidBackgroundLocationEnabled: false,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: "./assets/images/notification.png",
        isIosBackgroundLocationEnabled: true,
        locationWhenInUsePermission: iosTexts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: iosTexts.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        motionUsagePermission: iosTexts.NSMotionUsageDescription,
      },
    ],
    [
      "expo-audio",
      {
        recordAudioAndroid: false,
        enableBackgroundPlayback: false,
        microphonePermission: iosTexts.NSMicrophoneUsageDescription,
      },
    ],
  ],
};

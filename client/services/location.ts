import * as Location from "expo-location";
import { Linking, Platform } from "react-native";

import type { LocationService } from "@/types/services";

import { EVERY_SECOND, toFixes } from "./fixes";

export const foregroundLocation: Omit<LocationService, "track"> = {
  async check() {
    // iOS reports "denied" while location is off for the whole phone, so that is asked first.
    if (!(await Location.hasServicesEnabledAsync())) return "off";
    const { status, android, ios } = await Location.getForegroundPermissionsAsync();
    if (status !== "granted") return status === "undetermined" ? "unasked" : "denied";
    return android?.accuracy === "coarse" || ios?.accuracy === "reduced"
      ? "approximate"
      : "granted";
  },

  async mend(obstacle) {
    if (obstacle === "unasked") {
      await Location.requestForegroundPermissionsAsync();
    } else if (obstacle === "off" && Platform.OS === "android") {
      await Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS");
    } else {
      await Linking.openSettings();
    }
  },

  async watch(listener) {
    const watch = await Location.watchPositionAsync(EVERY_SECOND, (location) =>
      listener(toFixes([location])),
    );
    return () => watch.remove();
  },
};

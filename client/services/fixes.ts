import { Accuracy, type LocationObject, type LocationOptions } from "expo-location";
import { Platform } from "react-native";

import { learnOffset, UNKNOWN_OFFSET } from "@/lib/cruise/clockOffset";
import type { Fix } from "@/types/cruise";

/** Any lower accuracy brings a fix only every 50 m. */
export const EVERY_SECOND: LocationOptions = {
  accuracy: Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  // Android would otherwise ask to switch on network location, which gives no speed.
  mayShowUserSettingsDialog: false,
};

let clock = UNKNOWN_OFFSET;

/** Turns one delivery into fixes. Positions go no further than here. */
export function toFixes(locations: LocationObject[]): Fix[] {
  const arrival = Date.now();
  if (Platform.OS === "android" && locations.length > 0) {
    const time = Math.max(...locations.map(({ timestamp }) => timestamp));
    clock = learnOffset(clock, { time, arrival, uptime: performance.now() });
  }
  return locations.map(({ timestamp, coords }) => ({
    time: timestamp,
    ageMs: arrival - timestamp - (clock.offsetMs ?? 0),
    speedMps: coords.speed,
    accuracyM: coords.accuracy,
  }));
}

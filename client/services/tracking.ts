import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { PermissionsAndroid, Platform } from "react-native";

import { PALETTES } from "@/constants/theme";
import { createQueue } from "@/lib/queue";
import type { FixListener, LocationService } from "@/types/services";

import { EVERY_SECOND, toFixes } from "./fixes";

const TASK = "miedza-cruise";

const inTurn = createQueue();
let owner: FixListener | undefined;
let askedToNotify = false;

/**
 * The system keeps the task after a swipe, a kill or a reboot. Should stopping fail, the task's next
 * fix finds no owner and tries again.
 */
const endUnowned = async () => {
  await Promise.allSettled([
    inTurn(async () => {
      if (!owner && (await Location.hasStartedLocationUpdatesAsync(TASK))) {
        await Location.stopLocationUpdatesAsync(TASK);
      }
    }),
  ]);
};

defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, async ({ data }) => {
  // An error comes without locations, and the silence then shows as weak GPS.
  if (owner) owner(toFixes(data?.locations ?? []));
  else await endUnowned();
});

void endUnowned();

export const track: LocationService["track"] = (listener, notice) =>
  inTurn(async () => {
    if (Platform.OS === "android" && Platform.Version >= 33 && !askedToNotify) {
      // Once a launch: asking pauses the app, and each return retries a refused task. A refusal only
      // hides the notification.
      askedToNotify = true;
      await PermissionsAndroid.request("android.permission.POST_NOTIFICATIONS");
    }
    await Location.startLocationUpdatesAsync(TASK, {
      ...EVERY_SECOND,
      activityType: Location.ActivityType.OtherNavigation,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: notice.title,
        notificationBody: notice.body,
        notificationColor: PALETTES.light.accent,
        killServiceOnDestroy: true,
      },
    });
    owner = listener;
    return () => {
      owner = undefined;
      return endUnowned();
    };
  });

import { randomUUID } from "expo-crypto";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { getLocales } from "expo-localization";
import { hide, preventAutoHideAsync } from "expo-splash-screen";

import type { Services } from "@/types/services";

const KEEP_AWAKE_TAG = "miedza-cruise";

void preventAutoHideAsync();

export const device = {
  newId: () => randomUUID(),
  languageCode: () => getLocales()[0].languageCode,
  hideSplash: hide,

  // A phone that cannot vibrate has still saved.
  confirmByTouch: () =>
    void Promise.allSettled([notificationAsync(NotificationFeedbackType.Success)]),

  async keepAwake() {
    await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    // It throws when the activity is gone, and the lock with it.
    return async () => void (await Promise.allSettled([deactivateKeepAwake(KEEP_AWAKE_TAG)]));
  },
} satisfies Partial<Services>;

import { useEffect } from "react";
import { AppState } from "react-native";

import { useWording } from "@/contexts/AppearanceContext";
import { useRuntime } from "@/contexts/RuntimeContext";

/** Tells the stores when the app leaves the screen and when it returns. */
export function useLifecycle() {
  const { cruiseStore, diaryStore, messages } = useRuntime();
  const { t } = useWording();

  useEffect(() => {
    let copyFailed = false;
    const subscription = AppState.addEventListener("change", (state) => {
      if (state !== "inactive") void cruiseStore.setOnScreen(state === "active");
      if (state !== "active") {
        diaryStore.refreshSafetyCopy().catch(() => (copyFailed = true));
      } else if (copyFailed) {
        copyFailed = false;
        messages.toast(t("backup.copyFailed"));
      }
    });
    return () => subscription.remove();
  }, [cruiseStore, diaryStore, messages, t]);
}

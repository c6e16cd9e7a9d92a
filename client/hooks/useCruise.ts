import { useStore } from "zustand";

import { useWording } from "@/contexts/AppearanceContext";
import { useRuntime } from "@/contexts/RuntimeContext";
import type { CruiseSettings } from "@/lib/cruise/settings";
import type { CruiseState } from "@/store/cruiseStore";

export const useCruise = <T>(select: (state: CruiseState) => T) =>
  useStore(useRuntime().cruiseStore, select);

export function useCruiseAdjuster() {
  const { cruiseStore, messages } = useRuntime();
  const { t } = useWording();
  return (changes: Partial<CruiseSettings>) =>
    cruiseStore.adjust(changes).catch(() => messages.toast(t("speed.settingsNotSaved")));
}

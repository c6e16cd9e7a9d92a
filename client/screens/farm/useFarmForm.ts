import { useWording } from "@/contexts/AppearanceContext";
import { useRuntime } from "@/contexts/RuntimeContext";
import { useRecordForm } from "@/hooks/useRecordForm";
import { type Farm, farmSchema } from "@/lib/diary/farm";
import { judge } from "@/lib/entry/verdict";

export function useFarmForm(close?: () => void) {
  const { t, number } = useWording();
  const { diaryStore } = useRuntime();
  return useRecordForm({
    initial(): Farm {
      const { farm } = diaryStore.getState().diary;
      return {
        name: farm?.name ?? "",
        areaHa: number(farm?.areaHa ?? ""),
        livestockUnits: number(farm?.livestockUnits ?? ""),
        createdAt: farm?.createdAt ?? new Date().toISOString(),
      };
    },
    judge: (typed: Farm) => judge(farmSchema, typed),
    save: (farm) => diaryStore.saveFarm(farm).then(() => t("farm.saved")),
    close,
  });
}

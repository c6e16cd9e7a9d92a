import { findById } from "@/lib/collections";
import { readDecimal } from "@/lib/diary/decimal";
import type { Diary } from "@/lib/diary/diary";
import { type Fertilizer, fertilizerSchema, presetFertilizers } from "@/lib/diary/fertilizer";

import { judge, nameClash } from "./verdict";

export const mayBeLiquid = ({ category, nUnit }: Pick<Fertilizer, "category" | "nUnit">) =>
  nUnit === "percent" && category !== "lime";

export function judgeFertilizer(diary: Diary, typed: Fertilizer, now: Date) {
  const keepsN =
    readDecimal(typed.nContent ?? "").value === findById(diary.fertilizers, typed.id)?.nContent;
  return judge(
    fertilizerSchema,
    {
      ...typed,
      density: mayBeLiquid(typed) ? typed.density : undefined,
      nContentSetAt: keepsN ? typed.nContentSetAt : now.toISOString(),
    },
    nameClash(typed, [...diary.fertilizers, ...presetFertilizers()]),
  );
}

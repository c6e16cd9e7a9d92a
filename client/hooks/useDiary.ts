import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useStore } from "zustand";

import { useRuntime } from "@/contexts/RuntimeContext";
import type { DiaryState } from "@/store/diaryStore";

export const useDiaryState = <T>(select: (state: DiaryState) => T) =>
  useStore(useRuntime().diaryStore, select);

export const useDiary = () => useDiaryState((state) => state.diary);

/** For a screen with costly figures: while hidden it keeps the diary it last showed. */
export function useDiaryWhenShown() {
  const diary = useDiary();
  const [shown, setShown] = useState(diary);
  if (useIsFocused() && shown !== diary) setShown(diary);
  return shown;
}

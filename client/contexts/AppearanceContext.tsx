import { createContext, type PropsWithChildren, use, useMemo } from "react";
import { useColorScheme } from "react-native";
import { useStore } from "zustand";

import { PALETTES } from "@/constants/theme";
import { WORDING } from "@/lib/wording";

import { useRuntime } from "./RuntimeContext";

const AppearanceContext = createContext({ colors: PALETTES.light, words: WORDING.en });

/** Colours follow the phone. So does the language, unless the farmer has chosen one. */
export function AppearanceProvider({ children }: PropsWithChildren) {
  const { diaryStore, services } = useRuntime();
  const scheme = useColorScheme() === "dark" ? "dark" : "light";
  const chosen = useStore(diaryStore, ({ diary }) => diary.settings.language);
  const language = chosen ?? (services.languageCode() === "pl" ? "pl" : "en");
  const appearance = useMemo(
    () => ({ colors: PALETTES[scheme], words: WORDING[language] }),
    [scheme, language],
  );
  return <AppearanceContext value={appearance}>{children}</AppearanceContext>;
}

export const useColors = () => use(AppearanceContext).colors;

export const useWording = () => use(AppearanceContext).words;

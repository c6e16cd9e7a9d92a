import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo } from "react";

import { type Palette, PALETTES } from "@/constants/theme";
import { useColors } from "@/contexts/AppearanceContext";
import { useRuntime } from "@/contexts/RuntimeContext";
import { useDiaryState } from "@/hooks/useDiary";
import { useLifecycle } from "@/hooks/useLifecycle";
import type { DiaryState } from "@/store/diaryStore";
import type { StackParams } from "@/types/navigation";

import { linking } from "./linking";
import * as screens from "./screens";
import { Tabs } from "./Tabs";

const Stack = createNativeStackNavigator<StackParams>();

const themeFrom = (colors: Palette): Theme => ({
  ...DefaultTheme,
  dark: colors === PALETTES.dark,
  colors: {
    primary: colors.accent,
    background: colors.page,
    card: colors.page,
    text: colors.text,
    border: colors.chip,
    notification: colors.error,
  },
});

function stageOf({ status, recovering, diary }: DiaryState) {
  if (status === "loading") return "loading";
  if (recovering) return "recovery";
  return diary.farm ? "diary" : "setup";
}

export function RootNavigator() {
  const { services } = useRuntime();
  const colors = useColors();
  const theme = useMemo(() => themeFrom(colors), [colors]);
  const stage = useDiaryState(stageOf);
  useLifecycle();
  if (stage === "loading") return null;

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={services.hideSplash}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {stage === "recovery" && <Stack.Screen name="Recovery" component={screens.Recovery} />}
        {stage === "setup" && <Stack.Screen name="Setup" component={screens.Setup} />}
        {stage === "diary" && (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="Entry" component={screens.Entry} />
            <Stack.Screen name="Treatment" component={screens.Treatment} />
            <Stack.Screen name="Preview" component={screens.Preview} />
            <Stack.Screen name="Profile" component={screens.Profile} />
            <Stack.Screen name="Catalogue" component={screens.Catalogue} />
            <Stack.Screen name="Field" component={screens.Field} />
            <Stack.Screen name="Fertilizer" component={screens.Fertilizer} />
            <Stack.Screen name="Product" component={screens.Product} />
            <Stack.Screen name="CruiseDefaults" component={screens.CruiseDefaults} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

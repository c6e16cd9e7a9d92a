import { type PropsWithChildren, useMemo } from "react";
import { DefaultTheme, type MD3Theme, PaperProvider } from "react-native-paper";

import { FAMILY, type Palette, PALETTES } from "@/constants/theme";
import { useColors } from "@/contexts/AppearanceContext";

import { Icon, type IconName } from "./Icon";

const fonts = Object.fromEntries(
  Object.entries(DefaultTheme.fonts).map(([variant, font]) => {
    const fontFamily = font.fontWeight === "400" ? FAMILY.regular : FAMILY.semibold;
    return [variant, { ...font, fontFamily, fontWeight: "normal", letterSpacing: 0 }];
  }),
) as MD3Theme["fonts"];

const settings = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }) => (
    <Icon name={name as IconName} size={size} color={color} />
  ),
};

const themeFrom = (colors: Palette): MD3Theme => ({
  ...DefaultTheme,
  dark: colors === PALETTES.dark,
  fonts,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.accent,
    onPrimary: colors.onAccent,
    primaryContainer: colors.chip,
    onPrimaryContainer: colors.accent,
    secondaryContainer: colors.chip,
    onSecondaryContainer: colors.text,
    background: colors.page,
    onBackground: colors.text,
    surface: colors.page,
    onSurface: colors.text,
    surfaceVariant: colors.slab,
    onSurfaceVariant: colors.secondary,
    surfaceDisabled: colors.chip,
    onSurfaceDisabled: colors.secondary,
    inverseSurface: colors.text,
    inverseOnSurface: colors.page,
    outline: colors.border,
    outlineVariant: colors.chip,
    error: colors.error,
    backdrop: colors.backdrop,
    elevation: {
      level0: "transparent",
      level1: colors.page,
      level2: colors.page,
      level3: colors.page,
      level4: colors.page,
      level5: colors.page,
    },
  },
});

export function PaperTheme({ children }: PropsWithChildren) {
  const colors = useColors();
  const theme = useMemo(() => themeFrom(colors), [colors]);
  return (
    <PaperProvider theme={theme} settings={settings}>
      {children}
    </PaperProvider>
  );
}

import type { PropsWithChildren } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { RADIUS, SIZE, SPACE } from "@/constants/theme";
import { useColors, useWording } from "@/contexts/AppearanceContext";
import type { Problem } from "@/i18n/problems";

import { Text } from "../Text";

export interface LabelProps {
  label: string;
  optional?: boolean;
  hint?: string;
  /** A form error's message, which is always the key of a problem. */
  problem?: string;
  style?: StyleProp<ViewStyle>;
}

/** An input with its label above, and its error or hint in words underneath. */
export function Labeled({
  label,
  optional,
  hint,
  problem,
  style,
  children,
}: PropsWithChildren<LabelProps>) {
  const { t } = useWording();
  return (
    <View style={[styles.labeled, style]}>
      <Text type="label">
        {label}
        {optional && <Text type="note" tone="secondary">{` (${t("common.optional")})`}</Text>}
      </Text>
      {children}
      {problem ? (
        <Text role="alert" aria-live="polite" type="note" tone="error">
          {t(`problems.${problem as Problem}`)}
        </Text>
      ) : hint ? (
        <Text type="note" tone="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** The bordered box that every kind of input sits in. */
export function useBoxStyle({ invalid = false, focused = false } = {}) {
  const colors = useColors();
  const borderColor = invalid ? colors.error : focused ? colors.accent : colors.border;
  const ring = { outlineColor: borderColor, outlineWidth: 1, outlineStyle: "solid" } as const;
  return [styles.box, { borderColor, backgroundColor: colors.page }, (invalid || focused) && ring];
}

const styles = StyleSheet.create({
  labeled: { gap: SPACE.xs },
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    minHeight: SIZE.touch + 2,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.input,
  },
});

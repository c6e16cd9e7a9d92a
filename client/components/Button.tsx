import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { Button as PaperButton } from "react-native-paper";

import { RADIUS, SIZE, SPACE, TYPE } from "@/constants/theme";
import { useColors } from "@/contexts/AppearanceContext";

import type { IconName } from "./Icon";
import { Spinner } from "./Spinner";

const MODES = {
  primary: "contained",
  secondary: "contained-tonal",
  quiet: "text",
  danger: "text",
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  kind?: keyof typeof MODES;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Sized for a moving cab. */
  large?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  kind = "primary",
  busy,
  large,
  style,
  onPress,
  ...rest
}: ButtonProps) {
  const colors = useColors();
  return (
    <PaperButton
      {...rest}
      mode={MODES[kind]}
      accessibilityLabel={label}
      icon={busy ? ({ color }) => <Spinner color={color} /> : rest.icon}
      onPress={() => onPress()}
      textColor={kind === "danger" ? colors.error : undefined}
      maxFontSizeMultiplier={1.3}
      style={[styles.pill, style]}
      contentStyle={[styles.content, large && styles.large]}
      labelStyle={large ? TYPE.heading : TYPE.strong}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: RADIUS.round },
  content: { minHeight: SIZE.button, paddingHorizontal: SPACE.xs },
  large: { minHeight: SIZE.cab },
});

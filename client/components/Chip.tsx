import type { PropsWithChildren } from "react";
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { RADIUS, SIZE, SPACE } from "@/constants/theme";
import { useColors } from "@/contexts/AppearanceContext";

import { Icon, type IconName } from "./Icon";
import { layout } from "./layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props {
  label: string;
  detail?: string;
  onPress(): void;
  selected?: boolean;
  icon?: IconName;
  /** A menu chip opens a list; a radio chip is one of several choices. */
  kind?: "menu" | "radio";
  style?: StyleProp<ViewStyle>;
}

export function Chip({ label, detail, onPress, selected = false, icon, kind, style }: Props) {
  const colors = useColors();
  const tone = selected ? "onAccent" : "text";
  return (
    <Touchable
      {...(kind === "radio" && { role: "radio", "aria-checked": selected })}
      onPress={onPress}
      style={[
        styles.chip,
        kind === "menu" && styles.menu,
        { backgroundColor: selected ? colors.accent : colors.chip },
        style,
      ]}
    >
      {icon && <Icon name={icon} />}
      <View style={layout.shrink}>
        <Text type="label" tone={tone} numberOfLines={1}>
          {label}
        </Text>
        {detail ? (
          <Text type="note" tone="secondary" numberOfLines={1}>
            {detail}
          </Text>
        ) : null}
      </View>
      {kind === "menu" && <Icon name="chevron-down" size={18} tone={tone} />}
    </Touchable>
  );
}

/** One line of chips that scrolls sideways, out to the screen's edges. */
export function ChipStrip({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    minHeight: SIZE.touch,
    maxWidth: 300,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.round,
  },
  menu: { gap: SPACE.xs, paddingRight: SPACE.md },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.lg },
  stripContent: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});

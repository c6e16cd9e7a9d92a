import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/theme";

import { Card } from "./Card";
import { layout } from "./layout";
import { Text } from "./Text";

export interface Figure {
  label: string;
  value: string;
  unit?: string;
}

/** A card of big figures with small grey units. A compact one fits a footer. */
export function Figures({ figures, compact }: { figures: Figure[]; compact?: boolean }) {
  return (
    <Card role="status" style={[layout.wrap, compact && styles.compact]}>
      {figures.map(({ label, value, unit }) => (
        <View key={label} style={styles.figure}>
          <Text type="unit" tone="secondary">
            {label}
          </Text>
          <Text type={compact ? "heading" : "figure"}>
            {value}
            {unit ? <Text type="unit" tone="secondary">{` ${unit}`}</Text> : null}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  compact: { paddingVertical: SPACE.sm },
  figure: { flexGrow: 1, flexShrink: 1, alignItems: "center" },
});

import { StyleSheet, View } from "react-native";

import { Text } from "@/components/Text";
import { SPACE } from "@/constants/theme";
import { useColors } from "@/contexts/AppearanceContext";
import type { Fact } from "@/lib/diary/facts";

export function FactList({ facts }: { facts: Fact[] }) {
  const colors = useColors();
  if (facts.length === 0) return null;
  return (
    <View role="list">
      {facts.map(({ label, value }, index) => (
        <View key={index} role="listitem" style={[styles.fact, { borderColor: colors.chip }]}>
          <Text tone="secondary" style={styles.label}>
            {label}
          </Text>
          <Text type="strong" style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACE.lg,
    paddingVertical: SPACE.md,
    borderBottomWidth: 1,
  },
  label: { maxWidth: "100%" },
  value: { flexGrow: 1, maxWidth: "100%", textAlign: "right" },
});

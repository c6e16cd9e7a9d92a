import { StyleSheet, View, type ViewProps } from "react-native";

import { RADIUS, SPACE } from "@/constants/theme";
import { useColors } from "@/contexts/AppearanceContext";

export function Card({ style, ...rest }: ViewProps) {
  const colors = useColors();
  return <View {...rest} style={[styles.card, { backgroundColor: colors.slab }, style]} />;
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md, padding: SPACE.lg, borderRadius: RADIUS.card },
});

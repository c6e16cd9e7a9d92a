import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/theme";

import { layout } from "./layout";
import { Text } from "./Text";

export function Caption({ children }: { children: string }) {
  return (
    <Text role="heading" type="unit" tone="secondary" style={styles.caption}>
      {children}
    </Text>
  );
}

export function Section({ caption, children }: PropsWithChildren<{ caption: string }>) {
  return (
    <View style={layout.rows}>
      <Caption>{caption}</Caption>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { paddingTop: SPACE.sm, textTransform: "uppercase", letterSpacing: 0.8 },
});

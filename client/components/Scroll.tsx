import type { PropsWithChildren } from "react";
import { FlatList, type FlatListProps, ScrollView, StyleSheet } from "react-native";

import { SPACE } from "@/constants/theme";

import { layout } from "./layout";

export function Scroll({ children }: PropsWithChildren) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.column, styles.content, styles.spaced]}
    >
      {children}
    </ScrollView>
  );
}

/** Draws only the rows near the screen, so a list may be of any length. */
export function List<Item>({ contentContainerStyle, ...rest }: FlatListProps<Item>) {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      maxToRenderPerBatch={5}
      windowSize={5}
      {...rest}
      contentContainerStyle={[layout.column, layout.rows, styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: SPACE.xs, paddingBottom: SPACE.lg },
  spaced: { gap: SPACE.lg },
});

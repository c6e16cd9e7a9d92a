import { StyleSheet } from "react-native";

import { SIZE, SPACE } from "@/constants/theme";

/** Arrangements that many parts share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  centre: { alignItems: "center", justifyContent: "center" },
  centreText: { textAlign: "center" },
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  wrap: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  /** Inputs side by side; each child takes `fill`. */
  pair: { flexDirection: "row", gap: SPACE.md },
  rows: { gap: SPACE.sm },
  column: {
    width: "100%",
    maxWidth: SIZE.content,
    alignSelf: "center",
    paddingHorizontal: SPACE.lg,
  },
});

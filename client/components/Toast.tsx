import { StyleSheet, View } from "react-native";
import { Snackbar } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADIUS, SPACE } from "@/constants/theme";

import { Text } from "./Text";

const readingTime = (text: string) => 2000 + 50 * text.length;

/** Stands at the top and lets taps through, so it never holds up the next entry. */
export function Toast({ text, onDone }: { text: string; onDone(): void }) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[StyleSheet.absoluteFill, styles.untouchable]}>
      <Snackbar
        visible
        duration={readingTime(text)}
        onDismiss={onDone}
        elevation={0}
        wrapperStyle={[styles.place, { top }]}
        style={[styles.toast, styles.untouchable]}
      >
        <Text type="label" tone="page">
          {text}
        </Text>
      </Snackbar>
    </View>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: "none" },
  place: { bottom: "auto", maxWidth: 480, alignSelf: "center" },
  toast: { marginVertical: SPACE.xs, borderRadius: RADIUS.row },
});

import { useEffect } from "react";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { Dialog, Snackbar } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { RADIUS, SPACE } from "@/constants/theme";
import { useColors, useWording } from "@/contexts/AppearanceContext";
import { useRuntime } from "@/contexts/RuntimeContext";

import { Button } from "./Button";
import { layout } from "./layout";
import { Text } from "./Text";

const readingTime = (text: string) => 2000 + 50 * text.length;

/** Stands at the top and lets taps through, so it never holds up the next entry. */
export function Toast() {
  const { messages } = useRuntime();
  const toast = useStore(messages, (state) => state.toast);
  const { top } = useSafeAreaInsets();
  if (!toast) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.untouchable]}>
      <Snackbar
        key={toast.serial}
        visible
        duration={readingTime(toast.text)}
        onDismiss={messages.hideToast}
        elevation={0}
        wrapperStyle={[styles.toastPlace, { top }]}
        style={[styles.toast, styles.untouchable]}
      >
        <Text type="label" tone="page">
          {toast.text}
        </Text>
      </Snackbar>
    </View>
  );
}

export function QuestionDialog() {
  const { t } = useWording();
  const colors = useColors();
  const question = useStore(useRuntime().messages, (state) => state.question);
  useEffect(() => {
    if (question) Keyboard.dismiss();
  }, [question]);
  if (!question) return null;

  const { title, message, confirm, cancel, destructive, answer } = question;
  return (
    <Dialog
      visible
      onDismiss={() => answer(false)}
      style={[styles.dialog, { backgroundColor: colors.slab }]}
    >
      <View role="alertdialog" aria-modal aria-label={title} style={styles.question}>
        <Text role="heading" type="heading">
          {title}
        </Text>
        <ScrollView>
          <Text tone="secondary">{message}</Text>
        </ScrollView>
        <View style={[layout.wrap, styles.answers]}>
          <Button
            kind="quiet"
            label={cancel ?? t(confirm ? "common.cancel" : "common.close")}
            onPress={() => answer(false)}
          />
          {confirm ? (
            <Button
              kind={destructive ? "danger" : "primary"}
              label={confirm}
              onPress={() => answer(true)}
            />
          ) : null}
        </View>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: "none" },
  toastPlace: { bottom: "auto", maxWidth: 480, alignSelf: "center" },
  toast: { marginVertical: SPACE.xs, borderRadius: RADIUS.row },
  dialog: {
    width: "88%",
    maxWidth: 440,
    maxHeight: "90%",
    alignSelf: "center",
    borderRadius: RADIUS.tile,
  },
  question: { flexShrink: 1, gap: SPACE.md, paddingHorizontal: SPACE.xl, paddingBottom: SPACE.lg },
  answers: { justifyContent: "flex-end" },
});

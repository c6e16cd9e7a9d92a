import { useEffect } from "react";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { Dialog } from "react-native-paper";

import { RADIUS, SPACE } from "@/constants/theme";
import { useColors, useWording } from "@/contexts/AppearanceContext";
import type { OpenQuestion } from "@/store/messageStore";

import { Button } from "./Button";
import { layout } from "./layout";
import { Text } from "./Text";

export function QuestionDialog({
  title,
  message,
  confirm,
  cancel,
  destructive,
  answer,
}: OpenQuestion) {
  const { t } = useWording();
  const colors = useColors();
  useEffect(() => Keyboard.dismiss(), []);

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

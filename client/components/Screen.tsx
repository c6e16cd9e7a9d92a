import type { PropsWithChildren, ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SIZE, SPACE } from "@/constants/theme";
import { useColors, useWording } from "@/contexts/AppearanceContext";

import { IconButton } from "./IconButton";
import { layout } from "./layout";
import { Text } from "./Text";

export interface ScreenFrame extends PropsWithChildren {
  title?: string;
  onBack?(): void;
  onClose?(): void;
  /** Stands at the end of the header. */
  corner?: ReactNode;
  /** Stays in view, above the keyboard too. */
  footer?: ReactNode;
  /** A tab has a larger title, and its tab bar already clears the home bar. */
  isTab?: boolean;
}

/** The header is inside the keyboard-avoiding view, which therefore needs no offset for it. */
export function Screen({ title, onBack, onClose, corner, footer, isTab, children }: ScreenFrame) {
  const { t } = useWording();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const leave = onBack ?? onClose;
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTab ? 0 : insets.bottom,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[layout.fill, { backgroundColor: colors.page }]}
    >
      <View style={[layout.fill, safeArea]}>
        {title ? (
          <View style={[layout.column, layout.row, styles.header, leave && styles.withButton]}>
            {leave && (
              <IconButton
                icon={onBack ? "arrow-left" : "close"}
                label={t(onBack ? "common.back" : "common.close")}
                onPress={() => leave()}
              />
            )}
            <Text role="heading" type={isTab ? "title" : "heading"} style={layout.fill}>
              {title}
            </Text>
            {corner}
          </View>
        ) : null}
        <View style={layout.fill}>{children}</View>
        {footer ? <Footer>{footer}</Footer> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

export function Footer({ children }: PropsWithChildren) {
  return <View style={[layout.column, layout.rows, styles.footer]}>{children}</View>;
}

const styles = StyleSheet.create({
  header: { minHeight: SIZE.menuRow },
  withButton: { paddingLeft: SPACE.xs },
  footer: { paddingTop: SPACE.sm, paddingBottom: SPACE.md },
});

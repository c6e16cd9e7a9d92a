import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { Button, type ButtonProps } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { layout } from "@/components/layout";
import { Footer } from "@/components/Screen";
import { Text } from "@/components/Text";
import { RADIUS, SIZE, SPACE } from "@/constants/theme";
import { useColors, useWording } from "@/contexts/AppearanceContext";

export function StepDots({ step }: { step: number }) {
  const { t } = useWording();
  const colors = useColors();
  return (
    <View accessible role="img" aria-label={t("entry.step", { step })} style={layout.row}>
      {[1, 2, 3].map((dot) => (
        <View
          key={dot}
          style={[
            styles.dot,
            dot === step && styles.current,
            { backgroundColor: dot <= step ? colors.accent : colors.chip },
          ]}
        />
      ))}
    </View>
  );
}

export function StepTitle({ children }: { children: string }) {
  return (
    <Text role="heading" type="title">
      {children}
    </Text>
  );
}

export function StepFooter({
  onBack,
  children,
  ...pill
}: PropsWithChildren<ButtonProps & { onBack?(): void }>) {
  const { t } = useWording();
  return (
    <Footer>
      {children}
      <View style={layout.pair}>
        {onBack && (
          <IconButton
            icon="arrow-left"
            label={t("common.back")}
            size={SIZE.button}
            ground="chip"
            onPress={onBack}
          />
        )}
        <Button {...pill} style={layout.fill} />
      </View>
    </Footer>
  );
}

const styles = StyleSheet.create({
  dot: { width: SPACE.sm, height: SPACE.sm, borderRadius: RADIUS.round },
  current: { width: SPACE.xl },
});

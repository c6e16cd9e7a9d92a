import { View } from "react-native";

import { Icon } from "./Icon";
import { layout } from "./layout";
import { Text } from "./Text";

const ICONS = {
  error: "alert-circle-outline",
  notice: "alert-outline",
  accent: "check-circle-outline",
} as const;

export function Notice({ text, tone = "notice" }: { text: string; tone?: keyof typeof ICONS }) {
  return (
    <View role={tone === "accent" ? undefined : "alert"} aria-live="polite" style={layout.row}>
      <Icon name={ICONS[tone]} size={20} tone={tone} />
      <Text type="note" tone={tone} style={layout.fill}>
        {text}
      </Text>
    </View>
  );
}

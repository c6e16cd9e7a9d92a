import { View } from "react-native";

import { Icon } from "./Icon";
import { layout } from "./layout";
import { Text } from "./Text";

const ICONS = {
  error: "alert-circle-outline",
  notice: "alert-outline",
  accent: "check-circle-outline",
} as const;

interface Props {
  text: string;
  tone?: keyof typeof ICONS;
  numberOfLines?: number;
}

export function Notice({ text, tone = "notice", numberOfLines }: Props) {
  return (
    <View role={tone === "accent" ? undefined : "alert"} aria-live="polite" style={layout.row}>
      <Icon name={ICONS[tone]} size={20} tone={tone} />
      <Text numberOfLines={numberOfLines} type="note" tone={tone} style={layout.fill}>
        {text}
      </Text>
    </View>
  );
}

import { Text as NativeText, type TextProps } from "react-native";

import { type Palette, TYPE } from "@/constants/theme";
import { useColors } from "@/contexts/AppearanceContext";

interface Props extends TextProps {
  type?: keyof typeof TYPE;
  tone?: keyof Palette;
}

export function Text({ type = "body", tone = "text", style, ...rest }: Props) {
  const colors = useColors();
  return <NativeText {...rest} style={[TYPE[type], { color: colors[tone] }, style]} />;
}

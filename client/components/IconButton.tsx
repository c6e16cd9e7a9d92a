import type { PressableProps } from "react-native";

import { type Palette, RADIUS, SIZE } from "@/constants/theme";
import { useColors } from "@/contexts/AppearanceContext";

import { Icon, type IconName } from "./Icon";
import { layout } from "./layout";
import { Touchable } from "./Touchable";

interface Props extends Omit<PressableProps, "style"> {
  icon: IconName;
  label: string;
  size?: number;
  radius?: number;
  ground?: keyof Palette;
  tone?: keyof Palette;
}

export function IconButton({
  icon,
  label,
  size = SIZE.touch,
  radius = RADIUS.row,
  ground,
  tone = "text",
  ...rest
}: Props) {
  const colors = useColors();
  const square = { width: size, height: size, borderRadius: radius };
  return (
    <Touchable
      {...rest}
      aria-label={label}
      style={[layout.centre, square, ground && { backgroundColor: colors[ground] }]}
    >
      <Icon name={icon} size={size / 2} tone={tone} />
    </Touchable>
  );
}

import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

import type { Palette } from "@/constants/theme";
import { useColors } from "@/contexts/AppearanceContext";
import type { TreatmentType } from "@/lib/diary/treatment";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const TYPE_ICONS: Record<TreatmentType, IconName> = {
  ploughing: "shovel",
  cultivation: "tractor-variant",
  harrowing: "rake",
  sowing: "seed-outline",
  fertilization: "sack-outline",
  protection: "spray",
  liming: "grain",
  harvest: "barley",
  ploughingIn: "pitchfork",
  mowing: "grass",
  other: "dots-horizontal",
};

interface Props {
  name: IconName;
  size?: number;
  tone?: keyof Palette;
  /** For a ground that is not in the palette. */
  color?: string;
}

/** Always decoration: the control around it carries the name. */
export function Icon({ name, size = 24, tone = "accent", color }: Props) {
  const colors = useColors();
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={color ?? colors[tone]} />
  );
}

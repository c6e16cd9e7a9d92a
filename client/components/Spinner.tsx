import { ActivityIndicator } from "react-native";

import { useColors, useWording } from "@/contexts/AppearanceContext";

export function Spinner({ color }: { color?: string }) {
  const { t } = useWording();
  const colors = useColors();
  return <ActivityIndicator aria-label={t("common.working")} color={color ?? colors.accent} />;
}

import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SIZE } from "@/constants/theme";
import { useColors, useWording } from "@/contexts/AppearanceContext";
import { useCruise, useCruiseAdjuster } from "@/hooks/useCruise";
import { LIMITS, type SpeedSetting, STEP_KMH } from "@/lib/cruise/settings";

import { IconButton } from "./IconButton";
import { layout } from "./layout";
import { Text } from "./Text";

const HOLD_REPEAT_MS = 150;

/** Sets the target or the tolerance. Holding a button repeats it. */
export function SpeedStepper({ setting }: { setting: SpeedSetting }) {
  const { t, number } = useWording();
  const colors = useColors();
  const adjust = useCruiseAdjuster();
  const kmh = useCruise(({ settings }) => settings[setting]);
  const [held, setHeld] = useState<number>();
  const what = t(`speed.${setting}`);

  function step(change: number) {
    const next = kmh + change;
    if (next >= LIMITS[setting].min && next <= LIMITS[setting].max)
      void adjust({ [setting]: next });
  }

  const repeat = useEffectEvent(step);
  useEffect(() => {
    if (!held) return;
    const timer = setInterval(() => repeat(held), HOLD_REPEAT_MS);
    return () => clearInterval(timer);
  }, [held]);

  const button = (change: number) => (
    <IconButton
      icon={change > 0 ? "plus" : "minus"}
      label={t(change > 0 ? "speed.raise" : "speed.lower", { what })}
      size={SIZE.cab}
      ground="chip"
      onPress={() => step(change)}
      onLongPress={() => {
        step(change);
        setHeld(change);
      }}
      onPressOut={() => setHeld(undefined)}
    />
  );

  return (
    <View role="group" aria-label={what} style={[styles.stepper, { backgroundColor: colors.slab }]}>
      {button(-STEP_KMH)}
      <View aria-live="polite" style={[layout.fill, layout.centre]}>
        <Text type="unit" tone="secondary" maxFontSizeMultiplier={1.2}>
          {what}
        </Text>
        <Text type={setting === "targetKmh" ? "figure" : "title"} maxFontSizeMultiplier={1.1}>
          {setting === "toleranceKmh" && "± "}
          {number(kmh.toFixed(1))}
          <Text type="unit" tone="secondary">{` ${t("units.kmh")}`}</Text>
        </Text>
      </View>
      {button(STEP_KMH)}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center", borderRadius: RADIUS.row },
});

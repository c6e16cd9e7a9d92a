import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/Icon";
import { layout } from "@/components/layout";
import { Text } from "@/components/Text";
import { BAND, RADIUS, SPACE } from "@/constants/theme";
import { useWording } from "@/contexts/AppearanceContext";
import { useCruise } from "@/hooks/useCruise";
import { type Zone, zoneOf } from "@/lib/cruise/cruise";

/** An arrow points the way that the speed should go. */
const LOOKS: Record<Zone, { color: string; icon: IconName }> = {
  searching: { color: BAND.neutral, icon: "crosshairs" },
  weak: { color: BAND.neutral, icon: "crosshairs-question" },
  stopped: { color: BAND.neutral, icon: "pause" },
  slow: { color: BAND.slow, icon: "arrow-up-bold" },
  inBand: { color: BAND.inBand, icon: "arrow-right-bold" },
  fast: { color: BAND.fast, icon: "arrow-down-bold" },
};

/** The only part of the app that is drawn again on a fix. */
export function Readout() {
  const { t, number } = useWording();
  const { speedKmh, accuracyM } = useCruise((state) => state.reading) ?? {};
  const zone = useCruise(({ reading, settings }) => zoneOf(reading, settings));
  const { color, icon } = LOOKS[zone];
  // A fourth digit would not fit, and no field work is done at 100 km/h.
  const figure = speedKmh === undefined ? "–" : number(speedKmh.toFixed(speedKmh < 100 ? 1 : 0));

  return (
    <View
      role="group"
      aria-label={t("speed.readout")}
      style={[styles.band, { backgroundColor: color }]}
    >
      <Text type="label" maxFontSizeMultiplier={1.2} style={styles.ink}>
        {accuracyM ? t("speed.accuracy", { metres: Math.ceil(accuracyM) }) : t("speed.noFix")}
      </Text>
      <View style={layout.centre}>
        <Text type="speed" allowFontScaling={false} style={[styles.ink, styles.figure]}>
          {figure}
        </Text>
        <Text type="heading" allowFontScaling={false} style={[styles.ink, styles.unit]}>
          {t("units.kmh")}
        </Text>
      </View>
      <View aria-live="polite" style={layout.row}>
        <Icon name={icon} size={32} color={BAND.text} />
        <Text type="title" maxFontSizeMultiplier={1.2} style={styles.ink}>
          {t(`speed.zones.${zone}`)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    flex: 1,
    alignItems: "center",
    justifyContent: "space-evenly",
    minHeight: 216,
    borderRadius: RADIUS.card,
  },
  ink: { color: BAND.text },
  figure: { fontVariant: ["tabular-nums"] },
  unit: { marginTop: SPACE.xs },
});

import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Icon, TYPE_ICONS } from "@/components/Icon";
import { layout } from "@/components/layout";
import { Scroll } from "@/components/Scroll";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { RADIUS, SPACE } from "@/constants/theme";
import { useColors, useWording } from "@/contexts/AppearanceContext";
import { TREATMENT_TYPES } from "@/lib/diary/treatment";
import { chooseType } from "@/lib/entry/autofill";

import { StepFooter, StepTitle } from "./StepFrame";
import type { StepProps } from "./useEntry";

/** Holds "Wapnowanie" on one line. Larger system text makes fewer, wider tiles. */
const NARROWEST_TILE = 100;

type Props = StepProps & Record<"onBack" | "onChosen" | "onNext", () => void>;

export function TypeStep({ entry, onBack, onChosen, onNext }: Props) {
  const { t } = useWording();
  const colors = useColors();
  const minWidth = NARROWEST_TILE * useWindowDimensions().fontScale;
  const chosen = entry.form.getValues("type");

  return (
    <>
      <Scroll>
        <StepTitle>{t("entry.whichType")}</StepTitle>
        <View style={styles.grid}>
          {TREATMENT_TYPES.map((type) => {
            const isChosen = type === chosen;
            return (
              <Touchable
                key={type}
                onPress={() => {
                  entry.apply(chooseType(type));
                  onChosen();
                }}
                style={[
                  layout.centre,
                  styles.tile,
                  { minWidth, backgroundColor: isChosen ? colors.accent : colors.slab },
                ]}
              >
                <Icon name={TYPE_ICONS[type]} size={32} tone={isChosen ? "onAccent" : "accent"} />
                <Text type="label" tone={isChosen ? "onAccent" : "text"} style={layout.centreText}>
                  {t(type === "ploughingIn" ? "entry.ploughingInTile" : `types.${type}`)}
                </Text>
              </Touchable>
            );
          })}
          <View style={[styles.lastPlace, { minWidth }]} />
        </View>
      </Scroll>
      <StepFooter label={t("common.next")} disabled={!chosen} onPress={onNext} onBack={onBack} />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.md },
  tile: {
    flexBasis: "30%",
    flexGrow: 1,
    minHeight: 96,
    gap: SPACE.xs,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.tile,
  },
  lastPlace: { flexBasis: "30%", flexGrow: 1 },
});

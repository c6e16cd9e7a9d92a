import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/Icon";
import { layout } from "@/components/layout";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { RADIUS, SIZE, SPACE } from "@/constants/theme";
import { useColors, useWording } from "@/contexts/AppearanceContext";
import { useCruise } from "@/hooks/useCruise";
import { useIsSideways } from "@/hooks/useIsSideways";
import type { TabParams } from "@/types/navigation";

const ICONS: Record<keyof TabParams, IconName> = {
  Journal: "notebook-outline",
  Speed: "speedometer",
  Reports: "file-document-outline",
  Farm: "home-silo-outline",
};

function SessionBanner({ onPress }: { onPress(): void }) {
  const { t, amount } = useWording();
  const colors = useColors();
  const target = useCruise(({ session, settings }) => session === "running" && settings.targetKmh);
  if (!target) return null;
  return (
    <Touchable
      onPress={onPress}
      style={[layout.row, styles.banner, { backgroundColor: colors.accent }]}
    >
      <Icon name="speedometer" tone="onAccent" />
      <Text type="label" tone="onAccent" style={layout.shrink}>
        {t("speed.running")} · {amount(target, "kmh")}
      </Text>
    </Touchable>
  );
}

/** Tabs take the width that their labels need: "Gospodarstwo" does not fit a quarter of 360 dp. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useWording();
  const colors = useColors();
  const isSideways = useIsSideways();
  const names = state.routeNames as (keyof TabParams)[];
  const current = names[state.index];
  const safeArea = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <>
      {current !== "Speed" && <SessionBanner onPress={() => navigation.navigate("Speed")} />}
      <View role="tablist" style={[styles.bar, safeArea, { borderColor: colors.chip }]}>
        {names.map((name) => {
          const isCurrent = name === current;
          const tone = isCurrent ? "accent" : "secondary";
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isCurrent}
              onPress={() => navigation.navigate(name)}
              style={[layout.centre, styles.tab, isSideways && styles.lowTab]}
            >
              <View
                style={[styles.pill, { backgroundColor: isCurrent ? colors.chip : colors.page }]}
              >
                <Icon name={ICONS[name]} tone={tone} />
              </View>
              <Text type="unit" tone={tone} maxFontSizeMultiplier={1.2}>
                {t(`tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: SIZE.touch, justifyContent: "center", paddingHorizontal: SPACE.lg },
  bar: { flexDirection: "row", borderTopWidth: 1 },
  tab: { flexGrow: 1, minHeight: SIZE.cab, gap: 2 },
  lowTab: { flexDirection: "row", minHeight: SIZE.touch, gap: SPACE.xs },
  pill: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs, borderRadius: RADIUS.round },
});

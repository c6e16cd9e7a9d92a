import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { layout } from "@/components/layout";
import { Screen } from "@/components/Screen";
import { Scroll } from "@/components/Scroll";
import { SpeedStepper } from "@/components/SpeedStepper";
import { SPACE } from "@/constants/theme";
import { useWording } from "@/contexts/AppearanceContext";
import { useRuntime } from "@/contexts/RuntimeContext";
import { useCruise } from "@/hooks/useCruise";
import { useIsSideways } from "@/hooks/useIsSideways";

import { Readout } from "./Readout";
import { SessionButtons } from "./SessionButtons";
import { SessionNotes } from "./SessionNotes";

export default function SpeedScreen() {
  const { t } = useWording();
  const { cruiseStore } = useRuntime();
  const access = useCruise((state) => state.access);
  const isRunning = useCruise(({ session }) => session === "running");
  const isSideways = useIsSideways();

  useFocusEffect(
    useCallback(() => {
      void cruiseStore.setTabOpen(true);
      return () => void cruiseStore.setTabOpen(false);
    }, [cruiseStore]),
  );

  if (access && access !== "granted") {
    return (
      <Screen isTab title={t("tabs.Speed")} footer={isRunning && <SessionButtons />}>
        <Scroll>
          <EmptyState
            icon={access === "unasked" ? "crosshairs-gps" : "crosshairs-off"}
            title={t(`speed.access.${access}.title`)}
            message={t(`speed.access.${access}.message`)}
          >
            <Button
              large
              label={t(`speed.access.${access}.action`)}
              onPress={cruiseStore.mendAccess}
            />
          </EmptyState>
        </Scroll>
      </Screen>
    );
  }

  return (
    <Screen isTab>
      <View style={[layout.column, styles.cab, isSideways && styles.sideways]}>
        <Readout />
        <View style={[layout.rows, layout.shrink, isSideways && styles.besideReadout]}>
          <ScrollView contentContainerStyle={layout.rows} style={styles.notes}>
            <SessionNotes />
          </ScrollView>
          <SpeedStepper setting="targetKmh" />
          <SpeedStepper setting="toleranceKmh" />
          <SessionButtons />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cab: { flex: 1, gap: SPACE.sm, paddingVertical: SPACE.sm },
  sideways: { flexDirection: "row" },
  besideReadout: { flex: 1, justifyContent: "center" },
  notes: { flexGrow: 0 },
});

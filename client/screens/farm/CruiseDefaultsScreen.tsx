import { SwitchRow } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { Scroll } from "@/components/Scroll";
import { SpeedStepper } from "@/components/SpeedStepper";
import { Text } from "@/components/Text";
import { useWording } from "@/contexts/AppearanceContext";
import { useCruise, useCruiseAdjuster } from "@/hooks/useCruise";
import type { ScreenProps } from "@/types/navigation";

export default function CruiseDefaultsScreen({ navigation }: ScreenProps<"CruiseDefaults">) {
  const { t } = useWording();
  const adjust = useCruiseAdjuster();
  const soundOn = useCruise(({ settings }) => settings.soundOn);
  return (
    <Screen title={t("farm.cruise")} onBack={navigation.goBack}>
      <Scroll>
        <SpeedStepper setting="targetKmh" />
        <SpeedStepper setting="toleranceKmh" />
        <SwitchRow
          title={t("speed.sound")}
          checked={soundOn}
          onPress={() => adjust({ soundOn: !soundOn })}
        />
        <Text tone="secondary">{t("speed.cuesHint")}</Text>
      </Scroll>
    </Screen>
  );
}

import { View } from "react-native";

import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { layout } from "@/components/layout";
import { SIZE } from "@/constants/theme";
import { useWording } from "@/contexts/AppearanceContext";
import { useRuntime } from "@/contexts/RuntimeContext";
import { useCooldown } from "@/hooks/useCooldown";
import { useCruise, useCruiseAdjuster } from "@/hooks/useCruise";

export function SessionButtons() {
  const { t } = useWording();
  const { cruiseStore } = useRuntime();
  const adjust = useCruiseAdjuster();
  const isRunning = useCruise(({ session }) => session === "running");
  const soundOn = useCruise(({ settings }) => settings.soundOn);
  const [justPressed, coolDown] = useCooldown();

  function startOrStop() {
    coolDown();
    return isRunning
      ? cruiseStore.stop()
      : cruiseStore.start({ title: t("speed.running"), body: t("speed.notificationBody") });
  }

  return (
    <View style={layout.row}>
      <IconButton
        role="switch"
        aria-checked={soundOn}
        icon={soundOn ? "volume-high" : "volume-off"}
        label={t("speed.sound")}
        size={SIZE.cab}
        ground="chip"
        tone={soundOn ? "accent" : "error"}
        onPress={() => adjust({ soundOn: !soundOn })}
      />
      <Button
        large
        icon={isRunning ? "stop" : "play"}
        label={t(isRunning ? "speed.stop" : "speed.start")}
        disabled={justPressed}
        onPress={startOrStop}
        style={layout.fill}
      />
    </View>
  );
}

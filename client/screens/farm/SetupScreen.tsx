import { Image, StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { layout } from "@/components/layout";
import { Screen } from "@/components/Screen";
import { Scroll } from "@/components/Scroll";
import { Text } from "@/components/Text";
import { RADIUS, SIZE, SPACE } from "@/constants/theme";
import { useWording } from "@/contexts/AppearanceContext";
import { useBackup } from "@/hooks/useBackup";

import { FarmInputs } from "./FarmInputs";
import { SaveButton } from "./FormScreen";
import { useFarmForm } from "./useFarmForm";
import icon from "../../../assets/images/icon.png";

export default function SetupScreen() {
  const { t } = useWording();
  const editor = useFarmForm();
  const backup = useBackup();

  return (
    <Screen footer={<SaveButton editor={editor} />}>
      <Scroll>
        <View style={styles.brand}>
          <Image aria-hidden source={icon} style={styles.icon} />
          <View style={layout.fill}>
            <Text role="heading" type="figure">
              Miedza
            </Text>
            <Text tone="secondary">{t("common.tagline")}</Text>
          </View>
        </View>
        <Text>{t("farm.setupIntro")}</Text>
        <FarmInputs control={editor.form.control} />
        <Button
          kind="quiet"
          icon="backup-restore"
          label={t("backup.restore")}
          busy={backup.isBusy}
          onPress={backup.restore}
        />
      </Scroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: "row", alignItems: "center", gap: SPACE.lg, paddingTop: SPACE.xl },
  icon: { width: SIZE.cab, height: SIZE.cab, borderRadius: RADIUS.row },
});

import { useNavigation } from "@react-navigation/native";

import { layout } from "@/components/layout";
import { MenuRow } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { Scroll } from "@/components/Scroll";
import { Section } from "@/components/Section";
import { Spinner } from "@/components/Spinner";
import { Text } from "@/components/Text";
import { SUPPORT_ADDRESS } from "@/constants/support";
import { useWording } from "@/contexts/AppearanceContext";
import { useRuntime } from "@/contexts/RuntimeContext";
import { useBackup } from "@/hooks/useBackup";
import { useDiaryWhenShown } from "@/hooks/useDiary";
import { dayOf, formatDay } from "@/lib/diary/days";
import { joinParts } from "@/lib/diary/describe";
import type { Catalogue, Navigation } from "@/types/navigation";

import { CATALOGUES } from "./catalogues";
import { LanguageRow } from "./LanguageRow";
import { version } from "../../../package.json";

export default function FarmScreen() {
  const { t, amount, number } = useWording();
  const navigation = useNavigation<Navigation>();
  const { services, messages } = useRuntime();
  const { farm, settings } = useDiaryWhenShown();
  const { cruise, lastBackupAt } = settings;
  const backup = useBackup();
  const appName = t("farm.version", { version });

  const contactSupport = () =>
    services.mail({ recipient: SUPPORT_ADDRESS, subject: appName }).catch(() =>
      messages.ask({
        title: t("farm.support"),
        message: t("farm.noMail", { address: SUPPORT_ADDRESS }),
      }),
    );

  return (
    <Screen isTab title={t("tabs.Farm")} corner={backup.isBusy && <Spinner />}>
      <Scroll>
        <MenuRow
          icon="home-silo-outline"
          title={t("farm.profile")}
          detail={
            farm &&
            joinParts([
              farm.name,
              amount(farm.areaHa, "ha"),
              amount(farm.livestockUnits, "livestock"),
            ])
          }
          onPress={() => navigation.navigate("Profile")}
        />
        <Section caption={t("farm.lists")}>
          {(Object.keys(CATALOGUES) as Catalogue[]).map((catalogue) => (
            <MenuRow
              key={catalogue}
              icon={CATALOGUES[catalogue].icon}
              title={t(`farm.${catalogue}.title`)}
              onPress={() => navigation.navigate("Catalogue", { catalogue })}
            />
          ))}
        </Section>
        <Section caption={t("backup.title")}>
          <MenuRow
            icon="content-save-outline"
            title={t("backup.save")}
            detail={
              lastBackupAt
                ? t("backup.last", { date: formatDay(dayOf(lastBackupAt)) })
                : t("backup.never")
            }
            onPress={backup.save}
          />
          <MenuRow icon="backup-restore" title={t("backup.restore")} onPress={backup.restore} />
        </Section>
        <Section caption={t("farm.app")}>
          <MenuRow
            icon="speedometer"
            title={t("farm.cruise")}
            detail={`${number(cruise.targetKmh)} ± ${amount(cruise.toleranceKmh, "kmh")}`}
            onPress={() => navigation.navigate("CruiseDefaults")}
          />
          <LanguageRow chosen={settings.language} />
          <MenuRow icon="email-outline" title={t("farm.support")} onPress={contactSupport} />
        </Section>
        <Text type="note" tone="secondary" style={layout.centreText}>
          {appName}
        </Text>
      </Scroll>
    </Screen>
  );
}

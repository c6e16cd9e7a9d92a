import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { layout } from "@/components/layout";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { useWording } from "@/contexts/AppearanceContext";
import { useRuntime } from "@/contexts/RuntimeContext";
import { useDiary } from "@/hooks/useDiary";
import { dayOf } from "@/lib/diary/days";
import { renderJournal } from "@/lib/reports/render";
import type { ScreenProps } from "@/types/navigation";

import { useExport } from "./useExport";

export default function PreviewScreen({
  route: { params: request },
  navigation,
}: ScreenProps<"Preview">) {
  const { t, language } = useWording();
  const { Pages } = useRuntime().services;
  const diary = useDiary();
  const { isBusy, pagesInHand, share, print, mail } = useExport(diary, request);
  const [printout] = useState(() =>
    renderJournal(diary, request, { language, today: dayOf(new Date()) }),
  );
  const title = t(`reports.titles.${request.journal}`);
  const beside = { kind: "secondary", disabled: isBusy, style: styles.button } as const;

  return (
    <Screen
      title={title}
      onBack={navigation.goBack}
      footer={
        printout && (
          <>
            {pagesInHand > 0 && (
              <Text
                role="status"
                aria-live="polite"
                type="note"
                tone="secondary"
                style={layout.centreText}
              >
                {t("reports.preparing", { count: pagesInHand })}
              </Text>
            )}
            <View style={layout.wrap}>
              <Button
                {...beside}
                icon="printer-outline"
                label={t("reports.print")}
                onPress={print}
              />
              <Button {...beside} icon="email-outline" label={t("reports.mail")} onPress={mail} />

              <Button
                icon="share-variant-outline"
                label={t("reports.share")}
                busy={isBusy}
                onPress={share}
                style={styles.button}
              />
            </View>
          </>
        )
      }
    >
      {printout ? (
        <Pages html={printout.html} title={title} />
      ) : (
        <EmptyState
          icon="file-document-outline"
          title={t("reports.emptyTitle")}
          message={t("reports.emptyMessage")}
        />
      )}
    </Screen>
  );
}

// Two to a row on an upright phone, and all three on one held sideways.
const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: 150 } });

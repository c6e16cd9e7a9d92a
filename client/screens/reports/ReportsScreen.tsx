import { useNavigation } from "@react-navigation/native";
import { memo, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { EmptyState } from "@/components/EmptyState";
import { layout } from "@/components/layout";
import { SwitchRow } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { Scroll } from "@/components/Scroll";
import { useWording } from "@/contexts/AppearanceContext";
import { useDiaryWhenShown } from "@/hooks/useDiary";
import { dayOf } from "@/lib/diary/days";
import type { Diary } from "@/lib/diary/diary";
import type { Period } from "@/lib/diary/periods";
import { overviewOf } from "@/lib/reports/overview";
import { latestSeason } from "@/lib/reports/selection";
import type { Navigation } from "@/types/navigation";
import { type Journal, JOURNALS } from "@/types/reports";

import { Checklist } from "./Checklist";
import { FieldsBox } from "./FieldsBox";
import { NitrogenBars } from "./NitrogenBars";
import { PeriodBox } from "./PeriodBox";
import { Totals } from "./Totals";
import { useExport } from "./useExport";

const Reports = memo(function Reports({ diary }: { diary: Diary }) {
  const { t } = useWording();
  const navigation = useNavigation<Navigation>();
  const [journal, setJournal] = useState<Journal>("nitrogen");
  const [period, setPeriod] = useState<Period>();
  const [fieldIds, setFieldIds] = useState<string[]>();
  const [ownCopy, setOwnCopy] = useState(false);

  const scope = useMemo(
    () => ({ ...(period ?? latestSeason(diary, journal, dayOf(new Date()))), fieldIds, journal }),
    [diary, journal, period, fieldIds],
  );
  const overview = useMemo(() => overviewOf(diary, scope), [diary, scope]);
  const exporter = useExport(diary, scope);
  const hasRows = overview.rowCount > 0;

  return (
    <Screen
      isTab
      title={t("tabs.Reports")}
      footer={
        hasRows && (
          <Button
            icon="file-eye-outline"
            label={t("reports.preview")}
            onPress={() => navigation.navigate("Preview", { ...scope, ownCopy })}
          />
        )
      }
    >
      <Scroll>
        <View role="radiogroup" aria-label={t("reports.journal")} style={layout.wrap}>
          {JOURNALS.map((each) => (
            <Chip
              key={each}
              kind="radio"
              label={t(`reports.journals.${each}`)}
              selected={each === journal}
              onPress={() => setJournal(each)}
              style={styles.segment}
            />
          ))}
        </View>
        <PeriodBox diary={diary} period={scope} onChange={setPeriod} />
        <FieldsBox diary={diary} fieldIds={fieldIds} onChange={setFieldIds} />
        {hasRows ? (
          <>
            <Totals diary={diary} journal={journal} overview={overview} />
            {overview.queries && <Checklist diary={diary} queries={overview.queries} />}
            {overview.nitrogen && <NitrogenBars rows={overview.nitrogen} />}
            {journal !== "nitrogen" && (
              <SwitchRow
                title={t("reports.ownCopy")}
                detail={t("reports.ownCopyHint")}
                checked={ownCopy}
                onPress={() => setOwnCopy(!ownCopy)}
              />
            )}
            {journal === "protection" && (
              <Button
                kind="secondary"
                icon="file-table-outline"
                label={t("reports.csv")}
                busy={exporter.isBusy}
                onPress={exporter.shareCsv}
              />
            )}
          </>
        ) : (
          <EmptyState
            icon="file-document-outline"
            title={t("reports.emptyTitle")}
            message={t("reports.emptyMessage")}
          />
        )}
      </Scroll>
    </Screen>
  );
});

export default function ReportsScreen() {
  return <Reports diary={useDiaryWhenShown()} />;
}

const styles = StyleSheet.create({ segment: { flexGrow: 1 } });

import { View } from "react-native";

import { type Figure, Figures } from "@/components/Figures";
import { layout } from "@/components/layout";
import { Text } from "@/components/Text";
import { useWording } from "@/contexts/AppearanceContext";
import { dayOf, formatDay } from "@/lib/diary/days";
import type { Diary } from "@/lib/diary/diary";
import { totalKg } from "@/lib/reports/nitrogenRows";
import type { Overview } from "@/lib/reports/overview";
import type { Journal } from "@/types/reports";

interface Props {
  diary: Diary;
  journal: Journal;
  overview: Overview;
}

export function Totals({ diary, journal, overview }: Props) {
  const { t, nitrogen } = useWording();
  const figures: Figure[] = [{ label: t("reports.rows"), value: String(overview.rowCount) }];
  if (overview.nitrogen) {
    const value = nitrogen(totalKg(overview.nitrogen), { isAboveZero: true });
    figures.push({ label: t("labels.nitrogenTotal"), value, unit: t("units.kgN") });
  }
  const lastExport = diary.exports
    .filter((entry) => entry.journal === journal)
    .map(({ createdAt }) => createdAt)
    .sort()
    .at(-1);

  return (
    <View style={layout.rows}>
      <Figures figures={figures} />
      <Text type="note" tone="secondary" style={layout.centreText}>
        {lastExport
          ? t("reports.lastExport", { date: formatDay(dayOf(lastExport)) })
          : t("reports.neverExported")}
      </Text>
    </View>
  );
}

import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { layout } from "@/components/layout";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { RADIUS, SPACE } from "@/constants/theme";
import { useColors, useWording } from "@/contexts/AppearanceContext";
import { averagedOverField } from "@/lib/diary/nitrogen";
import { bySource, type NitrogenRow, rowsByField } from "@/lib/reports/nitrogenRows";

import { FirstFew } from "./FirstFew";

const SOURCES = [
  ["mineral", "accent"],
  ["natural", "natural"],
] as const;

type FieldTotal = ReturnType<typeof bySource> & { name: string };

function Bar({ total, longest }: { total: FieldTotal; longest: number }) {
  const { t, nitrogen } = useWording();
  const colors = useColors();
  const parts = SOURCES.flatMap(([source, tone]) => {
    const kg = total[source];
    return kg ? [{ source, kg, backgroundColor: colors[tone] }] : [];
  });
  return (
    <View role="group" aria-label={total.name} style={styles.field}>
      <View style={layout.row}>
        <Text type="label" style={layout.fill}>
          {total.name}
        </Text>
        <Text type="label">
          {nitrogen(total.together, { isAboveZero: true })} {t("units.kgNPerHa")}
        </Text>
      </View>
      <View style={[styles.track, { backgroundColor: colors.chip }]}>
        {parts.map(({ source, kg, backgroundColor }) => (
          <View
            key={source}
            style={{ backgroundColor, width: `${(100 * kg.toNumber()) / longest}%` }}
          />
        ))}
      </View>
      <View style={layout.wrap}>
        {parts.map(({ source, kg, backgroundColor }) => (
          <View key={source} style={layout.row}>
            <View style={[styles.key, { backgroundColor }]} />
            <Text type="note" tone="secondary">
              {t(`reports.${source}`)} {nitrogen(kg, { isAboveZero: true })}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

export function NitrogenBars({ rows }: { rows: NitrogenRow[] }) {
  const { t } = useWording();
  const totals = useMemo(
    () =>
      rowsByField(rows).map(([{ name }, own]) => ({ name, ...bySource(own, averagedOverField) })),
    [rows],
  );
  const longest = Math.max(1, ...totals.map(({ together }) => together.toNumber()));
  return (
    <Section caption={t("reports.perField")}>
      <FirstFew
        items={totals}
        render={(total, index) => <Bar key={index} total={total} longest={longest} />}
      />
      <Text type="note" tone="secondary">
        {t("reports.notJudged")}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs, paddingBottom: SPACE.sm },
  track: { flexDirection: "row", height: SPACE.md, borderRadius: RADIUS.round, overflow: "hidden" },
  key: { width: SPACE.sm, height: SPACE.sm, borderRadius: RADIUS.round },
});

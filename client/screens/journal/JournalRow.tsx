import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, TYPE_ICONS } from "@/components/Icon";
import { layout } from "@/components/layout";
import { Caption } from "@/components/Section";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { RADIUS, SIZE, SPACE } from "@/constants/theme";
import { useColors, useWording } from "@/contexts/AppearanceContext";
import { formatDay } from "@/lib/diary/days";
import { fieldNames, keyValueOf } from "@/lib/diary/describe";
import type { Field } from "@/lib/diary/field";
import type { Treatment } from "@/lib/diary/treatment";
import type { Navigation } from "@/types/navigation";

interface Props {
  treatment: Treatment;
  fields: Field[];
  opensMonth: boolean;
}

export const JournalRow = memo(function JournalRow({ treatment, fields, opensMonth }: Props) {
  const words = useWording();
  const colors = useColors();
  const navigation = useNavigation<Navigation>();
  const { id, type, date, lines } = treatment;
  const keyValue = keyValueOf(treatment, words);

  return (
    <View style={layout.rows}>
      {opensMonth && <Caption>{words.month(date)}</Caption>}
      <Touchable
        onPress={() => navigation.navigate("Treatment", { id })}
        style={[styles.row, { borderColor: colors.chip }]}
      >
        <View style={[layout.centre, styles.disc, { backgroundColor: colors.chip }]}>
          <Icon name={TYPE_ICONS[type]} />
        </View>
        <View style={layout.fill}>
          <View style={styles.headline}>
            <Text type="strong">{words.t(`types.${type}`)}</Text>
            {keyValue ? (
              <Text type="label" tone="accent">
                {keyValue}
              </Text>
            ) : null}
          </View>
          <Text type="note" tone="secondary" numberOfLines={2}>
            {formatDay(date)} · {fieldNames({ fields }, lines)}
          </Text>
        </View>
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    minHeight: 74,
    padding: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.row,
  },
  disc: { width: SIZE.disc, height: SIZE.disc, borderRadius: RADIUS.round },
  headline: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SPACE.sm,
  },
});

import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { layout } from "@/components/layout";
import { Screen } from "@/components/Screen";
import { List, Scroll } from "@/components/Scroll";
import { RADIUS, SIZE, SPACE } from "@/constants/theme";
import { useWording } from "@/contexts/AppearanceContext";
import { useDiary } from "@/hooks/useDiary";
import { opensMonth } from "@/lib/diary/journalList";
import type { Navigation } from "@/types/navigation";

import { DamageNotice } from "./DamageNotice";
import { Filters } from "./Filters";
import { JournalRow } from "./JournalRow";
import { useJournalFilter } from "./useJournalFilter";

export default function JournalScreen() {
  const { t } = useWording();
  const navigation = useNavigation<Navigation>();
  const diary = useDiary();
  const { treatments, fields } = diary;
  const { filter, shown, setFilter } = useJournalFilter(treatments);
  const add = () => navigation.navigate("Entry");

  if (treatments.length === 0) {
    return (
      <Screen isTab title={t("tabs.Journal")}>
        <Scroll>
          <DamageNotice />
          <EmptyState
            icon="notebook-outline"
            title={t("journal.emptyTitle")}
            message={t("journal.emptyMessage")}
          >
            <Button icon="plus" label={t("journal.add")} onPress={add} />
          </EmptyState>
        </Scroll>
      </Screen>
    );
  }

  return (
    <Screen isTab title={t("tabs.Journal")}>
      <View style={[layout.column, layout.rows, styles.filters]}>
        <DamageNotice />
        <Filters diary={diary} filter={filter} onChange={setFilter} />
      </View>
      <List
        data={shown}
        contentContainerStyle={styles.clearOfButton}
        renderItem={({ item, index }) => (
          <JournalRow
            treatment={item}
            fields={fields}
            opensMonth={opensMonth(item, shown[index - 1])}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="filter-outline"
            title={t("journal.noMatchTitle")}
            message={t("journal.noMatchMessage")}
          >
            <Button
              kind="secondary"
              label={t("journal.clearFilters")}
              onPress={() => setFilter({})}
            />
          </EmptyState>
        }
      />
      <View style={styles.floating}>
        <IconButton
          icon="plus"
          label={t("journal.add")}
          size={SIZE.cab}
          radius={RADIUS.round}
          ground="accent"
          tone="onAccent"
          onPress={add}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingBottom: SPACE.xs },
  clearOfButton: { paddingBottom: SIZE.cab + SPACE.xxl },
  floating: { position: "absolute", right: SPACE.lg, bottom: SPACE.lg },
});

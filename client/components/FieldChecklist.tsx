import { memo, type ReactElement, useMemo, useState } from "react";
import { View } from "react-native";
import useLatestCallback from "use-latest-callback";

import { useWording } from "@/contexts/AppearanceContext";
import { toggle } from "@/lib/collections";
import { dayOf } from "@/lib/diary/days";
import { fieldSummary } from "@/lib/diary/describe";
import type { Diary } from "@/lib/diary/diary";
import type { Field } from "@/lib/diary/field";
import { search } from "@/lib/names";

import { Chip } from "./Chip";
import { SearchBox } from "./form/SearchBox";
import { layout } from "./layout";
import { CheckRow } from "./Row";
import { List } from "./Scroll";
import { Text } from "./Text";

interface RowProps {
  field: Field;
  detail: string;
  checked: boolean;
  onToggle(id: string): void;
}

const FieldRow = memo(function FieldRow({ field, onToggle, ...row }: RowProps) {
  return <CheckRow {...row} title={field.name} onPress={() => onToggle(field.id)} />;
});

interface Props {
  diary: Diary;
  fields: Field[];
  chosenIds: string[];
  onChange(ids: string[]): void;
  header?: ReactElement;
  footer?: ReactElement;
}

/** The search also reads crops, so "pszenica" and Select all tick every wheat field. */
export function FieldChecklist({ diary, fields, chosenIds, onChange, header, footer }: Props) {
  const words = useWording();
  const [query, setQuery] = useState("");
  const [today] = useState(() => dayOf(new Date()));
  const shown = useMemo(
    () =>
      search(fields, query, (field) => `${field.name} ${fieldSummary(diary, field, today, words)}`),
    [diary, fields, query, today, words],
  );
  const toggleField = useLatestCallback((id: string) => onChange(toggle(chosenIds, id)));
  const shownIds = shown.map(({ id }) => id);
  const hiddenIds = chosenIds.filter((id) => !shownIds.includes(id));
  const allTicked = shownIds.every((id) => chosenIds.includes(id));

  return (
    <List
      data={shown}
      ListHeaderComponent={
        <View style={layout.rows}>
          {header}
          {fields.length > 4 && (
            <View style={layout.row}>
              <View style={layout.fill}>
                <SearchBox value={query} onChangeText={setQuery} />
              </View>
              <Chip
                label={words.t(allTicked ? "entry.selectNone" : "entry.selectAll")}
                onPress={() => onChange(allTicked ? hiddenIds : [...hiddenIds, ...shownIds])}
              />
            </View>
          )}
        </View>
      }
      renderItem={({ item: field }) => (
        <FieldRow
          field={field}
          detail={fieldSummary(diary, field, today, words)}
          checked={chosenIds.includes(field.id)}
          onToggle={toggleField}
        />
      )}
      ListEmptyComponent={<Text tone="secondary">{words.t("common.nothingFound")}</Text>}
      ListFooterComponent={footer}
    />
  );
}

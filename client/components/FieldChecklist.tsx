import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { useWording } from "@/contexts/AppearanceContext";
import { toggle } from "@/lib/collections";
import { dayOf } from "@/lib/diary/days";
import { fieldSummary, joinParts } from "@/lib/diary/describe";
import type { Diary } from "@/lib/diary/diary";
import type { Field } from "@/lib/diary/field";
import { search } from "@/lib/names";

import { Chip } from "./Chip";
import { SearchBox } from "./form/SearchBox";
import { layout } from "./layout";
import { CheckRow } from "./Row";
import { List } from "./Scroll";
import { Text } from "./Text";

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
  const today = dayOf(new Date());
  const detailOf = (field: Field) => fieldSummary(diary, field, today, words);
  const shown = search(fields, query, (field) => joinParts([field.name, detailOf(field)]));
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
        <CheckRow
          title={field.name}
          detail={detailOf(field)}
          checked={chosenIds.includes(field.id)}
          onPress={() => onChange(toggle(chosenIds, field.id))}
        />
      )}
      ListEmptyComponent={<Text tone="secondary">{words.t("common.nothingFound")}</Text>}
      ListFooterComponent={footer}
    />
  );
}

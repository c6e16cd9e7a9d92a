import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/theme";
import { useWording } from "@/contexts/AppearanceContext";
import { joinParts } from "@/lib/diary/describe";
import { search } from "@/lib/names";

import { Button } from "./Button";
import { SearchBox } from "./form/SearchBox";
import type { IconName } from "./Icon";
import { layout } from "./layout";
import { RadioRow } from "./Row";
import { List } from "./Scroll";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

export interface Choice {
  key: string;
  title: string;
  detail?: string;
  /** Another name to be found by. */
  alias?: string;
  isChosen?: boolean;
  choose(): void;
}

interface Props {
  title: string;
  choices: Choice[];
  onClose(): void;
  /** A pinned button. It gets the text in the search box. */
  action?: { label: string; icon?: IconName; run(query: string): void };
  /** Offers what is not on the list, given the text in the search box. */
  renderOther?(query: string): ReactElement | null;
}

export function ChoiceSheet({ title, choices, onClose, action, renderOther }: Props) {
  const { t } = useWording();
  const [query, setQuery] = useState("");
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        action && (
          <Button
            kind="secondary"
            icon={action.icon}
            label={action.label}
            onPress={() => {
              onClose();
              action.run(query.trim());
            }}
          />
        )
      }
    >
      {(action || choices.length > 12) && (
        <View style={[layout.column, styles.search]}>
          <SearchBox
            label={action && t("entry.searchOrType")}
            value={query}
            onChangeText={setQuery}
          />
        </View>
      )}
      <List
        data={search(choices, query, (each) => joinParts([each.title, each.alias, each.detail]))}
        renderItem={({ item }) => (
          <RadioRow
            title={item.title}
            detail={item.detail}
            checked={Boolean(item.isChosen)}
            onPress={() => {
              onClose();
              item.choose();
            }}
          />
        )}
        ListEmptyComponent={query ? <Text tone="secondary">{t("common.nothingFound")}</Text> : null}
        ListFooterComponent={renderOther?.(query.trim())}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { paddingBottom: SPACE.sm } });

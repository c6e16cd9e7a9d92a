import { type ReactNode, useState } from "react";
import { Keyboard, StyleSheet } from "react-native";

import { SPACE } from "@/constants/theme";

import { Chip, ChipStrip } from "../Chip";
import type { Choice } from "../ChoiceSheet";
import { Icon } from "../Icon";
import { layout } from "../layout";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { Labeled, type LabelProps, useBoxStyle } from "./Labeled";

const SHORTCUTS = 4;

interface Props extends LabelProps {
  value?: string;
  placeholder?: string;
  /** While the box is empty, the first few of these are one tap away. */
  shortcuts?: Choice[];
  renderSheet(close: () => void): ReactNode;
}

/** Shows what is chosen, and opens a sheet to change it. */
export function ChoiceBox({ value, placeholder, shortcuts = [], renderSheet, ...labels }: Props) {
  const [isOpen, setOpen] = useState(false);
  const offered = value ? [] : shortcuts.slice(0, SHORTCUTS);
  return (
    <Labeled {...labels}>
      <Touchable
        aria-label={`${labels.label}: ${value ?? placeholder}`}
        style={[useBoxStyle({ invalid: Boolean(labels.problem) }), offered[0] && styles.aboveChips]}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      >
        <Text tone={value ? "text" : "secondary"} style={[layout.fill, styles.value]}>
          {value ?? placeholder}
        </Text>
        <Icon name="chevron-down" tone="secondary" />
      </Touchable>
      {offered.length > 0 && (
        <ChipStrip>
          {offered.map(({ key, title, choose }) => (
            <Chip key={key} label={title} onPress={choose} />
          ))}
        </ChipStrip>
      )}
      {isOpen && renderSheet(() => setOpen(false))}
    </Labeled>
  );
}

const styles = StyleSheet.create({
  value: { paddingVertical: SPACE.sm },
  aboveChips: { marginBottom: SPACE.xs },
});

import { Picker } from "@react-native-picker/picker";
import { type FieldValues, useController } from "react-hook-form";
import { Platform, StyleSheet, View } from "react-native";

import { SIZE, SPACE, TYPE } from "@/constants/theme";
import { useColors } from "@/contexts/AppearanceContext";

import { ChoiceSheet } from "../ChoiceSheet";
import { ChoiceBox } from "./ChoiceBox";
import { Labeled, useBoxStyle } from "./Labeled";
import type { BoxProps } from "./TextBox";

interface Props<Option> {
  options: readonly Option[];
  labelOf(option: Option): string;
  onChosen?(option: Option): void;
}

export function SelectBox<Typed extends FieldValues, Option extends string>(
  props: BoxProps<Typed> & Props<Option>,
) {
  const { control, name, options, labelOf, onChosen, ...labels } = props;
  const colors = useColors();
  const boxStyle = useBoxStyle();
  const { value, onChange } = useController({ control, name }).field;

  function choose(option: Option) {
    onChange(option);
    onChosen?.(option);
  }

  // On iOS the picker is a live wheel, where scrolling the form could turn kg/ha into t/ha.
  if (Platform.OS === "ios") {
    const choices = options.map((option) => ({
      key: option,
      title: labelOf(option),
      isChosen: option === value,
      choose: () => choose(option),
    }));
    return (
      <ChoiceBox
        {...labels}
        value={labelOf(value)}
        renderSheet={(close) => (
          <ChoiceSheet title={labels.label} choices={choices} onClose={close} />
        )}
      />
    );
  }

  const ink = { color: colors.text, backgroundColor: colors.page };
  return (
    <Labeled {...labels}>
      <View style={[boxStyle, styles.box]}>
        <Picker<Option>
          accessibilityLabel={labels.label}
          mode="dropdown"
          selectedValue={value}
          onValueChange={choose}
          dropdownIconColor={colors.secondary}
          style={[styles.picker, ink]}
        >
          {options.map((option) => (
            <Picker.Item key={option} value={option} label={labelOf(option)} style={ink} />
          ))}
        </Picker>
      </View>
    </Labeled>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: SPACE.sm, overflow: "hidden" },
  picker: { ...TYPE.body, flex: 1, minWidth: 0, minHeight: SIZE.touch, borderWidth: 0 },
});

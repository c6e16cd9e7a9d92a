import { Picker } from "@react-native-picker/picker";
import { type FieldValues, useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { SIZE, SPACE, TYPE } from "@/constants/theme";
import { useColors } from "@/contexts/AppearanceContext";

import { Labeled, useBoxStyle } from "./Labeled";
import type { BoxProps } from "./TextBox";

interface Props<Option> {
  options: readonly Option[];
  labelOf(option: Option): string;
  onChosen?(option: Option): void;
}

/** The platform's own select: a drop-down on Android, a wheel on iOS. */
export function SelectBox<Typed extends FieldValues, Option extends string>(
  props: BoxProps<Typed> & Props<Option>,
) {
  const { control, name, options, labelOf, onChosen, ...labels } = props;
  const colors = useColors();
  const { value, onChange } = useController({ control, name }).field;
  const ink = { color: colors.text, backgroundColor: colors.page };
  return (
    <Labeled {...labels}>
      <View style={[useBoxStyle(), styles.box]}>
        <Picker<Option>
          aria-label={labels.label}
          mode="dropdown"
          selectedValue={value}
          onValueChange={(option) => {
            onChange(option);
            onChosen?.(option);
          }}
          dropdownIconColor={colors.secondary}
          style={[styles.picker, styles.font, ink]}
          itemStyle={[styles.wheel, styles.font, ink]}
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
  picker: { flex: 1, minWidth: 0, minHeight: SIZE.touch, borderWidth: 0 },
  font: { fontFamily: TYPE.body.fontFamily, fontSize: TYPE.body.fontSize },
  wheel: { height: 2 * SIZE.touch },
});

import { type Ref, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";

import { SIZE, SPACE, TYPE } from "@/constants/theme";
import { useColors } from "@/contexts/AppearanceContext";

import { Icon, type IconName } from "../Icon";
import { Text } from "../Text";
import { useBoxStyle } from "./Labeled";

interface Props extends TextInputProps {
  label: string;
  icon?: IconName;
  unit?: string;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({ label, icon, unit, invalid, ...rest }: Props) {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <View style={useBoxStyle({ invalid, focused })}>
      {icon && <Icon name={icon} tone="secondary" />}
      <TextInput
        {...rest}
        aria-label={label}
        aria-invalid={invalid}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        placeholderTextColor={colors.secondary}
        cursorColor={colors.accent}
        style={[styles.input, rest.multiline && styles.multiline, { color: colors.text }]}
      />
      {unit ? (
        <Text type="unit" tone="secondary">
          {unit}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.touch,
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    // The box around it shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, paddingVertical: SPACE.md, textAlignVertical: "top" },
});

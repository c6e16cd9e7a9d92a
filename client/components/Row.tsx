import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type Palette, RADIUS, SIZE, SPACE } from "@/constants/theme";
import { useColors, useWording } from "@/contexts/AppearanceContext";

import { Icon, type IconName } from "./Icon";
import { layout } from "./layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props {
  title: string;
  detail?: string;
  onPress(): void;
  icon?: IconName;
  tone?: keyof Palette;
  role?: "checkbox" | "radio" | "switch";
  checked?: boolean;
  expanded?: boolean;
  trailing?: ReactNode;
}

export function Row({
  title,
  detail,
  onPress,
  icon,
  tone,
  role,
  checked,
  expanded,
  trailing,
}: Props) {
  const colors = useColors();
  return (
    <Touchable
      role={role ?? "button"}
      aria-checked={checked}
      aria-expanded={expanded}
      onPress={() => onPress()}
      style={[styles.row, { backgroundColor: colors.slab }]}
    >
      {icon && <Icon name={icon} tone={tone} />}
      <View style={layout.fill}>
        <Text type={tone === "notice" ? "label" : "strong"} tone={tone}>
          {title}
        </Text>
        {detail ? (
          <Text type="note" tone="secondary">
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing}
    </Touchable>
  );
}

/** Leads to another screen. */
export function MenuRow(props: Props) {
  return <Row {...props} trailing={<Icon name="chevron-right" tone="secondary" />} />;
}

export function DeleteRow({ onPress }: Pick<Props, "onPress">) {
  const { t } = useWording();
  return <Row icon="trash-can-outline" tone="error" title={t("common.delete")} onPress={onPress} />;
}

export function CheckRow(props: Props) {
  const icon = props.checked ? "checkbox-marked" : "checkbox-blank-outline";
  return <Row {...props} role="checkbox" icon={icon} />;
}

export function RadioRow(props: Props) {
  return <Row {...props} role="radio" trailing={props.checked && <Icon name="check" />} />;
}

export function SwitchRow(props: Props) {
  const knob = props.checked ? (
    <Icon name="toggle-switch" size={40} />
  ) : (
    <Icon name="toggle-switch-off-outline" size={40} tone="secondary" />
  );
  return <Row {...props} role="switch" trailing={knob} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    minHeight: SIZE.menuRow,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.input,
  },
});

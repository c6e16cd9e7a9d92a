import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACE } from "@/constants/theme";
import { useColors } from "@/contexts/AppearanceContext";

import { Icon, type IconName } from "./Icon";
import { layout } from "./layout";
import { Text } from "./Text";

interface Props extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
}

/** Says why there is nothing to show. Its children are the way on. */
export function EmptyState({ icon, title, message, children }: Props) {
  const colors = useColors();
  return (
    <View style={[layout.centre, styles.state]}>
      <View style={[layout.centre, styles.disc, { backgroundColor: colors.chip }]}>
        <Icon name={icon} size={48} />
      </View>
      <Text role="heading" type="heading" style={layout.centreText}>
        {title}
      </Text>
      <Text tone="secondary" style={[layout.centreText, styles.message]}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, gap: SPACE.sm, padding: SPACE.lg },
  disc: { width: 96, height: 96, marginBottom: SPACE.md, borderRadius: RADIUS.round },
  message: { maxWidth: 420, marginBottom: SPACE.lg },
});

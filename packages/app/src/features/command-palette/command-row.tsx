import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "@/components/ui/icon";
import { StatusChip } from "@/components/ui/status/status-chip";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { selectByDensity } from "@/styles/tokens";
import type { Command } from "./use-commands";

interface CommandRowProps {
  id: string;
  command: Command;
  isSelected: boolean;
  onPress: () => void;
}

export function CommandRow({ id, command, isSelected, onPress }: CommandRowProps): ReactNode {
  return (
    <Touchable
      id={id}
      role="menuitem"
      tabIndex={-1}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      <Icon icon={command.icon} />
      <View style={styles.text}>
        <Text numberOfLines={1} style={styles.label}>
          {command.label}
        </Text>
        <Text color="muted" numberOfLines={1} style={styles.detail}>
          {command.detail}
        </Text>
      </View>
      {command.status && <StatusChip status={command.status} />}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing[3],
    minHeight: selectByDensity(44, 36),
    paddingHorizontal: theme.spacing[2],
    borderRadius: theme.radius.sm,
  },
  selected: { backgroundColor: theme.colors.hover },
  text: { flex: 1, flexDirection: "row", gap: theme.spacing[2] },
  label: { flexShrink: 1 },
  detail: { flexShrink: 0, maxWidth: "35%" },
}));

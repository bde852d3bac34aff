import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { getToneForeground, type Tone } from "@/styles/themes";
import { Icon } from "../icon";
import { Text } from "../text";

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Chip({ label, tone = "neutral", icon }: ChipProps): ReactNode {
  const color = getToneForeground(tone);
  return (
    <View style={styles.container}>
      <View style={styles.chip(tone)}>
        {icon && <Icon icon={icon} size={12} color={color} strokeWidth={2.4} />}
        <Text
          variant="caption"
          weight="medium"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  // The row stops a column parent from stretching the chip.
  container: { flexDirection: "row", alignItems: "center", maxWidth: "100%" },
  chip: (tone: Tone) => ({
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: theme.spacing[1],
    paddingHorizontal: theme.spacing[2],
    paddingVertical: theme.spacing[0.5],
    borderRadius: theme.radius.full,
    borderWidth: 1,
    borderColor: theme.tones[tone].outline,
    backgroundColor: theme.tones[tone].fill,
  }),
  label: { flexShrink: 1 },
}));

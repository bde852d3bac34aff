import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "../text";

const MAX_COUNT = 99;

interface BadgeProps {
  count: number;
  tone?: "accent" | "neutral";
  /** The accessible name, such as "3 unread". Defaults to the count. */
  label?: string;
}

/** A count in a pill. Renders nothing when `count` is 0. */
export function Badge({ count, tone = "accent", label }: BadgeProps): ReactNode {
  if (count === 0) return null;
  return (
    <View role={label ? "img" : undefined} aria-label={label} style={[styles.badge, styles[tone]]}>
      <Text
        variant="caption"
        weight="semibold"
        color={tone === "accent" ? "onAccent" : "default"}
        maxFontSizeMultiplier={1.3}
      >
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  badge: {
    minWidth: 18,
    minHeight: 18,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 5,
    borderRadius: theme.radius.full,
  },
  accent: { backgroundColor: theme.colors.accent },
  neutral: { backgroundColor: theme.colors.pressed },
}));

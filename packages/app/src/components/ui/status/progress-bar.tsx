import { clamp } from "es-toolkit/math";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

interface ProgressBarProps {
  /** The completed fraction, from 0 to 1. */
  value: number;
  /** The accessible name. */
  label: string;
}

export function ProgressBar({ value, label }: ProgressBarProps): ReactNode {
  const percent = Math.round(clamp(value, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={styles.fill(percent)} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: {
    height: 4,
    overflow: "hidden",
    borderRadius: theme.radius.full,
    backgroundColor: theme.colors.pressed,
  },
  fill: (percent: number) => ({
    width: `${percent}%`,
    height: "100%",
    backgroundColor: theme.tones.accent.text,
    _web: { transition: "width 150ms linear" },
  }),
}));

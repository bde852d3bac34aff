import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "@/components/ui/text";

/** Outlines its parent while files are dragged over it, and says what a drop does. */
export function DropOverlay({ label }: { label: string }): ReactNode {
  return (
    <View style={styles.overlay}>
      <View style={styles.label}>
        <Text weight="medium" color="onAccent">
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  overlay: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderStyle: "dashed",
    borderRadius: theme.radius.md,
    borderColor: theme.colors.accentText,
    backgroundColor: theme.tones.accent.fill,
    pointerEvents: "none",
  },
  label: {
    paddingHorizontal: theme.spacing[4],
    paddingVertical: theme.spacing[2],
    borderRadius: theme.radius.full,
    backgroundColor: theme.colors.accent,
  },
}));

import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";

/** A row of controls that floats over the canvas. */
export function FloatingBar({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[styles.bar, style]} />;
}

const styles = StyleSheet.create((theme) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    maxWidth: "100%",
    padding: { xs: theme.spacing[0.5], md: theme.spacing[1] },
    borderRadius: theme.radius.lg,
    borderWidth: 1,
    borderColor: theme.colors.borderStrong,
    backgroundColor: theme.colors.surfaceOverlay,
    boxShadow: theme.shadows.raised,
  },
}));

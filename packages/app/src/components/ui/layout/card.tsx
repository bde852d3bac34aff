import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";

interface CardProps extends ViewProps {
  /** Pads and spaces free-form content. Leave it unset around Rows, which pad themselves. */
  padded?: boolean;
}

export function Card({ padded = false, style, children, ...props }: CardProps): ReactNode {
  return (
    <View {...props} style={[styles.card, padded && styles.padded, style]}>
      {padded ? children : <View style={styles.rows}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: theme.radius.md,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  padded: { gap: theme.spacing[4], padding: theme.spacing[4] },
  // Clips the last row's bottom border.
  rows: { marginBottom: -1 },
}));

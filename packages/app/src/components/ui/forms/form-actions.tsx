import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Banner } from "../status/banner";

interface FormActionsProps {
  /** Why the last submission failed. It stays beside the buttons, so it is in view when they are. */
  errorMessage?: string;
  /** Adds a hairline and padding, for actions that stay below a scroll view. */
  pinned?: boolean;
  /** Buttons, with the main action last. */
  children: ReactNode;
}

export function FormActions({ errorMessage, pinned, children }: FormActionsProps): ReactNode {
  if (!children) return null;
  return (
    <View style={[styles.actions, pinned && styles.pinned]}>
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  actions: { gap: theme.spacing[3] },
  pinned: {
    paddingHorizontal: { xs: theme.spacing[4], md: theme.spacing[6] },
    paddingVertical: theme.spacing[3],
    borderTopWidth: 1,
    borderColor: theme.colors.border,
  },
  buttons: {
    // The main action is last in source order: rightmost in a wide window, topmost on a phone.
    flexDirection: { xs: "column-reverse", md: "row" },
    flexWrap: { xs: "nowrap", md: "wrap" },
    justifyContent: "flex-end",
    gap: theme.spacing[2],
  },
}));

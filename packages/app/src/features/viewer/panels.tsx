import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useBottomInset } from "@/components/ui/layout/use-bottom-inset";

interface PanelProps {
  label: string;
  children: ReactNode;
}

export function SidePanel({ label, children }: PanelProps): ReactNode {
  const bottomInset = useBottomInset();
  return (
    <View role="region" aria-label={label} style={styles.side(bottomInset)}>
      {children}
    </View>
  );
}

/** Takes the height of its content from the canvas above, so it never hides the mark in question. */
export function BottomPanel({ label, children }: PanelProps): ReactNode {
  const bottomInset = useBottomInset();
  return (
    <View role="region" aria-label={label} style={styles.bottom(bottomInset)}>
      {children}
    </View>
  );
}

/** The controls that do not fit into a phone's header. */
export function HeaderRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.headerRow}>{children}</View>;
}

const styles = StyleSheet.create((theme) => ({
  headerRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    paddingHorizontal: theme.spacing[2],
    borderBottomWidth: 1,
    borderColor: theme.colors.border,
  },
  side: (paddingBottom: number) => ({
    width: { xs: 320, lg: theme.sizes.panel },
    paddingBottom,
    borderLeftWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.background,
  }),
  bottom: (paddingBottom: number) => ({
    flexShrink: 1,
    paddingBottom,
    borderTopWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.background,
  }),
}));

import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useBottomInset } from "@/components/ui/layout/use-bottom-inset";

/** Holds a composer at the bottom of a pane, above the home indicator or the keyboard. */
export function ComposerBar({ children }: PropsWithChildren): ReactNode {
  const bottomInset = useBottomInset();
  return <View style={styles.bar(bottomInset)}>{children}</View>;
}

const styles = StyleSheet.create((theme) => ({
  bar: (bottomInset: number) => ({
    alignSelf: "center",
    width: "100%",
    maxWidth: theme.sizes.content,
    gap: theme.spacing[1.5],
    paddingHorizontal: theme.spacing[4],
    paddingTop: theme.spacing[2],
    paddingBottom: theme.spacing[3] + bottomInset,
  }),
}));

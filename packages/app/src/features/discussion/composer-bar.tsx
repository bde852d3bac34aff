import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

/** Holds a composer at the bottom of a pane, above the home indicator or the keyboard. */
export function ComposerBar({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return <View style={styles.bar(isKeyboardVisible ? 0 : insets.bottom)}>{children}</View>;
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

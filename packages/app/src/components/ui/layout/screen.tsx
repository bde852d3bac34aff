import { type ReactNode, useRef } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { useDocumentTitle } from "@/device/display/document-title";
import { useFocusRestoration } from "@/keyboard/use-focus-restoration";

interface ScreenProps {
  /** The browser tab's title, for a screen without a Header. */
  documentTitle?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The root of a route. It applies the side insets; Header and ScreenContent apply the others. */
export function Screen({ documentTitle, style, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const screenRef = useRef<View>(null);
  useFocusRestoration(screenRef);
  useDocumentTitle(documentTitle);
  return (
    <View ref={screenRef} role="main" style={[styles.screen(insets.left, insets.right), style]}>
      {children}
    </View>
  );
}

export interface ScreenContentProps {
  maxWidth?: number;
  /** Centres the content vertically and applies the top inset, for a screen without a Header. */
  centered?: boolean;
  children: ReactNode;
}

/** The room between the focused input and the keyboard, for a hint and a form's pinned buttons. */
const KEYBOARD_OFFSET = 112;

const scrollContentStyle = { flexGrow: 1 };

/** A scrolling ScreenColumn that keeps the focused input above the keyboard. */
export function ScreenContent(props: ScreenContentProps): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={scrollContentStyle}
    >
      <ScreenColumn {...props} />
    </KeyboardAwareScrollView>
  );
}

/** A padded column of limited width, for a screen that brings its own scroll view. */
export function ScreenColumn({
  maxWidth,
  centered = false,
  children,
}: ScreenContentProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.safeArea(centered ? insets.top : 0, insets.bottom),
        centered && styles.centered,
      ]}
    >
      <View style={styles.column(maxWidth)}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: (paddingLeft: number, paddingRight: number) => ({
    flex: 1,
    paddingLeft,
    paddingRight,
    backgroundColor: theme.colors.background,
  }),
  safeArea: (paddingTop: number, paddingBottom: number) => ({
    flexGrow: 1,
    alignItems: "center",
    paddingTop,
    paddingBottom,
  }),
  centered: { justifyContent: "center" },
  column: (maxWidth?: number) => ({
    width: "100%",
    maxWidth: maxWidth ?? theme.sizes.content,
    gap: theme.spacing[6],
    padding: { xs: theme.spacing[4], md: theme.spacing[6] },
  }),
}));

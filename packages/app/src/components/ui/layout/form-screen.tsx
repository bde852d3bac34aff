import { type Href, Stack } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { useDismissKey } from "@/keyboard/use-dismiss-key";
import { useLayoutSize } from "@/styles/use-layout-size";
import { FormActions } from "../forms/form-actions";
import { confirmDiscard } from "../overlays/confirm";
import { Header, type HeaderProps, navigateBack } from "./header";
import { Screen, ScreenContent, type ScreenContentProps } from "./screen";

interface FormScreenProps
  extends
    Pick<HeaderProps, "title" | "subtitle" | "actions">,
    Omit<ScreenContentProps, "centered"> {
  backHref: Href;
  /** Buttons, with the main action last. On a phone they stay in view while the fields scroll. */
  footer: ReactNode;
  /** Why the footer's action failed. */
  errorMessage?: string;
  /** Asks for confirmation before going back discards the user's input. */
  hasUnsavedChanges?: boolean;
}

export function FormScreen({
  backHref,
  footer,
  errorMessage,
  hasUnsavedChanges = false,
  maxWidth,
  children,
  ...headerProps
}: FormScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isPhone = useLayoutSize() === "phone";

  async function requestBack(): Promise<void> {
    if (!hasUnsavedChanges || (await confirmDiscard())) navigateBack(backHref);
  }
  useDismissKey(requestBack, hasUnsavedChanges);

  const formActions = (
    <FormActions pinned={isPhone} errorMessage={errorMessage}>
      {footer}
    </FormActions>
  );
  return (
    <Screen>
      <Stack.Screen options={{ gestureEnabled: !hasUnsavedChanges }} />
      <Header {...headerProps} onBack={requestBack} />
      <ScreenContent maxWidth={maxWidth}>
        <View style={styles.fields}>{children}</View>
        {!isPhone && formActions}
      </ScreenContent>
      {isPhone && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View style={styles.footer(insets.bottom)}>{formActions}</View>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  fields: { gap: theme.spacing[4] },
  footer: (paddingBottom: number) => ({ paddingBottom, backgroundColor: theme.colors.background }),
}));

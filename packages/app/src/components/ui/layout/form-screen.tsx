import { type Href, Stack } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useDismissKey } from "@/keyboard/use-dismiss-key";
import { confirmDiscard } from "../overlays/confirm";
import { Header, type HeaderProps, navigateBack } from "./header";
import { Screen, ScreenContent, type ScreenContentProps } from "./screen";

interface FormScreenProps
  extends
    Pick<HeaderProps, "title" | "subtitle" | "actions">,
    Omit<ScreenContentProps, "centered"> {
  backHref: Href;
  /** Buttons after the fields, with the main action last. */
  footer?: ReactNode;
  /** Asks for confirmation before going back discards the user's input. */
  hasUnsavedChanges?: boolean;
}

export function FormScreen({
  backHref,
  footer,
  hasUnsavedChanges = false,
  maxWidth,
  children,
  ...headerProps
}: FormScreenProps): ReactNode {
  async function requestBack(): Promise<void> {
    if (!hasUnsavedChanges || (await confirmDiscard())) navigateBack(backHref);
  }
  useDismissKey(requestBack, hasUnsavedChanges);

  return (
    <Screen>
      <Stack.Screen options={{ gestureEnabled: !hasUnsavedChanges }} />
      <Header {...headerProps} onBack={requestBack} />
      <ScreenContent maxWidth={maxWidth}>
        <View style={styles.fields}>{children}</View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  fields: { gap: theme.spacing[4] },
  footer: {
    flexDirection: { xs: "column-reverse", md: "row" },
    justifyContent: "flex-end",
    gap: theme.spacing[2],
  },
}));

import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { SystemBars } from "react-native-edge-to-edge";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { OverlayProvider } from "@/components/ui/overlays/overlay-provider";
import { setColorScheme } from "@/device/display/color-scheme";
import { useConnectivity } from "@/features/offline/use-connectivity";
import { KeyboardHost } from "@/keyboard/keyboard-host";
import { useThemePreference } from "@/styles/theme-preference";
import { useThemeColors, useThemeName } from "@/styles/use-theme-colors";
import { ScreenStack } from "../screen-stack";
import { ConfirmHost } from "./confirm-host";
import { ToastHost } from "./toast-host";
import { usePlatformSetup } from "./use-platform-setup";

export function RootLayout(): ReactNode {
  usePlatformSetup();
  useConnectivity();
  const preference = useThemePreference();
  useEffect(() => setColorScheme(preference), [preference]);

  // Every stack paints this background during transitions.
  const { background } = useThemeColors();
  const baseTheme = useThemeName() === "dark" ? DarkTheme : DefaultTheme;
  const navigationTheme = { ...baseTheme, colors: { ...baseTheme.colors, background } };

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={navigationTheme}>
          <SystemBars style={{ statusBar: "auto", navigationBar: "auto" }} />
          <OverlayProvider>
            <ScreenStack />
            <KeyboardHost />
            <ConfirmHost />
          </OverlayProvider>
          <ToastHost />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

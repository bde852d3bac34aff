import { Appearance } from "react-native";
import { UnistylesRuntime } from "react-native-unistyles";

/** Overrides the colour scheme for the whole app, so that keyboards and pickers follow it too. */
export function setColorScheme(scheme: "system" | "light" | "dark"): void {
  Appearance.setColorScheme(scheme === "system" ? "unspecified" : scheme);
  // Unistyles reads the system's scheme, which the override above does not change.
  UnistylesRuntime.setAdaptiveThemes(scheme === "system");
  if (scheme !== "system") UnistylesRuntime.setTheme(scheme);
}

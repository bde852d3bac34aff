import { UnistylesRuntime } from "react-native-unistyles";

export function setColorScheme(scheme: "system" | "light" | "dark"): void {
  UnistylesRuntime.setAdaptiveThemes(scheme === "system");
  // Unistyles leaves its theme class on the root element, where it overrides the media query.
  if (scheme === "system") document.documentElement.classList.remove("light", "dark");
  else UnistylesRuntime.setTheme(scheme);
}

import { useColorScheme } from "react-native";
import { useThemePreference } from "./theme-preference";
import { type Theme, themes } from "./themes";

export function useThemeName(): keyof typeof themes {
  const preference = useThemePreference();
  const systemScheme = useColorScheme();
  if (preference !== "system") return preference;
  return systemScheme === "dark" ? "dark" : "light";
}

/** Returns literal colours for props that are not styles. Re-renders only when the theme changes. */
export function useThemeColors(): Theme["colors"] {
  return themes[useThemeName()].colors;
}

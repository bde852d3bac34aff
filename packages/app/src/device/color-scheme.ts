import { Appearance } from "react-native";

/** Overrides the colour scheme for the whole app, so that keyboards and pickers follow it too. */
export function setColorScheme(scheme: "system" | "light" | "dark"): void {
  Appearance.setColorScheme(scheme === "system" ? "unspecified" : scheme);
}

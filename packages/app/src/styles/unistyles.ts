// The entry point imports this module before any module that creates a stylesheet.
import { StyleSheet } from "react-native-unistyles";
import { themes } from "./themes";
import { breakpoints } from "./tokens";

type Themes = typeof themes;
type Breakpoints = typeof breakpoints;

declare module "react-native-unistyles" {
  export interface UnistylesThemes extends Themes {}
  export interface UnistylesBreakpoints extends Breakpoints {}
}

StyleSheet.configure({ themes, breakpoints, settings: { adaptiveThemes: true } });

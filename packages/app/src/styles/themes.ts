import { tokens } from "./tokens";

export type Tone = "neutral" | "accent" | "info" | "warning" | "success" | "danger";

interface ToneColors {
  text: string;
  fill: string;
  outline: string;
}

const lightColors = {
  background: "#ffffff",
  surface: "#fafafa",
  surfaceSunken: "#f4f4f5",
  /** Sheets, dialogs, menus and floating toolbars. */
  surfaceOverlay: "#ffffff",
  sidebar: "#f7f7f8",
  /** The neutral grey around a proof. */
  canvas: "#d9d9d9",
  border: "#e4e4e7",
  borderStrong: "#cfcfd5",
  /** The outline of an input, at 3:1 against the background. */
  borderInput: "#909099",
  hover: "#1a1a1e0d",
  pressed: "#1a1a1e1a",
  backdrop: "#0a0a0c66",
  text: "#1a1a1e",
  textMuted: "#62626b",
  accent: "#a3218e",
  accentText: "#a3218e",
  onAccent: "#ffffff",
  info: "#1d5fc2",
  warning: "#92500a",
  success: "#166f3d",
  danger: "#be2222",
  dangerFill: "#be2222",
};

type Colors = typeof lightColors;

const darkColors: Colors = {
  background: "#19191b",
  surface: "#202022",
  surfaceSunken: "#29292c",
  surfaceOverlay: "#232326",
  sidebar: "#141415",
  canvas: "#2b2b2b",
  border: "#303034",
  borderStrong: "#45454b",
  borderInput: "#707079",
  hover: "#fafafa0f",
  pressed: "#fafafa1f",
  backdrop: "#000000a3",
  text: "#fafafa",
  textMuted: "#a9a9b1",
  accent: "#b5309e",
  accentText: "#ee92dd",
  onAccent: "#ffffff",
  info: "#86b4ff",
  warning: "#f2b45a",
  success: "#63d197",
  danger: "#ff8f87",
  dangerFill: "#c93030",
};

/** The `color` prop of Text, Icon and Spinner. */
export type ForegroundColor =
  | Exclude<Tone, "neutral">
  | "default"
  | "muted"
  | "onAccent"
  | "inverse";

export type Theme = typeof tokens & {
  colors: Colors;
  foreground: Record<ForegroundColor, string>;
  tones: Record<Tone, ToneColors>;
  shadows: { raised: string; overlay: string };
};

/** Derives a 10% fill and a 40% outline from a six-digit hex colour. */
function createTone(text: string): ToneColors {
  return { text, fill: `${text}1a`, outline: `${text}66` };
}

function createTheme(colors: Colors): Theme {
  return {
    ...tokens,
    colors,
    foreground: {
      default: colors.text,
      muted: colors.textMuted,
      accent: colors.accentText,
      info: colors.info,
      warning: colors.warning,
      success: colors.success,
      danger: colors.danger,
      onAccent: colors.onAccent,
      inverse: colors.background,
    },
    tones: {
      neutral: createTone(colors.textMuted),
      accent: createTone(colors.accentText),
      info: createTone(colors.info),
      warning: createTone(colors.warning),
      success: createTone(colors.success),
      danger: createTone(colors.danger),
    },
    shadows: {
      raised: "0px 1px 3px rgba(0, 0, 0, 0.14)",
      overlay: "0px 8px 28px rgba(0, 0, 0, 0.2)",
    },
  };
}

export const themes = { light: createTheme(lightColors), dark: createTheme(darkColors) };

export function getToneForeground(tone: Tone): ForegroundColor {
  return tone === "neutral" ? "muted" : tone;
}

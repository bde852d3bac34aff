// Substitutes for fonts that a file names but does not embed. No installed font is needed.
import { fileURLToPath } from "node:url";

/** Arimo, Tinos and Cousine have the metrics of Arial, Times New Roman and Courier New. */
export const TEXT_FAMILIES = ["Arimo", "Tinos", "Cousine"] as const;

export const SCRIPT_FAMILIES = [
  "Noto Sans",
  "Noto Sans SC",
  "Noto Sans KR",
  "Noto Sans Arabic",
  "Noto Sans Hebrew",
  "Noto Sans Thai",
  "Noto Sans Devanagari",
  "Noto Emoji",
] as const;

const PACKAGE_URLS = {
  Arimo: import.meta.resolve("@expo-google-fonts/arimo/package.json"),
  Tinos: import.meta.resolve("@expo-google-fonts/tinos/package.json"),
  Cousine: import.meta.resolve("@expo-google-fonts/cousine/package.json"),
  "Noto Sans": import.meta.resolve("@expo-google-fonts/noto-sans/package.json"),
  "Noto Sans SC": import.meta.resolve("@expo-google-fonts/noto-sans-sc/package.json"),
  "Noto Sans KR": import.meta.resolve("@expo-google-fonts/noto-sans-kr/package.json"),
  "Noto Sans Arabic": import.meta.resolve("@expo-google-fonts/noto-sans-arabic/package.json"),
  "Noto Sans Hebrew": import.meta.resolve("@expo-google-fonts/noto-sans-hebrew/package.json"),
  "Noto Sans Thai": import.meta.resolve("@expo-google-fonts/noto-sans-thai/package.json"),
  "Noto Sans Devanagari": import.meta
    .resolve("@expo-google-fonts/noto-sans-devanagari/package.json"),
  "Noto Emoji": import.meta.resolve("@expo-google-fonts/noto-emoji/package.json"),
  "DejaVu Sans": import.meta.resolve("dejavu-fonts-ttf/package.json"),
};

export type FontFamily = keyof typeof PACKAGE_URLS;

interface FontStyle {
  isBold?: boolean;
  /** Only TEXT_FAMILIES have italics. */
  isItalic?: boolean;
}

export function getFontPath(family: FontFamily, { isBold, isItalic }: FontStyle = {}): string {
  const face = `${isBold ? "700Bold" : "400Regular"}${isItalic ? "_Italic" : ""}`;
  const relativePath =
    family === "DejaVu Sans"
      ? `ttf/DejaVuSans${isBold ? "-Bold" : ""}.ttf`
      : `${face}/${family.replaceAll(" ", "")}_${face}.ttf`;
  return fileURLToPath(new URL(relativePath, PACKAGE_URLS[family]));
}

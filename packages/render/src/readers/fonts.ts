// Substitutes for fonts that a file names but does not embed. No installed font is needed.
import { resolvePackageFile } from "../package-files.ts";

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

export type FontFamily = (typeof TEXT_FAMILIES)[number] | (typeof SCRIPT_FAMILIES)[number];

interface FontStyle {
  isBold?: boolean;
  /** Only TEXT_FAMILIES have italics. */
  isItalic?: boolean;
}

export function getFontPath(family: FontFamily, { isBold, isItalic }: FontStyle = {}): string {
  const packageName = family.toLowerCase().replaceAll(" ", "-");
  const face = `${isBold ? "700Bold" : "400Regular"}${isItalic ? "_Italic" : ""}`;
  const fileName = `${family.replaceAll(" ", "")}_${face}.ttf`;
  return resolvePackageFile(`@expo-google-fonts/${packageName}/${face}/${fileName}`);
}

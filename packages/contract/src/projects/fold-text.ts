import { deburr } from "es-toolkit/string";

/**
 * Removes the differences that a search ignores: case, accents, character width, runs of spaces
 * and a phone keyboard's curly apostrophes.
 */
export function foldText(text: string): string {
  // Upper case, because lower-casing a Greek sigma depends on its position in the word.
  return deburr(text.normalize("NFKD")).toUpperCase().replace(/[‘’]/g, "'").replace(/\s+/g, " ");
}

import { deburr } from "es-toolkit/string";

const COMBINING_ACCENTS_PATTERN = /[\u0300-\u036F]/g;

/**
 * Removes the differences that a search ignores: case, accents, character width, runs of spaces
 * and a phone keyboard's curly apostrophes.
 */
export function foldText(text: string): string {
  // deburr covers the Latin letters that Unicode does not decompose, such as ø and ł.
  const unaccented = deburr(text.normalize("NFKD").replace(COMBINING_ACCENTS_PATTERN, ""));
  // Upper case, because lower-casing a Greek sigma depends on its position in the word.
  return unaccented.toUpperCase().replace(/[‘’]/g, "'").replace(/\s+/g, " ");
}

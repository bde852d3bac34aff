import { readFileSync } from "node:fs";
import { getFontPath } from "@cropmark/render/readers/fonts";
import { memoize } from "es-toolkit";
import { create as createFont, type Font } from "fontkit";

const EMOJI_PATTERN = /\p{Emoji_Presentation}|\uFE0F/u;
const IGNORABLE_PATTERN = /\p{Default_Ignorable_Code_Point}/gu;

export type FontWeight = "regular" | "bold";

export interface FontMatch {
  fontPath: string;
  text: string;
}

// Each file holds one font, never a collection. A font is opened only when a character needs it.
const openFont = memoize((fontPath: string) => createFont(readFileSync(fontPath)) as Font);

function createFontMatcher(weight: FontWeight): (grapheme: string) => FontMatch {
  const style = { isBold: weight === "bold" };
  const defaultPath = getFontPath("Noto Sans", style);
  const emojiPath = getFontPath("Noto Emoji", style);
  const fontPaths = [
    defaultPath,
    getFontPath("Noto Sans Hebrew", style),
    getFontPath("Noto Sans Thai", style),
    getFontPath("Noto Sans Devanagari", style),
    // Symbols and Arabic. Noto Sans Arabic shares glyphs between letters, which garbles copied text.
    getFontPath("DejaVu Sans", style),
    getFontPath("Noto Sans SC", style),
    getFontPath("Noto Sans KR", style),
    getFontPath("Noto Sans Arabic", style),
    emojiPath,
  ];

  return memoize((grapheme) => {
    const codePoints = Array.from(
      grapheme.replaceAll(IGNORABLE_PATTERN, ""),
      (character) => character.codePointAt(0) ?? 0,
    );
    if (codePoints.length === 0) return { fontPath: defaultPath, text: "" };
    const candidatePaths = EMOJI_PATTERN.test(grapheme) ? [emojiPath, ...fontPaths] : fontPaths;
    const fontPath = candidatePaths.find((path) =>
      codePoints.every((codePoint) => openFont(path).hasGlyphForCodePoint(codePoint)),
    );
    if (fontPath) return { fontPath, text: grapheme };
    // A code point can be looked up, whereas an empty box would lose the character.
    const escapes = codePoints.map(
      (codePoint) => `[U+${codePoint.toString(16).toUpperCase().padStart(4, "0")}]`,
    );
    return { fontPath: defaultPath, text: escapes.join("") };
  });
}

const FONT_MATCHERS = { regular: createFontMatcher("regular"), bold: createFontMatcher("bold") };

/** Finds the first font that can draw a grapheme cluster. */
export function matchFont(grapheme: string, weight: FontWeight): FontMatch {
  return FONT_MATCHERS[weight](grapheme);
}

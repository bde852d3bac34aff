import createBidi from "bidi-js";
import { LineBreaker } from "linebreak";
import { type FontMatch, type FontWeight, matchFont } from "./fonts.ts";

const bidi = createBidi();
const graphemeSegmenter = new Intl.Segmenter();

/** Text in which every character is its own grapheme and runs left to right. */
const SIMPLE_TEXT_PATTERN = /^[ -\u02FF\u2010-\u2027]*$/;

/** Text in one font and one direction. An odd bidi level runs right to left. */
export interface Run extends FontMatch {
  bidiLevel: number;
}

export interface Paragraph {
  isRightToLeft: boolean;
  /** A line may break after any word. Each run of a word is one grapheme. */
  words: Run[][];
}

export interface ShapingOptions {
  weight: FontWeight;
  /** `auto` follows the first letter, which suits text that a person wrote. */
  direction: "ltr" | "auto";
}

function splitGraphemes(text: string): string[] {
  if (SIMPLE_TEXT_PATTERN.test(text)) return text.split("");
  return Array.from(graphemeSegmenter.segment(text), ({ segment }) => segment);
}

function analyzeParagraph(text: string, { weight, direction }: ShapingOptions): Paragraph {
  const embedding = SIMPLE_TEXT_PATTERN.test(text)
    ? undefined
    : bidi.getEmbeddingLevels(text, direction === "ltr" ? "ltr" : undefined);
  const breaker = new LineBreaker(text);
  const words: Run[][] = [];
  let index = 0;

  for (let lineBreak = breaker.nextBreak(); lineBreak; lineBreak = breaker.nextBreak()) {
    const word: Run[] = [];
    for (const grapheme of splitGraphemes(text.slice(index, lineBreak.position))) {
      const bidiLevel = embedding?.levels[index] ?? 0;
      const mirrored = bidiLevel % 2 === 1 ? bidi.getMirroredCharacter(grapheme) : null;
      const match = matchFont(mirrored ?? grapheme, weight);
      // This runs for every character, and V8 builds a literal many times faster than a spread.
      word.push({ text: match.text, fontPath: match.fontPath, bidiLevel });
      index += grapheme.length;
    }
    words.push(word);
  }
  return { words, isRightToLeft: embedding?.paragraphs[0]?.level === 1 };
}

/** Splits text at line ends and break opportunities, and gives each grapheme a font and direction. */
export function analyzeText(text: string, options: ShapingOptions): Paragraph[] {
  return text
    .normalize()
    .split(/\r\n|[\n\r\u2028\u2029]/)
    .map((paragraph) => analyzeParagraph(paragraph.replaceAll(/\p{Cc}/gu, " "), options));
}

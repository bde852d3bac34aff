import fc from "fast-check";
import { expect, test } from "vitest";
import { wrapParagraph } from "./lines.ts";
import { analyzeText } from "./words.ts";

/** Wraps `text` as if every character were one unit wide. */
function wrapText(text, maxWidth = 100) {
  return analyzeText(text, { weight: "regular", direction: "auto" }).flatMap((paragraph) =>
    wrapParagraph(paragraph, { maxWidth, measureRun: (run) => run.text.length }),
  );
}

function listRunTexts(lines) {
  return lines.flatMap((line) => line.runs.map((run) => run.text));
}

const textArbitrary = fc.string({
  unit: fc.constantFrom("a", "é", " ", "-", "\n", "日"),
  size: "medium",
});
const widthArbitrary = fc.integer({ min: 1, max: 30 });

test("no line is wider than the limit", () => {
  fc.assert(
    fc.property(textArbitrary, widthArbitrary, (text, maxWidth) => {
      expect(Math.max(...wrapText(text, maxWidth).map((line) => line.width))).toBeLessThanOrEqual(
        maxWidth,
      );
    }),
  );
});

test("wrapping loses only white space", () => {
  fc.assert(
    fc.property(textArbitrary, widthArbitrary, (text, maxWidth) => {
      expect(listRunTexts(wrapText(text, maxWidth)).join("").replaceAll(" ", "")).toBe(
        text.replaceAll(/\s/g, ""),
      );
    }),
  );
});

test("right-to-left words are placed from the right, around left-to-right text", () => {
  expect(listRunTexts(wrapText("אחד logo v2 שני"))).toEqual(["שני", " ", "logo v2", " ", "אחד"]);
});

test("brackets are mirrored in right-to-left text", () => {
  expect(listRunTexts(wrapText("אחד (שני)"))).toEqual(["(", "שני", ") ", "אחד"]);
});

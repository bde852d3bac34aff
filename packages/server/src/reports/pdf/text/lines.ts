import { sumBy } from "es-toolkit";
import type { Paragraph, Run } from "./words.ts";

/** fontkit reverses a run in these scripts, even one of digits. */
const SHAPER_REVERSED_PATTERN = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;

export interface Line {
  /** From left to right. */
  runs: (Run & { width: number })[];
  width: number;
  isRightToLeft: boolean;
}

interface WrapOptions {
  maxWidth: number;
  measureRun(run: Run): number;
}

/** Joins graphemes of one font and direction, so that they are shaped together. */
function mergeRuns(graphemes: Run[]): Run[] {
  const runs: Run[] = [];
  for (const { text, fontPath, bidiLevel } of graphemes) {
    const lastRun = runs.at(-1);
    if (lastRun?.fontPath === fontPath && lastRun.bidiLevel === bidiLevel) lastRun.text += text;
    else if (text) runs.push({ text, fontPath, bidiLevel });
  }
  return runs;
}

/** Rule L2 of the Unicode bidi algorithm: each deeper level is a reversed span within its parent. */
function reorderRuns(runs: Run[], level = 0): Run[] {
  const spans: Run[][] = [];
  let deeperRuns: Run[] = [];
  for (const run of [...runs, undefined]) {
    if (run && run.bidiLevel > level) {
      deeperRuns.push(run);
      continue;
    }
    if (deeperRuns.length > 0) spans.push(reorderRuns(deeperRuns, level + 1));
    deeperRuns = [];
    if (run) spans.push([run]);
  }
  return (level % 2 === 1 ? spans.toReversed() : spans).flat();
}

function orientRun(run: Run): Run {
  const isRightToLeft = run.bidiLevel % 2 === 1;
  if (isRightToLeft === SHAPER_REVERSED_PATTERN.test(run.text)) return run;
  return { ...run, text: Array.from(run.text).toReversed().join("") };
}

/** Fills lines greedily. A word wider than a line, such as a URL, breaks between graphemes. */
export function wrapParagraph(
  { words, isRightToLeft }: Paragraph,
  { maxWidth, measureRun }: WrapOptions,
): Line[] {
  const lines: Line[] = [];
  let graphemes: Run[] = [];
  let usedWidth = 0;

  function endLine(): void {
    while (graphemes.at(-1)?.text === " ") graphemes.pop();
    const runs = reorderRuns(mergeRuns(graphemes))
      .map(orientRun)
      .map((run) => ({ width: measureRun(run), ...run }));
    lines.push({ runs, width: sumBy(runs, (run) => run.width), isRightToLeft });
    graphemes = [];
    usedWidth = 0;
  }

  function appendWord(word: Run[]): void {
    const width = sumBy(mergeRuns(word), measureRun);
    if (width > maxWidth && word.length > 1) {
      for (const grapheme of word) appendWord([grapheme]);
      return;
    }
    if (usedWidth + width > maxWidth && graphemes.length > 0) endLine();
    graphemes.push(...word);
    usedWidth += width;
  }

  for (const word of words) appendWord(word);
  endLine();
  return lines;
}

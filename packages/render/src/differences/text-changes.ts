import { diffArrays } from "diff";
import type { Word } from "../readers/reader.ts";
import { joinBoxes } from "./regions.ts";

/** Bounds the diff's time. Pages that differ in more words count as replaced whole. */
const MAX_EDITED_WORD_COUNT = 2_000;

/** An insertion has only `added`, a deletion only `removed`, and a replacement both. */
export interface TextChange {
  removed: Word | null;
  added: Word | null;
}

function joinWords(words: Word[]): Word {
  return {
    text: words.map((word) => word.text).join(" "),
    box: words.map((word) => word.box).reduce(joinBoxes),
  };
}

/** Returns null when either page has no live text, as when its type was converted to outlines. */
export function findTextChanges(olderWords: Word[], newerWords: Word[]): TextChange[] | null {
  if (olderWords.length === 0 || newerWords.length === 0) return null;
  const parts = diffArrays(olderWords, newerWords, {
    comparator: (older, newer) => older.text === newer.text,
    maxEditLength: MAX_EDITED_WORD_COUNT,
  });
  if (!parts) return [{ removed: joinWords(olderWords), added: joinWords(newerWords) }];

  return parts.flatMap((part, index): TextChange[] => {
    const nextPart = parts[index + 1];
    if (part.removed)
      return [
        {
          removed: joinWords(part.value),
          added: nextPart?.added ? joinWords(nextPart.value) : null,
        },
      ];
    const isInsertion = part.added && !parts[index - 1]?.removed;
    return isInsertion ? [{ removed: null, added: joinWords(part.value) }] : [];
  });
}

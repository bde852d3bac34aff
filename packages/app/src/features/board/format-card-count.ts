import { type Column, MAX_COUNTED_CARDS } from "@cropmark/contract/projects/board";
import { t } from "i18next";

export function formatCardCount(
  { items, nextCursor, cardCount }: Column,
  isFiltered: boolean,
): string {
  const count = isFiltered ? items.length : Math.min(cardCount, MAX_COUNTED_CARDS);
  const hasMore = isFiltered ? nextCursor !== null : count === MAX_COUNTED_CARDS;
  return t(hasMore ? "board.column.countOrMore" : "board.column.count", { count });
}

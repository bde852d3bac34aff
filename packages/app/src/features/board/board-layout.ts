import { clamp } from "es-toolkit/math";

// Dragging locates cards from these values, so the styles must use them too.
export const BOARD_PADDING = 16;
export const COLUMN_GAP = 12;
export const COLUMN_HEADER_HEIGHT = 40;
export const CARD_GAP = 8;

const PHONE_COLUMN_WIDTH = 300;
const MIN_COLUMN_WIDTH = 260;
const MAX_COLUMN_WIDTH = 360;

interface ColumnSpace {
  boardWidth: number;
  columnCount: number;
  isPhone: boolean;
}

/** Columns share a wide board's width. On a phone, the edge of the next column stays visible. */
export function getColumnWidth({ boardWidth, columnCount, isPhone }: ColumnSpace): number {
  if (isPhone) return Math.min(PHONE_COLUMN_WIDTH, boardWidth - 3 * BOARD_PADDING);
  const sharedWidth = boardWidth - 2 * BOARD_PADDING - (columnCount - 1) * COLUMN_GAP;
  return clamp(Math.floor(sharedWidth / columnCount), MIN_COLUMN_WIDTH, MAX_COLUMN_WIDTH);
}

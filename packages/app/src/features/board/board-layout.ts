// Dragging locates cards from these values, so the styles must use them too.
export const BOARD_PADDING = 16;
export const COLUMN_GAP = 12;
export const COLUMN_HEADER_HEIGHT = 40;
export const CARD_GAP = 8;
export const OVERVIEW_HEIGHT = 52;

const MIN_COLUMN_WIDTH = 260;
const MAX_COLUMN_WIDTH = 360;
const SCROLLING_COLUMN_WIDTH = 300;

function getFittedWidth(boardWidth: number, columnCount: number): number {
  const sharedWidth = boardWidth - 2 * BOARD_PADDING - (columnCount - 1) * COLUMN_GAP;
  return Math.floor(sharedWidth / columnCount);
}

export function canFitColumns(boardWidth: number, columnCount: number): boolean {
  return getFittedWidth(boardWidth, columnCount) >= MIN_COLUMN_WIDTH;
}

/** Columns share the board's width if they all fit. Otherwise part of the next one stays visible. */
export function getColumnWidth(boardWidth: number, columnCount: number): number {
  return canFitColumns(boardWidth, columnCount)
    ? Math.min(getFittedWidth(boardWidth, columnCount), MAX_COLUMN_WIDTH)
    : Math.min(SCROLLING_COLUMN_WIDTH, boardWidth - 3 * BOARD_PADDING);
}

import { CHANNEL_COUNT, type Overlap, toLuma } from "./pixels.ts";

/** The side of a cell, in pixels. */
export const CELL_SIZE = 4;

/** Newer minus older, summarised for each cell in row-major order. */
export interface CellDifferences {
  columnCount: number;
  rowCount: number;
  /** The sum over the cell's pixels: red, green and blue for each cell. */
  channelSums: Int16Array;
  /** The largest absolute luma difference of any pixel in the cell. */
  lumaPeaks: Uint8Array;
  /** The cells that differ enough to be worth a closer look. */
  candidateIndexes: number[];
}

const NEGLIGIBLE_LUMA_PEAK = 12;
const NEGLIGIBLE_CHANNEL_SUM = 4 * CELL_SIZE * CELL_SIZE;

function isRowIdentical({ older, newer, width }: Overlap, y: number): boolean {
  const olderStart = older.origin + y * older.rowBytes;
  const newerStart = newer.origin + y * newer.rowBytes;
  const byteCount = width * CHANNEL_COUNT;
  const olderRow = older.data.subarray(olderStart, olderStart + byteCount);
  return Buffer.compare(olderRow, newer.data.subarray(newerStart, newerStart + byteCount)) === 0;
}

function accumulateRow({ older, newer, width }: Overlap, cells: CellDifferences, y: number): void {
  const { channelSums, lumaPeaks, columnCount } = cells;
  const olderData = older.data;
  const newerData = newer.data;
  let olderIndex = older.origin + y * older.rowBytes;
  let newerIndex = newer.origin + y * newer.rowBytes;
  const rowEnd = newerIndex + width * CHANNEL_COUNT;

  for (let cellIndex = Math.floor(y / CELL_SIZE) * columnCount; newerIndex < rowEnd; cellIndex++) {
    const cellEnd = Math.min(newerIndex + CELL_SIZE * CHANNEL_COUNT, rowEnd);
    const sumIndex = cellIndex * CHANNEL_COUNT;
    let redSum = channelSums[sumIndex] ?? 0;
    let greenSum = channelSums[sumIndex + 1] ?? 0;
    let blueSum = channelSums[sumIndex + 2] ?? 0;
    let peak = lumaPeaks[cellIndex] ?? 0;
    while (newerIndex < cellEnd) {
      const red = (newerData[newerIndex++] ?? 0) - (olderData[olderIndex++] ?? 0);
      const green = (newerData[newerIndex++] ?? 0) - (olderData[olderIndex++] ?? 0);
      const blue = (newerData[newerIndex++] ?? 0) - (olderData[olderIndex++] ?? 0);
      redSum += red;
      greenSum += green;
      blueSum += blue;
      peak = Math.max(peak, Math.abs(toLuma(red, green, blue)));
    }
    channelSums[sumIndex] = redSum;
    channelSums[sumIndex + 1] = greenSum;
    channelSums[sumIndex + 2] = blueSum;
    lumaPeaks[cellIndex] = peak;
  }
}

function collectCandidates(cells: CellDifferences, row: number): void {
  const { channelSums, lumaPeaks, columnCount } = cells;
  for (let index = row * columnCount; index < (row + 1) * columnCount; index++) {
    const sumIndex = index * CHANNEL_COUNT;
    const largestSum = Math.max(
      Math.abs(channelSums[sumIndex] ?? 0),
      Math.abs(channelSums[sumIndex + 1] ?? 0),
      Math.abs(channelSums[sumIndex + 2] ?? 0),
    );
    if (largestSum > NEGLIGIBLE_CHANNEL_SUM || (lumaPeaks[index] ?? 0) > NEGLIGIBLE_LUMA_PEAK) {
      cells.candidateIndexes.push(index);
    }
  }
}

/** The only pass over every pixel. Identical rows are skipped with a native comparison. */
export function measureCells(overlap: Overlap): CellDifferences {
  const columnCount = Math.ceil(overlap.width / CELL_SIZE);
  const rowCount = Math.ceil(overlap.height / CELL_SIZE);
  const cells: CellDifferences = {
    columnCount,
    rowCount,
    channelSums: new Int16Array(columnCount * rowCount * CHANNEL_COUNT),
    lumaPeaks: new Uint8Array(columnCount * rowCount),
    candidateIndexes: [],
  };
  for (let row = 0; row < rowCount; row++) {
    let hasDifferences = false;
    for (let y = row * CELL_SIZE; y < Math.min((row + 1) * CELL_SIZE, overlap.height); y++) {
      if (isRowIdentical(overlap, y)) continue;
      accumulateRow(overlap, cells, y);
      hasDifferences = true;
    }
    if (hasDifferences) collectCandidates(cells, row);
  }
  return cells;
}

import { CHANNEL_COUNT, type ImageView, type Overlap, toLuma } from "./pixels.ts";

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

const CELL_ROW_BYTES = CELL_SIZE * CHANNEL_COUNT;

function getRow({ data, origin, rowBytes }: ImageView, y: number, width: number): DataView {
  return new DataView(data.buffer, data.byteOffset + origin + y * rowBytes, width * CHANNEL_COUNT);
}

function areRowsIdentical(older: DataView, newer: DataView): boolean {
  const olderBytes = Buffer.from(older.buffer, older.byteOffset, older.byteLength);
  return olderBytes.equals(Buffer.from(newer.buffer, newer.byteOffset, newer.byteLength));
}

/**
 * True when each of four bytes differs by -3 to 4. Alternate bytes are spread into 16-bit lanes,
 * where 0x103 plus such a difference falls in 0x100 to 0x107.
 */
function areBytesClose(older: DataView, newer: DataView, offset: number): boolean {
  const olderWord = older.getInt32(offset, true);
  const newerWord = newer.getInt32(offset, true);
  const evenLanes = (newerWord & 0xff_00ff) + 0x103_0103 - (olderWord & 0xff_00ff);
  const oddLanes = ((newerWord >> 8) & 0xff_00ff) + 0x103_0103 - ((olderWord >> 8) & 0xff_00ff);
  return (evenLanes & 0x3f8_03f8) === 0x100_0100 && (oddLanes & 0x3f8_03f8) === 0x100_0100;
}

/** Adds one row of pixels to the cells that start at `firstCellIndex`. */
function accumulateRow(
  cells: CellDifferences,
  { older, newer, firstCellIndex }: { older: DataView; newer: DataView; firstCellIndex: number },
): void {
  const { channelSums, lumaPeaks } = cells;
  const byteCount = newer.byteLength;

  for (
    let start = 0, cellIndex = firstCellIndex;
    start < byteCount;
    start += CELL_ROW_BYTES, cellIndex++
  ) {
    const end = Math.min(start + CELL_ROW_BYTES, byteCount);
    const isNegligible =
      end - start === CELL_ROW_BYTES &&
      areBytesClose(older, newer, start) &&
      areBytesClose(older, newer, start + 4) &&
      areBytesClose(older, newer, start + 8);
    if (isNegligible) continue;

    const sumIndex = cellIndex * CHANNEL_COUNT;
    for (let offset = start; offset < end; offset += CHANNEL_COUNT) {
      const red = newer.getUint8(offset) - older.getUint8(offset);
      const green = newer.getUint8(offset + 1) - older.getUint8(offset + 1);
      const blue = newer.getUint8(offset + 2) - older.getUint8(offset + 2);
      channelSums[sumIndex] = (channelSums[sumIndex] ?? 0) + red;
      channelSums[sumIndex + 1] = (channelSums[sumIndex + 1] ?? 0) + green;
      channelSums[sumIndex + 2] = (channelSums[sumIndex + 2] ?? 0) + blue;
      lumaPeaks[cellIndex] = Math.max(
        lumaPeaks[cellIndex] ?? 0,
        Math.abs(toLuma(red, green, blue)),
      );
    }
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
      const older = getRow(overlap.older, y, overlap.width);
      const newer = getRow(overlap.newer, y, overlap.width);
      if (areRowsIdentical(older, newer)) continue;
      accumulateRow(cells, { older, newer, firstCellIndex: row * columnCount });
      hasDifferences = true;
    }
    if (hasDifferences) collectCandidates(cells, row);
  }
  return cells;
}

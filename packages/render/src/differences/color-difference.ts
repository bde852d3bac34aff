import { CELL_SIZE, type CellDifferences } from "./cells.ts";
import { CHANNEL_COUNT, toLuma } from "./pixels.ts";

const CELL_AREA = CELL_SIZE * CELL_SIZE;
const WINDOW_SIZE = 3;

/** Both measures run from 0 to 255, over the window of 3 × 3 cells around one cell. */
interface ColorDifference {
  /** The shift that every cell of the window shares. Noise and misplaced edges have no shared sign. */
  tint: number;
  /** The window's mean chroma shift, which finds recoloured text of the same lightness. */
  chroma: number;
}

interface ChannelShift {
  mean: number;
  shared: number;
}

function measureChannel(cells: CellDifferences, cellIndex: number, channel: number): ChannelShift {
  const { channelSums, columnCount, rowCount } = cells;
  const left = Math.max(Math.min((cellIndex % columnCount) - 1, columnCount - WINDOW_SIZE), 0);
  const top = Math.max(
    Math.min(Math.floor(cellIndex / columnCount) - 1, rowCount - WINDOW_SIZE),
    0,
  );
  let total = 0;
  let lowest = 255 * CELL_AREA;
  let highest = -lowest;
  for (let row = top; row < Math.min(top + WINDOW_SIZE, rowCount); row++) {
    for (let column = left; column < Math.min(left + WINDOW_SIZE, columnCount); column++) {
      const sum = channelSums[(row * columnCount + column) * CHANNEL_COUNT + channel] ?? 0;
      total += sum;
      lowest = Math.min(lowest, sum);
      highest = Math.max(highest, sum);
    }
  }
  return {
    mean: total / (WINDOW_SIZE ** 2 * CELL_AREA),
    shared: Math.max(lowest, -highest, 0) / CELL_AREA,
  };
}

export function measureColorDifference(cells: CellDifferences, cellIndex: number): ColorDifference {
  const red = measureChannel(cells, cellIndex, 0);
  const green = measureChannel(cells, cellIndex, 1);
  const blue = measureChannel(cells, cellIndex, 2);
  const luma = toLuma(red.mean, green.mean, blue.mean);
  return {
    tint: Math.max(red.shared, green.shared, blue.shared),
    chroma: Math.max(Math.abs(red.mean - luma), Math.abs(blue.mean - luma)),
  };
}

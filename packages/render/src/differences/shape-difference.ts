import { CELL_SIZE } from "./cells.ts";
import { type ImageView, type Overlap, type Point, readLuma } from "./pixels.ts";

/** A cell with a one-pixel margin to shift into. */
const PATCH_SIZE = CELL_SIZE + 2;

/** Keeps faint noise on a flat area from counting as a large fraction of its contrast. */
const CONTRAST_OFFSET = 64;

/** Rasterisers snap each glyph to the pixel grid, so a cell may match up to a pixel away. */
const AXIS_SHIFTS = [0, -0.5, 0.5, -1, 1];

/** Nearest first. A half-pixel shift reads the mean of the neighbouring pixels. */
const SHIFTS = AXIS_SHIFTS.flatMap((y) => AXIS_SHIFTS.map((x) => ({ x, y })))
  .toSorted((first, second) => Math.hypot(first.x, first.y) - Math.hypot(second.x, second.y))
  .map(({ x, y }) => ({
    left: Math.floor(x),
    right: Math.ceil(x) | 0,
    top: Math.floor(y) * PATCH_SIZE,
    bottom: (Math.ceil(y) | 0) * PATCH_SIZE,
  }));

// Reused between cells, because a page has tens of thousands of them.
const blurredRows = new Int16Array((PATCH_SIZE + 2) * PATCH_SIZE);
const olderPatch = new Int16Array(PATCH_SIZE * PATCH_SIZE);
const newerPatch = new Int16Array(PATCH_SIZE * PATCH_SIZE);

function clampCoordinate(value: number, size: number): number {
  return Math.min(Math.max(value, 0), size - 1);
}

/** Reads luma through a 1-2-1 blur, which removes ringing and evens out anti-aliasing. */
function readPatch(
  patch: Int16Array,
  view: ImageView,
  { x, y, width, height }: Point & Pick<Overlap, "width" | "height">,
): void {
  for (let row = 0; row < PATCH_SIZE + 2; row++) {
    const sourceY = clampCoordinate(y + row - 2, height);
    let previous = readLuma(view, clampCoordinate(x - 2, width), sourceY);
    let current = readLuma(view, clampCoordinate(x - 1, width), sourceY);
    for (let column = 0; column < PATCH_SIZE; column++) {
      const next = readLuma(view, clampCoordinate(x + column, width), sourceY);
      blurredRows[row * PATCH_SIZE + column] = previous + 2 * current + next;
      previous = current;
      current = next;
    }
  }
  for (let index = 0; index < patch.length; index++) {
    const above = blurredRows[index] ?? 0;
    const below = blurredRows[index + 2 * PATCH_SIZE] ?? 0;
    patch[index] = (above + 2 * (blurredRows[index + PATCH_SIZE] ?? 0) + below) >> 4;
  }
}

function measureShiftedError(
  { left, right, top, bottom }: (typeof SHIFTS)[number],
  cutoff: number,
): number {
  let largestError = 0;
  for (let row = 1; row <= CELL_SIZE && largestError < cutoff; row++) {
    for (let index = row * PATCH_SIZE + 1; index <= row * PATCH_SIZE + CELL_SIZE; index++) {
      const upper = (olderPatch[index + top + left] ?? 0) + (olderPatch[index + top + right] ?? 0);
      const lower =
        (olderPatch[index + bottom + left] ?? 0) + (olderPatch[index + bottom + right] ?? 0);
      largestError = Math.max(
        largestError,
        Math.abs((newerPatch[index] ?? 0) - ((upper + lower) >> 2)),
      );
    }
  }
  return largestError;
}

function measureContrast(): number {
  let lowest = 255;
  let highest = 0;
  for (let index = 0; index < olderPatch.length; index++) {
    lowest = Math.min(lowest, olderPatch[index] ?? 0, newerPatch[index] ?? 0);
    highest = Math.max(highest, olderPatch[index] ?? 0, newerPatch[index] ?? 0);
  }
  return highest - lowest;
}

/**
 * The luma difference that no small shift explains in the cell whose top left pixel is `corner`,
 * as a fraction of the cell's contrast. The search ends early once it is within `tolerance`.
 */
export function measureShapeDifference(overlap: Overlap, corner: Point, tolerance: number): number {
  const area = { x: corner.x, y: corner.y, width: overlap.width, height: overlap.height };
  readPatch(olderPatch, overlap.older, area);
  readPatch(newerPatch, overlap.newer, area);
  const contrast = measureContrast() + CONTRAST_OFFSET;
  let lowestError = 255;
  for (const shift of SHIFTS) {
    lowestError = Math.min(lowestError, measureShiftedError(shift, lowestError));
    if (lowestError <= tolerance * contrast) break;
  }
  return lowestError / contrast;
}

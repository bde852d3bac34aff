import { sampleEdges } from "./edges.ts";
import { createView, type Point, readLuma, type RgbImage } from "./pixels.ts";

/** The largest shift of a whole page that is treated as no change: 1.5 pt at 240 dpi. */
export const MAX_PAGE_SHIFT_PIXELS = 5;

/** Caps each sample's cost, so that edited areas cannot outvote unchanged ones. */
const MAX_SAMPLE_COST = 64;

/** A resized canvas keeps its artwork at the start, the centre or the end of each axis. */
function listAxisOffsets(sizeDifference: number): number[] {
  const offsets = new Set<number>();
  for (let distance = 0; distance <= MAX_PAGE_SHIFT_PIXELS; distance++) {
    for (const anchor of [0, Math.round(sizeDifference / 2), sizeDifference]) {
      offsets.add(anchor + distance).add(anchor - distance);
    }
  }
  return [...offsets];
}

/** Finds the position of the newer image's top left corner in the older image. */
export function findOffset(older: RgbImage, newer: RgbImage): Point {
  const olderView = createView(older);
  const newerView = createView(newer);
  const samples = sampleEdges(newerView, newer).flatMap(({ x, y }) =>
    [-1, 0, 1].map((step) => ({
      x: x + step,
      y: y + step,
      luma: readLuma(newerView, x + step, y + step),
    })),
  );

  let bestOffset = { x: 0, y: 0 };
  let lowestCost = Infinity;

  function measureCost(offset: Point): number {
    let cost = 0;
    for (const sample of samples) {
      const x = sample.x + offset.x;
      const y = sample.y + offset.y;
      const isInside = x >= 0 && y >= 0 && x < older.width && y < older.height;
      const error = isInside ? Math.abs(readLuma(olderView, x, y) - sample.luma) : MAX_SAMPLE_COST;
      cost += Math.min(error, MAX_SAMPLE_COST);
      if (cost >= lowestCost) break;
    }
    return cost;
  }

  for (const y of listAxisOffsets(older.height - newer.height)) {
    for (const x of listAxisOffsets(older.width - newer.width)) {
      const cost = measureCost({ x, y });
      if (cost < lowestCost) {
        lowestCost = cost;
        bestOffset = { x, y };
      }
    }
  }
  return bestOffset;
}

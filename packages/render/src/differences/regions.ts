import { CELL_SIZE } from "./cells.ts";
import type { Box, Point } from "./pixels.ts";

/** More regions than a person would step through are merged into fewer, larger ones. */
const MAX_REGION_COUNT = 100;

export function joinBoxes(first: Box, second: Box): Box {
  const x = Math.min(first.x, second.x);
  const y = Math.min(first.y, second.y);
  const right = Math.max(first.x + first.width, second.x + second.width);
  const bottom = Math.max(first.y + first.height, second.y + second.height);
  return { x, y, width: right - x, height: bottom - y };
}

function containsBox(outer: Box, inner: Box): boolean {
  const joined = joinBoxes(outer, inner);
  return joined.width === outer.width && joined.height === outer.height;
}

/** Larger than any bucket column, so that a key identifies one bucket. */
const KEY_STRIDE = 2 ** 16;

const NEIGHBOUR_KEY_OFFSETS = [-KEY_STRIDE, 0, KEY_STRIDE].flatMap((row) => [
  row - 1,
  row,
  row + 1,
]);

/** Sorts cells into square buckets, and bounds each group of touching buckets. */
function findClusters(cellCorners: Point[], bucketSize: number): Box[] {
  const boundsByKey = new Map<number, Box>();
  for (const { x, y } of cellCorners) {
    const key = Math.floor(y / bucketSize) * KEY_STRIDE + Math.floor(x / bucketSize);
    const cell = { x, y, width: CELL_SIZE, height: CELL_SIZE };
    boundsByKey.set(key, joinBoxes(boundsByKey.get(key) ?? cell, cell));
  }

  const clusters: Box[] = [];
  for (const [firstKey, firstBounds] of boundsByKey) {
    let cluster = firstBounds;
    const pendingKeys = [firstKey];
    for (let key = pendingKeys.pop(); key !== undefined; key = pendingKeys.pop()) {
      const bounds = boundsByKey.get(key);
      if (!bounds) continue;
      boundsByKey.delete(key);
      cluster = joinBoxes(cluster, bounds);
      for (const offset of NEIGHBOUR_KEY_OFFSETS) pendingKeys.push(key + offset);
    }
    clusters.push(cluster);
  }
  return clusters;
}

/** Groups changed cells into regions. Cells closer than `gapPixels` always share one. */
export function groupIntoRegions(cellCorners: Point[], gapPixels: number): Box[] {
  const clusters = findClusters(cellCorners, gapPixels);
  if (clusters.length > MAX_REGION_COUNT) return groupIntoRegions(cellCorners, 2 * gapPixels);
  return clusters.filter(
    (inner) => !clusters.some((outer) => outer !== inner && containsBox(outer, inner)),
  );
}

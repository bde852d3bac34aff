import { CELL_SIZE, type CellDifferences, measureCells } from "./cells.ts";
import { measureColorDifference } from "./color-difference.ts";
import { sampleEdges } from "./edges.ts";
import type { Overlap, Point } from "./pixels.ts";
import { measureShapeDifference } from "./shape-difference.ts";

const MIN_VISIBLE_LUMA_PEAK = 16;

interface Tolerances {
  shape: number;
  tint: number;
  chroma: number;
}

/**
 * Compression and resampling disturb every edge of a page, whereas an edit disturbs a few. So the
 * upper quartile of edges gives the noise level, and clean exports are held to a stricter standard.
 * Each tolerance is capped, because on a redesigned page most edges are edits.
 */
function estimateTolerances(overlap: Overlap): Tolerances {
  const errors = sampleEdges(overlap.newer, overlap)
    .map(({ x, y }) => measureShapeDifference(overlap, { x: x - 1, y: y - 1 }, 0))
    .toSorted((first, second) => first - second);
  const noise = errors[Math.floor(errors.length * 0.75)] ?? 0;
  return {
    shape: Math.min(0.14 + 3 * noise, 0.28),
    tint: Math.min(5 + 400 * noise, 16),
    chroma: Math.min(14 + 500 * noise, 32),
  };
}

function getCellCorner({ columnCount }: CellDifferences, index: number): Point {
  return { x: (index % columnCount) * CELL_SIZE, y: Math.floor(index / columnCount) * CELL_SIZE };
}

/** Returns the top left pixel of each cell whose shape or colour changed. */
export function findChangedCells(overlap: Overlap): Point[] {
  const cells = measureCells(overlap);
  if (cells.candidateIndexes.length === 0) return [];
  const tolerances = estimateTolerances(overlap);

  function hasShapeChanged(index: number): boolean {
    if ((cells.lumaPeaks[index] ?? 0) <= MIN_VISIBLE_LUMA_PEAK) return false;
    return (
      measureShapeDifference(overlap, getCellCorner(cells, index), tolerances.shape) >
      tolerances.shape
    );
  }

  function hasColorChanged(index: number): boolean {
    const { tint, chroma } = measureColorDifference(cells, index);
    return tint > tolerances.tint || chroma > tolerances.chroma;
  }

  return cells.candidateIndexes
    .filter((index) => hasColorChanged(index) || hasShapeChanged(index))
    .map((index) => getCellCorner(cells, index));
}

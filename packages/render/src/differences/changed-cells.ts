import { CELL_SIZE, type CellDifferences, measureCells } from "./cells.ts";
import { measureColorDifference } from "./color-difference.ts";
import { sampleEdges } from "./edges.ts";
import type { Overlap, Point } from "./pixels.ts";
import { measureShapeDifference } from "./shape-difference.ts";

interface Tolerances {
  shape: number;
  tint: number;
  chroma: number;
}

/**
 * Compression and resampling disturb every edge of a page, whereas an edit disturbs a few. So the
 * median edge gives the noise level, and clean exports are held to a stricter standard.
 */
function estimateTolerances(overlap: Overlap): Tolerances {
  const errors = sampleEdges(overlap.newer, overlap)
    .map(({ x, y }) => measureShapeDifference(overlap, { x: x - 1, y: y - 1 }, 0))
    .toSorted((first, second) => first - second);
  const noise = errors[Math.floor(errors.length / 2)] ?? 0;
  return {
    shape: Math.min(18 + 2.5 * noise, 56),
    tint: Math.min(5 + 4 * noise, 16),
    chroma: Math.min(14 + 5 * noise, 32),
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
    if ((cells.lumaPeaks[index] ?? 0) <= tolerances.shape) return false;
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

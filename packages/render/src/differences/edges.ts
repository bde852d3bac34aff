import { type ImageView, type Point, readLuma } from "./pixels.ts";

const GRID_SIZE = 40;
const MIN_EDGE_CONTRAST = 16;

/** Finds the strongest edge on the diagonal of each cell of a grid, so that samples are spread out. */
export function sampleEdges(
  view: ImageView,
  { width, height }: { width: number; height: number },
): Point[] {
  const cellWidth = (width - 2) / GRID_SIZE;
  const cellHeight = (height - 2) / GRID_SIZE;
  // Contrast is measured across two pixels, so steps of two miss no edge.
  const stepCount =
    Math.min(width, height) > 2 ? Math.ceil(Math.max(cellWidth, cellHeight) / 2) : 0;

  function findStrongestEdge(column: number, row: number): Point | undefined {
    let strongestEdge: Point | undefined;
    let highestContrast = MIN_EDGE_CONTRAST;
    for (let step = 0; step < stepCount; step++) {
      const x = 1 + Math.floor((column + step / stepCount) * cellWidth);
      const y = 1 + Math.floor((row + step / stepCount) * cellHeight);
      const contrast = Math.abs(readLuma(view, x + 1, y + 1) - readLuma(view, x - 1, y - 1));
      if (contrast > highestContrast) {
        highestContrast = contrast;
        strongestEdge = { x, y };
      }
    }
    return strongestEdge;
  }

  const edges: Point[] = [];
  for (let row = 0; row < GRID_SIZE; row++) {
    for (let column = 0; column < GRID_SIZE; column++) {
      const edge = findStrongestEdge(column, row);
      if (edge) edges.push(edge);
    }
  }
  return edges;
}

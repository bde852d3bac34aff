import type { Box, Point } from "./schemas.ts";

/** Returns the smallest box that contains `points`, which must not be empty. */
export function getBoundingBox(points: readonly Point[]): Box {
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

/** Returns the smallest box that contains `boxes`, which must not be empty. */
export function getUnionBox(boxes: readonly Box[]): Box {
  return getBoundingBox(
    boxes.flatMap((box) => [box, { x: box.x + box.width, y: box.y + box.height }]),
  );
}

export function getBoxCenter(box: Box): Point {
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export function expandBox(box: Box, margin: number): Box {
  return {
    x: box.x - margin,
    y: box.y - margin,
    width: box.width + 2 * margin,
    height: box.height + 2 * margin,
  };
}

/** Boxes that only share an edge count as overlapping. */
export function doBoxesOverlap(first: Box, second: Box): boolean {
  return (
    first.x <= second.x + second.width &&
    second.x <= first.x + first.width &&
    first.y <= second.y + second.height &&
    second.y <= first.y + first.height
  );
}

export function containsPoint(box: Box, point: Point): boolean {
  return doBoxesOverlap(box, { ...point, width: 0, height: 0 });
}

export function hasArea(box: Box): boolean {
  return box.width > 0 && box.height > 0;
}

import { containsPoint, expandBox, getBoxCenter } from "./boxes.ts";
import { toFrameBox, toFramePoint } from "./frames.ts";
import { getLabelCenter, getLabelPlacement } from "./labels.ts";
import { getMarkBounds } from "./marks.ts";
import type { Box, Mark, Point } from "./schemas.ts";

/** Every value is in the units of `frame`. */
interface HitTestOptions {
  point: Point;
  frame: Box;
  /** How far `point` may be from an outline or a label. */
  tolerance: number;
  /** The diameter of a label. */
  labelSize: number;
}

function getDistanceToSegment(point: Point, [start, end]: [Point, Point]): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  const projection = (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
  const fraction = squaredLength === 0 ? 0 : Math.min(Math.max(projection / squaredLength, 0), 1);
  return Math.hypot(start.x + fraction * deltaX - point.x, start.y + fraction * deltaY - point.y);
}

function hitsPolyline(pagePoints: readonly Point[], options: HitTestOptions): boolean {
  const points = pagePoints.map((point) => toFramePoint(point, options.frame));
  return points.some(
    (start, index) =>
      getDistanceToSegment(options.point, [start, points[index + 1] ?? start]) <= options.tolerance,
  );
}

function hitsEllipse(box: Box, point: Point): boolean {
  const center = getBoxCenter(box);
  return Math.hypot((point.x - center.x) / box.width, (point.y - center.y) / box.height) <= 0.5;
}

function hitsShape(mark: Mark, options: HitTestOptions): boolean {
  const bounds = expandBox(toFrameBox(getMarkBounds(mark), options.frame), options.tolerance);
  if (!containsPoint(bounds, options.point)) return false;
  switch (mark.shape) {
    case "pin":
    case "rect":
      return true;
    case "circle":
      return hitsEllipse(bounds, options.point);
    case "arrow":
      return hitsPolyline([mark.geometry.from, mark.geometry.to], options);
    case "freehand":
      return hitsPolyline(mark.geometry.points, options);
  }
}

function getDistanceToLabel(mark: Mark, options: HitTestOptions): number {
  const center = getLabelCenter(getLabelPlacement(mark), options);
  return Math.hypot(center.x - options.point.x, center.y - options.point.y);
}

function getBoundsArea(mark: Mark): number {
  const { width, height } = getMarkBounds(mark);
  return width * height;
}

/**
 * Returns every mark under `options.point`, best match first: marks hit on their label, nearest
 * first, and then marks hit on their shape, smallest first.
 */
export function findMarksAtPoint<T extends Mark>(
  marks: readonly T[],
  options: HitTestOptions,
): T[] {
  const labelRadius = options.labelSize / 2 + options.tolerance;
  const getDistance = (mark: T): number => getDistanceToLabel(mark, options);

  const labelHits = marks.filter((mark) => getDistance(mark) <= labelRadius);
  labelHits.sort((first, second) => getDistance(first) - getDistance(second));

  const shapeHits = marks.filter(
    (mark) => getDistance(mark) > labelRadius && hitsShape(mark, options),
  );
  shapeHits.sort((first, second) => getBoundsArea(first) - getBoundsArea(second));

  return [...labelHits, ...shapeHits];
}

import simplify from "simplify-js";
import { toFramePoint, toPagePoint } from "./frames.ts";
import { MAX_FREEHAND_POINTS, type Box, type Point } from "./schemas.ts";

/** In the units of `frame`: less than half a screen pixel. */
const INITIAL_TOLERANCE = 0.4;

/**
 * Removes the points of a freehand stroke that make no visible difference at the size of `frame`.
 * The tolerance doubles until at most MAX_FREEHAND_POINTS remain.
 */
export function simplifyStroke(pagePoints: readonly Point[], frame: Box): Point[] {
  let points = pagePoints.map((point) => toFramePoint(point, frame));
  let tolerance = INITIAL_TOLERANCE;
  do {
    points = simplify(points, tolerance);
    tolerance *= 2;
  } while (points.length > MAX_FREEHAND_POINTS);
  return points.map((point) => toPagePoint(point, frame));
}

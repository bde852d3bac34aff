// Page coordinates run from 0 to 1 on each axis. A frame is the box that the whole page occupies
// in an output space, such as screen pixels or PDF points.
import type { Box, Point } from "./schemas.ts";

export function toFramePoint(pagePoint: Point, frame: Box): Point {
  return { x: frame.x + pagePoint.x * frame.width, y: frame.y + pagePoint.y * frame.height };
}

export function toFrameBox(pageBox: Box, frame: Box): Box {
  const { x, y } = toFramePoint(pageBox, frame);
  return { x, y, width: pageBox.width * frame.width, height: pageBox.height * frame.height };
}

/** The inverse of `toFramePoint`. A point outside `frame` is clamped to the page's edge. */
export function toPagePoint(framePoint: Point, frame: Box): Point {
  return clampToPage({
    x: (framePoint.x - frame.x) / frame.width,
    y: (framePoint.y - frame.y) / frame.height,
  });
}

function clampToPage({ x, y }: Point): Point {
  return { x: Math.min(Math.max(x, 0), 1), y: Math.min(Math.max(y, 0), 1) };
}

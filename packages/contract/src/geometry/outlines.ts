import { toFrameBox, toFramePoint } from "./frames.ts";
import type { Box, Mark, Point } from "./schemas.ts";

const ARROW_HEAD_ANGLE = Math.PI / 6;

interface OutlineOptions {
  frame: Box;
  /** In the units of `frame`, so that the head keeps its size at any scale. */
  arrowHeadLength: number;
}

function formatPoint({ x, y }: Point): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

function formatPolyline(points: readonly Point[]): string {
  return `M${points.map(formatPoint).join("L")}`;
}

export function getRectanglePath({ x, y, width, height }: Box): string {
  const corners = [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
  return `${formatPolyline(corners)}Z`;
}

/** Uses quarter arcs: the centre of a half arc moves by whole pixels when its radius is rounded. */
export function getEllipsePath({ x, y, width, height }: Box): string {
  const radii = { x: width / 2, y: height / 2 };
  const left = { x, y: y + radii.y };
  const vertices = [
    left,
    { x: x + radii.x, y },
    { x: x + width, y: y + radii.y },
    { x: x + radii.x, y: y + height },
    left,
  ];
  return `M${vertices.map(formatPoint).join(`A${formatPoint(radii)} 0 0 1 `)}Z`;
}

function formatArrow({ from, to }: { from: Point; to: Point }, headLength: number): string {
  const shaftAngle = Math.atan2(from.y - to.y, from.x - to.x);
  const length = Math.min(headLength, Math.hypot(from.x - to.x, from.y - to.y) / 2);
  const getHeadCorner = (angle: number): Point => ({
    x: to.x + length * Math.cos(shaftAngle + angle),
    y: to.y + length * Math.sin(shaftAngle + angle),
  });
  const head = [getHeadCorner(-ARROW_HEAD_ANGLE), to, getHeadCorner(ARROW_HEAD_ANGLE)];
  return formatPolyline([from, to]) + formatPolyline(head);
}

/** Returns SVG path data to stroke, in the units of `frame`. A pin has only a label, and no path. */
export function getOutlinePath(mark: Mark, { frame, arrowHeadLength }: OutlineOptions): string {
  switch (mark.shape) {
    case "pin":
      return "";
    case "rect":
      return getRectanglePath(toFrameBox(mark.geometry, frame));
    case "circle":
      return getEllipsePath(toFrameBox(mark.geometry, frame));
    case "arrow": {
      const from = toFramePoint(mark.geometry.from, frame);
      const to = toFramePoint(mark.geometry.to, frame);
      return formatArrow({ from, to }, arrowHeadLength);
    }
    case "freehand":
      return formatPolyline(mark.geometry.points.map((point) => toFramePoint(point, frame)));
  }
}

import { getBoundingBox } from "./boxes.ts";
import type { Box, Mark, Point, Shape } from "./schemas.ts";

/** How far an inscribed ellipse's 45° point is from the box's corner, as a fraction of each side. */
const ELLIPSE_CORNER_INSET = (1 - Math.SQRT1_2) / 2;

/** Returns the mark's bounding box in page coordinates. A pin's box has no area. */
export function getMarkBounds(mark: Mark): Box {
  switch (mark.shape) {
    case "pin":
      return getBoundingBox([mark.geometry]);
    case "rect":
    case "circle":
      return mark.geometry;
    case "arrow":
      return getBoundingBox([mark.geometry.from, mark.geometry.to]);
    case "freehand":
      return getBoundingBox(mark.geometry.points);
  }
}

/** Returns the point on the mark's outline, in page coordinates, that carries its number. */
export function getLabelAnchor(mark: Mark): Point {
  switch (mark.shape) {
    case "pin":
    case "rect":
      return { x: mark.geometry.x, y: mark.geometry.y };
    case "circle":
      return {
        x: mark.geometry.x + mark.geometry.width * ELLIPSE_CORNER_INSET,
        y: mark.geometry.y + mark.geometry.height * ELLIPSE_CORNER_INSET,
      };
    case "arrow":
      return mark.geometry.from;
    case "freehand":
      return mark.geometry.points.reduce((topLeft, point) =>
        point.x + point.y < topLeft.x + topLeft.y ? point : topLeft,
      );
  }
}

/**
 * Returns the offset from the anchor to the centre of a label of diameter `labelSize`. A pin's
 * label touches the anchor with its bottom left corner, so that the pinned detail stays visible.
 */
export function getLabelOffset(shape: Shape, labelSize: number): Point {
  return shape === "pin" ? { x: labelSize / 2, y: -labelSize / 2 } : { x: 0, y: 0 };
}

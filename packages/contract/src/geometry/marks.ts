import { getBoundingBox } from "./boxes.ts";
import type { Box, Mark } from "./schemas.ts";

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

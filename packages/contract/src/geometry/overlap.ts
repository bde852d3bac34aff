import { doBoxesOverlap, expandBox, getBoundingBox } from "./boxes.ts";
import { toFrameBox } from "./frames.ts";
import { getMarkBounds } from "./marks.ts";
import type { Box, Mark, Shape, Size } from "./schemas.ts";

/**
 * The margin around a mark that still counts as its area, as a fraction of the page's mean side.
 * A box encloses its subject, whereas a pin, an arrow's tip or an underline is placed beside it.
 */
const AREA_MARGINS: Record<Shape, number> = {
  pin: 0.03,
  arrow: 0.03,
  freehand: 0.015,
  rect: 0,
  circle: 0,
};

/** Whether `region`, in page coordinates, overlaps the area that `mark` refers to. */
export function overlapsRegion(
  mark: Mark,
  { region, pageSize }: { region: Box; pageSize: Size },
): boolean {
  const frame = { x: 0, y: 0, width: pageSize.width, height: pageSize.height };
  const target = mark.shape === "arrow" ? getBoundingBox([mark.geometry.to]) : getMarkBounds(mark);
  const margin = AREA_MARGINS[mark.shape] * Math.sqrt(pageSize.width * pageSize.height);
  return doBoxesOverlap(expandBox(toFrameBox(target, frame), margin), toFrameBox(region, frame));
}

import { getBoundingBox, getBoxCenter } from "./boxes.ts";
import { toFramePoint } from "./frames.ts";
import { getMarkBounds } from "./marks.ts";
import type { Box, Mark, Point } from "./schemas.ts";

/** Within this fraction of a page's edge, a label that faces outwards would leave a phone's screen. */
const EDGE_MARGIN = 0.04;

export const DEFAULT_LABEL_DIRECTION: Point = { x: 1, y: -1 };

export interface LabelPlacement {
  /** The point on the mark, in page coordinates, that one corner of the label touches. */
  anchor: Point;
  /** The side of `anchor` on which the label lies: 1 or -1 on each axis. */
  direction: Point;
}

function getInwardSign(sign: number, [start, end]: [number, number]): number {
  const distanceToEdge = sign > 0 ? 1 - end : start;
  return distanceToEdge < EDGE_MARGIN ? -sign : sign;
}

/** Reverses `direction` on each axis on which it would lead from `box` off the page. */
function getInwardDirection(direction: Point, box: Box): Point {
  return {
    x: getInwardSign(direction.x, [box.x, box.x + box.width]),
    y: getInwardSign(direction.y, [box.y, box.y + box.height]),
  };
}

function getOuterPlacement(mark: Mark): LabelPlacement {
  const bounds = getMarkBounds(mark);
  const direction = getInwardDirection(DEFAULT_LABEL_DIRECTION, bounds);
  switch (mark.shape) {
    case "pin":
      return { anchor: mark.geometry, direction };
    case "rect":
    case "circle": {
      const center = getBoxCenter(bounds);
      const extent = mark.shape === "rect" ? 1 / 2 : Math.SQRT1_2 / 2;
      const anchor = {
        x: center.x + direction.x * extent * bounds.width,
        y: center.y + direction.y * extent * bounds.height,
      };
      return { anchor, direction };
    }
    case "arrow": {
      const { from, to } = mark.geometry;
      return { anchor: from, direction: { x: from.x < to.x ? -1 : 1, y: from.y > to.y ? 1 : -1 } };
    }
    case "freehand": {
      const getProjection = ({ x, y }: Point): number => x * direction.x + y * direction.y;
      const anchor = mark.geometry.points.reduce((outermost, point) =>
        getProjection(point) > getProjection(outermost) ? point : outermost,
      );
      return { anchor, direction };
    }
  }
}

/** Places a mark's number outside its shape, so that the marked area stays visible at any size. */
export function getLabelPlacement(mark: Mark): LabelPlacement {
  const { anchor, direction } = getOuterPlacement(mark);
  return { anchor, direction: getInwardDirection(direction, getBoundingBox([anchor])) };
}

/** Returns the centre of a label of diameter `labelSize`, in the units of `frame`. */
export function getLabelCenter(
  { anchor, direction }: LabelPlacement,
  { frame, labelSize }: { frame: Box; labelSize: number },
): Point {
  const { x, y } = toFramePoint(anchor, frame);
  return { x: x + (direction.x * labelSize) / 2, y: y + (direction.y * labelSize) / 2 };
}

import { isDeepStrictEqual } from "node:util";
import { findOffset, MAX_PAGE_SHIFT_PIXELS } from "./alignment.ts";
import { findChangedCells } from "./changed-cells.ts";
import { type Box, createView, type Point, type RgbImage } from "./pixels.ts";
import { groupIntoRegions } from "./regions.ts";

/** Changes closer than this fraction of the page's mean side read as one edit. */
const REGION_GAP_FRACTION = 0.012;
const MIN_REGION_GAP_PIXELS = 12;

/** Both are in the older image's pixels. */
export interface ImageComparison {
  newerFrame: Box;
  regions: Box[];
}

export function intersectBoxes(box: Box, bounds: Box): Box {
  function clampToBounds({ x, y }: Point): Point {
    return {
      x: Math.min(Math.max(x, bounds.x), bounds.x + bounds.width),
      y: Math.min(Math.max(y, bounds.y), bounds.y + bounds.height),
    };
  }
  const start = clampToBounds(box);
  const end = clampToBounds({ x: box.x + box.width, y: box.y + box.height });
  return { ...start, width: end.x - start.x, height: end.y - start.y };
}

/** A page's outermost pixels are partly blank, so they are comparable only if the edges coincide. */
function findSharedArea(olderFrame: Box, newerFrame: Box): Box {
  if (isDeepStrictEqual(olderFrame, newerFrame)) return olderFrame;
  const { x, y, width, height } = intersectBoxes(newerFrame, olderFrame);
  const inset = Math.min(width, height) > 2 ? 1 : 0;
  return { x: x + inset, y: y + inset, width: width - 2 * inset, height: height - 2 * inset };
}

/** The strips of `frame` outside `otherFrame`: canvas that was added or cut off. */
function listUnsharedStrips(frame: Box, otherFrame: Box): Box[] {
  const shared = intersectBoxes(otherFrame, frame);
  const right = shared.x + shared.width;
  const bottom = shared.y + shared.height;
  const strips = [
    { ...frame, height: shared.y - frame.y },
    { ...frame, y: bottom, height: frame.y + frame.height - bottom },
    { ...shared, x: frame.x, width: shared.x - frame.x },
    { ...shared, x: right, width: frame.x + frame.width - right },
  ];
  return strips.filter((strip) => Math.min(strip.width, strip.height) > MAX_PAGE_SHIFT_PIXELS);
}

/** Aligns two images of the same scale and finds the regions that differ. */
export function compareImages(older: RgbImage, newer: RgbImage): ImageComparison {
  const olderFrame = { x: 0, y: 0, width: older.width, height: older.height };
  const newerFrame = { ...findOffset(older, newer), width: newer.width, height: newer.height };
  const shared = findSharedArea(olderFrame, newerFrame);

  const changedCells = findChangedCells({
    older: createView(older, shared),
    newer: createView(newer, { x: shared.x - newerFrame.x, y: shared.y - newerFrame.y }),
    width: shared.width,
    height: shared.height,
  });
  const gapPixels = Math.max(
    REGION_GAP_FRACTION * Math.sqrt(shared.width * shared.height),
    MIN_REGION_GAP_PIXELS,
  );
  const regions = [
    ...groupIntoRegions(changedCells, gapPixels).map((box) => ({
      ...box,
      x: box.x + shared.x,
      y: box.y + shared.y,
    })),
    ...listUnsharedStrips(olderFrame, newerFrame),
    ...listUnsharedStrips(newerFrame, olderFrame),
  ];
  return {
    newerFrame,
    regions: regions.toSorted((first, second) => first.y - second.y || first.x - second.x),
  };
}

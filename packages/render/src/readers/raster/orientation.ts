import { extractPixels, loadPixels } from "../../images/pixels.ts";
import type { Pixels, Region, Size } from "../reader.ts";

/** How stored pixels become upright: mirror left to right first, then rotate clockwise. */
interface Orientation {
  isMirrored: boolean;
  quarterTurnCount: number;
}

const MIRRORED_EXIF_VALUES = new Set([2, 4, 5, 7]);
const QUARTER_TURNS_BY_EXIF_VALUE: Record<number, number> = { 3: 2, 4: 2, 5: 3, 6: 1, 7: 1, 8: 3 };

export function parseOrientation(exifValue: number = 1): Orientation {
  return {
    isMirrored: MIRRORED_EXIF_VALUES.has(exifValue),
    quarterTurnCount: QUARTER_TURNS_BY_EXIF_VALUE[exifValue] ?? 0,
  };
}

export function getUprightSize({ width, height }: Size, orientation: Orientation): Size {
  return orientation.quarterTurnCount % 2 === 0
    ? { width, height }
    : { width: height, height: width };
}

function rotateCounterclockwise(region: Region): Region {
  return {
    left: region.top,
    top: region.pageWidth - region.left - region.width,
    width: region.height,
    height: region.width,
    pageWidth: region.pageHeight,
    pageHeight: region.pageWidth,
  };
}

export function getStoredRegion(uprightRegion: Region, orientation: Orientation): Region {
  let region = uprightRegion;
  for (let turn = 0; turn < orientation.quarterTurnCount; turn++) {
    region = rotateCounterclockwise(region);
  }
  if (!orientation.isMirrored) return region;
  return { ...region, left: region.pageWidth - region.left - region.width };
}

export async function orientPixels(pixels: Pixels, orientation: Orientation): Promise<Pixels> {
  const { isMirrored, quarterTurnCount } = orientation;
  if (!isMirrored && quarterTurnCount === 0) return pixels;
  const angle = 90 * quarterTurnCount;
  return extractPixels(loadPixels(pixels).flop(isMirrored).rotate(angle));
}

import type { PageInfo, Region, Size } from "./reader.ts";

export const POINTS_PER_INCH = 72;
export const MAX_VECTOR_DPI = 2400;

const MM_PER_INCH = 25.4;

/** Lets an icon or a small sticker be zoomed beyond its preview. */
const MIN_VECTOR_SIDE = 4096;

export function getLongSide(size: Size): number {
  return Math.max(size.width, size.height);
}

export function scaleSize(size: Size, scale: number): Size {
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

/** Shrinks `size` until its long side is at most `maxSide`. It never enlarges. */
export function fitSize(size: Size, maxSide: number): Size {
  return scaleSize(size, Math.min(1, maxSide / getLongSide(size)));
}

export function getVectorFullSize(size: Size, maxScale: number): Size {
  return scaleSize(size, Math.max(maxScale, MIN_VECTOR_SIDE / getLongSide(size)));
}

export function getPhysicalSize(size: Size, unitsPerInch?: number): PageInfo["physicalSize"] {
  if (!unitsPerInch) return null;
  const mmPerUnit = MM_PER_INCH / unitsPerInch;
  return { widthMm: size.width * mmPerUnit, heightMm: size.height * mmPerUnit };
}

export function getWholePageRegion({ width, height }: Size): Region {
  return { left: 0, top: 0, width, height, pageWidth: width, pageHeight: height };
}

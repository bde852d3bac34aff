import type { Element } from "@xmldom/xmldom";
import type { Size } from "../reader.ts";
import { readNumbers } from "./svg-document.ts";

export const CSS_PIXELS_PER_INCH = 96;

const UNITS_PER_INCH: Record<string, number> = { in: 1, cm: 2.54, mm: 25.4, pt: 72, pc: 6 };
const PIXELS_PER_SCREEN_UNIT: Record<string, number> = { "": 1, px: 1, em: 16, rem: 16 };

/** What browsers give an image that states no size. */
const DEFAULT_SIZE = { width: 300, height: 150 };

function readUnit(root: Element, attribute: string): string {
  return (root.getAttribute(attribute) ?? "").replace(/^.*[\d.]/, "").trim();
}

/** Gives undefined for a missing or relative length. */
function readPixelLength(root: Element, attribute: string): number | undefined {
  const [value = 0] = readNumbers(root, attribute);
  const unit = readUnit(root, attribute);
  const unitsPerInch = UNITS_PER_INCH[unit];
  const pixelsPerUnit = unitsPerInch
    ? CSS_PIXELS_PER_INCH / unitsPerInch
    : PIXELS_PER_SCREEN_UNIT[unit];
  return value > 0 && pixelsPerUnit ? value * pixelsPerUnit : undefined;
}

export function hasPhysicalUnits(root: Element): boolean {
  return readUnit(root, "width") in UNITS_PER_INCH;
}

/** The size in CSS pixels. The viewBox supplies whatever the root leaves out. */
export function readSvgSize(root: Element): Size {
  const width = readPixelLength(root, "width");
  const height = readPixelLength(root, "height");
  const [, , boxWidth = 0, boxHeight = 0] = readNumbers(root, "viewBox");
  if (boxWidth <= 0 || boxHeight <= 0) {
    return { width: width ?? DEFAULT_SIZE.width, height: height ?? DEFAULT_SIZE.height };
  }
  const aspectRatio = boxWidth / boxHeight;
  const resolvedWidth = width ?? (height ?? boxHeight) * aspectRatio;
  return { width: resolvedWidth, height: height ?? resolvedWidth / aspectRatio };
}

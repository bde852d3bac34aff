import type { Element } from "@xmldom/xmldom";
import { applyToPoint, compose, inverse } from "transformation-matrix";
import { findElements, readNumbers } from "./svg-document.ts";
import { getMatrixScale, getPageMatrix, readTransform } from "./svg-geometry.ts";

/** cairo's fixed-point coordinates overflow 32,767 px from a pattern's origin, and the fill vanishes. */
const MAX_ORIGIN_DISTANCE = 30_000;

/** librsvg rasterises a pattern's whole tile anew for each shape. This is their sum. */
const MAX_TILE_PIXEL_COUNT = 8192 ** 2;

/** Gives undefined for a tile that is not stated in plain user units. */
function readTile(pattern: Element): Record<"x" | "y" | "width" | "height", number> | undefined {
  const lengths = ["x", "y", "width", "height"].map((name) =>
    Number(pattern.getAttribute(name)?.replace("px", "") ?? 0),
  );
  const [x = 0, y = 0, width = 0, height = 0] = lengths;
  const isInUserSpace = pattern.getAttribute("patternUnits") === "userSpaceOnUse";
  return isInUserSpace && lengths.every(Number.isFinite) && width && height
    ? { x, y, width, height }
    : undefined;
}

/**
 * Moves each pattern's origin to the middle of the artwork by a whole number of repeats.
 * Illustrator puts it thousands of units away.
 */
export function recenterPatterns(root: Element): void {
  const [rootWidth = 0, rootHeight = 0] = ["width", "height"].flatMap((name) =>
    readNumbers(root, name),
  );
  const [left = 0, top = 0, boxWidth = rootWidth, boxHeight = rootHeight] = readNumbers(
    root,
    "viewBox",
  );
  for (const pattern of findElements(root, "pattern")) {
    const tile = readTile(pattern);
    if (!tile) continue;
    const { x, y, width, height } = tile;
    const toPatternSpace = inverse(readTransform(pattern, "patternTransform"));
    const center = applyToPoint(toPatternSpace, { x: left + boxWidth / 2, y: top + boxHeight / 2 });
    pattern.setAttribute("x", String(x + Math.round((center.x - x) / width) * width));
    pattern.setAttribute("y", String(y + Math.round((center.y - y) / height) * height));
  }
}

/**
 * The highest scale at which a simplified SVG's patterns can be drawn, or 0 if the placement of
 * one is not known.
 */
export function measureMaxPatternScale(simplifiedRoot: Element): number {
  const [pageWidth = 0, pageHeight = 0] = ["width", "height"].flatMap((name) =>
    readNumbers(simplifiedRoot, name),
  );
  const patternsByReference = new Map(
    findElements(simplifiedRoot, "pattern").map((pattern) => [
      `url(#${pattern.getAttribute("id")})`,
      pattern,
    ]),
  );
  const definedShapes = new Set(
    findElements(simplifiedRoot, "defs").flatMap((defs) => findElements(defs, "path")),
  );
  let maxDistance = 0;
  let tileArea = 0;
  for (const shape of findElements(simplifiedRoot, "path")) {
    for (const paint of ["fill", "stroke"]) {
      const pattern = patternsByReference.get(shape.getAttribute(paint) ?? "");
      if (!pattern) continue;
      const tile = readTile(pattern);
      if (!tile || definedShapes.has(shape)) return 0;
      const matrix = compose(getPageMatrix(shape), readTransform(pattern, "patternTransform"));
      const { x, y } = applyToPoint(matrix, tile);
      const distance = Math.hypot(Math.max(x, pageWidth - x), Math.max(y, pageHeight - y));
      maxDistance = Math.max(maxDistance, distance);
      tileArea += tile.width * tile.height * getMatrixScale(matrix) ** 2;
    }
  }
  return Math.min(MAX_ORIGIN_DISTANCE / maxDistance, Math.sqrt(MAX_TILE_PIXEL_COUNT / tileArea));
}

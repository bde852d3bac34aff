import type { Element } from "@xmldom/xmldom";
import {
  applyToPoint,
  compose,
  fromDefinition,
  fromTransformAttribute,
  identity,
  inverse,
  type Matrix,
} from "transformation-matrix";
import { findElements, readNumbers } from "./svg-document.ts";

/** How far a filter primitive moves ink, as a multiple of each attribute. */
const REACH_FACTORS = { stdDeviation: 3, dx: 1, dy: 1, radius: 1, scale: 0.5 };

function readTransform(element: Element, attribute: string): Matrix {
  const transformList = element.getAttribute(attribute)?.trim();
  if (!transformList) return identity();
  return compose(fromDefinition(fromTransformAttribute(transformList)));
}

/**
 * Moves each pattern's origin next to the artwork's by a whole number of repeats. Illustrator puts
 * it thousands of units away, where cairo's fixed-point coordinates overflow and the fill vanishes.
 */
export function recenterPatterns(root: Element): void {
  for (const pattern of findElements(root, "pattern")) {
    const [x = 0, y = 0, width = 0, height = 0] = ["x", "y", "width", "height"].map(
      (attribute) => readNumbers(pattern, attribute)[0],
    );
    if (pattern.getAttribute("patternUnits") !== "userSpaceOnUse" || !width || !height) continue;
    const toPatternSpace = inverse(readTransform(pattern, "patternTransform"));
    const origin = applyToPoint(toPatternSpace, { x: 0, y: 0 });
    pattern.setAttribute("x", String(x + Math.round((origin.x - x) / width) * width));
    pattern.setAttribute("y", String(y + Math.round((origin.y - y) / height) * height));
  }
}

function getCumulativeScale(element: Element | null): number {
  if (!element) return 1;
  const { a, b, c, d } = readTransform(element, "transform");
  return Math.max(Math.hypot(a, b), Math.hypot(c, d)) * getCumulativeScale(element.parentElement);
}

function sumPrimitiveReaches(filter: Element): number {
  let reach = 0;
  for (const primitive of findElements(filter, "*")) {
    for (const [attribute, factor] of Object.entries(REACH_FACTORS)) {
      reach += factor * Math.max(0, ...readNumbers(primitive, attribute).map(Math.abs));
    }
  }
  return reach;
}

/** The furthest that any filter of a simplified SVG moves ink, in CSS pixels. */
export function measureFilterReach(simplifiedRoot: Element): number {
  const reachesByReference = new Map(
    findElements(simplifiedRoot, "filter").map((filter) => [
      `url(#${filter.getAttribute("id")})`,
      sumPrimitiveReaches(filter),
    ]),
  );
  let maxReach = 0;
  for (const group of findElements(simplifiedRoot, "g")) {
    const references = group.getAttribute("filter")?.split(" ") ?? [];
    const reach = references.reduce((sum, name) => sum + (reachesByReference.get(name) ?? 0), 0);
    if (reach > 0) maxReach = Math.max(maxReach, reach * getCumulativeScale(group));
  }
  const [width = 1] = readNumbers(simplifiedRoot, "width");
  const [, , viewBoxWidth = width] = readNumbers(simplifiedRoot, "viewBox");
  return (maxReach * width) / viewBoxWidth;
}

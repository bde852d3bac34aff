import type { Element } from "@xmldom/xmldom";
import {
  compose,
  fromDefinition,
  fromTransformAttribute,
  identity,
  scale,
  translate,
  type Matrix,
} from "transformation-matrix";
import { findElements, readNumbers } from "./svg-document.ts";

/** How far a filter primitive moves ink, as a multiple of each attribute. */
const REACH_FACTORS = { stdDeviation: 3, dx: 1, dy: 1, radius: 1, scale: 0.5 };

export function readTransform(element: Element, attribute: string): Matrix {
  const transformList = element.getAttribute(attribute)?.trim();
  if (!transformList) return identity();
  return compose(fromDefinition(fromTransformAttribute(transformList)));
}

/** From the space of an element of a simplified SVG to the page's CSS pixels. */
export function getPageMatrix(element: Element): Matrix {
  if (element.parentElement) {
    return compose(getPageMatrix(element.parentElement), readTransform(element, "transform"));
  }
  const [width = 1] = readNumbers(element, "width");
  const [left = 0, top = 0, viewBoxWidth = width] = readNumbers(element, "viewBox");
  return compose(scale(width / viewBoxWidth), translate(-left, -top));
}

export function getMatrixScale({ a, b, c, d }: Matrix): number {
  return Math.max(Math.hypot(a, b), Math.hypot(c, d));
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
    if (reach > 0) maxReach = Math.max(maxReach, reach * getMatrixScale(getPageMatrix(group)));
  }
  return maxReach;
}

// Figma exports every picture as a pattern whose one tile covers its shape. librsvg rasterises a
// whole tile at once, which limits the zoom, but draws the same picture inside a clip at any scale.
import type { Element } from "@xmldom/xmldom";
import { svgPathBbox } from "svg-path-bbox";
import { findElements, parseSvg, readInlineStyle, readNumbers } from "./svg-document.ts";

const IMAGE_FILL_ATTRIBUTES = { patternContentUnits: "objectBoundingBox", width: "1", height: "1" };

/** These apply to a shape's fill and stroke together. */
const GROUP_ATTRIBUTES = [
  "id",
  "transform",
  "opacity",
  "style",
  "filter",
  "mask",
  "clip-path",
  "display",
  "visibility",
];

/** Any attribute beside its id and these could move or repeat the tile. */
function isImageFill(pattern: Element): boolean {
  const entries = Object.entries(IMAGE_FILL_ATTRIBUTES);
  return (
    pattern.attributes.length === entries.length + 1 &&
    entries.every(([name, value]) => pattern.getAttribute(name) === value)
  );
}

/** Left, top, right and bottom, or undefined for a shape whose bounds or fill CSS could decide. */
function readBounds(shape: Element): number[] | undefined {
  if (shape.hasAttribute("class") || readInlineStyle(shape, "fill")) return undefined;
  const readLength = (name: string): number => Number(shape.getAttribute(name));
  const [x, y, cx, cy] = [readLength("x"), readLength("y"), readLength("cx"), readLength("cy")];
  const [rx, ry] = [readLength("r") || readLength("rx"), readLength("r") || readLength("ry")];
  let bounds: number[] | undefined;
  if (shape.localName === "path") bounds = svgPathBbox(shape.getAttribute("d") ?? "");
  else if (shape.localName === "rect")
    bounds = [x, y, x + readLength("width"), y + readLength("height")];
  else if (rx && ry) bounds = [cx - rx, cy - ry, cx + rx, cy + ry];
  return bounds?.every(Number.isFinite) ? bounds : undefined;
}

function replaceFill(
  shape: Element,
  { pattern, clipId }: { pattern: Element; clipId: string },
): void {
  const [left = 0, top = 0, right = 0, bottom = 0] = readBounds(shape) ?? [];
  const [opacity = 1] = readNumbers(shape, "fill-opacity");
  const group =
    parseSvg(`<g><clipPath id="${clipId}"/><g clip-path="url(#${clipId})" opacity="${opacity}">
    <g transform="matrix(${right - left} 0 0 ${bottom - top} ${left} ${top})">${Array.from(pattern.childNodes).join("")}</g>
  </g></g>`);
  for (const name of GROUP_ATTRIBUTES.filter((attribute) => shape.hasAttribute(attribute))) {
    group.setAttribute(name, shape.getAttribute(name) ?? "");
    shape.removeAttribute(name);
  }
  shape.setAttribute("fill", "none");
  shape.setAttribute("clip-rule", shape.getAttribute("fill-rule") ?? "nonzero");
  shape.parentNode?.replaceChild(group, shape);
  group.firstChild?.appendChild(shape.cloneNode(false));
  group.appendChild(shape);
}

export function clipImageFills(root: Element): void {
  const patterns = findElements(root, "pattern").filter(isImageFill);
  if (patterns.length === 0) return;
  const shapesByFill = new Map(
    findElements(root, "*").map((shape) => [shape.getAttribute("fill"), shape]),
  );
  const references: string[] = root.toString().match(/#[\w.-]+/g) ?? [];
  for (const [index, pattern] of patterns.entries()) {
    const reference = `#${pattern.getAttribute("id")}`;
    const shape = shapesByFill.get(`url(${reference})`);
    const isUsedOnce = references.filter((other) => other === reference).length === 1;
    if (!shape || !isUsedOnce || !readBounds(shape)) continue;
    replaceFill(shape, { pattern, clipId: `cropmark-image-fill-${index}` });
    pattern.parentNode?.removeChild(pattern);
  }
}

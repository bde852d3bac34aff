import type { Element } from "@xmldom/xmldom";
import { RenderError } from "../../render-error.ts";
import { findElements, readInlineStyle } from "./svg-document.ts";

function isDisplayed(element: Element | null): boolean {
  if (!element) return true;
  const display = readInlineStyle(element, "display") ?? element.getAttribute("display");
  return display !== "none" && isDisplayed(element.parentElement);
}

function isLinkedImage(image: Element): boolean {
  const href = Array.from(image.attributes).find(({ localName }) => localName === "href");
  return href !== undefined && !/^\s*(?:data:|$)/i.test(href.value);
}

/** Inside a `switch`, plain SVG text follows as the fallback. */
function isHtmlText(foreignObject: Element): boolean {
  const hasText = Boolean(foreignObject.textContent?.trim());
  return hasText && foreignObject.parentElement?.localName !== "switch";
}

/** Refuses artwork of which a visible part would be silently missing from the preview. */
export function checkSelfContained(root: Element): void {
  if (findElements(root, "image").filter(isLinkedImage).some(isDisplayed)) {
    throw new RenderError("linked_image", "An <image> refers to an external resource");
  }
  if (findElements(root, "foreignObject").filter(isHtmlText).some(isDisplayed)) {
    throw new RenderError("embedded_html", "A <foreignObject> holds text and has no fallback");
  }
}

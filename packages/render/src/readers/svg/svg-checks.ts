import type { Element } from "@xmldom/xmldom";
import { RenderError } from "../../render-error.ts";
import { findElements, findHref, isDisplayed } from "./svg-document.ts";

function isLinkedImage(image: Element): boolean {
  const href = findHref(image);
  return href !== undefined && !/^\s*(?:data:|$)/i.test(href.value);
}

/** Figma exports an angular gradient as an HTML element's background. */
function hasCssGradient(element: Element): boolean {
  return element.getAttribute("style")?.includes("gradient(") ?? false;
}

/** Inside a `switch`, plain SVG follows as the fallback. */
function isHtmlArtwork(foreignObject: Element): boolean {
  const hasContent =
    Boolean(foreignObject.textContent?.trim()) ||
    findElements(foreignObject, "*").some(hasCssGradient);
  return hasContent && foreignObject.parentElement?.localName !== "switch";
}

function hasUndecodedBytes(text: Element): boolean {
  return text.textContent?.includes("\uFFFD") ?? false;
}

/** Refuses artwork of which a visible part would be silently missing from the preview. */
export function checkCompleteness(root: Element): void {
  if (findElements(root, "image").filter(isLinkedImage).some(isDisplayed)) {
    throw new RenderError("linked_image", "An <image> refers to an external resource");
  }
  if (findElements(root, "foreignObject").filter(isHtmlArtwork).some(isDisplayed)) {
    throw new RenderError("embedded_html", "A <foreignObject> holds HTML and has no fallback");
  }
  if (findElements(root, "text").filter(hasUndecodedBytes).some(isDisplayed)) {
    throw new RenderError("damaged", "A <text> is not in the encoding that the file declares");
  }
}

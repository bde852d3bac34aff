import { unescape } from "node:querystring";
import { PdfStream, type PdfDict, type PdfObject } from "@libpdf/core";
import { RenderError } from "../../../render-error.ts";
import {
  createOperationPattern,
  listPageStreams,
  NAME_PATTERN,
  readOperators,
} from "../structure/content-operators.ts";
import { readName, type PageContent } from "../structure/pdf-objects.ts";
import type { StreamLoader } from "../structure/pdf-structure.ts";

const DRAW_OPERATION_PATTERN = createOperationPattern([
  String.raw`${NAME_PATTERN}\s+(Do|scn|SCN)\b`,
]);

function isImage(object: PdfDict): boolean {
  return readName(object.get("Subtype")) === "Image";
}

function hasMissingXObject({ objects, resolve }: PageContent): boolean {
  return objects.some((object) => {
    const entries = object.getDict("Resources", resolve)?.getDict("XObject", resolve);
    if (!entries) return false;
    return [...entries.keys()].some((name) => !(entries.get(name, resolve) instanceof PdfStream));
  });
}

/**
 * The images that the page draws, with their masks. Resources are often shared between pages, so
 * only the operators tell which are used. Throws `damaged` if a drawn object is not in the file.
 */
export function listDrawnImages(content: PageContent, loadStream: StreamLoader): PdfStream[] {
  const { page, objects, resolve } = content;
  if (!objects.some(isImage) && !hasMissingXObject(content)) return [];
  const drawnObjects = new Set<PdfStream>();

  function visitObject(object: PdfObject | undefined, parentResources: PdfDict): void {
    if (!(object instanceof PdfStream) || drawnObjects.has(object)) return;
    drawnObjects.add(object);
    if (isImage(object)) {
      visitObject(object.get("SMask", resolve) ?? object.get("Mask", resolve), parentResources);
    } else {
      visitOperators([object], object.getDict("Resources", resolve) ?? parentResources);
    }
  }

  function visitOperators(streams: PdfStream[], resources: PdfDict): void {
    const xObjects = resources.getDict("XObject", resolve);
    const patterns = resources.getDict("Pattern", resolve);
    if (!xObjects && !patterns) return;
    const operators = readOperators(streams.map(loadStream));
    for (const [, escapedName, operator] of operators.matchAll(DRAW_OPERATION_PATTERN)) {
      if (!escapedName) continue;
      // A name escapes bytes as a URL does, with # in place of %.
      const name = unescape(escapedName.replaceAll("#", "%"));
      const object = (operator === "Do" ? xObjects : patterns)?.get(name, resolve);
      if (operator === "Do" && xObjects?.has(name) && !(object instanceof PdfStream)) {
        throw new RenderError("damaged", `XObject ${name} is not in the file`);
      }
      visitObject(object, resources);
    }
  }

  visitOperators(listPageStreams(content), page.getResources());
  return [...drawnObjects].filter(isImage);
}

import { unescape } from "node:querystring";
import { PdfDict, PdfStream, type PdfObject } from "@libpdf/core";
import {
  createOperationPattern,
  listPageStreams,
  NAME_PATTERN,
  readOperators,
} from "../structure/content-operators.ts";
import {
  getContentStreams,
  listDictionaries,
  listValues,
  readName,
  type PageContent,
  type Resolver,
} from "../structure/pdf-objects.ts";
import type { StreamLoader } from "../structure/pdf-structure.ts";
import { INLINE_IMAGE_PATTERN, parseInlineImage } from "./inline-images.ts";

interface DrawnStreams {
  /** Includes their masks. */
  images: PdfStream[];
  fontPrograms: PdfStream[];
}

const FONT_PROGRAM_KEYS = ["FontFile", "FontFile2", "FontFile3"];

const DRAW_OPERATION_PATTERN = createOperationPattern([
  String.raw`${NAME_PATTERN}\s+(?:[-+.\d]+\s+)?(Do|scn|SCN|gs|Tf)\b`,
  INLINE_IMAGE_PATTERN,
]);

const RESOURCE_KINDS_BY_OPERATOR: Record<string, string> = {
  Do: "XObject",
  scn: "Pattern",
  SCN: "Pattern",
  gs: "ExtGState",
  Tf: "Font",
};

/** The annotation flags Hidden and NoView. */
const INVISIBLE_FLAGS = 0x02 | 0x20;

/** A name escapes bytes as a URL does, with # in place of %. */
function decodeName(escapedName: string): string {
  return unescape(escapedName.replaceAll("#", "%"));
}

/** What comments and form fields draw. */
function listAppearances({ page, resolve }: PageContent): (PdfObject | undefined)[] {
  return listDictionaries(page.dict.get("Annots", resolve), resolve)
    .filter((annotation) => !((annotation.getNumber("F", resolve)?.value ?? 0) & INVISIBLE_FLAGS))
    .map((annotation) => {
      const appearance = annotation.getDict("AP", resolve)?.get("N", resolve);
      if (appearance instanceof PdfStream || !(appearance instanceof PdfDict)) return appearance;
      return appearance.get(readName(annotation.get("AS", resolve)), resolve);
    });
}

/** A graphics state's soft mask, or a Type 3 font's glyphs. */
function listResourceStreams(resource: PdfDict, resolve: Resolver): (PdfObject | undefined)[] {
  const maskGroup = resource.getDict("SMask", resolve)?.get("G", resolve);
  return [maskGroup, ...listValues(resource.get("CharProcs", resolve), resolve)];
}

/** Gives none for a font that is not embedded, and for any other kind of resource. */
function listFontPrograms(resource: PdfDict, resolve: Resolver): PdfStream[] {
  const [font = resource] = listDictionaries(
    resource.getArray("DescendantFonts", resolve),
    resolve,
  );
  const descriptor = font.getDict("FontDescriptor", resolve);
  return FONT_PROGRAM_KEYS.flatMap((key) => {
    const program = descriptor?.get(key, resolve);
    if (!program && descriptor?.has(key)) throw new Error(`${key} is not in the file`);
    return program instanceof PdfStream ? program : [];
  });
}

/**
 * What the page draws, with its data. Resources are often shared between pages, so only the
 * operators tell which are used. Throws if operators or an object that they use are lost.
 */
export function listDrawnStreams(content: PageContent, loadStream: StreamLoader): DrawnStreams {
  const { page, resolve } = content;
  const pageResources = page.getResources();
  const visitedObjects = new Set<PdfDict>();
  const images: PdfStream[] = [];
  const fontPrograms: PdfStream[] = [];

  function findEntries(resources: PdfDict, kind: string): PdfDict | undefined {
    return resources.getDict(kind, resolve) ?? pageResources.getDict(kind, resolve);
  }

  function visitImage(image: PdfStream, resources: PdfDict): void {
    const spaceName = decodeName(readName(image.get("ColorSpace")));
    const namedSpace = findEntries(resources, "ColorSpace")?.get(spaceName);
    if (namedSpace) image.set("ColorSpace", namedSpace);
    images.push(image);
    visitObject(image.get("SMask", resolve) ?? image.get("Mask", resolve), resources);
  }

  function visitObject(object: PdfObject | undefined, parentResources: PdfDict): void {
    if (!(object instanceof PdfDict) || visitedObjects.has(object)) return;
    visitedObjects.add(object);
    const resources = object.getDict("Resources", resolve) ?? parentResources;
    if (!(object instanceof PdfStream)) {
      fontPrograms.push(...listFontPrograms(object, resolve).map(loadStream));
      for (const stream of listResourceStreams(object, resolve)) visitObject(stream, resources);
    } else if (readName(object.get("Subtype", resolve)) === "Image") {
      visitImage(loadStream(object), resources);
    } else {
      visitOperators([object], resources);
    }
  }

  function visitOperators(streams: PdfStream[], resources: PdfDict): void {
    const operators = readOperators(streams.map(loadStream), resolve);
    for (const match of operators.matchAll(DRAW_OPERATION_PATTERN)) {
      const [, name = "", operator = "", inlineEntries, inlineData = ""] = match;
      const kind = RESOURCE_KINDS_BY_OPERATOR[operator];
      if (kind) {
        const resource = findEntries(resources, kind)?.get(decodeName(name), resolve);
        if (kind === "XObject" && !(resource instanceof PdfStream)) {
          throw new Error(`XObject ${name} is not in the file`);
        }
        visitObject(resource, resources);
      } else if (inlineEntries) {
        visitImage(parseInlineImage(inlineEntries, inlineData), resources);
      }
    }
  }

  const pageStreams = listPageStreams(content);
  if (pageStreams.length < getContentStreams(content).length) {
    throw new Error("A content stream is not in the file");
  }
  visitOperators(pageStreams, pageResources);
  for (const appearance of listAppearances(content)) visitObject(appearance, pageResources);
  return { images, fontPrograms };
}

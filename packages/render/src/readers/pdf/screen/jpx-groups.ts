// PDFium draws a transparency group into a bitmap of the group's own size, which can be too small
// for it to decode a JPEG 2000 image at all. It reuses an image that it has already decoded.
import {
  PdfArray,
  PdfDict,
  PdfName,
  PdfNumber,
  PdfStream,
  type PDF,
  type PdfRef,
} from "@libpdf/core";
import { listDrawnStreams } from "../damage/drawn-streams.ts";
import {
  listPageStreams,
  readOperators,
  writePageOperators,
} from "../structure/content-operators.ts";
import type { PageContent, Resolver } from "../structure/pdf-objects.ts";
import { usesTransparency } from "../structure/pdf-structure.ts";
import { listFilters } from "../structure/stream-data.ts";

const FORM_NAME = "CropmarkJpxImages";

export function filterJpxImages(objects: PdfDict[], resolve: Resolver): PdfStream[] {
  return objects
    .filter((object) => object instanceof PdfStream)
    .filter((stream) => listFilters(stream, resolve).at(-1)?.name === "JPXDecode");
}

export function mayHaveGroupedJpx({ objects, graphicsStates, resolve }: PageContent): boolean {
  const hasGroup =
    objects.some((object) => object instanceof PdfStream && object.has("Group")) ||
    graphicsStates.some((state) => usesTransparency(state, resolve));
  return hasGroup && filterJpxImages(objects, resolve).length > 0;
}

/** Creates a form that draws each image fully transparent, in the unit square. */
function createInvisibleForm(document: PDF, images: PdfStream[]): PdfRef {
  const references = images.flatMap((image) => document.context.getRef(image) ?? []);
  const operators = references.map((_, index) => `/Image${index} Do`);
  const entries = {
    Subtype: PdfName.of("Form"),
    BBox: new PdfArray([0, 0, 1, 1].map((value) => PdfNumber.of(value))),
    Resources: PdfDict.of({
      ExtGState: PdfDict.of({ Invisible: PdfDict.of({ ca: PdfNumber.of(0) }) }),
      XObject: new PdfDict(references.map((reference, index) => [`Image${index}`, reference])),
    }),
  };
  return document.createStream(entries, Buffer.from(`/Invisible gs ${operators.join(" ")}`));
}

/** Makes the page start by drawing each of its JPEG 2000 images invisibly, outside any group. */
export function prependJpxImages(content: PageContent): void {
  const { document, page, resolve } = content;
  const { images } = listDrawnStreams(content, (stream) => stream);
  const resources = page.getResources();
  const xObjects = resources.getDict("XObject", resolve) ?? new PdfDict();
  xObjects.set(FORM_NAME, createInvisibleForm(document, filterJpxImages(images, resolve)));
  resources.set("XObject", xObjects);

  const { x, y, width, height } = page.getCropBox();
  const drawAtCenter = `q 1 0 0 1 ${x + width / 2} ${y + height / 2} cm /${FORM_NAME} Do Q\n`;
  writePageOperators(content, drawAtCenter + readOperators(listPageStreams(content), resolve));
}

// Tries an image on a page of its own, for the codecs that only PDFium has.
import {
  PDF,
  PdfArray,
  PdfDict,
  PdfName,
  PdfNull,
  PdfNumber,
  PdfRef,
  PdfStream,
  type PdfObject,
} from "@libpdf/core";
import { getWholePageRegion } from "../../page-geometry.ts";
import type { Size } from "../../reader.ts";
import { openScratchPage } from "../pdfium/pdfium-page.ts";
import type { Resolver } from "../structure/pdf-objects.ts";
import type { StreamFilter } from "../structure/stream-data.ts";

export interface EncodedImage extends Size {
  dictionary: PdfDict;
  /** The input of `filter`, which is the image's last. */
  data: Buffer;
  filter: StreamFilter;
  /** Gives a stream with its data. */
  resolve: Resolver;
}

/** No real image is this colour all over. */
const BACKGROUND_RGB = [253, 3, 251];
const OPERATORS = `${BACKGROUND_RGB.map((value) => value / 255).join(" ")} rg 0 0 1 1 re f /Image Do`;

/** Drawn as a stencil, a blank image would leave the background. */
const BILEVEL_FORMAT = PdfDict.of({
  ColorSpace: PdfName.of("DeviceGray"),
  BitsPerComponent: PdfNumber.of(1),
});

function createImagePdf(image: EncodedImage): Promise<Uint8Array> {
  const { data, filter, resolve } = image;
  const document = PDF.create();

  function copyObject(value: PdfObject | undefined): PdfObject {
    const object = (value instanceof PdfRef ? resolve(value) : value) ?? PdfNull.instance;
    if (object instanceof PdfArray) return new PdfArray(object.toArray().map(copyObject));
    if (!(object instanceof PdfDict)) return object;
    const copy = new PdfDict(Array.from(object, ([key, entry]) => [key, copyObject(entry)]));
    return object instanceof PdfStream ? document.register(new PdfStream(copy, object.data)) : copy;
  }

  const format = filter.name === "JPXDecode" ? image.dictionary : BILEVEL_FORMAT;
  const entries: Record<string, PdfObject> = {
    Subtype: PdfName.of("Image"),
    Width: PdfNumber.of(image.width),
    Height: PdfNumber.of(image.height),
    Filter: PdfName.of(filter.name),
    DecodeParms: copyObject(filter.parameters),
  };
  for (const key of ["ColorSpace", "BitsPerComponent"]) {
    if (format.has(key)) entries[key] = copyObject(format.get(key));
  }
  const page = document.addPage({ width: 1, height: 1 });
  page.getResources().set("XObject", PdfDict.of({ Image: document.createStream(entries, data) }));
  page.dict.set("Contents", document.createStream({}, Buffer.from(OPERATORS)));
  return document.save();
}

export async function drawAlone(image: EncodedImage, size: Size): Promise<Uint8Array> {
  const page = openScratchPage(await createImagePdf(image), 1);
  return (await page.renderRegion(getWholePageRegion(size)).finally(page.close)).data;
}

/** PDFium skips the detail that a `width` smaller than the image's does not need. */
export async function checkWithPdfium(image: EncodedImage, width: number): Promise<void> {
  const row = await drawAlone(image, { width, height: 1 });
  if (row.every((value, index) => value === BACKGROUND_RGB[index % BACKGROUND_RGB.length])) {
    throw new Error(`PDFium cannot decode the ${image.filter.name} data`);
  }
}

import { createReadStream } from "node:fs";
import { buffer } from "node:stream/consumers";
import { LRUCache } from "lru-cache";
import { DETECTION_BYTE_COUNT, detectMimeType } from "../file-format.ts";
import { checkPageCount } from "../limits.ts";
import { RenderError } from "../render-error.ts";
import type { DocumentReader, PageAddress, PageReader } from "./reader.ts";

interface OpenDocument {
  reader: DocumentReader;
  pages: LRUCache<number, PageReader>;
}

/** Longer than any task, so that nothing closes while it is in use. */
const IDLE_DOCUMENT_TTL_MS = 10 * 60_000;

const openDocuments = new LRUCache<string, OpenDocument>({
  max: 3,
  ttl: IDLE_DOCUMENT_TTL_MS,
  ttlAutopurge: true,
  updateAgeOnGet: true,
  dispose: ({ reader, pages }) => {
    pages.clear();
    reader.close?.();
  },
});

/** Readers are imported on demand, so that a process loads only the decoders that it needs. */
async function openReader(filePath: string): Promise<DocumentReader> {
  const head = await buffer(createReadStream(filePath, { end: DETECTION_BYTE_COUNT - 1 }));
  switch (await detectMimeType(head)) {
    case "application/pdf":
      return (await import("./pdf/pdf-reader.ts")).openPdf(filePath);
    case "image/svg+xml":
      return (await import("./svg/svg-reader.ts")).openSvg(filePath);
    case "image/vnd.adobe.photoshop":
      return (await import("./psd/psd-reader.ts")).openPsd(filePath);
    case "image/tiff":
      return (await import("./raster/tiff-reader.ts")).openTiff(filePath);
    case "image/heic":
      return (await import("./raster/heic-reader.ts")).openHeic(filePath, head);
    case "application/illustrator":
      throw new RenderError("not_pdf_compatible", "The Illustrator file is PostScript");
    case null:
      throw new RenderError("damaged", "The file's type is not supported");
    default:
      return (await import("./raster/image-reader.ts")).openImage(filePath, head);
  }
}

async function openDocument(filePath: string): Promise<OpenDocument> {
  let document = openDocuments.get(filePath);
  if (!document) {
    const reader = await openReader(filePath);
    document = { reader, pages: new LRUCache({ max: 3, dispose: (page) => page.close?.() }) };
    openDocuments.set(filePath, document);
  }
  checkPageCount(document.reader.pageCount);
  return document;
}

export async function getPageCount(filePath: string): Promise<number> {
  return (await openDocument(filePath)).reader.pageCount;
}

/** The cache owns the page. A task may hold three at once, opened one after another. */
export async function openPage({ filePath, pageNumber }: PageAddress): Promise<PageReader> {
  const { reader, pages } = await openDocument(filePath);
  const page = pages.get(pageNumber) ?? (await reader.openPage(pageNumber));
  pages.set(pageNumber, page);
  return page;
}

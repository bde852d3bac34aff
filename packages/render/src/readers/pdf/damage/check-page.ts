// Both engines leave out or replace what they cannot decode, and report success.
import { constants, createInflate } from "node:zlib";
import { PdfStream, type PdfObject, type PdfRef } from "@libpdf/core";
import type { PageContent } from "../structure/pdf-objects.ts";
import type { StreamLoader } from "../structure/pdf-structure.ts";
import { applyFilters, listFilters } from "../structure/stream-data.ts";
import { checkFax } from "./check-fax.ts";
import { checkJpeg } from "./check-jpeg.ts";
import { listDrawnStreams } from "./drawn-streams.ts";
import { readImageFormat, type ImageFormat } from "./image-format.ts";
import { checkJbig2Structure } from "./jbig2-structure.ts";
import { checkJpxStructure, readJpxLevelCount } from "./jpx-structure.ts";
import { checkWithPdfium } from "./trial-page.ts";

/** A flattened page can hold many thousands of images, and each check in progress takes memory. */
const BATCH_SIZE = 64;

/** Shared by a batch. zlib pauses after each chunk for as long as PDFium is drawing. */
const INFLATE_BUFFER_BYTES = 128 * 1024 ** 2;

const PDFIUM_JPX_COMPONENT_COUNTS = new Set([1, 3, 4]);

function checkByteCount(byteCount: number, format: ImageFormat): void {
  if (byteCount < format.byteCount) {
    throw new Error(`The image has ${byteCount} of ${format.byteCount} bytes`);
  }
}

async function countInflatedBytes(data: Buffer, chunkBytes: number): Promise<number> {
  // Z_SYNC_FLUSH accepts a stream that has every row and lacks only its checksum.
  const inflater = createInflate({
    finishFlush: constants.Z_SYNC_FLUSH,
    chunkSize: Math.max(chunkBytes, constants.Z_DEFAULT_CHUNK),
  });
  let byteCount = 0;
  for await (const chunk of inflater.end(data)) byteCount += chunk.length;
  return byteCount;
}

/**
 * Rejects if the page's operators, fonts or images are missing, truncated or corrupt. The common
 * image decoders run on the thread pool, so the page can be drawn in the meantime.
 */
export async function checkPage(
  content: PageContent,
  { loadStream, isPressView }: { loadStream: StreamLoader; isPressView: boolean },
): Promise<void> {
  const { resolve } = content;
  const { images, fontPrograms } = listDrawnStreams(content, loadStream);
  for (const program of fontPrograms) applyFilters(program.data, listFilters(program, resolve));
  const maxChunkBytes = Math.floor(INFLATE_BUFFER_BYTES / Math.min(images.length, BATCH_SIZE));

  function loadObject(reference: PdfRef): PdfObject | null {
    const object = resolve(reference);
    return object instanceof PdfStream ? loadStream(object) : object;
  }

  async function checkImage(stream: PdfStream): Promise<void> {
    const format = readImageFormat(stream, resolve);
    const outerFilters = listFilters(stream, resolve);
    const filter = outerFilters.pop();
    const data = applyFilters(stream.data, outerFilters);
    if (!filter) return checkByteCount(data.length, format);
    const image = { ...format, dictionary: stream, data, filter, resolve: loadObject };
    switch (filter.name) {
      case "DCTDecode":
        return checkJpeg(data);
      case "JPXDecode":
        checkJpxStructure(data);
        // Ghostscript can also draw duotones and other sets of inks.
        if (isPressView && !PDFIUM_JPX_COMPONENT_COUNTS.has(format.componentCount)) return;
        return checkWithPdfium(image, Math.ceil(format.width / 2 ** readJpxLevelCount(data)));
      case "JBIG2Decode":
        checkJbig2Structure(data);
        return checkWithPdfium(image, 1);
      case "CCITTFaxDecode":
        return checkFax(image);
      case "FlateDecode": {
        const chunkBytes = Math.min(format.byteCount, maxChunkBytes);
        return checkByteCount(await countInflatedBytes(data, chunkBytes), format);
      }
      default:
        return checkByteCount(applyFilters(data, [filter]).length, format);
    }
  }

  for (let start = 0; start < images.length; start += BATCH_SIZE) {
    await Promise.all(images.slice(start, start + BATCH_SIZE).map(checkImage));
  }
}

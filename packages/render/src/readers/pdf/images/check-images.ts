// Both engines leave an image that they cannot decode blank, and report success.
import { constants, createInflate } from "node:zlib";
import { PdfArray, PdfStream } from "@libpdf/core";
import { RenderError } from "../../../render-error.ts";
import { listValues, readName, type PageContent, type Resolver } from "../structure/pdf-objects.ts";
import type { StreamLoader } from "../structure/pdf-structure.ts";
import { checkJpeg } from "./check-jpeg.ts";
import { listDrawnImages } from "./drawn-images.ts";

const JPX_START = Buffer.from("ff4fff51", "hex");
const JPX_TILE_START = Buffer.from("ff90000a", "hex");
const JPX_END = Buffer.from("ffd9", "hex");

const COMPONENT_COUNTS: Record<string, number> = { DeviceRGB: 3, CalRGB: 3, Lab: 3, DeviceCMYK: 4 };

/** Shared by a page's images. zlib pauses after each chunk for as long as PDFium is drawing. */
const INFLATE_BUFFER_BYTES = 128 * 1024 ** 2;

function checkJpx(data: Buffer): void {
  if (!data.includes(JPX_START)) throw new Error("The JPEG 2000 has no start marker");
  if (data.lastIndexOf(JPX_END) <= data.lastIndexOf(JPX_TILE_START)) {
    throw new Error("The JPEG 2000 has no end marker");
  }
}

/** Gives 1, the lower bound, for a space that is not recognised. */
function getComponentCount(image: PdfStream, resolve: Resolver): number {
  const space = image.get("ColorSpace", resolve);
  const [family, profile] = space instanceof PdfArray ? listValues(space, resolve) : [space];
  if (profile instanceof PdfStream) return profile.getNumber("N", resolve)?.value ?? 1;
  return COMPONENT_COUNTS[readName(family)] ?? 1;
}

function getMinByteCount(image: PdfStream, resolve: Resolver): number {
  const readNumber = (key: string): number => image.getNumber(key, resolve)?.value ?? 1;
  const bitsPerPixel = readNumber("BitsPerComponent") * getComponentCount(image, resolve);
  return Math.ceil((readNumber("Width") * bitsPerPixel) / 8) * readNumber("Height");
}

async function checkFlate(
  data: Uint8Array,
  { minByteCount, maxChunkBytes }: { minByteCount: number; maxChunkBytes: number },
): Promise<void> {
  // Z_SYNC_FLUSH accepts a stream that has every row and lacks only its checksum.
  const inflater = createInflate({
    finishFlush: constants.Z_SYNC_FLUSH,
    chunkSize: Math.max(Math.min(minByteCount, maxChunkBytes), constants.Z_DEFAULT_CHUNK),
  });
  let byteCount = 0;
  for await (const chunk of inflater.end(data)) byteCount += chunk.length;
  if (byteCount < minByteCount) throw new Error(`Inflated ${byteCount} of ${minByteCount} bytes`);
}

/** Removes outer filters such as ASCII85Decode, and gives the last filter with its input. */
function unwrapImage(image: PdfStream, resolve: Resolver): { filter: string; data: Buffer } {
  const entry = image.get("Filter", resolve);
  const filters = listValues(entry, resolve);
  const wrapper = PdfStream.fromDict({ Filter: new PdfArray(filters.slice(0, -1)) }, image.data);
  const { buffer, byteOffset, length } = wrapper.getDecodedData();
  return {
    filter: readName(filters.at(-1) ?? entry),
    data: Buffer.from(buffer, byteOffset, length),
  };
}

/**
 * Rejects with `damaged` if an image that the page draws is missing, truncated or corrupt. The
 * decoders run on the thread pool, so the page can be drawn in the meantime.
 */
export async function checkPageImages(
  content: PageContent,
  loadStream: StreamLoader,
): Promise<void> {
  const { resolve } = content;
  const images = listDrawnImages(content, loadStream);
  const maxChunkBytes = Math.floor(INFLATE_BUFFER_BYTES / images.length);

  async function checkImage(image: PdfStream): Promise<void> {
    const { filter, data } = unwrapImage(image, resolve);
    if (filter === "DCTDecode") await checkJpeg(data);
    if (filter === "JPXDecode") checkJpx(data);
    if (filter === "FlateDecode") {
      await checkFlate(data, { minByteCount: getMinByteCount(image, resolve), maxChunkBytes });
    }
  }

  await Promise.all(images.map(loadStream).map(checkImage)).catch((error: Error) => {
    throw new RenderError("damaged", `An image cannot be decoded: ${error.message}`);
  });
}

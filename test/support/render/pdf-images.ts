import { deflateSync } from "node:zlib";
import { buildPdf, PdfStreamSource } from "./pdf-files.ts";

export const IMAGE_SIDE = 256;
export const RAW_FORMAT = { width: IMAGE_SIDE, height: IMAGE_SIDE, channels: 3 } as const;

/** Dark noise, which stays long enough after compression for the structure reader to skip it. */
export const NOISE_SAMPLES = Buffer.from(
  Array.from({ length: 3 * IMAGE_SIDE ** 2 }, (_, index) => (index ** 2 % 65_521) % 100),
);

const FOREIGN_BYTES = deflateSync(NOISE_SAMPLES);

export function createImage(data: Uint8Array, Filter: string | string[] = [], entries = {}) {
  const format = {
    Width: IMAGE_SIDE,
    Height: IMAGE_SIDE,
    BitsPerComponent: 8,
    ColorSpace: "DeviceRGB",
  };
  return new PdfStreamSource(data, { Subtype: "Image", ...format, Filter, ...entries });
}

export function truncateData(data: Buffer) {
  return data.subarray(0, Math.floor(0.9 * data.length));
}

export function overwriteMiddle(data: Buffer) {
  const start = Math.floor(data.length / 2);
  return Buffer.from(data).fill(FOREIGN_BYTES, start, Math.min(start + 4096, data.length - 16));
}

/** A strip of one page, which is quick to draw. The unit square of `content` fills the page. */
export function buildStripPdf({ content, ...entries }, options = {}) {
  const operators = Buffer.concat([Buffer.from("100 0 0 100 0 0 cm "), Buffer.from(content)]);
  const page = { content: operators, CropBox: [0, 49, 100, 51], ...entries };
  return buildPdf({ pages: [page], ...options });
}

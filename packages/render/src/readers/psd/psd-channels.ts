import type { Samples } from "../../color/color-converter.ts";
import { RenderError } from "../../render-error.ts";
import { quantizeSamples } from "../raster/planes.ts";
import type { PsdHeader, PsdSections } from "./psd-sections.ts";

const UNCOMPRESSED = 0;
const PACK_BITS = 1;

/** Below this length a loop is faster than a call to `copyWithin`. */
const MIN_BULK_COPY_BYTES = 16;

function getRowBytes({ width, bitDepth }: PsdHeader): number {
  return Math.ceil((width * bitDepth) / 8);
}

/**
 * Unpacks the PackBits data that follows the first `rowBytes` of `bytes` into that first part. One
 * buffer for both lets a literal run be copied without allocating a view of it.
 */
function unpackRow(bytes: Buffer, rowBytes: number): void {
  let from = rowBytes;
  let to = 0;
  while (to < rowBytes && from < bytes.length) {
    const control = bytes[from++] ?? 0;
    if (control >= MIN_BULK_COPY_BYTES && control < 128) {
      bytes.copyWithin(to, from, from + control + 1);
      from += control + 1;
      to += control + 1;
    } else if (control < 128) {
      for (const end = to + control + 1; to < end;) bytes[to++] = bytes[from++] ?? 0;
    } else if (control > 128) {
      const value = bytes[from++] ?? 0;
      for (const end = to + 257 - control; to < end;) bytes[to++] = value;
    }
  }
  if (to < rowBytes)
    throw new RenderError("damaged", `A row unpacks to ${to} of ${rowBytes} bytes`);
}

/** The packed length of every row of every channel. */
function readRowTable({ header, imageData }: PsdSections): number[][] {
  const entryBytes = header.isLargeDocument ? 4 : 2;
  return Array.from({ length: header.channelCount }, () => {
    const entries = imageData.readBytes(header.height * entryBytes);
    return Array.from({ length: header.height }, (_, y) =>
      entries.readUIntBE(y * entryBytes, entryBytes),
    );
  });
}

function readPackedChannel({ header, imageData }: PsdSections, packedLengths: number[]): Buffer {
  const rowBytes = getRowBytes(header);
  const channel = Buffer.alloc(rowBytes * header.height);
  const rowBuffer = Buffer.alloc(rowBytes + packedLengths.reduce((a, b) => Math.max(a, b), 0));
  for (const [y, packedLength] of packedLengths.entries()) {
    const row = rowBuffer.subarray(0, rowBytes + packedLength);
    imageData.fillBuffer(row.subarray(rowBytes));
    unpackRow(row, rowBytes);
    row.copy(channel, y * rowBytes, 0, rowBytes);
  }
  return channel;
}

/** A set bit is black. */
function expandBitmap(bytes: Buffer, header: PsdHeader): Uint8Array {
  const { width, height } = header;
  const rowBytes = getRowBytes(header);
  const plane = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const byte = bytes[y * rowBytes + (x >> 3)] ?? 0;
      plane[y * width + x] = byte & (0x80 >> (x & 7)) ? 0 : 255;
    }
  }
  return plane;
}

function toSamples(bytes: Buffer, header: PsdHeader): Samples {
  switch (header.bitDepth) {
    case 1:
      return expandBitmap(bytes, header);
    case 16:
      return new Uint16Array(bytes.swap16().buffer);
    case 32:
      return quantizeSamples(new Float32Array(bytes.swap32().buffer));
    default:
      return bytes;
  }
}

/** Decodes the first `channelCount` channels of the composite that Photoshop saved. */
export function decodeChannels(sections: PsdSections, channelCount: number): Samples[] {
  const { header, imageData } = sections;
  const compression = imageData.readBytes(2).readUInt16BE();
  if (compression === UNCOMPRESSED) {
    const channelBytes = getRowBytes(header) * header.height;
    return Array.from({ length: channelCount }, () =>
      toSamples(imageData.readBytes(channelBytes), header),
    );
  }
  if (compression !== PACK_BITS) {
    throw new RenderError("damaged", `Unknown compression ${compression} in a PSD composite`);
  }
  return readRowTable(sections)
    .slice(0, channelCount)
    .map((packedLengths) => toSamples(readPackedChannel(sections, packedLengths), header));
}

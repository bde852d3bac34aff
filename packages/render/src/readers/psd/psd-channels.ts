import type { Samples } from "../../color/color-converter.ts";
import { RenderError } from "../../render-error.ts";
import { quantizeSamples } from "../raster/planes.ts";
import type { PsdHeader, PsdSections } from "./psd-sections.ts";

const UNCOMPRESSED = 0;
const PACK_BITS = 1;

/** Below this length a loop is faster than creating a subarray. */
const MIN_BULK_COPY_BYTES = 32;

function getRowBytes({ width, bitDepth }: PsdHeader): number {
  return Math.ceil((width * bitDepth) / 8);
}

/** Fills `output` from the start of `input`, and gives the number of bytes that it needed. */
function unpackBits(input: Uint8Array, output: Uint8Array): number {
  let from = 0;
  let to = 0;
  while (to < output.length && from <= input.length) {
    const control = input[from++] ?? 0;
    if (control >= MIN_BULK_COPY_BYTES && control < 128) {
      output.set(input.subarray(from, from + control + 1), to);
      from += control + 1;
      to += control + 1;
    } else if (control < 128) {
      for (const end = to + control + 1; to < end;) output[to++] = input[from++] ?? 0;
    } else if (control > 128) {
      const value = input[from++] ?? 0;
      for (const end = to + 257 - control; to < end;) output[to++] = value;
    }
  }
  return from;
}

function copyBytes(input: Uint8Array, output: Uint8Array): number {
  output.set(input.subarray(0, output.length));
  return output.length;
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
export function decodeChannels(
  { header, imageData }: PsdSections,
  channelCount: number,
): Samples[] {
  const compression = imageData.readUInt16BE();
  if (compression !== UNCOMPRESSED && compression !== PACK_BITS) {
    throw new RenderError("damaged", `Unknown compression ${compression} in a PSD composite`);
  }
  const isPacked = compression === PACK_BITS;
  const rowTableBytes = header.channelCount * header.height * (header.isLargeDocument ? 4 : 2);
  let offset = 2 + (isPacked ? rowTableBytes : 0);

  return Array.from({ length: channelCount }, () => {
    const bytes = Buffer.alloc(getRowBytes(header) * header.height);
    offset += (isPacked ? unpackBits : copyBytes)(imageData.subarray(offset), bytes);
    if (offset > imageData.length) throw new RenderError("damaged", "The composite is truncated");
    return toSamples(bytes, header);
  });
}

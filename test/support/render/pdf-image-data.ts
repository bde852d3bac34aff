// Encoders for the image data of test PDFs.
import createOpenJpeg from "@cornerstonejs/codec-openjpeg/wasmjs";
import { noop } from "es-toolkit";
import sharp, { type Raw, type TiffOptions } from "sharp";

const TIFF_HEADER_BYTES = 8;

const openJpeg = await createOpenJpeg({ print: noop });

export function encodeJpx(samples: Uint8Array, { width, height, channels, levelCount = 5 }) {
  const encoder = new openJpeg.J2KEncoder();
  const format = { width, height, componentCount: channels, bitsPerSample: 8, isSigned: false };
  encoder.getDecodedBuffer(format).set(samples);
  encoder.setDecompositions(levelCount);
  encoder.encode();
  const codestream = Buffer.from(encoder.getEncodedBuffer());
  encoder.delete();
  return codestream;
}

/** libtiff writes the one strip between the header and the directory. */
async function encodeTiffStrip(
  samples: Uint8Array,
  { raw, ...options }: TiffOptions & { raw: Raw },
) {
  const tiff = await sharp(samples, { raw })
    .toColourspace(options.bitdepth === 1 ? "b-w" : "srgb")
    .tiff({ ...options, predictor: "none", tileHeight: raw.height })
    .toBuffer();
  return tiff.subarray(TIFF_HEADER_BYTES, tiff.readUInt32LE(4));
}

export function encodeLzw(samples: Uint8Array, raw: Raw) {
  return encodeTiffStrip(samples, { raw, compression: "lzw" });
}

export function encodeGroup4(samples: Uint8Array, raw: Raw) {
  return encodeTiffStrip(samples, { raw, compression: "ccittfax4", bitdepth: 1, miniswhite: true });
}

/** Black rows of 256 pixels: runs of 0 white, then 256 and 0 black, padded to whole bytes. */
export function encodeBlackGroup3(rowCount: number) {
  return Buffer.alloc(4 * rowCount, "3505b0dc", "hex");
}

function encodeIntegers(...values: number[]) {
  return Buffer.from(Uint32Array.from(values).buffer).swap32();
}

/** A page segment, and one generic region that holds `group4`. */
export function wrapInJbig2(group4: Buffer, { width, height }) {
  const area = encodeIntegers(width, height, 0, 0);
  const segments = [
    { type: 48, data: Buffer.concat([area, Buffer.alloc(3)]) },
    { type: 38, data: Buffer.concat([area, Buffer.of(0, 1), group4]) },
  ];
  return Buffer.concat(
    segments.flatMap(({ type, data }, index) => [
      encodeIntegers(index),
      Buffer.of(type, 0, 1),
      encodeIntegers(data.length),
      data,
    ]),
  );
}

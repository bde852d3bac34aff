import { createCodePointProfile, createGammaProfile } from "./rgb-profile.ts";

const PNG_SIGNATURE_BYTES = 8;
const PNG_GAMMA_SCALE = 100_000;
const SRGB_GAMMA = 2.2;

/** The chunks within `head` that precede the image data. */
function readPngChunks(head: Buffer): Map<string, Buffer> {
  const chunks = new Map<string, Buffer>();
  let offset = PNG_SIGNATURE_BYTES;
  while (offset + 8 <= head.length && !chunks.has("IDAT")) {
    const dataEnd = offset + 8 + head.readUInt32BE(offset);
    chunks.set(head.toString("latin1", offset + 4, offset + 8), head.subarray(offset + 8, dataEnd));
    offset = dataEnd + 4;
  }
  return chunks;
}

/** The profile that the cICP or gAMA chunk of a PNG without an ICC profile stands for. */
export function readPngProfile(head: Buffer): Buffer | undefined {
  const chunks = readPngChunks(head);
  const codePoints = chunks.get("cICP");
  if (codePoints) return createCodePointProfile(codePoints.readUInt8(0), codePoints.readUInt8(1));

  const encodedGamma = chunks.get("gAMA")?.readUInt32BE();
  if (!encodedGamma || chunks.has("sRGB")) return undefined;
  const gamma = PNG_GAMMA_SCALE / encodedGamma;
  // Encoders write 2.2 to mean sRGB.
  return Math.abs(gamma - SRGB_GAMMA) < 0.1 ? undefined : createGammaProfile(gamma);
}

/** The profile that the `colr` box of an AVIF or HEIC without an ICC profile stands for. */
export function readHeifProfile(head: Buffer): Buffer | undefined {
  const offset = head.indexOf("colrnclx");
  if (offset === -1) return undefined;
  return createCodePointProfile(head.readUInt16BE(offset + 8), head.readUInt16BE(offset + 10));
}

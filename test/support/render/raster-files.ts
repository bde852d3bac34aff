// Minimal writers for the kinds of file that sharp cannot produce.
import { crc32 } from "node:zlib";
import sharp from "sharp";

const SIDE = 16;

function encodeIntegers(byteCount: number, ...values: number[]) {
  const bytes = Buffer.alloc(8 * values.length);
  values.forEach((value, index) => bytes.writeBigInt64BE(BigInt(value), 8 * index));
  return bytes.filter((_, offset) => offset % 8 >= 8 - byteCount);
}

function encodeSample(value: number, bitDepth: number) {
  if (bitDepth !== 32) return encodeIntegers(Math.ceil(bitDepth / 8), value);
  return Buffer.from(Float32Array.of(value).buffer).swap32();
}

function prefixLength(bytes: Uint8Array, byteCount = 4) {
  return Buffer.concat([encodeIntegers(byteCount, bytes.length), bytes]);
}

export async function readBuiltInProfile(name: "srgb" | "p3" | "cmyk") {
  const image = sharp({ create: { width: 1, height: 1, channels: 3, background: "white" } });
  if (name === "cmyk") image.toColourspace("cmyk");
  return (await sharp(await image.withIccProfile(name).jpeg().toBuffer()).metadata()).icc;
}

/** Inserts a chunk directly after IHDR. */
export function addPngChunk(png: Buffer, chunk: { type: string; data: number[] }) {
  const body = Buffer.concat([Buffer.from(chunk.type), Buffer.from(chunk.data)]);
  const parts = [encodeIntegers(4, chunk.data.length), body, encodeIntegers(4, crc32(body))];
  return Buffer.concat([png.subarray(0, 33), ...parts, png.subarray(33)]);
}

export const PSD_MODES = { bitmap: 0, gray: 1, indexed: 2, rgb: 3, cmyk: 4, duotone: 8, lab: 9 };

function encodeImageResources(resources) {
  const resourceBlocks = Object.entries(resources).flatMap(([id, data]) => [
    Buffer.from("8BIM"),
    encodeIntegers(2, Number(id), 0),
    prefixLength(Buffer.from(data)),
    Buffer.alloc(data.length % 2),
  ]);
  return Buffer.concat(resourceBlocks);
}

/**
 * Photoshop's description of extra channels. A colour is its space followed by four components,
 * and a channel without one is a saved selection.
 */
export function createChannelResources(...channels) {
  const records = channels.flatMap(({ color, solidity = 0 }) => [
    encodeIntegers(2, ...(color ?? [0, 0xffff, 0, 0, 0]), solidity),
    Buffer.of(color ? 2 : 1),
  ]);
  const alternates = channels.flatMap(({ alternateColor }, index) =>
    alternateColor ? [encodeIntegers(2, 0, index + 1, ...alternateColor)] : [],
  );
  return {
    1053: encodeIntegers(4, ...channels.map((_, index) => index + 1)),
    1067: Buffer.concat([encodeIntegers(2, 1, alternates.length), ...alternates]),
    1077: Buffer.concat([encodeIntegers(4, 1), ...records]),
  };
}

/** A run-length encoded PSD or PSB of one colour. `samples` has a value for each channel. */
export function buildPsd({
  samples,
  mode = PSD_MODES.rgb,
  bitDepth = 8,
  isLargeDocument = false,
  layerCount = 1,
  palette = Buffer.alloc(0),
  resources = {},
  declaredSide = SIDE,
}) {
  const lengthBytes = isLargeDocument ? 8 : 4;
  const rows = samples.flatMap((sample) => {
    const row = Buffer.alloc((SIDE * bitDepth) / 8, encodeSample(sample, bitDepth));
    const packet = bitDepth > 8 ? [row.length - 1, ...row] : [257 - row.length, sample];
    return Array(SIDE).fill(Buffer.from(packet));
  });
  return Buffer.concat([
    Buffer.from("8BPS"),
    encodeIntegers(2, isLargeDocument ? 2 : 1, 0, 0, 0, samples.length),
    encodeIntegers(4, declaredSide, declaredSide),
    encodeIntegers(2, bitDepth, mode),
    prefixLength(palette),
    prefixLength(encodeImageResources(resources)),
    prefixLength(prefixLength(encodeIntegers(2, layerCount), lengthBytes), lengthBytes),
    encodeIntegers(2, 1),
    encodeIntegers(lengthBytes / 2, ...rows.map((row) => row.length)),
    ...rows,
  ]);
}

export const TIFF_PHOTOMETRICS = { gray: 1, rgb: 2, cmyk: 5, lab: 8 };

function encodeTiffImage(image, start: number) {
  const { samples, bitDepth = 8, extraSamples = [], hasTiledPlanes = false } = image;
  const blocks = (hasTiledPlanes ? samples.map((sample) => [sample]) : [samples]).map((values) => {
    const pixel = Buffer.concat(values.map((value) => encodeSample(value, bitDepth)));
    return Buffer.alloc(SIDE * SIDE * pixel.length, pixel);
  });
  const offsets = blocks.map((block, index) => start + index * block.length);
  const byteCounts = blocks.map((block) => block.length);
  const tags = {
    254: [image.isThumbnail ? 1 : 0],
    256: [SIDE],
    257: [SIDE],
    258: samples.map(() => bitDepth),
    262: [image.photometric ?? TIFF_PHOTOMETRICS.rgb],
    277: [samples.length],
    339: samples.map(() => (bitDepth === 32 ? 3 : 1)),
    ...(extraSamples.length > 0 && { 338: extraSamples }),
    ...(hasTiledPlanes
      ? { 284: [2], 322: [SIDE], 323: [SIDE], 324: offsets, 325: byteCounts }
      : { 273: offsets, 279: byteCounts }),
  };

  let data = Buffer.concat(blocks);
  const entries = Object.entries(tags).map(([tag, values]) => {
    const isInline = values.length <= 2;
    const field = isInline ? [values[0], values[1] ?? 0] : [0, start + data.length];
    if (!isInline) data = Buffer.concat([data, encodeIntegers(2, ...values)]);
    return encodeIntegers(2, Number(tag), 3, 0, values.length, ...field);
  });
  if (image.resources) {
    const resources = encodeImageResources(image.resources);
    entries.push(encodeIntegers(2, 34377, 1, 0, resources.length, 0, start + data.length));
    data = Buffer.concat([data, resources]);
  }
  return { data, directory: Buffer.concat([encodeIntegers(2, entries.length), ...entries]) };
}

/** An uncompressed big-endian TIFF whose images are each of one colour. */
export function buildTiff(...images) {
  let file = Buffer.from("MM\0*");
  for (const image of images) {
    const start = file.length + 4;
    const { data, directory } = encodeTiffImage(image, start);
    file = Buffer.concat([file, encodeIntegers(4, start + data.length), data, directory]);
  }
  return Buffer.concat([file, encodeIntegers(4, 0)]);
}

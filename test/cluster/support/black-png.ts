import { crc32, deflateSync } from "node:zlib";
import { sumBy } from "es-toolkit";

/** The first column, first row, column step and row step of each Adam7 pass. */
const INTERLACE_PASSES = [
  [0, 0, 8, 8],
  [4, 0, 8, 8],
  [0, 4, 4, 8],
  [2, 0, 4, 4],
  [0, 2, 2, 4],
  [1, 0, 2, 2],
  [0, 1, 1, 2],
];

function encodeInteger(value: number) {
  return Buffer.from(Uint32Array.of(value).buffer).swap32();
}

function encodeChunk(type: string, data: Buffer) {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeInteger(data.length), body, encodeInteger(crc32(body))]);
}

/** One bit a pixel, so that hundreds of megapixels take a moment to write. */
export function buildBlackPng({ width, height, isInterlaced }) {
  const passes = isInterlaced ? INTERLACE_PASSES : [[0, 0, 1, 1]];
  const byteCount = sumBy(passes, ([left, top, columnStep, rowStep]) => {
    const rowBytes = 1 + Math.ceil((width - left) / columnStep / 8);
    return rowBytes * Math.ceil((height - top) / rowStep);
  });
  const header = [
    encodeInteger(width),
    encodeInteger(height),
    Buffer.of(1, 0, 0, 0, Number(isInterlaced)),
  ];
  return Buffer.concat([
    Buffer.from("89504e470d0a1a0a", "hex"),
    encodeChunk("IHDR", Buffer.concat(header)),
    encodeChunk("IDAT", deflateSync(Buffer.alloc(byteCount))),
    encodeChunk("IEND", Buffer.alloc(0)),
  ]);
}

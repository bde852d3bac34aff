// Builds an ICC matrix profile for a file that names its colour space instead of embedding one.
import { RenderError } from "../render-error.ts";

/** The XYZ values of red, green and blue, adapted to D50. */
const COLORANTS = {
  srgb: [0.43607, 0.22249, 0.01392, 0.38515, 0.71687, 0.09708, 0.14307, 0.06061, 0.7141],
  displayP3: [0.51512, 0.2412, -0.00105, 0.29198, 0.69225, 0.04189, 0.1571, 0.06657, 0.78407],
  rec2020: [0.67348, 0.27904, -0.00194, 0.16566, 0.67534, 0.02998, 0.12505, 0.04561, 0.79684],
};

/** An ICC parametric curve starts with its function type: 0 is a power, 3 adds a linear toe. */
const SRGB_CURVE = [3, 2.4, 1 / 1.055, 0.055 / 1.055, 1 / 12.92, 0.04045];

// Code points of ITU-T H.273.
const COLORANTS_BY_CODE_POINT = new Map([
  [9, COLORANTS.rec2020],
  [12, COLORANTS.displayP3],
]);
const LINEAR_TRANSFER = 8;
const HDR_TRANSFERS = new Set([16, 18]);

const D50_WHITE = [0.9642, 1, 0.8249];
const XYZ_TO_CONES = [
  [0.8951, 0.2664, -0.1614],
  [-0.7502, 1.7135, 0.0367],
  [0.0389, -0.0685, 1.0296],
];
const CONES_TO_XYZ = [
  [0.98699, -0.14705, 0.15996],
  [0.43231, 0.51836, 0.04929],
  [-0.00853, 0.04004, 0.96849],
];

const HEADER_BYTES = 128;
const TAG_ENTRY_BYTES = 12;

function encodeTag(type: string, values: number[]): Buffer {
  const tag = Buffer.alloc(8 + 4 * values.length);
  tag.write(type);
  values.forEach((value, index) => tag.writeInt32BE(Math.round(value * 0x10000), 8 + 4 * index));
  return tag;
}

function encodeProfile(colorants: number[], curve: number[]): Buffer {
  const tags = ["r", "g", "b"].flatMap((channel, index) => [
    { name: `${channel}XYZ`, data: encodeTag("XYZ ", colorants.slice(3 * index, 3 * index + 3)) },
    { name: `${channel}TRC`, data: encodeTag("para", curve) },
  ]);
  const header = Buffer.alloc(HEADER_BYTES + 4 + TAG_ENTRY_BYTES * tags.length);
  header.writeUInt8(4, 8);
  header.write("mntrRGB XYZ ", 12);
  header.write("acsp", 36);
  header.writeUInt32BE(tags.length, HEADER_BYTES);
  let dataOffset = header.length;
  for (const [index, { name, data }] of tags.entries()) {
    const entryOffset = HEADER_BYTES + 4 + TAG_ENTRY_BYTES * index;
    header.write(name, entryOffset);
    header.writeUInt32BE(dataOffset, entryOffset + 4);
    header.writeUInt32BE(data.length, entryOffset + 8);
    dataOffset += data.length;
  }
  header.writeUInt32BE(dataOffset, 0);
  return Buffer.concat([header, ...tags.map((tag) => tag.data)]);
}

/** sRGB primaries with a plain power curve. A `gamma` of 1 is linear light. */
export function createGammaProfile(gamma: number): Buffer {
  return encodeProfile(COLORANTS.srgb, [0, gamma]);
}

function transformColor(matrix: number[][], [x = 0, y = 0, z = 0]: number[]): number[] {
  return matrix.map(([a = 0, b = 0, c = 0]) => a * x + b * y + c * z);
}

/** The Bradford chromatic adaptation of an XYZ colour from `whitePoint` to D50. */
function adaptToD50(color: number[], whitePoint: number[]): number[] {
  const sourceWhite = transformColor(XYZ_TO_CONES, whitePoint);
  const targetWhite = transformColor(XYZ_TO_CONES, D50_WHITE);
  const cones = transformColor(XYZ_TO_CONES, color).map(
    (response, index) => (response * (targetWhite[index] ?? 1)) / (sourceWhite[index] ?? 1),
  );
  return transformColor(CONES_TO_XYZ, cones);
}

/** `colorants` holds the XYZ values of red, green and blue under `whitePoint`. */
export function createCalibratedProfile(space: {
  colorants: number[];
  whitePoint: number[];
  gamma: number;
}): Buffer {
  const colorants = [0, 3, 6].flatMap((start) =>
    adaptToD50(space.colorants.slice(start, start + 3), space.whitePoint),
  );
  return encodeProfile(colorants, [0, space.gamma]);
}

/** Gives undefined for code points that are displayed as sRGB. */
export function createCodePointProfile(primaries: number, transfer: number): Buffer | undefined {
  if (HDR_TRANSFERS.has(transfer)) {
    throw new RenderError("unsupported_color", `Transfer characteristic ${transfer} is HDR`);
  }
  const colorants = COLORANTS_BY_CODE_POINT.get(primaries);
  if (transfer === LINEAR_TRANSFER) return encodeProfile(colorants ?? COLORANTS.srgb, [0, 1]);
  return colorants && encodeProfile(colorants, SRGB_CURVE);
}

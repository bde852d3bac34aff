import sharp from "sharp";
import { expect } from "vitest";

export const WHITE = [255, 255, 255];
export const BLACK = [0, 0, 0];
export const RED = [255, 0, 0];
export const BLUE = [0, 0, 255];

/** 100% cyan ink under SWOP, as design tools display it. */
export const PROCESS_CYAN = [0, 174, 239];

export async function decodePicture(image: Uint8Array) {
  const { data, info } = await sharp(image)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;

  /** RGBA at a point whose coordinates run from 0 to 1. */
  function getColor(x = 0.5, y = 0.5) {
    const column = Math.min(Math.floor(x * width), width - 1);
    const row = Math.min(Math.floor(y * height), height - 1);
    const offset = 4 * (row * width + column);
    return [...data.subarray(offset, offset + 4)];
  }

  /** The share of pixels that are opaque and dark. */
  function getInkCoverage() {
    let inkCount = 0;
    for (let offset = 0; offset < data.length; offset += 4) {
      if (data[offset + 1] < 128 && data[offset + 3] >= 128) inkCount++;
    }
    return inkCount / (width * height);
  }

  return { width, height, data, getColor, getInkCoverage };
}

/** `expected` is opaque unless it has a fourth channel. */
export function expectColor(actual: number[], expected: number[], tolerance = 3) {
  const expectedRgba = [...expected, 255].slice(0, 4);
  const roundedActual = actual.map((value, channel) =>
    Math.abs(value - expectedRgba[channel]) <= tolerance ? expectedRgba[channel] : value,
  );
  expect(roundedActual).toEqual(expectedRgba);
}

export async function fetchPicture(url: string) {
  const response = await fetch(url);
  expect(response.status).toBe(200);
  return decodePicture(new Uint8Array(await response.arrayBuffer()));
}

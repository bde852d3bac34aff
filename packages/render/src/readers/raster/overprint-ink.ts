import type { Samples } from "../../color/color-converter.ts";
import type { Pixels } from "../reader.ts";

export interface SpotPlate {
  /** The solid ink on white, in 8-bit sRGB. */
  color: Uint8Array;
  /** From 0 for a transparent ink to 1 for one that hides what lies under it. */
  solidity: number;
  /** A sample for each pixel, in which 0 is solid ink. */
  plane: Samples;
}

/** Prints a plate over `pixels`, in place. */
export function overprintInk(pixels: Pixels, { color, solidity, plane }: SpotPlate): void {
  const { data, channels } = pixels;
  const maxSample = 256 ** plane.BYTES_PER_ELEMENT - 1;
  for (let index = 0, offset = 0; index < plane.length; index++, offset += channels) {
    const tint = 1 - (plane[index] ?? 0) / maxSample;
    if (tint === 0) continue;
    const baseAlpha = channels === 4 ? (data[offset + 3] ?? 0) / 255 : 1;
    const alpha = tint + baseAlpha * (1 - tint);
    const transparency = baseAlpha * (1 - solidity);
    for (let channel = 0; channel < 3; channel++) {
      const base = data[offset + channel] ?? 0;
      const inked = (color[channel] ?? 0) * (1 - transparency * (1 - base / 255));
      data[offset + channel] = Math.round(base + ((inked - base) * tint) / alpha);
    }
    if (channels === 4) data[offset + 3] = Math.round(255 * alpha);
  }
}

import sharp, { type Sharp } from "sharp";
import type { Pixels, Size } from "../readers/reader.ts";

export function loadPixels({ data, width, height, channels }: Pixels): Sharp {
  return sharp(data, { raw: { width, height, channels } });
}

export async function extractPixels(image: Sharp): Promise<Pixels> {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height, channels: info.channels === 4 ? 4 : 3 };
}

export function cropPixels(
  pixels: Pixels,
  { left, top, width, height }: Size & { left: number; top: number },
): Promise<Pixels> {
  return extractPixels(loadPixels(pixels).extract({ left, top, width, height }));
}

export function hasTransparency({ data, channels }: Pixels): boolean {
  if (channels === 3) return false;
  for (let offset = 3; offset < data.length; offset += 4) {
    if (data[offset] !== 255) return true;
  }
  return false;
}

/** Opaque sRGB pixels, three bytes each, with no padding between rows. */
export interface RgbImage {
  data: Uint8Array;
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Box extends Point {
  width: number;
  height: number;
}

/** A rectangle of an image, without a copy. */
export interface ImageView {
  data: Uint8Array;
  /** The byte index of the view's top left pixel. */
  origin: number;
  rowBytes: number;
}

/** The area that two aligned images share. Equal coordinates in the views show the same spot. */
export interface Overlap {
  older: ImageView;
  newer: ImageView;
  width: number;
  height: number;
}

export const CHANNEL_COUNT = 3;

export function createView({ data, width }: RgbImage, { x, y }: Point = { x: 0, y: 0 }): ImageView {
  return { data, origin: (y * width + x) * CHANNEL_COUNT, rowBytes: width * CHANNEL_COUNT };
}

/** Rec. 601 luma, the component that JPEG and WebP keep at full resolution. */
export function toLuma(red: number, green: number, blue: number): number {
  return (77 * red + 150 * green + 29 * blue) >> 8;
}

export function readLuma({ data, origin, rowBytes }: ImageView, x: number, y: number): number {
  const index = origin + y * rowBytes + x * CHANNEL_COUNT;
  return toLuma(data[index] ?? 0, data[index + 1] ?? 0, data[index + 2] ?? 0);
}

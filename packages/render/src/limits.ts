import type { Size } from "./readers/reader.ts";
import { RenderError } from "./render-error.ts";

const MAX_PAGE_COUNT = 2_000;
const MAX_STREAMED_PIXEL_COUNT = 500_000_000;
const MAX_DECODED_PIXEL_COUNT = 200_000_000;

export const TASK_TIMEOUT_MS = 120_000;
export const PROCESS_MEMORY_LIMIT_BYTES = 2 * 1024 ** 3;

export function checkPageCount(pageCount: number): void {
  if (pageCount > MAX_PAGE_COUNT) {
    throw new RenderError("too_many_pages", `pageCount ${pageCount} exceeds ${MAX_PAGE_COUNT}`);
  }
}

/** For an image that is decoded a few rows at a time. */
export function checkStreamedSize({ width, height }: Size): void {
  if (width * height > MAX_STREAMED_PIXEL_COUNT) {
    const message = `${width}x${height} exceeds ${MAX_STREAMED_PIXEL_COUNT} pixels`;
    throw new RenderError("too_many_pixels", message);
  }
}

/** For an image that must be decoded into memory as a whole. */
export function checkDecodedSize({ width, height }: Size): void {
  if (width * height > MAX_DECODED_PIXEL_COUNT) {
    const message = `${width}x${height} exceeds ${MAX_DECODED_PIXEL_COUNT} pixels`;
    throw new RenderError("too_many_decoded_pixels", message);
  }
}

import sharp from "sharp";
import { type Backdrop, BACKDROP_COLORS } from "./backdrop.ts";
import { JPEG_OPTIONS } from "./encode-image.ts";

/** Converts a stored preview or thumbnail to an opaque JPEG, which a PDF can embed as it is. */
export function flattenToJpeg(filePath: string, backdrop: Backdrop | null): Promise<Buffer> {
  return sharp(filePath)
    .flatten({ background: BACKDROP_COLORS[backdrop ?? "light"] })
    .jpeg({ ...JPEG_OPTIONS, quality: 82 })
    .toBuffer();
}

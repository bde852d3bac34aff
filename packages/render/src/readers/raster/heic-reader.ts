import { readFile } from "node:fs/promises";
import decodeHeic from "heic-decode";
import sharp from "sharp";
import { readHeifProfile } from "../../color/declared-profile.ts";
import { checkDecodedSize } from "../../limits.ts";
import { RenderError } from "../../render-error.ts";
import type { DocumentReader, PageReader } from "../reader.ts";
import { createRasterPage, resampleRegion } from "./raster-page.ts";

/** sharp reads a HEIC's metadata but ships no HEVC decoder. */
async function openPrimaryImage(filePath: string, head: Buffer): Promise<PageReader> {
  const metadata = await sharp(filePath, { limitInputPixels: false, unlimited: true }).metadata();
  checkDecodedSize(metadata);
  const profile = metadata.icc ?? readHeifProfile(head);

  const images = await decodeHeic.all({ buffer: await readFile(filePath) });
  const primaryImage = images[metadata.pagePrimary ?? 0];
  if (!primaryImage) throw new RenderError("damaged", "The HEIC file has no primary image");
  // The decoder applies the container's rotation, which the EXIF orientation only repeats.
  const { data, width, height } = await primaryImage.decode().finally(images.dispose);

  return createRasterPage({
    size: { width, height },
    format: { model: "rgb", profile, bytesPerSample: 1, hasAlpha: true },
    readSamples: (region) =>
      resampleRegion(sharp(data, { raw: { width, height, channels: 4 } }), {
        region,
        bytesPerSample: 1,
      }),
  });
}

export function openHeic(filePath: string, head: Buffer): DocumentReader {
  return { pageCount: 1, openPage: () => openPrimaryImage(filePath, head) };
}

import sharp, { type Metadata, type Sharp, type SharpOptions } from "sharp";
import type { SampleFormat } from "../../color/color-converter.ts";
import { checkDecodedSize, checkStreamedSize } from "../../limits.ts";
import { resampleRegion, type RasterSource } from "./raster-page.ts";

const INPUT_OPTIONS: SharpOptions = {
  // Size limits are checked here and memory is watched by the parent process.
  limitInputPixels: false,
  unlimited: true,
  // sharp converts with the perceptual intent and before shrinking, so conversion is done later.
  ignoreIcc: true,
  // Many sound files from phones and Photoshop raise warnings.
  failOn: "error",
};

/** What cameras and decoders report for an image that has no physical size. */
const DEFAULT_PIXELS_PER_INCH = 72;

const STREAMED_FORMATS = new Set(["jpeg", "png", "tiff"]);

function getColorModel({ space }: Metadata): SampleFormat["model"] {
  if (space === "cmyk") return "cmyk";
  return space === "b-w" || space === "grey16" ? "gray" : "rgb";
}

function keepColorModel(image: Sharp, format: SampleFormat): Sharp {
  if (format.model === "cmyk") return image.pipelineColourspace("cmyk").toColourspace("cmyk");
  return image.toColourspace(format.bytesPerSample === 2 ? "rgb16" : "srgb");
}

/** Without `pageIndex` it opens the first frame of an animation or the primary image of an AVIF. */
export function openSharpImage(input: string | Buffer, pageIndex?: number): Sharp {
  return sharp(input, { ...INPUT_OPTIONS, page: pageIndex });
}

export async function openSharpSource(
  input: string | Buffer,
  pageIndex?: number,
): Promise<RasterSource> {
  const metadata = await openSharpImage(input, pageIndex).metadata();
  const size = { width: metadata.width, height: metadata.height };
  if (STREAMED_FORMATS.has(metadata.format) && !metadata.isProgressive) checkStreamedSize(size);
  else checkDecodedSize(size);

  const format: SampleFormat = {
    model: getColorModel(metadata),
    profile: metadata.icc,
    bytesPerSample: metadata.depth === "ushort" ? 2 : 1,
    hasAlpha: metadata.hasAlpha,
  };
  return {
    size,
    format,
    exifOrientation: metadata.orientation,
    pixelsPerInch: metadata.density === DEFAULT_PIXELS_PER_INCH ? undefined : metadata.density,
    isSequential: true,
    readSamples: (region) =>
      resampleRegion(keepColorModel(openSharpImage(input, pageIndex), format), {
        region,
        bytesPerSample: format.bytesPerSample,
      }),
  };
}

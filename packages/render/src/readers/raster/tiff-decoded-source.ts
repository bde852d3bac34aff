// The slower, whole-image decoder for the forms of TIFF that sharp refuses or gets wrong.
import type { GeoTIFFImage } from "geotiff";
import type { Sharp } from "sharp";
import type { SampleFormat } from "../../color/color-converter.ts";
import { createGammaProfile } from "../../color/rgb-profile.ts";
import { checkDecodedSize } from "../../limits.ts";
import { RenderError } from "../../render-error.ts";
import { parseImageResources, type ImageResources } from "../psd/image-resources.ts";
import { listSpotPlates } from "../psd/spot-channels.ts";
import { createPlanarSource } from "./planes.ts";
import type { RasterSource } from "./raster-page.ts";
import { decodePlanesWithSharp, decodeTiledPlanes } from "./tiff-planes.ts";

const MODELS_BY_PHOTOMETRIC: Record<number, SampleFormat["model"]> = {
  0: "gray",
  1: "gray",
  2: "rgb",
  5: "cmyk",
  8: "lab",
};

// Values of ExtraSamples. An unspecified channel is a saved selection or a spot ink.
const UNSPECIFIED_CHANNEL = 0;
const PREMULTIPLIED_ALPHA = 1;

const SEPARATE_PLANES = 2;
const FLOAT_SAMPLE_FORMAT = 3;
const CMYK_INK_COUNT = 4;
const IMAGE_RESOURCES_TAG = 34377;
const ICC_PROFILE_TAG = 34675;
const UNITS_PER_INCH_BY_RESOLUTION_UNIT: Record<number, number> = { 2: 1, 3: 2.54 };

async function readPhotometric(image: GeoTIFFImage): Promise<number> {
  return Number(await image.fileDirectory.loadValue("PhotometricInterpretation"));
}

async function readExtraSamples(image: GeoTIFFImage): Promise<number[]> {
  return Array.from((await image.fileDirectory.loadValue("ExtraSamples")) ?? []);
}

async function readTagBytes(image: GeoTIFFImage, tag: number): Promise<Uint8Array | undefined> {
  const value: unknown = await image.fileDirectory.loadValue(tag);
  return value instanceof Uint8Array ? value : undefined;
}

async function readImageResources(image: GeoTIFFImage): Promise<ImageResources> {
  return parseImageResources(Buffer.from((await readTagBytes(image, IMAGE_RESOURCES_TAG)) ?? []));
}

/** A separation into other inks than CMYK names them, but does not give their colours. */
async function hasCustomInks(image: GeoTIFFImage): Promise<boolean> {
  const inkCount = image.getSamplesPerPixel() - (await readExtraSamples(image)).length;
  return (
    MODELS_BY_PHOTOMETRIC[await readPhotometric(image)] === "cmyk" && inkCount !== CMYK_INK_COUNT
  );
}

async function readPixelsPerInch({ fileDirectory }: GeoTIFFImage): Promise<number | undefined> {
  const resolution: unknown = await fileDirectory.loadValue("XResolution");
  const [numerator = 0, denominator = 0] = resolution instanceof Uint32Array ? resolution : [];
  const unit = Number((await fileDirectory.loadValue("ResolutionUnit")) ?? 2);
  return denominator && (numerator / denominator) * (UNITS_PER_INCH_BY_RESOLUTION_UNIT[unit] ?? 0);
}

export async function isMisreadBySharp(image: GeoTIFFImage): Promise<boolean> {
  const extraSamples = await readExtraSamples(image);
  return (
    extraSamples.length > 1 ||
    extraSamples.includes(UNSPECIFIED_CHANNEL) ||
    MODELS_BY_PHOTOMETRIC[await readPhotometric(image)] === "lab" ||
    image.getSampleFormat() === FLOAT_SAMPLE_FORMAT ||
    image.getBitsPerSample() > 16 ||
    hasTiledPlanes(image) ||
    hasCustomInks(image)
  );
}

function hasTiledPlanes(image: GeoTIFFImage): boolean {
  return (
    image.isTiled && image.planarConfiguration === SEPARATE_PLANES && image.getSamplesPerPixel() > 1
  );
}

async function canDecode(image: GeoTIFFImage, model: SampleFormat["model"]): Promise<boolean> {
  const bitDepth = image.getBitsPerSample();
  const isFloat = image.getSampleFormat() === FLOAT_SAMPLE_FORMAT;
  if (bitDepth !== 8 && bitDepth !== 16 && !isFloat) return false;
  if (await hasCustomInks(image)) return false;
  if (!hasTiledPlanes(image)) return true;
  // geotiff undoes a predictor in little-endian byte order only.
  const hasPredictor = Number(await image.fileDirectory.loadValue("Predictor")) > 1;
  return model !== "lab" && (bitDepth === 8 || image.littleEndian || !hasPredictor);
}

export async function openDecodedTiffSource(
  image: GeoTIFFImage,
  sharpImage: Sharp,
): Promise<RasterSource> {
  const size = { width: image.getWidth(), height: image.getHeight() };
  checkDecodedSize(size);
  const photometric = await readPhotometric(image);
  const model = MODELS_BY_PHOTOMETRIC[photometric];
  const bitDepth = image.getBitsPerSample();
  if (!model || !(await canDecode(image, model))) {
    throw new RenderError("unsupported_color", `TIFF photometric ${photometric}, ${bitDepth} bits`);
  }

  const planes = await (hasTiledPlanes(image)
    ? decodeTiledPlanes(image)
    : decodePlanesWithSharp(sharpImage));
  const extraSamples = await readExtraSamples(image);
  const colorPlanes = planes.splice(0, planes.length - extraSamples.length);
  const alphaIndex = extraSamples.findIndex((meaning) => meaning !== UNSPECIFIED_CHANNEL);
  const alphaPlane = planes[alphaIndex];
  // sharp has already divided by a premultiplied alpha.
  const isPremultiplied = hasTiledPlanes(image) && extraSamples[alphaIndex] === PREMULTIPLIED_ALPHA;
  const matte = isPremultiplied ? [0, 0, 0, 0] : undefined;
  const isLinear = image.getSampleFormat() === FLOAT_SAMPLE_FORMAT;
  const profile = await readTagBytes(image, ICC_PROFILE_TAG);
  const spotPlates = listSpotPlates(await readImageResources(image), {
    extraPlanes: planes,
    profile,
  });
  const defaultProfile = isLinear ? createGammaProfile(1) : undefined;

  return {
    ...createPlanarSource({ size, colorPlanes, alphaPlane, matte, spotPlates }),
    format: {
      model,
      profile: profile ?? defaultProfile,
      bytesPerSample: colorPlanes[0] instanceof Uint16Array ? 2 : 1,
      hasAlpha: alphaPlane !== undefined,
    },
    exifOrientation: await image.fileDirectory.loadValue("Orientation"),
    pixelsPerInch: await readPixelsPerInch(image),
  };
}

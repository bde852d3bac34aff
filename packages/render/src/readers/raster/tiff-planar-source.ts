// The slower, whole-image decoder for the forms of TIFF that sharp refuses or gets wrong.
import type { GeoTIFFImage, TypedArray } from "geotiff";
import type { SampleFormat, Samples } from "../../color/color-converter.ts";
import { createGammaProfile } from "../../color/rgb-profile.ts";
import { checkDecodedSize } from "../../limits.ts";
import { RenderError } from "../../render-error.ts";
import { invertPlane, quantizePlane, readPlanarSamples } from "./planes.ts";
import type { RasterSource } from "./raster-page.ts";

const WHITE_IS_ZERO = 0;
const SIGNED_LAB = 8;

const MODELS_BY_PHOTOMETRIC: Record<number, SampleFormat["model"]> = {
  [WHITE_IS_ZERO]: "gray",
  1: "gray",
  2: "rgb",
  5: "cmyk",
  [SIGNED_LAB]: "lab",
  9: "lab",
};
const PLANE_COUNTS = { gray: 1, rgb: 3, cmyk: 4, lab: 3 };

// Values of ExtraSamples. An unspecified channel is a saved selection or a spot ink.
const UNSPECIFIED_CHANNEL = 0;
const PREMULTIPLIED_ALPHA = 1;

const SEPARATE_PLANES = 2;
const FLOAT_SAMPLE_FORMAT = 3;
const ICC_PROFILE_TAG = 34675;
const UNITS_PER_INCH_BY_RESOLUTION_UNIT: Record<number, number> = { 2: 1, 3: 2.54 };

async function readPhotometric(image: GeoTIFFImage): Promise<number> {
  return Number(await image.fileDirectory.loadValue("PhotometricInterpretation"));
}

async function readExtraSamples(image: GeoTIFFImage): Promise<number[]> {
  return Array.from((await image.fileDirectory.loadValue("ExtraSamples")) ?? []);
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
    (image.isTiled && image.planarConfiguration === SEPARATE_PLANES)
  );
}

function toSamples(raster: TypedArray): Samples {
  if (raster instanceof Uint8Array || raster instanceof Uint16Array) return raster;
  if (raster instanceof Float32Array || raster instanceof Float64Array)
    return quantizePlane(raster);
  throw new RenderError("unsupported_color", `TIFF samples of type ${raster.constructor.name}`);
}

/** ICC's encoding of a* and b* puts neutral in the middle of the unsigned range. */
function flipSignBits(plane: Samples): void {
  const signBit = plane instanceof Uint16Array ? 0x8000 : 0x80;
  for (let index = 0; index < plane.length; index++) plane[index] = (plane[index] ?? 0) ^ signBit;
}

export async function openPlanarTiffSource(image: GeoTIFFImage): Promise<RasterSource> {
  const size = { width: image.getWidth(), height: image.getHeight() };
  checkDecodedSize(size);
  const photometric = await readPhotometric(image);
  const model = MODELS_BY_PHOTOMETRIC[photometric];
  const bitDepth = image.getBitsPerSample();
  if (!model || bitDepth % 8 !== 0) {
    throw new RenderError("unsupported_color", `TIFF photometric ${photometric}, ${bitDepth} bits`);
  }

  const extraPlanes = (await image.readRasters()).map(toSamples);
  const colorPlanes = extraPlanes.splice(0, PLANE_COUNTS[model]);
  if (photometric === WHITE_IS_ZERO) colorPlanes.forEach(invertPlane);
  if (photometric === SIGNED_LAB) colorPlanes.slice(1).forEach(flipSignBits);

  const extraSamples = await readExtraSamples(image);
  const alphaIndex = extraSamples.findIndex((meaning) => meaning !== UNSPECIFIED_CHANNEL);
  const alphaPlane = extraPlanes[alphaIndex];
  const matte = extraSamples[alphaIndex] === PREMULTIPLIED_ALPHA ? [0, 0, 0, 0] : undefined;
  const isLinear = image.getSampleFormat() === FLOAT_SAMPLE_FORMAT;
  const profile: unknown = await image.fileDirectory.loadValue(ICC_PROFILE_TAG);
  const defaultProfile = isLinear ? createGammaProfile(1) : undefined;

  return {
    size,
    format: {
      model,
      profile: profile instanceof Uint8Array ? profile : defaultProfile,
      bytesPerSample: bitDepth === 8 ? 1 : 2,
      hasAlpha: alphaPlane !== undefined,
    },
    exifOrientation: await image.fileDirectory.loadValue("Orientation"),
    pixelsPerInch: await readPixelsPerInch(image),
    readSamples: (region) => readPlanarSamples({ size, colorPlanes, alphaPlane, matte }, region),
  };
}

// A plane holds one channel of a whole decoded image.
import sharp from "sharp";
import type { Samples } from "../../color/color-converter.ts";
import type { Region, Size } from "../reader.ts";
import type { SpotPlate } from "./overprint-ink.ts";
import { resampleRegion, type RasterSource } from "./raster-page.ts";

export interface PlanarImage {
  size: Size;
  /** One plane for gray, otherwise three or four. */
  colorPlanes: Samples[];
  alphaPlane: Samples | undefined;
  /** The colour that transparent pixels were blended with, from 0 to 1 for each colour plane. */
  matte: number[] | undefined;
  spotPlates: SpotPlate[];
}

function getMaxSample(plane: Samples): number {
  return plane instanceof Uint16Array ? 0xffff : 0xff;
}

/** Allocates `length` samples with the bit depth of `template`. */
function allocateSamples(length: number, template: Samples | undefined): Samples {
  return template instanceof Uint16Array ? new Uint16Array(length) : Buffer.alloc(length);
}

export function invertPlane(plane: Samples): void {
  const maxSample = getMaxSample(plane);
  for (let index = 0; index < plane.length; index++) plane[index] = maxSample - (plane[index] ?? 0);
}

/** Maps 0–1 to 16 bits and clips brighter values. */
export function quantizeSamples(values: Float32Array): Uint16Array {
  const samples = new Uint16Array(values.length);
  for (let index = 0; index < values.length; index++) {
    samples[index] = Math.min(Math.max(values[index] ?? 0, 0), 1) * 0xffff + 0.5;
  }
  return samples;
}

export function separatePlanes(samples: Samples, channelCount: number): Samples[] {
  return Array.from({ length: channelCount }, (_, channel) => {
    const plane = allocateSamples(samples.length / channelCount, samples);
    for (let index = 0; index < plane.length; index++) {
      plane[index] = samples[index * channelCount + channel] ?? 0;
    }
    return plane;
  });
}

function removeMatte(plane: Samples, blend: { alphaPlane: Samples; matte: number }): void {
  const maxSample = getMaxSample(plane);
  const matteSample = blend.matte * maxSample;
  for (let index = 0; index < plane.length; index++) {
    const alpha = blend.alphaPlane[index] ?? 0;
    if (alpha === 0 || alpha === maxSample) continue;
    const sample = matteSample + (((plane[index] ?? 0) - matteSample) * maxSample) / alpha;
    plane[index] = Math.min(Math.max(Math.round(sample), 0), maxSample);
  }
}

function interleavePlanes(planes: Samples[], pixelCount: number): Samples {
  const channelCount = planes.length;
  const samples = allocateSamples(pixelCount * channelCount, planes[0]);
  for (const [channel, plane] of planes.entries()) {
    for (let index = 0; index < pixelCount; index++) {
      samples[index * channelCount + channel] = plane[index] ?? 0;
    }
  }
  return samples;
}

function resamplePlane(
  plane: Samples,
  { size, region }: { size: Size; region: Region },
): Promise<Samples> {
  const bytesPerSample = plane.BYTES_PER_ELEMENT;
  const grayImage = sharp(plane, { raw: { ...size, channels: 1 } });
  grayImage.toColourspace(bytesPerSample === 2 ? "grey16" : "b-w");
  return resampleRegion(grayImage, { region, bytesPerSample });
}

/** Gives the interleaved samples of `region`, with straight alpha and gray as three channels. */
async function readPlanarSamples(image: PlanarImage, region: Region): Promise<Samples> {
  const target = { size: image.size, region };
  const [alphaPlane, ...colorPlanes] = await Promise.all([
    image.alphaPlane && resamplePlane(image.alphaPlane, target),
    ...image.colorPlanes.map((plane) => resamplePlane(plane, target)),
  ]);
  for (const [index, plane] of colorPlanes.entries()) {
    const matte = image.matte?.[index];
    if (alphaPlane && matte !== undefined) removeMatte(plane, { alphaPlane, matte });
  }
  const planes =
    colorPlanes.length === 1 ? [...colorPlanes, ...colorPlanes, ...colorPlanes] : colorPlanes;
  if (alphaPlane) planes.push(alphaPlane);
  return interleavePlanes(planes, region.width * region.height);
}

export function createPlanarSource(
  image: PlanarImage,
): Pick<RasterSource, "size" | "readSamples" | "readSpotPlates"> {
  const { size, spotPlates } = image;
  return {
    size,
    readSamples: (region) => readPlanarSamples(image, region),
    readSpotPlates: (region) =>
      Promise.all(
        spotPlates.map(async (plate) => ({
          ...plate,
          plane: await resamplePlane(plate.plane, { size, region }),
        })),
      ),
  };
}

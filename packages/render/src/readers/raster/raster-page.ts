import type { Sharp } from "sharp";
import {
  createColorConverter,
  type SampleFormat,
  type Samples,
} from "../../color/color-converter.ts";
import { getPhysicalSize } from "../page-geometry.ts";
import type { PageReader, Pixels, Region, Size } from "../reader.ts";
import { getStoredRegion, getUprightSize, orientPixels, parseOrientation } from "./orientation.ts";
import { overprintInk, type SpotPlate } from "./overprint-ink.ts";

/** An image as it is stored: before orientation, in its own colour space. */
export interface RasterSource {
  size: Size;
  format: SampleFormat;
  exifOrientation?: number;
  pixelsPerInch?: number;
  /** Set when the decoder must read the file from its start to reach a region. */
  isSequential?: boolean;
  readSamples(region: Region): Promise<Samples>;
  readSpotPlates?(region: Region): Promise<SpotPlate[]>;
}

const SEQUENTIAL_BLOCK_SIZE = 2048;

/** libvips computes only the extracted pixels, and shrinks a JPEG or WebP while decoding it. */
export async function resampleRegion(
  image: Sharp,
  target: { region: Region; bytesPerSample: number },
): Promise<Samples> {
  const { pageWidth, pageHeight, ...area } = target.region;
  const is16Bit = target.bytesPerSample === 2;
  const data = await image
    .resize({ width: pageWidth, height: pageHeight, fit: "fill" })
    .extract(area)
    .raw({ depth: is16Bit ? "ushort" : "uchar" })
    .toBuffer();
  return is16Bit ? new Uint16Array(data.buffer, data.byteOffset, data.length / 2) : data;
}

/** Resamples first, so that colour conversion and orientation cost only the output's pixels. */
export function createRasterPage(source: RasterSource): PageReader {
  const orientation = parseOrientation(source.exifOrientation);
  const size = getUprightSize(source.size, orientation);
  const converter = createColorConverter(source.format);
  const channels = source.format.hasAlpha ? 4 : 3;

  return {
    info: {
      ...size,
      physicalSize: getPhysicalSize(size, source.pixelsPerInch),
      fullSize: size,
      pressView: "not_needed",
    },
    blockSize: source.isSequential ? SEQUENTIAL_BLOCK_SIZE : undefined,
    renderRegion: async (region) => {
      const storedRegion = getStoredRegion(region, orientation);
      const data = converter.convertToSrgb(await source.readSamples(storedRegion));
      const pixels: Pixels = {
        data,
        width: storedRegion.width,
        height: storedRegion.height,
        channels,
      };
      for (const plate of (await source.readSpotPlates?.(storedRegion)) ?? [])
        overprintInk(pixels, plate);
      return orientPixels(pixels, orientation);
    },
    close: converter.close,
  };
}

import { open } from "node:fs/promises";
import type { SampleFormat, Samples } from "../../color/color-converter.ts";
import { createGammaProfile } from "../../color/rgb-profile.ts";
import { checkDecodedSize } from "../../limits.ts";
import { RenderError } from "../../render-error.ts";
import { createPlanarSource, invertPlane, type PlanarImage } from "../raster/planes.ts";
import { createRasterPage, type RasterSource } from "../raster/raster-page.ts";
import type { DocumentReader, PageReader } from "../reader.ts";
import { createFileCursor } from "./file-cursor.ts";
import { RESOURCE_IDS } from "./image-resources.ts";
import { decodeChannels } from "./psd-channels.ts";
import { readPsdSections, type PsdSections } from "./psd-sections.ts";
import { hasSpotChannels, listSpotPlates } from "./spot-channels.ts";

interface ColorMode {
  model: SampleFormat["model"];
  /** One value for each stored colour channel. Photoshop blends the composite with white. */
  white: number[];
}

const INDEXED_MODE = 2;

/** Duotone and Multichannel are absent, because their inks are not in the composite. */
const COLOR_MODES: Record<number, ColorMode> = {
  0: { model: "gray", white: [1] },
  1: { model: "gray", white: [1] },
  [INDEXED_MODE]: { model: "rgb", white: [1] },
  3: { model: "rgb", white: [1, 1, 1] },
  4: { model: "cmyk", white: [0, 0, 0, 0] },
  9: { model: "lab", white: [1, 0.5, 0.5] },
};

/** Without "Maximize Compatibility" the stored composite is plain white. */
function hasComposite({ resources }: PsdSections): boolean {
  return resources.get(RESOURCE_IDS.versionInfo)?.[4] !== 0;
}

/** Any other extra channel is a saved selection or a spot ink, which has a non-zero identifier. */
function hasTransparencyChannel({ resources, layerCount }: PsdSections): boolean {
  if (layerCount !== 0) return layerCount < 0;
  const identifiers = resources.get(RESOURCE_IDS.alphaIdentifiers);
  return identifiers !== undefined && identifiers.length >= 4 && identifiers.readUInt32BE() === 0;
}

function decodeIndexedPlanes(sections: PsdSections): Omit<PlanarImage, "size"> {
  const [indexes = new Uint8Array()] = decodeChannels(sections, 1);
  const transparentIndex = sections.resources.get(RESOURCE_IDS.transparentIndex)?.readUInt16BE();
  const lookUpPlane = (offset: number): Samples =>
    indexes.map((index) => sections.palette[offset + index] ?? 0);
  return {
    colorPlanes: [0, 256, 512].map(lookUpPlane),
    alphaPlane: indexes.map((index) => (index === transparentIndex ? 0 : 255)),
    matte: undefined,
    spotPlates: [],
  };
}

function decodePlanes(sections: PsdSections, mode: ColorMode): Omit<PlanarImage, "size"> {
  const { header, resources } = sections;
  if (header.colorMode === INDEXED_MODE) return decodeIndexedPlanes(sections);
  const colorCount = mode.white.length;
  const hasAlpha = header.channelCount > colorCount && hasTransparencyChannel(sections);
  const channelCount = hasSpotChannels(resources)
    ? header.channelCount
    : colorCount + Number(hasAlpha);
  const extraPlanes = decodeChannels(sections, channelCount);
  const colorPlanes = extraPlanes.splice(0, colorCount);
  // Photoshop stores full ink as 0.
  if (mode.model === "cmyk") colorPlanes.forEach(invertPlane);
  const profile = resources.get(RESOURCE_IDS.iccProfile);
  return {
    colorPlanes,
    alphaPlane: hasAlpha ? extraPlanes[0] : undefined,
    matte: mode.white,
    spotPlates: listSpotPlates(resources, { extraPlanes, profile }),
  };
}

function decodeComposite(sections: PsdSections): RasterSource {
  const { header, resources } = sections;
  const size = { width: header.width, height: header.height };
  checkDecodedSize(size);
  if (!hasComposite(sections)) throw new RenderError("no_composite", "hasRealMergedData is 0");
  const mode = COLOR_MODES[header.colorMode];
  if (!mode) throw new RenderError("unsupported_color", `PSD colour mode ${header.colorMode}`);

  const image = { size, ...decodePlanes(sections, mode) };
  const defaultProfile = header.bitDepth === 32 ? createGammaProfile(1) : undefined;
  const fixedPointResolution = resources.get(RESOURCE_IDS.resolution)?.readUInt32BE() ?? 0;
  return {
    ...createPlanarSource(image),
    format: {
      model: mode.model,
      profile: resources.get(RESOURCE_IDS.iccProfile) ?? defaultProfile,
      bytesPerSample: header.bitDepth > 8 ? 2 : 1,
      hasAlpha: image.alphaPlane !== undefined,
    },
    pixelsPerInch: fixedPointResolution / 0x10000,
  };
}

async function openComposite(filePath: string): Promise<PageReader> {
  const file = await open(filePath);
  try {
    return createRasterPage(decodeComposite(readPsdSections(createFileCursor(file.fd))));
  } finally {
    await file.close();
  }
}

/** Reads PSD and PSB. Only the saved composite shows effects and adjustments as Photoshop does. */
export function openPsd(filePath: string): DocumentReader {
  return { pageCount: 1, openPage: () => openComposite(filePath) };
}

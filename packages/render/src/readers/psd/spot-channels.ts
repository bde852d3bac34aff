import {
  createColorConverter,
  type SampleFormat,
  type Samples,
} from "../../color/color-converter.ts";
import { RenderError } from "../../render-error.ts";
import type { SpotPlate } from "../raster/overprint-ink.ts";
import { RESOURCE_IDS, type ImageResources } from "./image-resources.ts";

interface Color {
  model: SampleFormat["model"];
  /** From 0 to 65,535. */
  samples: number[];
}

const MAX_SAMPLE = 0xffff;
const COLOR_SPACES = { rgb: 0, hsb: 1, cmyk: 2, lab: 7, gray: 8 };

// A display record starts with a colour: its space and four 16-bit components.
const SOLIDITY_OFFSET = 10;
const KIND_OFFSET = 12;
const SPOT_KIND = 2;

function splitRecords(bytes: Buffer | undefined, recordBytes: number): Buffer[] {
  if (!bytes) return [];
  return Array.from({ length: Math.floor(bytes.length / recordBytes) }, (_, index) =>
    bytes.subarray(index * recordBytes, (index + 1) * recordBytes),
  );
}

/** One record for each extra channel. */
function listDisplayRecords(resources: ImageResources): Buffer[] {
  const displayInfo = resources.get(RESOURCE_IDS.displayInfo);
  return displayInfo
    ? splitRecords(displayInfo.subarray(4), 13)
    : splitRecords(resources.get(RESOURCE_IDS.legacyDisplayInfo), 14);
}

function convertHsbToRgb([hue = 0, saturation = 0, brightness = 0]: number[]): number[] {
  return [5, 3, 1].map((offset) => {
    const sector = (offset + (6 * hue) / MAX_SAMPLE) % 6;
    const absorption = Math.max(Math.min(sector, 4 - sector, 1), 0);
    return brightness * (1 - (absorption * saturation) / MAX_SAMPLE);
  });
}

/** Gives undefined for an entry of a colour book, such as Pantone. */
function parseColor(bytes: Buffer): Color | undefined {
  const values = [2, 4, 6, 8].map((offset) => bytes.readUInt16BE(offset));
  // Lab and gray are stored in hundredths.
  const level = (bytes.readUInt16BE(2) / 10_000) * MAX_SAMPLE;
  const chroma = [4, 6].map((offset) => (bytes.readInt16BE(offset) / 100 + 128) * 257);
  const colorsBySpace: Record<number, Color> = {
    [COLOR_SPACES.rgb]: { model: "rgb", samples: values.slice(0, 3) },
    [COLOR_SPACES.hsb]: { model: "rgb", samples: convertHsbToRgb(values) },
    [COLOR_SPACES.cmyk]: { model: "cmyk", samples: values.map((value) => MAX_SAMPLE - value) },
    [COLOR_SPACES.lab]: { model: "lab", samples: [level, ...chroma] },
    [COLOR_SPACES.gray]: { model: "cmyk", samples: [0, 0, 0, level] },
  };
  return colorsBySpace[bytes.readUInt16BE()];
}

function findAlternateColor(resources: ImageResources, channelIndex: number): Color | undefined {
  const identifier = splitRecords(resources.get(RESOURCE_IDS.alphaIdentifiers), 4).at(channelIndex);
  const alternates = splitRecords(resources.get(RESOURCE_IDS.alternateSpotColors)?.subarray(4), 14);
  const alternate = alternates.find((record) => identifier?.equals(record.subarray(0, 4)));
  return alternate && parseColor(alternate.subarray(4));
}

export function hasSpotChannels(resources: ImageResources): boolean {
  return listDisplayRecords(resources).some((record) => record[KIND_OFFSET] === SPOT_KIND);
}

/** Those of an image's extra channels that print, in printing order. */
export function listSpotPlates(
  resources: ImageResources,
  { extraPlanes, profile }: { extraPlanes: Samples[]; profile: Uint8Array | undefined },
): SpotPlate[] {
  return listDisplayRecords(resources).flatMap((record, index, records) => {
    // Counts back from the last channel, because the transparency channel can lack a record.
    const channelIndex = index - records.length;
    const plane = extraPlanes.at(channelIndex);
    if (!plane || record[KIND_OFFSET] !== SPOT_KIND) return [];
    const ink = parseColor(record) ?? findAlternateColor(resources, channelIndex);
    if (!ink) {
      throw new RenderError(
        "undefined_spot_color",
        `Extra channel ${index} has no alternate colour`,
      );
    }
    const converter = createColorConverter({
      model: ink.model,
      profile,
      bytesPerSample: 2,
      hasAlpha: false,
    });
    const color = converter.convertToSrgb(Uint16Array.from(ink.samples));
    converter.close();
    return { plane, color, solidity: record.readUInt16BE(SOLIDITY_OFFSET) / 100 };
  });
}

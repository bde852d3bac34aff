// A page of very many shapes is drawn as horizontal bands, each in its own process.
import { openPage } from "../readers/open-page.ts";
import type { PageAddress, Pixels, Region } from "../readers/reader.ts";
import {
  encodePreview,
  getPreviewRegion,
  renderPreview,
  type RenderedPreview,
} from "./render-preview.ts";

function splitRegion(region: Region, bandCount: number): Region[] {
  return Array.from({ length: bandCount }, (_, index) => {
    const top = Math.floor((index * region.height) / bandCount);
    const bottom = Math.floor(((index + 1) * region.height) / bandCount);
    return { ...region, top, height: bottom - top };
  });
}

/** Gives the regions for `renderBand` instead of a preview when the page is dense. */
export async function renderOrSplitPreview(
  input: PageAddress & { maxBandCount: number },
): Promise<RenderedPreview | Region[]> {
  const page = await openPage(input);
  const region = getPreviewRegion(page);
  const bandCount = page.isDense ? Math.min(input.maxBandCount, region.height) : 1;
  return bandCount > 1 ? splitRegion(region, bandCount) : renderPreview(input);
}

export async function renderBand(input: PageAddress & { region: Region }): Promise<Pixels> {
  return (await openPage(input)).renderRegion(input.region);
}

export async function joinBands(
  input: PageAddress & { bands: Pixels[] },
): Promise<RenderedPreview> {
  const { width, height } = getPreviewRegion(await openPage(input));
  const data = Buffer.concat(input.bands.map((band) => band.data));
  return encodePreview(input, { data, width, height, channels: input.bands[0]?.channels ?? 3 });
}

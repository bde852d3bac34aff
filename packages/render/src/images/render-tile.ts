import { LRUCache } from "lru-cache";
import { openPage } from "../readers/open-page.ts";
import type { PageAddress, PageInfo, PageReader, Pixels, Region } from "../readers/reader.ts";
import { encodeImage } from "./encode-image.ts";
import { cropPixels } from "./pixels.ts";

interface TileInput extends PageAddress {
  region: Region;
}

interface RenderedTile extends Pick<PageInfo, "pressView"> {
  image: Buffer;
}

const blockCache = new LRUCache<string, Pixels>({
  maxSize: 128 * 1024 * 1024,
  sizeCalculation: (pixels) => pixels.data.length,
});

/** Expands `region` to a grid of `blockSize`, within the page. */
function getEnclosingBlock(region: Region, blockSize: number): Region {
  const left = Math.floor(region.left / blockSize) * blockSize;
  const top = Math.floor(region.top / blockSize) * blockSize;
  const right = Math.ceil((region.left + region.width) / blockSize) * blockSize;
  const bottom = Math.ceil((region.top + region.height) / blockSize) * blockSize;
  const width = Math.min(right, region.pageWidth) - left;
  const height = Math.min(bottom, region.pageHeight) - top;
  return { ...region, left, top, width, height };
}

async function renderTilePixels(page: PageReader, input: TileInput): Promise<Pixels> {
  const { region } = input;
  if (page.blockSize === undefined) return page.renderRegion(region);

  const block = getEnclosingBlock(region, page.blockSize);
  const blockKey = JSON.stringify({ ...input, region: block });
  const blockPixels = blockCache.get(blockKey) ?? (await page.renderRegion(block));
  blockCache.set(blockKey, blockPixels);
  const left = region.left - block.left;
  const top = region.top - block.top;
  return cropPixels(blockPixels, { ...region, left, top });
}

export async function renderTile(input: TileInput): Promise<RenderedTile> {
  const page = await openPage(input);
  const image = await encodeImage(await renderTilePixels(page, input));
  return { image, pressView: page.info.pressView };
}

import { getPageCount, openPage } from "../readers/open-page.ts";
import { fitSize, getWholePageRegion } from "../readers/page-geometry.ts";
import type { PageAddress, PageInfo, PageReader, Pixels, Region, Size } from "../readers/reader.ts";
import { BACKDROP_COLORS, selectBackdrop, type Backdrop } from "./backdrop.ts";
import { encodeImage, JPEG_OPTIONS } from "./encode-image.ts";
import { loadPixels } from "./pixels.ts";

const PREVIEW_SIDE = 2048;
const THUMBNAIL_SIDE = 640;

export interface RenderedPageInfo extends PageInfo {
  previewSize: Size;
  backdrop: Backdrop | null;
}

export interface RenderedPreview {
  pageCount: number;
  info: RenderedPageInfo;
  preview: Buffer;
  /** Always an opaque JPEG. */
  thumbnail: Buffer;
}

function encodeThumbnail(pixels: Pixels, backdrop: Backdrop | null): Promise<Buffer> {
  return loadPixels(pixels)
    .flatten({ background: BACKDROP_COLORS[backdrop ?? "light"] })
    .resize({ ...fitSize(pixels, THUMBNAIL_SIDE), fit: "fill" })
    .jpeg({ ...JPEG_OPTIONS, quality: 82 })
    .toBuffer();
}

export function getPreviewRegion({ info }: PageReader): Region {
  return getWholePageRegion(fitSize(info.fullSize, PREVIEW_SIDE));
}

export async function encodePreview(
  address: PageAddress,
  pixels: Pixels,
): Promise<RenderedPreview> {
  const page = await openPage(address);
  const previewSize = { width: pixels.width, height: pixels.height };
  const backdrop = selectBackdrop(pixels);
  const [preview, thumbnail] = await Promise.all([
    encodeImage(pixels),
    encodeThumbnail(pixels, backdrop),
  ]);
  const pageCount = await getPageCount(address.filePath);
  return { pageCount, info: { ...page.info, previewSize, backdrop }, preview, thumbnail };
}

export async function renderPreview(address: PageAddress): Promise<RenderedPreview> {
  const page = await openPage(address);
  return encodePreview(address, await page.renderRegion(getPreviewRegion(page)));
}

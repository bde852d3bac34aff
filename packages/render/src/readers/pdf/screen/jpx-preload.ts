// PDFium decodes a JPEG 2000 image only to the size of the bitmap that it draws into. That blurs
// the image in a tile, and leaves it out if it has too few resolution levels for that size. PDFium
// keeps what it has decoded, so the page is first drawn into one long row of pixels.
import type { Region } from "../../reader.ts";
import { readJpxLevelCount } from "../damage/jpx-structure.ts";
import type { PdfiumPage } from "../pdfium/pdfium-page.ts";
import type { PageContent } from "../structure/pdf-objects.ts";
import type { StreamLoader } from "../structure/pdf-structure.ts";
import { applyFilters, listFilters } from "../structure/stream-data.ts";
import { filterJpxImages } from "./jpx-groups.ts";

export type JpxPreloader = (page: PdfiumPage, region: Region) => Promise<void>;

/** Encoders write this many by default, which is enough for a whole page. */
const USUAL_LEVEL_COUNT = 5;

/** The page's own length in the row. */
const ROW_PAGE_WIDTH = 8192;

export function createJpxPreloader(content: PageContent, loadStream: StreamLoader): JpxPreloader {
  const { objects, resolve } = content;
  const levelCounts = filterJpxImages(objects, resolve).map((image) => {
    const outerFilters = listFilters(image, resolve).slice(0, -1);
    return readJpxLevelCount(applyFilters(loadStream(image).data, outerFilters));
  });
  const isPreviewSafe = levelCounts.every((count) => count >= USUAL_LEVEL_COUNT);
  const rowWidthsByPage = new Map<PdfiumPage, number>();

  return async (page, region) => {
    const isWholePage = region.width === region.pageWidth && region.height === region.pageHeight;
    if (levelCounts.length === 0 || (isWholePage && isPreviewSafe)) return;
    const width = Math.max(region.pageWidth, region.pageHeight, ROW_PAGE_WIDTH);
    if (width <= (rowWidthsByPage.get(page) ?? 0)) return;
    rowWidthsByPage.set(page, width);
    await page.renderRegion({
      left: 0,
      top: 0,
      width,
      height: 1,
      pageWidth: ROW_PAGE_WIDTH,
      pageHeight: 1,
    });
  };
}

// PDFium decodes a JPEG 2000 image only to the size of the bitmap that it draws into. That blurs
// the image in a tile, and leaves it out if it has too few resolution levels for that size. PDFium
// keeps what it has decoded, so the page is first drawn into one long row of pixels.
import { PdfStream } from "@libpdf/core";
import type { Region } from "../../reader.ts";
import { readJpxLevelCount } from "../damage/jpx-structure.ts";
import type { PdfiumPage } from "../pdfium/pdfium-page.ts";
import type { PageContent } from "../structure/pdf-objects.ts";
import { usesTransparency, type StreamLoader } from "../structure/pdf-structure.ts";
import { applyFilters, listFilters } from "../structure/stream-data.ts";

export type JpxPreloader = (page: PdfiumPage, region: Region) => Promise<void>;

/** Encoders write this many by default, which is enough for a whole page. */
const USUAL_LEVEL_COUNT = 5;

/** The page's own length in the row. A transparency group gets a bitmap of its share of that. */
const ROW_PAGE_WIDTH = 8192;

/** PDFium draws each into a bitmap of its own size. */
function hasTransparencyGroup({ objects, graphicsStates, resolve }: PageContent): boolean {
  return (
    objects.some((object) => object instanceof PdfStream && object.has("Group")) ||
    graphicsStates.some((state) => usesTransparency(state, resolve))
  );
}

export function createJpxPreloader(content: PageContent, loadStream: StreamLoader): JpxPreloader {
  const levelCounts = content.objects.flatMap((object) => {
    const filters = listFilters(object, content.resolve);
    if (!(object instanceof PdfStream) || filters.pop()?.name !== "JPXDecode") return [];
    return readJpxLevelCount(applyFilters(loadStream(object).data, filters));
  });
  const isPreviewSafe =
    !hasTransparencyGroup(content) && levelCounts.every((count) => count >= USUAL_LEVEL_COUNT);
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

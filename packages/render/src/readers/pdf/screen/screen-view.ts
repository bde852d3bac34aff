import { extractPixels, loadPixels } from "../../../images/pixels.ts";
import type { PageAddress, PageView, Pixels, Region } from "../../reader.ts";
import { MAX_SEGMENT_PIXELS } from "../pdfium/pdfium-max-scale.ts";
import { openScratchPage, type PdfiumPage } from "../pdfium/pdfium-page.ts";
import { createEditedCopy, type PageEdit } from "../structure/edited-copy.ts";
import type { JpxPreloader } from "./jpx-preload.ts";
import { subdividePaths } from "./subdivide-paths.ts";

interface ScreenPage extends PageAddress {
  /** Applied at every scale. */
  edits: PageEdit[];
  /** The highest scale that is requested, in pixels per user space unit. */
  maxScale: number;
  preloadJpx: JpxPreloader;
}

/** Up to this page side, in pixels, a page is drawn without measuring its segments. */
const MAX_UNMEASURED_SIDE = 4096;

async function openEditedPage(address: PageAddress, edits: PageEdit[]): Promise<PdfiumPage> {
  return openScratchPage(await createEditedCopy(address, edits), address.pageNumber);
}

/** Draws `region` at a resolution that is `factor` times lower, and resamples it. */
async function renderUpscaled(
  page: PdfiumPage,
  { factor, ...region }: Region & { factor: number },
): Promise<Pixels> {
  const pixels = await page.renderRegion({
    left: Math.floor(region.left / factor),
    top: Math.floor(region.top / factor),
    width: Math.ceil(region.width / factor) + 1,
    height: Math.ceil(region.height / factor) + 1,
    pageWidth: Math.round(region.pageWidth / factor),
    pageHeight: Math.round(region.pageHeight / factor),
  });
  return extractPixels(
    loadPixels(pixels)
      .resize(pixels.width * factor, pixels.height * factor)
      .extract({ ...region, left: region.left % factor, top: region.top % factor }),
  );
}

/**
 * Draws with PDFium. Above the scale at which it would bend the page's longest segment, tiles come
 * from a copy with shorter segments. The outline of a live letter cannot be split, so a page with
 * a very large one is upscaled from the last exact scale.
 */
export async function openScreenView(
  originalPage: PdfiumPage,
  options: ScreenPage,
): Promise<PageView> {
  const { edits, maxScale, preloadJpx } = options;
  const editedPage = edits.length > 0 ? await openEditedPage(options, edits) : undefined;
  const page = editedPage ?? originalPage;
  let subdividedPage: PdfiumPage | undefined;

  async function renderRegion(region: Region): Promise<Pixels> {
    const scale = region.pageWidth / page.size.width;
    const isSmall = Math.max(region.pageWidth, region.pageHeight) <= MAX_UNMEASURED_SIDE;
    if (isSmall || scale <= page.getExactScale(maxScale)) {
      await preloadJpx(page, region);
      return page.renderRegion(region);
    }

    // Half the limit leaves room for rounding.
    const maxLength = MAX_SEGMENT_PIXELS / maxScale / 2;
    subdividedPage ??= await openEditedPage(options, [
      ...edits,
      (content) => subdividePaths(content, maxLength),
    ]);
    await preloadJpx(subdividedPage, region);
    const factor = Math.ceil(scale / subdividedPage.getExactScale(maxScale));
    return factor > 1
      ? renderUpscaled(subdividedPage, { ...region, factor })
      : subdividedPage.renderRegion(region);
  }

  return {
    renderRegion,
    close: () => {
      editedPage?.close();
      subdividedPage?.close();
    },
  };
}

import { open } from "node:fs/promises";
import { getGhostscriptPath } from "../../pool/worker-settings.ts";
import { RenderError } from "../../render-error.ts";
import { getPhysicalSize, getVectorFullSize } from "../page-geometry.ts";
import { readFileRange } from "../read-file-range.ts";
import type { DocumentReader, PageInfo, PageReader } from "../reader.ts";
import { convertCalibratedImages } from "./calibrated-images.ts";
import { openPdfStructure, type PageStructure } from "./pdf-structure.ts";
import { openPdfiumDocument } from "./pdfium/pdfium-document.ts";
import { openPdfiumPage, type PdfiumPage } from "./pdfium/pdfium-page.ts";
import { isGhostscriptAvailable } from "./press/ghostscript.ts";
import { createConditionLookup } from "./press/press-condition.ts";
import { renderPressView } from "./press/press-view.ts";

const POINTS_PER_INCH = 72;
const MAX_DPI = 2400;
const MAX_PRESS_VIEW_DPI = 1200;
const PRESS_VIEW_BLOCK_SIZE = 1024;

const hasGhostscript = isGhostscriptAvailable(getGhostscriptPath());

/**
 * Without "Create PDF Compatible File", Illustrator fills the page with copies of a notice. The
 * notice is localised, but always names the product with its trademark signs.
 */
function isIllustratorPlaceholder(page: PdfiumPage): boolean {
  const words = page.readWords().map((word) => word.text);
  const notices = words.join("").match(/Adobe®Illustrator®.{0,80}?PDF/g);
  return notices !== null && notices.length > 1;
}

async function getPressView(structure: PageStructure): Promise<PageInfo["pressView"]> {
  if (!structure.needsPressView) return "not_needed";
  return (await hasGhostscript) ? "shown" : "unavailable";
}

async function getPageInfo(page: PdfiumPage, structure: PageStructure): Promise<PageInfo> {
  const { userUnit } = structure;
  const size = { width: page.size.width * userUnit, height: page.size.height * userUnit };
  const pressView = await getPressView(structure);
  const inchesPerUnit = userUnit / POINTS_PER_INCH;
  const maxScale =
    pressView === "shown"
      ? MAX_PRESS_VIEW_DPI * inchesPerUnit
      : page.limitScale(MAX_DPI * inchesPerUnit);
  return {
    ...size,
    physicalSize: getPhysicalSize(size, POINTS_PER_INCH),
    fullSize: getVectorFullSize(page.size, maxScale),
    pressView,
  };
}

/** The page owns a corrected copy of the document. */
async function openCalibratedPage(bytes: Buffer, pageNumber: number): Promise<PdfiumPage> {
  const document = openPdfiumDocument(await convertCalibratedImages(bytes, pageNumber));
  const page = openPdfiumPage(document, pageNumber);
  return {
    ...page,
    close: () => {
      page.close();
      document.close();
    },
  };
}

/** Reads PDF and PDF-compatible Illustrator files. */
export async function openPdf(filePath: string): Promise<DocumentReader> {
  const file = await open(filePath);
  const { size: length } = await file.stat();
  const bytes = await readFileRange(file, { position: 0, length }).finally(() => file.close());
  const document = openPdfiumDocument(bytes);
  const structure = await openPdfStructure(bytes)
    .catch(() => openPdfStructure(document.saveCopy()))
    .catch((error: unknown) => {
      document.close();
      throw error;
    });

  async function openPage(pageNumber: number): Promise<PageReader> {
    const pageStructure = structure.readPage(pageNumber);
    const page = pageStructure.hasCalibratedImages
      ? await openCalibratedPage(structure.bytes, pageNumber)
      : openPdfiumPage(document, pageNumber);
    if (pageStructure.isFromIllustrator && isIllustratorPlaceholder(page)) {
      page.close();
      throw new RenderError("not_pdf_compatible", "The page is Illustrator's placeholder");
    }
    const info = await getPageInfo(page, pageStructure);
    if (info.pressView !== "shown") return { ...page, info };

    const getCondition = createConditionLookup(structure.readPressProfile());
    const pressPage = { filePath, pageNumber, size: page.size };
    return {
      ...page,
      info,
      blockSize: PRESS_VIEW_BLOCK_SIZE,
      renderRegion: (region) => renderPressView({ ...pressPage, ...getCondition() }, region),
    };
  }

  return { pageCount: document.pageCount, openPage, close: document.close };
}

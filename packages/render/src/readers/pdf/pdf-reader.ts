import { readFileSync } from "node:fs";
import { createColorConverter, type ColorConverter } from "../../color/color-converter.ts";
import { RenderError } from "../../render-error.ts";
import { getPhysicalSize, getVectorFullSize } from "../page-geometry.ts";
import type { DocumentReader, PageInfo, PageReader } from "../reader.ts";
import { isGhostscriptAvailable } from "./ghostscript.ts";
import { openPdfStructure, type PageStructure } from "./pdf-structure.ts";
import { openPdfiumDocument } from "./pdfium-document.ts";
import { openPdfiumPage, type PdfiumPage } from "./pdfium-page.ts";
import { renderPressView } from "./press-view.ts";

const POINTS_PER_INCH = 72;
const MAX_DPI = 2400;
const MAX_PRESS_VIEW_DPI = 1200;
const PRESS_VIEW_BLOCK_SIZE = 1024;

const ghostscriptPath = process.env.GHOSTSCRIPT_PATH ?? "gs";
const hasGhostscript = isGhostscriptAvailable(ghostscriptPath);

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
  const maxDpi = pressView === "shown" ? MAX_PRESS_VIEW_DPI : MAX_DPI;
  return {
    ...size,
    physicalSize: getPhysicalSize(size, POINTS_PER_INCH),
    fullSize: getVectorFullSize(size, maxDpi / POINTS_PER_INCH),
    pressView,
  };
}

/** Reads PDF and PDF-compatible Illustrator files. */
export async function openPdf(filePath: string): Promise<DocumentReader> {
  const bytes = readFileSync(filePath);
  const document = openPdfiumDocument(bytes);
  const structure = await openPdfStructure(bytes).catch((error: unknown) => {
    document.close();
    throw error;
  });
  let pressConverter: ColorConverter | undefined;

  async function openPage(pageNumber: number): Promise<PageReader> {
    const pageStructure = structure.readPage(pageNumber);
    const page = openPdfiumPage(document, pageNumber);
    if (pageStructure.isFromIllustrator && isIllustratorPlaceholder(page)) {
      page.close();
      throw new RenderError("not_pdf_compatible", "The page is Illustrator's placeholder");
    }
    const info = await getPageInfo(page, pageStructure);
    if (info.pressView !== "shown") return { ...page, info };

    pressConverter ??= createColorConverter({
      model: "cmyk",
      profile: structure.readPressProfile(),
      bytesPerSample: 1,
      hasAlpha: false,
    });
    const { size } = page;
    const pressPage = { ghostscriptPath, filePath, pageNumber, size, converter: pressConverter };
    return {
      ...page,
      info,
      blockSize: PRESS_VIEW_BLOCK_SIZE,
      renderRegion: (region) => renderPressView(pressPage, region),
    };
  }

  return {
    pageCount: document.pageCount,
    openPage,
    close: () => {
      pressConverter?.close();
      document.close();
    },
  };
}

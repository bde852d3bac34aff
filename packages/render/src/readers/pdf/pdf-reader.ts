import { rmSync } from "node:fs";
import { writeScratchFile } from "../../processes/scratch-file.ts";
import { getGhostscriptPath } from "../../processes/worker-settings.ts";
import { RenderError } from "../../render-error.ts";
import {
  getPhysicalSize,
  getVectorFullSize,
  MAX_VECTOR_DPI,
  POINTS_PER_INCH,
} from "../page-geometry.ts";
import type { DocumentReader, PageInfo, PageReader, Size } from "../reader.ts";
import { checkPageImages } from "./images/check-images.ts";
import { openPdfiumDocument } from "./pdfium/pdfium-document.ts";
import { openPdfiumPage, type PdfiumPage } from "./pdfium/pdfium-page.ts";
import { isGhostscriptAvailable } from "./press/ghostscript.ts";
import { openPressView } from "./press/press-view.ts";
import { applyDefaultRgb, hasCustomDefaultRgb } from "./screen/default-rgb.ts";
import { createJpxPreloader } from "./screen/jpx-preload.ts";
import { openScreenView } from "./screen/screen-view.ts";
import { convertCalibratedSpaces, listCalibratedSpaces } from "./structure/calibrated-spaces.ts";
import {
  openPdfStructure,
  type PageStructure,
  type PdfStructure,
} from "./structure/pdf-structure.ts";

const MAX_PRESS_VIEW_DPI = 1200;

/** About a third of a second of drawing. */
const MIN_DENSE_OPERATOR_BYTES = 400_000;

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

async function getPageInfo(userSize: Size, structure: PageStructure): Promise<PageInfo> {
  const { userUnit } = structure;
  const size = { width: userSize.width * userUnit, height: userSize.height * userUnit };
  const pressView = await getPressView(structure);
  const maxDpi = pressView === "shown" ? MAX_PRESS_VIEW_DPI : MAX_VECTOR_DPI;
  return {
    ...size,
    physicalSize: getPhysicalSize(size, POINTS_PER_INCH),
    fullSize: getVectorFullSize(size, maxDpi / POINTS_PER_INCH),
    pressView,
  };
}

/** The reader takes ownership of `page`. */
async function createPageReader(
  page: PdfiumPage,
  { structure, pageNumber }: { structure: PdfStructure; pageNumber: number },
): Promise<PageReader> {
  const pageStructure = structure.readPage(pageNumber);
  const isDense = pageStructure.operatorByteCount >= MIN_DENSE_OPERATOR_BYTES;
  if (pageStructure.isFromIllustrator && !isDense && isIllustratorPlaceholder(page)) {
    throw new RenderError("not_pdf_compatible", "The page is Illustrator's placeholder");
  }
  const { filePath, loadStream } = structure;
  const { size } = page;
  const { content } = pageStructure;
  const info = await getPageInfo(size, pageStructure);
  const isPressView = info.pressView === "shown";
  const edits = listCalibratedSpaces(content).length > 0 ? [convertCalibratedSpaces] : [];
  if (!isPressView && hasCustomDefaultRgb(content)) edits.push(applyDefaultRgb);
  const source = { filePath, pageNumber, edits };
  const view = await (isPressView
    ? openPressView({ ...source, content, size, profile: structure.readPressProfile() })
    : openScreenView(page, {
        ...source,
        maxScale: info.fullSize.width / size.width,
        preloadJpx: createJpxPreloader(content, loadStream),
      }));
  let imageCheck: Promise<void> | undefined;
  return {
    ...view,
    info,
    isDense,
    renderRegion: async (region) => {
      imageCheck ??= checkPageImages(content, { loadStream, isPressView });
      const pixels = view.renderRegion(region);
      // Waiting for both keeps a Ghostscript process from outliving its task.
      await Promise.allSettled([imageCheck, pixels]);
      await imageCheck;
      return pixels;
    },
    readWords: page.readWords,
    close: () => {
      view.close?.();
      page.close();
    },
  };
}

/** Reads PDF and PDF-compatible Illustrator files. */
export async function openPdf(filePath: string): Promise<DocumentReader> {
  const document = openPdfiumDocument(filePath);
  let repairedPath: string | undefined;

  function close(): void {
    document.close();
    if (repairedPath) rmSync(repairedPath);
  }

  function openRepairedStructure(): Promise<PdfStructure> {
    repairedPath = writeScratchFile(document.saveCopy());
    return openPdfStructure(repairedPath);
  }

  const structure = await openPdfStructure(filePath)
    .catch(openRepairedStructure)
    .catch((error: unknown) => {
      close();
      throw error;
    });

  function openPage(pageNumber: number): Promise<PageReader> {
    const page = openPdfiumPage(document, pageNumber);
    return createPageReader(page, { structure, pageNumber }).catch((error: unknown) => {
      page.close();
      throw error;
    });
  }

  return { pageCount: document.pageCount, openPage, close };
}

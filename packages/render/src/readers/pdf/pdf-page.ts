import { getGhostscriptPath } from "../../processes/worker-settings.ts";
import { RenderError } from "../../render-error.ts";
import {
  getPhysicalSize,
  getVectorFullSize,
  MAX_VECTOR_DPI,
  POINTS_PER_INCH,
} from "../page-geometry.ts";
import type { PageInfo, PageReader, Size } from "../reader.ts";
import { checkPage } from "./damage/check-page.ts";
import type { PdfiumPage } from "./pdfium/pdfium-page.ts";
import { isGhostscriptAvailable } from "./press/ghostscript.ts";
import { openPressView } from "./press/press-view.ts";
import { applyDefaultRgb, hasCustomDefaultRgb } from "./screen/default-rgb.ts";
import { mayHaveGroupedJpx, prependJpxImages } from "./screen/jpx-groups.ts";
import { createJpxPreloader } from "./screen/jpx-preload.ts";
import { openScreenView } from "./screen/screen-view.ts";
import { convertCalibratedSpaces, listCalibratedSpaces } from "./structure/calibrated-spaces.ts";
import type { PageStructure, PdfStructure } from "./structure/pdf-structure.ts";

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
export async function createPageReader(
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
  if (!isPressView && mayHaveGroupedJpx(content)) edits.push(prependJpxImages);
  const source = { filePath, pageNumber, edits };
  const view = await (isPressView
    ? openPressView({ ...source, content, size, profile: structure.readPressProfile() })
    : openScreenView(page, {
        ...source,
        maxScale: info.fullSize.width / size.width,
        preloadJpx: createJpxPreloader(content, loadStream),
      }));
  let damageCheck: Promise<void> | undefined;
  return {
    ...view,
    info,
    isDense,
    renderRegion: async (region) => {
      damageCheck ??= checkPage(content, { loadStream, isPressView });
      const pixels = view.renderRegion(region);
      // Waiting for both keeps a Ghostscript process from outliving its task.
      await Promise.allSettled([damageCheck, pixels]);
      await damageCheck;
      return pixels;
    },
    readWords: page.readWords,
    close: () => {
      view.close?.();
      page.close();
    },
  };
}

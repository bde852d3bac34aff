import { rmSync } from "node:fs";
import { writeScratchFile } from "../../../processes/scratch-file.ts";
import { RenderError } from "../../../render-error.ts";
import type { Pixels, Region, Size, Word } from "../../reader.ts";
import { openPdfiumDocument, type PdfiumDocument } from "./pdfium-document.ts";
import { limitPageScale } from "./pdfium-max-scale.ts";
import { readPageWords } from "./pdfium-words.ts";
import { allocateMemory, freeMemory, pdfium, runtime } from "./pdfium.ts";

export interface PdfiumPage {
  /** The CropBox after rotation, in user space units. */
  size: Size;
  renderRegion(region: Region): Promise<Pixels>;
  /** The highest scale up to `maxScale` at which no segment is bent. It is measured once. */
  getExactScale(maxScale: number): number;
  readWords(): Word[];
  close(): void;
}

const BITMAP_FORMAT_BGR = 2;
const CHANNEL_COUNT = 3;

/** FPDF_ANNOT | FPDF_REVERSE_BYTE_ORDER, which turns BGR into RGB. */
const RENDER_FLAGS = 0x01 | 0x10;

export function openPdfiumPage(document: PdfiumDocument, pageNumber: number): PdfiumPage {
  const handle = pdfium.FPDF_LoadPage(document.handle, pageNumber - 1);
  if (!handle) throw new RenderError("damaged", `FPDF_LoadPage failed for page ${pageNumber}`);
  pdfium.FORM_OnAfterLoadPage(handle, document.formHandle);
  let exactScale: number | undefined;

  async function renderRegion(region: Region): Promise<Pixels> {
    const { width, height, pageWidth, pageHeight } = region;
    const stride = width * CHANNEL_COUNT;
    const start = allocateMemory(stride * height);
    const end = start + stride * height;
    runtime.HEAPU8.fill(0xff, start, end);

    const bitmap = pdfium.FPDFBitmap_CreateEx(width, height, BITMAP_FORMAT_BGR, start, stride);
    const placement = [-region.left, -region.top, pageWidth, pageHeight] as const;
    pdfium.FPDF_RenderPageBitmap(bitmap, handle, ...placement, 0, RENDER_FLAGS);
    pdfium.FPDF_FFLDraw(document.formHandle, bitmap, handle, ...placement, 0, RENDER_FLAGS);
    pdfium.FPDFBitmap_Destroy(bitmap);

    const data = runtime.HEAPU8.slice(start, end);
    freeMemory(start);
    return { data, width, height, channels: CHANNEL_COUNT };
  }

  return {
    size: { width: pdfium.FPDF_GetPageWidthF(handle), height: pdfium.FPDF_GetPageHeightF(handle) },
    renderRegion,
    getExactScale: (maxScale) => (exactScale ??= limitPageScale(handle, maxScale)),
    readWords: () => readPageWords(handle),
    close: () => {
      pdfium.FORM_OnBeforeClosePage(handle, document.formHandle);
      pdfium.FPDF_ClosePage(handle);
    },
  };
}

/** Opens a page of a PDF that was made in memory. Closing the page closes its document too. */
export function openScratchPage(pdf: Uint8Array, pageNumber: number): PdfiumPage {
  const filePath = writeScratchFile(pdf);
  const document = openPdfiumDocument(filePath);
  const page = openPdfiumPage(document, pageNumber);
  return {
    ...page,
    close: () => {
      page.close();
      document.close();
      rmSync(filePath);
    },
  };
}

import { rmSync } from "node:fs";
import { writeScratchFile } from "../../../processes/scratch-file.ts";
import { RenderError } from "../../../render-error.ts";
import type { Pixels, Region, Size, Word } from "../../reader.ts";
import { openPdfiumDocument, type PdfiumDocument } from "./pdfium-document.ts";
import { limitPageScale } from "./pdfium-max-scale.ts";
import { readPageWords } from "./pdfium-words.ts";
import { allocateMemory, allocateStruct, freeMemory, pdfium, runtime } from "./pdfium.ts";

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

function readPageSize(document: PdfiumDocument, pageNumber: number): Size {
  const pointer = allocateStruct([0, 0]);
  const hasPage = pdfium.FPDF_GetPageSizeByIndexF(document.handle, pageNumber - 1, pointer);
  const [width = 0, height = 0] = runtime.HEAPF32.subarray(pointer / 4, pointer / 4 + 2);
  freeMemory(pointer);
  if (!hasPage) throw new RenderError("damaged", `PDFium finds no page ${pageNumber}`);
  return { width, height };
}

function loadPage(document: PdfiumDocument, pageNumber: number): number {
  const handle = pdfium.FPDF_LoadPage(document.handle, pageNumber - 1);
  if (!handle) throw new RenderError("damaged", `FPDF_LoadPage failed for page ${pageNumber}`);
  pdfium.FORM_OnAfterLoadPage(handle, document.formHandle);
  return handle;
}

/** The content is parsed on first use, which never comes for a page that Ghostscript draws. */
export function openPdfiumPage(document: PdfiumDocument, pageNumber: number): PdfiumPage {
  let loadedHandle: number | undefined;
  let exactScale: number | undefined;

  function getHandle(): number {
    loadedHandle ??= loadPage(document, pageNumber);
    return loadedHandle;
  }

  async function renderRegion(region: Region): Promise<Pixels> {
    const handle = getHandle();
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
    size: readPageSize(document, pageNumber),
    renderRegion,
    getExactScale: (maxScale) => (exactScale ??= limitPageScale(getHandle(), maxScale)),
    readWords: () => readPageWords(getHandle()),
    close: () => {
      if (!loadedHandle) return;
      pdfium.FORM_OnBeforeClosePage(loadedHandle, document.formHandle);
      pdfium.FPDF_ClosePage(loadedHandle);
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

import { closeSync, fstatSync, openSync, readSync } from "node:fs";
import { RenderError } from "../../../render-error.ts";
import { registerSubstituteFonts } from "./pdfium-fonts.ts";
import { allocateMemory, allocateStruct, freeMemory, pdfium, runtime } from "./pdfium.ts";

export interface PdfiumDocument {
  handle: number;
  formHandle: number;
  pageCount: number;
  /** Rewrites the file with a sound structure, for stricter parsers. */
  saveCopy(): Buffer;
  close(): void;
}

/** FPDF_ERR_PASSWORD and FPDF_ERR_SECURITY */
const ENCRYPTION_ERRORS = new Set([4, 5]);

const TRAILER_SEARCH_BYTES = 4096;

registerSubstituteFonts();

/** PDFium reconstructs what it can of a cut-off file and leaves the rest of each page blank. */
function isTruncated(handle: number, descriptor: number): boolean {
  const trailer = Buffer.alloc(TRAILER_SEARCH_BYTES);
  const position = Math.max(fstatSync(descriptor).size - trailer.length, 0);
  readSync(descriptor, trailer, { position });
  return !trailer.includes("%%EOF") && !pdfium.FPDF_DocumentHasValidCrossReferenceTable(handle);
}

function saveCopy(handle: number): Buffer {
  const writer = pdfium.PDFiumExt_OpenFileWriter();
  pdfium.PDFiumExt_SaveAsCopy(handle, writer);
  const byteCount = pdfium.PDFiumExt_GetFileWriterSize(writer);
  const start = allocateMemory(byteCount);
  pdfium.PDFiumExt_GetFileWriterData(writer, start, byteCount);
  pdfium.PDFiumExt_CloseFileWriter(writer);
  const bytes = Buffer.from(runtime.HEAPU8.subarray(start, start + byteCount));
  freeMemory(start);
  return bytes;
}

/** PDFium reads only the blocks of the file that it needs. */
export function openPdfiumDocument(filePath: string): PdfiumDocument {
  const descriptor = openSync(filePath, "r");
  const readBlock = runtime.addFunction((...parameters: number[]) => {
    const [, position = 0, bufferPointer = 0, byteCount = 0] = parameters;
    return readSync(descriptor, runtime.HEAPU8, bufferPointer, byteCount, position);
  }, "iiiii");
  const fileAccess = allocateStruct([fstatSync(descriptor).size, readBlock, 0]);
  const handle = pdfium.FPDF_LoadCustomDocument(fileAccess, "");

  function closeFile(): void {
    pdfium.FPDF_CloseDocument(handle);
    freeMemory(fileAccess);
    runtime.removeFunction(readBlock);
    closeSync(descriptor);
  }

  if (!handle) {
    const errorCode = pdfium.FPDF_GetLastError();
    closeFile();
    const code = ENCRYPTION_ERRORS.has(errorCode) ? "password_required" : "damaged";
    throw new RenderError(code, `FPDF_LoadCustomDocument failed with error ${errorCode}`);
  }
  if (isTruncated(handle, descriptor)) {
    closeFile();
    throw new RenderError("damaged", "The PDF has no valid trailer");
  }

  const formInfo = pdfium.PDFiumExt_OpenFormFillInfo();
  const formHandle = pdfium.PDFiumExt_InitFormFillEnvironment(handle, formInfo);
  return {
    handle,
    formHandle,
    pageCount: pdfium.FPDF_GetPageCount(handle),
    saveCopy: () => saveCopy(handle),
    close: () => {
      pdfium.PDFiumExt_ExitFormFillEnvironment(formHandle);
      pdfium.PDFiumExt_CloseFormFillInfo(formInfo);
      closeFile();
    },
  };
}

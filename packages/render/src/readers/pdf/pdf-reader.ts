import { rmSync } from "node:fs";
import { writeScratchFile } from "../../processes/scratch-file.ts";
import type { DocumentReader, PageReader } from "../reader.ts";
import { createPageReader } from "./pdf-page.ts";
import { openPdfiumDocument } from "./pdfium/pdfium-document.ts";
import { openPdfiumPage } from "./pdfium/pdfium-page.ts";
import { openPdfStructure, type PdfStructure } from "./structure/pdf-structure.ts";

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

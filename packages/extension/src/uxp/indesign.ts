import { app, type Document, ExportFormat, PageRange } from "indesign";
import type { storage } from "uxp";
import { mountPanel } from "../panel/mount-panel.tsx";
import { createUxpHost, type UxpDocument } from "./uxp-host.ts";

/** Uses the designer's last PDF settings, except a page range that would silently drop pages. */
async function exportPdf(document: Document, file: storage.File): Promise<void> {
  const preferences = app.pdfExportPreferences;
  const { pageRange, viewPDF } = preferences;
  Object.assign(preferences, { pageRange: PageRange.ALL_PAGES, viewPDF: false });
  try {
    document.exportFile(ExportFormat.PDF_TYPE, file, false);
  } finally {
    Object.assign(preferences, { pageRange, viewPDF });
  }
}

async function getActiveDocument(): Promise<UxpDocument | null> {
  if (app.documents.length === 0) return null;
  const document = app.activeDocument;
  return {
    id: document.id,
    fileName: document.name,
    path: document.saved ? (await document.fullName).nativePath : null,
    exportFormat: "pdf",
    exportTo: (file) => exportPdf(document, file),
  };
}

mountPanel(createUxpHost(getActiveDocument));

import { app, core } from "photoshop";
import type { Document } from "photoshop/dom/Document";
import type { PhotoshopSaveOptions } from "photoshop/dom/objects/SaveOptions";
import type { storage } from "uxp";
import { mountPanel } from "../panel/mount-panel.tsx";
import { createUxpHost, type UxpDocument } from "./uxp-host.ts";

// A flattened PSD is lossless, and keeps CMYK and transparency. Photoshop takes a plain object
// here, which its typings declare as a class that plugins cannot import.
const SAVE_OPTIONS = {
  layers: false,
  embedColorProfile: true,
  maximizeCompatibility: true,
} as PhotoshopSaveOptions;

function saveCopy(document: Document, file: storage.File): Promise<void> {
  return core.executeAsModal(() => document.saveAs.psd(file, SAVE_OPTIONS, true), {
    commandName: "Cropmark",
  });
}

async function getActiveDocument(): Promise<UxpDocument | null> {
  if (app.documents.length === 0) return null;
  const document = app.activeDocument;
  const { id, name, path } = document;
  const isSaved = Boolean(path) && path !== name;
  return {
    id,
    fileName: name,
    path: isSaved ? path : null,
    exportFormat: "psd",
    exportTo: (file) => saveCopy(document, file),
  };
}

mountPanel(createUxpHost(getActiveDocument));

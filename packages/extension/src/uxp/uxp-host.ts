import { v4 as createId } from "uuid";
import { shell, storage } from "uxp";
import {
  type Host,
  type HostDocument,
  type HostStorage,
  removeFileExtension,
} from "../core/host.ts";
import { t } from "../core/wording.ts";

/** Document ids restart with the application, so an unsaved document's key includes this. */
const RUN_ID = createId();

export interface UxpDocument {
  id: number;
  fileName: string;
  /** Null until the document is saved. */
  path: string | null;
  exportFormat: HostDocument["exportFormat"];
  exportTo: (file: storage.File) => Promise<void>;
}

// Secure storage returns bytes and UXP has no TextDecoder, so values are stored as ASCII.
const secureStorage: HostStorage = {
  setItem: (key, value) => storage.secureStorage.setItem(key, encodeURIComponent(value)),
  async getItem(key) {
    // The host may lose an item, or the key that it was encrypted with.
    const bytes = await storage.secureStorage.getItem(key).catch(() => null);
    return bytes ? decodeURIComponent(String.fromCharCode(...bytes)) : null;
  },
};

async function exportThroughFile({ exportFormat, exportTo }: UxpDocument): Promise<ArrayBuffer> {
  const directory: storage.Folder = await storage.localFileSystem.getTemporaryFolder();
  const file: storage.File = await directory.createFile(`export.${exportFormat}`, {
    overwrite: true,
  });
  await exportTo(file);
  const content: ArrayBuffer = await file.read({ format: storage.formats.binary });
  await file.delete();
  return content;
}

export function createUxpHost(getActiveDocument: () => Promise<UxpDocument | null>): Host {
  return {
    storage: secureStorage,
    noDocumentMessage: t("document.none"),
    openUrl: (url) => void shell.openExternal(url, t("openInBrowser")),
    async getDocument() {
      const document = await getActiveDocument();
      if (!document) return null;
      return {
        key: document.path ?? `${RUN_ID} ${document.id}`,
        name: removeFileExtension(document.fileName),
        exportFormat: document.exportFormat,
        exportContent: () => exportThroughFile(document),
      };
    },
  };
}

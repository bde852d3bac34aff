export interface HostStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
}

/** The open document or, in Figma, the selected frame. */
export interface HostDocument {
  /** The same whenever this document is open, and different for any copy of it. */
  key: string;
  /** Without an extension. */
  name: string;
  exportFormat: "pdf" | "psd";
  exportContent: () => Promise<ArrayBuffer>;
}

/** Everything that the panel needs from a design tool. */
export interface Host {
  storage: HostStorage;
  getDocument: () => Promise<HostDocument | null>;
  /** Shown while `getDocument` gives null. */
  noDocumentMessage: string;
  openUrl: (url: string) => void;
}

export function removeFileExtension(fileName: string): string {
  return fileName.replace(/\.[a-z]{2,4}$/i, "");
}

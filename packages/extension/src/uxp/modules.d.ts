// Documented by Adobe, but missing from or misplaced in @adobe/cc-ext-uxp-types.
declare module "uxp" {
  namespace storage {
    // Photoshop's typings name UXP's File by the DOM's global of that name.
    interface File extends Entry, Omit<globalThis.File, keyof Entry> {}
    const localFileSystem: FileSystemProvider;
    const secureStorage: SecureStorage;
  }
}

// Adobe publishes no package of InDesign's types. These follow its DOM reference.
declare module "indesign" {
  import type { storage } from "uxp";

  interface Enumerator {
    equals(other: Enumerator): boolean;
  }

  interface Document {
    readonly id: number;
    readonly name: string;
    readonly saved: boolean;
    readonly fullName: Promise<storage.File>;
    exportFile(format: Enumerator, to: storage.File, showingOptions: boolean): void;
  }

  const ExportFormat: { PDF_TYPE: Enumerator };
  const PageRange: { ALL_PAGES: Enumerator };
  const app: {
    readonly documents: { readonly length: number };
    readonly activeDocument: Document;
    readonly pdfExportPreferences: { pageRange: Enumerator | string; viewPDF: boolean };
  };
}

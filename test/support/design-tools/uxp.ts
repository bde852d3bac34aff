/** Runs in the page, which then acts as the UXP host that `manifest` names. It follows Adobe's docs. */
export function installUxp(manifest) {
  const { hostState } = globalThis;
  const formats = { binary: Symbol("binary") };
  const pdfExportPreferences = { pageRange: "2-3", viewPDF: true };
  let isModal = false;

  const temporaryFile = {
    bytes: new Uint8Array(),
    read: async ({ format }) =>
      format === formats.binary ? temporaryFile.bytes.slice().buffer : "",
    delete: async () => 0,
  };

  const uxp = {
    storage: {
      formats,
      localFileSystem: {
        getTemporaryFolder: async () => ({ createFile: async () => temporaryFile }),
      },
      secureStorage: {
        setItem: async (key, value) =>
          void hostState.storage.set(key, new TextEncoder().encode(value)),
        getItem: async (key) =>
          hostState.storage.get(key) ?? Promise.reject(new Error(`No item ${key}`)),
      },
    },
    shell: {
      async openExternal(url) {
        const { schemes } = manifest.requiredPermissions.launchProcess;
        if (schemes.includes(url.split(":")[0])) hostState.openedUrls.push(url);
      },
    },
  };

  function createApp(createDocument) {
    return {
      pdfExportPreferences,
      get documents() {
        return { length: hostState.document ? 1 : 0 };
      },
      get activeDocument() {
        return createDocument(hostState.document);
      },
    };
  }

  const photoshop = {
    app: createApp(({ name, content }) => ({
      name: `${name}.psd`,
      path: `/artwork/${name}.psd`,
      saveAs: {
        async psd(file, _options, asCopy) {
          if (!isModal || !asCopy) throw new Error("saveAs needs a modal scope and asCopy");
          file.bytes = content;
        },
      },
    })),
    core: {
      executeAsModal(action) {
        isModal = true;
        return action().finally(() => (isModal = false));
      },
    },
  };

  const indesign = {
    ExportFormat: { PDF_TYPE: "pdf" },
    PageRange: { ALL_PAGES: "all" },
    app: createApp(({ name, content }) => ({
      name: `${name}.indd`,
      saved: true,
      fullName: Promise.resolve({ nativePath: `/artwork/${name}.indd` }),
      exportFile(format, file) {
        if (format !== "pdf" || pdfExportPreferences.pageRange !== "all")
          throw new Error("Expected a PDF of all pages");
        file.bytes = content;
      },
    })),
  };

  const modules = { PS: { uxp, photoshop }, ID: { uxp, indesign } }[manifest.host.app];
  Object.assign(globalThis, { require: (name) => modules[name], TextDecoder: undefined });
}

/** Runs in the page, which then acts as Figma's plugin sandbox. It follows Figma's typings. */
export function installFigma(html: string) {
  const { hostState } = globalThis;
  const frame = document.createElement("iframe");

  function getSelection() {
    if (!hostState.document) return [];
    const { name, content } = hostState.document;
    return [{ id: `node:${name}`, name, exportAsync: async () => content }];
  }

  const figma = {
    root: {
      name: "Packaging",
      getPluginData: (key) => hostState.pluginData.get(key) ?? "",
      setPluginData: (key, value) => void hostState.pluginData.set(key, value),
    },
    get currentPage() {
      return { selection: getSelection() };
    },
    getNodeByIdAsync: async (nodeId) => getSelection().find(({ id }) => id === nodeId) ?? null,
    clientStorage: {
      getAsync: async (key) => hostState.storage.get(key),
      setAsync: async (key, value) => void hostState.storage.set(key, value),
    },
    openExternal: (url) => void hostState.openedUrls.push(url),
    showUI(srcdoc, { width, height }) {
      // Without allow-same-origin the frame's origin is null, as in Figma.
      Object.assign(frame, {
        sandbox: "allow-scripts",
        title: "Plugin",
        srcdoc,
        width,
        height,
        style: "display: block; border: 0",
      });
      document.body.append(frame);
    },
    ui: {
      postMessage: (pluginMessage) => frame.contentWindow.postMessage({ pluginMessage }, "*"),
      on: (type, listener) =>
        addEventListener(type, ({ data, origin }) => listener(data.pluginMessage, { origin })),
    },
  };
  Object.assign(globalThis, { figma, __html__: html });
}

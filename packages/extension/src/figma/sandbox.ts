import { createBirpc } from "birpc";
import type { SandboxApi } from "./sandbox-api.ts";

/** Figma hides a file's key from plugins, so the file gets an id. A duplicate differs by name. */
function getFileKey(): string {
  const { root } = figma;
  if (!root.getPluginData("fileId")) root.setPluginData("fileId", `${Date.now()}-${Math.random()}`);
  return `${root.getPluginData("fileId")} ${root.name}`;
}

const sandboxApi: SandboxApi = {
  getItem: async (key) => (await figma.clientStorage.getAsync(key)) ?? null,
  setItem: (key, value) => figma.clientStorage.setAsync(key, value),
  openUrl: (url) => figma.openExternal(url),

  getSelectedNode() {
    const [node, ...otherNodes] = figma.currentPage.selection;
    if (!node || otherNodes.length > 0) return null;
    return { id: node.id, key: `${getFileKey()} ${node.id}`, name: node.name };
  },

  async exportNode(nodeId) {
    const node = await figma.getNodeByIdAsync(nodeId);
    if (!node || !("exportAsync" in node)) return null;
    return node.exportAsync({ format: "PDF" }).catch(() => null);
  },
};

figma.showUI(__html__, { width: 320, height: 600 });
createBirpc(sandboxApi, {
  post: figma.ui.postMessage.bind(figma.ui),
  on: (listener) => figma.ui.on("message", (message) => listener(message)),
});

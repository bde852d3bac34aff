import { createBirpc } from "birpc";
import type { HostDocument } from "../core/host.ts";
import { t } from "../core/wording.ts";
import { mountPanel } from "../panel/mount-panel.tsx";
import type { SandboxApi } from "./sandbox-api.ts";

const EXPORT_TIMEOUT_MS = 10 * 60_000;

const sandbox = createBirpc<SandboxApi>(
  {},
  {
    post: (pluginMessage) => parent.postMessage({ pluginMessage }, "*"),
    on: (listener) =>
      addEventListener(
        "message",
        ({ data }) => data?.pluginMessage && listener(data.pluginMessage),
      ),
    timeout: EXPORT_TIMEOUT_MS,
  },
);

async function exportNode(nodeId: string): Promise<ArrayBuffer> {
  const bytes = await sandbox.exportNode(nodeId);
  if (!bytes) throw new Error(`Figma could not export node ${nodeId}`);
  return bytes.slice().buffer;
}

async function getDocument(): Promise<HostDocument | null> {
  const node = await sandbox.getSelectedNode();
  // Layers are commonly named like "Label / Front", and a file name cannot hold a slash.
  return (
    node && {
      key: node.key,
      name: node.name.replace(/[/\\]/g, "-"),
      exportFormat: "pdf",
      exportContent: () => exportNode(node.id),
    }
  );
}

mountPanel({
  storage: { getItem: sandbox.getItem, setItem: sandbox.setItem },
  getDocument,
  noDocumentMessage: t("document.noSelection"),
  openUrl: (url) => void sandbox.openUrl(url),
});

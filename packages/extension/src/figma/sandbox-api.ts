import type { HostStorage } from "../core/host.ts";

interface SelectedNode {
  id: string;
  key: string;
  name: string;
}

/** What the panel's frame can ask of the plugin's sandbox, which alone sees the `figma` global. */
export interface SandboxApi extends HostStorage {
  getSelectedNode: () => SelectedNode | null;
  /** Gives null on failure, because Figma cannot post an Error to the frame. */
  exportNode: (nodeId: string) => Promise<Uint8Array | null>;
  openUrl: (url: string) => void;
}

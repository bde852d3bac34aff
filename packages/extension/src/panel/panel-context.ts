import type { Workspace } from "@cropmark/contract/workspaces/schemas";
import type { UseMutationResult } from "@tanstack/react-query";
import { createContext, use } from "react";
import type { Connection } from "../core/account.ts";
import type { Host, HostDocument } from "../core/host.ts";
import type { SendRequest, SendResult } from "../core/send-document.ts";

export type View =
  | { name: "home" }
  | { name: "newProject"; workspace: Workspace }
  | { name: "project"; projectId: string }
  | { name: "file"; projectId: string; assetId: string };

interface PanelContextValue {
  host: Host;
  connection: Connection;
  document: HostDocument | null;
  /** Shared by every view, so that only one send runs at a time. */
  send: UseMutationResult<SendResult, Error, SendRequest>;
  openView: (view: View) => void;
  /** Opens a path of the web app in the browser. */
  openAppPath: (path: string) => void;
}

export const PanelContext = createContext<PanelContextValue | null>(null);

export function usePanel(): PanelContextValue {
  const value = use(PanelContext);
  if (!value) throw new Error("usePanel was called outside <Panel>");
  return value;
}

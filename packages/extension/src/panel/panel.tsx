import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import type { Connection } from "../core/account.ts";
import type { Host } from "../core/host.ts";
import { sendDocument, type SendRequest } from "../core/send-document.ts";
import { t } from "../core/wording.ts";
import { Button, ErrorNotice } from "./controls.tsx";
import { PanelContext, type View } from "./panel-context.ts";
import { FileView } from "./views/file-view.tsx";
import { HomeView } from "./views/home-view.tsx";
import { NewProjectView } from "./views/new-project-view.tsx";
import { ProjectView } from "./views/project-view.tsx";

// Polling spares each adapter its host's own events for opening, closing, renaming and selecting.
const DOCUMENT_POLL_INTERVAL_MS = 500;

interface PanelProps {
  host: Host;
  connection: Connection;
  userName: string;
  onSignOut: () => void;
}

export function Panel({ host, connection, userName, onSignOut }: PanelProps): ReactNode {
  const queryClient = useQueryClient();
  const [view, setView] = useState<View>({ name: "home" });
  const [workspaceId, setWorkspaceId] = useState<string>();
  const { data: document = null } = useQuery({
    queryKey: ["document"],
    queryFn: () => host.getDocument(),
    refetchInterval: DOCUMENT_POLL_INTERVAL_MS,
  });
  const send = useMutation({
    mutationFn: (request: SendRequest) => sendDocument(connection, request),
    async onSuccess({ version: { projectId, assetId } }) {
      await queryClient.invalidateQueries();
      setView({ name: "file", projectId, assetId });
    },
  });

  function openView(nextView: View): void {
    if (!send.isPending) send.reset();
    setView(nextView);
  }

  function openAppPath(path: string): void {
    host.openUrl(connection.serverUrl + path);
  }

  const context = { host, connection, document, send, openView, openAppPath };
  return (
    <PanelContext value={context}>
      <div className="content">
        {view.name === "home" && (
          <HomeView workspaceId={workspaceId} onSelectWorkspace={setWorkspaceId} />
        )}
        {view.name === "newProject" && <NewProjectView workspace={view.workspace} />}
        {view.name === "project" && <ProjectView projectId={view.projectId} />}
        {view.name === "file" && <FileView projectId={view.projectId} assetId={view.assetId} />}
      </div>
      <div className="outcome">
        <ErrorNotice error={send.error} />
        {send.data && (
          <div role="status" className="notice approved">
            {send.data.message}
          </div>
        )}
      </div>
      <div className="footer line">
        <div className="grow muted truncated">{userName}</div>
        <Button variant="link" label={t("signIn.signOut")} onPress={onSignOut} />
      </div>
    </PanelContext>
  );
}

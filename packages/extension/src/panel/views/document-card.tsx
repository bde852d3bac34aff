import type { Workspace } from "@cropmark/contract/workspaces/schemas";
import type { ReactNode } from "react";
import type { HostDocument } from "../../core/host.ts";
import { t } from "../../core/wording.ts";
import { Button, Heading, Pressable, QueryState, StatusChip } from "../controls.tsx";
import { usePanel } from "../panel-context.ts";
import { type LinkedFile, useLinkedFile } from "../queries.ts";
import { NextVersionButton } from "../send-button.tsx";

export function DocumentCard({ workspace }: { workspace: Workspace }): ReactNode {
  const { host, document } = usePanel();
  return (
    <>
      <Heading level={2}>{t("document.title")}</Heading>
      {document ? (
        <DocumentActions document={document} workspace={workspace} />
      ) : (
        <div className="notice">{host.noDocumentMessage}</div>
      )}
    </>
  );
}

function DocumentActions({
  document,
  workspace,
}: {
  document: HostDocument;
  workspace: Workspace;
}): ReactNode {
  const { openView } = usePanel();
  const linkedFileQuery = useLinkedFile(document.key);
  const unlinkedActions = (
    <>
      <div className="card">
        <div className="row">
          <div className="truncated">{document.name}</div>
          <div className="muted">{t("document.unlinked")}</div>
        </div>
      </div>
      <Button
        variant="primary"
        label={t("send.newProject")}
        onPress={() => openView({ name: "newProject", workspace })}
      />
    </>
  );
  return (
    <QueryState query={linkedFileQuery}>
      {(linkedFile) => (linkedFile ? <LinkedActions {...linkedFile} /> : unlinkedActions)}
    </QueryState>
  );
}

function LinkedActions({ project, asset }: LinkedFile): ReactNode {
  const { openView } = usePanel();
  return (
    <>
      <div className="card">
        <Pressable
          className="row line"
          onPress={() => openView({ name: "file", projectId: project.id, assetId: asset.id })}
        >
          <div className="grow">
            <div className="truncated">{asset.title}</div>
            <div className="muted truncated">
              {t("document.linkedTo", {
                number: asset.currentVersion.number,
                projectName: project.name,
              })}
            </div>
          </div>
          <StatusChip status={asset.status} />
        </Pressable>
      </div>
      <NextVersionButton asset={asset} />
    </>
  );
}

import { getProjectPath } from "@cropmark/contract/app-paths";
import type { Asset } from "@cropmark/contract/files/schemas";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { t } from "../../core/wording.ts";
import { Heading, Pressable, QueryList, QueryState, StatusChip } from "../controls.tsx";
import { usePanel } from "../panel-context.ts";
import { useProjectFiles } from "../queries.ts";
import { SendButton } from "../send-button.tsx";
import { Toolbar } from "../toolbar.tsx";

export function ProjectView({ projectId }: { projectId: string }): ReactNode {
  const filesQuery = useProjectFiles(projectId);
  return (
    <>
      <Toolbar parentView={{ name: "home" }} appPath={getProjectPath({ projectId })} />
      <QueryState query={filesQuery}>
        {({ project, assets }) => (
          <>
            <div className="line">
              <Heading level={1}>{project.name}</Heading>
              <StatusChip status={project.status} />
            </div>
            <FileList assets={assets} />
            <SendButton target={{ projectId }} getLabel={(name) => t("send.newFile", { name })} />
            <ReviewerList projectId={projectId} />
          </>
        )}
      </QueryState>
    </>
  );
}

function FileList({ assets }: { assets: Asset[] }): ReactNode {
  const { openView } = usePanel();
  const rows = assets.map(({ id, projectId, title, currentVersion, status }) => (
    <Pressable
      key={id}
      className="row line"
      onPress={() => openView({ name: "file", projectId, assetId: id })}
    >
      <div className="grow">
        <div className="truncated">{title}</div>
        <div className="muted">{t("version", { number: currentVersion.number })}</div>
      </div>
      <StatusChip status={status} />
    </Pressable>
  ));
  return (
    <>
      <Heading level={2}>{t("project.files")}</Heading>
      {rows.length > 0 ? (
        <div className="card">{rows}</div>
      ) : (
        <div className="hint">{t("project.noFiles")}</div>
      )}
    </>
  );
}

function ReviewerList({ projectId }: { projectId: string }): ReactNode {
  const { connection } = usePanel();
  const reviewersQuery = useQuery({
    queryKey: ["reviewers", projectId],
    queryFn: () => connection.api.listAll("listReviewers", { params: { id: projectId } }),
  });
  return (
    <>
      <Heading level={2}>{t("project.reviewers")}</Heading>
      <QueryList
        query={reviewersQuery}
        emptyMessage={t("project.noReviewers")}
        renderItem={({ id, name, state }) => (
          <div key={id} className="row line">
            <div className="grow truncated">{name}</div>
            <StatusChip status={state} />
          </div>
        )}
      />
    </>
  );
}

import { getViewerPath } from "@cropmark/contract/app-paths";
import type { Asset, Version } from "@cropmark/contract/files/schemas";
import { useMutation, useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import type { FileLink } from "../../core/document-records.ts";
import { listOpenMarks, type OpenMark } from "../../core/lookups.ts";
import { t } from "../../core/wording.ts";
import { Button, ErrorNotice, Heading, QueryList, QueryState, StatusChip } from "../controls.tsx";
import { usePanel } from "../panel-context.ts";
import { useProjectFiles } from "../queries.ts";
import { NextVersionButton } from "../send-button.tsx";
import { Toolbar } from "../toolbar.tsx";

export function FileView({ projectId, assetId }: FileLink): ReactNode {
  const filesQuery = useProjectFiles(projectId);
  const asset = filesQuery.data?.assets.find(({ id }) => id === assetId);
  return (
    <>
      <Toolbar
        parentView={{ name: "project", projectId }}
        appPath={asset && getViewerPath(projectId, { versionId: asset.currentVersionId })}
      />
      <QueryState query={filesQuery}>
        {({ project }) =>
          asset ? (
            <FileDetails asset={asset} projectName={project.name} />
          ) : (
            <div className="notice">{t("file.withdrawn")}</div>
          )
        }
      </QueryState>
    </>
  );
}

function FileDetails({ asset, projectName }: { asset: Asset; projectName: string }): ReactNode {
  const { connection } = usePanel();
  const marksQuery = useQuery({
    queryKey: ["openMarks", asset.id],
    queryFn: () => listOpenMarks(connection, asset.id),
  });
  return (
    <>
      <div className="line">
        <Heading level={1}>{asset.title}</Heading>
        <StatusChip status={asset.status} />
      </div>
      <div className="hint truncated">
        {t("document.linkedTo", { number: asset.currentVersion.number, projectName })}
      </div>
      <Thumbnail version={asset.currentVersion} />
      <NextVersionButton asset={asset} />
      <Heading level={2}>{t("file.openMarks")}</Heading>
      <QueryList
        query={marksQuery}
        emptyMessage={t("file.noOpenMarks")}
        renderItem={(mark) => (
          <MarkRow key={mark.id} mark={mark} onResolved={() => marksQuery.refetch()} />
        )}
      />
    </>
  );
}

function Thumbnail({ version: { thumbnailUrl, renderError } }: { version: Version }): ReactNode {
  if (renderError)
    return <div className="notice">{t("file.previewUnavailable", { cause: renderError })}</div>;
  return (
    <div className="thumbnail line">
      {thumbnailUrl ? <img alt="" src={thumbnailUrl} /> : t("file.rendering")}
    </div>
  );
}

function MarkRow({
  mark,
  onResolved,
}: {
  mark: OpenMark;
  onResolved: () => Promise<unknown>;
}): ReactNode {
  const { connection, openAppPath } = usePanel();
  const { id, projectId, versionId, page, replyCount } = mark;
  const resolution = useMutation({
    mutationFn: () =>
      connection.api.call("updateAnnotation", { params: { id }, body: { resolved: true } }),
    onSuccess: onResolved,
  });
  return (
    <div className="row">
      <div className="muted truncated">{mark.heading}</div>
      <div className="comment">{mark.body}</div>
      <div className="actions line">
        <Button
          variant="link"
          label={replyCount > 0 ? t("file.replies", { count: replyCount }) : t("file.showMark")}
          onPress={() =>
            openAppPath(getViewerPath(projectId, { versionId, page, annotationId: id }))
          }
        />
        <Button
          variant="link"
          label={t("file.resolve")}
          disabled={resolution.isPending}
          onPress={() => resolution.mutate()}
        />
      </div>
      <ErrorNotice error={resolution.error} />
    </div>
  );
}

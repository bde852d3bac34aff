import type { Decision } from "@cropmark/contract/approvals/schemas";
import type { ReportInput } from "@cropmark/contract/reports/schemas";
import type { Knex } from "knex";
import { loadDecisions } from "../approvals/list-decisions.ts";
import type { AnnotationRow, CommentRow } from "../feedback/tables.ts";
import type { AssetRow, VersionRow } from "../files/tables.ts";
import { loadProject } from "../projects/project-rows.ts";
import type { ProjectRow } from "../projects/tables.ts";
import { loadWorkspace } from "../workspaces/workspace-rows.ts";

/** A project can have tens of thousands of comments, so only what is printed is read. */
const COMMENT_COLUMNS = [
  "threadId",
  "annotationId",
  "parentId",
  "guestId",
  "authorName",
  "body",
  "createdAt",
  "editedAt",
  "deletedAt",
] as const;

export type ReportComment = Pick<CommentRow, (typeof COMMENT_COLUMNS)[number]>;

/** Everything in a report that can still change. The log cannot, so it is read later. */
export interface ReportSnapshot extends ReportInput {
  createdAt: string;
  workspaceName: string;
  project: ProjectRow;
  assets: AssetRow[];
  versions: VersionRow[];
  annotations: AnnotationRow[];
  comments: ReportComment[];
  decisions: Decision[];
  unconfirmedGuestIds: string[];
}

/** Reduces a snapshot to what a guest may see, plus the deciders' addresses. */
function removeInternalContent(snapshot: ReportSnapshot): ReportSnapshot {
  const assets = snapshot.assets.filter((asset) => asset.withdrawnAt === null);
  const assetIds = new Set(assets.map((asset) => asset.id));
  const versions = snapshot.versions.filter((version) => assetIds.has(version.assetId));
  const versionIds = new Set(versions.map((version) => version.id));
  const annotations = snapshot.annotations.filter(
    ({ versionId, teamOnly }) => versionIds.has(versionId) && !teamOnly,
  );
  const annotationIds = new Set<string | null>(annotations.map((annotation) => annotation.id));
  return {
    ...snapshot,
    project: { ...snapshot.project, description: null },
    assets,
    versions,
    annotations,
    comments: snapshot.comments.filter((comment) => annotationIds.has(comment.annotationId)),
    decisions: snapshot.decisions.filter((decision) => versionIds.has(decision.versionId)),
  };
}

export async function takeSnapshot(
  database: Knex,
  { projectId, ...input }: ReportInput & { projectId: string },
): Promise<ReportSnapshot> {
  const project = await loadProject(database, projectId);
  const workspace = await loadWorkspace(database, project.workspaceId);
  const unconfirmedGuests = await database("guests")
    .whereIn("shareLinkId", database("shareLinks").where({ projectId }).select("id"))
    .whereNull("confirmedAt")
    .select("id");
  const snapshot = {
    ...input,
    createdAt: new Date().toISOString(),
    workspaceName: workspace.name,
    project,
    assets: await database("assets").where({ projectId }).orderBy(["createdAt", "id"]),
    versions: await database("versions").where({ projectId }).orderBy("number", "desc"),
    annotations: await database("annotations")
      .whereIn("versionId", database("versions").where({ projectId }).select("id"))
      .orderBy(["page", "teamOnly", "number"]),
    comments: await database("comments")
      .select(...COMMENT_COLUMNS)
      .where({ projectId })
      .orderBy(["createdAt", "id"]),
    decisions: await loadDecisions(database, projectId),
    unconfirmedGuestIds: unconfirmedGuests.map((guest) => guest.id),
  };
  return input.includeInternal ? snapshot : removeInternalContent(snapshot);
}

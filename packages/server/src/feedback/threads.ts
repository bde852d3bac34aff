import type { AnnotationSubject } from "@cropmark/contract/feedback/events";
import { formatAnnotationLabel } from "@cropmark/contract/feedback/labels";
import type { ThreadKind } from "@cropmark/contract/feedback/mentions";
import type { Knex } from "knex";
import type { Caller } from "../access/callers.ts";
import type { ProjectGrant } from "../access/policy.ts";
import { runBatched } from "../database/batched-query.ts";
import { requireRow } from "../database/rows.ts";
import type { VersionRow } from "../files/tables.ts";
import type { AnnotationRow, CommentRow } from "./tables.ts";

export interface ThreadRequest {
  caller: Caller;
  grant: ProjectGrant;
}

export interface Thread {
  id: string;
  kind: ThreadKind;
  /** What events say about the thread's annotation. A Discussion thread has none. */
  subject?: AnnotationSubject;
}

export interface AnnotatedVersion extends Pick<VersionRow, "pageCount" | "renderState"> {
  versionId: string;
  versionNumber: number;
  assetId: string;
  assetTitle: string;
  withdrawnAt: string | null;
}

type NumberedAnnotation = Pick<AnnotationRow, "id" | "number" | "teamOnly" | "page">;

const VERSION_COLUMNS_SQL = `
  versions.id as version_id, versions.number as version_number, page_count, render_state,
  asset_id, assets.title as asset_title, withdrawn_at`;

const SELECT_ANNOTATION_SQL = `
  select annotations.id, annotations.number, team_only, page, ${VERSION_COLUMNS_SQL}
  from annotations
  join versions on versions.id = annotations.version_id
  join assets on assets.id = versions.asset_id
  where annotations.id = key.id and annotations.project_id = key."projectId"`;

export async function loadAnnotatedVersion(database: Knex, id: string): Promise<AnnotatedVersion> {
  return requireRow(
    await database("versions")
      .join("assets", "assets.id", "versions.assetId")
      .where("versions.id", id)
      .select<AnnotatedVersion[]>(database.raw(VERSION_COLUMNS_SQL)),
  );
}

export function createAnnotationThread(
  annotation: NumberedAnnotation & AnnotatedVersion,
): Required<Thread> {
  const { id, page, versionId, versionNumber, assetId, assetTitle } = annotation;
  const label = formatAnnotationLabel(annotation);
  return {
    id,
    kind: annotation.teamOnly || annotation.withdrawnAt ? "teamOnly" : "shared",
    subject: { annotationId: id, label, page, versionId, versionNumber, assetId, assetTitle },
  };
}

/** Throws a 404 unless the annotation belongs to `projectId`. */
export async function loadAnnotationThread(
  database: Knex,
  { id, projectId }: Pick<AnnotationRow, "id" | "projectId">,
): Promise<Required<Thread>> {
  const rows = await runBatched<NumberedAnnotation & AnnotatedVersion>(database, {
    name: "loadAnnotationThread",
    keyColumns: 'id uuid, "projectId" uuid',
    sql: SELECT_ANNOTATION_SQL,
    key: { id, projectId },
  });
  return createAnnotationThread(requireRow(rows));
}

export async function loadCommentThread(
  database: Knex,
  {
    annotationId,
    projectId,
    threadId,
  }: Pick<CommentRow, "annotationId" | "projectId" | "threadId">,
): Promise<Thread> {
  if (annotationId === null) return { id: threadId, kind: "discussion" };
  return loadAnnotationThread(database, { id: annotationId, projectId });
}

import type { AnnotationSubject } from "@cropmark/contract/feedback/events";
import { formatAnnotationLabel } from "@cropmark/contract/feedback/labels";
import type { ThreadKind } from "@cropmark/contract/feedback/mentions";
import type { Knex } from "knex";
import type { Caller } from "../access/callers.ts";
import type { ProjectGrant } from "../access/policy.ts";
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

function selectVersions(database: Knex): Knex.QueryBuilder {
  return database("versions")
    .join("assets", "assets.id", "versions.assetId")
    .select("assetId", "pageCount", "renderState", "withdrawnAt", {
      versionId: "versions.id",
      versionNumber: "versions.number",
      assetTitle: "assets.title",
    });
}

export async function loadAnnotatedVersion(database: Knex, id: string): Promise<AnnotatedVersion> {
  return requireRow(await selectVersions(database).where("versions.id", id));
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
  const rows: (NumberedAnnotation & AnnotatedVersion)[] = await selectVersions(database)
    .join("annotations", "annotations.versionId", "versions.id")
    .select("annotations.id", "annotations.number", "teamOnly", "page")
    .where({ "annotations.id": id, "annotations.projectId": projectId })
    .options({ name: "loadAnnotationThread" });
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

import type { ActivityEvent } from "@cropmark/contract/activity/schemas";
import { getProjectPath, getViewerPath } from "@cropmark/contract/app-paths";
import { fileRoutes } from "@cropmark/contract/files/routes";
import type { WebhookEvent } from "@cropmark/contract/integrations/webhook-event";
import { projectSummarySchema } from "@cropmark/contract/projects/schemas";
import { eventSubjectSchema } from "@cropmark/contract/realtime";
import type { CallerReference } from "../../access/callers.ts";
import { createSignedUrl } from "../../access/signed-urls.ts";
import { loadCurrentVersions } from "../../approvals/load-review.ts";
import { requireRow } from "../../database/rows.ts";
import { createThumbnailUrl } from "../../files/media-urls.ts";
import type { ProjectRow } from "../../projects/tables.ts";
import type { Services } from "../../services.ts";
import { describeEvent } from "./describe-event.ts";

export type ProjectEvent = ActivityEvent & { projectId: string };

function getSubjectPath({ projectId, payload }: ProjectEvent): string {
  const { versionId, annotationId, commentId } = eventSubjectSchema.parse(payload);
  if (versionId) return getViewerPath(projectId, { versionId, annotationId });
  return getProjectPath({ projectId, commentId, tab: commentId ? "discussion" : undefined });
}

/** The project as it is now, which all of its events share. */
interface WebhookProject extends ProjectRow {
  stageName: string;
  coverVersionId: string | undefined;
}

export async function loadWebhookProject(
  { database }: Services,
  projectId: string,
): Promise<WebhookProject> {
  const project = requireRow<ProjectRow & { stageName: string }>(
    await database("projects")
      .join("stages", "stages.id", "projects.stageId")
      .where("projects.id", projectId)
      .select("projects.*", "stages.name as stageName"),
  );
  const [cover] = await loadCurrentVersions(database, projectId);
  return { ...project, coverVersionId: cover?.versionId };
}

/** The file URLs are signed for `caller`, so they stop working when it is revoked. */
export function buildWebhookEvent(
  services: Services,
  {
    event,
    project,
    caller,
  }: { event: ProjectEvent; project: WebhookProject; caller: CallerReference },
): WebhookEvent {
  const { settings } = services;
  const { id, type, workspaceId, projectId, actor, payload } = event;
  const versionId = eventSubjectSchema.parse(payload).versionId ?? project.coverVersionId;
  const hasThumbnail = versionId !== undefined && type !== "version.render_failed";
  const approvedVersions = event.type === "project.approved" ? event.payload.versions : [];
  const { summary, text = null } = describeEvent(event);
  return {
    id,
    type,
    timestamp: event.createdAt,
    data: {
      workspaceId,
      projectId,
      actor,
      summary,
      text,
      url: settings.publicUrl + getSubjectPath(event),
      thumbnailUrl: hasThumbnail ? createThumbnailUrl(services, { caller, versionId }) : null,
      project: {
        ...projectSummarySchema.parse(project),
        stageName: project.stageName,
        url: settings.publicUrl + getProjectPath({ projectId }),
      },
      approvedFiles: approvedVersions.map((version) => ({
        ...version,
        downloadUrl: createSignedUrl(services, {
          route: fileRoutes.downloadVersion,
          params: { id: version.versionId },
          caller,
        }),
      })),
      payload,
    },
  };
}

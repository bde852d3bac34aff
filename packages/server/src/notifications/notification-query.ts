import { getProjectPath, getViewerPath, type ViewerTarget } from "@cropmark/contract/app-paths";
import { formatAnnotationLabel } from "@cropmark/contract/feedback/labels";
import type { Notification } from "@cropmark/contract/notifications/schemas";
import type { Knex } from "knex";
import { getAvatarUrl } from "../accounts/profile.ts";
import type { Services } from "../services.ts";
import type { NotificationRow } from "./tables.ts";

type DerivedField = "userId" | "actorAvatarUrl" | "annotationLabel" | "path";

export interface SelectedNotification extends NotificationRow, Omit<Notification, DerivedField> {
  actorAvatarId: string | null;
  page: number | null;
  number: number | null;
  teamOnly: boolean;
}

const IS_STILL_VISIBLE_SQL = `
  comments.deleted_at is null and (comments.id is not null or annotations.deleted_at is null)
  and case
    when recipient_kind = 'user' then exists (
      select from memberships where workspace_id = workspaces.id and user_id = recipient_id
    )
    else annotations.team_only is not true and assets.withdrawn_at is null
  end`;

/** Callers choose ids, so another project's record of another kind can have the target's id. */
function buildTargetJoin(table: "comments" | "decisions"): Record<string, string> {
  return {
    [`${table}.id`]: "notifications.targetId",
    [`${table}.projectId`]: "notifications.projectId",
  };
}

/**
 * Selects notifications with their targets as they are now. It leaves out deleted messages, and
 * whatever the recipient can no longer see.
 */
export function selectNotifications(database: Knex): Knex.QueryBuilder {
  return database("notifications")
    .join("projects", "projects.id", "notifications.projectId")
    .join("workspaces", "workspaces.id", "projects.workspaceId")
    .leftJoin("versions", "versions.id", "notifications.versionId")
    .leftJoin("assets", "assets.id", "versions.assetId")
    .leftJoin("annotations", "annotations.id", "notifications.annotationId")
    .leftJoin("comments", buildTargetJoin("comments"))
    .leftJoin("decisions", buildTargetJoin("decisions"))
    .leftJoin("users", "users.id", "notifications.actorId")
    .leftJoin("guests", "guests.id", "notifications.actorId")
    .whereRaw(IS_STILL_VISIBLE_SQL)
    .select("notifications.*", "annotations.page", "annotations.number", {
      workspaceName: "workspaces.name",
      projectName: "projects.name",
      assetTitle: "assets.title",
      versionNumber: "versions.number",
      decisionKind: "decisions.kind",
      actorAvatarId: "users.avatarId",
      teamOnly: database.raw("annotations.team_only is true"),
      isActorUnconfirmed: database.raw("guests.id is not null and guests.confirmed_at is null"),
      body: database.raw("coalesce(comments.body, annotations.body, decisions.note)"),
    });
}

/** Returns undefined for a Discussion message. */
export function getViewerTarget(row: SelectedNotification): ViewerTarget | undefined {
  const { versionId, annotationId, page } = row;
  return versionId ? { versionId, annotationId, page: page ?? undefined } : undefined;
}

export function toNotification(services: Services, row: SelectedNotification): Notification {
  const { projectId, number, teamOnly } = row;
  const viewerTarget = getViewerTarget(row);
  return {
    ...row,
    userId: row.recipientId,
    actorAvatarUrl: getAvatarUrl(services, row.actorAvatarId),
    annotationLabel: number === null ? null : formatAnnotationLabel({ number, teamOnly }),
    path: viewerTarget
      ? getViewerPath(projectId, viewerTarget)
      : getProjectPath({ projectId, tab: "discussion", commentId: row.targetId }),
  };
}

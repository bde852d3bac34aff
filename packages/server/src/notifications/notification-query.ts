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
      select from memberships where workspace_id = projects.workspace_id and user_id = recipient_id
    )
    else annotations.team_only is not true and assets.withdrawn_at is null
  end`;

/** Callers choose ids, so another project's record of another kind can have the target's id. */
function buildTargetCondition(table: "comments" | "decisions"): string {
  return `${table}.id = notifications.target_id and ${table}.project_id = notifications.project_id`;
}

// Subqueries rather than joins, because planning time doubles with each joined table.
const DETAIL_COLUMNS_SQL = `
  (select name from workspaces where id = projects.workspace_id) as workspace_name,
  (select avatar_id from users where id = notifications.actor_id) as actor_avatar_id,
  (select confirmed_at is null from guests where id = notifications.actor_id) is true
    as is_actor_unconfirmed,
  (select kind from decisions where ${buildTargetCondition("decisions")}) as decision_kind,
  coalesce(
    comments.body,
    annotations.body,
    (select note from decisions where ${buildTargetCondition("decisions")})
  ) as body`;

/**
 * Selects notifications with their targets as they are now. It leaves out deleted messages, and
 * whatever the recipient can no longer see.
 */
export function selectNotifications(database: Knex): Knex.QueryBuilder {
  return database("notifications")
    .join("projects", "projects.id", "notifications.projectId")
    .leftJoin("versions", "versions.id", "notifications.versionId")
    .leftJoin("assets", "assets.id", "versions.assetId")
    .leftJoin("annotations", "annotations.id", "notifications.annotationId")
    .joinRaw(`left join comments on ${buildTargetCondition("comments")}`)
    .whereRaw(IS_STILL_VISIBLE_SQL)
    .select("notifications.*", "annotations.page", "annotations.number", {
      projectName: "projects.name",
      assetTitle: "assets.title",
      versionNumber: "versions.number",
      teamOnly: database.raw("annotations.team_only is true"),
    })
    .select(database.raw(DETAIL_COLUMNS_SQL));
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

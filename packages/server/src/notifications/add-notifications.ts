import { eventSubjectSchema } from "@cropmark/contract/realtime";
import { compact, uniq, uniqBy } from "es-toolkit";
import { queuePushMessages } from "../push/push-messages.ts";
import type { RecordedEvent, Write } from "../writes/write.ts";
import { scheduleDigest } from "./mail/send-digest.ts";
import { filterReachable, type Recipient } from "./recipients.ts";
import type { NotificationRow } from "./tables.ts";

export interface PlannedNotification {
  event: RecordedEvent & { projectId: string };
  recipients: Recipient[];
  targetId: string;
  /** Set when the target is an annotation or a comment. */
  threadId?: string;
}

interface NewNotification extends Omit<NotificationRow, "id" | "read"> {
  /** Set when the target is a message that the recipient may have read already. */
  threadId?: string;
}

// The row lock makes a concurrent read mark wait, so that it also finds the new notification.
const INSERT_NOTIFICATIONS_SQL = `
  insert into notifications (
    recipient_id, recipient_kind, type, mail_to, target_id, project_id, version_id, annotation_id,
    actor_id, actor_name, created_at, read
  )
  select "recipientId", "recipientKind", type, "mailTo", "targetId", "projectId", "versionId",
    "annotationId", "actorId", "actorName", "createdAt",
    "threadId" is not null and not exists (
      select from unread_messages
      where project_id = "projectId" and reader_id = "recipientId"
        and thread_id = "threadId" and message_id = "targetId"
      for key share
    )
  from json_to_recordset(?) as notification (
    "recipientId" uuid, "recipientKind" text, type text, "mailTo" text, "targetId" uuid,
    "threadId" uuid, "projectId" uuid, "versionId" uuid, "annotationId" uuid, "actorId" uuid,
    "actorName" text, "createdAt" timestamptz
  )
  returning id`;

function buildNotifications({
  event,
  recipients,
  targetId,
  threadId,
}: PlannedNotification): NewNotification[] {
  const { projectId, actorId, createdAt } = event;
  const { versionId = null, annotationId = null } = eventSubjectSchema.parse(event.payload);
  return filterReachable(recipients, actorId).map(({ id, kind, type, mailTo }) => ({
    recipientId: id,
    recipientKind: kind,
    type,
    mailTo,
    targetId,
    // A reviewer who is mailed a Discussion message cannot have read it in the app.
    threadId: kind === "user" || event.audience === "everyone" ? threadId : undefined,
    projectId,
    versionId,
    annotationId,
    actorId,
    actorName: event.actor,
    createdAt,
  }));
}

/** The one place where notifications are stored, announced, pushed and scheduled for mail. */
export async function addNotifications(write: Write, plans: PlannedNotification[]): Promise<void> {
  const notifications = plans.flatMap(buildNotifications);
  if (notifications.length === 0) return;

  const { rows } = await write.database.raw<{ rows: { id: string }[] }>(INSERT_NOTIFICATIONS_SQL, [
    JSON.stringify(notifications),
  ]);
  const notificationIds = rows.map(({ id }) => id);
  await queuePushMessages(write, notificationIds);

  // Sorted, so that concurrent transactions lock the digest jobs in the same order.
  const emails = uniq(compact(notifications.map(({ mailTo }) => mailTo))).toSorted();
  for (const email of emails) scheduleDigest(write, email);

  const userNotifications = notifications.filter(({ recipientKind }) => recipientKind === "user");
  const announcements = uniqBy(
    userNotifications,
    (each) => `${each.recipientId} ${each.projectId}`,
  );
  for (const { recipientId, projectId } of announcements) {
    write.runAfterCommit(() =>
      write.broadcaster.sendToUser(recipientId, { type: "notification.created", projectId }),
    );
  }
}

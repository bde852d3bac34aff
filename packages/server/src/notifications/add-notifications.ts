import { eventSubjectSchema } from "@cropmark/contract/realtime";
import { compact } from "es-toolkit";
import { runPrepared } from "../database/rows.ts";
import { queuePushMessages } from "../push/push-messages.ts";
import type { RecordedEvent, Write } from "../writes/write.ts";
import { scheduleDigest } from "./mail/send-digest.ts";
import { filterReachable, type Recipient } from "./recipients.ts";
import type { NotificationRow } from "./tables.ts";

// A message that is already off the recipient's unread list gives a notification that is read.
// The row lock makes a concurrent read mark wait, so that it also finds the new notification.
// A reviewer who is mailed a Discussion message can never have read it.
const INSERT_NOTIFICATIONS_SQL = `
  insert into notifications (
    recipient_id, recipient_kind, type, mail_to, target_id, project_id, version_id, annotation_id,
    actor_id, actor_name, created_at, read
  )
  select id, kind, type, "mailTo", :targetId, :projectId, :versionId, :annotationId,
    :actorId, :actorName, :createdAt,
    cast(:threadId as uuid) is not null and (kind = 'user' or :isShared) and not exists (
      select from unread_messages
      where project_id = :projectId and reader_id = recipient.id
        and thread_id = :threadId and message_id = :targetId
      for key share
    )
  from json_to_recordset(:recipients) as recipient (id uuid, kind text, type text, "mailTo" text)
  returning id, recipient_id, recipient_kind, mail_to, read`;

type InsertedRow = Pick<
  NotificationRow,
  "id" | "recipientId" | "recipientKind" | "mailTo" | "read"
>;

interface NewNotifications {
  event: RecordedEvent;
  recipients: Recipient[];
  targetId: string;
  /** Set when the target is an annotation or a comment. */
  threadId?: string;
}

/** The one place where notifications are created, announced and scheduled for mail. */
export async function addNotifications(
  write: Write,
  { event, recipients, targetId, threadId }: NewNotifications,
): Promise<void> {
  const { projectId, actorId, createdAt } = event;
  const reachable = filterReachable(recipients, actorId);
  if (reachable.length === 0) return;

  const { versionId = null, annotationId = null } = eventSubjectSchema.parse(event.payload);
  const query = write.database.raw(INSERT_NOTIFICATIONS_SQL, {
    recipients: JSON.stringify(reachable),
    targetId,
    threadId: threadId ?? null,
    projectId,
    versionId,
    annotationId,
    actorId,
    actorName: event.actor,
    createdAt,
    isShared: event.audience === "everyone",
  });
  const rows = await runPrepared<InsertedRow>("insertNotifications", query);

  await queuePushMessages(
    write,
    rows.map((row) => row.id),
  );
  // Sorted, so that concurrent transactions lock the digest jobs in the same order.
  for (const email of compact(rows.map((row) => row.mailTo)).toSorted())
    scheduleDigest(write, email);
  for (const { recipientId } of rows.filter((row) => row.recipientKind === "user")) {
    write.runAfterCommit(() =>
      write.broadcaster.sendToUser(recipientId, { type: "notification.created", projectId }),
    );
  }
}

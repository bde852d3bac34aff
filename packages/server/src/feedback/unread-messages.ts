import type { ApiRequest } from "../http/api-request.ts";
import { markNotificationsRead } from "../notifications/mark-read.ts";
import type { RecordedEvent, Write } from "../writes/write.ts";
import { getPersonIds, GUEST_PERSON_ID_SQL } from "./person-ids.ts";
import type { Thread, ThreadRequest } from "./threads.ts";

const INSERT_FOR_MEMBERS_SQL = `
  insert into unread_messages (project_id, reader_id, thread_id, message_id)
  select :projectId, user_id, :threadId, :messageId
  from memberships where workspace_id = :workspaceId and user_id <> :authorId`;

// View-only guests are left out: a link posted in public could bring any number of them.
const INSERT_FOR_GUESTS_SQL = `
  insert into unread_messages (project_id, reader_id, thread_id, message_id)
  select project_id, ${GUEST_PERSON_ID_SQL}, :threadId, :messageId
  from guests join share_links on share_links.id = share_link_id
  where project_id = :projectId and permission = 'comment'
  group by 1, 2 having not bool_or(guests.id = :authorId)`;

/** Makes the message that `write` creates unread for everyone else who can see its thread. */
export function markUnreadForOthers(
  write: Write,
  { caller, grant, thread }: ThreadRequest & { thread: Thread },
): void {
  const { workspaceId, projectId } = grant;
  const bindings = {
    workspaceId,
    projectId,
    threadId: thread.id,
    messageId: write.key,
    authorId: caller.id,
  };
  write.deferInsert("memberUnread", write.database.raw(INSERT_FOR_MEMBERS_SQL, bindings));
  if (thread.kind === "shared") {
    write.deferInsert("guestUnread", write.database.raw(INSERT_FOR_GUESTS_SQL, bindings));
  }
}

export async function markMessagesRead(
  write: Write,
  { caller, grant: { projectId }, body }: ApiRequest<"markMessagesRead">,
): Promise<void> {
  await write
    .database("unreadMessages")
    .where({ projectId })
    .whereIn("readerId", getPersonIds(caller))
    .whereIn("messageId", body.messageIds)
    .delete();
  // After the delete, which waits for any transaction that is notifying about these messages.
  await markNotificationsRead(write, { caller, targetIds: body.messageIds });
  write.runAfterCommit(() =>
    write.broadcaster.sendToUser(caller.id, { type: "feedback.read", projectId }),
  );
}

const INSERT_UNREAD_HISTORY_SQL = `
  insert into unread_messages (project_id, reader_id, thread_id, message_id)
  select project_id, :userId, thread_id, messages.id
  from (
    select id, id as thread_id, project_id, author_id from annotations where deleted_at is null
    union all
    select id, thread_id, project_id, author_id from comments where deleted_at is null
  ) as messages
  join projects on projects.id = project_id
  where workspace_id = :workspaceId and author_id is distinct from :userId
  on conflict do nothing`;

/** A new member has seen none of the workspace's earlier messages. */
export async function markHistoryUnread(
  write: Write,
  { workspaceId, payload: { userId } }: RecordedEvent<"member.joined">,
): Promise<void> {
  await write.database.raw(INSERT_UNREAD_HISTORY_SQL, { workspaceId, userId });
  write.runAfterCommit(() =>
    write.broadcaster.sendToUser(userId, { type: "feedback.read", projectId: null }),
  );
}

import type { MessageInput } from "@cropmark/contract/feedback/schemas";
import type { Caller } from "../access/callers.ts";
import type { Write } from "../writes/write.ts";
import { resolveMessageMentions } from "./mentions.ts";
import type { MessageState } from "./message-query.ts";
import type { MessageRow, MessageTables } from "./tables.ts";
import type { Thread, ThreadRequest } from "./threads.ts";
import { markUnreadForOthers } from "./unread-messages.ts";

interface NewMessage<Columns> extends ThreadRequest {
  table: keyof MessageTables;
  thread: Thread;
  input: MessageInput;
  /** The columns that `table` adds to a `MessageRow`. */
  columns: Columns;
}

function getInitialState(author: Caller): MessageState {
  return {
    authorAvatarId: author.kind === "user" ? author.avatarId : null,
    isAuthorUnconfirmed: author.kind === "guest" && author.confirmedAt === null,
    isOwn: true,
    isUnread: false,
    replyCount: 0,
    unreadReplyCount: 0,
  };
}

/** Defers the insert of an annotation or a comment, which is unread for everyone else. */
export async function insertMessage<Columns extends object>(
  write: Write,
  { table, caller, grant, thread, input, columns }: NewMessage<Columns>,
): Promise<Columns & MessageRow & MessageState> {
  const isGuest = caller.kind === "guest";
  const { mentions, mentionNames } = await resolveMessageMentions(write.database, {
    grant,
    thread,
    input,
  });
  const row: MessageRow & Columns = {
    id: write.key,
    projectId: grant.projectId,
    authorKind: caller.kind === "user" ? "member" : caller.kind,
    authorId: isGuest ? null : caller.id,
    guestId: isGuest ? caller.id : null,
    authorName: caller.name,
    body: input.body,
    mentions,
    mentionNames,
    createdAt: new Date().toISOString(),
    editedAt: null,
    deletedAt: null,
    ...columns,
  };
  write.deferInsert(table, write.database<MessageRow>(table).insert(row));
  markUnreadForOthers(write, { caller, grant, thread });
  return Object.assign(getInitialState(caller), row);
}

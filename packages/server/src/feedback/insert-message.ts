import type { MessageInput } from "@cropmark/contract/feedback/schemas";
import { requireRow } from "../database/rows.ts";
import type { Write } from "../writes/write.ts";
import { resolveMessageMentions } from "./mentions.ts";
import type { MessageState } from "./message-query.ts";
import type { MessageRow, MessageTables } from "./tables.ts";
import type { Thread, ThreadRequest } from "./threads.ts";
import { buildUnreadInsert } from "./unread-messages.ts";

interface NewMessage<Table extends keyof MessageTables> extends ThreadRequest {
  table: Table;
  thread: Thread;
  input: MessageInput;
  /** Every call for one table passes the same keys, because the statement is prepared. */
  columns: Partial<Omit<MessageTables[Table], keyof MessageRow>>;
}

/** Stores an annotation or a comment as unread for everyone else, in one round trip. */
export async function insertMessage<Table extends keyof MessageTables>(
  { database, key }: Write,
  { table, caller, grant, thread, input, columns }: NewMessage<Table>,
): Promise<MessageTables[Table] & MessageState> {
  const isGuest = caller.kind === "guest";
  const mentions = await resolveMessageMentions(database, { grant, thread, input });
  const rows: (MessageTables[Table] & Pick<MessageState, "authorAvatarId">)[] = await database
    .with("unread", buildUnreadInsert(database, { caller, grant, thread, messageId: key }))
    .insert({
      ...columns,
      ...mentions,
      id: key,
      projectId: grant.projectId,
      authorKind: caller.kind === "user" ? "member" : caller.kind,
      authorId: isGuest ? null : caller.id,
      guestId: isGuest ? caller.id : null,
      authorName: caller.name,
      body: input.body,
    })
    .into(`${table} as message`)
    .returning([
      "*",
      database.raw("(select avatar_id from users where id = message.author_id) author_avatar_id"),
    ])
    .options({ name: `insertMessage:${table}` });
  return {
    ...requireRow(rows),
    isAuthorUnconfirmed: isGuest && caller.confirmedAt === null,
    isOwn: true,
    isUnread: false,
    replyCount: 0,
    unreadReplyCount: 0,
  };
}

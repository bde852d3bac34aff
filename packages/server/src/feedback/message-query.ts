import type { Message } from "@cropmark/contract/feedback/schemas";
import type { Knex } from "knex";
import type { Caller } from "../access/callers.ts";
import { getAvatarUrl } from "../accounts/profile.ts";
import type { Services } from "../services.ts";
import { getPersonIds, GUEST_PERSON_ID_SQL } from "./person-ids.ts";
import type { MessageTables } from "./tables.ts";

/** The columns that `selectMessages` adds to a stored row. */
export interface MessageState extends Pick<
  Message,
  "replyCount" | "isOwn" | "isUnread" | "unreadReplyCount"
> {
  authorAvatarId: string | null;
  isAuthorUnconfirmed: boolean;
}

const UNREAD_ROWS_SQL = `
  unread_messages as unread
  where unread.project_id = message.project_id and unread.reader_id = any(:personIds)`;

const STATE_COLUMNS_SQL = `
  users.avatar_id as author_avatar_id,
  guests.id is not null and guests.confirmed_at is null as is_author_unconfirmed,
  array[message.author_id, guests.id, ${GUEST_PERSON_ID_SQL}] && :personIds as is_own,
  (
    select count(*) from comments as reply
    where reply.thread_id = message.id and reply.thread_id <> reply.id
      and reply.project_id = message.project_id and reply.deleted_at is null
  ) as reply_count,
  (
    select count(*) > 0 from ${UNREAD_ROWS_SQL}
      and unread.thread_id = :threadColumn: and unread.message_id = message.id
  ) as is_unread,
  (
    select count(distinct unread.message_id) from ${UNREAD_ROWS_SQL}
      and unread.thread_id = message.id and unread.message_id <> message.id
  ) as unread_reply_count`;

/** Selects `table` under the alias `message`, with each row's `MessageState` for `caller`. */
export function selectMessages(
  database: Knex,
  { table, caller }: { table: keyof MessageTables; caller: Caller },
): Knex.QueryBuilder {
  const stateColumns = database.raw(STATE_COLUMNS_SQL, {
    personIds: getPersonIds(caller),
    threadColumn: table === "comments" ? "message.threadId" : "message.id",
  });
  return database(`${table} as message`)
    .leftJoin("users", "users.id", "message.authorId")
    .leftJoin("guests", "guests.id", "message.guestId")
    .select("message.*", stateColumns);
}

export function describeAuthor(
  services: Services,
  row: MessageState & Pick<Message, "authorKind">,
): Pick<Message, "authorKind" | "authorAvatarUrl"> {
  return {
    authorKind: row.isAuthorUnconfirmed ? "unconfirmed_guest" : row.authorKind,
    authorAvatarUrl: getAvatarUrl(services, row.authorAvatarId),
  };
}

import { runPrepared } from "../database/rows.ts";
import type { Services } from "../services.ts";

/** A badge shows "99+" from here on, so counting further is wasted work. */
export const MAX_UNREAD_COUNT = 100;

const COUNT_UNREAD_SQL = `
  select project.id, (
    select count(*) from (
      select from unread_messages where project_id = project.id and reader_id = :readerId
      limit ${MAX_UNREAD_COUNT}
    ) as unread
  ) as unread_count
  from unnest(cast(:projectIds as uuid[])) as project (id)`;

/** Counts, by project id, the annotations and comments by others that the reader has not seen. */
export async function countUnreadMessages(
  { database }: Services,
  lookup: { readerId: string; projectIds: string[] },
): Promise<Map<string, number>> {
  const rows = await runPrepared<{ id: string; unreadCount: number }>(
    "countUnreadMessages",
    database.raw(COUNT_UNREAD_SQL, lookup),
  );
  return new Map(rows.map(({ id, unreadCount }) => [id, unreadCount]));
}

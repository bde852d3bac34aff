import type { UnreadCounts } from "@cropmark/contract/feedback/schemas";
import { runPrepared } from "../database/rows.ts";
import type { ApiRequest } from "../http/api-request.ts";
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

type CountRow = UnreadCounts["versions"][number] | { versionId: null; count: number };

export async function getUnreadCounts(
  { database }: Services,
  { caller, params }: ApiRequest<"getUnreadCounts">,
): Promise<UnreadCounts> {
  const rows = await database("unreadMessages")
    .leftJoin("annotations", "annotations.id", "threadId")
    .leftJoin("versions", "versions.id", "versionId")
    .where({ "unreadMessages.projectId": params.id, readerId: caller.id })
    .groupBy("versionId", "assetId")
    .select<CountRow[]>("versionId", "assetId", database.raw("count(*)"));
  return {
    discussionCount: rows.find((row) => row.versionId === null)?.count ?? 0,
    versions: rows.filter((row) => row.versionId !== null),
  };
}

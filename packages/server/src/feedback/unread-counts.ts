import type { UnreadCounts } from "@cropmark/contract/feedback/schemas";
import type { ApiRequest } from "../http/api-request.ts";
import type { Services } from "../services.ts";

/** A badge shows "99+" from here on, so counting further is wasted work. */
export const MAX_UNREAD_COUNT = 100;

/** Counts the annotations and comments in `project` that `:readerId` has not seen. */
export const UNREAD_COUNT_SQL = `
  select count(*) from (
    select from unread_messages where project_id = project.id and reader_id = :readerId
    limit ${MAX_UNREAD_COUNT}
  ) as unread`;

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

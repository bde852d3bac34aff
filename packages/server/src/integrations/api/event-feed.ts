import type { ActivityEvent } from "@cropmark/contract/activity/schemas";
import { createFieldError } from "@cropmark/contract/http/errors";
import type { List } from "@cropmark/contract/http/pagination";
import type { ApiRequest } from "../../http/api-request.ts";
import type { Services } from "../../services.ts";

/**
 * Transactions commit out of order, so the feed is ordered by transaction and ends before the
 * oldest one that is still running. No event can later appear behind a cursor.
 */
export async function listWorkspaceEvents(
  { database }: Services,
  { params, query: { cursor, limit } }: ApiRequest<"listWorkspaceEvents">,
): Promise<List<ActivityEvent>> {
  const workspaceId = params.id;
  const query = database("activityEvents")
    .where({ workspaceId })
    .whereNotNull("projectId")
    .whereRaw("transaction_id < pg_snapshot_xmin(pg_current_snapshot())");
  if (cursor) {
    const last = await database("activityEvents").where({ id: cursor, workspaceId }).first();
    if (!last)
      throw createFieldError({
        field: "cursor",
        message: "cursor must be the id of an event in this workspace",
      });
    query.whereRaw("(transaction_id, sequence) > (?, ?)", [last.transactionId, last.sequence]);
  }
  const events = await query
    .orderBy(["transactionId", "sequence"])
    .limit(limit + 1)
    .select<ActivityEvent[]>();
  const items = events.slice(0, limit);
  return { items, nextCursor: events.length > limit ? (items.at(-1)?.id ?? null) : null };
}

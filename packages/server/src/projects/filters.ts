import { OPEN_STATUSES } from "@cropmark/contract/projects/rules";
import type { ProjectFilters } from "@cropmark/contract/projects/schemas";
import type { Knex } from "knex";
import { applySearch } from "./search-text.ts";

/** Selects the `projectId` of each invitation that waits until the team sends the proof. */
export const HELD_INVITATIONS_SQL =
  "select project_id from reviewers where is_held and removed_at is null";

export function buildFilteredProjectsQuery(
  database: Knex,
  { workspaceId, filters }: { workspaceId: string; filters: ProjectFilters },
): Knex.QueryBuilder {
  const { q, status, overdueOn, awaitedUserId, invitations } = filters;
  const query = database("projects").where({ workspaceId });
  if (q) applySearch(query, q);
  if (status) query.where({ status });
  if (overdueOn) query.where("dueDate", "<", overdueOn).whereIn("status", OPEN_STATUSES);
  if (awaitedUserId) {
    const awaitedReviews = database("reviewers").where({ userId: awaitedUserId, isAwaited: true });
    query.whereIn("id", awaitedReviews.select("projectId"));
  }
  if (invitations === "held") query.whereRaw(`id in (${HELD_INVITATIONS_SQL})`);
  return query;
}

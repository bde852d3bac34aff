import type { Card } from "@cropmark/contract/projects/board";
import { type ProjectSummary, projectSummarySchema } from "@cropmark/contract/projects/schemas";
import type { Knex } from "knex";
import type { Caller } from "../access/callers.ts";
import { runPrepared } from "../database/rows.ts";
import { countUnreadMessages } from "../feedback/unread-counts.ts";
import { createThumbnailUrl } from "../files/media-urls.ts";
import type { Services } from "../services.ts";
import { buildHeldInvitationsQuery } from "./filters.ts";
import type { ProjectRow } from "./tables.ts";

export const CARD_COLUMNS = [...projectSummarySchema.keyof().options, "stageId", "rank"];

export type CardRow = ProjectSummary & Pick<ProjectRow, "stageId" | "rank">;

const COVER_VERSIONS_SQL = `
  select project.id as project_id, cover.id as version_id
  from unnest(cast(? as uuid[])) as project (id), lateral (
    select versions.id from assets join versions on versions.id = assets.current_version_id
    where assets.project_id = project.id and withdrawn_at is null and render_state = 'ready'
    order by assets.created_at limit 1
  ) as cover`;

/** Maps each project to the current version of its first file that has a preview. */
async function findCoverVersionIds(
  database: Knex,
  projectIds: string[],
): Promise<Map<string, string>> {
  const covers = await runPrepared<{ projectId: string; versionId: string }>(
    "coverVersions",
    database.raw(COVER_VERSIONS_SQL, [projectIds]),
  );
  return new Map(covers.map(({ projectId, versionId }) => [projectId, versionId]));
}

async function findHeldProjectIds(database: Knex, projectIds: string[]): Promise<Set<string>> {
  const invitations: { projectId: string }[] = await buildHeldInvitationsQuery(database).whereIn(
    "projectId",
    projectIds,
  );
  return new Set(invitations.map(({ projectId }) => projectId));
}

/** Loads the card details of all `rows` at once, for the function that it returns. */
export async function loadCardBuilder(
  services: Services,
  { caller, rows }: { caller: Caller; rows: CardRow[] },
): Promise<(row: CardRow) => Card> {
  const projectIds = rows.map((row) => row.id);
  const [coverVersionIds, heldProjectIds, unreadCounts] = await Promise.all([
    findCoverVersionIds(services.database, projectIds),
    findHeldProjectIds(services.database, projectIds),
    countUnreadMessages(services, { readerId: caller.id, projectIds }),
  ]);

  return function buildCard(row): Card {
    const versionId = coverVersionIds.get(row.id);
    return {
      ...row,
      thumbnailUrl: versionId ? createThumbnailUrl(services, { caller, versionId }) : null,
      hasHeldInvitations: heldProjectIds.has(row.id),
      unreadCount: unreadCounts.get(row.id) ?? 0,
    };
  };
}

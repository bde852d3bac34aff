import type { Card } from "@cropmark/contract/projects/board";
import { type ProjectSummary, projectSummarySchema } from "@cropmark/contract/projects/schemas";
import { keyBy } from "es-toolkit";
import type { Caller } from "../access/callers.ts";
import { runPrepared } from "../database/rows.ts";
import { UNREAD_COUNT_SQL } from "../feedback/unread-counts.ts";
import { createThumbnailUrl } from "../files/media-urls.ts";
import type { Services } from "../services.ts";
import { HELD_INVITATIONS_SQL } from "./filters.ts";
import type { ProjectRow } from "./tables.ts";

export const CARD_COLUMNS = [...projectSummarySchema.keyof().options, "stageId", "rank"];

export type CardRow = ProjectSummary & Pick<ProjectRow, "stageId" | "rank">;

interface CardDetails extends Pick<Card, "hasHeldInvitations" | "unreadCount"> {
  id: string;
  /** The current version of the project's first file that has a preview. */
  coverVersionId: string | null;
}

const CARD_DETAILS_SQL = `
  select
    project.id,
    (
      select versions.id from assets join versions on versions.id = assets.current_version_id
      where assets.project_id = project.id and withdrawn_at is null and render_state = 'ready'
      order by assets.created_at limit 1
    ) as cover_version_id,
    exists (${HELD_INVITATIONS_SQL} and project_id = project.id) as has_held_invitations,
    (${UNREAD_COUNT_SQL}) as unread_count
  from unnest(cast(:projectIds as uuid[])) as project (id)`;

/** Loads the card details of all `rows` at once, for the function that it returns. */
export async function loadCardBuilder(
  services: Services,
  { caller, rows }: { caller: Caller; rows: CardRow[] },
): Promise<(row: CardRow) => Card> {
  const bindings = { projectIds: rows.map((row) => row.id), readerId: caller.id };
  const detailRows = await runPrepared<CardDetails>(
    "cardDetails",
    services.database.raw(CARD_DETAILS_SQL, bindings),
  );
  const detailsById = keyBy(detailRows, ({ id }) => id);

  return function buildCard(row): Card {
    const details = detailsById[row.id];
    const versionId = details?.coverVersionId;
    return {
      thumbnailUrl: versionId ? createThumbnailUrl(services, { caller, versionId }) : null,
      hasHeldInvitations: details?.hasHeldInvitations ?? false,
      unreadCount: details?.unreadCount ?? 0,
      ...row,
    };
  };
}

import type { List, ListQuery } from "@cropmark/contract/http/pagination";
import { type Board, type Card, MAX_COUNTED_CARDS } from "@cropmark/contract/projects/board";
import type { ProjectFilters } from "@cropmark/contract/projects/schemas";
import type { Stage } from "@cropmark/contract/workspaces/schemas";
import type { Knex } from "knex";
import { paginateQuery } from "../database/pagination.ts";
import { runPrepared } from "../database/rows.ts";
import type { ApiRequest } from "../http/api-request.ts";
import type { Services } from "../services.ts";
import { CARD_COLUMNS, type CardRow, loadCardBuilder } from "./cards.ts";
import { buildFilteredProjectsQuery } from "./filters.ts";

const STAGES_SQL = `
  select id, workspace_id, name, position, is_final, (
    select count(*) from (
      select from projects where stage_id = stages.id and status <> 'archived'
      order by rank desc limit ${MAX_COUNTED_CARDS}
    ) as cards
  ) as card_count
  from stages where workspace_id = ? order by position`;

interface CardPageRequest {
  workspaceId: string;
  stageId: string;
  query: ProjectFilters & ListQuery;
}

function selectCardRows(
  database: Knex,
  { workspaceId, stageId, query }: CardPageRequest,
): Promise<List<CardRow>> {
  const rows = buildFilteredProjectsQuery(database, { workspaceId, filters: query })
    .select(CARD_COLUMNS)
    .where({ stageId });
  if (!query.status) rows.whereNot({ status: "archived" });
  return paginateQuery(rows, { ...query, orderBy: ["rank", "id"], direction: "desc" });
}

export async function getBoard(
  services: Services,
  { caller, grant: { workspaceId }, query }: ApiRequest<"getBoard">,
): Promise<Board> {
  const { database } = services;
  const stages = await runPrepared<Stage & { cardCount: number }>(
    "boardStages",
    database.raw(STAGES_SQL, [workspaceId]),
  );
  const columns = await Promise.all(
    stages.map(async ({ cardCount, ...stage }) => {
      const page = await selectCardRows(database, { workspaceId, stageId: stage.id, query });
      return { ...page, stage, cardCount };
    }),
  );
  const rows = columns.flatMap((column) => column.items);
  const buildCard = await loadCardBuilder(services, { caller, rows });
  return { columns: columns.map((column) => ({ ...column, items: column.items.map(buildCard) })) };
}

export async function listCards(
  services: Services,
  { caller, grant: { workspaceId }, params, query }: ApiRequest<"listCards">,
): Promise<List<Card>> {
  const page = await selectCardRows(services.database, { workspaceId, stageId: params.id, query });
  const buildCard = await loadCardBuilder(services, { caller, rows: page.items });
  return { ...page, items: page.items.map(buildCard) };
}

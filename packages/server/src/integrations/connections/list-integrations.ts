import type { List, ListQuery } from "@cropmark/contract/http/pagination";
import type { Integration } from "@cropmark/contract/integrations/schemas";
import { paginateQuery } from "../../database/pagination.ts";
import type { Services } from "../../services.ts";
import { decryptConnection, queryConnections, type ConnectionRow } from "./connection.ts";
import { presentIntegration } from "./present-integration.ts";

export async function listIntegrations(
  services: Services,
  { limit, cursor, ...filter }: ListQuery & { workspaceId: string; apiKeyId?: string },
): Promise<List<Integration>> {
  const query = queryConnections(services.database, filter);
  const page = await paginateQuery<ConnectionRow>(query, {
    limit,
    cursor,
    orderBy: ["createdAt", "id"],
  });
  const items = page.items.map((row) =>
    presentIntegration(services, decryptConnection(services, row)),
  );
  return { ...page, items };
}

import { createFieldError } from "@cropmark/contract/http/errors";
import type { Knex } from "knex";
import type { Connection } from "../connections/connection.ts";

interface PrefixRequest {
  workspaceId: string;
  siblings: Connection[];
  requested: string | undefined;
}

/** Two shops can both have an order #1001, so no two stores share a prefix. */
export async function chooseOrderPrefix(
  database: Knex,
  { workspaceId, siblings, requested }: PrefixRequest,
): Promise<string> {
  const usedPrefixes = new Set(
    siblings.flatMap(({ kind, config }) => (kind === "store" ? [config.orderPrefix] : [])),
  );
  if (requested !== undefined) {
    if (!usedPrefixes.has(requested)) return requested;
    throw createFieldError({
      code: "conflict",
      field: "config.orderPrefix",
      message: "Another store uses this prefix",
    });
  }
  // Revoked stores count too, because their projects keep their order numbers.
  const stores = await database("integrations").where({ workspaceId, kind: "store" }).select("id");
  if (stores.length === 0) return "";
  let storeNumber = stores.length + 1;
  while (usedPrefixes.has(`S${storeNumber}-`)) storeNumber += 1;
  return `S${storeNumber}-`;
}

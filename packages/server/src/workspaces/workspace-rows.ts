import type { Knex } from "knex";
import { requireRow } from "../database/rows.ts";
import type { Write } from "../writes/write.ts";
import type { WorkspaceRow } from "./tables.ts";

export async function loadWorkspace(database: Knex, id: string): Promise<WorkspaceRow> {
  return requireRow(await database("workspaces").where({ id }));
}

/** Serialises changes to a workspace's stages, members and integrations. */
export async function lockWorkspace({ database }: Write, id: string): Promise<WorkspaceRow> {
  return requireRow(await database("workspaces").where({ id }).forNoKeyUpdate());
}

export function findMemberByEmail(
  database: Knex,
  { workspaceId, email }: { workspaceId: string; email: string },
): Promise<{ id: string; displayName: string } | undefined> {
  return database("users")
    .join("memberships", "memberships.userId", "users.id")
    .where({ workspaceId, email })
    .first("id", "displayName");
}

import { requireRow } from "../database/rows.ts";
import type { Write } from "../writes/write.ts";
import type { WorkspaceRow } from "./tables.ts";

/** Serialises changes to a workspace's stages and members, whose rules span several rows. */
export async function lockWorkspace({ database }: Write, id: string): Promise<WorkspaceRow> {
  return requireRow(await database("workspaces").where({ id }).forNoKeyUpdate());
}

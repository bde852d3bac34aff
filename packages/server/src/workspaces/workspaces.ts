import type { List } from "@cropmark/contract/http/pagination";
import type { Workspace } from "@cropmark/contract/workspaces/schemas";
import { isEmptyObject } from "es-toolkit";
import { paginateQuery } from "../database/pagination.ts";
import { requireRow } from "../database/rows.ts";
import type { ApiRequest } from "../http/api-request.ts";
import type { Services } from "../services.ts";
import type { Write } from "../writes/write.ts";
import { createDefaultStages } from "./stages.ts";
import { loadWorkspace } from "./workspace-rows.ts";

export async function getWorkspace(
  { database }: Services,
  { workspaceId, callerId }: { workspaceId: string; callerId: string },
): Promise<Workspace> {
  const workspace = await loadWorkspace(database, workspaceId);
  const membership = await database("memberships").where({ workspaceId, userId: callerId }).first();
  return { ...workspace, role: membership?.role ?? null };
}

export function listWorkspaces(
  { database }: Services,
  { caller, query }: ApiRequest<"listWorkspaces">,
): Promise<List<Workspace>> {
  const workspaces = database("workspaces")
    .join("memberships", "memberships.workspaceId", "workspaces.id")
    .where({ userId: caller.id })
    .select("workspaces.*", "role");
  return paginateQuery(workspaces, { ...query, orderBy: ["name", "id"] });
}

export async function createWorkspace(
  write: Write,
  { caller, body: { name } }: ApiRequest<"createWorkspace">,
): Promise<Workspace> {
  const { database, key: workspaceId } = write;
  const rows = await database("workspaces").insert(
    { id: workspaceId, name, ownerId: caller.id },
    "*",
  );
  await database("memberships").insert({ workspaceId, userId: caller.id, role: "owner" });
  await createDefaultStages(write, workspaceId);
  write.recordEvent(
    { workspaceId, projectId: null },
    { type: "workspace.created", payload: { name } },
  );
  return { ...requireRow(rows), role: "owner" };
}

export async function updateWorkspace(
  write: Write,
  { caller, grant, body: changes }: ApiRequest<"updateWorkspace">,
): Promise<Workspace> {
  if (!isEmptyObject(changes)) {
    await write.database("workspaces").where({ id: grant.workspaceId }).update(changes);
    write.recordEvent(grant, { type: "workspace.updated", payload: { changes } });
  }
  return getWorkspace(write, { workspaceId: grant.workspaceId, callerId: caller.id });
}

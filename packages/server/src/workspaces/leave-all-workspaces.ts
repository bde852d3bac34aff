import { createConflictError } from "@cropmark/contract/http/errors";
import { revokeIntegration } from "../integrations/connections/revoke-integration.ts";
import type { Write } from "../writes/write.ts";
import { removeMember } from "./members.ts";
import type { WorkspaceRow } from "./tables.ts";
import { lockWorkspace } from "./workspace-rows.ts";

/** Nobody is left who could revoke the workspace's links, keys and invitations, so they all end. */
async function closeWorkspace(write: Write, workspace: WorkspaceRow): Promise<void> {
  const { database } = write;
  const { id: workspaceId, name } = workspace;
  const memberCount = await database("memberships").where({ workspaceId }).delete();
  if (memberCount > 1) {
    throw createConflictError(`Transfer ownership of “${name}” to another member first`);
  }

  await database("memberInvitations").where({ workspaceId }).delete();
  for (const integration of await database("integrations").where({ workspaceId })) {
    await revokeIntegration(write, integration);
  }
  await database("projects")
    .where({ workspaceId })
    .whereNot({ status: "archived" })
    .update({ status: "archived", statusBeforeArchive: database.raw("status") });
  write.recordEvent(
    { workspaceId, projectId: null },
    { type: "workspace.closed", payload: { name } },
  );
}

/** Throws a 409 if the user owns a workspace that has other members. */
export async function leaveAllWorkspaces(write: Write, userId: string): Promise<void> {
  const memberships = await write.database("memberships").where({ userId }).orderBy("workspaceId");
  for (const { workspaceId } of memberships) {
    const workspace = await lockWorkspace(write, workspaceId);
    if (workspace.ownerId === userId) await closeWorkspace(write, workspace);
    else await removeMember(write, { workspaceId, userId });
  }
}

import type { Knex } from "knex";
import { lockProject } from "../../approvals/lock-project.ts";
import { sendHeldInvitations } from "../../sharing/invite-reviewers.ts";
import type { Write } from "../../writes/write.ts";

async function areFilesReady(database: Knex, projectId: string): Promise<boolean> {
  const unfinishedImport = await database("importedFiles")
    .where({ projectId })
    .whereNot({ state: "succeeded" })
    .first("sourceKey");
  if (unfinishedImport) return false;
  const versions = await database("assets")
    .join("versions", "versions.id", "assets.currentVersionId")
    .where("assets.projectId", projectId)
    .whereNull("withdrawnAt")
    .select("renderState");
  return versions.length > 0 && versions.every(({ renderState }) => renderState === "ready");
}

/** Does nothing unless `sendProofWhenReady` was called for the project. */
export async function sendProofIfReady(write: Write, projectId: string): Promise<void> {
  const { database } = write;
  if (!(await database("pendingProofs").where({ projectId }).first())) return;
  const project = await lockProject(write, projectId);
  if (project.status === "archived" || !(await areFilesReady(database, projectId))) return;
  const deletedCount = await database("pendingProofs").where({ projectId }).delete();
  if (deletedCount > 0) await sendHeldInvitations(write, projectId);
}

/** Mails the held invitations once every file has been imported and has a preview. */
export async function sendProofWhenReady(write: Write, projectId: string): Promise<void> {
  await write.database("pendingProofs").insert({ projectId }).onConflict().ignore();
}

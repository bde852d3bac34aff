import { ApiError } from "@cropmark/contract/http/errors";
import type { Knex } from "knex";
import { z } from "zod";
import { defineJob } from "../../jobs/job.ts";
import { lockProject } from "../../projects/project-rows.ts";
import { sendHeldInvitations } from "../../sharing/invite-reviewers.ts";
import type { Write } from "../../writes/write.ts";

/** Runs once the workspace's daily limit of invitations allows more. */
export const sendDeferredProofJob = defineJob({
  name: "send-deferred-proof",
  payload: z.object({ projectId: z.string() }),
});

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
  try {
    await sendHeldInvitations(write, projectId);
    await database("pendingProofs").where({ projectId }).delete();
  } catch (error) {
    if (!(error instanceof ApiError && error.retryAfterSeconds)) throw error;
    const runAt = new Date(Date.now() + error.retryAfterSeconds * 1_000);
    write.queueJob(sendDeferredProofJob, { projectId }, { runAt });
  }
}

/** Mails the held invitations once every file has been imported and has a preview. */
export async function sendProofWhenReady(write: Write, projectId: string): Promise<void> {
  await write.database("pendingProofs").insert({ projectId }).onConflict().ignore();
}

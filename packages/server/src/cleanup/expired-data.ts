import { z } from "zod";
import { DAY_MS } from "../durations.ts";
import { defineJob } from "../jobs/job.ts";
import type { Services } from "../services.ts";

const RETENTION_MS = 30 * DAY_MS;

export const removeOldFilesJob = defineJob({ name: "remove-old-files", payload: z.object({}) });

export const deleteOldRowsJob = defineJob({ name: "delete-old-rows", payload: z.object({}) });

/** Removes unfinished writes, and cached tiles, which are drawn again on request. */
export async function removeOldFiles({ storage }: Services): Promise<void> {
  await storage.removePartialWrites(new Date(Date.now() - DAY_MS));
  const cutoff = new Date(Date.now() - RETENTION_MS);
  for await (const { key, modifiedAt } of storage.list("tiles")) {
    if (modifiedAt < cutoff) await storage.remove(key);
  }
}

/** Deletes finished mail whose state no invitation shows, and jobs that have used every attempt. */
export async function deleteOldRows({ database }: Services): Promise<void> {
  const cutoff = new Date(Date.now() - RETENTION_MS);
  const mailId = database.ref("outgoingMails.id");
  await database("outgoingMails")
    .whereNot({ state: "queued" })
    .where("createdAt", "<", cutoff)
    .whereNotExists(database("reviewers").where("lastMailId", mailId))
    .whereNotExists(database("memberInvitations").where("mailId", mailId))
    .delete();
  await database.raw(
    `select graphile_worker.complete_jobs(array_agg(id)) from graphile_worker.jobs
     where attempts >= max_attempts and updated_at < ?`,
    [cutoff],
  );
}

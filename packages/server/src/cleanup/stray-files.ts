import { z } from "zod";
import { isConnectionLost } from "../database/errors.ts";
import { DAY_MS } from "../durations.ts";
import { addJob } from "../jobs/add-jobs.ts";
import { createQueuedJob, defineJob } from "../jobs/job.ts";
import type { Services } from "../services.ts";

const FIND_REFERENCE_SQL = `
  select from versions where storage_path = :key
  union all select from reports where storage_path = :key
  union all select from users where starts_with(:key, 'avatars/') and 'avatars/' || avatar_id = :key
  limit 1`;

export const removeStrayFileJob = defineJob({
  name: "remove-stray-file",
  payload: z.object({ key: z.string() }),
  maxAttempts: 25,
  priority: 10,
});

export async function removeStrayFile(
  { database, storage }: Services,
  { key }: { key: string },
): Promise<void> {
  const { rows } = await database.raw(FIND_REFERENCE_SQL, { key });
  if (rows.length === 0) await storage.remove(key);
}

/**
 * Runs `storeAndCommit`, which writes the new `key` to storage and then refers to it from a row.
 * The file is removed if no row does: at once, or a day later after a crash or an outage. Only keys
 * that this database issued are ever checked, so a wrong or outdated database removes no file.
 */
export async function withStrayFileCheck<Result>(
  services: Services,
  key: string,
  storeAndCommit: () => Promise<Result>,
): Promise<Result> {
  const runAt = new Date(Date.now() + DAY_MS);
  const job = createQueuedJob(removeStrayFileJob, { key }, { runAt });
  await addJob(services.database, job);

  let mayStillCommit = false;
  try {
    return await storeAndCommit();
  } catch (error) {
    mayStillCommit = isConnectionLost(error);
    throw error;
  } finally {
    if (!mayStillCommit) {
      await removeStrayFile(services, { key }).catch((error: unknown) =>
        services.logger.warn({ err: error, key }, "could not remove a stray file"),
      );
    }
  }
}

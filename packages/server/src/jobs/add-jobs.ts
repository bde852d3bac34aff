import type { Knex } from "knex";
import { runPrepared } from "../database/rows.ts";
import type { QueuedJob } from "./job.ts";

// add_jobs takes one job key mode per call, so the jobs are grouped by mode.
const ADD_JOBS_SQL = `
  select count(*) as job_count
  from (
    select
      "jobKeyMode" is not distinct from 'preserve_run_at' as preserves_run_at,
      array_agg(
        (name, payload, "queueName", "runAt", "maxAttempts", "jobKey", priority, null)
          ::graphile_worker.job_spec
      ) as specs
    from json_to_recordset(?::json) as job (
      name text, payload json, "queueName" text, "runAt" timestamptz,
      "maxAttempts" smallint, "jobKey" text, "jobKeyMode" text, priority smallint
    )
    group by 1
  ) as batch,
  graphile_worker.add_jobs(batch.specs, batch.preserves_run_at)`;

/**
 * Builds one SELECT that queues `jobs`. PostgreSQL skips an unreferenced SELECT in a WITH clause,
 * so a statement that embeds this one must read from it.
 */
export function buildAddJobsQuery(database: Knex, jobs: QueuedJob[]): Knex.Raw {
  // One upsert cannot touch a row twice, so only the last job with each key is kept.
  const jobsByKey = new Map(jobs.map((job, index) => [job.jobKey ?? index, job]));
  return database.raw(ADD_JOBS_SQL, [JSON.stringify([...jobsByKey.values()])]);
}

/** Queues `job` at once. Inside a write, `queueJob` saves the round trip. */
export async function addJob(database: Knex, job: QueuedJob): Promise<void> {
  await runPrepared("addJobs", buildAddJobsQuery(database, [job]));
}

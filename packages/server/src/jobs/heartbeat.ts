import { randomUUID } from "node:crypto";
import type pg from "pg";
import type { Logger } from "pino";

const HEARTBEAT_INTERVAL_MS = 5000;
const HEARTBEAT_TIMEOUT = "20 seconds";
// After a database outage every heartbeat is stale. Waiting lets live workers renew theirs first.
const HEARTBEATS_BEFORE_UNLOCKING = 5;

// A worker can lock a job and die before its first heartbeat, so jobs are searched as well.
const UNLOCK_ABANDONED_JOBS_SQL = `
  with expired as (
    delete from worker_heartbeats where seen_at < now() - $1::interval returning worker_id
  ), lost as (
    select worker_id from expired
    union
    select locked_by from graphile_worker.jobs
    where locked_at < now() - $1::interval
      and locked_by not in (select worker_id from worker_heartbeats)
  )
  select graphile_worker.force_unlock_workers(array_agg(worker_id)) from lost having count(*) > 0`;

interface HeartbeatOptions {
  pool: pg.Pool;
  logger: Logger;
  getWorkerIds: () => string[];
  /** Called in one of the remaining processes when another has ended, cleanly or not. */
  onProcessLost: () => void;
}

/** Releases the jobs of workers whose heartbeat has timed out. Gives true if any had. */
export async function unlockAbandonedJobs(pool: pg.Pool): Promise<boolean> {
  const { rows } = await pool.query(UNLOCK_ABANDONED_JOBS_SQL, [HEARTBEAT_TIMEOUT]);
  return rows.length > 0;
}

/**
 * Records that this process and its job workers are alive. Without heartbeats, graphile-worker
 * keeps a killed worker's jobs locked for four hours.
 */
export async function startHeartbeat(options: HeartbeatOptions): Promise<{ stop(): void }> {
  const { pool, logger, getWorkerIds, onProcessLost } = options;
  const processId = `process-${randomUUID()}`;
  let consecutiveCount = 0;

  async function sendHeartbeat(): Promise<void> {
    try {
      await pool.query(
        `insert into worker_heartbeats (worker_id) select unnest($1::text[])
         on conflict (worker_id) do update set seen_at = now()`,
        [[processId, ...getWorkerIds()]],
      );
      consecutiveCount += 1;
      const canUnlock = consecutiveCount >= HEARTBEATS_BEFORE_UNLOCKING;
      if (canUnlock && (await unlockAbandonedJobs(pool))) onProcessLost();
    } catch (error) {
      consecutiveCount = 0;
      logger.warn({ err: error }, "heartbeat failed");
    }
  }

  await sendHeartbeat();
  const timer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  return { stop: () => clearInterval(timer) };
}

import type pg from "pg";
import type { Logger } from "pino";

const HEARTBEAT_INTERVAL_MS = 5000;
const HEARTBEAT_TIMEOUT = "20 seconds";
// After a database outage every heartbeat is stale. Waiting lets live workers renew theirs first.
const HEARTBEATS_BEFORE_UNLOCKING = 5;

interface HeartbeatOptions {
  pool: pg.Pool;
  logger: Logger;
  workerIds: string[];
}

async function recordHeartbeats(pool: pg.Pool, workerIds: string[]): Promise<void> {
  await pool.query(
    `insert into worker_heartbeats (worker_id) select unnest($1::text[])
     on conflict (worker_id) do update set seen_at = now()`,
    [workerIds],
  );
}

/** Releases the jobs of workers whose heartbeat has timed out. */
export async function unlockAbandonedJobs(pool: pg.Pool): Promise<void> {
  await pool.query(
    `with expired as (
       delete from worker_heartbeats where seen_at < now() - $1::interval returning worker_id
     )
     select graphile_worker.force_unlock_workers(array_agg(worker_id))
     from expired having count(*) > 0`,
    [HEARTBEAT_TIMEOUT],
  );
}

/** Without heartbeats, graphile-worker keeps a killed worker's jobs locked for four hours. */
export async function startHeartbeat(options: HeartbeatOptions): Promise<{ stop(): void }> {
  const { pool, logger, workerIds } = options;
  await recordHeartbeats(pool, workerIds);
  let consecutiveCount = 1;

  async function sendHeartbeat(): Promise<void> {
    try {
      await recordHeartbeats(pool, workerIds);
      consecutiveCount += 1;
      if (consecutiveCount >= HEARTBEATS_BEFORE_UNLOCKING) await unlockAbandonedJobs(pool);
    } catch (error) {
      consecutiveCount = 0;
      logger.warn({ err: error }, "worker heartbeat failed");
    }
  }

  const timer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  return { stop: () => clearInterval(timer) };
}

import { setTimeout as sleep } from "node:timers/promises";
import { noop } from "es-toolkit";
import type { WorkerEvents, WorkerPool } from "graphile-worker";
import type { JobPool } from "./job.ts";

const NUDGE_DELAYS_MS = [10, 100];

function scheduleNudges({ workerPool }: { workerPool: WorkerPool }): void {
  for (const delayMs of NUDGE_DELAYS_MS) {
    // Nudging a pool that is stopping throws.
    sleep(delayMs)
      .then(() => workerPool.nudge(1))
      .catch(noop);
  }
}

/**
 * graphile-worker skips a job whose named queue is locked, and then waits for its next poll. This
 * makes it look again shortly after the two moments at which such a lock is brief.
 */
export function addQueueNudges(events: WorkerEvents, jobPool: JobPool): void {
  // The queue is unlocked only once the job's outcome has been recorded.
  events.on("job:complete", ({ job, worker }) => {
    if (job.job_queue_id !== null) scheduleNudges(worker);
  });
  // A new job wakes every pool, and each fetch locks all queues. Only deliveries are urgent.
  if (jobPool === "delivery") events.on("pool:listen:notification", scheduleNudges);
}

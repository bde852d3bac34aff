import { debounce, throttle } from "es-toolkit";
import type { Knex } from "knex";
import type { Logger } from "pino";
import { addJob } from "../jobs/add-jobs.ts";
import { createQueuedJob } from "../jobs/job.ts";
import { dispatchPendingEventsJob } from "./jobs.ts";

const MIN_DISPATCH_INTERVAL_MS = 100;
const RETRY_DELAY_MS = 2000;

interface DispatchTriggerOptions {
  database: Knex;
  logger: Logger;
  /** Cancels the calls that are still waiting. */
  signal: AbortSignal;
}

/**
 * Returns a function that queues a dispatch of the pending events: at once when idle, and once for
 * a whole burst. If a crash loses the call, the job's schedule finds the events within a minute.
 */
export function createDispatchTrigger({
  database,
  logger,
  signal,
}: DispatchTriggerOptions): () => void {
  const job = createQueuedJob(
    dispatchPendingEventsJob,
    {},
    { jobKey: dispatchPendingEventsJob.name },
  );
  const triggerDispatch = throttle(
    () => {
      addJob(database, job).catch((error: unknown) => {
        logger.warn({ err: error }, "queueing the event dispatch failed");
        scheduleRetry();
      });
    },
    MIN_DISPATCH_INTERVAL_MS,
    { signal },
  );
  const scheduleRetry = debounce(triggerDispatch, RETRY_DELAY_MS, { signal });
  return triggerDispatch;
}

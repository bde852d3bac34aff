import { EventEmitter } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { noop } from "es-toolkit";
import { run, type Runner, type RunnerOptions, type WorkerEvents } from "graphile-worker";
import type pg from "pg";
import type { Logger } from "pino";

const CHECK_INTERVAL_MS = 5000;

interface SupervisedRunnerOptions {
  pool: pg.Pool;
  logger: Logger;
  runnerOptions: RunnerOptions;
  /** Called for the first runner and for each replacement. */
  addListeners(events: WorkerEvents): void;
}

interface TrackedRunner {
  runner: Runner;
  state: { workerId: string; hasEnded: boolean; unstartedJobIds: string[] };
  runningJobIds: Set<string>;
}

export interface SupervisedRunner {
  getWorkerId(): string;
  stop(): Promise<void>;
}

async function startTrackedRunner({
  runnerOptions,
  addListeners,
}: SupervisedRunnerOptions): Promise<TrackedRunner> {
  const state: TrackedRunner["state"] = { workerId: "", hasEnded: false, unstartedJobIds: [] };
  const runningJobIds = new Set<string>();
  const events: WorkerEvents = new EventEmitter();
  events.on("pool:create", ({ workerPool }) => (state.workerId = workerPool.id));
  events.on("stop", () => (state.hasEnded = true));
  events.on("job:start", ({ job }) => runningJobIds.add(job.id));
  events.on("job:complete", ({ job }) => runningJobIds.delete(job.id));
  addListeners(events);
  return { runner: await run({ ...runnerOptions, events }), state, runningJobIds };
}

async function stopTrackedRunner({ runner, state }: TrackedRunner): Promise<void> {
  if (!state.hasEnded) await runner.stop();
}

/**
 * Runs graphile-worker, and replaces its runner after either way in which a lost connection leaves
 * a job locked: the runner ends because it could not record an outcome, or the reply that carried a
 * job never arrives. The old worker id then misses its heartbeats, which unlocks its jobs.
 */
export async function startSupervisedRunner(
  options: SupervisedRunnerOptions,
): Promise<SupervisedRunner> {
  const { pool, logger, runnerOptions } = options;
  const stopping = new AbortController();
  let current = await startTrackedRunner(options);

  /** True when a job was locked but not running at two checks in a row, with a worker free. */
  async function hasStrandedJob({ state, runningJobIds }: TrackedRunner): Promise<boolean> {
    if (runningJobIds.size === runnerOptions.preset?.worker?.concurrentJobs) return false;
    const { rows } = await pool.query<{ id: string }>(
      "select id from graphile_worker.jobs where locked_by = $1",
      [state.workerId],
    );
    const previousIds = state.unstartedJobIds;
    state.unstartedJobIds = rows.map(({ id }) => id).filter((id) => !runningJobIds.has(id));
    return state.unstartedJobIds.some((id) => previousIds.includes(id));
  }

  async function replaceFailedRunner(): Promise<void> {
    if (!current.state.hasEnded && !(await hasStrandedJob(current))) return;
    await stopTrackedRunner(current);
    current = await startTrackedRunner(options);
    logger.warn("job runner replaced after a lost database connection");
  }

  async function superviseRunner(): Promise<void> {
    const { signal } = stopping;
    while (await sleep(CHECK_INTERVAL_MS, true, { signal }).catch(noop)) {
      await replaceFailedRunner().catch((error: unknown) =>
        logger.warn({ err: error }, "job runner check failed"),
      );
    }
    await stopTrackedRunner(current);
  }

  const supervision = superviseRunner();
  return {
    getWorkerId: () => current.state.workerId,
    stop(): Promise<void> {
      stopping.abort();
      return supervision;
    },
  };
}

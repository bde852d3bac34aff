import { Logger as WorkerLogger, parseCronItems, runMigrations, type Task } from "graphile-worker";
import type pg from "pg";
import type { Logger } from "pino";
import { waitForDatabase } from "../database/wait-for-database.ts";
import type { JobAttempt, JobDefinition, JobPool } from "./job.ts";
import { addQueueNudges } from "./queue-nudges.ts";
import { startSupervisedRunner, type SupervisedRunner } from "./supervised-runner.ts";

export interface JobTask {
  definition: JobDefinition<unknown>;
  /** A crontab pattern, in UTC. A scheduled job's payload is an empty object. */
  cron?: string;
  run(payload: unknown, attempt: JobAttempt): Promise<void>;
}

interface JobRunnerOptions {
  /** Each job pool that has tasks holds one of these connections for LISTEN. */
  pool: pg.Pool;
  logger: Logger;
  tasks: JobTask[];
}

export interface JobRunner {
  getWorkerIds(): string[];
  /** Takes no more jobs, and resolves once the running ones have finished. */
  stop(): Promise<void>;
}

// Unbatched, a failure to record a job's outcome is an unhandled rejection that ends the process.
const BATCHED_OUTCOMES = { completeJobBatchDelay: 0, failJobBatchDelay: 0 };

const POOL_OPTIONS: Record<JobPool, GraphileConfig.WorkerOptions> = {
  default: { concurrentJobs: 8 },
  render: { concurrentJobs: 8 },
  report: { concurrentJobs: 2 },
  // Deliveries mostly wait on other servers. A local queue polls once for all the idle workers.
  delivery: { concurrentJobs: 100, localQueue: { size: 1 }, pollInterval: 500 },
};

// Its warnings are tuning advice for workers that, unlike these, each hold a connection.
const PINO_LEVELS = { error: "error", warning: "debug", info: "debug", debug: "trace" } as const;

export async function migrateJobSchema(pool: pg.Pool): Promise<void> {
  await runMigrations({ pgPool: pool, logger: new WorkerLogger(() => () => undefined) });
}

// The metadata argument holds job payloads, so only the message is logged.
function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => logger[PINO_LEVELS[level]](message));
}

function createWorkerTask(task: JobTask, pool: pg.Pool): Task {
  return async (payload, { job, abortSignal }) => {
    const attempt = { number: job.attempts, isLast: job.attempts >= job.max_attempts };
    try {
      await task.run(task.definition.payload.parse(payload), attempt);
    } finally {
      // A job whose outcome cannot be recorded would run a second time.
      await waitForDatabase(pool, abortSignal);
    }
  };
}

export async function startJobRunner({
  pool,
  logger,
  tasks,
}: JobRunnerOptions): Promise<JobRunner> {
  function startPool(jobPool: JobPool): Promise<SupervisedRunner> {
    const poolLogger = logger.child({ jobPool });
    const poolTasks = tasks.filter((task) => task.definition.pool === jobPool);
    const cronItems = poolTasks.flatMap(({ definition, cron }) =>
      cron === undefined ? [] : [{ task: definition.name, match: cron }],
    );
    const runnerOptions = {
      pgPool: pool,
      logger: createWorkerLogger(poolLogger),
      preset: { worker: { ...BATCHED_OUTCOMES, ...POOL_OPTIONS[jobPool] } },
      noHandleSignals: true,
      parsedCronItems: parseCronItems(cronItems),
      taskList: Object.fromEntries(
        poolTasks.map((task) => [task.definition.name, createWorkerTask(task, pool)]),
      ),
    };
    return startSupervisedRunner({
      pool,
      logger: poolLogger,
      runnerOptions,
      addListeners: (events) => addQueueNudges(events, jobPool),
    });
  }

  const jobPools = new Set(tasks.map((task) => task.definition.pool));
  const runners = await Promise.all([...jobPools].map(startPool));
  return {
    getWorkerIds: () => runners.map((runner) => runner.getWorkerId()),
    async stop(): Promise<void> {
      await Promise.all(runners.map((runner) => runner.stop()));
    },
  };
}

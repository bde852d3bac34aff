import type { z } from "zod";

/** Each pool has its own workers, so slow renders or slow receivers never delay mail. */
export type JobPool = "default" | "render" | "report" | "delivery";

export interface JobDefinition<Payload> {
  /** Letters, digits, `_`, `-` and `:`. */
  name: string;
  payload: z.ZodType<Payload>;
  /** Retries back off exponentially: attempt n + 1 follows attempt n by e^n seconds. */
  maxAttempts: number;
  /** Lower numbers run first. */
  priority: number;
  pool: JobPool;
}

export interface JobOptions {
  runAt?: Date;
  /** A job replaces the waiting job that has the same key. */
  jobKey?: string;
  /** `preserve_run_at` keeps the `runAt` of the replaced job. */
  jobKeyMode?: "replace" | "preserve_run_at";
  priority?: number;
  /** Jobs that share a queue name run one at a time. */
  queueName?: string;
}

export interface QueuedJob extends JobOptions {
  name: string;
  payload: unknown;
  maxAttempts: number;
}

export interface JobAttempt {
  /** Counts from 1. */
  number: number;
  isLast: boolean;
}

type JobDeclaration<Payload> = Pick<JobDefinition<Payload>, "name" | "payload"> &
  Partial<JobDefinition<Payload>>;

export function defineJob<Payload>(declaration: JobDeclaration<Payload>): JobDefinition<Payload> {
  return { maxAttempts: 10, priority: 0, pool: "default", ...declaration };
}

export function createQueuedJob<Payload>(
  definition: JobDefinition<Payload>,
  payload: NoInfer<Payload>,
  options: JobOptions = {},
): QueuedJob {
  return {
    ...options,
    name: definition.name,
    payload,
    maxAttempts: definition.maxAttempts,
    priority: options.priority ?? definition.priority,
  };
}

import type { Router } from "express";
import type { RouteHandler } from "./http/handlers.ts";
import type { JobAttempt, JobDefinition } from "./jobs/job.ts";
import type { Services } from "./services.ts";
import type { EventSubscriber } from "./writes/subscribers.ts";

interface JobHandler<Payload> {
  definition: JobDefinition<Payload>;
  /** A crontab pattern in UTC, for a job that also runs on a schedule. */
  cron?: string;
  run(services: Services, payload: Payload, attempt: JobAttempt): Promise<void>;
}

/** What one feature adds to the server. */
export interface Feature {
  routes?: RouteHandler[];
  jobs?: JobHandler<unknown>[];
  subscribers?: EventSubscriber[];
  /** Serves paths outside the API. They take precedence over the web app. */
  createPageRouter?(services: Services): Router;
}

export function handleJob<Payload>(
  definition: JobDefinition<Payload>,
  run: JobHandler<NoInfer<Payload>>["run"],
  { cron }: { cron?: string } = {},
): JobHandler<Payload> {
  return { definition, run, cron };
}

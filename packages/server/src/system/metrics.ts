import type { RequestHandler } from "express";
import { collectDefaultMetrics, Gauge, Histogram, Registry } from "prom-client";
import type { Server } from "socket.io";

const REQUEST_BUCKETS_SECONDS = [0.005, 0.025, 0.1, 0.25, 1, 5, 20];
const JOB_BUCKETS_SECONDS = [0.025, 0.25, 1, 5, 20, 120];

/** What this process has done. `cluster-metrics.ts` reports what all processes share. */
export interface Metrics {
  registry: Registry;
  measureRequest: RequestHandler;
  measureJob(name: string, run: () => Promise<void>): Promise<void>;
}

export function createMetrics(io: Server): Metrics {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });
  const requestDuration = new Histogram({
    name: "cropmark_http_request_duration_seconds",
    help: "Duration of HTTP requests",
    labelNames: ["method", "route", "status"],
    buckets: REQUEST_BUCKETS_SECONDS,
    registers,
  });
  const jobDuration = new Histogram({
    name: "cropmark_job_duration_seconds",
    help: "Duration of job attempts",
    labelNames: ["name", "outcome"],
    buckets: JOB_BUCKETS_SECONDS,
    registers,
  });
  const socketCount: Gauge = new Gauge({
    name: "cropmark_sockets",
    help: "Connected realtime sockets",
    collect: () => socketCount.set(io.sockets.sockets.size),
    registers,
  });

  return {
    registry,
    measureRequest(request, response, next): void {
      const stopTimer = requestDuration.startTimer({ method: request.method });
      // The route pattern, because a URL can hold a token and has unbounded cardinality.
      response.once("finish", () =>
        stopTimer({ route: request.route?.path ?? "other", status: response.statusCode }),
      );
      next();
    },
    async measureJob(name, run): Promise<void> {
      const stopTimer = jobDuration.startTimer({ name });
      try {
        await run();
        stopTimer({ outcome: "succeeded" });
      } catch (error) {
        stopTimer({ outcome: "failed" });
        throw error;
      }
    },
  };
}

import { once } from "node:events";
import type http from "node:http";
import { createRenderer, type Renderer } from "@cropmark/render/renderer";
import type { RequestHandler } from "express";
import type { Logger } from "pino";
import { createExpressApp } from "./create-express-app.ts";
import { createCipher } from "./crypto/cipher.ts";
import { startConnectionMonitor } from "./database/connection-monitor.ts";
import { createDatabase, createPool } from "./database/connection.ts";
import { migrateDatabase } from "./database/migrate.ts";
import { features } from "./features.ts";
import { checkPressView } from "./files/rendering/press-view.ts";
import { createHttpServer } from "./http/http-server.ts";
import { startHeartbeat } from "./jobs/heartbeat.ts";
import { type JobRunner, type JobTask, startJobRunner } from "./jobs/runner.ts";
import type { MailSender } from "./mail/mail-sender.ts";
import { createRateLimiter } from "./rate-limits/rate-limiter.ts";
import { createBroadcaster } from "./realtime/broadcaster.ts";
import { createSocketServer } from "./realtime/socket-server.ts";
import { serveSubscriptions } from "./realtime/subscriptions.ts";
import type { Services } from "./services.ts";
import type { Settings } from "./settings.ts";
import type { SmsSender } from "./sms/sms-sender.ts";
import { createStorage } from "./storage/create-storage.ts";
import type { Storage } from "./storage/storage.ts";
import { createMetrics } from "./system/metrics.ts";
import { createDispatchTrigger } from "./writes/dispatch-trigger.ts";
import { recoverUnannouncedWrites } from "./writes/run-write.ts";

export interface ServerOptions {
  settings: Settings;
  logger: Logger;
  mailSender: MailSender;
  /** Without it, sign-in codes by SMS are not offered. */
  smsSender?: SmsSender;
  /** Defaults to the storage that the settings name. */
  storage?: Storage;
  /** Defaults to a renderer with the standard limits. The server closes it. */
  renderer?: Renderer;
  /** Serves every path that no feature does. Defaults to the exported web app. */
  webApp?: RequestHandler;
}

export interface Server {
  services: Services;
  httpServer: http.Server;
  /** Migrates the database, starts the job runner and listens. */
  start(): Promise<void>;
  /** Waits for running requests and jobs, then releases every connection. */
  stop(): Promise<void>;
}

function createJobTasks(services: Services): JobTask[] {
  const jobs = features.flatMap((feature) => feature.jobs ?? []);
  return jobs.map((job) => ({
    ...job,
    run: (payload, attempt) =>
      services.metrics.measureJob(job.definition.name, () => job.run(services, payload, attempt)),
  }));
}

/** Builds the server. The production entry, the dev entry and the tests all call this. */
export function createServer(options: ServerOptions): Server {
  const { settings, logger, mailSender, smsSender } = options;
  const stopping = new AbortController();
  const connectionMonitor = startConnectionMonitor(settings.databaseUrl, logger);
  const pool = createPool(connectionMonitor.config, logger);
  const database = createDatabase(connectionMonitor.config, logger);
  // Socket.IO wraps the listeners that exist when it attaches, so this one is added first.
  const { httpServer, drain } = createHttpServer((request, response) => app(request, response));
  const socketServer = createSocketServer({ httpServer, config: connectionMonitor.config, logger });
  const services: Services = {
    settings,
    logger,
    mailSender,
    smsSender,
    database,
    triggerDispatch: createDispatchTrigger({ database, logger, signal: stopping.signal }),
    metrics: createMetrics(socketServer.io),
    cipher: createCipher(settings.appSecret),
    storage: options.storage ?? createStorage(settings),
    renderer: options.renderer ?? createRenderer(),
    rateLimiter: createRateLimiter(pool),
    broadcaster: createBroadcaster(socketServer),
  };
  const app = createExpressApp(services, options.webApp);
  serveSubscriptions(services, socketServer.io);

  let jobRunner: JobRunner | undefined;
  let heartbeat: { stop(): void } | undefined;

  async function start(): Promise<void> {
    await migrateDatabase(database, pool);
    await checkPressView(services);
    services.triggerDispatch();
    if (settings.role !== "api") {
      jobRunner = await startJobRunner({ pool, logger, tasks: createJobTasks(services) });
    }
    heartbeat = await startHeartbeat({
      pool,
      logger,
      getWorkerIds: () => jobRunner?.getWorkerIds() ?? [],
      onProcessLost: () => recoverUnannouncedWrites(services),
    });
    await once(httpServer.listen(settings.port, settings.host), "listening");
  }

  // A request may wait for a job, and both broadcast, which fixes this order.
  async function stop(): Promise<void> {
    socketServer.disconnectSockets();
    await drain();
    await jobRunner?.stop();
    await socketServer.close();
    heartbeat?.stop();
    stopping.abort();
    await Promise.all([services.renderer.close(), database.destroy(), pool.end()]);
    await connectionMonitor.stop();
  }

  return { services, httpServer, start, stop };
}

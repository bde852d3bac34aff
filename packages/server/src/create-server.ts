import { once } from "node:events";
import http from "node:http";
import { API_BASE_PATH } from "@cropmark/contract/http/route";
import { createRenderer, type Renderer } from "@cropmark/render/renderer";
import express, { type Express, type RequestHandler } from "express";
import type { Logger } from "pino";
import { createCipher } from "./crypto/cipher.ts";
import { createDatabase, createPool } from "./database/connection.ts";
import { migrateDatabase } from "./database/migrate.ts";
import { features } from "./features.ts";
import { checkPressView } from "./files/rendering/press-view.ts";
import { createApiRouter } from "./http/api-router.ts";
import { sendError } from "./http/error-handler.ts";
import { createRequestLogger } from "./http/request-logging.ts";
import { createSecurityHeaders } from "./http/security-headers.ts";
import { type JobTask, startJobRunner } from "./jobs/runner.ts";
import type { MailSender } from "./mail/mail-sender.ts";
import { createRateLimiter } from "./rate-limits/rate-limiter.ts";
import { createBroadcaster } from "./realtime/broadcaster.ts";
import { createSocketServer } from "./realtime/socket-server.ts";
import { serveSubscriptions } from "./realtime/subscriptions.ts";
import type { Services } from "./services.ts";
import type { Settings } from "./settings.ts";
import { createFirstPaintRouter } from "./sharing/first-paint.ts";
import type { SmsSender } from "./sms/sms-sender.ts";
import { createDiskStorage } from "./storage/disk-storage.ts";
import type { Storage } from "./storage/storage.ts";
import { createWebAppRouter } from "./web/web-app.ts";
import { createDispatchTrigger } from "./writes/dispatch-trigger.ts";

const SOCKET_IDLE_TIMEOUT_MS = 5 * 60 * 1_000;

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

function createExpressApp(services: Services, webApp: RequestHandler): Express {
  const handlers = features.flatMap((feature) => feature.routes ?? []);
  const pageRouters = features.flatMap((feature) => feature.createPageRouter?.(services) ?? []);
  return express()
    .set("trust proxy", services.settings.trustProxy)
    .set("etag", false)
    .use(createRequestLogger(services.logger), createSecurityHeaders(services.settings))
    .use(API_BASE_PATH, createApiRouter(services, handlers))
    .use(...pageRouters, webApp)
    .use(sendError);
}

function createJobTasks(services: Services): JobTask[] {
  return features
    .flatMap((feature) => feature.jobs ?? [])
    .map((job) => ({ ...job, run: (payload, attempt) => job.run(services, payload, attempt) }));
}

/** Builds the server. The production entry, the dev entry and the tests all call this. */
export function createServer(options: ServerOptions): Server {
  const { settings, logger, mailSender, smsSender } = options;
  const pool = createPool(settings.databaseUrl, logger);
  // Socket.IO wraps the listeners that exist when it attaches, so this one is added first.
  const httpServer = http.createServer({ requestTimeout: 0 }, (request, response) =>
    app(request, response),
  );
  // A large upload on a slow connection may take any time, as long as it does not stall.
  httpServer.setTimeout(SOCKET_IDLE_TIMEOUT_MS);
  const socketServer = createSocketServer({ httpServer, pool, logger });
  const database = createDatabase(settings.databaseUrl, logger);
  const triggerDispatch = createDispatchTrigger(database, logger);
  const services: Services = {
    settings,
    logger,
    mailSender,
    smsSender,
    database,
    triggerDispatch,
    cipher: createCipher(settings.appSecret),
    storage: options.storage ?? createDiskStorage(settings.storageDirectory),
    renderer: options.renderer ?? createRenderer(),
    rateLimiter: createRateLimiter(pool),
    broadcaster: createBroadcaster(socketServer.io),
  };
  const webApp =
    options.webApp ??
    express
      .Router()
      .use(
        createFirstPaintRouter(services),
        createWebAppRouter({ directory: settings.webDirectory }),
      );
  const app = createExpressApp(services, webApp);
  serveSubscriptions(services, socketServer.io);

  let jobRunner: { stop(): Promise<void> } | undefined;

  async function start(): Promise<void> {
    await migrateDatabase(services.database, pool);
    await checkPressView(services);
    triggerDispatch();
    if (settings.role !== "api") {
      jobRunner = await startJobRunner({ pool, logger, tasks: createJobTasks(services) });
    }
    if (settings.role !== "worker") {
      await once(httpServer.listen(settings.port, settings.host), "listening");
    }
  }

  async function stop(): Promise<void> {
    // Jobs broadcast their events, so they finish before the socket adapter closes.
    await jobRunner?.stop();
    await socketServer.close();
    triggerDispatch.cancel();
    await Promise.all([services.renderer.close(), services.database.destroy(), pool.end()]);
  }

  return { services, httpServer, start, stop };
}

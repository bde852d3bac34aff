import { API_BASE_PATH } from "@cropmark/contract/http/route";
import express, { type Express, type RequestHandler, Router } from "express";
import { features } from "./features.ts";
import { createApiRouter } from "./http/api-router.ts";
import { sendError } from "./http/error-handler.ts";
import { createRequestLogger } from "./http/request-logging.ts";
import { createSecurityHeaders } from "./http/security-headers.ts";
import type { Services } from "./services.ts";
import { createFirstPaintRouter } from "./sharing/first-paint.ts";
import { systemFeature } from "./system/feature.ts";
import { createWebAppRouter } from "./web/web-app.ts";

function createExportedWebApp(services: Services): RequestHandler {
  return Router().use(
    createFirstPaintRouter(services),
    createWebAppRouter({ directory: services.settings.webDirectory }),
  );
}

/** A worker serves only its health and metrics. */
export function createExpressApp(services: Services, webApp: RequestHandler | undefined): Express {
  const { settings, logger, metrics } = services;
  const isWorker = settings.role === "worker";
  const servedFeatures = isWorker ? [systemFeature] : features;
  const handlers = servedFeatures.flatMap((feature) => feature.routes ?? []);
  const app = express()
    .set("trust proxy", settings.trustProxy)
    .set("etag", false)
    .use(metrics.measureRequest, createRequestLogger(logger), createSecurityHeaders(settings))
    .use(API_BASE_PATH, createApiRouter(services, handlers))
    .use(servedFeatures.flatMap((feature) => feature.createPageRouter?.(services) ?? []));
  if (!isWorker) app.use(webApp ?? createExportedWebApp(services));
  return app.use(sendError);
}

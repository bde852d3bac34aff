import { ApiError, createNotFoundError } from "@cropmark/contract/http/errors";
import { Router } from "express";
import { Registry } from "prom-client";
import { hashToken } from "../crypto/tokens.ts";
import type { Services } from "../services.ts";
import { collectClusterMetrics } from "./cluster-metrics.ts";

export function createMetricsRouter(services: Services): Router {
  const { metricsToken } = services.settings;
  return Router().get("/metrics", async (request, response) => {
    if (metricsToken === undefined) throw createNotFoundError();
    // Comparing hashes keeps the time taken from revealing the token.
    if (hashToken(request.get("Authorization") ?? "") !== hashToken(`Bearer ${metricsToken}`)) {
      throw new ApiError({
        code: "unauthenticated",
        message: "Send METRICS_TOKEN as a bearer token",
      });
    }
    const registry = Registry.merge([
      services.metrics.registry,
      await collectClusterMetrics(services),
    ]);
    response.set({ "Content-Type": registry.contentType, "Cache-Control": "no-store" });
    response.end(await registry.metrics());
  });
}

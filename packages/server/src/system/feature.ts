import { ApiError } from "@cropmark/contract/http/errors";
import type { Feature } from "../feature.ts";
import { type Exchange, handleExchange, handleRead } from "../http/handlers.ts";
import type { Services } from "../services.ts";
import { createMetricsRouter } from "./metrics-router.ts";

async function getHealth({ database }: Services): Promise<{ status: "ready" }> {
  await database.raw("select 1").catch(() => {
    throw new ApiError({ code: "unavailable", message: "The database is unreachable" });
  });
  return { status: "ready" };
}

/** Has its own route, because Chromium withholds the response for seconds while it clears. */
async function clearBrowserCache(
  _services: Services,
  { httpResponse }: Exchange<"clearBrowserCache">,
): Promise<void> {
  httpResponse.setHeader("Clear-Site-Data", '"cache"');
}

export const systemFeature: Feature = {
  routes: [
    handleRead("getHealth", getHealth),
    handleExchange("clearBrowserCache", clearBrowserCache),
  ],
  createPageRouter: createMetricsRouter,
};

import { ApiError } from "@cropmark/contract/http/errors";
import type { Feature } from "../feature.ts";
import { handleRead } from "../http/handlers.ts";
import type { Services } from "../services.ts";
import { createMetricsRouter } from "./metrics-router.ts";

async function getHealth({ database }: Services): Promise<{ status: "ready" }> {
  await database.raw("select 1").catch(() => {
    throw new ApiError({ code: "unavailable", message: "The database is unreachable" });
  });
  return { status: "ready" };
}

export const systemFeature: Feature = {
  routes: [handleRead("getHealth", getHealth)],
  createPageRouter: createMetricsRouter,
};

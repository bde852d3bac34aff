import { z } from "zod";
import { defineRoute } from "../http/route.ts";

export const systemRoutes = {
  getHealth: defineRoute({
    method: "GET",
    path: "/health",
    summary: "Check that the server is ready",
    access: "public",
    response: z.object({ status: z.literal("ready") }),
  }),
  clearBrowserCache: defineRoute({
    method: "DELETE",
    path: "/browser-cache",
    summary: "Make the calling browser empty its HTTP cache for this server",
    access: "public",
  }),
};

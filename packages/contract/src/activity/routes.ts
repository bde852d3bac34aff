import { idParamsSchema } from "../http/fields.ts";
import { createListSchema, listQuerySchema } from "../http/pagination.ts";
import { defineRoute } from "../http/route.ts";
import { activityEventSchema } from "./schemas.ts";

export const activityRoutes = {
  listActivity: defineRoute({
    method: "GET",
    path: "/projects/:id/activity",
    summary: "List everything that happened in a project, newest first",
    access: { resource: "project", permission: "team.read" },
    params: idParamsSchema,
    query: listQuerySchema,
    response: createListSchema(activityEventSchema),
  }),
};

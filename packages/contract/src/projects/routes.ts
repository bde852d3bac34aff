import { idParamsSchema } from "../http/fields.ts";
import { defineRoute } from "../http/route.ts";
import { projectInputSchema, projectSchema } from "./schemas.ts";

export const projectRoutes = {
  createProject: defineRoute({
    method: "POST",
    path: "/workspaces/:id/projects",
    summary: "Create a project",
    access: { resource: "workspace", permission: "team.write" },
    params: idParamsSchema,
    body: projectInputSchema,
    response: projectSchema,
    status: 201,
  }),
  getProject: defineRoute({
    method: "GET",
    path: "/projects/:id",
    summary: "Get a project",
    access: { resource: "project", permission: "proof.read" },
    params: idParamsSchema,
    response: projectSchema,
  }),
};

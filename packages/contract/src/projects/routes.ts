import { z } from "zod";
import { idParamsSchema } from "../http/fields.ts";
import { createListSchema, listQuerySchema } from "../http/pagination.ts";
import { defineRoute } from "../http/route.ts";
import { boardSchema, cardListSchema } from "./board.ts";
import {
  projectChangesSchema,
  projectFiltersSchema,
  projectInputSchema,
  projectSchema,
  projectSummarySchema,
} from "./schemas.ts";

const filteredListQuerySchema = listQuerySchema.extend(projectFiltersSchema.shape);

export const projectRoutes = {
  createProject: defineRoute({
    method: "POST",
    path: "/workspaces/:id/projects",
    summary: "Create a project at the top of the first stage",
    access: { resource: "workspace", permission: "team.write" },
    params: idParamsSchema,
    body: projectInputSchema,
    response: projectSchema,
    status: 201,
  }),
  listProjects: defineRoute({
    method: "GET",
    path: "/workspaces/:id/projects",
    summary: "List or search a workspace's projects, newest first and archived ones included",
    access: { resource: "workspace", permission: "team.read" },
    params: idParamsSchema,
    query: filteredListQuerySchema,
    response: createListSchema(projectSchema),
  }),
  getProject: defineRoute({
    method: "GET",
    path: "/projects/:id",
    summary: "Get a project; a guest gets its summary",
    access: { resource: "project", permission: "proof.read" },
    params: idParamsSchema,
    response: z.union([projectSchema, projectSummarySchema]),
  }),
  updateProject: defineRoute({
    method: "PATCH",
    path: "/projects/:id",
    summary: "Change a project's details or move its card",
    access: { resource: "project", permission: "team.write" },
    params: idParamsSchema,
    body: projectChangesSchema,
    response: projectSchema,
  }),
  archiveProject: defineRoute({
    method: "POST",
    path: "/projects/:id/archive",
    summary: "Take a project off the board, make it read-only and suspend its links",
    access: { resource: "project", permission: "team.write", allowArchived: true },
    params: idParamsSchema,
    response: projectSchema,
  }),
  restoreProject: defineRoute({
    method: "POST",
    path: "/projects/:id/restore",
    summary: "Return an archived project to the board",
    access: { resource: "project", permission: "team.write", allowArchived: true },
    params: idParamsSchema,
    response: projectSchema,
  }),
  getBoard: defineRoute({
    method: "GET",
    path: "/workspaces/:id/board",
    summary: "Get every stage with its first page of cards",
    access: { resource: "workspace", permission: "team.read" },
    params: idParamsSchema,
    query: filteredListQuerySchema.omit({ cursor: true }),
    response: boardSchema,
  }),
  listCards: defineRoute({
    method: "GET",
    path: "/stages/:id/cards",
    summary: "List a stage's cards from the top; archived ones only with status=archived",
    access: { resource: "stage", permission: "team.read" },
    params: idParamsSchema,
    query: filteredListQuerySchema,
    response: cardListSchema,
  }),
};

import { z } from "zod";
import { idParamsSchema, idSchema } from "../http/fields.ts";
import { createListSchema, listQuerySchema } from "../http/pagination.ts";
import { defineRoute } from "../http/route.ts";
import { memberRoutes } from "./member-routes.ts";
import {
  stageChangesSchema,
  stageInputSchema,
  stageSchema,
  workspaceChangesSchema,
  workspaceInputSchema,
  workspaceSchema,
} from "./schemas.ts";

export const workspaceRoutes = {
  createWorkspace: defineRoute({
    method: "POST",
    path: "/workspaces",
    summary: "Create a workspace with the four default stages",
    access: "account",
    body: workspaceInputSchema,
    response: workspaceSchema,
    status: 201,
  }),
  listWorkspaces: defineRoute({
    method: "GET",
    path: "/workspaces",
    summary: "List your workspaces",
    access: "account",
    query: listQuerySchema,
    response: createListSchema(workspaceSchema),
  }),
  getWorkspace: defineRoute({
    method: "GET",
    path: "/workspaces/:id",
    summary: "Get a workspace",
    access: { resource: "workspace", permission: "team.read" },
    params: idParamsSchema,
    response: workspaceSchema,
  }),
  updateWorkspace: defineRoute({
    method: "PATCH",
    path: "/workspaces/:id",
    summary: "Change a workspace's name or settings",
    access: { resource: "workspace", permission: "workspace.manage" },
    params: idParamsSchema,
    body: workspaceChangesSchema,
    response: workspaceSchema,
  }),
  listStages: defineRoute({
    method: "GET",
    path: "/workspaces/:id/stages",
    summary: "List a workspace's stages in board order",
    access: { resource: "workspace", permission: "team.read" },
    params: idParamsSchema,
    query: listQuerySchema,
    response: createListSchema(stageSchema),
  }),
  createStage: defineRoute({
    method: "POST",
    path: "/workspaces/:id/stages",
    summary: "Add a stage at the end of the board",
    access: { resource: "workspace", permission: "workspace.manage" },
    params: idParamsSchema,
    body: stageInputSchema,
    response: stageSchema,
    status: 201,
  }),
  updateStage: defineRoute({
    method: "PATCH",
    path: "/stages/:id",
    summary: "Rename a stage, move it, or make it the final one",
    access: { resource: "stage", permission: "workspace.manage" },
    params: idParamsSchema,
    body: stageChangesSchema,
    response: stageSchema,
  }),
  deleteStage: defineRoute({
    method: "DELETE",
    path: "/stages/:id",
    summary: "Delete a stage, moving its projects to the target stage",
    access: { resource: "stage", permission: "workspace.manage" },
    params: idParamsSchema,
    query: z.object({ targetStageId: idSchema.optional() }),
  }),
  ...memberRoutes,
};

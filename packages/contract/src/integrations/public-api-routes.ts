import { z } from "zod";
import { activityEventSchema } from "../activity/schemas.ts";
import { createTextSchema, idParamsSchema, idSchema } from "../http/fields.ts";
import { createListSchema, listQuerySchema } from "../http/pagination.ts";
import { defineRoute } from "../http/route.ts";
import { projectSchema } from "../projects/schemas.ts";
import { automationFieldsSchema, eventTypeSchema, httpUrlSchema } from "./configs.ts";
import { integrationSchema, urlUploadInputSchema, urlUploadSchema } from "./schemas.ts";
import { webhookEventSchema } from "./webhook-event.ts";

export const API_REFERENCE_PATH = "/api/docs";

/** The routes that exist for API callers and that the app itself has no use for. */
export const publicApiRoutes = {
  getOpenApiDocument: defineRoute({
    method: "GET",
    path: "/openapi.json",
    summary: "Get this API's OpenAPI 3.1 document",
    access: "public",
    response: z.unknown(),
  }),
  getOwnApiKey: defineRoute({
    method: "GET",
    path: "/key",
    summary: "Describe the calling API key, including its `workspaceId`",
    access: "integration",
    response: integrationSchema,
  }),
  getProjectByOrderNumber: defineRoute({
    method: "GET",
    path: "/workspaces/:id/orders/:orderNumber",
    summary: "Get the project that has exactly this order number; write # as %23",
    access: { resource: "workspace", permission: "team.read" },
    params: idParamsSchema.extend({ orderNumber: createTextSchema({ max: 80 }) }),
    response: projectSchema,
  }),
  listWorkspaceEvents: defineRoute({
    method: "GET",
    path: "/workspaces/:id/events",
    summary: "Read a workspace's project events, oldest first, without ever skipping one",
    access: { resource: "workspace", permission: "team.read" },
    params: idParamsSchema,
    query: listQuerySchema.extend({
      cursor: idSchema.optional().describe("The id of the last event that you have processed"),
    }),
    response: createListSchema(activityEventSchema),
  }),
  createUrlUpload: defineRoute({
    method: "POST",
    path: "/projects/:id/url-uploads",
    summary: "Upload a file from a URL, in the background",
    access: { resource: "project", permission: "team.write" },
    params: idParamsSchema,
    body: urlUploadInputSchema,
    response: urlUploadSchema,
    status: 202,
  }),
  getUrlUpload: defineRoute({
    method: "GET",
    path: "/projects/:id/url-uploads/:uploadId",
    summary: "Get the progress of an upload from a URL",
    access: { resource: "project", permission: "team.read" },
    params: idParamsSchema.extend({ uploadId: idSchema }),
    response: urlUploadSchema,
  }),
  subscribeHook: defineRoute({
    method: "POST",
    path: "/hooks",
    summary: "Subscribe a URL to events; the reply holds its signing `secret`",
    access: "integration",
    body: automationFieldsSchema
      .omit({ direction: true, sample: true })
      .extend({ url: httpUrlSchema }),
    response: integrationSchema,
    returnsSecret: true,
    status: 201,
  }),
  listHooks: defineRoute({
    method: "GET",
    path: "/hooks",
    summary: "List the calling API key's hooks",
    access: "integration",
    query: listQuerySchema,
    response: createListSchema(integrationSchema),
  }),
  listHookSamples: defineRoute({
    method: "GET",
    path: "/hooks/samples",
    summary: "List the latest events in the shape that a hook receives, newest first",
    access: "integration",
    query: z.object({ type: eventTypeSchema.optional() }),
    response: createListSchema(webhookEventSchema),
  }),
  unsubscribeHook: defineRoute({
    method: "DELETE",
    path: "/hooks/:id",
    summary: "Unsubscribe one of the calling API key's hooks",
    access: { resource: "integration", permission: "hooks.manage" },
    params: idParamsSchema,
  }),
};

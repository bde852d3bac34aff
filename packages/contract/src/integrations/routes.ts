import { z } from "zod";
import { idParamsSchema, idSchema } from "../http/fields.ts";
import { createListSchema, listQuerySchema } from "../http/pagination.ts";
import { defineRoute } from "../http/route.ts";
import {
  directionSchema,
  integrationInputSchema,
  MAX_SAMPLE_LENGTH,
  MAX_TEMPLATE_LENGTH,
} from "./configs.ts";
import { publicApiRoutes } from "./public-api-routes.ts";
import { deliverySchema, integrationSchema } from "./schemas.ts";

const workspaceAccess = { resource: "workspace", permission: "workspace.manage" } as const;

const integrationAccess = { resource: "integration", permission: "workspace.manage" } as const;

const acknowledgementSchema = z.object({ received: z.literal(true) });

export const integrationRoutes = {
  createIntegration: defineRoute({
    method: "POST",
    path: "/workspaces/:id/integrations",
    summary: "Create an API key, or connect chat, an automation or a store",
    access: workspaceAccess,
    params: idParamsSchema,
    body: integrationInputSchema,
    response: integrationSchema,
    returnsSecret: true,
    status: 201,
  }),
  listIntegrations: defineRoute({
    method: "GET",
    path: "/workspaces/:id/integrations",
    summary: "List a workspace's integrations, with their secrets masked",
    access: workspaceAccess,
    params: idParamsSchema,
    query: listQuerySchema,
    response: createListSchema(integrationSchema),
  }),
  updateIntegration: defineRoute({
    method: "PATCH",
    path: "/integrations/:id",
    summary: "Change the given fields of an integration's config, and switch it back on",
    access: integrationAccess,
    params: idParamsSchema,
    body: z.object({ config: z.record(z.string(), z.unknown()).default({}) }),
    response: integrationSchema,
  }),
  revokeIntegration: defineRoute({
    method: "DELETE",
    path: "/integrations/:id",
    summary: "Revoke an integration and erase its secrets; an API key's hooks go with it",
    access: integrationAccess,
    params: idParamsSchema,
  }),
  testIntegration: defineRoute({
    method: "POST",
    path: "/integrations/:id/test",
    summary: "Queue a test delivery",
    access: integrationAccess,
    params: idParamsSchema,
    status: 202,
  }),
  listDeliveries: defineRoute({
    method: "GET",
    path: "/integrations/:id/deliveries",
    summary: "List an integration's deliveries of the last 30 days, newest first",
    access: integrationAccess,
    params: idParamsSchema,
    query: listQuerySchema.extend({ state: deliverySchema.shape.state.optional() }),
    response: createListSchema(deliverySchema),
  }),
  retryDelivery: defineRoute({
    method: "POST",
    path: "/integrations/:id/deliveries/:deliveryId/retry",
    summary: "Attempt a delivery again now",
    access: integrationAccess,
    params: idParamsSchema.extend({ deliveryId: idSchema }),
    response: deliverySchema,
  }),
  previewTemplate: defineRoute({
    method: "POST",
    path: "/workspaces/:id/template-preview",
    summary: "Run an automation template on a sample without sending or changing anything",
    access: workspaceAccess,
    params: idParamsSchema,
    body: z.object({
      direction: directionSchema,
      template: z.string().trim().max(MAX_TEMPLATE_LENGTH),
      sample: z.string().trim().max(MAX_SAMPLE_LENGTH).optional().describe("JSON text"),
    }),
    response: z.object({ output: z.string().nullable(), error: z.string().nullable() }),
  }),
  receiveStoreOrder: defineRoute({
    method: "POST",
    path: "/stores/:id/orders",
    summary: "Receive a signed order webhook at a store's `webhookUrl`",
    access: "public",
    params: idParamsSchema,
    rawBodyType: "application/json",
    response: acknowledgementSchema,
  }),
  receiveImport: defineRoute({
    method: "POST",
    path: "/imports/:token",
    summary: "Create or update a project through an incoming automation's `webhookUrl`",
    access: "public",
    params: z.object({ token: z.string() }),
    body: z.unknown(),
    response: acknowledgementSchema,
    status: 202,
  }),
  ...publicApiRoutes,
};

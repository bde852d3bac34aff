import { z } from "zod";
import { createOptionalTextSchema, idSchema, instantSchema } from "../http/fields.ts";
import {
  apiKeyConfigSchema,
  automationFieldsSchema,
  chatConfigSchema,
  directionSchema,
  httpUrlSchema,
  storeFieldsSchema,
} from "./configs.ts";

const commonSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  name: z.string(),
  active: z.boolean().describe("False once the receiver has answered that it no longer exists"),
  maskedSecrets: z.record(z.string(), z.string()).describe("A hint of each secret that is set"),
  lastUsedAt: instantSchema.nullable(),
  lastError: z.string().nullable().describe("Null when the latest delivery succeeded"),
  createdAt: instantSchema,
  secret: z.string().optional().describe("A new API key or signing secret. It appears only once"),
  webhookUrl: z.string().optional().describe("Where to post to. An automation's appears only once"),
});

export const integrationSchema = z
  .discriminatedUnion("kind", [
    commonSchema.extend({ kind: z.literal("api_key"), config: apiKeyConfigSchema }),
    commonSchema.extend({ kind: z.literal("chat"), config: chatConfigSchema.omit({ url: true }) }),
    commonSchema.extend({
      kind: z.literal("automation"),
      config: automationFieldsSchema.omit({ url: true, headerValue: true }),
    }),
    commonSchema.extend({
      kind: z.literal("store"),
      config: storeFieldsSchema.omit({
        secret: true,
        clientId: true,
        clientSecret: true,
        accessToken: true,
      }),
    }),
  ])
  .meta({ id: "Integration" });

export type Integration = z.infer<typeof integrationSchema>;

export const deliverySchema = z
  .object({
    id: idSchema,
    integrationId: idSchema,
    direction: directionSchema,
    topic: z.string().describe("An event type, a store's topic, `import` or `test`"),
    summary: z.string().nullable(),
    state: z.enum(["queued", "succeeded", "failed"]),
    attemptCount: z.int(),
    lastError: z.string().nullable(),
    nextAttemptAt: instantSchema.describe("Meaningful while the delivery is queued"),
    createdAt: instantSchema,
  })
  .meta({ id: "Delivery" });

export type Delivery = z.infer<typeof deliverySchema>;

export const urlUploadInputSchema = z.object({
  url: httpUrlSchema,
  fileName: createOptionalTextSchema(255).describe("Defaults to the name that the download gives"),
  assetId: idSchema.nullish().describe("Makes the file a new version of this asset"),
});

export const urlUploadSchema = z
  .object({
    id: idSchema,
    projectId: idSchema,
    state: z.enum(["queued", "succeeded", "failed"]),
    versionId: idSchema.nullable(),
    error: z.string().nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: "UrlUpload" });

export type UrlUpload = z.infer<typeof urlUploadSchema>;

import { z } from "zod";
import { events, type EventType } from "../event-table.ts";
import { createNameSchema, createOptionalTextSchema, createTextSchema } from "../http/fields.ts";
import { TOPIC_EVENT_TYPES } from "./event-topics.ts";

export const MAX_TEMPLATE_LENGTH = 20_000;
export const MAX_SAMPLE_LENGTH = 100_000;
export const DEFAULT_SHOPIFY_API_VERSION = "2026-10";

export const SERVICE_NAMES = {
  slack: "Slack",
  mattermost: "Mattermost",
  discord: "Discord",
  teams: "Microsoft Teams",
  shopify: "Shopify",
  woocommerce: "WooCommerce",
};

/** The config fields that are never given back, except masked. */
export const SECRET_FIELDS = new Set([
  "url",
  "secret",
  "headerValue",
  "clientId",
  "clientSecret",
  "accessToken",
]);

const URL_MESSAGE = "Enter a full address that starts with https://";
const EVENTS_MESSAGE = "Choose at least one event";
const HEADER_NAME_PATTERN =
  /^(?!(host|connection|keep-alive|upgrade|expect|(content|transfer|webhook)-.*)$)[\w-]+$/i;

export const httpUrlSchema = z.url({ protocol: /^https?$/, error: URL_MESSAGE }).max(4_000);

type OptionalFieldSchema = ReturnType<typeof createOptionalTextSchema>;

/** A config is also part of a response, and OpenAPI cannot infer what a transform outputs. */
function createOptionalFieldSchema(max: number): OptionalFieldSchema {
  return createOptionalTextSchema(max).unwrap().pipe(z.string().nullable()).optional();
}

function createOptionalPatternSchema(pattern: RegExp, message: string): OptionalFieldSchema {
  return createOptionalFieldSchema(2_000).refine((text) => !text || pattern.test(text), message);
}

const nameSchema = createOptionalFieldSchema(60);

const credentialSchema = createOptionalPatternSchema(
  /^[ -~]+$/,
  "Paste it again: it contains a character that can’t be part of it",
);

export const eventTypeSchema = z.enum(Object.keys(events) as EventType[]);

export const apiKeyConfigSchema = z.object({
  name: createNameSchema({ min: 1, max: 60, requiredMessage: "Enter a name for this key" }),
  access: z.enum(["read", "read_write"]).default("read_write"),
});

export type ApiKeyConfig = z.output<typeof apiKeyConfigSchema>;

export const chatConfigSchema = z.object({
  name: nameSchema,
  service: z.enum(["slack", "mattermost", "discord", "teams"]),
  url: httpUrlSchema,
  events: z.array(z.enum(TOPIC_EVENT_TYPES)).min(1, EVENTS_MESSAGE).default(TOPIC_EVENT_TYPES),
  includeText: z.boolean().default(true).describe("Quotes comments and decision notes"),
});

export type ChatConfig = z.output<typeof chatConfigSchema>;

export const directionSchema = z.enum(["out", "in"]);

export type Direction = z.infer<typeof directionSchema>;

export const automationFieldsSchema = z.object({
  name: nameSchema,
  direction: directionSchema.default("out"),
  url: httpUrlSchema.optional().describe("Required for direction `out`"),
  events: z
    .array(eventTypeSchema)
    .min(1, EVENTS_MESSAGE)
    .nullish()
    .describe("Defaults to every project event"),
  template: createOptionalFieldSchema(MAX_TEMPLATE_LENGTH).describe("Liquid that produces JSON"),
  sample: createOptionalFieldSchema(MAX_SAMPLE_LENGTH).describe(
    "The JSON that a test of direction `in` receives",
  ),
  headerName: createOptionalPatternSchema(HEADER_NAME_PATTERN, "Use a name such as X-Api-Key"),
  headerValue: credentialSchema,
});

export const automationConfigSchema = automationFieldsSchema
  .refine(({ direction, url }) => direction === "in" || url, { path: ["url"], error: URL_MESSAGE })
  .refine(({ headerName, headerValue }) => !headerName || headerValue, {
    path: ["headerValue"],
    error: "Enter the header’s value",
  });

export type AutomationConfig = z.output<typeof automationConfigSchema>;

export const storeFieldsSchema = z.object({
  name: nameSchema,
  platform: z.enum(["shopify", "woocommerce"]),
  secret: createTextSchema({ min: 1, max: 500, requiredMessage: "Enter the signing secret" }),
  orderPrefix: createTextSchema({ max: 12 })
    .optional()
    .describe("Set once. Defaults to none for the first store, then S2-, S3- and so on"),
  autoSend: z.boolean().default(false).describe("Mails the customer once all artwork is ready"),
  storeUrl: createOptionalFieldSchema(500).refine(
    (url) => !url || httpUrlSchema.safeParse(url).success,
    URL_MESSAGE,
  ),
  clientId: credentialSchema.describe("Shopify's client ID, or WooCommerce's consumer key"),
  clientSecret: credentialSchema.describe("Shopify's client secret, or the consumer secret"),
  accessToken: credentialSchema.describe("An older Shopify app's token, in place of both"),
  apiVersion: createOptionalPatternSchema(
    /^\d{4}-\d{2}$/,
    `Enter a version such as ${DEFAULT_SHOPIFY_API_VERSION}`,
  ),
});

const storeConfigSchema = storeFieldsSchema.superRefine((config, context) => {
  if (!config.storeUrl || (config.platform === "shopify" && config.accessToken)) return;
  for (const field of ["clientId", "clientSecret"] as const) {
    const message = "Enter this to write results back to the store";
    if (!config[field]) context.addIssue({ code: "custom", path: [field], message });
  }
});

export type StoreConfig = z.output<typeof storeConfigSchema>;

export const integrationInputSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("api_key"), config: apiKeyConfigSchema }),
  z.object({ kind: z.literal("chat"), config: chatConfigSchema }),
  z.object({ kind: z.literal("automation"), config: automationConfigSchema }),
  z.object({ kind: z.literal("store"), config: storeConfigSchema }),
]);

export type IntegrationInput = z.output<typeof integrationInputSchema>;

export type IntegrationKind = IntegrationInput["kind"];

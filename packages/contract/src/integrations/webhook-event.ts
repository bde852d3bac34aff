import { z } from "zod";
import { coveredVersionSchema } from "../approvals/events.ts";
import { idSchema, instantSchema } from "../http/fields.ts";
import { projectSummarySchema } from "../projects/schemas.ts";

export const webhookEventSchema = z
  .object({
    id: idSchema.describe("The ActivityEvent's id"),
    type: z.string(),
    timestamp: instantSchema,
    data: z.object({
      workspaceId: idSchema,
      projectId: idSchema,
      actor: z.string(),
      summary: z.string().describe("One sentence that says what happened"),
      text: z.string().nullable().describe("The comment, note or reason"),
      url: z.string().describe("Opens the event's subject for a member"),
      thumbnailUrl: z.string().nullable(),
      project: z.object({ ...projectSummarySchema.shape, stageName: z.string(), url: z.string() }),
      approvedFiles: z
        .array(coveredVersionSchema.extend({ downloadUrl: z.string() }))
        .describe("Empty unless the type is `project.approved`"),
      payload: z.record(z.string(), z.unknown()).describe("The ActivityEvent's payload"),
    }),
  })
  .meta({ id: "WebhookEvent" });

export type WebhookEvent = z.infer<typeof webhookEventSchema>;

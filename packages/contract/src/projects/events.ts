import { z } from "zod";
import { defineEvents } from "../activity/event-definition.ts";
import { idSchema } from "../http/fields.ts";
import { projectInputSchema } from "./schemas.ts";

const projectPayloadSchema = z.object({ name: z.string() });

const stagePayloadSchema = projectPayloadSchema.extend({
  stageId: idSchema,
  stageName: z.string(),
});

const detailChangeSchema = z.object({
  field: projectInputSchema.keyof(),
  value: z.string().nullable(),
  previousValue: z.string().nullable(),
});

export type DetailChange = z.infer<typeof detailChangeSchema>;

export const projectEvents = defineEvents({
  "project.created": { audience: "everyone", payload: projectPayloadSchema },
  /** Team-only when the description is among the changes. */
  "project.updated": {
    audience: "everyone",
    payload: projectPayloadSchema.extend({ changes: z.array(detailChangeSchema) }),
  },
  "project.moved": {
    audience: "team",
    payload: stagePayloadSchema.extend({
      previousStageId: idSchema,
      previousStageName: z.string(),
      isManual: z.boolean().optional().describe("True when the actor asked to move this card"),
      isStageDeleted: z.boolean().optional().describe("True when the previous stage was deleted"),
    }),
  },
  /** The card changed its position within a stage. */
  "project.reordered": { audience: "team", payload: stagePayloadSchema },
  "project.archived": { audience: "everyone", payload: projectPayloadSchema },
  "project.restored": { audience: "everyone", payload: projectPayloadSchema },
});

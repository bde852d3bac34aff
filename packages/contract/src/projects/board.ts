import { z } from "zod";
import { idSchema } from "../http/fields.ts";
import { createListSchema } from "../http/pagination.ts";
import { stageSchema } from "../workspaces/schemas.ts";
import { projectSummarySchema } from "./schemas.ts";

/** Counting stops here, so that a board with years of history opens as fast as a new one. */
export const MAX_COUNTED_CARDS = 1_000;

const cardSchema = z
  .object({
    ...projectSummarySchema.shape,
    stageId: idSchema,
    thumbnailUrl: z.string().nullable().describe("Of the first file that has a preview"),
    hasHeldInvitations: z.boolean().describe("The team has yet to send the proof to a reviewer"),
    unreadCount: z.int().describe("Messages by others that the caller has not seen, up to 100"),
  })
  .meta({ id: "Card" });

export type Card = z.infer<typeof cardSchema>;

export const cardListSchema = createListSchema(cardSchema);

const columnSchema = cardListSchema
  .extend({
    stage: stageSchema,
    cardCount: z.int().describe("The stage's unarchived projects, ignoring filters, up to 1,000"),
  })
  .meta({ id: "Column" });

export type Column = z.infer<typeof columnSchema>;

export const boardSchema = z.object({ columns: z.array(columnSchema) }).meta({ id: "Board" });

export type Board = z.infer<typeof boardSchema>;

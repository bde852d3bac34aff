import { z } from "zod";
import {
  calendarDateSchema,
  createNameSchema,
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
} from "../http/fields.ts";

export const MAX_PROJECT_NAME_LENGTH = 120;

export const projectStatusSchema = z.enum(["active", "changes_requested", "approved", "archived"]);

export type ProjectStatus = z.infer<typeof projectStatusSchema>;

/** The part of a project that a guest may see. */
export const projectSummarySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    orderNumber: z.string().nullable(),
    status: projectStatusSchema,
    dueDate: calendarDateSchema.nullable(),
    requiredReviewerCount: z.int(),
    approvedReviewerCount: z.int(),
  })
  .meta({ id: "ProjectSummary" });

export type ProjectSummary = z.infer<typeof projectSummarySchema>;

export const projectSchema = z
  .object({
    ...projectSummarySchema.shape,
    workspaceId: idSchema,
    description: z.string().nullable(),
    stageId: idSchema,
    createdBy: idSchema.describe("The user or integration that created the project"),
    createdAt: instantSchema,
    updatedAt: instantSchema,
  })
  .meta({ id: "Project" });

export type Project = z.infer<typeof projectSchema>;

export const projectInputSchema = z.object({
  name: createNameSchema({
    min: 1,
    max: MAX_PROJECT_NAME_LENGTH,
    requiredMessage: "Enter a project name",
  }),
  orderNumber: createOptionalTextSchema(80).describe("Unique in the workspace"),
  dueDate: calendarDateSchema.nullish(),
  description: createOptionalTextSchema(10_000).describe("Guests never see it"),
});

export type ProjectInput = z.output<typeof projectInputSchema>;

export const projectChangesSchema = projectInputSchema.partial().extend({
  stageId: idSchema.optional(),
  afterProjectId: idSchema
    .nullish()
    .describe("Puts the card below this one in `stageId`; null puts it at the top"),
  allowReopen: z
    .boolean()
    .default(true)
    .describe("Pass false to get a 409 instead of reopening a project by moving it"),
});

export const projectFiltersSchema = z.object({
  q: createTextSchema({ max: MAX_PROJECT_NAME_LENGTH })
    .optional()
    .describe("Any part of the name or order number, ignoring case and accents"),
  status: projectStatusSchema.optional(),
  overdueOn: calendarDateSchema
    .optional()
    .describe("Only open projects that were due before this date"),
  invitations: z
    .literal("held")
    .optional()
    .describe("Only projects whose proof has yet to be sent"),
  awaitedUserId: idSchema.optional().describe("Only projects that await this member's decision"),
});

export type ProjectFilters = z.infer<typeof projectFiltersSchema>;

import { z } from "zod";
import {
  calendarDateSchema,
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
} from "../http/fields.ts";

export const projectStatusSchema = z.enum(["active", "changes_requested", "approved", "archived"]);

export type ProjectStatus = z.infer<typeof projectStatusSchema>;

export const projectSchema = z
  .object({
    id: idSchema,
    workspaceId: idSchema,
    name: z.string(),
    orderNumber: z.string().nullable(),
    description: z.string().nullable(),
    stageId: idSchema,
    status: projectStatusSchema,
    dueDate: calendarDateSchema.nullable(),
    requiredReviewerCount: z.int(),
    approvedReviewerCount: z.int(),
    createdBy: idSchema.describe("The user or integration that created the project"),
    createdAt: instantSchema,
    updatedAt: instantSchema,
  })
  .meta({ id: "Project" });

export type Project = z.infer<typeof projectSchema>;

export const projectInputSchema = z.object({
  name: createTextSchema({ min: 1, max: 120, requiredMessage: "Enter a project name" }),
  orderNumber: createOptionalTextSchema(80),
  dueDate: calendarDateSchema.nullish(),
  description: createOptionalTextSchema(10_000),
});

import { z } from "zod";
import { MEMBER_ROLES } from "../access/permissions.ts";
import { idSchema, instantSchema } from "../http/fields.ts";

export const workspaceSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    ownerId: idSchema,
    requireDecisionCode: z.boolean(),
    remindersEnabled: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({ id: "Workspace" });

export type Workspace = z.infer<typeof workspaceSchema>;

export const membershipSchema = z
  .object({
    workspaceId: idSchema,
    userId: idSchema,
    role: z.enum(MEMBER_ROLES),
    joinedAt: instantSchema,
  })
  .meta({ id: "Membership" });

export const stageSchema = z
  .object({
    id: idSchema,
    workspaceId: idSchema,
    name: z.string(),
    position: z.int(),
    isFinal: z.boolean(),
  })
  .meta({ id: "Stage" });

export type Stage = z.infer<typeof stageSchema>;

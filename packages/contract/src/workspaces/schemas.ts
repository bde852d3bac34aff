import { z } from "zod";
import { MEMBER_ROLES } from "../access/permissions.ts";
import { createNameSchema, emailSchema, idSchema, instantSchema } from "../http/fields.ts";

export const MAX_STAGE_COUNT = 30;

export const memberRoleSchema = z.enum(MEMBER_ROLES);

/** Ownership changes only by transfer. */
export const assignableRoleSchema = memberRoleSchema.exclude(["owner"]);

export type AssignableRole = z.infer<typeof assignableRoleSchema>;

export const workspaceSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    ownerId: idSchema,
    requireDecisionCode: z.boolean(),
    remindersEnabled: z.boolean(),
    role: memberRoleSchema.nullable().describe("The caller's role; null for an API key"),
    createdAt: instantSchema,
  })
  .meta({ id: "Workspace" });

export type Workspace = z.infer<typeof workspaceSchema>;

export const workspaceInputSchema = z.object({
  name: createNameSchema({ min: 2, max: 60, requiredMessage: "Use at least 2 characters" }),
});

export const workspaceChangesSchema = workspaceInputSchema
  .extend({ requireDecisionCode: z.boolean(), remindersEnabled: z.boolean() })
  .partial();

export const stageSchema = z
  .object({
    id: idSchema,
    workspaceId: idSchema,
    name: z.string(),
    position: z.int().describe("Counts from 0"),
    isFinal: z.boolean(),
  })
  .meta({ id: "Stage" });

export type Stage = z.infer<typeof stageSchema>;

export const stageInputSchema = z.object({
  name: createNameSchema({ min: 1, max: 40, requiredMessage: "Enter a stage name" }),
});

export const stageChangesSchema = stageInputSchema
  .extend({
    position: z.int().min(0),
    isFinal: z.literal(true, "One stage must be final. Mark another stage as final instead."),
  })
  .partial();

export const membershipSchema = z
  .object({
    workspaceId: idSchema,
    userId: idSchema,
    role: memberRoleSchema,
    joinedAt: instantSchema,
    email: z.string(),
    displayName: z.string(),
    avatarUrl: z.string().nullable(),
  })
  .meta({ id: "Membership" });

export type Membership = z.infer<typeof membershipSchema>;

export const memberInvitationSchema = z
  .object({
    id: idSchema,
    workspaceId: idSchema,
    workspaceName: z.string(),
    inviterName: z.string(),
    email: z.string(),
    role: assignableRoleSchema,
    mailState: z.enum(["queued", "sent", "failed"]),
    expiresAt: instantSchema,
  })
  .meta({ id: "MemberInvitation" });

export type MemberInvitation = z.infer<typeof memberInvitationSchema>;

export const memberInvitationInputSchema = z.object({
  email: emailSchema,
  role: assignableRoleSchema.default("member"),
});

import { z } from "zod";
import { codeSchema, displayNameSchema } from "../accounts/schemas.ts";
import { stepSchema } from "../approvals/schemas.ts";
import { pageSchema } from "../files/schemas.ts";
import { createOptionalTextSchema, emailSchema, idSchema, instantSchema } from "../http/fields.ts";
import { recipientSchema } from "./recipients.ts";

export const MAX_INVITATIONS_PER_SEND = 20;

const linkPermissionSchema = z.enum(["view", "comment"], "Choose view or comment");

export type LinkPermission = z.infer<typeof linkPermissionSchema>;

export const linkTokenSchema = z.string().min(1).max(200);

export const shareLinkSchema = z
  .object({
    id: idSchema,
    projectId: idSchema,
    token: z.string(),
    url: z.string(),
    permission: linkPermissionSchema,
    allowDownload: z.boolean(),
    expiresAt: instantSchema.nullable(),
    revoked: z.boolean(),
    creatorName: z.string(),
    createdAt: instantSchema,
  })
  .meta({ id: "ShareLink" });

export type ShareLink = z.infer<typeof shareLinkSchema>;

// PostgreSQL accepts fewer offsets and years than ISO 8601 does.
const expirySchema = instantSchema
  .transform((instant) => new Date(instant).toISOString())
  .refine((instant) => /^(?!0000)\d{4}-/.test(instant), "Enter a year from 0001 to 9999");

const allowDownloadSchema = z.boolean().describe("Lets guests download the original files");

export const shareLinkInputSchema = z.object({
  permission: linkPermissionSchema,
  expiresAt: expirySchema.nullish(),
  allowDownload: allowDownloadSchema.default(false),
});

export const invitationInputSchema = z.object({
  emails: z
    .array(recipientSchema, "Enter at least one e-mail address")
    .min(1, "Enter at least one e-mail address")
    .max(MAX_INVITATIONS_PER_SEND, `Invite at most ${MAX_INVITATIONS_PER_SEND} people at a time`),
  message: createOptionalTextSchema(2_000),
  step: stepSchema
    .optional()
    .describe("Defaults to the first step, or to the step of an existing reviewer"),
  allowDownload: allowDownloadSchema.optional(),
  hold: z.boolean().optional().describe("Mails nothing until POST /projects/:id/invites/send"),
});

export type InvitationInput = z.output<typeof invitationInputSchema>;

export const guestSchema = z
  .object({
    id: idSchema,
    shareLinkId: idSchema,
    name: z.string(),
    email: z.string(),
    isConfirmed: z.boolean(),
  })
  .meta({ id: "Guest" });

export type Guest = z.infer<typeof guestSchema>;

export const guestNameSchema = z.object({ name: displayNameSchema });

export const guestDetailsSchema = guestNameSchema.extend({
  email: emailSchema,
  mailOptIn: z.boolean().describe("Asks for mail about replies, new versions and reminders"),
});

export type GuestDetails = z.output<typeof guestDetailsSchema>;

export const guestEntrySchema = guestDetailsSchema.partial().extend({ token: linkTokenSchema });

export const guestCodeSchema = z.object({ code: codeSchema });

export const guestSessionSchema = z
  .object({
    token: z.string(),
    projectId: idSchema,
    permission: linkPermissionSchema,
    guest: guestSchema,
  })
  .meta({ id: "GuestSession" });

export type GuestSession = z.infer<typeof guestSessionSchema>;

const linkSenderSchema = z.object({
  senderName: z.string().nullable().describe("Null when an integration made the link"),
  workspaceName: z.string(),
});

export type LinkSender = z.infer<typeof linkSenderSchema>;

const linkPreviewSchema = pageSchema
  .pick({ previewUrl: true, previewSize: true, backdrop: true, pressView: true })
  .extend({ versionId: idSchema });

export type LinkPreview = z.infer<typeof linkPreviewSchema>;

const activeLinkSchema = linkSenderSchema.extend({
  state: z.literal("active"),
  kind: z
    .enum(["shared", "personal", "member"])
    .describe("`member` is the personal link of someone who decides from their account"),
  projectId: idSchema,
  projectName: z.string(),
  permission: linkPermissionSchema,
  firstVersionId: idSchema.nullable().describe("Null while the project has no file"),
  preview: linkPreviewSchema.nullable().describe("Page 1 of that version, once it is rendered"),
});

export type ActiveLink = z.infer<typeof activeLinkSchema>;

export const reviewLinkSchema = z
  .discriminatedUnion("state", [
    activeLinkSchema,
    linkSenderSchema.extend({ state: z.literal("inactive") }),
  ])
  .meta({ id: "ReviewLink" });

export type ReviewLink = z.infer<typeof reviewLinkSchema>;

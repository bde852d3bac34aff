import { z } from "zod";
import { decisionSchema } from "../approvals/schemas.ts";
import { idSchema, instantSchema } from "../http/fields.ts";

/** `comment` is any other annotation or comment in a project that the recipient follows. */
const notificationTypeSchema = z.enum(["mention", "reply", "comment", "version", "decision"]);

export type NotificationType = z.infer<typeof notificationTypeSchema>;

export const notificationSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    type: notificationTypeSchema,
    targetId: idSchema.describe("An annotation, comment, version or decision"),
    read: z.boolean(),
    createdAt: instantSchema,
    workspaceName: z.string(),
    projectId: idSchema,
    projectName: z.string(),
    actorName: z.string(),
    actorAvatarUrl: z.string().nullable(),
    isActorUnconfirmed: z.boolean(),
    assetTitle: z.string().nullable().describe("Null for the Discussion"),
    versionNumber: z.int().nullable(),
    annotationLabel: z.string().nullable(),
    decisionKind: decisionSchema.shape.kind.nullable(),
    body: z.string().nullable().describe("The comment's current text, or the decision's note"),
    path: z.string().describe("The target's path in the app"),
  })
  .meta({ id: "Notification" });

export type Notification = z.infer<typeof notificationSchema>;

export const NOTIFICATION_FILTERS = ["all", "unread", "mentions"] as const;

export type NotificationFilter = (typeof NOTIFICATION_FILTERS)[number];

export const MAIL_TOPICS = [...notificationTypeSchema.options, "reminder"] as const;

export type MailTopic = (typeof MAIL_TOPICS)[number];

export const mailPreferencesInputSchema = z.object({
  mutedTopics: z.array(z.enum(MAIL_TOPICS)).max(MAIL_TOPICS.length),
});

export const mailPreferencesSchema = mailPreferencesInputSchema
  .extend({ email: z.string() })
  .meta({ id: "MailPreferences" });

export type MailPreferences = z.infer<typeof mailPreferencesSchema>;

export const guestMailOptInSchema = z
  .object({
    email: z.string(),
    isGiven: z.boolean(),
  })
  .meta({ id: "GuestMailOptIn" });

export type GuestMailOptIn = z.infer<typeof guestMailOptInSchema>;

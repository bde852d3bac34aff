import { z } from "zod";
import { colorSchema, markSchema } from "../geometry/schemas.ts";
import { createTextSchema, idSchema, instantSchema } from "../http/fields.ts";
import { MAX_LIST_LIMIT } from "../http/pagination.ts";

const MAX_BODY_LENGTH = 5_000;

/** The fields that an annotation and a comment share. */
const messageSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  authorId: idSchema.nullable().describe("A user or an integration; null for a guest"),
  guestId: idSchema.nullable(),
  authorName: z.string(),
  authorKind: z.enum(["member", "guest", "unconfirmed_guest", "integration"]),
  authorAvatarUrl: z.string().nullable(),
  body: z.string().describe("Empty once deleted"),
  mentions: z.array(idSchema),
  mentionNames: z.array(z.string()).describe("The names of `mentions`, in the same order"),
  createdAt: instantSchema,
  editedAt: instantSchema.nullable(),
  deletedAt: instantSchema.nullable(),
  replyCount: z.int(),
  isOwn: z.boolean().describe("Whether the caller wrote it"),
  isUnread: z.boolean(),
  unreadReplyCount: z.int(),
});

export type Message = z.infer<typeof messageSchema>;

export const annotationSchema = messageSchema
  .extend({
    versionId: idSchema,
    page: z.int(),
    color: z.string(),
    teamOnly: z.boolean(),
    number: z.int().describe("Counts from 1 in each version; team-only annotations count apart"),
    label: z.string().describe("The number as it is shown, such as 3 or T1"),
    resolved: z.boolean(),
    resolvedByName: z.string().nullable(),
  })
  .and(markSchema)
  .meta({ id: "Annotation" });

export type Annotation = z.infer<typeof annotationSchema>;

export const commentSchema = messageSchema
  .extend({
    annotationId: idSchema.nullable().describe("Null in the Discussion"),
    parentId: idSchema.nullable(),
    threadId: idSchema.describe("The annotation, or the Discussion message, that began the thread"),
  })
  .meta({ id: "Comment" });

export type Comment = z.infer<typeof commentSchema>;

export const messageInputSchema = z.object({
  body: createTextSchema({ min: 1, max: MAX_BODY_LENGTH, requiredMessage: "Write a comment" }),
  mentions: z
    .array(idSchema)
    .max(MAX_LIST_LIMIT)
    .nullish()
    .describe("Members' user ids or reviewers' ids. An unambiguous @name in `body` needs none"),
});

export type MessageInput = z.infer<typeof messageInputSchema>;

export const annotationInputSchema = messageInputSchema
  .extend({
    page: z.int().min(1, "Pages count from 1"),
    color: colorSchema,
    teamOnly: z.boolean().default(false),
  })
  .and(markSchema);

export const annotationChangesSchema = messageInputSchema
  .extend({ resolved: z.boolean() })
  .partial();

export const commentInputSchema = messageInputSchema.extend({
  annotationId: idSchema.nullish().describe("Replies to this annotation"),
  parentId: idSchema.nullish().describe("Replies in this comment's thread"),
});

export const mentionCandidateSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    kind: z.enum(["member", "reviewer"]),
    email: z.string().nullable().describe("Null when a guest asks"),
  })
  .meta({ id: "MentionCandidate" });

export type MentionCandidate = z.infer<typeof mentionCandidateSchema>;

export const unreadCountsSchema = z
  .object({
    discussionCount: z.int(),
    versions: z.array(z.object({ versionId: idSchema, assetId: idSchema, count: z.int() })),
  })
  .meta({ id: "UnreadCounts" });

export type UnreadCounts = z.infer<typeof unreadCountsSchema>;

import { z } from "zod";
import { defineEvents } from "../activity/event-definition.ts";
import { idSchema } from "../http/fields.ts";

const annotationSubjectSchema = z.object({
  annotationId: idSchema,
  label: z.string(),
  page: z.int(),
  versionId: idSchema,
  versionNumber: z.int(),
  assetId: idSchema,
  assetTitle: z.string(),
});

export type AnnotationSubject = z.infer<typeof annotationSubjectSchema>;

/** A Discussion message has none of the annotation's fields. */
const commentSubjectSchema = annotationSubjectSchema
  .partial()
  .extend({ commentId: idSchema, threadId: idSchema });

const contentFields = { body: z.string(), mentions: z.array(idSchema) };

const editFields = {
  ...contentFields,
  previousBody: z.string(),
  previousMentions: z.array(idSchema),
};

/** The server records an event as team-only when guests cannot see its thread. */
export const feedbackEvents = defineEvents({
  "annotation.created": {
    audience: "everyone",
    payload: annotationSubjectSchema.extend(contentFields),
  },
  "annotation.edited": {
    audience: "everyone",
    payload: annotationSubjectSchema.extend(editFields),
  },
  "annotation.resolved": { audience: "everyone", payload: annotationSubjectSchema },
  "annotation.reopened": { audience: "everyone", payload: annotationSubjectSchema },
  "annotation.deleted": { audience: "everyone", payload: annotationSubjectSchema },
  "comment.created": { audience: "everyone", payload: commentSubjectSchema.extend(contentFields) },
  "comment.edited": { audience: "everyone", payload: commentSubjectSchema.extend(editFields) },
  "comment.deleted": { audience: "everyone", payload: commentSubjectSchema },
});

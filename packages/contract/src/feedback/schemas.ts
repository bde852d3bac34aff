import { z } from "zod";
import { createTextSchema, idSchema, instantSchema } from "../http/fields.ts";

export const commentBodySchema = createTextSchema({
  min: 1,
  max: 5_000,
  requiredMessage: "Write a comment",
});

export const commentSchema = z
  .object({
    id: idSchema,
    projectId: idSchema,
    annotationId: idSchema.nullable(),
    parentId: idSchema.nullable(),
    authorId: idSchema.nullable(),
    guestId: idSchema.nullable(),
    authorName: z.string(),
    body: z.string(),
    mentions: z.array(idSchema),
    createdAt: instantSchema,
    editedAt: instantSchema.nullable(),
    deletedAt: instantSchema.nullable(),
  })
  .meta({ id: "Comment" });

export type Comment = z.infer<typeof commentSchema>;

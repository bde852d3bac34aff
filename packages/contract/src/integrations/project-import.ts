import { z } from "zod";
import { createOptionalTextSchema, idSchema } from "../http/fields.ts";
import { projectInputSchema } from "../projects/schemas.ts";
import { recipientSchema, splitRecipientList } from "../sharing/recipients.ts";
import { MAX_INVITATIONS_PER_SEND } from "../sharing/schemas.ts";
import { httpUrlSchema } from "./configs.ts";

export const MAX_IMPORTED_FILES = 50;
/** Longer text is not split, which would be slow, and fails validation as one address. */
const MAX_REVIEWER_LIST_LENGTH = 10_000;

function isPresent(value: unknown): boolean {
  return typeof value === "string" ? value.trim() !== "" : value !== null && value !== undefined;
}

/** Automation tools send an unmapped field as blank or null, and a numeric order as a number. */
function normalizeFields(input: unknown): unknown {
  if (typeof input !== "object" || input === null || Array.isArray(input)) return input;
  const entries = Object.entries(input).filter(([, value]) => isPresent(value));
  return Object.fromEntries(
    entries.map(([name, value]) => [name, Number.isSafeInteger(value) ? String(value) : value]),
  );
}

function normalizeFiles(files: unknown): unknown[] {
  const entries = [files].flat().filter(isPresent);
  return entries.map((file) => (typeof file === "string" ? { url: file } : file));
}

function normalizeReviewers(reviewers: unknown): unknown[] {
  if (typeof reviewers === "string" && reviewers.length <= MAX_REVIEWER_LIST_LENGTH)
    return splitRecipientList(reviewers);
  return [reviewers].flat().filter(isPresent);
}

const fileSchema = z.object({ url: httpUrlSchema, name: createOptionalTextSchema(255) });

/** What an incoming automation receives, or what its template makes of that. */
export const projectImportSchema = z.preprocess(
  normalizeFields,
  projectInputSchema
    .partial()
    .extend({
      projectId: idSchema.optional(),
      files: z.preprocess(normalizeFiles, z.array(fileSchema).max(MAX_IMPORTED_FILES)).default([]),
      reviewers: z
        .preprocess(normalizeReviewers, z.array(recipientSchema).max(MAX_INVITATIONS_PER_SEND))
        .default([]),
    })
    .refine(({ name, orderNumber, projectId }) => name ?? orderNumber ?? projectId, {
      path: ["name"],
      error: "Give a name, an orderNumber or a projectId",
    }),
);

export type ProjectImport = z.output<typeof projectImportSchema>;

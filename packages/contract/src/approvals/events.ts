import { z } from "zod";
import { defineEvents } from "../activity/event-definition.ts";
import { idSchema } from "../http/fields.ts";
import { decisionSchema, mailPurposeSchema } from "./schemas.ts";

const reviewerPayload = z.object({ reviewerId: idSchema, reviewerName: z.string() });

/** Identifies the exact bytes that a decision or an approval covers. */
export const coveredVersionSchema = z.object({
  assetId: idSchema,
  assetTitle: z.string(),
  versionId: idSchema,
  versionNumber: z.int(),
  fileName: z.string(),
  sha256: z.string(),
});

export type CoveredVersion = z.infer<typeof coveredVersionSchema>;

export const approvalEvents = defineEvents({
  "reviewer.invited": {
    audience: "team",
    payload: reviewerPayload.extend({ email: z.string(), step: z.int(), isHeld: z.boolean() }),
  },
  /** A mail was queued. An invitation that is mailed at once has only `reviewer.invited`. */
  "reviewer.notified": {
    audience: "team",
    payload: reviewerPayload.extend({ purpose: mailPurposeSchema }),
  },
  "reviewer.step_changed": { audience: "team", payload: reviewerPayload.extend({ step: z.int() }) },
  "reviewer.removed": {
    audience: "everyone",
    payload: reviewerPayload.extend({ reason: z.string() }),
  },
  "decision.created": {
    audience: "everyone",
    payload: z.object({
      decisionId: idSchema,
      ...decisionSchema.pick({ kind: true, note: true, confirmation: true }).shape,
      ...reviewerPayload.shape,
      ...coveredVersionSchema.shape,
    }),
  },
  "project.approved": {
    audience: "everyone",
    payload: z.object({
      versions: z.array(coveredVersionSchema),
      reviewers: z.array(reviewerPayload).describe("The required reviewers"),
      decisionIds: z.array(idSchema).describe("The decisions that stood at this moment"),
    }),
  },
  "project.approval_lost": {
    audience: "everyone",
    payload: z.object({ status: z.enum(["active", "changes_requested"]) }),
  },
  "project.changes_requested": { audience: "everyone", payload: z.object({}) },
  "project.reopened": { audience: "everyone", payload: z.object({}) },
});

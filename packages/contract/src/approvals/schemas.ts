import { z } from "zod";
import {
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
} from "../http/fields.ts";

const MAX_STEP = 100;

export const stepSchema = z.int().min(1).max(MAX_STEP, `Use at most ${MAX_STEP} steps`);

export const decisionKindSchema = z.enum(
  ["approved", "changes_requested"],
  "Choose approved or changes_requested",
);

export type DecisionKind = z.infer<typeof decisionKindSchema>;

const confirmationSchema = z
  .enum(["account", "personal_link", "code", "none"])
  .describe("How the decider's address was proven; `none` means that it was only typed");

export type Confirmation = z.infer<typeof confirmationSchema>;

const outdatedReasonSchema = z.enum([
  "file_withdrawn",
  "version_replaced",
  "reviewer_removed",
  "project_reopened",
  "unconfirmed",
  "changed",
]);

export type OutdatedReason = z.infer<typeof outdatedReasonSchema>;

export const decisionSchema = z
  .object({
    id: idSchema,
    projectId: idSchema,
    versionId: idSchema,
    reviewerId: idSchema,
    reviewerName: z.string().describe("The decider's name at the time"),
    reviewerEmail: z.string().optional().describe("Absent for guests"),
    confirmation: confirmationSchema,
    kind: decisionKindSchema,
    note: z.string().nullable(),
    outdated: z.boolean().describe("False while the decision stands"),
    outdatedReason: outdatedReasonSchema.nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: "Decision" });

export type Decision = z.infer<typeof decisionSchema>;

export const decisionSummarySchema = z
  .object({
    ownDecisions: z.array(decisionSchema).describe("The caller's standing decisions"),
    otherDecisions: z.array(decisionSchema).describe("Everyone else's standing decisions"),
    openMarkCounts: z.array(z.object({ versionId: idSchema, count: z.int() })),
  })
  .meta({ id: "DecisionSummary" });

export type DecisionSummary = z.infer<typeof decisionSummarySchema>;

export const decisionNoteSchema = z.object({ note: createOptionalTextSchema(5_000) });

export const decisionInputSchema = decisionNoteSchema.extend({
  versionId: idSchema,
  kind: decisionKindSchema,
});

export const decisionBatchInputSchema = decisionNoteSchema.extend({
  versionIds: z.array(idSchema).min(1, "Choose at least one file").max(1_000),
  kind: decisionKindSchema,
});

export type DecisionBatchInput = z.output<typeof decisionBatchInputSchema>;

export const mailPurposeSchema = z.enum(["invitation", "new_version", "reopened", "reminder"]);

export type MailPurpose = z.infer<typeof mailPurposeSchema>;

const reviewerProgressSchema = z.object({
  state: z
    .enum(["undecided", "approved", "changes_requested"])
    .describe("`approved` takes a standing approval on every file"),
  approvedFileCount: z.int(),
  undecidedVersionIds: z.array(idSchema),
  isRequired: z.boolean(),
  isAwaited: z.boolean().describe("Required, and without a standing decision on some file"),
  isStepOpen: z.boolean().describe("Every earlier step has approved the current versions"),
});

export type ReviewerProgress = z.infer<typeof reviewerProgressSchema>;

export const reviewerSchema = z
  .object({
    id: idSchema,
    projectId: idSchema,
    email: z.string(),
    name: z.string(),
    userId: idSchema.nullable().describe("Set for a member of the workspace"),
    invitedAt: instantSchema.nullable().describe("Null for someone who joined by deciding"),
    step: z.int(),
    ...reviewerProgressSchema.shape,
    isHeld: z.boolean().describe("The invitation waits until the team sends the proof"),
    isConfirmed: z.boolean().describe("The address and every standing decision are confirmed"),
    lastMail: z
      .object({
        purpose: mailPurposeSchema,
        state: z.enum(["queued", "retrying", "sent", "failed"]),
        createdAt: instantSchema,
      })
      .nullable(),
    openedAt: instantSchema.nullable(),
    decidedAt: instantSchema.nullable().describe("The time of the latest standing decision"),
    note: z.string().nullable().describe("The latest note on a standing decision"),
  })
  .meta({ id: "Reviewer" });

export type Reviewer = z.infer<typeof reviewerSchema>;

/** For removing a reviewer and for withdrawing a file. */
export const removalQuerySchema = z.object({
  allowApproval: z
    .stringbool()
    .optional()
    .describe("Unless this is true, a change that would approve the project is refused with 409"),
});

export const removalInputSchema = z.object({
  reason: createTextSchema({ min: 1, max: 500, requiredMessage: "Enter a reason" }),
});

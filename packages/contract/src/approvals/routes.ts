import { z } from "zod";
import { idParamsSchema } from "../http/fields.ts";
import { createListSchema, listQuerySchema } from "../http/pagination.ts";
import { defineRoute } from "../http/route.ts";
import {
  decisionBatchInputSchema,
  decisionInputSchema,
  decisionSchema,
  decisionSummarySchema,
  removalInputSchema,
  removalQuerySchema,
  reviewerSchema,
  stepSchema,
} from "./schemas.ts";

const reviewerAccess = { resource: "reviewer", permission: "team.write" } as const;

export const approvalRoutes = {
  createDecision: defineRoute({
    method: "POST",
    path: "/projects/:id/decisions",
    summary: "Approve a current version or request changes to it",
    access: { resource: "project", permission: "proof.decide" },
    params: idParamsSchema,
    body: decisionInputSchema,
    response: decisionSchema,
    status: 201,
  }),
  createDecisionBatch: defineRoute({
    method: "POST",
    path: "/projects/:id/decisions/batch",
    summary: "Decide on several versions with one receipt; if one is refused, all are",
    access: { resource: "project", permission: "proof.decide" },
    params: idParamsSchema,
    body: decisionBatchInputSchema,
    response: createListSchema(decisionSchema),
    status: 201,
  }),
  listDecisions: defineRoute({
    method: "GET",
    path: "/projects/:id/decisions",
    summary: "List a project's decisions, oldest first, including outdated ones",
    access: { resource: "project", permission: "proof.read" },
    params: idParamsSchema,
    query: listQuerySchema,
    response: createListSchema(decisionSchema),
  }),
  getDecisionSummary: defineRoute({
    method: "GET",
    path: "/projects/:id/decisions/summary",
    summary: "Get what the caller should know before deciding",
    access: { resource: "project", permission: "proof.decide" },
    params: idParamsSchema,
    response: decisionSummarySchema,
  }),
  listReviewers: defineRoute({
    method: "GET",
    path: "/projects/:id/reviewers",
    summary: "List a project's reviewers in step order",
    access: { resource: "project", permission: "team.read" },
    params: idParamsSchema,
    query: listQuerySchema,
    response: createListSchema(reviewerSchema),
  }),
  updateReviewer: defineRoute({
    method: "PATCH",
    path: "/reviewers/:id",
    summary: "Move an invited reviewer to another approval step",
    access: reviewerAccess,
    params: idParamsSchema,
    body: z.object({ step: stepSchema }),
    response: reviewerSchema,
  }),
  remindReviewer: defineRoute({
    method: "POST",
    path: "/reviewers/:id/remind",
    summary: "Mail a reminder to an awaited reviewer",
    access: reviewerAccess,
    params: idParamsSchema,
    response: reviewerSchema,
  }),
  resendInvitation: defineRoute({
    method: "POST",
    path: "/reviewers/:id/resend",
    summary: "Mail a reviewer's invitation again",
    access: reviewerAccess,
    params: idParamsSchema,
    response: reviewerSchema,
  }),
  removeReviewer: defineRoute({
    method: "POST",
    path: "/reviewers/:id/remove",
    summary: "Remove a reviewer, which ends their access and sets their decisions aside",
    access: reviewerAccess,
    params: idParamsSchema,
    query: removalQuerySchema,
    body: removalInputSchema,
  }),
};

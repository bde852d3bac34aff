import type { Reviewer } from "@cropmark/contract/approvals/schemas";
import { evaluateReview } from "@cropmark/contract/approvals/status";
import { createConflictError } from "@cropmark/contract/http/errors";
import { requireRow } from "../database/rows.ts";
import type { ApiRequest } from "../http/api-request.ts";
import { ensurePersonalLink } from "../sharing/personal-links.ts";
import { INVITATIONS_PER_WORKSPACE } from "../workspaces/invitation-limit.ts";
import type { Write } from "../writes/write.ts";
import { loadReviewers } from "./list-reviewers.ts";
import { loadReview } from "./load-review.ts";
import { notifyReviewer, type ReviewRequest } from "./mail/notify-reviewer.ts";
import { refreshProjectStatus } from "./refresh-status.ts";

type ReviewerTarget = Pick<ApiRequest<"remindReviewer">, "grant" | "params">;

async function loadTarget(
  { database }: Write,
  { grant, params }: ReviewerTarget,
): Promise<Omit<ReviewRequest, "purpose">> {
  const review = await loadReview(database, grant.projectId);
  const { reviewers } = evaluateReview(review);
  return { review, reviewer: requireRow(reviewers.filter(({ id }) => id === params.id)) };
}

async function loadReviewer(
  { database }: Write,
  { grant, params }: ReviewerTarget,
): Promise<Reviewer> {
  const { projectId } = grant;
  return requireRow(await loadReviewers(database, { projectId, reviewerIds: [params.id] }));
}

export async function updateReviewer(
  write: Write,
  request: ApiRequest<"updateReviewer">,
): Promise<Reviewer> {
  const { step } = request.body;
  const { reviewer } = await loadTarget(write, request);
  if (reviewer.invitedAt === null) {
    throw createConflictError("Invite this person before you put them in a step");
  }
  if (step !== reviewer.step) {
    await write.database("reviewers").where({ id: reviewer.id }).update({ step });
    write.recordEvent(request.grant, {
      type: "reviewer.step_changed",
      payload: { reviewerId: reviewer.id, reviewerName: reviewer.name, step },
    });
    await refreshProjectStatus(write, reviewer.projectId);
  }
  return loadReviewer(write, request);
}

async function notifyOnRequest(write: Write, request: ReviewRequest): Promise<void> {
  if (!request.reviewer.isStepOpen) {
    throw createConflictError("This person is mailed once the earlier steps have approved");
  }
  await write.rateLimiter.consume(INVITATIONS_PER_WORKSPACE, request.review.scope.workspaceId);
  const result = await notifyReviewer(write, request);
  if (result === "not_subscribed") {
    throw createConflictError("This person doesn’t get reminders. Send an invitation instead.");
  }
  if (result === "link_inactive") {
    throw createConflictError("This person’s link is no longer active. Invite them by e-mail.");
  }
}

export async function remindReviewer(write: Write, request: ReviewerTarget): Promise<Reviewer> {
  const { review, reviewer } = await loadTarget(write, request);
  if (!reviewer.isAwaited) throw createConflictError("No decision is awaited from this person");
  if (reviewer.isHeld) throw createConflictError("Send the proof to this person first");
  await notifyOnRequest(write, { review, reviewer, purpose: "reminder" });
  return loadReviewer(write, request);
}

export async function resendInvitation(write: Write, request: ReviewerTarget): Promise<Reviewer> {
  const { review, reviewer } = await loadTarget(write, request);
  if (reviewer.invitedAt === null) throw createConflictError("This person was not invited");
  await ensurePersonalLink(write, { reviewer });
  await notifyOnRequest(write, { review, reviewer, purpose: "invitation" });
  return loadReviewer(write, request);
}

interface Removal {
  workspaceId: string;
  projectId: string;
  reviewerId: string;
  reason: string;
}

/** Hold the project's row lock. */
export async function removeReviewer(
  write: Write,
  { workspaceId, projectId, reviewerId, reason }: Removal,
): Promise<void> {
  const { database } = write;
  const removedAt = new Date().toISOString();
  const reviewer = requireRow(
    await database("reviewers")
      .where({ id: reviewerId, removedAt: null })
      .update({ removedAt, removalReason: reason, isAwaited: false }, "*"),
  );
  await database("shareLinks").where({ reviewerId }).update({ revoked: true });
  await database("guests").where({ reviewerId }).update({ removedAt });
  write.recordEvent(
    { workspaceId, projectId },
    {
      type: "reviewer.removed",
      payload: { reviewerId, reviewerName: reviewer.name, reason },
    },
  );
  await refreshProjectStatus(write, projectId);
}

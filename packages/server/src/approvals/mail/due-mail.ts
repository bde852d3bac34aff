import type { ReviewerProgress } from "@cropmark/contract/approvals/schemas";
import type { ReviewerRow } from "../../sharing/tables.ts";
import type { Write } from "../../writes/write.ts";
import type { ProjectReview } from "../load-review.ts";
import { sendInvitationsJob, sendNoticesJob } from "./jobs.ts";

/** Files that are uploaded one after another make one notice. */
const NOTICE_DEBOUNCE_MS = 30_000;

export type EvaluatedReviewer = ReviewerRow & ReviewerProgress;

/** The latest upload or reopening. Either asks reviewers for new decisions. */
export function getRoundSequence(review: ProjectReview): number {
  return Math.max(review.latestUploadSequence, review.reopenedSequence);
}

function isReadyForMail(reviewer: EvaluatedReviewer): boolean {
  return reviewer.invitedAt !== null && !reviewer.isHeld && reviewer.isStepOpen;
}

export function isInvitationDue(reviewer: EvaluatedReviewer): boolean {
  return isReadyForMail(reviewer) && reviewer.notifiedSequence === null;
}

export function isNoticeDue(reviewer: EvaluatedReviewer, review: ProjectReview): boolean {
  return (
    isReadyForMail(reviewer) &&
    reviewer.isAwaited &&
    reviewer.notifiedSequence !== null &&
    reviewer.notifiedSequence < getRoundSequence(review)
  );
}

/** Queues the jobs for the mail that a change to the review has made due. */
export function scheduleDueMail(
  write: Write,
  { review, reviewers }: { review: ProjectReview; reviewers: EvaluatedReviewer[] },
): void {
  const projectId = review.project.id;
  if (reviewers.some(isInvitationDue)) write.queueJob(sendInvitationsJob, { projectId });
  if (reviewers.some((reviewer) => isNoticeDue(reviewer, review))) {
    const runAt = new Date(Date.now() + NOTICE_DEBOUNCE_MS);
    write.queueJob(sendNoticesJob, { projectId }, { jobKey: `review-notices:${projectId}`, runAt });
  }
}

import { evaluateReview } from "@cropmark/contract/approvals/status";
import type { Write } from "../../writes/write.ts";
import { loadReview } from "../load-review.ts";
import { isInvitationDue, isNoticeDue } from "./due-mail.ts";
import { notifyReviewer, queueRequestMail } from "./notify-reviewer.ts";

interface InvitationBatch {
  projectId: string;
  /** Reviewers whose `reviewer.invited` event in this write already stands for the mail. */
  justInvitedIds?: string[];
}

export async function sendDueInvitations(
  write: Write,
  { projectId, justInvitedIds = [] }: InvitationBatch,
): Promise<void> {
  const review = await loadReview(write.database, projectId);
  for (const reviewer of evaluateReview(review).reviewers.filter(isInvitationDue)) {
    const send = justInvitedIds.includes(reviewer.id) ? queueRequestMail : notifyReviewer;
    await send(write, { review, reviewer, purpose: "invitation" });
  }
}

export async function sendDueNotices(
  write: Write,
  { projectId }: { projectId: string },
): Promise<void> {
  const review = await loadReview(write.database, projectId);
  const purpose =
    review.reopenedSequence > review.latestUploadSequence ? "reopened" : "new_version";
  for (const reviewer of evaluateReview(review).reviewers) {
    if (isNoticeDue(reviewer, review)) await notifyReviewer(write, { review, reviewer, purpose });
  }
}

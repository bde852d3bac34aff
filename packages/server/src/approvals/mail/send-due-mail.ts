import type { MailPurpose } from "@cropmark/contract/approvals/schemas";
import { evaluateReview } from "@cropmark/contract/approvals/status";
import { requireRow } from "../../database/rows.ts";
import { composeMail } from "../../mail/layout.ts";
import { queueMail } from "../../mail/queue-mail.ts";
import { findActivePersonalLink } from "../../sharing/links.ts";
import type { Write } from "../../writes/write.ts";
import { loadReview, type ProjectReview } from "../load-review.ts";
import {
  type EvaluatedReviewer,
  getRoundSequence,
  isInvitationDue,
  isNoticeDue,
} from "./due-mail.ts";
import { buildRequestMessage } from "./request-message.ts";
import { findReviewUrl } from "./review-url.ts";

export interface ReviewRequest {
  review: ProjectReview;
  reviewer: EvaluatedReviewer;
  purpose: MailPurpose;
}

/** Returns false, and queues nothing, when the reviewer has no way to open the proof. */
async function queueRequestMail(
  write: Write,
  { review, reviewer, purpose }: ReviewRequest,
): Promise<boolean> {
  const { database } = write;
  const { project } = review;
  const undecidedVersionIds = new Set(reviewer.undecidedVersionIds);
  const files = review.files.filter((file) => undecidedVersionIds.has(file.versionId));
  // A link without a version opens the first file's current one, however late it is opened.
  const versionId = files[0] === review.files[0] ? undefined : files[0]?.versionId;
  const url = await findReviewUrl(write, { reviewer, versionId });
  if (!url) return false;

  const workspace = requireRow(await database("workspaces").where({ id: project.workspaceId }));
  const link = await findActivePersonalLink(database, reviewer.id);
  const sender = { senderName: link?.senderName ?? null, workspaceName: workspace.name };
  const message = buildRequestMessage({ ...sender, purpose, project, reviewer, files, url });
  if (purpose === reviewer.lastMailPurpose) {
    // The earlier copy may still be waiting for a retry, and must not arrive as well.
    await database("outgoingMails")
      .where("id", reviewer.lastMailId)
      .where({ state: "queued" })
      .delete();
  }
  await database("reviewers")
    .where({ id: reviewer.id })
    .update({
      lastMailId: await queueMail(write, composeMail({ to: reviewer.email, ...message })),
      lastMailPurpose: purpose,
      notifiedSequence: getRoundSequence(review),
      isHeld: false,
      reminderCount: purpose === "reminder" ? reviewer.reminderCount + 1 : 0,
      silentSince: new Date().toISOString(),
    });
  return true;
}

/** Like `queueRequestMail`, and also logs the mail. */
export async function notifyReviewer(write: Write, request: ReviewRequest): Promise<boolean> {
  const { review, reviewer, purpose } = request;
  const isQueued = await queueRequestMail(write, request);
  if (isQueued) {
    write.recordEvent(review.scope, {
      type: "reviewer.notified",
      payload: { reviewerId: reviewer.id, reviewerName: reviewer.name, purpose },
    });
  }
  return isQueued;
}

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

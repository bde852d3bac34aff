import type { MailPurpose } from "@cropmark/contract/approvals/schemas";
import { composeMail } from "../../mail/layout.ts";
import { type QueuedMail, queueMail } from "../../mail/queue-mail.ts";
import { isMailEnabled } from "../../notifications/mail-preferences.ts";
import { createUnsubscribeParts } from "../../notifications/unsubscribe.ts";
import { findActivePersonalLink } from "../../sharing/links.ts";
import { loadWorkspace } from "../../workspaces/workspace-rows.ts";
import type { Write } from "../../writes/write.ts";
import type { ProjectReview } from "../load-review.ts";
import { findArtworkBlock } from "./artwork-block.ts";
import { type EvaluatedReviewer, getRoundSequence } from "./due-mail.ts";
import { buildRequestMessage } from "./request-message.ts";
import { findReviewUrl } from "./review-url.ts";

export interface ReviewRequest {
  review: ProjectReview;
  reviewer: EvaluatedReviewer;
  purpose: MailPurpose;
}

type MailResult = "queued" | "not_subscribed" | "link_inactive";

/** An address that was only typed on a shared link may be a stranger's. */
function hasTrustedAddress(reviewer: EvaluatedReviewer): boolean {
  return reviewer.invitedAt !== null || reviewer.confirmedAt !== null;
}

/** Null when the reviewer has no way to open the proof. */
async function composeRequestMail(
  write: Write,
  { review, reviewer, purpose }: ReviewRequest,
): Promise<QueuedMail | null> {
  const { database } = write;
  const { project } = review;
  const undecidedVersionIds = new Set(reviewer.undecidedVersionIds);
  const files = review.files.filter((file) => undecidedVersionIds.has(file.versionId));
  // A link without a version opens the first file's current one, however late it is opened.
  const versionId = files[0] === review.files[0] ? undefined : files[0]?.versionId;
  const url = await findReviewUrl(write, { reviewer, versionId });
  if (!url) return null;

  const workspace = await loadWorkspace(database, project.workspaceId);
  const link = await findActivePersonalLink(database, reviewer.id);
  const sender = { senderName: link?.senderName ?? null, workspaceName: workspace.name };
  const to = reviewer.email;
  const [file] = files;
  const artwork =
    file && hasTrustedAddress(reviewer) ? await findArtworkBlock(write, { file, url }) : null;
  const { subject, blocks } = buildRequestMessage({
    ...sender,
    purpose,
    project,
    reviewer,
    files,
    artwork,
    url,
  });
  if (purpose === "invitation") return composeMail({ to, subject, blocks });
  const { unsubscribeUrl, footer } = createUnsubscribeParts(write, to);
  return composeMail({ to, subject, blocks: [...blocks, footer], unsubscribeUrl });
}

async function acceptsMail(write: Write, { reviewer, purpose }: ReviewRequest): Promise<boolean> {
  if (purpose === "invitation") return true;
  if (!hasTrustedAddress(reviewer)) {
    const optIn = await write
      .database("guestMailOptIns")
      .join("guests", "guests.id", "guestMailOptIns.guestId")
      .where({ reviewerId: reviewer.id })
      .first("guestId");
    if (!optIn) return false;
  }
  const topic = purpose === "reminder" ? "reminder" : "version";
  return isMailEnabled(write, { email: reviewer.email, topic });
}

export async function queueRequestMail(write: Write, request: ReviewRequest): Promise<MailResult> {
  const { database } = write;
  const { review, reviewer, purpose } = request;
  if (!(await acceptsMail(write, request))) return "not_subscribed";
  const message = await composeRequestMail(write, request);
  if (!message) return "link_inactive";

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
      lastMailId: await queueMail(write, message),
      lastMailPurpose: purpose,
      notifiedSequence: getRoundSequence(review),
      isHeld: false,
      reminderCount: purpose === "reminder" ? reviewer.reminderCount + 1 : 0,
      silentSince: new Date().toISOString(),
    });
  return "queued";
}

/** Like `queueRequestMail`, and also logs the mail. */
export async function notifyReviewer(write: Write, request: ReviewRequest): Promise<MailResult> {
  const { review, reviewer, purpose } = request;
  const result = await queueRequestMail(write, request);
  if (result === "queued") {
    write.recordEvent(review.scope, {
      type: "reviewer.notified",
      payload: { reviewerId: reviewer.id, reviewerName: reviewer.name, purpose },
    });
  }
  return result;
}

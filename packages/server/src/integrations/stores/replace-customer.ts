import type { Recipient } from "@cropmark/contract/sharing/recipients";
import { removeReviewer } from "../../approvals/manage-reviewers.ts";
import { findReviewerByEmail } from "../../approvals/reviewer-rows.ts";
import type { ProjectRow } from "../../projects/tables.ts";
import { inviteReviewers } from "../../sharing/invite-reviewers.ts";
import type { Write } from "../../writes/write.ts";

interface CustomerChange {
  project: ProjectRow;
  customer: Recipient;
  previousEmail: string | null;
}

/** Lines up a new address without mailing it. An unchanged one is left as the team has set it. */
export async function replaceCustomer(
  write: Write,
  { project, customer, previousEmail }: CustomerChange,
): Promise<void> {
  if (customer.email === previousEmail) return;
  const { id: projectId, workspaceId } = project;
  // Inviting first keeps the removal from leaving the project with only approvals.
  await inviteReviewers(write, { projectId, emails: [customer], hold: true });
  const replaced = previousEmail
    ? await findReviewerByEmail(write.database, { projectId, email: previousEmail })
    : undefined;
  if (!replaced) return;
  await removeReviewer(write, {
    workspaceId,
    projectId,
    reviewerId: replaced.id,
    reason: "The order’s e-mail address changed",
  });
}

import { randomUUID } from "node:crypto";
import type { Reviewer } from "@cropmark/contract/approvals/schemas";
import { createConflictError } from "@cropmark/contract/http/errors";
import { deriveNameFromAddress, type Recipient } from "@cropmark/contract/sharing/recipients";
import type { InvitationInput } from "@cropmark/contract/sharing/schemas";
import { uniqBy } from "es-toolkit";
import { loadReviewers } from "../approvals/list-reviewers.ts";
import { loadCurrentVersions } from "../approvals/load-review.ts";
import { sendDueInvitations } from "../approvals/mail/send-due-mail.ts";
import { refreshProjectStatus } from "../approvals/refresh-status.ts";
import { detachUnconfirmedGuests, findReviewerByEmail } from "../approvals/reviewer-rows.ts";
import { requireRow } from "../database/rows.ts";
import { loadProject } from "../projects/project-rows.ts";
import { INVITATIONS_PER_WORKSPACE } from "../workspaces/invitation-limit.ts";
import { findMemberByEmail } from "../workspaces/workspace-rows.ts";
import type { Write } from "../writes/write.ts";
import { ensurePersonalLink } from "./personal-links.ts";
import type { ReviewerRow } from "./tables.ts";

interface Invitation extends Omit<InvitationInput, "emails">, Recipient {
  workspaceId: string;
  projectId: string;
  firstStep: number;
}

/** The name of a guest who only typed an address does not pass to its owner. */
function getInheritedValues(existing: ReviewerRow | undefined): Partial<ReviewerRow> {
  if (!existing) return {};
  const { id, name, step, invitedAt, confirmedAt } = existing;
  if (invitedAt) return { id, name, step, invitedAt };
  return confirmedAt ? { id, name } : { id };
}

async function upsertInvitedReviewer(
  { database }: Write,
  { existing, ...invitation }: Invitation & { existing: ReviewerRow | undefined },
): Promise<ReviewerRow> {
  const member = await findMemberByEmail(database, invitation);
  const defaults = {
    id: randomUUID(),
    name: deriveNameFromAddress(invitation.email),
    step: invitation.firstStep,
    invitedAt: new Date().toISOString(),
    ...getInheritedValues(existing),
  };
  const values = {
    ...defaults,
    projectId: invitation.projectId,
    email: invitation.email,
    name: member?.displayName ?? invitation.name ?? defaults.name,
    userId: member?.id ?? null,
    invitationMessage: invitation.message ?? null,
    step: invitation.step ?? defaults.step,
    isHeld: invitation.hold ?? false,
    notifiedSequence: null,
  };
  return requireRow(await database("reviewers").insert(values, "*").onConflict("id").merge());
}

async function inviteReviewer(write: Write, invitation: Invitation): Promise<string> {
  const existing = await findReviewerByEmail(write.database, invitation);
  // A store repeats its webhooks, which must not put a sent invitation back on hold.
  if (invitation.hold && existing?.invitedAt) return existing.id;

  const reviewer = await upsertInvitedReviewer(write, { ...invitation, existing });
  const { id: reviewerId, name: reviewerName, email, step, isHeld } = reviewer;
  await detachUnconfirmedGuests(write.database, reviewerId);
  await ensurePersonalLink(write, { reviewer, allowDownload: invitation.allowDownload });
  write.recordEvent(invitation, {
    type: "reviewer.invited",
    payload: { reviewerId, reviewerName, email, step, isHeld },
  });
  return reviewerId;
}

async function loadFirstStep({ database }: Write, projectId: string): Promise<number> {
  const reviewer = await database("reviewers")
    .where({ projectId, removedAt: null })
    .whereNotNull("invitedAt")
    .orderBy("step")
    .first("step");
  return reviewer?.step ?? 1;
}

/** Inviting an address again mails its personal link again. Hold the project's row lock. */
export async function inviteReviewers(
  write: Write,
  { projectId, emails, ...options }: InvitationInput & { projectId: string },
): Promise<Reviewer[]> {
  const { workspaceId } = await loadProject(write.database, projectId);
  const recipients = uniqBy(emails, ({ email }) => email);
  // A held invitation counts on the day when it is sent.
  if (!options.hold)
    await write.rateLimiter.consume(INVITATIONS_PER_WORKSPACE, workspaceId, recipients.length);
  const firstStep = await loadFirstStep(write, projectId);
  const reviewerIds: string[] = [];
  for (const recipient of recipients) {
    const invitation = { ...options, ...recipient, workspaceId, projectId, firstStep };
    reviewerIds.push(await inviteReviewer(write, invitation));
  }
  await sendDueInvitations(write, { projectId, justInvitedIds: reviewerIds });
  await refreshProjectStatus(write, projectId);
  return loadReviewers(write.database, { projectId, reviewerIds });
}

/** Releases the held invitations, or throws a 429 before any change. Hold the project's row lock. */
export async function sendHeldInvitations(write: Write, projectId: string): Promise<void> {
  const files = await loadCurrentVersions(write.database, projectId);
  if (files.length === 0) {
    throw createConflictError("Upload a file before you send the proof");
  }
  const { workspaceId } = await loadProject(write.database, projectId);
  const heldReviewers = write
    .database("reviewers")
    .where({ projectId, isHeld: true, removedAt: null });
  const { length: heldCount } = await heldReviewers.clone().select("id");
  await write.rateLimiter.consume(INVITATIONS_PER_WORKSPACE, workspaceId, heldCount);
  await heldReviewers.update({ isHeld: false });
  await sendDueInvitations(write, { projectId });
}

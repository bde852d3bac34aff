import type { ApiClient } from "@cropmark/client/api-client";
import type { Version } from "@cropmark/contract/files/schemas";
import {
  CODE_PATTERN,
  extractCode,
  extractReviewToken,
  waitForMail,
} from "../../dev/scenario/mail.ts";
import { createDecision, type GuestAccess } from "../../dev/scenario/reviewers.ts";
import type { Team } from "../../dev/scenario/team.ts";

interface Decider {
  api: ApiClient;
}

export function approveVersion(decider: Decider, version: Version) {
  return createDecision(decider, version, { kind: "approved" });
}

export function requestChanges(decider: Decider, version: Version) {
  return createDecision(decider, version, { kind: "changes_requested" });
}

/** Invites `email` and returns the token of the mailed link, without opening it. */
export async function inviteByMail({ server, owner }: Team, projectId: string, email: string) {
  const fromIndex = server.sentMail.length;
  await owner.api.call("inviteReviewers", { params: { id: projectId }, body: { emails: [email] } });
  const mail = await waitForMail(server, { to: email, matching: /^Please review/, fromIndex });
  return extractReviewToken(mail);
}

export async function confirmAddress({ server }: Team, { api, email }: GuestAccess) {
  const fromIndex = server.sentMail.length;
  await api.call("requestGuestCode", {});
  const mail = await waitForMail(server, { to: email, matching: CODE_PATTERN, fromIndex });
  return api.call("confirmGuest", { body: { code: extractCode(mail) } });
}

export function listReviewers({ owner }: Team, projectId: string) {
  return owner.api.listAll("listReviewers", { params: { id: projectId } });
}

/** The project's status, and the name of the stage that its card is in. */
export async function getProjectState({ owner, stages }: Team, projectId: string) {
  const project = await owner.api.call("getProject", { params: { id: projectId } });
  const stage = stages.find(({ id }) => "stageId" in project && id === project.stageId);
  return { status: project.status, stage: stage?.name };
}

import type { ApiClient } from "@cropmark/client/api-client";
import type { RouteInput } from "@cropmark/client/route-types";
import { getReviewPath } from "@cropmark/contract/app-paths";
import type { Decision } from "@cropmark/contract/approvals/schemas";
import type { Version } from "@cropmark/contract/files/schemas";
import type { ShareLink } from "@cropmark/contract/sharing/schemas";
import { createNodeClient } from "./client.ts";
import { extractReviewToken, waitForMail } from "./mail.ts";
import { generateEmail, type Team } from "./team.ts";

export interface GuestAccess {
  email: string;
  /** The guest's bearer token. */
  token: string;
  api: ApiClient;
  /** `/review/<link token>`. */
  reviewPath: string;
}

interface GuestDetails {
  name?: string;
  email?: string;
  permission?: "view" | "comment";
}

async function enterWithLink(
  { server }: Team,
  body: { token: string; email: string; name?: string },
): Promise<GuestAccess> {
  const { token } = await createNodeClient(server.url).call("enterAsGuest", { body });
  const api = createNodeClient(server.url, token);
  return { email: body.email, token, api, reviewPath: getReviewPath(body.token) };
}

/** Invites a reviewer by e-mail, and opens the personal link in that mail. */
export async function inviteReviewer(
  team: Team,
  projectId: string,
  { email = generateEmail("reviewer"), name }: Omit<GuestDetails, "permission"> = {},
): Promise<GuestAccess> {
  const fromIndex = team.server.sentMail.length;
  await team.owner.api.call("inviteReviewers", {
    params: { id: projectId },
    body: { emails: [name ? `${name} <${email}>` : email] },
  });
  const mail = await waitForMail(team.server, { to: email, matching: /\/review\//, fromIndex });
  const token = extractReviewToken(mail);
  return enterWithLink(team, { token, email, name });
}

export function createShareLink(
  { owner }: Pick<Team, "owner">,
  projectId: string,
  details: Partial<RouteInput<"createShareLink">["body"]> = {},
): Promise<ShareLink> {
  return owner.api.call("createShareLink", {
    params: { id: projectId },
    body: { permission: "comment", ...details },
  });
}

/** Creates a share link, and enters through it with a typed name and address. */
export async function enterAsGuest(
  team: Team,
  projectId: string,
  {
    name = "Gail Guest",
    email = generateEmail("guest"),
    permission = "comment",
  }: GuestDetails = {},
): Promise<GuestAccess> {
  const { token } = await createShareLink(team, projectId, { permission });
  return enterWithLink(team, { token, email, name });
}

export function createDecision(
  { api }: { api: ApiClient },
  version: Version,
  details: Omit<RouteInput<"createDecision">["body"], "versionId">,
): Promise<Decision> {
  return api.call("createDecision", {
    params: { id: version.projectId },
    body: { ...details, versionId: version.id },
  });
}

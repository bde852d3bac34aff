import { randomUUID } from "node:crypto";
import type { ApiClient } from "@cropmark/client/api-client";
import type { Session } from "@cropmark/contract/accounts/schemas";
import type { AssignableRole, Stage, Workspace } from "@cropmark/contract/workspaces/schemas";
import { createNodeClient } from "./client.ts";
import { CODE_PATTERN, extractCode, waitForMail, type RunningServer } from "./mail.ts";

export interface Account extends Session {
  api: ApiClient;
}

export interface Team {
  server: RunningServer;
  owner: Account;
  workspace: Workspace;
  stages: Stage[];
}

interface AccountDetails {
  displayName?: string;
  email?: string;
  password?: string;
}

export function generateEmail(prefix = "person"): string {
  return `${prefix}-${randomUUID().slice(-12)}@example.com`;
}

export async function signUp(
  server: RunningServer,
  details: AccountDetails = {},
): Promise<Account> {
  const { displayName = "Alex Moreau", email = generateEmail(), password } = details;
  const anonymous = createNodeClient(server.url);
  const fromIndex = server.sentMail.length;
  await anonymous.call("requestSignInCode", { body: { email } });
  const mail = await waitForMail(server, { to: email, matching: CODE_PATTERN, fromIndex });
  const session = await anonymous.call("verifySignInCode", {
    body: { email, code: extractCode(mail), displayName, password },
  });
  return { ...session, api: createNodeClient(server.url, session.token) };
}

/** Signs up an owner and creates their workspace. */
export async function createTeam(
  server: RunningServer,
  {
    workspaceName = "Fieldnote Studio",
    ...ownerDetails
  }: AccountDetails & { workspaceName?: string } = {},
): Promise<Team> {
  const owner = await signUp(server, ownerDetails);
  const workspace = await owner.api.call("createWorkspace", { body: { name: workspaceName } });
  const stages = await owner.api.listAll("listStages", { params: { id: workspace.id } });
  return { server, owner, workspace, stages };
}

export async function addMember(
  { server, owner, workspace }: Team,
  { role, ...details }: AccountDetails & { role?: AssignableRole } = {},
): Promise<Account> {
  const member = await signUp(server, { displayName: "Sam Okafor", ...details });
  const invitation = await owner.api.call("inviteMember", {
    params: { id: workspace.id },
    body: { email: member.user.email, role },
  });
  await member.api.call("acceptMemberInvitation", { params: { id: invitation.id } });
  return member;
}

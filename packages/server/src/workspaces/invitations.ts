import { getInvitationPath } from "@cropmark/contract/app-paths";
import { ApiError, createFieldError } from "@cropmark/contract/http/errors";
import type { MemberInvitation, Workspace } from "@cropmark/contract/workspaces/schemas";
import { requireRow } from "../database/rows.ts";
import { DAY_MS } from "../durations.ts";
import type { ApiRequest } from "../http/api-request.ts";
import { composeMail } from "../mail/layout.ts";
import type { MailMessage } from "../mail/mail-sender.ts";
import { queueMail } from "../mail/queue-mail.ts";
import { linkReviewersToMember } from "../sharing/member-reviewers.ts";
import type { Write } from "../writes/write.ts";
import { INVITATIONS_PER_WORKSPACE } from "./invitation-limit.ts";
import { createInvitationEndedError, getInvitation } from "./invitation-queries.ts";
import { findMemberByEmail, lockWorkspace } from "./workspace-rows.ts";
import { getWorkspace } from "./workspaces.ts";

const LIFETIME_DAYS = 14;

function composeInvitationMail(invitation: MemberInvitation, publicUrl: string): MailMessage {
  const { id, email, inviterName, workspaceName } = invitation;
  return composeMail({
    to: email,
    subject: `${inviterName} invited you to ${workspaceName} on Cropmark`,
    blocks: [
      { type: "heading", text: `Join ${workspaceName}` },
      {
        type: "paragraph",
        text: `${inviterName} invited you to their workspace on Cropmark, where the team reviews and approves its designs.`,
      },
      { type: "button", label: "View invitation", url: publicUrl + getInvitationPath(id) },
      {
        type: "footer",
        text: `This invitation is for ${email} and expires in ${LIFETIME_DAYS} days.`,
      },
    ],
  });
}

/** Inviting an address again renews its invitation, and the link in the earlier mail still works. */
export async function inviteMember(
  write: Write,
  { caller, grant, body: { email, role } }: ApiRequest<"inviteMember">,
): Promise<MemberInvitation> {
  const { database } = write;
  const { workspaceId } = grant;
  await lockWorkspace(write, workspaceId);
  if (await findMemberByEmail(database, { workspaceId, email })) {
    const message = "This person is already a member";
    throw createFieldError({ field: "email", code: "conflict", message });
  }
  await write.rateLimiter.consume(INVITATIONS_PER_WORKSPACE, workspaceId);

  const expiresAt = new Date(Date.now() + LIFETIME_DAYS * DAY_MS).toISOString();
  const { id } = requireRow(
    await database("memberInvitations")
      .insert({ id: write.key, workspaceId, email, role, inviterName: caller.name, expiresAt })
      .onConflict(["workspaceId", "email"])
      .merge(["role", "inviterName", "expiresAt"])
      .returning("id"),
  );
  const invitation = await getInvitation(write, id);
  const mailId = await queueMail(
    write,
    composeInvitationMail(invitation, write.settings.publicUrl),
  );
  await database("memberInvitations").where({ id }).update({ mailId });

  write.recordEvent(grant, { type: "member.invited", payload: { email, role } });
  return { ...invitation, mailState: "queued" };
}

export async function revokeInvitation(
  write: Write,
  { grant, params }: ApiRequest<"revokeMemberInvitation">,
): Promise<void> {
  const { email } = requireRow(
    await write
      .database("memberInvitations")
      .where({ id: params.invitationId, workspaceId: grant.workspaceId })
      .delete()
      .returning("email"),
  );
  write.recordEvent(grant, { type: "member.uninvited", payload: { email } });
}

/** The link alone admits nobody: the caller's proven address must be the invited one. */
export async function acceptInvitation(
  write: Write,
  { caller, params }: ApiRequest<"acceptMemberInvitation">,
): Promise<Workspace> {
  const { database } = write;
  const { id, workspaceId, email } = await getInvitation(write, params.id);
  if (email !== caller.email) {
    const message = "This invitation is for another e-mail address";
    throw new ApiError({ code: "forbidden", message });
  }

  await lockWorkspace(write, workspaceId);
  const [accepted] = await database("memberInvitations").where({ id }).delete().returning("role");
  if (!accepted) throw createInvitationEndedError();
  const membership = { userId: caller.id, role: accepted.role };
  await database("memberships").insert({ ...membership, workspaceId });
  await linkReviewersToMember(database, { workspaceId, userId: caller.id, email });

  write.recordEvent(
    { workspaceId, projectId: null },
    { type: "member.joined", payload: { ...membership, displayName: caller.name } },
  );
  return getWorkspace(write, { workspaceId, callerId: caller.id });
}

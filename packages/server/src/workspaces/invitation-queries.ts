import { ApiError } from "@cropmark/contract/http/errors";
import type { List, ListQuery } from "@cropmark/contract/http/pagination";
import type { MemberInvitation } from "@cropmark/contract/workspaces/schemas";
import type { Knex } from "knex";
import { paginateQuery } from "../database/pagination.ts";
import type { Services } from "../services.ts";

function selectOpenInvitations({ database }: Services): Knex.QueryBuilder {
  return database("memberInvitations")
    .join("workspaces", "workspaces.id", "memberInvitations.workspaceId")
    .leftJoin("outgoingMails", "outgoingMails.id", "memberInvitations.mailId")
    .where("expiresAt", ">", database.fn.now())
    .select("memberInvitations.*", "workspaces.name as workspaceName")
    .select(database.raw("coalesce(outgoing_mails.state, 'sent') as mail_state"));
}

export async function hasOpenInvitation(services: Services, email: string): Promise<boolean> {
  return (await selectOpenInvitations(services).where({ email }).first()) !== undefined;
}

export function createInvitationEndedError(): ApiError {
  return new ApiError({ code: "link_inactive", message: "This invitation is no longer active" });
}

export async function getInvitation(services: Services, id: string): Promise<MemberInvitation> {
  const invitation = await selectOpenInvitations(services)
    .where("memberInvitations.id", id)
    .first();
  if (!invitation) throw createInvitationEndedError();
  return invitation;
}

export function listInvitations(
  services: Services,
  filter: { workspaceId: string } | { email: string },
  query: ListQuery,
): Promise<List<MemberInvitation>> {
  const invitations = selectOpenInvitations(services).where(filter);
  return paginateQuery(invitations, { ...query, orderBy: ["email", "workspaceId"] });
}

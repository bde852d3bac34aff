import type { MemberRole } from "@cropmark/contract/access/permissions";
import {
  createConflictError,
  createFieldError,
  createForbiddenError,
} from "@cropmark/contract/http/errors";
import type { List } from "@cropmark/contract/http/pagination";
import type { Membership } from "@cropmark/contract/workspaces/schemas";
import type { Knex } from "knex";
import { getAvatarUrl } from "../accounts/profile.ts";
import { paginateQuery } from "../database/pagination.ts";
import { requireRow } from "../database/rows.ts";
import type { ApiRequest } from "../http/api-request.ts";
import type { Services } from "../services.ts";
import { revokePersonalLinks } from "../sharing/member-reviewers.ts";
import type { Write } from "../writes/write.ts";
import { lockWorkspace } from "./workspace-rows.ts";

type MemberRow = Omit<Membership, "avatarUrl"> & { avatarId: string | null };

type MemberKey = Pick<Membership, "workspaceId" | "userId">;

function selectMembers({ database }: Services, filter: Partial<MemberKey>): Knex.QueryBuilder {
  return database("memberships")
    .join("users", "users.id", "memberships.userId")
    .where(filter)
    .select("memberships.*", "email", "displayName", "avatarId");
}

function toMembership(services: Services, { avatarId, ...member }: MemberRow): Membership {
  return { ...member, avatarUrl: getAvatarUrl(services, avatarId) };
}

export async function listMembers(
  services: Services,
  { params, query }: ApiRequest<"listMembers">,
): Promise<List<Membership>> {
  const members = selectMembers(services, { workspaceId: params.id });
  const page = await paginateQuery<MemberRow>(members, {
    ...query,
    orderBy: ["joinedAt", "userId"],
  });
  return { ...page, items: page.items.map((row) => toMembership(services, row)) };
}

async function lockMember(write: Write, key: MemberKey): Promise<Membership> {
  await lockWorkspace(write, key.workspaceId);
  return toMembership(write, requireRow<MemberRow>(await selectMembers(write, key)));
}

function assertNotOwner({ role }: Membership): void {
  if (role !== "owner") return;
  throw createConflictError("The owner must transfer ownership to another member first");
}

async function setRole(write: Write, member: Membership, role: MemberRole): Promise<void> {
  const { workspaceId, userId, displayName, role: previousRole } = member;
  if (role === previousRole) return;
  await write.database("memberships").where({ workspaceId, userId }).update({ role });
  write.recordEvent(
    { workspaceId, projectId: null },
    { type: "member.updated", payload: { userId, displayName, role, previousRole } },
  );
}

export async function changeMemberRole(
  write: Write,
  { params, body: { role } }: ApiRequest<"changeMemberRole">,
): Promise<Membership> {
  const member = await lockMember(write, { workspaceId: params.id, userId: params.userId });
  assertNotOwner(member);
  await setRole(write, member, role);
  return { ...member, role };
}

export async function removeMember(write: Write, key: MemberKey): Promise<void> {
  const member = await lockMember(write, key);
  assertNotOwner(member);
  await write.database("memberships").where(key).delete();
  await revokePersonalLinks(write.database, member);
  write.recordEvent(
    { workspaceId: key.workspaceId, projectId: null },
    { type: "member.removed", payload: { userId: key.userId, displayName: member.displayName } },
  );
}

export async function transferOwnership(
  write: Write,
  { caller, grant: { workspaceId }, body: { userId } }: ApiRequest<"transferOwnership">,
): Promise<void> {
  const owner = await lockMember(write, { workspaceId, userId: caller.id });
  // A concurrent transfer may have committed between authorisation and the lock.
  if (owner.role !== "owner") throw createForbiddenError();
  if (userId === owner.userId) {
    throw createFieldError({ field: "userId", message: "You already own this workspace" });
  }

  await setRole(write, await lockMember(write, { workspaceId, userId }), "owner");
  await setRole(write, owner, "admin");
  await write.database("workspaces").where({ id: workspaceId }).update({ ownerId: userId });
}

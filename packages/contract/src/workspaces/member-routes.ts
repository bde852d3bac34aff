import { z } from "zod";
import { idParamsSchema, idSchema } from "../http/fields.ts";
import { createListSchema, listQuerySchema } from "../http/pagination.ts";
import { defineRoute } from "../http/route.ts";
import {
  assignableRoleSchema,
  memberInvitationInputSchema,
  memberInvitationSchema,
  membershipSchema,
  workspaceSchema,
} from "./schemas.ts";

const memberParamsSchema = idParamsSchema.extend({ userId: idSchema });

export const memberRoutes = {
  listMembers: defineRoute({
    method: "GET",
    path: "/workspaces/:id/members",
    summary: "List a workspace's members",
    access: { resource: "workspace", permission: "team.read" },
    params: idParamsSchema,
    query: listQuerySchema,
    response: createListSchema(membershipSchema),
  }),
  changeMemberRole: defineRoute({
    method: "PATCH",
    path: "/workspaces/:id/members/:userId",
    summary: "Change a member's role",
    access: { resource: "workspace", permission: "workspace.manage" },
    params: memberParamsSchema,
    body: z.object({ role: assignableRoleSchema }),
    response: membershipSchema,
  }),
  removeMember: defineRoute({
    method: "DELETE",
    path: "/workspaces/:id/members/:userId",
    summary: "Remove a member",
    access: { resource: "workspace", permission: "workspace.manage" },
    params: memberParamsSchema,
  }),
  leaveWorkspace: defineRoute({
    method: "POST",
    path: "/workspaces/:id/leave",
    summary: "Leave a workspace",
    access: { resource: "workspace", permission: "member.self" },
    params: idParamsSchema,
  }),
  transferOwnership: defineRoute({
    method: "PUT",
    path: "/workspaces/:id/owner",
    summary: "Make another member the owner, and the present owner an admin",
    access: { resource: "workspace", permission: "workspace.own" },
    params: idParamsSchema,
    body: z.object({ userId: idSchema }),
  }),
  inviteMember: defineRoute({
    method: "POST",
    path: "/workspaces/:id/invitations",
    summary: "Invite a person to the workspace by e-mail, or send their invitation again",
    access: { resource: "workspace", permission: "workspace.manage" },
    params: idParamsSchema,
    body: memberInvitationInputSchema,
    response: memberInvitationSchema,
    status: 201,
  }),
  listMemberInvitations: defineRoute({
    method: "GET",
    path: "/workspaces/:id/invitations",
    summary: "List a workspace's open invitations",
    access: { resource: "workspace", permission: "workspace.manage" },
    params: idParamsSchema,
    query: listQuerySchema,
    response: createListSchema(memberInvitationSchema),
  }),
  revokeMemberInvitation: defineRoute({
    method: "DELETE",
    path: "/workspaces/:id/invitations/:invitationId",
    summary: "Revoke an invitation",
    access: { resource: "workspace", permission: "workspace.manage" },
    params: idParamsSchema.extend({ invitationId: idSchema }),
  }),
  listOwnInvitations: defineRoute({
    method: "GET",
    path: "/me/invitations",
    summary: "List the open invitations to your address",
    access: "account",
    query: listQuerySchema,
    response: createListSchema(memberInvitationSchema),
  }),
  getMemberInvitation: defineRoute({
    method: "GET",
    path: "/invitations/:id",
    summary: "Get the invitation that a mailed link names",
    access: "public",
    params: idParamsSchema,
    response: memberInvitationSchema,
  }),
  acceptMemberInvitation: defineRoute({
    method: "POST",
    path: "/invitations/:id/accept",
    summary: "Join a workspace that invited your address",
    access: "account",
    params: idParamsSchema,
    response: workspaceSchema,
  }),
};

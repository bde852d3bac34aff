import type { Feature } from "../feature.ts";
import { handleRead, handleWrite } from "../http/handlers.ts";
import { deleteStage } from "./delete-stage.ts";
import { getInvitation, listInvitations } from "./invitation-queries.ts";
import { acceptInvitation, inviteMember, revokeInvitation } from "./invitations.ts";
import { changeMemberRole, listMembers, removeMember, transferOwnership } from "./members.ts";
import { createStage, listStages, updateStage } from "./stages.ts";
import { createWorkspace, getWorkspace, listWorkspaces, updateWorkspace } from "./workspaces.ts";

export const workspacesFeature: Feature = {
  routes: [
    handleWrite("createWorkspace", createWorkspace),
    handleRead("listWorkspaces", listWorkspaces),
    handleRead("getWorkspace", (services, { caller, params }) =>
      getWorkspace(services, { workspaceId: params.id, callerId: caller.id }),
    ),
    handleWrite("updateWorkspace", updateWorkspace),

    handleRead("listStages", listStages),
    handleWrite("createStage", createStage),
    handleWrite("updateStage", updateStage),
    handleWrite("deleteStage", deleteStage),

    handleRead("listMembers", listMembers),
    handleWrite("changeMemberRole", changeMemberRole),
    handleWrite("removeMember", (write, { params }) =>
      removeMember(write, { workspaceId: params.id, userId: params.userId }),
    ),
    handleWrite("leaveWorkspace", (write, { caller, params }) =>
      removeMember(write, { workspaceId: params.id, userId: caller.id }),
    ),
    handleWrite("transferOwnership", transferOwnership),

    handleWrite("inviteMember", inviteMember),
    handleRead("listMemberInvitations", (services, { params, query }) =>
      listInvitations(services, { workspaceId: params.id }, query),
    ),
    handleWrite("revokeMemberInvitation", revokeInvitation),
    handleRead("listOwnInvitations", (services, { caller, query }) =>
      listInvitations(services, { email: caller.email }, query),
    ),
    handleRead("getMemberInvitation", (services, { params }) => getInvitation(services, params.id)),
    handleWrite("acceptMemberInvitation", acceptInvitation),
  ],
};

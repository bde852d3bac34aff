import { describe, expect, test } from "vitest";
import { createNodeClient } from "../../../../dev/scenario/client.ts";
import { extractLink, waitForMail } from "../../../../dev/scenario/mail.ts";
import { addMember, createTeam, generateEmail, signUp } from "../../../../dev/scenario/team.ts";
import { setUpTestServer } from "../../../../test/support/test-server.ts";

const server = await setUpTestServer();

async function createTeamWithEachRole() {
  const team = await createTeam(server);
  const admin = await addMember(team, { displayName: "Ada", role: "admin" });
  const member = await addMember(team, { displayName: "Sam" });
  return { ...team, admin, member, params: { id: team.workspace.id } };
}

async function listRoles({ api }, params) {
  const members = await api.listAll("listMembers", { params });
  return Object.fromEntries(members.map(({ displayName, role }) => [displayName, role]));
}

describe("roles", () => {
  test("a member cannot change the workspace, its stages or its members", async () => {
    const { member, admin, params, stages } = await createTeamWithEachRole();
    const adminParams = { ...params, userId: admin.user.id };
    const stageParams = { id: stages[0].id };

    const results = await Promise.allSettled([
      member.api.call("updateWorkspace", { params, body: { name: "Renamed" } }),
      member.api.call("createStage", { params, body: { name: "Print" } }),
      member.api.call("updateStage", { params: stageParams, body: { name: "Print" } }),
      member.api.call("deleteStage", { params: stageParams }),
      member.api.call("inviteMember", { params, body: { email: generateEmail() } }),
      member.api.call("changeMemberRole", { params: adminParams, body: { role: "member" } }),
      member.api.call("removeMember", { params: adminParams }),
    ]);

    expect(results.map((result) => result.reason?.status)).toEqual(Array(7).fill(403));
  });

  test("an admin changes a member's role", async () => {
    const { admin, member, params } = await createTeamWithEachRole();

    await admin.api.call("changeMemberRole", {
      params: { ...params, userId: member.user.id },
      body: { role: "admin" },
    });

    expect(await listRoles(member, params)).toMatchObject({ Sam: "admin" });
  });

  test("the owner cannot leave, be removed or be demoted", async () => {
    const { owner, admin, params } = await createTeamWithEachRole();
    const ownerParams = { ...params, userId: owner.user.id };

    const results = await Promise.allSettled([
      owner.api.call("leaveWorkspace", { params }),
      admin.api.call("removeMember", { params: ownerParams }),
      admin.api.call("changeMemberRole", { params: ownerParams, body: { role: "member" } }),
    ]);

    expect(results.map((result) => result.reason?.status)).toEqual([409, 409, 409]);
  });

  test("an owner can leave after transferring ownership", async () => {
    const { owner, member, params } = await createTeamWithEachRole();

    await owner.api.call("transferOwnership", { params, body: { userId: member.user.id } });
    await owner.api.call("leaveWorkspace", { params });

    expect(await listRoles(member, params)).toEqual({ Ada: "admin", Sam: "owner" });
    expect(await member.api.call("getWorkspace", { params })).toMatchObject({
      ownerId: member.user.id,
      role: "owner",
    });
  });

  test("concurrent transfers leave one owner", async () => {
    const { owner, admin, member, params } = await createTeamWithEachRole();

    await Promise.allSettled(
      [admin, member].map(({ user }) =>
        owner.api.call("transferOwnership", { params, body: { userId: user.id } }),
      ),
    );

    const roles = Object.values(await listRoles(owner, params));
    expect(roles.filter((role) => role === "owner")).toHaveLength(1);
  });

  test("a removed member loses access at once", async () => {
    const { admin, member, params } = await createTeamWithEachRole();

    await admin.api.call("removeMember", { params: { ...params, userId: member.user.id } });

    await expect(member.api.call("listStages", { params })).rejects.toMatchObject({ status: 404 });
    expect(await member.api.listAll("listWorkspaces", {})).toEqual([]);
  });
});

async function inviteNewUser() {
  const { owner, workspace } = await createTeam(server);
  const invitee = await signUp(server, { displayName: "Sam" });
  const params = { id: workspace.id };
  await owner.api.call("inviteMember", { params, body: { email: invitee.user.email } });
  const mail = await waitForMail(server, { to: invitee.user.email, matching: /invited you/ });
  const invitationId = extractLink(mail).replace(`${server.url}/invitations/`, "");
  const accept = ({ api }) => api.call("acceptMemberInvitation", { params: { id: invitationId } });
  return { owner, invitee, params, invitationId, accept };
}

describe("invitations", () => {
  test("opening the mailed link shows the invitation without using it", async () => {
    const { invitee, invitationId } = await inviteNewUser();

    const invitation = await createNodeClient(server.url).call("getMemberInvitation", {
      params: { id: invitationId },
    });

    expect(invitation).toMatchObject({
      workspaceName: "Fieldnote Studio",
      inviterName: "Alex Moreau",
    });
    expect(await invitee.api.listAll("listOwnInvitations", {})).toMatchObject([
      { id: invitationId },
    ]);
  });

  test("another account cannot use a forwarded invitation", async () => {
    const { accept } = await inviteNewUser();

    await expect(accept(await signUp(server))).rejects.toMatchObject({ status: 403 });
  });

  test("an invitation cannot be used again after leaving", async () => {
    const { invitee, params, accept } = await inviteNewUser();
    await accept(invitee);
    await invitee.api.call("leaveWorkspace", { params });

    await expect(accept(invitee)).rejects.toMatchObject({ status: 410 });
  });

  test("a revoked invitation is inactive", async () => {
    const { owner, invitee, params, invitationId, accept } = await inviteNewUser();

    await owner.api.call("revokeMemberInvitation", { params: { ...params, invitationId } });

    await expect(accept(invitee)).rejects.toMatchObject({ status: 410 });
  });

  test("an expired invitation is inactive", async () => {
    const { invitee, invitationId, accept } = await inviteNewUser();

    await server.services
      .database("memberInvitations")
      .where({ id: invitationId })
      .update({ expiresAt: "2000-01-01T00:00:00Z" });

    await expect(accept(invitee)).rejects.toMatchObject({ status: 410 });
  });

  test("inviting again changes the role, and the first link still works", async () => {
    const { owner, invitee, params, accept } = await inviteNewUser();

    await owner.api.call("inviteMember", {
      params,
      body: { email: invitee.user.email, role: "admin" },
    });

    await expect(accept(invitee)).resolves.toMatchObject({ id: params.id, role: "admin" });
  });

  test("a member cannot be invited", async () => {
    const { owner, workspace } = await createTeam(server);

    const invite = owner.api.call("inviteMember", {
      params: { id: workspace.id },
      body: { email: owner.user.email },
    });

    await expect(invite).rejects.toMatchObject({
      fields: { email: "This person is already a member" },
    });
  });
});

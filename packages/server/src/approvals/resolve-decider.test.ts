import { describe, expect, test } from "vitest";
import { createNodeClient } from "../../../../dev/scenario/client.ts";
import { createProof } from "../../../../dev/scenario/proofs.ts";
import { enterAsGuest, inviteReviewer } from "../../../../dev/scenario/reviewers.ts";
import { addMember, createTeam, generateEmail } from "../../../../dev/scenario/team.ts";
import {
  approveVersion,
  confirmAddress,
  getProjectState,
  inviteByMail,
  listReviewers,
  requestChanges,
} from "../../../../test/support/reviews.ts";
import { setUpTestServer } from "../../../../test/support/test-server.ts";

const CODE_REQUIRED = { status: 403, code: "confirmation_required" };

const server = await setUpTestServer();
const team = await createTeam(server);

async function createProofWithGuest(email = generateEmail(), owningTeam = team) {
  const { project, version } = await createProof(owningTeam);
  return { project, version, guest: await enterAsGuest(owningTeam, project.id, { email }) };
}

test("a guest becomes an unconfirmed reviewer by deciding", async () => {
  const { project, version, guest } = await createProofWithGuest();
  await requestChanges(guest, version);
  await approveVersion(guest, version);

  expect(await listReviewers(team, project.id)).toMatchObject([
    {
      email: guest.email,
      invitedAt: null,
      isRequired: true,
      isConfirmed: false,
      state: "approved",
    },
  ]);
});

describe("a guest must confirm a code before deciding", () => {
  test("when they typed a member's address", async () => {
    const { version, guest } = await createProofWithGuest(team.owner.user.email.toUpperCase());
    await expect(approveVersion(guest, version)).rejects.toMatchObject(CODE_REQUIRED);
  });

  test("when they typed an invited reviewer's address", async () => {
    const { project, version, guest } = await createProofWithGuest();
    await inviteByMail(team, project.id, guest.email);
    await expect(approveVersion(guest, version)).rejects.toMatchObject(CODE_REQUIRED);
  });

  test("when another guest has decided under the same address", async () => {
    const { project, version, guest } = await createProofWithGuest();
    await requestChanges(await enterAsGuest(team, project.id, { email: guest.email }), version);
    await expect(approveVersion(guest, version)).rejects.toMatchObject(CODE_REQUIRED);
  });

  test("when the workspace requires it", async () => {
    const strictTeam = await createTeam(server);
    const params = { id: strictTeam.workspace.id };
    await strictTeam.owner.api.call("updateWorkspace", {
      params,
      body: { requireDecisionCode: true },
    });
    const { version, guest } = await createProofWithGuest(generateEmail(), strictTeam);
    await expect(approveVersion(guest, version)).rejects.toMatchObject(CODE_REQUIRED);
  });

  test("when the address's owner has confirmed on another device", async () => {
    const { project, version, guest } = await createProofWithGuest();
    await requestChanges(guest, version);
    await confirmAddress(team, await enterAsGuest(team, project.id, { email: guest.email }));
    await expect(approveVersion(guest, version)).rejects.toMatchObject(CODE_REQUIRED);
  });

  test("when their address was invited after they first decided", async () => {
    const { project, version, guest } = await createProofWithGuest();
    await requestChanges(guest, version);
    await inviteByMail(team, project.id, guest.email);
    await expect(approveVersion(guest, version)).rejects.toMatchObject(CODE_REQUIRED);
  });
});

test("a confirmed guest decides as the invited reviewer with that address", async () => {
  const { project, version, guest } = await createProofWithGuest();
  await inviteByMail(team, project.id, guest.email);
  await confirmAddress(team, guest);

  expect(await approveVersion(guest, version)).toMatchObject({ confirmation: "code" });
  expect(await listReviewers(team, project.id)).toMatchObject([
    { isConfirmed: true, state: "approved" },
  ]);
});

test("a wrong code confirms nothing", async () => {
  const { version, guest } = await createProofWithGuest(team.owner.user.email);
  await guest.api.call("requestGuestCode", {});

  const confirmation = guest.api.call("confirmGuest", { body: { code: "00000000" } });
  await expect(confirmation).rejects.toMatchObject({ code: "wrong_code" });
  await expect(approveVersion(guest, version)).rejects.toMatchObject(CODE_REQUIRED);
});

test("inviting an address outdates the unconfirmed approval made under it", async () => {
  const { project, version, guest } = await createProofWithGuest();
  await approveVersion(guest, version);
  await inviteReviewer(team, project.id, { email: guest.email });

  expect(await getProjectState(team, project.id)).toMatchObject({ status: "active" });
  const decisions = await team.owner.api.listAll("listDecisions", { params: { id: project.id } });
  expect(decisions).toMatchObject([{ outdatedReason: "unconfirmed" }]);
});

test("a typed address inherits none of its owner's decisions", async () => {
  const { project, version, guest } = await createProofWithGuest();
  await approveVersion(await inviteReviewer(team, project.id, { email: guest.email }), version);

  const summary = await guest.api.call("getDecisionSummary", { params: { id: project.id } });
  expect(summary.ownDecisions).toEqual([]);
});

test("every device that opens a personal link is the same guest", async () => {
  const { project } = await createProof(team);
  const email = generateEmail();
  const token = await inviteByMail(team, project.id, email);
  const anonymous = createNodeClient(server.url);

  const first = await anonymous.call("enterAsGuest", { body: { token } });
  const second = await anonymous.call("enterAsGuest", {
    body: { token, email: "other@example.com" },
  });
  expect(first.guest).toMatchObject({ email, isConfirmed: true });
  expect(second.guest).toEqual(first.guest);
});

describe("an invited member", () => {
  test("decides from their account", async () => {
    const { project, version } = await createProof(team);
    const member = await addMember(team);
    await inviteByMail(team, project.id, member.user.email);

    expect(await approveVersion(member, version)).toMatchObject({ confirmation: "account" });
    expect(await listReviewers(team, project.id)).toMatchObject([
      { userId: member.user.id, state: "approved" },
    ]);
  });

  test("loses their personal link on leaving the workspace, and stays required", async () => {
    const { project, version } = await createProof(team);
    const member = await addMember(team);
    const linkHolder = await inviteReviewer(team, project.id, { email: member.user.email });
    const params = { id: team.workspace.id, userId: member.user.id };
    await team.owner.api.call("removeMember", { params });
    await server.waitForJobs();

    await expect(approveVersion(linkHolder, version)).rejects.toMatchObject({ status: 410 });
    expect(await listReviewers(team, project.id)).toMatchObject([
      { userId: null, isAwaited: true },
    ]);
  });
});

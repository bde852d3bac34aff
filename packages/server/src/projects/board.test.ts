import { beforeEach, describe, expect, test } from "vitest";
import { createProject, createProof, uploadVersion } from "../../../../dev/scenario/proofs.ts";
import { inviteReviewer } from "../../../../dev/scenario/reviewers.ts";
import { type Account, addMember, createTeam, type Team } from "../../../../dev/scenario/team.ts";
import {
  createDecidedProof,
  createProjects,
  listCardNames,
  updateProject,
} from "../../../../test/support/projects.ts";
import { setUpTestServer } from "../../../../test/support/test-server.ts";

const server = await setUpTestServer();
let team: Team;

beforeEach(async () => {
  team = await createTeam(server);
});

async function getFirstCard({ api }: Account = team.owner) {
  const { columns } = await api.call("getBoard", { params: { id: team.workspace.id } });
  return columns.flatMap((column) => column.items)[0];
}

function holdInvitation({ id }) {
  const body = { emails: ["customer@example.com"], hold: true };
  return team.owner.api.call("inviteReviewers", { params: { id }, body });
}

test("a card has held invitations until its proof is sent", async () => {
  const { project } = await createProof(team);
  await holdInvitation(project);
  expect(await getFirstCard()).toMatchObject({ hasHeldInvitations: true });

  await team.owner.api.call("sendHeldInvitations", { params: { id: project.id } });
  expect(await getFirstCard()).toMatchObject({ hasHeldInvitations: false });
});

test("a column's cursor continues after its first page, whatever is added meanwhile", async () => {
  const { api } = team.owner;
  await createProjects(team, ["A", "B", "C", "D"]);
  const board = await api.call("getBoard", {
    params: { id: team.workspace.id },
    query: { limit: 2 },
  });
  const [{ stage, items, nextCursor, cardCount }] = board.columns;
  await createProject(team);

  const page = await api.listPage(
    "listCards",
    { params: { id: stage.id } },
    { cursor: nextCursor },
  );

  expect([...items, ...page.items].map(({ name }) => name)).toEqual(["A", "B", "C", "D"]);
  expect(cardCount).toBe(4);
});

describe("a card", () => {
  test("has no thumbnail without a file", async () => {
    await createProject(team);

    expect(await getFirstCard()).toMatchObject({ thumbnailUrl: null });
  });

  test("shows its first file that is not withdrawn", async () => {
    const { project, version } = await createProof(team);
    const second = await uploadVersion(team.owner, { projectId: project.id });
    await uploadVersion(team.owner, { projectId: project.id });

    await team.owner.api.call("withdrawAsset", { params: { id: version.assetId } });

    expect(await getFirstCard()).toMatchObject({ thumbnailUrl: second.thumbnailUrl });
  });

  test("counts as unread only what others wrote", async () => {
    const member = await addMember(team);
    const { id } = await createProject(team);

    await member.api.call("createComment", { params: { id }, body: { body: "Ready?" } });

    expect(await getFirstCard(team.owner)).toMatchObject({ unreadCount: 1 });
    expect(await getFirstCard(member)).toMatchObject({ unreadCount: 0 });
  });

  test("counts the reviewers who have approved", async () => {
    const { project } = await createDecidedProof(team, "approved");

    await inviteReviewer(team, project.id);

    expect(await getFirstCard()).toMatchObject({
      approvedReviewerCount: 1,
      requiredReviewerCount: 2,
    });
  });
});

describe("filters", () => {
  test("overdueOn keeps open projects that were due before that date", async () => {
    await createProject(team, { name: "Late", dueDate: "2030-02-28" });
    await createProject(team, { name: "Due today", dueDate: "2030-03-01" });
    await createProject(team, { name: "No date" });
    const approved = await createDecidedProof(team, "approved");
    await updateProject(team, approved.project.id, { dueDate: "2030-02-01" });

    expect(await listCardNames(team, { overdueOn: "2030-03-01" })).toEqual([["Late"], [], [], []]);
  });

  test("invitations=held keeps a project until its proof is sent", async () => {
    const { project } = await createProof(team, { name: "Unsent" });
    await createProject(team);
    await holdInvitation(project);
    expect(await listCardNames(team, { invitations: "held" })).toEqual([["Unsent"], [], [], []]);

    await team.owner.api.call("sendHeldInvitations", { params: { id: project.id } });
    expect(await listCardNames(team, { invitations: "held" })).toEqual([[], [], [], []]);
  });

  test("awaitedUserId keeps a project until that member decides", async () => {
    const member = await addMember(team);
    const { project, version } = await createProof(team, { name: "Awaited" });
    await createProject(team);
    const params = { id: project.id };
    const filters = { awaitedUserId: member.user.id };

    await team.owner.api.call("inviteReviewers", { params, body: { emails: [member.user.email] } });
    expect(await listCardNames(team, filters)).toEqual([["Awaited"], [], [], []]);

    const body = { versionId: version.id, kind: "changes_requested" };
    await member.api.call("createDecision", { params, body });
    expect(await listCardNames(team, filters)).toEqual([[], [], [], []]);
  });
});

import { beforeEach, expect, test } from "vitest";
import { createProject } from "../../../../dev/scenario/proofs.ts";
import { enterAsGuest } from "../../../../dev/scenario/reviewers.ts";
import { createTeam, type Team } from "../../../../dev/scenario/team.ts";
import {
  createDecidedProof,
  createProjects,
  listCardNames,
  listEvents,
  updateProject,
} from "../../../../test/support/projects.ts";
import { setUpTestServer } from "../../../../test/support/test-server.ts";

const server = await setUpTestServer();
let team: Team;

beforeEach(async () => {
  team = await createTeam(server);
});

function archiveProject(id: string) {
  return team.owner.api.call("archiveProject", { params: { id } });
}

function restoreProject(id: string) {
  return team.owner.api.call("restoreProject", { params: { id } });
}

test("an archived project is on the board only under the archived filter", async () => {
  const [a] = await createProjects(team, ["A", "B"]);

  await archiveProject(a.id);

  expect(await listCardNames(team)).toEqual([["B"], [], [], []]);
  expect(await listCardNames(team, { status: "archived" })).toEqual([["A"], [], [], []]);
});

test("an archived project is read-only", async () => {
  const { id } = await createProject(team);

  await archiveProject(id);

  await expect(updateProject(team, id, { name: "New" })).rejects.toMatchObject({
    code: "project_archived",
  });
});

test("a guest's link is inactive only while the project is archived", async () => {
  const { id } = await createProject(team);
  const guest = await enterAsGuest(team, id);

  await archiveProject(id);
  await expect(guest.api.call("getProject", { params: { id } })).rejects.toMatchObject({
    status: 410,
  });

  await restoreProject(id);
  expect(await guest.api.call("getProject", { params: { id } })).toMatchObject({ id });
});

test("restoring returns the card to its position", async () => {
  const [, b] = await createProjects(team, ["A", "B", "C"]);
  await archiveProject(b.id);

  await restoreProject(b.id);

  expect(await listCardNames(team)).toEqual([["A", "B", "C"], [], [], []]);
});

test("restoring an approved project records no second approval", async () => {
  const { project } = await createDecidedProof(team, "approved");
  await archiveProject(project.id);

  const restored = await restoreProject(project.id);

  const events = await listEvents(team.owner.api, project.id);
  expect(restored.status).toBe("approved");
  expect(events.filter(({ type }) => type === "project.approved")).toHaveLength(1);
});

test("archiving or restoring a second time changes nothing", async () => {
  const { id } = await createProject(team);

  for (const change of [archiveProject, archiveProject, restoreProject, restoreProject])
    await change(id);

  const events = await listEvents(team.owner.api, id);
  expect(events.map(({ type }) => type)).toEqual([
    "project.created",
    "project.archived",
    "project.restored",
  ]);
});

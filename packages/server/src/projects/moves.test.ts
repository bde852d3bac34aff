import { beforeEach, describe, expect, test } from "vitest";
import { createProject } from "../../../../dev/scenario/proofs.ts";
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

describe("card order", () => {
  test("a moved card lands at the top by default", async () => {
    const [a, b] = await createProjects(team, ["A", "B"]);

    await updateProject(team, a.id, { stageId: team.stages[1].id });
    await updateProject(team, b.id, { stageId: team.stages[1].id });

    expect(await listCardNames(team)).toEqual([[], ["B", "A"], [], []]);
  });

  test.each([
    { afterIndex: 1, expected: ["B", "A", "C"] },
    { afterIndex: 2, expected: ["B", "C", "A"] },
  ])("a card lands below afterProjectId: $expected", async ({ afterIndex, expected }) => {
    const projects = await createProjects(team, ["A", "B", "C"]);

    await updateProject(team, projects[0].id, { afterProjectId: projects[afterIndex].id });

    expect(await listCardNames(team)).toEqual([expected, [], [], []]);
  });

  test("a card lands at the top when afterProjectId has left the stage", async () => {
    const [, b, c] = await createProjects(team, ["A", "B", "C"]);
    await updateProject(team, b.id, { stageId: team.stages[1].id });

    await updateProject(team, c.id, { afterProjectId: b.id });

    expect(await listCardNames(team)).toEqual([["C", "A"], ["B"], [], []]);
  });

  test("one gap can be split more often than a double has bits", async () => {
    const [a, b, c] = await createProjects(team, ["A", "B", "C"]);

    for (let moveIndex = 0; moveIndex < 71; moveIndex++) {
      await updateProject(team, (moveIndex % 2 === 0 ? c : b).id, { afterProjectId: a.id });
    }

    expect(await listCardNames(team)).toEqual([["A", "C", "B"], [], [], []]);
  });
});

test("a move is logged with both stages", async () => {
  const { id } = await createProject(team);

  await updateProject(team, id, { stageId: team.stages[1].id });

  expect((await listEvents(team.owner.api, id)).at(-1)).toMatchObject({
    type: "project.moved",
    payload: { previousStageName: "Initiated", stageName: "Under Review", isManual: true },
  });
});

test("a stage of another workspace is refused", async () => {
  const { id } = await createProject(team);
  const otherTeam = await createTeam(server);

  const move = updateProject(team, id, { stageId: otherTeam.stages[1].id });

  await expect(move).rejects.toMatchObject({
    status: 400,
    fields: { stageId: expect.any(String) },
  });
});

describe("the final stage", () => {
  test("moving into it approves nothing", async () => {
    const { id } = await createProject(team);

    const project = await updateProject(team, id, { stageId: team.stages[3].id });

    expect(project.status).toBe("active");
  });

  test("moving an approved project out reopens it in the chosen stage", async () => {
    const { project } = await createDecidedProof(team, "approved");
    const stageId = team.stages[2].id;

    const moved = await updateProject(team, project.id, { stageId });

    expect(moved).toMatchObject({ status: "active", stageId, approvedReviewerCount: 0 });
  });

  test("moving a project with requested changes out reopens it", async () => {
    const { project } = await createDecidedProof(team, "changes_requested");
    await updateProject(team, project.id, { stageId: team.stages[3].id });

    const moved = await updateProject(team, project.id, { stageId: team.stages[0].id });

    expect(moved.status).toBe("active");
  });

  test("moving an active project out does not reopen it", async () => {
    const { id } = await createProject(team);
    await updateProject(team, id, { stageId: team.stages[3].id });

    await updateProject(team, id, { stageId: team.stages[0].id });

    const events = await listEvents(team.owner.api, id);
    expect(events.map(({ type }) => type)).not.toContain("project.reopened");
  });

  test("allowReopen: false keeps an approval that the caller has not seen", async () => {
    const { project } = await createDecidedProof(team, "approved");

    const move = updateProject(team, project.id, {
      stageId: team.stages[1].id,
      allowReopen: false,
    });

    await expect(move).rejects.toMatchObject({ status: 409 });
    expect(await listCardNames(team, { status: "approved" })).toEqual([
      [],
      [],
      [],
      ["Spring label"],
    ]);
  });
});

test("a move between other stages keeps the status", async () => {
  const { project } = await createDecidedProof(team, "changes_requested");

  const moved = await updateProject(team, project.id, { stageId: team.stages[2].id });

  expect(moved.status).toBe("changes_requested");
});

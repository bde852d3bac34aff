import fc from "fast-check";
import { expect, test } from "vitest";
import { createProject } from "../../../../dev/scenario/proofs.ts";
import { createTeam } from "../../../../dev/scenario/team.ts";
import { setUpTestServer } from "../../../../test/support/test-server.ts";

const server = await setUpTestServer();

function listStages({ owner, workspace }) {
  return owner.api.listAll("listStages", { params: { id: workspace.id } });
}

function createStage({ owner, workspace }, name = "Print") {
  return owner.api.call("createStage", { params: { id: workspace.id }, body: { name } });
}

function updateStage({ owner }, { id }, body) {
  return owner.api.call("updateStage", { params: { id }, body });
}

function deleteStage({ owner }, { id }, target?) {
  return owner.api.call("deleteStage", { params: { id }, query: { targetStageId: target?.id } });
}

test("a new workspace has the four default stages, and the last is final", async () => {
  const { stages } = await createTeam(server);

  expect(stages).toMatchObject([
    { name: "Initiated", position: 0, isFinal: false },
    { name: "Under Review", position: 1, isFinal: false },
    { name: "Client Feedback", position: 2, isFinal: false },
    { name: "Approved", position: 3, isFinal: true },
  ]);
});

test("a stage can be renamed, moved and made final", async () => {
  const team = await createTeam(server);

  await updateStage(team, await createStage(team), { name: "Legal", position: 1, isFinal: true });

  expect((await listStages(team)).map(({ name, isFinal }) => [name, isFinal])).toEqual([
    ["Initiated", false],
    ["Legal", true],
    ["Under Review", false],
    ["Client Feedback", false],
    ["Approved", false],
  ]);
});

test("the thirty-first stage is refused", async () => {
  const team = await createTeam(server);
  await Promise.all(Array.from({ length: 26 }, () => createStage(team)));

  await expect(createStage(team)).rejects.toMatchObject({
    message: "A workspace can have at most 30 stages",
  });
});

test("the final stage cannot be deleted", async () => {
  const team = await createTeam(server);

  await expect(deleteStage(team, team.stages[3], team.stages[0])).rejects.toMatchObject({
    code: "conflict",
  });
});

test("deleting a stage that holds a project needs a target", async () => {
  const team = await createTeam(server);
  await createProject(team);

  await expect(deleteStage(team, team.stages[0])).rejects.toMatchObject({
    status: 409,
    code: "target_stage_required",
  });
});

test("the target must be another stage of the same workspace", async () => {
  const [team, otherTeam] = await Promise.all([createTeam(server), createTeam(server)]);
  await createProject(team);

  for (const target of [team.stages[0], otherTeam.stages[1]]) {
    await expect(deleteStage(team, team.stages[0], target)).rejects.toMatchObject({ status: 400 });
  }
});

test("deleting a stage moves its projects, archived ones too, and changes no status", async () => {
  const team = await createTeam(server);
  const { api } = team.owner;
  const projects = [await createProject(team), await createProject(team)];
  await api.call("archiveProject", { params: { id: projects[1].id } });

  await deleteStage(team, team.stages[0], team.stages[3]);

  expect(
    await Promise.all(projects.map(({ id }) => api.call("getProject", { params: { id } }))),
  ).toMatchObject([
    { stageId: team.stages[3].id, status: "active" },
    { stageId: team.stages[3].id, status: "archived" },
  ]);
});

test("a project's history shows the move that a deleted stage caused", async () => {
  const team = await createTeam(server);
  const { id } = await createProject(team);

  await deleteStage(team, team.stages[0], team.stages[1]);

  const [latestEvent] = await team.owner.api.listAll("listActivity", { params: { id } });
  expect(latestEvent).toMatchObject({
    type: "project.moved",
    actorId: team.owner.user.id,
    payload: { name: "Spring label", previousStageName: "Initiated", stageName: "Under Review" },
  });
});

test("concurrent edits leave consecutive positions and exactly one final stage", async () => {
  const team = await createTeam(server);
  const edits = {
    create: () => createStage(team),
    move: (stage, position) => updateStage(team, stage, { position }),
    markFinal: (stage) => updateStage(team, stage, { isFinal: true }),
    delete: (stage) => deleteStage(team, stage),
  };
  const editArbitrary = fc.record({
    kind: fc.constantFrom(...Object.keys(edits)),
    index: fc.nat(),
    position: fc.nat(8),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(editArbitrary, { minLength: 2, maxLength: 6 }), async (batch) => {
      const initialStages = await listStages(team);
      const results = await Promise.allSettled(
        batch.map(({ kind, index, position }) =>
          edits[kind](initialStages[index % initialStages.length], position),
        ),
      );

      const stages = await listStages(team);
      expect(results.filter(({ reason }) => reason?.status >= 500)).toEqual([]);
      expect(stages.map(({ position }) => position)).toEqual([...stages.keys()]);
      expect(stages.filter(({ isFinal }) => isFinal)).toHaveLength(1);
    }),
    { numRuns: 20 },
  );
});

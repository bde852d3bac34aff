import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { createProject } from "../../../../../dev/scenario/proofs.ts";
import { createTeam, type Team } from "../../../../../dev/scenario/team.ts";
import { startIntegrationServer } from "../../../../../test/support/integration-server.ts";

const server = await startIntegrationServer();

async function readProjectNames({ owner, workspace }: Team) {
  const events = await owner.api.listAll("listWorkspaceEvents", {
    params: workspace,
    query: { limit: 1 },
  });
  return events.map(({ payload }) => payload.name);
}

test("the feed holds back events until every earlier transaction has ended", async () => {
  const team = await createTeam(server);
  const { id: projectId, workspaceId } = await createProject(team, { name: "First" });
  await expect.poll(() => readProjectNames(team)).toEqual(["First"]);

  await server.services.database.transaction(async (slowTransaction) => {
    await slowTransaction("activityEvents").insert({
      id: randomUUID(),
      workspaceId,
      projectId,
      actor: "Cropmark",
      actorKind: "system",
      type: "project.restored",
      audience: "team",
      payload: { name: "Slow" },
    });
    await createProject(team, { name: "Fast" });
    expect(await readProjectNames(team)).toEqual(["First"]);
  });

  await expect.poll(() => readProjectNames(team)).toEqual(["First", "Slow", "Fast"]);
});

test("an unknown cursor is refused instead of restarting the feed", async () => {
  const { owner, workspace } = await createTeam(server);
  const reading = owner.api.call("listWorkspaceEvents", {
    params: workspace,
    query: { cursor: randomUUID() },
  });

  await expect(reading).rejects.toMatchObject({ status: 400 });
});

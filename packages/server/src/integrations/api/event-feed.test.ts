import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { createProject } from "../../../../../dev/scenario/proofs.ts";
import { createTeam, type Team } from "../../../../../dev/scenario/team.ts";
import { STAND_IN_ENVIRONMENT } from "../../../../../test/support/stand-ins/http-stand-in.ts";
import { setUpTestServer } from "../../../../../test/support/test-server.ts";
import { resetRestoredTransactionIds } from "../../database/restored-events.ts";

const server = await setUpTestServer({ environment: STAND_IN_ENVIRONMENT });

async function readProjectNames({ owner, workspace }: Team) {
  const events = await owner.api.listAll("listWorkspaceEvents", {
    params: workspace,
    query: { limit: 1 },
  });
  return events.map(({ payload }) => payload.name);
}

function createEventRow({ workspace }: Team, name: string) {
  const ids = { id: randomUUID(), workspaceId: workspace.id, projectId: randomUUID() };
  return {
    ...ids,
    actor: "Cropmark",
    actorKind: "system",
    type: "project.created",
    audience: "team",
    payload: { name },
  };
}

test("the feed holds back events until every earlier transaction has ended", async () => {
  const team = await createTeam(server);
  await createProject(team, { name: "First" });
  await expect.poll(() => readProjectNames(team)).toEqual(["First"]);

  await server.services.database.transaction(async (slowTransaction) => {
    await slowTransaction("activityEvents").insert(createEventRow(team, "Slow"));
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

test("events restored from another cluster come before new ones", async () => {
  const team = await createTeam(server);
  const { database } = server.services;
  await database("activityEvents").insert({
    ...createEventRow(team, "Restored"),
    transactionId: String(2 ** 50),
  });

  await resetRestoredTransactionIds(database);
  await createProject(team, { name: "New" });

  await expect.poll(() => readProjectNames(team)).toEqual(["Restored", "New"]);
});

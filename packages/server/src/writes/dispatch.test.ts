import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { setUpTestServer } from "../../../../test/support/test-server.ts";
import { dispatchPendingEvents } from "./dispatch.ts";
import { dispatchEventsJob } from "./jobs.ts";
import { runJobWrite } from "./run-write.ts";

const server = await setUpTestServer({ environment: { ROLE: "api" } });

// Without a worker, events stay pending until a test dispatches them.

async function recordEvents(eventCount) {
  const names = Array.from({ length: eventCount }, (_, index) => `Project ${index}`);
  const scope = { workspaceId: randomUUID(), projectId: randomUUID() };
  await runJobWrite(server.services, async (write) => {
    for (const name of names)
      write.recordEvent(scope, { type: "project.created", payload: { name } });
  });
  return names;
}

async function collectDispatchedNames() {
  const names = [];
  await dispatchPendingEvents(server.services, [
    async (_write, events) => void names.push(...events.map((event) => event.payload.name)),
  ]);
  return names;
}

test("a backlog of several batches is dispatched in order", async () => {
  const names = await recordEvents(1_200);
  expect(await collectDispatchedNames()).toEqual(names);
});

test("concurrent dispatches deliver each event once", async () => {
  const names = await recordEvents(1_200);
  const results = await Promise.all([1, 2, 3].map(collectDispatchedNames));
  expect(results.flat().toSorted()).toEqual(names.toSorted());
});

test("a failed batch becomes one job per event", async () => {
  await recordEvents(3);
  await dispatchPendingEvents(server.services, [
    () => Promise.reject(new Error("subscriber failed")),
  ]);

  const jobs = server.services.database("graphile_worker.jobs");
  expect(await jobs.where({ taskIdentifier: dispatchEventsJob.name })).toHaveLength(3);
  expect(await collectDispatchedNames()).toEqual([]);
});

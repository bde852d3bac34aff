import { expect, onTestFinished, test } from "vitest";
import { createProject } from "../../../dev/scenario/proofs.ts";
import { createTeam } from "../../../dev/scenario/team.ts";
import { setUpTestServer } from "../../../test/support/test-server.ts";
import { createSocketRealtime } from "./socket-realtime.ts";

const server = await setUpTestServer();

function connectToWorkspace({ owner, workspace }, getToken = () => owner.token) {
  const received = { resyncCount: 0, staleBefore: undefined, types: [] };
  const realtime = createSocketRealtime({ serverUrl: server.url, getToken });
  const subscribe = () => realtime.subscribe({ resource: "workspace", id: workspace.id });
  subscribe();
  const disconnect = realtime.connect({
    onMessage: ({ type }) => received.types.push(type),
    onResync(staleBefore) {
      received.resyncCount += 1;
      received.staleBefore = staleBefore;
    },
  });
  onTestFinished(disconnect);
  const waitForResync = (count) => expect.poll(() => received.resyncCount).toBe(count);
  return { received, subscribe, waitForResync };
}

test("a subscription lasts until its last holder releases it", async () => {
  const team = await createTeam(server);
  const { received, subscribe, waitForResync } = connectToWorkspace(team);
  await waitForResync(1);

  const unsubscribe = subscribe();
  unsubscribe();
  await createProject(team);

  await expect.poll(() => received.types).toEqual(["project.created"]);
});

test("a refused token is retried with the renewed one", async () => {
  const team = await createTeam(server);
  const tokens = ["cms_expired", team.owner.token];
  const { received, waitForResync } = connectToWorkspace(team, () => tokens.shift());

  await waitForResync(2);
  await createProject(team);

  await expect.poll(() => received.types).toEqual(["project.created"]);
});

test("the first resync covers a change made before the connection", async () => {
  const team = await createTeam(server);
  const requestTime = Date.now();
  await createProject(team);

  const { received, waitForResync } = connectToWorkspace(team);

  await waitForResync(1);
  expect(received.staleBefore).toBeGreaterThanOrEqual(requestTime);
});

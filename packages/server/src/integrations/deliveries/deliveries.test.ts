import { expect, test } from "vitest";
import { createProject } from "../../../../../dev/scenario/proofs.ts";
import { createTeam } from "../../../../../dev/scenario/team.ts";
import {
  connectWebhookReceiver,
  createIntegration,
  getIntegration,
  listDeliveries,
} from "../../../../../test/support/integrations.ts";
import {
  STAND_IN_ENVIRONMENT,
  startHttpStandIn,
} from "../../../../../test/support/stand-ins/http-stand-in.ts";
import { setUpTestServer } from "../../../../../test/support/test-server.ts";
import { getRetryDelayMs } from "./failures.ts";

const server = await setUpTestServer({ environment: STAND_IN_ENVIRONMENT });

test("a failed delivery is retried by itself, with the same id and body", async () => {
  const team = await createTeam(server);
  await using receiver = await connectWebhookReceiver(team);
  receiver.nextReplies.push({ status: 503, headers: { "Retry-After": "0" } });
  await createProject(team);

  await expect
    .poll(() => listDeliveries(team, receiver))
    .toMatchObject([{ state: "succeeded", attemptCount: 2 }]);
  const [first, second] = receiver.requests.map(({ headers, text }) => [
    headers["webhook-id"],
    text,
  ]);
  expect(second).toEqual(first);
});

test("retries follow the Standard Webhooks schedule, then stop", () => {
  const failure = { kind: "temporary", message: "", retryAfterMs: undefined } as const;
  const expectedSeconds = [5, 300, 1800, 7200, 18_000, 36_000, 50_400, 72_000, 86_400];

  for (const [index, seconds] of expectedSeconds.entries()) {
    expect(getRetryDelayMs(failure, index + 1)! / (seconds * 1000)).toBeCloseTo(1.05, 1);
  }
  expect(getRetryDelayMs(failure, expectedSeconds.length + 1)).toBeUndefined();
});

test("a receiver that keeps asking for a short wait is retried ever more slowly", () => {
  const failure = { kind: "temporary", message: "", retryAfterMs: 1000 } as const;

  expect([1, 2, 3].map((attemptCount) => getRetryDelayMs(failure, attemptCount))).toEqual([
    1000, 5000, 300_000,
  ]);
});

test("a redirect is a failure and is not followed", async () => {
  const team = await createTeam(server);
  await using receiver = await connectWebhookReceiver(team);
  receiver.nextReplies.push({
    status: 307,
    headers: { Location: "/elsewhere", "Retry-After": "600" },
  });
  await createProject(team);
  await server.waitForJobs();

  expect(receiver.requests).toHaveLength(1);
  expect(await listDeliveries(team, receiver)).toMatchObject([
    { state: "queued", lastError: expect.stringContaining("307") },
  ]);
});

test("a 410 stops deliveries until an admin retries one", async () => {
  const team = await createTeam(server);
  await using receiver = await connectWebhookReceiver(team);
  receiver.nextReplies.push({ status: 410 });
  for (const name of ["First", "Second"]) {
    await createProject(team, { name });
    await server.waitForJobs();
  }
  const deliveries = await listDeliveries(team, receiver);
  expect(deliveries).toMatchObject([{ state: "failed" }]);

  await team.owner.api.call("retryDelivery", {
    params: { id: receiver.id, deliveryId: deliveries[0]!.id },
  });
  await server.waitForJobs();

  expect(receiver.events).toMatchObject([{ data: { project: { name: "First" } } }]);
  expect(await getIntegration(team, receiver)).toMatchObject({ active: true, lastError: null });
});

test("twenty receivers that never answer do not hold up another", async () => {
  const team = await createTeam(server);
  await using silentHost = await startHttpStandIn(() => new Promise(() => undefined));
  const silent = await Promise.all(
    Array.from({ length: 20 }, () =>
      createIntegration(team, "automation", { url: silentHost.url }),
    ),
  );
  await createProject(team);
  await expect.poll(() => silentHost.requests.length).toBe(20);

  await using receiver = await connectWebhookReceiver(team);
  await createProject(team);

  await expect.poll(() => receiver.events.length).toBe(1);
  expect(await listDeliveries(team, silent[0]!)).toMatchObject([
    { attemptCount: 0 },
    { attemptCount: 0 },
  ]);
});

import { hash } from "node:crypto";
import { webhookEventSchema } from "@cropmark/contract/integrations/webhook-event";
import { expect, test } from "vitest";
import { createProject, createProof, uploadVersion } from "../../../../../dev/scenario/proofs.ts";
import { inviteReviewer } from "../../../../../dev/scenario/reviewers.ts";
import { createTeam } from "../../../../../dev/scenario/team.ts";
import { createPng } from "../../../../../test/support/artwork.ts";
import {
  connectWebhookReceiver,
  createApiKey,
  createIntegration,
  getIntegration,
} from "../../../../../test/support/integrations.ts";
import { approveVersion } from "../../../../../test/support/reviews.ts";
import { STAND_IN_ENVIRONMENT } from "../../../../../test/support/stand-ins/http-stand-in.ts";
import { startWebhookReceiver } from "../../../../../test/support/stand-ins/webhook-receiver.ts";
import { setUpTestServer } from "../../../../../test/support/test-server.ts";

const server = await setUpTestServer({ environment: STAND_IN_ENVIRONMENT });

test("every project event arrives signed, with a working thumbnail and no personal link", async () => {
  const team = await createTeam(server);
  await using receiver = await connectWebhookReceiver(team);
  const { project } = await createProof(team);
  const { reviewPath } = await inviteReviewer(team, project.id);
  await server.waitForJobs();

  const activity = await team.owner.api.listAll("listActivity", { params: project });
  const events = receiver.events.map((event) => webhookEventSchema.parse(event));
  expect(events.map(({ id }) => id).toSorted()).toEqual(activity.map(({ id }) => id).toSorted());
  expect((await fetch(events.at(-1)!.data.thumbnailUrl!)).headers.get("content-type")).toMatch(
    /^image\//,
  );
  expect(JSON.stringify(events)).not.toContain(reviewPath.replace("/review/", ""));
});

test("an approval keeps linking to the approved bytes, and its loss is an event", async () => {
  const team = await createTeam(server);
  await using receiver = await connectWebhookReceiver(team, {
    events: ["project.approved", "project.approval_lost"],
  });
  const { version } = await createProof(team);
  await approveVersion(team.owner, version);
  await server.waitForJobs();
  await uploadVersion(team.owner, {
    ...version,
    file: { name: "next.png", content: await createPng() },
  });
  await server.waitForJobs();

  expect(receiver.events.map(({ type }) => type)).toEqual([
    "project.approved",
    "project.approval_lost",
  ]);
  const download = await fetch(receiver.events[0]!.data.approvedFiles[0]!.downloadUrl);
  expect(hash("sha256", Buffer.from(await download.arrayBuffer()))).toBe(version.sha256);
});

test("each project that a deleted stage held is sent as moved", async () => {
  const team = await createTeam(server);
  await using receiver = await connectWebhookReceiver(team, { events: ["project.moved"] });
  const projects = [await createProject(team), await createProject(team)];

  await team.owner.api.call("deleteStage", {
    params: team.stages[0],
    query: { targetStageId: team.stages[1].id },
  });
  await server.waitForJobs();

  expect(
    receiver.events.map(({ data }) => [data.projectId, data.payload.stageName]).toSorted(),
  ).toEqual(projects.map(({ id }) => [id, "Under Review"]).toSorted());
});

test("a template shapes the body, and a custom header goes with it", async () => {
  const team = await createTeam(server);
  const config = {
    template: '{"job": "{{ data.project.name }}"}',
    headerName: "X-Api-Key",
    headerValue: "k1",
  };
  await using receiver = await connectWebhookReceiver(team, config);
  await createProject(team, { name: '12" sleeve' });
  await server.waitForJobs();

  expect(receiver.events).toEqual([{ job: '12" sleeve' }]);
  expect(receiver.requests[0]?.headers["x-api-key"]).toBe("k1");
});

test("a template that cannot work is refused when it is saved", async () => {
  const creation = createIntegration(await createTeam(server), "automation", {
    url: server.url,
    template: "{ {{ type }} }",
  });

  await expect(creation).rejects.toMatchObject({
    fields: { "config.template": expect.stringContaining("valid JSON") },
  });
});

test("a key's hook gets events in the shape of its samples, until it is unsubscribed", async () => {
  const team = await createTeam(server);
  const key = await createApiKey(team, { access: "read" });
  await using receiver = await startWebhookReceiver();
  const hook = await key.api.call("subscribeHook", {
    body: { url: receiver.url, events: ["project.created"] },
  });
  receiver.trustSecret(hook.secret!);
  await createProject(team);
  await server.waitForJobs();
  const samples = await key.api.call("listHookSamples", { query: { type: "project.created" } });

  await key.api.call("unsubscribeHook", { params: hook });
  await createProject(team);
  await server.waitForJobs();

  expect(receiver.events).toHaveLength(1);
  expect(receiver.events).toEqual(samples.items);
});

test("a key neither sees nor removes another key's hook", async () => {
  const team = await createTeam(server);
  const [key, otherKey] = [await createApiKey(team), await createApiKey(team)];
  const hook = await key.api.call("subscribeHook", { body: { url: server.url } });

  expect(await otherKey.api.listAll("listHooks", {})).toEqual([]);
  await expect(otherKey.api.call("unsubscribeHook", { params: hook })).rejects.toMatchObject({
    status: 404,
  });
});

test("revoking a key revokes its hooks", async () => {
  const team = await createTeam(server);
  const key = await createApiKey(team);
  const hook = await key.api.call("subscribeHook", { body: { url: server.url } });
  await team.owner.api.call("revokeIntegration", { params: key });

  expect(await getIntegration(team, hook)).toBeUndefined();
});

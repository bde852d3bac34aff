import { expect, test } from "vitest";
import { createProject, createProof } from "../../../../../dev/scenario/proofs.ts";
import { createTeam } from "../../../../../dev/scenario/team.ts";
import {
  connectChatChannel,
  createIntegration,
  getIntegration,
  listDeliveries,
} from "../../../../../test/support/integrations.ts";
import { approveVersion } from "../../../../../test/support/reviews.ts";
import { startChatChannel } from "../../../../../test/support/stand-ins/chat-channel.ts";
import { STAND_IN_ENVIRONMENT } from "../../../../../test/support/stand-ins/http-stand-in.ts";
import { setUpTestServer } from "../../../../../test/support/test-server.ts";

const server = await setUpTestServer({ environment: STAND_IN_ENVIRONMENT });

test("by default, progress, comments with their text and approval are posted with a link", async () => {
  const team = await createTeam(server);
  await using channel = await connectChatChannel(team);
  const { project, version } = await createProof(team);
  await team.owner.api.call("createComment", { params: project, body: { body: "Logo too small" } });
  await approveVersion(team.owner, version);
  await server.waitForJobs();

  const expectedTexts = [
    "created the project",
    "uploaded label.png (v1)",
    "Logo too small",
    "approved by Alex Moreau",
  ];
  expect(channel.posts).toEqual(
    expect.arrayContaining(expectedTexts.map((text) => expect.stringContaining(text))),
  );
  expect(
    channel.posts.filter((post) => !post.includes(`${server.url}/projects/${project.id}`)),
  ).toEqual([]);
});

test("the moves that a deleted stage causes are not posted", async () => {
  const team = await createTeam(server);
  await using channel = await connectChatChannel(team, { events: ["project.moved"] });
  await createProject(team);

  await team.owner.api.call("deleteStage", {
    params: team.stages[0],
    query: { targetStageId: team.stages[1].id },
  });
  await server.waitForJobs();

  expect(channel.posts).toEqual([]);
});

test("a channel gets only its chosen events, without their text if it asks", async () => {
  const team = await createTeam(server);
  await using channel = await connectChatChannel(team, {
    events: ["comment.created"],
    includeText: false,
  });
  await team.owner.api.call("createComment", {
    params: await createProject(team),
    body: { body: "Margin" },
  });
  await server.waitForJobs();

  expect(channel.posts).toEqual([expect.stringMatching(/wrote in the discussion(?!.*Margin)/)]);
});

test("Slack gets at most one post a second", async () => {
  const team = await createTeam(server);
  await using channel = await connectChatChannel(team, { service: "slack" });
  await Promise.all([createProject(team), createProject(team)]);
  await server.waitForJobs();

  expect(channel.requests[1]!.receivedAt - channel.requests[0]!.receivedAt).toBeGreaterThanOrEqual(
    999,
  );
});

test.each([
  ["teams", "?api-version=1&sp=%2Ftriggers%2Frun&sig=a-b_c", ""],
  ["discord", "?thread_id=7", "&wait=true"],
] as const)("the query of a %s URL is kept", async (service, query, addition) => {
  const team = await createTeam(server);
  await using channel = await startChatChannel(service);
  const integration = await createIntegration(team, "chat", {
    service,
    url: `${channel.url}/hook${query}`,
  });
  await team.owner.api.call("testIntegration", { params: integration });
  await server.waitForJobs();

  expect(channel.requests.map(({ url }) => url.search)).toEqual([query + addition]);
});

test.each([
  ["slack", { status: 429, headers: { "Retry-After": "600" } }],
  ["discord", { status: 429, json: { retry_after: 600.5 } }],
] as const)("a rate limit from %s holds up the whole channel", async (service, reply) => {
  const team = await createTeam(server);
  await using channel = await connectChatChannel(team, { service });
  channel.nextReplies.push(reply);
  await Promise.all([createProject(team), createProject(team)]);
  await server.waitForJobs();

  const refused = (await listDeliveries(team, channel)).find(({ lastError }) => lastError)!;
  expect(channel.requests).toHaveLength(1);
  expect(Date.parse(refused.nextAttemptAt)).toBeGreaterThanOrEqual(
    channel.requests[0]!.receivedAt + 600_000,
  );
});

test("an archived channel switches the integration off", async () => {
  const team = await createTeam(server);
  await using channel = await connectChatChannel(team, { service: "slack" });
  channel.nextReplies.push({ status: 410, body: "channel_is_archived" });
  await createProject(team);
  await server.waitForJobs();

  expect(await getIntegration(team, channel)).toMatchObject({
    active: false,
    lastError: "The other server answered 410 Gone: channel_is_archived",
  });
});

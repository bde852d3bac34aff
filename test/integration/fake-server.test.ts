// One suite runs against both servers, so that the fake cannot drift from the real one unnoticed.
import { randomUUID } from "node:crypto";
import { createApiClient } from "@cropmark/client/api-client";
import { createSocketRealtime } from "@cropmark/client/socket-realtime";
import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";
import { createNodeClient } from "../../dev/scenario/client.ts";
import { uploadVersion } from "../../dev/scenario/proofs.ts";
import { signUp } from "../../dev/scenario/team.ts";
import { createFakeServer } from "../fake-server/fake-server.ts";
import { FAKE_SERVER_URL } from "../fake-server/records.ts";
import { startTestServer } from "../support/test-server.ts";

const LOGIN = { email: "alex@example.com", password: "a long enough password" };
const ACCOUNT = { ...LOGIN, displayName: "Alex Moreau" };

async function startFakeTarget() {
  const { records, transport, createRealtime } = createFakeServer();
  records.users.insert(ACCOUNT);
  return {
    createApi: (token) =>
      createApiClient({
        serverUrl: FAKE_SERVER_URL,
        transport,
        createId: randomUUID,
        credentials: { getToken: () => token },
      }),
    createRealtime,
  };
}

async function startRealTarget() {
  const server = await startTestServer();
  await signUp(server, ACCOUNT);
  return {
    createApi: (token) => createNodeClient(server.url, token),
    createRealtime: (token) =>
      createSocketRealtime({ serverUrl: server.url, getToken: () => token }),
    stop: server.stop,
  };
}

describe.each([
  ["fake", startFakeTarget],
  ["real", startRealTarget],
])("the %s server", (_name, startTarget) => {
  let target, session, api, stages, params;

  beforeAll(async () => {
    target = await startTarget();
    session = await target.createApi().call("logIn", { body: LOGIN });
    api = target.createApi(session.token);
  });

  beforeEach(async () => {
    const { id } = await api.call("createWorkspace", { body: { name: "Studio" } });
    stages = await api.listAll("listStages", { params: { id } });
    const project = await api.call("createProject", { params: { id }, body: { name: "Label" } });
    params = { id: project.id };
  });

  afterAll(() => target.stop?.());

  async function enterAsGuest(linkOptions) {
    const { token } = await api.call("createShareLink", { params, body: linkOptions });
    return target
      .createApi()
      .call("enterAsGuest", { body: { token, name: "Gail", email: "gail@example.com" } });
  }

  function approveVersion(version) {
    return api.call("createDecision", {
      params,
      body: { versionId: version.id, kind: "approved" },
    });
  }

  test("refuses a wrong password with 401", async () => {
    await expect(
      api.call("logIn", { body: { ...LOGIN, password: "wrong" } }),
    ).rejects.toMatchObject({ status: 401, message: "Wrong e-mail or password" });
  });

  test("puts a new project in the first of four default stages", async () => {
    const { columns } = await api.call("getBoard", { params: { id: stages[0].workspaceId } });
    expect(columns.map(({ stage, items }) => [stage.name, items.length])).toEqual([
      ["Initiated", 1],
      ["Under Review", 0],
      ["Client Feedback", 0],
      ["Approved", 0],
    ]);
  });

  test("names the field of invalid input", async () => {
    await expect(api.call("createComment", { params, body: { body: " " } })).rejects.toMatchObject({
      status: 400,
      fields: { body: "Write a comment" },
    });
  });

  test("applies a repeated write once", async () => {
    const options = { idempotencyKey: randomUUID() };
    await api.call("createComment", { params, body: { body: "Hello" } }, options);
    await api.call("createComment", { params, body: { body: "Hello" } }, options);
    expect(await api.listAll("listDiscussionThreads", { params })).toMatchObject([
      { id: options.idempotencyKey, authorName: "Alex Moreau", isOwn: true },
    ]);
  });

  test("moves an approved project to the final stage", async () => {
    await approveVersion(await uploadVersion({ api }, { projectId: params.id }));
    expect(await api.call("getProject", { params })).toMatchObject({
      status: "approved",
      stageId: stages[3].id,
    });
  });

  test("keeps a project active while an invited reviewer has not decided", async () => {
    const version = await uploadVersion({ api }, { projectId: params.id });
    await api.call("inviteReviewers", { params, body: { emails: ["gail@example.com"] } });
    await approveVersion(version);
    expect(await api.call("getProject", { params })).toMatchObject({ status: "active" });
  });

  test("refuses a decision on a replaced version with 409", async () => {
    const version = await uploadVersion({ api }, { projectId: params.id });
    await uploadVersion({ api }, version);
    await expect(approveVersion(version)).rejects.toMatchObject({ status: 409 });
  });

  test("asks for a target when a deleted stage holds projects", async () => {
    await expect(api.call("deleteStage", { params: { id: stages[0].id } })).rejects.toMatchObject({
      code: "target_stage_required",
    });
  });

  test("refuses a view-only guest's comment with 403", async () => {
    const guestApi = target.createApi((await enterAsGuest({ permission: "view" })).token);
    await expect(
      guestApi.call("createComment", { params, body: { body: "Hello" } }),
    ).rejects.toMatchObject({ status: 403 });
  });

  test("refuses an expired link with 410", async () => {
    await expect(
      enterAsGuest({ permission: "view", expiresAt: "2020-01-01T00:00:00Z" }),
    ).rejects.toMatchObject({ status: 410, message: "This link is no longer active" });
  });

  test("emits a change to a subscriber", async () => {
    const messages = [];
    const realtime = target.createRealtime(session.token);
    const disconnect = realtime.connect({
      onMessage: (message) => messages.push(message),
      onResync() {},
    });
    realtime.subscribe({ resource: "project", id: params.id });
    // A subscription reports no acknowledgement, so the write repeats until one is in effect.
    await expect
      .poll(async () => {
        await api.call("createComment", { params, body: { body: "Hello" } });
        return messages;
      })
      .toContainEqual(expect.objectContaining({ type: "comment.created", projectId: params.id }));
    disconnect();
  });
});

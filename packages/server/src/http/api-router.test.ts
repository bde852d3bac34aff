import { randomUUID } from "node:crypto";
import { once } from "node:events";
import http from "node:http";
import { routes } from "@cropmark/contract/route-table";
import { describe, expect, test } from "vitest";
import { createNodeClient } from "../../../../dev/scenario/client.ts";
import { createProject } from "../../../../dev/scenario/proofs.ts";
import { addMember, createTeam } from "../../../../dev/scenario/team.ts";
import { createApiKey } from "../../../../test/support/integrations.ts";
import { setUpTestServer } from "../../../../test/support/test-server.ts";
import { features } from "../features.ts";

const server = await setUpTestServer();
const team = await createTeam(server);

async function sendRequest(path, init = {}) {
  const response = await fetch(`${server.url}/api/v1${path}`, {
    ...init,
    headers: { Authorization: `Bearer ${team.owner.token}` },
  });
  return { status: response.status, body: await response.json() };
}

function postProject(body) {
  return sendRequest(`/workspaces/${team.workspace.id}/projects`, { method: "POST", body });
}

test("every route in the table has exactly one handler", () => {
  const handlerNames = features
    .flatMap((feature) => feature.routes ?? [])
    .map((handler) => handler.name);
  expect(handlerNames.toSorted()).toEqual(Object.keys(routes).toSorted());
});

test("JSON is read without a JSON Content-Type, and with a byte order mark", async () => {
  expect(await postProject('\uFEFF{"name": " Label "}')).toMatchObject({
    status: 201,
    body: { name: "Label" },
  });
});

test("line breaks and tabs in a name become spaces", async () => {
  const { body } = await postProject(JSON.stringify({ name: "Spring\r\nlabel\tv2\n" }));

  expect(body.name).toBe("Spring label v2");
});

test("a response holds no column that the contract does not declare", async () => {
  expect((await postProject('{"name": "Label"}')).body).not.toHaveProperty("reopenedSequence");
});

test.each([
  ["malformed JSON", "{name", 400, expect.stringMatching(/is not valid JSON: .* at position 1/)],
  [
    "Windows-1252 text",
    Buffer.from('{"name": "Café"}', "latin1"),
    400,
    "Encode the request body as UTF-8",
  ],
  [
    "101 levels of nesting",
    `{"name": "Label", "extra": ${"[".repeat(100)}${"]".repeat(100)}}`,
    400,
    "The request body is nested deeper than the limit of 100 levels",
  ],
  ["a missing field", "{}", 400, "name: Enter a project name"],
  [
    "a NUL character",
    String.raw`{"name": "a\u0000"}`,
    400,
    "name: This text contains a character that can’t be saved",
  ],
  [
    "a lone surrogate",
    String.raw`{"name": "a\ud800"}`,
    400,
    "name: This text contains a character that can’t be saved",
  ],
  [
    "a body over 1 MB",
    " ".repeat(1024 * 1024 + 1),
    413,
    "The request body is over the limit of 1 MB",
  ],
])("refuses %s", async (_case, body, status, message) => {
  expect(await postProject(body)).toMatchObject({ status, body: { error: { message } } });
});

test("an id that is not a UUID is not found", async () => {
  expect((await sendRequest("/projects/1")).status).toBe(404);
});

test.each(["garbage", Buffer.from('["a","b"]').toString("base64url")])(
  "refuses the cursor %s",
  async (cursor) => {
    expect(
      (await sendRequest(`/workspaces/${team.workspace.id}/projects?cursor=${cursor}`)).status,
    ).toBe(400);
  },
);

/** Gives a function that sends the same write, with the same Idempotency-Key, on every call. */
function createRepeatableCall({ api }, name, input) {
  const idempotencyKey = randomUUID();
  return (changes) => api.call(name, { ...input, ...changes }, { idempotencyKey });
}

function getMemberParams({ user }) {
  return { id: team.workspace.id, userId: user.id };
}

describe("a repeated write", () => {
  test("gives a removed member no share link", async () => {
    const member = await addMember(team);
    const params = { id: (await createProject(team)).id };
    const createLink = createRepeatableCall(member, "createShareLink", {
      params,
      body: { permission: "view" },
    });
    await createLink();
    await team.owner.api.call("removeMember", { params: getMemberParams(member) });
    await expect(createLink()).rejects.toMatchObject({ status: 404 });
  });

  test("gives a former admin no API key", async () => {
    const admin = await addMember(team, { role: "admin" });
    const createKey = createRepeatableCall(admin, "createIntegration", {
      params: { id: team.workspace.id },
      body: { kind: "api_key", config: { name: "Orders" } },
    });
    await createKey();
    await team.owner.api.call("changeMemberRole", {
      params: getMemberParams(admin),
      body: { role: "member" },
    });
    await expect(createKey()).rejects.toMatchObject({ status: 403 });
  });

  test("admits no guest through a revoked link", async () => {
    const params = { id: (await createProject(team)).id };
    const { id, token } = await team.owner.api.call("createShareLink", {
      params,
      body: { permission: "view" },
    });
    const body = { token, name: "Gail", email: "gail@example.com" };
    const enterLink = createRepeatableCall({ api: createNodeClient(server.url) }, "enterAsGuest", {
      body,
    });
    await enterLink();
    await team.owner.api.call("revokeShareLink", { params: { id } });
    await expect(enterLink()).rejects.toMatchObject({ status: 410 });
  });

  test("succeeds when the write itself ended its caller's access", async () => {
    const params = { id: team.workspace.id };
    const leaveWorkspace = createRepeatableCall(await addMember(team), "leaveWorkspace", {
      params,
    });
    await leaveWorkspace();
    await expect(leaveWorkspace()).resolves.toBeNull();
  });

  test("is a conflict when any part of its path differs", async () => {
    const params = getMemberParams(await addMember(team));
    const removeMember = createRepeatableCall(team.owner, "removeMember", { params });
    await removeMember();
    await expect(
      removeMember({ params: getMemberParams(await addMember(team)) }),
    ).rejects.toMatchObject({ status: 409 });
  });
});

test.each([
  ["comments", '{"body": "Late"}'],
  ["assets?fileName=late.svg", "<svg/>"],
])(
  "a POST to %s is refused when its key is revoked before its body arrives",
  async (path, body) => {
    const { id, secret } = await createApiKey(team);
    const project = await createProject(team);
    const request = http.request(`${server.url}/api/v1/projects/${project.id}/${path}`, {
      method: "POST",
      headers: { Authorization: `Bearer ${secret}`, Expect: "100-continue" },
    });
    await once(request, "continue");
    await team.owner.api.call("revokeIntegration", { params: { id } });

    const [response] = await once(request.end(body), "response");

    expect(response.resume().statusCode).toBe(401);
  },
);

import { routes } from "@cropmark/contract/route-table";
import { afterAll, beforeAll, expect, test } from "vitest";
import { createTeam } from "../../../../dev/scenario/team.ts";
import { startTestServer } from "../../../../test/support/test-server.ts";
import { features } from "../features.ts";

let server, team;

beforeAll(async () => {
  server = await startTestServer();
  team = await createTeam(server);
});
afterAll(() => server.stop());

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

test("a response holds no column that the contract does not declare", async () => {
  expect((await postProject('{"name": "Label"}')).body).not.toHaveProperty("reopenedSequence");
});

test.each([
  ["malformed JSON", "{name", 400, "The request body is not valid JSON"],
  ["a missing field", "{}", 400, "name: Enter a project name"],
  [
    "a NUL character",
    String.raw`{"name": "a\u0000"}`,
    400,
    "name: This text contains a character that can't be saved",
  ],
  [
    "a lone surrogate",
    String.raw`{"name": "a\ud800"}`,
    400,
    "name: This text contains a character that can't be saved",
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

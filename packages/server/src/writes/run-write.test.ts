import { randomUUID } from "node:crypto";
import { beforeEach, expect, test } from "vitest";
import { createProject } from "../../../../dev/scenario/proofs.ts";
import { addMember, createTeam } from "../../../../dev/scenario/team.ts";
import { listEvents } from "../../../../test/support/projects.ts";
import { setUpTestServer } from "../../../../test/support/test-server.ts";
import { dispatchEvents } from "./dispatch.ts";
import { runJobWrite } from "./run-write.ts";

const server = await setUpTestServer();
const team = await createTeam(server);
let project, key;

beforeEach(async () => {
  project = await createProject(team);
  key = randomUUID();
});

function postComment({ api } = team.owner) {
  return api.call(
    "createComment",
    { params: { id: project.id }, body: { body: "Looks good" } },
    { idempotencyKey: key },
  );
}

async function listEventTypes() {
  return (await listEvents(team.owner.api, project.id)).map((event) => event.type);
}

test("a create uses its key as the record's id", async () => {
  expect((await postComment()).id).toBe(key);
});

test("concurrent repeats give one record and one event", async () => {
  const [first, ...repeats] = await Promise.all([postComment(), postComment(), postComment()]);
  expect(repeats).toEqual([first, first]);
  expect(await listEventTypes()).toEqual(["project.created", "comment.created"]);
});

test("a repeated update does not undo a later one", async () => {
  const params = { id: project.id };
  const { api } = team.owner;
  await api.call("updateProject", { params, body: { name: "First" } }, { idempotencyKey: key });
  await api.call("updateProject", { params, body: { name: "Second" } });
  await api.call("updateProject", { params, body: { name: "First" } }, { idempotencyKey: key });
  expect((await api.call("getProject", { params })).name).toBe("Second");
});

test("the same key from another caller is a conflict", async () => {
  await postComment();
  await expect(postComment(await addMember(team))).rejects.toMatchObject({ status: 409 });
});

test("a key that is not a UUID is refused", async () => {
  key = "order-1001";
  await expect(postComment()).rejects.toMatchObject({
    status: 400,
    message: "Idempotency-Key must be a UUID",
  });
});

test("a failed operation leaves neither its change nor its event", async () => {
  const failedWrite = runJobWrite(server.services, async (write) => {
    await write.database("projects").where({ id: project.id }).update({ name: "Lost" });
    write.recordEvent(
      { workspaceId: team.workspace.id, projectId: project.id },
      { type: "project.created", payload: { name: "Lost" } },
    );
    throw new Error("operation failed");
  });
  await expect(failedWrite).rejects.toThrow("operation failed");
  expect(await team.owner.api.call("getProject", { params: { id: project.id } })).toEqual(project);
  expect(await listEventTypes()).toEqual(["project.created"]);
});

test("a dispatch job that runs twice takes effect once", async () => {
  const [event] = await listEvents(team.owner.api, project.id);
  async function appendToName({ database }) {
    await database("projects")
      .where({ id: project.id })
      .update({ name: database.raw("name || '!'") });
  }
  const dispatch = { key, eventIds: [event.id], subscribers: [appendToName] };
  await dispatchEvents(server.services, dispatch);
  await dispatchEvents(server.services, dispatch);
  expect((await team.owner.api.call("getProject", { params: { id: project.id } })).name).toBe(
    "Spring label!",
  );
});

test.each([
  "update activity_events set actor = 'x'",
  "delete from activity_events",
  "truncate activity_events cascade",
])("the database refuses: %s", async (sql) => {
  await expect(server.services.database.raw(sql)).rejects.toThrow("append-only");
});

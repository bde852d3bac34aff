import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { addMember, createTeam, signUp } from "../../../../dev/scenario/team.ts";
import { setUpTestServer } from "../../../../test/support/test-server.ts";

const server = await setUpTestServer();

test.each([
  { label: "1 character after trimming", name: " a ", expected: "rejected" },
  { label: "2 characters", name: "ab", expected: "fulfilled" },
  { label: "60 characters", name: "a".repeat(60), expected: "fulfilled" },
  { label: "61 characters", name: "a".repeat(61), expected: "rejected" },
])("a name of $label is $expected", async ({ name, expected }) => {
  const { api } = await signUp(server);

  const [result] = await Promise.allSettled([api.call("createWorkspace", { body: { name } })]);

  expect(result.status).toBe(expected);
});

test("a repeated create makes one workspace", async () => {
  const { api } = await signUp(server);
  const idempotencyKey = randomUUID();
  const create = () =>
    api.call("createWorkspace", { body: { name: "Studio" } }, { idempotencyKey });

  await Promise.all([create(), create()]);

  expect(await api.listAll("listWorkspaces", {})).toMatchObject([{ id: idempotencyKey }]);
});

test("the list holds the user's own workspaces by name, each with their role", async () => {
  await createTeam(server);
  const { api } = await addMember(await createTeam(server, { workspaceName: "Bindery" }));
  await api.call("createWorkspace", { body: { name: "Atelier" } });

  expect(await api.listAll("listWorkspaces", { query: { limit: 1 } })).toMatchObject([
    { name: "Atelier", role: "owner" },
    { name: "Bindery", role: "member" },
  ]);
});

test("an update changes only the given setting, and is logged", async () => {
  const { owner, workspace } = await createTeam(server);
  const changes = { requireDecisionCode: true };

  const updated = await owner.api.call("updateWorkspace", {
    params: { id: workspace.id },
    body: changes,
  });

  expect(updated).toEqual({ ...workspace, ...changes });
  const events = await server.services
    .database("activityEvents")
    .where({ workspaceId: workspace.id, type: "workspace.updated" });
  expect(events).toMatchObject([{ actorId: owner.user.id, payload: { changes } }]);
});

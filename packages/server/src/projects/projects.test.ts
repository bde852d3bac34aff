import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { createProject } from "../../../../dev/scenario/proofs.ts";
import { enterAsGuest } from "../../../../dev/scenario/reviewers.ts";
import { createTeam } from "../../../../dev/scenario/team.ts";
import { listEvents, updateProject } from "../../../../test/support/projects.ts";
import { setUpTestServer } from "../../../../test/support/test-server.ts";

const server = await setUpTestServer();
const team = await createTeam(server);

describe("creating a project", () => {
  test("starts it as active in the first stage", async () => {
    const project = await createProject(team, { name: "  Spring label ", dueDate: "2030-03-01" });

    expect(project).toMatchObject({
      name: "Spring label",
      dueDate: "2030-03-01",
      status: "active",
      stageId: team.stages[0].id,
      createdBy: team.owner.user.id,
    });
  });

  test.each([
    ["name", "   "],
    ["name", "x".repeat(121)],
    ["dueDate", "2030-02-30"],
    ["dueDate", "01/03/2030"],
  ])("names the invalid field %s", async (field, value) => {
    await expect(createProject(team, { [field]: value })).rejects.toMatchObject({
      status: 400,
      fields: { [field]: expect.any(String) },
    });
  });

  test("answers concurrent requests with one key with one project", async () => {
    const idempotencyKey = randomUUID();
    const input = { params: { id: team.workspace.id }, body: { name: "Once", orderNumber: "A-1" } };
    const requests = Array.from({ length: 5 }, () =>
      team.owner.api.call("createProject", input, { idempotencyKey }),
    );

    const projects = await Promise.all(requests);

    expect(new Set(projects.map(({ id }) => id))).toEqual(new Set([idempotencyKey]));
    expect(await listEvents(team.owner.api, idempotencyKey)).toHaveLength(1);
  });
});

describe("order numbers", () => {
  const CONFLICT = { status: 409, fields: { orderNumber: expect.any(String) } };

  test("are unique on creation", async () => {
    await createProject(team, { orderNumber: "#1001" });

    await expect(createProject(team, { orderNumber: " #1001 " })).rejects.toMatchObject(CONFLICT);
  });

  test("are unique on update", async () => {
    await createProject(team, { orderNumber: "#1002" });
    const { id } = await createProject(team);

    await expect(updateProject(team, id, { orderNumber: "#1002" })).rejects.toMatchObject(CONFLICT);
  });

  test("may repeat in another workspace", async () => {
    await createProject(team, { orderNumber: "#1003" });

    const project = await createProject(await createTeam(server), { orderNumber: "#1003" });

    expect(project.orderNumber).toBe("#1003");
  });

  test("may be blank in many projects", async () => {
    await createProject(team, { orderNumber: "" });

    expect(await createProject(team, { orderNumber: " " })).toMatchObject({ orderNumber: null });
  });
});

describe("editing details", () => {
  test("changes only the given fields, and null clears one", async () => {
    const { id } = await createProject(team, { dueDate: "2030-03-01", description: "Matte" });

    const project = await updateProject(team, id, { name: "Summer label", dueDate: null });

    expect(project).toMatchObject({ name: "Summer label", dueDate: null, description: "Matte" });
  });

  test("logs the earlier values", async () => {
    const { id } = await createProject(team);

    await updateProject(team, id, { name: "Summer label" });

    expect((await listEvents(team.owner.api, id)).at(-1)).toMatchObject({
      type: "project.updated",
      payload: {
        changes: [{ field: "name", previousValue: "Spring label", value: "Summer label" }],
      },
    });
  });

  test("logs nothing when the whole record is sent back unchanged", async () => {
    const project = await createProject(team);

    await updateProject(team, project.id, project);

    expect(await listEvents(team.owner.api, project.id)).toHaveLength(1);
  });
});

describe("a guest", () => {
  test("gets only the project's summary", async () => {
    const { id } = await createProject(team, { description: "The client pays late" });
    const guest = await enterAsGuest(team, id);

    expect(await guest.api.call("getProject", { params: { id } })).toEqual({
      id,
      name: "Spring label",
      orderNumber: null,
      status: "active",
      dueDate: null,
      requiredReviewerCount: 0,
      approvedReviewerCount: 0,
    });
  });

  test.each(["listActivity", "archiveProject", "restoreProject"])(
    "may not call %s",
    async (route) => {
      const { id } = await createProject(team);
      const guest = await enterAsGuest(team, id);

      await expect(guest.api.call(route, { params: { id } })).rejects.toMatchObject({
        status: 403,
      });
    },
  );
});

test("activity is paged from the newest event to the oldest", async () => {
  const { id } = await createProject(team, { name: "0" });
  for (const name of ["1", "2", "3", "4"]) await updateProject(team, id, { name });

  const events = await team.owner.api.listAll("listActivity", {
    params: { id },
    query: { limit: 2 },
  });

  expect(events.map(({ payload }) => payload.name)).toEqual(["4", "3", "2", "1", "0"]);
});

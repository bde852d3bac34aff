import { randomUUID } from "node:crypto";
import { READY_TEMPLATES } from "@cropmark/contract/integrations/ready-templates";
import { expect, test } from "vitest";
import { createProject } from "../../../../../dev/scenario/proofs.ts";
import { createTeam, generateEmail } from "../../../../../dev/scenario/team.ts";
import { createPng } from "../../../../../test/support/artwork.ts";
import {
  createIntegration,
  listDeliveries,
  listProofs,
} from "../../../../../test/support/integrations.ts";
import { startFileHost } from "../../../../../test/support/stand-ins/file-host.ts";
import { STAND_IN_ENVIRONMENT } from "../../../../../test/support/stand-ins/http-stand-in.ts";
import { setUpTestServer } from "../../../../../test/support/test-server.ts";

const server = await setUpTestServer({ environment: STAND_IN_ENVIRONMENT });

async function createIncomingAutomation(config = {}) {
  const team = await createTeam(server);
  const automation = await createIntegration(team, "automation", { direction: "in", ...config });
  async function postJson(body: unknown, headers = {}) {
    const response = await fetch(automation.webhookUrl!, {
      method: "POST",
      headers,
      body: JSON.stringify(body),
    });
    await server.waitForJobs();
    return response;
  }
  return { team, automation, postJson };
}

test("repeated posts make one project, one file and one invitation", async () => {
  const { team, postJson } = await createIncomingAutomation();
  await using host = await startFileHost();
  const email = generateEmail();
  const body = {
    orderNumber: 77,
    name: "Menu",
    dueDate: "",
    files: host.serve("/menu.png", { body: await createPng() }),
    reviewers: email,
  };
  await postJson(body);
  await postJson({ ...body, dueDate: "2030-01-31" });

  expect(await listProofs(team)).toMatchObject([
    { orderNumber: "77", dueDate: "2030-01-31", versions: [{ fileName: "menu.png", number: 1 }] },
  ]);
  expect(server.sentMail.filter(({ to }) => to === email)).toHaveLength(1);
});

test("a changed file with the same name is the next version", async () => {
  const { team, postJson } = await createIncomingAutomation();
  await using host = await startFileHost();
  for (const color of ["red", "blue"]) {
    const url = host.serve(`/${color}`, { body: await createPng({ color }) });
    await postJson({ orderNumber: "A1", files: [{ url, name: "Cover.png" }] });
  }

  expect(await listProofs(team)).toMatchObject([
    { name: "Order A1", versions: [{ fileName: "Cover.png", number: 2 }] },
  ]);
});

test("an Idempotency-Key prevents a second project when there is no order number", async () => {
  const { team, postJson } = await createIncomingAutomation();
  const headers = { "Idempotency-Key": randomUUID() };
  await Promise.all([postJson({ name: "Flyer" }, headers), postJson({ name: "Flyer" }, headers)]);

  expect(await listProofs(team)).toHaveLength(1);
});

test("unmapped data is refused but kept, and a retry uses the mended template", async () => {
  const { team, automation, postJson } = await createIncomingAutomation();
  expect((await postJson([{ "Job title": "Flyer" }])).status).toBe(400);
  const [delivery] = await listDeliveries(team, automation);

  const config = { template: `{"name": "{{ body[0]['Job title'] }}"}` };
  await team.owner.api.call("updateIntegration", { params: automation, body: { config } });
  await team.owner.api.call("retryDelivery", {
    params: { id: automation.id, deliveryId: delivery!.id },
  });
  await server.waitForJobs();

  expect(await listProofs(team)).toMatchObject([{ name: "Flyer" }]);
});

test("another workspace's project cannot be changed", async () => {
  const { team, automation, postJson } = await createIncomingAutomation();
  const otherTeam = await createTeam(server);
  const { id, name } = await createProject(otherTeam);
  await postJson({ projectId: id, name: "Renamed" });

  expect(await listProofs(otherTeam)).toMatchObject([{ name }]);
  expect(await listDeliveries(team, automation)).toMatchObject([{ state: "failed" }]);
});

test("a revoked URL answers 404", async () => {
  const { team, automation, postJson } = await createIncomingAutomation();
  await team.owner.api.call("revokeIntegration", { params: automation });

  expect((await postJson({ name: "Flyer" })).status).toBe(404);
});

test.each(READY_TEMPLATES)("the ready template $name previews on its sample", async (body) => {
  const { owner, workspace } = await createTeam(server);

  expect(await owner.api.call("previewTemplate", { params: workspace, body })).toEqual({
    output: expect.stringMatching(/^\{/),
    error: null,
  });
});

test("a NUL character in refused data does not hold up later imports", async () => {
  const { team, automation, postJson } = await createIncomingAutomation();
  await postJson({ name: "First", reviewers: ["a\0"] });
  await postJson({ name: "Second" });
  expect(await listDeliveries(team, automation)).toMatchObject([
    { state: "succeeded" },
    { state: "failed" },
  ]);
});

import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, utimes, writeFile } from "node:fs/promises";
import path from "node:path";
import { expect, test } from "vitest";
import { createProof } from "../../../../dev/scenario/proofs.ts";
import { inviteReviewer } from "../../../../dev/scenario/reviewers.ts";
import { createTeam } from "../../../../dev/scenario/team.ts";
import { createPng } from "../../../../test/support/artwork.ts";
import { connectShopify } from "../../../../test/support/integrations.ts";
import { setUpTestServer } from "../../../../test/support/test-server.ts";
import { DAY_MS } from "../durations.ts";
import { deleteOldDeliveries } from "../integrations/deliveries/maintenance.ts";
import { deleteOldRows, removeOldFiles } from "./expired-data.ts";
import { withStrayFileCheck } from "./stray-files.ts";

const server = await setUpTestServer();
const { services } = server;
const { database } = services;

function getDateDaysAgo(dayCount: number) {
  return new Date(Date.now() - dayCount * DAY_MS);
}

async function createStoredFile(key: string, { ageDays = 0 } = {}) {
  const filePath = path.join(services.settings.storageDirectory, key);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, key);
  await utimes(filePath, getDateDaysAgo(ageDays), getDateDaysAgo(ageDays));
  return filePath;
}

test("a file whose write never reached the database is removed later", async () => {
  const filePath = await createStoredFile("originals/stray");
  const storing = withStrayFileCheck(services, "originals/stray", () =>
    Promise.reject(new Error("Connection terminated unexpectedly")),
  );
  await expect(storing).rejects.toThrow("Connection terminated");
  expect(existsSync(filePath)).toBe(true);

  await server.runScheduledJobs();

  expect(existsSync(filePath)).toBe(false);
});

test("the check for stray files keeps originals, reports and avatars that are in use", async () => {
  const team = await createTeam(server);
  const { api } = team.owner;
  const { project, version } = await createProof(team);
  const report = await api.call(
    "createReport",
    { params: project, body: {} },
    { timeoutMs: 60_000 },
  );
  const file = { name: "face.png", source: new Blob([await createPng()]) };
  const profile = await api.upload("uploadAvatar", { file });

  await server.runScheduledJobs();

  for (const url of [version.downloadUrl, report.url, profile.avatarUrl]) {
    expect((await fetch(new URL(url!, server.url))).status).toBe(200);
  }
});

test.each([
  ["tiles/version/1/0-0-0", 31, false],
  ["tiles/version/1/0-0-1", 29, true],
  [".partial/abandoned", 2, false],
  [".partial/running", 0, true],
  ["pages/version/1/preview", 400, true],
  ["originals/unknown-to-this-database", 400, true],
])("%s at %i days old is kept: %s", async (key, ageDays, isKept) => {
  const filePath = await createStoredFile(key, { ageDays });

  await removeOldFiles(services);

  expect(existsSync(filePath)).toBe(isKept);
});

test("old mail is deleted unless it is queued or an invitation shows its state", async () => {
  const team = await createTeam(server);
  const { project } = await createProof(team);
  await inviteReviewer(team, project.id);
  await server.waitForJobs();
  const queuedId = randomUUID();
  await database("outgoingMails").insert({ id: queuedId });
  await database("outgoingMails").update({ createdAt: getDateDaysAgo(31).toISOString() });

  await deleteOldRows(services);

  const reviewer = await database("reviewers").where({ projectId: project.id }).first();
  const mails = await database("outgoingMails");
  expect(new Set(mails.map(({ id }) => id))).toEqual(new Set([queuedId, reviewer!.lastMailId]));
});

test("deliveries are kept for 30 days", async () => {
  const { id: integrationId } = await connectShopify(await createTeam(server));
  const deliveries = [29, 31].map((ageDays) => ({
    id: randomUUID(),
    integrationId,
    direction: "in",
    topic: "orders/create",
    state: "succeeded",
    encryptedPayload: "",
    createdAt: getDateDaysAgo(ageDays).toISOString(),
  }));
  await database("deliveries").insert(deliveries);

  await deleteOldDeliveries(services);

  expect(await database("deliveries")).toMatchObject([{ id: deliveries[0].id }]);
});

import { randomUUID } from "node:crypto";
import { PassThrough } from "node:stream";
import { request } from "undici";
import { afterAll, expect, test } from "vitest";
import { createProject } from "../../../dev/scenario/proofs.ts";
import { createTeam } from "../../../dev/scenario/team.ts";
import { createPng } from "../../support/artwork.ts";
import { startCluster } from "../support/cluster.ts";
import { expectNothingLost } from "../support/expect-nothing-lost.ts";
import { startWorkload } from "../support/workload.ts";

const cluster = await startCluster({ environment: { LOG_LEVEL: "silent" } });
afterAll(() => cluster.stop());

async function countStartedUploads() {
  const rows = await cluster.queryRows(
    "select from graphile_worker.jobs where task_identifier = 'remove-stray-file'",
  );
  return rows.length;
}

test("nothing is lost when an API server is killed just after a commit", async () => {
  const workload = await startWorkload(cluster);
  const [apiServer] = cluster.getApiServers();

  await apiServer.databaseProxy.dropReply(/COMMIT/);
  await apiServer.stop("SIGKILL");
  await cluster.startProcess("api");

  await expectNothingLost(workload);
});

test("nothing is lost when a worker is killed in the middle of a job", async () => {
  const workload = await startWorkload(cluster);
  const [worker] = cluster.getWorkers();

  await worker.databaseProxy.dropReply(/from "(?:deliveries|outgoing_mails|versions)"/);
  await worker.stop("SIGKILL");
  await cluster.startProcess("worker");

  await expectNothingLost(workload);
});

test("nothing is lost in a rolling restart with SIGTERM", async () => {
  const workload = await startWorkload(cluster);

  for (const oldProcess of [cluster.getApiServers()[0], cluster.getWorkers()[0]]) {
    await oldProcess.stop("SIGTERM");
    expect(oldProcess.getExitCode()).toBe(0);
    await cluster.startProcess(oldProcess.role);
  }

  await expectNothingLost(workload);
});

test("SIGTERM refuses new connections, and lets a running upload finish", async () => {
  const team = await createTeam(cluster);
  const [project, png] = await Promise.all([createProject(team), createPng()]);
  const [apiServer] = cluster.getApiServers();
  const earlierUploadCount = await countStartedUploads();
  const body = new PassThrough();
  body.write(png.subarray(0, 100));
  const uploading = request(
    `${apiServer.url}/api/v1/projects/${project.id}/assets?fileName=a.png`,
    {
      method: "POST",
      headers: { Authorization: `Bearer ${team.owner.token}`, "Idempotency-Key": randomUUID() },
      body,
    },
  );
  await expect.poll(countStartedUploads).toBe(earlierUploadCount + 1);

  const stopping = apiServer.stop("SIGTERM");
  await expect
    .poll(() => fetch(apiServer.url).catch(({ cause }) => cause.code))
    .toBe("ECONNREFUSED");
  body.end(png.subarray(100));

  expect((await uploading).statusCode).toBe(201);
  await stopping;
  expect(apiServer.getExitCode()).toBe(0);
});

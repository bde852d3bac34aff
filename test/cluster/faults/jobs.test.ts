import { spawnSync } from "node:child_process";
import pidusage from "pidusage";
import { describe, test, type TestContext } from "vitest";
import { createProject } from "../../../dev/scenario/proofs.ts";
import { createTeam, generateEmail, type Team } from "../../../dev/scenario/team.ts";
import { waitUntil } from "../../../dev/scenario/wait-until.ts";
import { createPng } from "../../support/artwork.ts";
import { buildPdf, createEndlessPage } from "../../support/render/pdf-files.ts";
import { startCluster } from "../support/cluster.ts";

/** More than a render process needs to start, so one that has used this much is drawing. */
const BUSY_CPU_TIME_MS = 4000;

/** One worker, so that the test knows which process takes a job. */
async function startSingleWorkerCluster({ onTestFinished }: Pick<TestContext, "onTestFinished">) {
  const environment = { LOG_LEVEL: "silent" };
  const cluster = await startCluster({ roles: ["api", "worker"], environment });
  onTestFinished(() => cluster.stop());
  return { cluster, worker: cluster.getWorkers()[0], team: await createTeam(cluster) };
}

async function uploadFile(team: Team, content: Uint8Array) {
  const file = { name: "artwork", source: new Blob([content]) };
  return team.owner.api.upload("uploadVersion", { params: await createProject(team), file });
}

/** Queues a mail, and returns a function that counts its delivered copies. */
async function queueInvitation({ server, owner, workspace }: Team) {
  const email = generateEmail();
  await owner.api.call("inviteMember", { params: workspace, body: { email } });
  return () => server.sentMail.filter(({ to }) => to === email).length;
}

async function findBusyChild(parentPid: number) {
  const childPid = Number.parseInt(String(spawnSync("pgrep", ["-P", String(parentPid)]).stdout));
  return childPid && (await pidusage(childPid)).ctime > BUSY_CPU_TIME_MS && childPid;
}

// A container without an init process leaves an ended orphan as a zombie.
function isProcessRunning(pid: number) {
  return /^\s*[^Z\s]/.test(String(spawnSync("ps", ["-o", "stat=", "-p", String(pid)]).stdout));
}

describe.concurrent("a job", () => {
  test("whose worker is killed stops rendering there, and restarts within a minute", async ({
    expect,
    onTestFinished,
  }) => {
    const { cluster, worker, team } = await startSingleWorkerCluster({ onTestFinished });
    await uploadFile(team, await buildPdf({ pages: [createEndlessPage()] }));
    const renderPid = await waitUntil("the render to begin", () => findBusyChild(worker.pid));

    await worker.stop("SIGKILL");
    const replacing = cluster.startProcess("worker");

    await expect.poll(() => isProcessRunning(renderPid), { timeout: 15_000 }).toBe(false);
    const sql =
      "select attempts from graphile_worker.jobs where task_identifier = 'render-version'";
    await expect.poll(() => cluster.queryRows(sql), { timeout: 60_000 }).toEqual([{ attempts: 2 }]);
    await replacing;
  });

  test("that is locked for a worker but never reaches it still runs, once", async ({
    expect,
    onTestFinished,
  }) => {
    const { worker, team } = await startSingleWorkerCluster({ onTestFinished });
    const dropping = worker.databaseProxy.dropReply(/get_job.*mailId/s);

    const countCopies = await queueInvitation(team);
    (await dropping).destroy();

    await expect.poll(countCopies).toBe(1);
  });

  test("whose outcome cannot be recorded does not stop its worker", async ({
    expect,
    onTestFinished,
  }) => {
    const { worker, team } = await startSingleWorkerCluster({ onTestFinished });
    const dropping = worker.databaseProxy.dropReply(/complete_job/);
    await queueInvitation(team);
    (await dropping).destroy();

    for (let mailCount = 0; mailCount < 2; mailCount++) {
      await expect.poll(await queueInvitation(team)).toBe(1);
    }
    expect(worker.getExitCode()).toBeNull();
  });

  test("that renders during a storage outage is retried, and the file is not blamed", async ({
    expect,
    onTestFinished,
  }) => {
    const { cluster, worker, team } = await startSingleWorkerCluster({ onTestFinished });
    await worker.stop();
    const { id } = await uploadFile(team, await createPng());
    const listErrors = () => cluster.queryRows("select last_error from graphile_worker.jobs");

    cluster.bucket.setState("stopped");
    await cluster.startProcess("worker");
    await expect
      .poll(listErrors)
      .toContainEqual({ last_error: expect.stringContaining("unreachable") });
    cluster.bucket.setState("available");

    await expect
      .poll(() => team.owner.api.call("getVersion", { params: { id } }))
      .toMatchObject({ renderState: "ready" });
  });
});

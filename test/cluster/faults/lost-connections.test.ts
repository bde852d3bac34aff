import { hash, randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import pg from "pg";
import { afterAll, expect, onTestFinished, test } from "vitest";
import { createNodeClient } from "../../../dev/scenario/client.ts";
import { createProject } from "../../../dev/scenario/proofs.ts";
import { createTeam } from "../../../dev/scenario/team.ts";
import { createPng } from "../../support/artwork.ts";
import { startCluster } from "../support/cluster.ts";
import { fetchSha256 } from "../support/expect-nothing-lost.ts";
import { connectRealtime } from "../support/realtime.ts";

/** The longest that the Socket.IO adapter waits before it reconnects. */
const ADAPTER_RETRY_MS = 3000;

const environment = { LOG_LEVEL: "silent" };
const cluster = await startCluster({ roles: ["api", "api", "worker"], environment });
afterAll(() => cluster.stop());
const team = await createTeam(cluster);
const [writer, reader] = cluster.getApiServers();
const writerApi = createNodeClient(writer.url, team.owner.token);

/** Makes the commit of every new version wait until the returned client ends. */
async function blockVersionCommits() {
  const client = new pg.Client(cluster.environment.DATABASE_URL);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`
    select pg_advisory_lock(1);
    create function wait_for_lock() returns trigger language plpgsql
      as 'begin perform pg_advisory_xact_lock(1); return null; end';
    create constraint trigger slow_commit after insert on versions initially deferred
      for each row execute function wait_for_lock()`);
  return client;
}

function listBlockedCommits() {
  return cluster.queryRows(
    "select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'",
  );
}

test("sockets on other servers resync when the reply to a commit is lost", async () => {
  const received = await connectRealtime(team, reader.url);

  void writer.databaseProxy.dropReply(/COMMIT/).then((socket) => socket.destroy());
  const writing = writerApi.call("createProject", { params: team.workspace, body: { name: "A" } });

  await expect(writing).rejects.toMatchObject({ status: 503 });
  await expect.poll(() => received.resyncCount).toBeGreaterThan(0);
});

test("an upload keeps its file when its commit outlasts the connection", async () => {
  const content = await createPng();
  const file = { name: "label.png", source: new Blob([content]) };
  const input = { params: await createProject(team), file };
  const options = { idempotencyKey: randomUUID() };
  const blocker = await blockVersionCommits();

  const firstAttempt = writerApi.upload("uploadVersion", input, options).catch((error) => error);
  await expect.poll(listBlockedCommits).toHaveLength(1);
  writer.databaseProxy.resetConnections();
  expect(await firstAttempt).toMatchObject({ status: 503 });
  await blocker.end();
  const version = await writerApi.upload("uploadVersion", input, options);

  expect(await fetchSha256(version.downloadUrl!)).toBe(hash("sha256", content));
});

test("a socket whose subscription fails on a lost connection subscribes again", async () => {
  void reader.databaseProxy
    .dropReply(new RegExp(team.workspace.id))
    .then((socket) => socket.destroy());
  const received = await connectRealtime(team, reader.url);

  async function writeAndListEventTypes() {
    await writerApi.call("createProject", { params: team.workspace, body: { name: "A" } });
    return received.eventTypes;
  }
  await expect.poll(writeAndListEventTypes).toContain("project.created");
});

test("a server that loses its connection during LISTEN still publishes", async () => {
  const [onWriter, onReader] = await Promise.all(
    [writer, reader].map(({ url }) => connectRealtime(team, url)),
  );
  const dropping = writer.databaseProxy.dropReply(/LISTEN "socket\.io/);
  writer.databaseProxy.resetConnections();
  (await dropping).destroy();
  await sleep(ADAPTER_RETRY_MS);
  await expect.poll(() => onWriter.resyncCount).toBeGreaterThan(0);

  await writerApi.call("createProject", { params: team.workspace, body: { name: "A" } });

  await expect.poll(() => onReader.eventTypes).toContain("project.created");
});

test("a socket whose server is killed reconnects to another one and resyncs", async () => {
  const received = await connectRealtime(team, cluster.url);
  await cluster.startProcess("api");

  await Promise.all([writer.stop("SIGKILL"), reader.stop("SIGKILL")]);
  received.resyncCount = 0;

  await expect.poll(() => received.resyncCount).toBeGreaterThan(0);
  await createProject(team);
  await expect.poll(() => received.eventTypes).toContain("project.created");
});

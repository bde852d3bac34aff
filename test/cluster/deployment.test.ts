import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { afterAll, expect, test } from "vitest";
import { createNodeClient } from "../../dev/scenario/client.ts";
import { createProject, createProof } from "../../dev/scenario/proofs.ts";
import { createTeam } from "../../dev/scenario/team.ts";
import { startCluster } from "./support/cluster.ts";
import { fetchSha256 } from "./support/expect-nothing-lost.ts";
import { connectRealtime } from "./support/realtime.ts";

const METRICS_TOKEN = "test-metrics-token";

const cluster = await startCluster({ environment: { METRICS_TOKEN } });
afterAll(() => cluster.stop());
const team = await createTeam(cluster);
const [apiServer] = cluster.getApiServers();
const [worker] = cluster.getWorkers();

function fetchMetrics({ url }: { url: string }, token = METRICS_TOKEN) {
  return fetch(`${url}/metrics`, { headers: { Authorization: `Bearer ${token}` } });
}

async function readMetrics(server: { url: string }) {
  return (await fetchMetrics(server)).text();
}

test("processes that start together on an empty database apply each migration once", async () => {
  const rows = await cluster.queryRows(
    "select distinct count(*)::int as run_count from knex_migrations group by name",
  );

  expect(rows).toEqual([{ run_count: 1 }]);
});

test("a file uploaded through one server is served by all of them", async () => {
  const { version } = await createProof(team);
  const { pathname, search } = new URL(version.downloadUrl!, cluster.url);

  for (const { url } of cluster.getApiServers()) {
    expect(await fetchSha256(url + pathname + search)).toBe(version.sha256);
  }
});

test("sockets on every server receive the events of API servers and of workers", async () => {
  const sockets = await Promise.all(
    cluster.getApiServers().map(({ url }) => connectRealtime(team, url)),
  );

  await createProof(team);

  const expectedTypes = expect.arrayContaining(["project.created", "version.rendered"]);
  for (const { eventTypes } of sockets) await expect.poll(() => eventTypes).toEqual(expectedTypes);
});

test("a worker answers its health check and no other API route", async () => {
  const api = createNodeClient(worker.url, team.owner.token);

  expect(await api.call("getHealth", {})).toEqual({ status: "ready" });
  await expect(api.call("listWorkspaces", {})).rejects.toMatchObject({ status: 404 });
});

test("metrics are refused without the token", async () => {
  for (const server of [apiServer, worker]) {
    expect((await fetch(`${server.url}/metrics`)).status).toBe(401);
    expect((await fetchMetrics(server, team.owner.token)).status).toBe(401);
  }
});

test("request metrics name the route pattern and hold no id", async () => {
  const { id } = await createProject(team);
  await createNodeClient(apiServer.url, team.owner.token).call("getProject", { params: { id } });

  const metrics = await readMetrics(apiServer);

  expect(metrics).toContain('_count{method="GET",route="/projects/:id",status="200"} 1');
  expect(metrics).not.toContain(id);
});

test("workers report their jobs and the queues", async () => {
  const metrics = (await Promise.all(cluster.getWorkers().map(readMetrics))).join("\n");

  expect(metrics).toContain('job_duration_seconds_count{name="send-mail",outcome="succeeded"}');
  expect(metrics).toContain('cropmark_queue_size{queue="mail"} 0');
});

test("metrics show which service is down", async ({ onTestFinished }) => {
  cluster.bucket.setState("stopped");
  onTestFinished(() => cluster.bucket.setState("available"));

  const metrics = await readMetrics(worker);

  expect(metrics).toContain('cropmark_up{service="storage"} 0');
  expect(metrics).toContain('cropmark_up{service="database"} 1');
});

test("a code from the command line signs its owner in", async () => {
  const { id, email } = team.owner.user;
  const { stdout } = await promisify(execFile)(
    "npm",
    ["run", "--silent", "sign-in-code", "--", email.toUpperCase()],
    { env: { ...process.env, ...cluster.environment } },
  );

  const body = { email, code: stdout.trim() };
  const session = await createNodeClient(cluster.url).call("verifySignInCode", { body });

  expect(session.user.id).toBe(id);
});

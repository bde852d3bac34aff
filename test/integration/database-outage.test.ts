import { EventEmitter, once } from "node:events";
import { RESYNC_MESSAGE } from "@cropmark/contract/realtime";
import { unlockAbandonedJobs } from "@cropmark/server/jobs/heartbeat";
import { io } from "socket.io-client";
import { afterAll, expect, onTestFinished, test } from "vitest";
import { createNodeClient } from "../../dev/scenario/client.ts";
import { createTeam, generateEmail } from "../../dev/scenario/team.ts";
import { startDatabaseProxy } from "../support/database-proxy.ts";
import { createScratchDatabase, createTestPool } from "../support/scratch-database.ts";
import { startTestServer } from "../support/test-server.ts";

const database = await createScratchDatabase();
const proxy = await startDatabaseProxy(database.url);
const mailEvents = new EventEmitter();
const server = await startTestServer({
  environment: { DATABASE_URL: proxy.url, LOG_LEVEL: "silent" },
  mailSender: { send: async (message) => void mailEvents.emit("mail", message) },
});
mailEvents.on("mail", (message) => server.sentMail.push(message));
afterAll(async () => {
  await server.stop();
  proxy.stop();
  await database.drop();
});

async function getHealthStatus() {
  return (await fetch(`${server.url}/api/v1/health`)).status;
}

test("a job that is running when the database goes away is completed afterwards", async () => {
  const team = await createTeam(server);
  mailEvents.once("mail", proxy.beginOutage);
  const sending = once(mailEvents, "mail");
  await Promise.allSettled([
    createNodeClient(server.url).call("requestSignInCode", { body: { email: generateEmail() } }),
    sending,
  ]);
  expect(await getHealthStatus()).toBe(503);

  proxy.endOutage();

  await expect
    .poll(async () => server.services.database("outgoingMails").whereNot({ state: "sent" }))
    .toEqual([]);
  expect(await team.owner.api.listAll("listWorkspaces", {})).toHaveLength(1);
});

test("connected sockets are told to resync after an outage", async () => {
  const { owner } = await createTeam(server);
  const socket = io(server.url, { auth: { token: owner.token }, transports: ["websocket"] });
  onTestFinished(() => void socket.close());
  const messageNames: string[] = [];
  socket.onAny((name) => messageNames.push(name));
  await expect.poll(() => socket.connected).toBe(true);

  proxy.beginOutage();
  expect(await getHealthStatus()).toBe(503);
  proxy.endOutage();

  await expect.poll(() => messageNames).toContain(RESYNC_MESSAGE);
});

test("only the jobs of a worker whose heartbeat has timed out are unlocked", async () => {
  const pool = createTestPool(database.url);
  onTestFinished(() => pool.end());
  await pool.query(`
    insert into worker_heartbeats values ('dead', now() - interval '1 minute'), ('alive', now());
    select graphile_worker.add_job('unhandled', job_key := key) from unnest('{dead,alive}'::text[]) key;
    update graphile_worker._private_jobs set locked_by = key, locked_at = now() where key in ('dead', 'alive')`);

  await unlockAbandonedJobs(pool);

  const { rows } = await pool.query(
    "select key, locked_by from graphile_worker.jobs where task_identifier = 'unhandled' order by key",
  );
  expect(rows).toEqual([
    { key: "alive", locked_by: "alive" },
    { key: "dead", locked_by: null },
  ]);
});

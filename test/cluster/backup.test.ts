import { hash } from "node:crypto";
import path from "node:path";
import { buffer } from "node:stream/consumers";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { SAMPLE_ACCOUNTS } from "../../dev/samples/people.ts";
import { seedSamples } from "../../dev/samples/seed.ts";
import { createNodeClient } from "../../dev/scenario/client.ts";
import { waitUntil } from "../../dev/scenario/wait-until.ts";
import { type Cluster, startCluster } from "./support/cluster.ts";
import { fetchSha256 } from "./support/expect-nothing-lost.ts";
import { runPostgresTool, startEmptyPostgres } from "./support/postgres-server.ts";

const BACKED_UP_PREFIXES = ["originals", "pages", "reports", "avatars"];

const source = await startCluster({ roles: ["all"] });
const postgres = await startEmptyPostgres();
const { APP_SECRET, DATABASE_URL, STORAGE_DIR } = source.environment;
const restored = await startCluster({
  roles: [],
  environment: { APP_SECRET, DATABASE_URL: postgres.url },
});
afterAll(async () => {
  await Promise.all([source.stop(), restored.stop()]);
  await postgres.stop();
});

async function readAllRecords({ queryRows }: Cluster) {
  const tables = await queryRows(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname in ('public', 'graphile_worker')`,
  );
  const recordsByTable: Record<string, string[]> = {};
  for (const { name } of tables) {
    const rows = await queryRows(`select * from ${name}`);
    recordsByTable[name] = rows.map((row) => JSON.stringify(row)).toSorted();
  }
  return recordsByTable;
}

async function* readAllFiles({ storage }: Cluster) {
  for (const prefix of BACKED_UP_PREFIXES) {
    for await (const { key } of storage.list(prefix)) {
      yield { key, content: await buffer((await storage.read(key))!.stream) };
    }
  }
}

async function hashAllFiles(cluster: Cluster) {
  const sha256ByKey = new Map<string, string>();
  for await (const { key, content } of readAllFiles(cluster)) {
    sha256ByKey.set(key, hash("sha256", content));
  }
  return sha256ByKey;
}

/** Fills the source with the sample workspace and one undelivered mail, then stops it. */
async function seedSource() {
  const links = await seedSamples(source);
  const { email, password } = SAMPLE_ACCOUNTS.owner;
  const { token } = await createNodeClient(source.url).call("logIn", { body: { email, password } });
  const api = createNodeClient(source.url, token);
  const [workspace] = await api.listAll("listWorkspaces", {});
  await waitUntil("the approval's report", async () => {
    const [report] = await source.queryRows("select from reports where state = 'ready'");
    return report;
  });
  source.smtpProxy.beginOutage();
  await api.call("inviteMember", { params: workspace, body: { email: "queued@example.com" } });
  await source.getProcesses()[0].stop();
  return { token, workspace, linkToken: path.basename(links["Share link"]) };
}

/** The steps of docs/operating.md. */
async function backUpAndRestore() {
  const dumpPath = path.join(STORAGE_DIR, "cropmark.dump");
  await runPostgresTool("pg_dump", ["--format=custom", "--file", dumpPath, DATABASE_URL]);
  const restoreArguments = ["--no-owner", "--single-transaction", "--dbname", postgres.url];
  await runPostgresTool("pg_restore", [...restoreArguments, dumpPath]);
  for await (const { key, content } of readAllFiles(source)) {
    await restored.storage.write(key, content);
  }
}

let seeded: Awaited<ReturnType<typeof seedSource>>;
beforeAll(async () => {
  seeded = await seedSource();
  await backUpAndRestore();
});

function createOwnerClient() {
  return createNodeClient(restored.url, seeded.token);
}

test("a restore holds every record", async () => {
  const expectedRecords = await readAllRecords(source);

  expect(expectedRecords["public.decisions"]).not.toHaveLength(0);
  expect(await readAllRecords(restored)).toEqual(expectedRecords);
});

test("a restore holds every file", async () => {
  const expectedHashes = await hashAllFiles(source);

  expect(expectedHashes.size).toBeGreaterThan(0);
  expect(await hashAllFiles(restored)).toEqual(expectedHashes);
});

describe("a server that starts on the restore", () => {
  beforeAll(async () => void (await restored.startProcess("all")));

  test("serves every original with its recorded hash, to a session from before", async () => {
    for (const { id, sha256 } of await source.queryRows("select id, sha256 from versions")) {
      const version = await createOwnerClient().call("getVersion", { params: { id } });
      expect(await fetchSha256(version.downloadUrl!)).toBe(sha256);
    }
  });

  test("accepts a share link from before", async () => {
    const body = { token: seeded.linkToken, name: "Gail", email: "gail@example.com" };

    const guest = await createNodeClient(restored.url).call("enterAsGuest", { body });

    expect(guest.token).toEqual(expect.any(String));
  });

  test("sends the mail that was still queued", async () => {
    await expect.poll(() => restored.sentMail.map(({ to }) => to)).toContain("queued@example.com");
  });

  test("lists the earlier events in the feed, and new ones after them", async () => {
    const [api, params] = [createOwnerClient(), seeded.workspace];
    const earlierEvents = await source.queryRows(
      "select id from activity_events where project_id is not null order by sequence",
    );
    const project = await api.call("createProject", { params, body: { name: "After restore" } });
    const readFeed = () => api.listAll("listWorkspaceEvents", { params });

    await expect.poll(readFeed).toContainEqual(expect.objectContaining({ projectId: project.id }));
    expect((await readFeed()).slice(0, earlierEvents.length)).toMatchObject(earlierEvents);
  });

  test("still refuses to change the log", async () => {
    await expect(restored.queryRows("delete from activity_events")).rejects.toThrow("append-only");
  });
});

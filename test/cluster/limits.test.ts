import { createHmac } from "node:crypto";
import { Readable } from "node:stream";
import { routes } from "@cropmark/contract/route-table";
import pidusage from "pidusage";
import { afterAll, afterEach, expect, test, vi } from "vitest";
import { createProof, uploadVersion } from "../../dev/scenario/proofs.ts";
import { createTeam } from "../../dev/scenario/team.ts";
import { createPng } from "../support/artwork.ts";
import { connectShopify, createApiKey } from "../support/integrations.ts";
import { buildPdf } from "../support/render/pdf-files.ts";
import { sendRequest } from "../support/routes/send-request.ts";
import { createShopifyOrder, SHOPIFY_SECRET } from "../support/stand-ins/shopify-store.ts";
import { buildBlackPng } from "./support/black-png.ts";
import { startCluster } from "./support/cluster.ts";

const MEGABYTE = 1024 * 1024;
/** Less than the largest file, so an API server that held one in memory would exceed it. */
const MAX_MEMORY_GROWTH_BYTES = 180 * MEGABYTE;
const MEMORY_SAMPLE_INTERVAL_MS = 50;
vi.setConfig({ testTimeout: 120_000 });

const cluster = await startCluster({
  roles: ["api", "worker"],
  environment: { NODE_OPTIONS: "--max-old-space-size=192" },
});
const team = await createTeam(cluster);
const { project, version } = await createProof(team);
const { token } = team.owner;

const [{ pid }] = cluster.getApiServers();
const { memory: initialBytes } = await pidusage(pid);
let peakBytes = initialBytes;
const sampler = setInterval(async () => {
  peakBytes = Math.max((await pidusage(pid)).memory, peakBytes);
}, MEMORY_SAMPLE_INTERVAL_MS);

afterEach(() => expect(peakBytes - initialBytes).toBeLessThan(MAX_MEMORY_GROWTH_BYTES));
afterAll(() => {
  clearInterval(sampler);
  return cluster.stop();
});

function createRefusal(status, limitText) {
  return { status, error: { message: expect.stringContaining(limitText) } };
}

function createRenderFailure(limitText) {
  return { renderState: "failed", renderError: expect.stringContaining(limitText) };
}

async function countOriginals() {
  return (await Readable.from(cluster.storage.list("originals/")).toArray()).length;
}

function renderFile(content) {
  return uploadVersion(team.owner, { projectId: project.id, file: { name: "large", content } });
}

test.each([
  [200 * MEGABYTE, { status: 201, storedCount: 1 }],
  [200 * MEGABYTE + 1, { ...createRefusal(413, "200 MB"), storedCount: 0 }],
])("a file of %i bytes", async (sizeBytes, expected) => {
  const earlierCount = await countOriginals();
  const body = Buffer.concat([await createPng()], sizeBytes);
  const response = await sendRequest(cluster, {
    route: routes.uploadVersion,
    params: project,
    query: { fileName: "large.png" },
    body,
    token,
  });
  expect({ ...response, storedCount: (await countOriginals()) - earlierCount }).toMatchObject(
    expected,
  );
});

test.each([
  [MEGABYTE, { status: 201 }],
  [MEGABYTE + 1, createRefusal(413, "1 MB")],
])("a JSON body of %i bytes", async (sizeBytes, expected) => {
  const padding = " ".repeat(sizeBytes - JSON.stringify({ body: "Hello" }).length);
  const body = { body: `Hello${padding}` };
  expect(
    await sendRequest(cluster, { route: routes.createComment, params: project, body, token }),
  ).toMatchObject(expected);
});

test.each([
  [5 * MEGABYTE, { status: 200 }],
  [5 * MEGABYTE + 1, createRefusal(413, "5 MB")],
])("a store's order of %i bytes", async (sizeBytes, expected) => {
  const body = JSON.stringify(createShopifyOrder()).padEnd(sizeBytes);
  const headers = {
    "X-Shopify-Hmac-Sha256": createHmac("sha256", SHOPIFY_SECRET).update(body).digest("base64"),
  };
  const params = await connectShopify(team);
  expect(
    await sendRequest(cluster, { route: routes.receiveStoreOrder, params, headers, body }),
  ).toMatchObject(expected);
});

test.each([
  [2_000, { status: 201 }],
  [2_001, createRefusal(400, "2,000 points")],
])("a freehand mark of %i points", async (pointCount, expected) => {
  const points = Array.from({ length: pointCount }, (_, index) => ({
    x: index / pointCount,
    y: 1 / 3,
  }));
  const body = { page: 1, shape: "freehand", geometry: { points }, color: "#ff0000", body: "Here" };
  expect(
    await sendRequest(cluster, { route: routes.createAnnotation, params: version, body, token }),
  ).toMatchObject(expected);
});

test.each([
  [5_000, { status: 201 }],
  [5_001, createRefusal(400, "5,000 characters")],
])("a comment of %i emoji", async (characterCount, expected) => {
  const body = { body: "😀".repeat(characterCount) };
  expect(
    await sendRequest(cluster, { route: routes.createComment, params: project, body, token }),
  ).toMatchObject(expected);
});

test("a workspace takes 200 integrations and no more", async () => {
  const busyTeam = await createTeam(cluster);
  const { id } = await createApiKey(busyTeam);
  await cluster.queryRows(
    `insert into integrations (id, workspace_id, kind, name, encrypted_setup)
     select gen_random_uuid(), workspace_id, kind, name, encrypted_setup
     from integrations, generate_series(1, 198) where id = $1`,
    [id],
  );
  await createApiKey(busyTeam);
  await expect(createApiKey(busyTeam)).rejects.toThrow("200 integrations");
});

test.each([
  [25_000, 20_000, false, { renderState: "ready" }],
  [25_000, 20_001, false, createRenderFailure("500 megapixels")],
  [20_000, 10_000, true, { renderState: "ready" }],
  [20_000, 10_001, true, createRenderFailure("200 megapixels")],
])("a PNG of %i × %i pixels (interlaced: %s)", async (width, height, isInterlaced, expected) => {
  expect(await renderFile(buildBlackPng({ width, height, isInterlaced }))).toMatchObject(expected);
});

// Last, because the later pages go on rendering in the background.
test.each([
  [2_001, createRenderFailure("2,000 pages")],
  [2_000, { renderState: "ready", pageCount: 2_000 }],
])("a PDF of %i pages", async (pageCount, expected) => {
  const content = await buildPdf({ pages: Array.from({ length: pageCount }, () => ({})) });
  expect(await renderFile(content)).toMatchObject(expected);
});

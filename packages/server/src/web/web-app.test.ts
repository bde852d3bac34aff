import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { gzipSync } from "node:zlib";
import { afterAll, expect, test } from "vitest";
import { setUpTestServer } from "../../../../test/support/test-server.ts";
import { createLogger } from "../logger.ts";

const BUNDLE_NAME = `index-${"a".repeat(32)}.js`;

const directory = await mkdtemp(path.join(tmpdir(), "cropmark-web-"));
await writeFile(path.join(directory, "index.html"), "index page");
await writeFile(path.join(directory, BUNDLE_NAME), "bundle");
await writeFile(path.join(directory, `${BUNDLE_NAME}.gz`), gzipSync("bundle"));
const logLines: string[] = [];
const logger = createLogger({ logLevel: "debug" }, { write: (line) => logLines.push(line) });
const server = await setUpTestServer({ environment: { WEB_DIR: directory }, logger });
afterAll(() => rm(directory, { recursive: true }));

test("a hashed file is served precompressed and cached for a year", async () => {
  const { headers } = await fetch(`${server.url}/${BUNDLE_NAME}`);

  expect(Object.fromEntries(headers)).toMatchObject({
    "content-encoding": "gzip",
    "cache-control": "public, max-age=31536000, immutable",
  });
});

test.each(["/", "/projects/1?tab=files"])("%s gets the uncached index page", async (pagePath) => {
  const response = await fetch(server.url + pagePath);

  expect([await response.text(), response.headers.get("cache-control")]).toEqual([
    "index page",
    "no-cache",
  ]);
});

test.each(["/_expo/static/js/web/removed.js", "/api/v2/health"])(
  "%s is a 404, not the index page",
  async (missingPath) => {
    expect((await fetch(server.url + missingPath)).status).toBe(404);
  },
);

test("a plain HTTP installation is not upgraded to HTTPS", async () => {
  const { headers } = await fetch(server.url);

  expect(headers.get("content-security-policy")).not.toContain("upgrade-insecure-requests");
  expect(headers.has("strict-transport-security")).toBe(false);
});

test("any origin may call the API with a bearer token, and none with cookies", async () => {
  const { headers } = await fetch(`${server.url}/api/v1/health`, {
    method: "OPTIONS",
    headers: { Origin: "null", "Access-Control-Request-Headers": "authorization" },
  });

  expect(
    ["origin", "headers", "credentials"].map((name) => headers.get(`access-control-allow-${name}`)),
  ).toEqual(["*", "authorization", null]);
});

test("the log holds no secret from a path, query, header or body", async () => {
  const secret = "top-secret-value";
  const headers = { Authorization: `Bearer ${secret}`, "X-Request-Id": "logged-request" };
  await fetch(`${server.url}/review/${secret}?grant=${secret}`, { headers });
  await fetch(`${server.url}/api/v1/review-links/${secret}`, { headers });
  await fetch(`${server.url}/api/v1/auth/login`, { method: "POST", headers, body: `{"${secret}` });

  await expect
    .poll(() => logLines.filter((line) => line.includes("logged-request")))
    .toHaveLength(3);
  expect(logLines.join()).not.toContain(secret);
});

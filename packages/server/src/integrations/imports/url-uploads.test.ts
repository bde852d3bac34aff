import { MAX_FILE_BYTES } from "@cropmark/contract/files/schemas";
import { afterAll, expect, test } from "vitest";
import { createProject } from "../../../../../dev/scenario/proofs.ts";
import { createTeam } from "../../../../../dev/scenario/team.ts";
import { createPng } from "../../../../../test/support/artwork.ts";
import { createApiKey } from "../../../../../test/support/integrations.ts";
import { startFileHost } from "../../../../../test/support/stand-ins/file-host.ts";
import { STAND_IN_ENVIRONMENT } from "../../../../../test/support/stand-ins/http-stand-in.ts";
import { setUpTestServer } from "../../../../../test/support/test-server.ts";

const server = await setUpTestServer({ environment: STAND_IN_ENVIRONMENT });
const team = await createTeam(server);
const { api } = await createApiKey(team);
const host = await startFileHost();
afterAll(() => host[Symbol.asyncDispose]());

async function uploadFromUrl(url: string) {
  const { id } = await createProject(team);
  const upload = await api.call("createUrlUpload", { params: { id }, body: { url } });
  await server.waitForJobs();
  await server.runScheduledJobs();
  return api.call("getUrlUpload", { params: { id, uploadId: upload.id } });
}

function serveRedirect(path: string, location: string) {
  return host.serve(path, { status: 302, headers: { location } });
}

test("a download follows redirects and keeps the name that it is given", async () => {
  const headers = {
    "content-disposition": "attachment; filename*=UTF-8''%E4%B8%AD%E6%96%87%20%231.png",
  };
  host.serve("/blob", { headers, body: await createPng() });
  const { versionId } = await uploadFromUrl(serveRedirect("/share", "/blob"));

  expect(await api.call("getVersion", { params: { id: versionId! } })).toMatchObject({
    fileName: "中文 #1.png",
    renderState: "ready",
  });
});

test("a temporary failure is retried", async () => {
  host.nextReplies.push({ status: 503 });

  expect(await uploadFromUrl(host.serve("/busy.png", { body: await createPng() }))).toMatchObject({
    state: "succeeded",
    error: null,
  });
});

test("a redirect to a host that is not allowed is never requested", async () => {
  const target = host
    .serve("/private.png", { body: await createPng() })
    .replace("127.0.0.1", "localhost");
  const upload = await uploadFromUrl(serveRedirect("/public.png", target));

  expect(upload).toMatchObject({
    state: "failed",
    error: expect.stringContaining("private network"),
  });
  expect(host.requests.map(({ url }) => url.pathname)).not.toContain("/private.png");
});

test.each([
  ["a redirect loop", { status: 302, headers: { location: "/file" } }, "redirects"],
  [
    "a file over the limit",
    { headers: { "content-length": String(MAX_FILE_BYTES + 1) }, body: "x" },
    "200 MB",
  ],
  ["a web page", { body: "<!doctype html><title>Sign in</title>" }, "isn’t supported"],
])("%s fails with its cause", async (_cause, reply, expected) => {
  expect(await uploadFromUrl(host.serve("/file", reply))).toMatchObject({
    state: "failed",
    versionId: null,
    error: expect.stringContaining(expected),
  });
});

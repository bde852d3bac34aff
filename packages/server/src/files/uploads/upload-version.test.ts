import { createHash, randomUUID } from "node:crypto";
import { once } from "node:events";
import { readdir } from "node:fs/promises";
import http from "node:http";
import { Readable } from "node:stream";
import { MAX_FILE_BYTES } from "@cropmark/contract/files/schemas";
import { beforeEach, describe, expect, onTestFinished, test } from "vitest";
import { createProject, uploadVersion } from "../../../../../dev/scenario/proofs.ts";
import { createTeam } from "../../../../../dev/scenario/team.ts";
import { createPng } from "../../../../../test/support/artwork.ts";
import { listEvents } from "../../../../../test/support/projects.ts";
import { setUpTestServer } from "../../../../../test/support/test-server.ts";
import { StorageFullError } from "../../storage/storage.ts";

const png = await createPng();
const server = await setUpTestServer();
const team = await createTeam(server);
let project, initialFileCount;

/** Counts originals and partial files. */
async function countUploadedFiles() {
  const options = { recursive: true, withFileTypes: true };
  const entries = await readdir(server.services.settings.storageDirectory, options);
  return entries.filter((entry) => /(originals|partial)$/.test(entry.parentPath)).length;
}

beforeEach(async () => {
  project = await createProject(team);
  await server.waitForJobs();
  initialFileCount = await countUploadedFiles();
});

function createForm(...entries) {
  const form = new FormData();
  for (const [name, value] of entries) form.append(name, value);
  return form;
}

function createFilePart(fileName = "label.png", content = png) {
  return ["file", new File([content], fileName)];
}

function getUploadUrl(query = "") {
  return `${server.url}/api/v1/projects/${project.id}/assets${query}`;
}

function getHeaders(headers) {
  return { Authorization: `Bearer ${team.owner.token}`, ...headers };
}

async function postUpload(body, { query, headers } = {}) {
  const options = { method: "POST", headers: getHeaders(headers), body, duplex: "half" };
  const response = await fetch(getUploadUrl(query), options);
  return { status: response.status, ...(await response.json()) };
}

function startUpload(headers) {
  const options = { method: "POST", headers: getHeaders(headers) };
  return http.request(getUploadUrl("?fileName=a.png"), options).on("error", () => undefined);
}

function* padPng(sizeBytes) {
  const padding = Buffer.alloc(1024 * 1024);
  yield png;
  for (let remaining = sizeBytes - png.length; remaining > 0; remaining -= padding.length) {
    yield padding.subarray(0, remaining);
  }
}

function listAssets() {
  return team.owner.api.listAll("listAssets", { params: { id: project.id } });
}

async function expectNothingSaved() {
  await expect.poll(countUploadedFiles).toBe(initialFileCount);
  expect(await listAssets()).toEqual([]);
}

describe("an accepted upload", () => {
  test("becomes version 1 of a new file, typed by its bytes", async () => {
    const version = await postUpload(createForm(createFilePart("photo.jpeg")));

    expect(version).toMatchObject({
      status: 201,
      number: 1,
      fileName: "photo.jpeg",
      mimeType: "image/png",
      sizeBytes: png.length,
      sha256: createHash("sha256").update(png).digest("hex"),
      renderState: "pending",
      uploadedBy: team.owner.user.id,
    });
    expect(await listAssets()).toMatchObject([{ currentVersionId: version.id }]);
  });

  test("is logged, and logged again once it has rendered", async () => {
    await uploadVersion(team.owner, { projectId: project.id });

    const types = (await listEvents(team.owner.api, project.id)).map((event) => event.type);
    expect(types).toEqual(["project.created", "version.created", "version.rendered"]);
  });

  test("may be a raw body with its name in the query", async () => {
    const version = await postUpload(png, { query: `?fileName=${encodeURIComponent("ü 1.png")}` });

    expect(version).toMatchObject({ status: 201, fileName: "ü 1.png", sizeBytes: png.length });
  });

  test("prefers the fileName field to the name of the part", async () => {
    const form = createForm(["fileName", "Front.png"], createFilePart("cache-17.png"));

    expect(await postUpload(form)).toMatchObject({ fileName: "Front.png" });
  });

  test("honours an assetId that follows the file", async () => {
    const { assetId } = await postUpload(createForm(createFilePart()));

    const version = await postUpload(createForm(createFilePart(), ["assetId", assetId]));

    expect(version).toMatchObject({ assetId, number: 2 });
  });

  test("gets the next number when others arrive at the same time", async () => {
    const { assetId } = await postUpload(createForm(createFilePart()));
    const upload = () => postUpload(createForm(["assetId", assetId], createFilePart()));

    const versions = await Promise.all([upload(), upload(), upload(), upload()]);

    expect(versions.map((version) => version.number).toSorted()).toEqual([2, 3, 4, 5]);
    expect(await listAssets()).toMatchObject([{ currentVersion: { number: 5 } }]);
  });

  test("is stored once when it is repeated with its Idempotency-Key", async () => {
    const headers = { "Idempotency-Key": randomUUID() };

    const first = await postUpload(createForm(createFilePart()), { headers });
    const repeat = await postUpload(createForm(createFilePart()), { headers });

    await server.waitForJobs();
    expect(first.id).toBe(headers["Idempotency-Key"]);
    expect(repeat).toEqual(first);
    expect(await countUploadedFiles()).toBe(initialFileCount + 1);
  });

  test("may be exactly 200 MB", async () => {
    const body = Readable.from(padPng(MAX_FILE_BYTES));

    const version = await postUpload(body, { query: "?fileName=large.png" });

    expect(version).toMatchObject({ status: 201, sizeBytes: MAX_FILE_BYTES });
  });
});

describe("a refused upload leaves nothing behind", () => {
  test("an unsupported type is told the supported ones", async () => {
    const refusal = await postUpload(createForm(createFilePart("a.png", Buffer.alloc(3e6, "x"))));

    expect(refusal.status).toBe(415);
    expect(refusal.error.message).toContain("JPEG, PNG, WebP, TIFF, PDF, SVG, PSD");
    await expectNothingSaved();
  });

  test("one byte over 200 MB is too large", async () => {
    const body = Readable.from(padPng(MAX_FILE_BYTES + 1));

    const refusal = await postUpload(body, { query: "?fileName=large.png" });

    expect(refusal.status).toBe(413);
    expect(refusal.error.message).toContain("200 MB");
    await expectNothingSaved();
  });

  test("a declared length over the limit is refused before the body arrives", async () => {
    const request = startUpload({ "Content-Length": 2 * MAX_FILE_BYTES });
    request.flushHeaders();

    const [response] = await once(request, "response");
    request.destroy();

    expect(response.statusCode).toBe(413);
  });

  test.each([
    ["an empty file", createForm(createFilePart("a.png", "")), 415],
    ["a form without a file", createForm(["fileName", "a.png"]), 400],
    ["a form with two files", createForm(createFilePart(), createFilePart()), 400],
    ["a raw body without a name", png, 400],
    ["a malformed assetId", createForm(["assetId", "7"], createFilePart()), 400],
    ["an unknown assetId", createForm(["assetId", randomUUID()], createFilePart()), 404],
  ])("%s", async (_description, body, expectedStatus) => {
    expect((await postUpload(body)).status).toBe(expectedStatus);
    await expectNothingSaved();
  });

  test.each([
    ["no boundary", "multipart/form-data", "text"],
    ["a malformed part header", "multipart/form-data; boundary=b", "--b\r\n x\r\n\r\n\r\n--b--"],
    ["no end", "multipart/form-data; boundary=b", "--b\r\n"],
  ])("a multipart body with %s", async (_description, contentType, body) => {
    const refusal = await postUpload(body, { headers: { "Content-Type": contentType } });

    expect(refusal.status).toBe(400);
    await expectNothingSaved();
  });

  test.each([
    ["raw", "image/png", ""],
    [
      "multipart",
      "multipart/form-data; boundary=b",
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a.png"\r\n\r\n',
    ],
  ])("a %s upload that is cut off", async (_description, contentType, partHeader) => {
    const request = startUpload({ "Content-Type": contentType });
    request.write(Buffer.concat([Buffer.from(partHeader), ...padPng(500_000)]));
    await expect.poll(countUploadedFiles).toBe(initialFileCount + 1);

    request.destroy();

    await expectNothingSaved();
  });

  test("a file of another project takes no version", async () => {
    const otherProject = await createProject(team);
    const { assetId } = await uploadVersion(team.owner, { projectId: otherProject.id });

    const refusal = await postUpload(createForm(["assetId", assetId], createFilePart()));

    expect(refusal.status).toBe(404);
  });

  test("a full disk gets a plain message", async () => {
    const { storage } = server.services;
    server.services.storage = { ...storage, write: () => Promise.reject(new StorageFullError()) };
    onTestFinished(() => void (server.services.storage = storage));

    const refusal = await postUpload(createForm(createFilePart()));

    expect(refusal.status).toBe(507);
    expect(refusal.error.message).toContain("out of storage space");
    await expectNothingSaved();
  });
});

import { hash, randomBytes } from "node:crypto";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { PassThrough, Readable } from "node:stream";
import { buffer, text } from "node:stream/consumers";
import { probeStorage } from "@cropmark/server/storage/create-storage";
import { createS3Client, getXmlText } from "@cropmark/server/storage/s3/s3-client";
import { s3SettingsSchema } from "@cropmark/server/storage/s3/s3-settings";
import { createS3Storage } from "@cropmark/server/storage/s3/s3-storage";
import { chunk, range } from "es-toolkit";
import { afterAll, expect, test } from "vitest";
import { startBucket } from "./support/bucket.ts";

const PART_BYTES = 5 * 1024 * 1024;

const bucket = await startBucket();
const cacheDirectory = await mkdtemp(path.join(tmpdir(), "cropmark-cache-"));
const settings = s3SettingsSchema.parse(bucket.variables);
const storage = createS3Storage(settings, cacheDirectory);
const client = createS3Client(settings);
afterAll(async () => {
  bucket.stop();
  await rm(cacheDirectory, { recursive: true });
});

async function countUnfinishedParts() {
  const uploads = await client.fetchXml({ method: "GET", query: { uploads: "" } });
  const [key, uploadId] = [getXmlText(uploads, "Key"), getXmlText(uploads, "UploadId")];
  if (!uploadId) return 0;
  const parts = await client.fetchXml({ method: "GET", key, query: { uploadId } });
  return parts.getElementsByTagName("Part").length;
}

/** Begins a write, and leaves it waiting for more content after its first part. */
async function startUnfinishedWrite(key: string) {
  const content = new PassThrough();
  content.write(randomBytes(PART_BYTES + 1));
  const writing = storage.write(key, content);
  await expect.poll(countUnfinishedParts).toBe(1);
  return { content, writing };
}

test.each([1, PART_BYTES - 1, PART_BYTES, PART_BYTES + 1, 2 * PART_BYTES])(
  "a stream of %i bytes is read back unchanged",
  async (sizeBytes) => {
    const content = randomBytes(sizeBytes);
    const key = `streams/${sizeBytes}`;
    await storage.write(key, Readable.from([content.subarray(0, 1), content.subarray(1)]));

    const file = (await storage.read(key))!;

    expect(file.sizeBytes).toBe(sizeBytes);
    expect(hash("sha256", await buffer(file.stream))).toBe(hash("sha256", content));
  },
);

test("a failed write keeps the earlier content and leaves no parts", async () => {
  await storage.write("failed", Buffer.from("complete"));
  const { content, writing } = await startUnfinishedWrite("failed");

  content.destroy(new Error("Connection reset"));

  await expect(writing).rejects.toThrow("Connection reset");
  expect(await text((await storage.read("failed"))!.stream)).toBe("complete");
  expect(await countUnfinishedParts()).toBe(0);
});

test("removePartialWrites frees only the uploads that began before the cutoff", async () => {
  const { content, writing } = await startUnfinishedWrite("abandoned");

  await storage.removePartialWrites(new Date(Date.now() - 3_600_000));
  expect(await countUnfinishedParts()).toBe(1);
  await storage.removePartialWrites(new Date(Date.now() + 3_600_000));
  expect(await countUnfinishedParts()).toBe(0);

  content.end();
  await expect(writing).rejects.toThrow("NoSuchUpload");
});

test("a removed key reads as null", async () => {
  await storage.write("removed", Buffer.from("content"));
  await storage.remove("removed");

  expect(await storage.read("removed")).toBeNull();
});

test("list follows the store's pages, and keeps to the prefix", async () => {
  const keys = range(1001).map((index) => `many/${index}`);
  for (const batch of chunk([...keys, "many-more/0"], 20)) {
    await Promise.all(batch.map((key) => storage.write(key, Buffer.alloc(0))));
  }

  const entries = await Readable.from(storage.list("many")).toArray();

  expect(entries.map(({ key }) => key).toSorted()).toEqual(keys.toSorted());
});

test("getLocalPath gives a local copy", async () => {
  await storage.write("local", Buffer.from("content"));

  expect(await readFile(await storage.getLocalPath("local"), "utf8")).toBe("content");
});

test.each([
  ["SignatureDoesNotMatch", { secretAccessKey: "wrong" }],
  ["NoSuchBucket", { bucketUrl: `${settings.bucketUrl}-missing` }],
])("the start-up probe reports %s", async (code, overrides) => {
  const misconfigured = createS3Storage({ ...settings, ...overrides }, cacheDirectory);

  await expect(probeStorage(misconfigured)).rejects.toThrow(code);
});

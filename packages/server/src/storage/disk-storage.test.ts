import { mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { Readable } from "node:stream";
import { text } from "node:stream/consumers";
import { afterAll, expect, test } from "vitest";
import { createDiskStorage } from "./disk-storage.ts";
import { StorageFullError } from "./storage.ts";

const directory = await mkdtemp(path.join(tmpdir(), "cropmark-storage-"));
const storage = createDiskStorage(directory);
afterAll(() => rm(directory, { recursive: true }));

async function* failAfterOneChunk(error: Error) {
  yield Buffer.from("partial");
  throw error;
}

test("a failed write keeps the earlier content and leaves no partial file", async () => {
  await storage.write("a/file", Buffer.from("complete"));
  const content = Readable.from(failAfterOneChunk(new Error("Connection reset")));

  await expect(storage.write("a/file", content)).rejects.toThrow("Connection reset");
  expect(await text((await storage.read("a/file"))!.stream)).toBe("complete");
  expect(await readdir(path.join(directory, ".partial"))).toEqual([]);
});

test("ENOSPC becomes a StorageFullError", async () => {
  const content = Readable.from(
    failAfterOneChunk(Object.assign(new Error("No space"), { code: "ENOSPC" })),
  );

  await expect(storage.write("full", content)).rejects.toBeInstanceOf(StorageFullError);
});

test("a missing key reads as null", async () => {
  expect(await storage.read("missing")).toBeNull();
});

test("list gives only the keys under the prefix", async () => {
  for (const key of ["pages/1/a/tile", "pages/10/tile"]) await storage.write(key, Buffer.from(key));

  const entries = await Readable.from(storage.list("pages/1")).toArray();

  expect(entries).toMatchObject([{ key: "pages/1/a/tile", sizeBytes: 14 }]);
});

test.each(["", "../outside", "a/../../outside", "/absolute", ".partial/a"])(
  "the key %j is refused",
  async (key) => {
    await expect(storage.read(key)).rejects.toThrow("Invalid storage key");
  },
);

import { existsSync } from "node:fs";
import { mkdtemp, readFile, rm, utimes } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { Readable } from "node:stream";
import { expect, onTestFinished, test } from "vitest";
import { createLocalCache } from "./local-cache.ts";

/** Each file's content is its key, so a one-letter key takes one byte. */
async function createCache(limitBytes: number) {
  const directory = await mkdtemp(path.join(tmpdir(), "cropmark-cache-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  const downloadedKeys: string[] = [];
  async function download(key: string) {
    downloadedKeys.push(key);
    return Readable.from([key]);
  }
  return { downloadedKeys, getLocalPath: createLocalCache({ directory, limitBytes, download }) };
}

test("concurrent and later requests for a key share one download", async () => {
  const { getLocalPath, downloadedKeys } = await createCache(10);

  await Promise.all([getLocalPath("a"), getLocalPath("a")]);

  expect(await readFile(await getLocalPath("a"), "utf8")).toBe("a");
  expect(downloadedKeys).toEqual(["a"]);
});

test("a cache over its limit evicts the least recently used copy", async () => {
  const { getLocalPath } = await createCache(2);
  const filePaths = await Promise.all(["a", "b", "c"].map(getLocalPath));
  for (const [index, filePath] of filePaths.entries()) await utimes(filePath, index, index);

  await getLocalPath("a");
  await getLocalPath("d");

  expect(filePaths.map(existsSync)).toEqual([true, false, true]);
});

test("a copy that a renderer may be about to open is not evicted", async () => {
  const { getLocalPath } = await createCache(0);
  const filePath = await getLocalPath("a");

  await getLocalPath("b");

  expect(existsSync(filePath)).toBe(true);
});

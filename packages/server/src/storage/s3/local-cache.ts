import { hash } from "node:crypto";
import { utimes } from "node:fs/promises";
import type { Readable } from "node:stream";
import { sortBy, sumBy } from "es-toolkit";
import { MINUTE_MS } from "../../durations.ts";
import { ignoreMissingFile } from "../../error-codes.ts";
import { createDiskStorage } from "../disk-storage.ts";
import type { StorageEntry } from "../storage.ts";

const CACHE_PREFIX = "s3-cache";
/** A queued render or a report may open a path this long after it was handed out. */
const MIN_RETENTION_MS = 15 * MINUTE_MS;

interface LocalCacheOptions {
  directory: string;
  limitBytes: number;
  download: (key: string) => Promise<Readable>;
}

/**
 * Returns a function that gives the path of a key's local copy. A copy's modification time is its
 * last use, so the processes of one machine can share `directory`.
 */
export function createLocalCache(options: LocalCacheOptions): (key: string) => Promise<string> {
  const { directory, limitBytes, download } = options;
  const disk = createDiskStorage(directory);
  const pendingPathsByKey = new Map<string, Promise<string>>();

  async function evictLeastRecentlyUsed(): Promise<void> {
    const cutoff = new Date(Date.now() - MIN_RETENTION_MS);
    const entries: StorageEntry[] = [];
    for await (const entry of disk.list(CACHE_PREFIX)) entries.push(entry);
    let totalBytes = sumBy(entries, (entry) => entry.sizeBytes);
    for (const { key, sizeBytes, modifiedAt } of sortBy(entries, ["modifiedAt"])) {
      if (totalBytes <= limitBytes || modifiedAt > cutoff) break;
      await disk.remove(key);
      totalBytes -= sizeBytes;
    }
    await disk.removePartialWrites(cutoff);
  }

  async function findOrDownload(key: string): Promise<string> {
    const cacheKey = `${CACHE_PREFIX}/${hash("sha256", key)}`;
    const filePath = await disk.getLocalPath(cacheKey);
    const now = new Date();
    const isCached = await utimes(filePath, now, now).then(() => true, ignoreMissingFile);
    if (isCached) return filePath;
    await evictLeastRecentlyUsed();
    await disk.write(cacheKey, await download(key));
    return filePath;
  }

  return (key) => {
    const pendingPath =
      pendingPathsByKey.get(key) ??
      findOrDownload(key).finally(() => pendingPathsByKey.delete(key));
    pendingPathsByKey.set(key, pendingPath);
    return pendingPath;
  };
}

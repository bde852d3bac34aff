import { randomUUID } from "node:crypto";
import { createWriteStream, mkdirSync } from "node:fs";
import { mkdir, open, opendir, rename, rm, stat } from "node:fs/promises";
import path from "node:path";
import type { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { hasErrorCode, ignoreMissingFile } from "../error-codes.ts";
import { StorageFullError, type Storage, type StorageEntry, type StoredFile } from "./storage.ts";

// No segment starts with a dot, so a key can neither leave the directory nor name a partial file.
const KEY_PATTERN = /^\w[\w.@-]*(\/\w[\w.@-]*)*\/?$/;
const WRITE_BUFFER_BYTES = 1024 * 1024;

async function* listFiles(rootDirectory: string, prefix: string): AsyncIterable<StorageEntry> {
  const entries = await opendir(path.join(rootDirectory, prefix)).catch(ignoreMissingFile);
  for await (const { name } of entries ?? []) {
    const key = `${prefix}/${name}`;
    const stats = await stat(path.join(rootDirectory, key)).catch(ignoreMissingFile);
    if (stats?.isDirectory()) yield* listFiles(rootDirectory, key);
    else if (stats) yield { key, sizeBytes: stats.size, modifiedAt: stats.mtime };
  }
}

export function createDiskStorage(directory: string): Storage {
  const partialDirectory = path.join(directory, ".partial");
  mkdirSync(partialDirectory, { recursive: true });

  function resolveKey(key: string): string {
    if (!KEY_PATTERN.test(key)) throw new Error(`Invalid storage key ${JSON.stringify(key)}`);
    return path.join(directory, key);
  }

  async function write(key: string, content: Readable | Uint8Array): Promise<void> {
    const filePath = resolveKey(key);
    const partialPath = path.join(partialDirectory, randomUUID());
    const output = createWriteStream(partialPath, {
      flush: true,
      highWaterMark: WRITE_BUFFER_BYTES,
    });
    const outputClosed = new Promise<void>((resolve) => output.once("close", resolve));
    try {
      await pipeline(content instanceof Uint8Array ? [content] : content, output);
      await mkdir(path.dirname(filePath), { recursive: true });
      await rename(partialPath, filePath);
    } catch (error) {
      // `content` can fail before the partial file has been opened.
      await outputClosed;
      await rm(partialPath, { force: true });
      if (!hasErrorCode(error, ["ENOSPC", "EDQUOT"])) throw error;
      throw new StorageFullError(`No space left in ${directory}`, { cause: error });
    }
  }

  async function read(key: string): Promise<StoredFile | null> {
    const handle = await open(resolveKey(key)).catch(ignoreMissingFile);
    if (!handle) return null;
    const { size } = await handle.stat();
    return { stream: handle.createReadStream(), sizeBytes: size };
  }

  async function removePartialWrites(cutoff: Date): Promise<void> {
    for await (const { key, modifiedAt } of listFiles(partialDirectory, ".")) {
      if (modifiedAt < cutoff) await rm(path.join(partialDirectory, key), { force: true });
    }
  }

  return {
    write,
    read,
    removePartialWrites,
    list: (prefix) => listFiles(directory, prefix),
    remove: async (key) => rm(resolveKey(key), { force: true }),
    getLocalPath: async (key) => resolveKey(key),
  };
}

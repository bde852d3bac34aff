import { randomUUID } from "node:crypto";
import { createWriteStream, mkdirSync } from "node:fs";
import { access, mkdir, open, rename, rm } from "node:fs/promises";
import path from "node:path";
import type { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { StorageFullError, type Storage, type StoredFile } from "./storage.ts";

// No segment starts with a dot, so a key can neither leave the directory nor name a partial file.
const KEY_PATTERN = /^\w[\w.@-]*(\/\w[\w.@-]*)*\/?$/;
const WRITE_BUFFER_BYTES = 1024 * 1024;

function hasErrorCode(error: unknown, codes: string[]): boolean {
  return error instanceof Error && "code" in error && codes.includes(String(error.code));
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
    try {
      const handle = await open(resolveKey(key));
      const { size } = await handle.stat();
      return { stream: handle.createReadStream(), sizeBytes: size };
    } catch (error) {
      if (hasErrorCode(error, ["ENOENT"])) return null;
      throw error;
    }
  }

  async function exists(key: string): Promise<boolean> {
    try {
      await access(resolveKey(key));
      return true;
    } catch (error) {
      if (hasErrorCode(error, ["ENOENT"])) return false;
      throw error;
    }
  }

  return {
    write,
    read,
    exists,
    remove: async (key) => rm(resolveKey(key), { force: true }),
    removePrefix: async (prefix) => rm(resolveKey(prefix), { force: true, recursive: true }),
    getLocalPath: async (key) => resolveKey(key),
  };
}

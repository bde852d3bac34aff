import type { Readable } from "node:stream";

export interface StoredFile {
  stream: Readable;
  sizeBytes: number;
}

export interface StorageEntry {
  key: string;
  sizeBytes: number;
  modifiedAt: Date;
}

/**
 * Keys are slash-separated paths chosen by the server, never a user's file name. Every method of a
 * remote back end throws StorageUnavailableError during an outage.
 */
export interface Storage {
  /**
   * Readers see the whole content or none of it. If `content` errors, nothing is stored and that
   * error is thrown. Throws StorageFullError when there is no space.
   */
  write(key: string, content: Readable | Uint8Array): Promise<void>;
  /** Gives null when `key` does not exist. The caller consumes or destroys the stream. */
  read(key: string): Promise<StoredFile | null>;
  /** Lists every key under `prefix/`, in no particular order. */
  list(prefix: string): AsyncIterable<StorageEntry>;
  /** Does nothing when `key` does not exist. */
  remove(key: string): Promise<void>;
  /** Frees the space of writes that a killed process left unfinished before `cutoff`. */
  removePartialWrites(cutoff: Date): Promise<void>;
  /** Gives a read-only path on this machine. A remote back end first downloads the file. */
  getLocalPath(key: string): Promise<string>;
}

export class StorageFullError extends Error {
  override name = "StorageFullError";
}

export class StorageUnavailableError extends Error {
  override name = "StorageUnavailableError";
}

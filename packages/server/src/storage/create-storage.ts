import type { Settings } from "../settings.ts";
import { createDiskStorage } from "./disk-storage.ts";
import { createS3Storage } from "./s3/s3-storage.ts";
import type { Storage } from "./storage.ts";

export function createStorage({ s3, storageDirectory }: Settings): Storage {
  return s3 ? createS3Storage(s3, storageDirectory) : createDiskStorage(storageDirectory);
}

/** Rejects when `storage` is unreachable, or refuses the bucket or the credentials. */
export async function probeStorage(storage: Storage): Promise<void> {
  await storage.list("probe")[Symbol.asyncIterator]().next();
}

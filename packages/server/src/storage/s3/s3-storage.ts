import type { Readable } from "node:stream";
import { hasErrorCode } from "../../error-codes.ts";
import type { Storage, StorageEntry, StoredFile } from "../storage.ts";
import { createLocalCache } from "./local-cache.ts";
import { abortStaleUploads, uploadStream } from "./multipart-upload.ts";
import { createS3Client, getXmlText } from "./s3-client.ts";
import type { S3Settings } from "./s3-settings.ts";

export function createS3Storage(settings: S3Settings, cacheDirectory: string): Storage {
  const client = createS3Client(settings);

  async function write(key: string, content: Readable | Uint8Array): Promise<void> {
    if (content instanceof Uint8Array)
      await client.sendCommand({ method: "PUT", key, body: content });
    else await uploadStream(client, { key, content });
  }

  async function read(key: string): Promise<StoredFile | null> {
    try {
      const { body, headers } = await client.sendRequest({ method: "GET", key });
      return { stream: body, sizeBytes: Number(headers["content-length"]) };
    } catch (error) {
      if (hasErrorCode(error, ["NoSuchKey"])) return null;
      throw error;
    }
  }

  async function* list(prefix: string): AsyncIterable<StorageEntry> {
    const query: Record<string, string> = { "list-type": "2", prefix: `${prefix}/` };
    do {
      const page = await client.fetchXml({ method: "GET", query });
      for (const entry of page.getElementsByTagName("Contents")) {
        yield {
          key: getXmlText(entry, "Key"),
          sizeBytes: Number(getXmlText(entry, "Size")),
          modifiedAt: new Date(getXmlText(entry, "LastModified")),
        };
      }
      query["continuation-token"] = getXmlText(page, "NextContinuationToken");
    } while (query["continuation-token"]);
  }

  async function remove(key: string): Promise<void> {
    await client.sendCommand({ method: "DELETE", key });
  }

  return {
    write,
    read,
    list,
    remove,
    removePartialWrites: (cutoff) => abortStaleUploads(client, cutoff),
    getLocalPath: createLocalCache({
      directory: cacheDirectory,
      limitBytes: settings.cacheLimitBytes,
      download: async (key) => (await client.sendRequest({ method: "GET", key })).body,
    }),
  };
}

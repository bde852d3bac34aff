import { hash } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import { homedir } from "node:os";
import path from "node:path";
import { type HttpResponse, sendWithFetch, type UploadRequest } from "@cropmark/client/transport";
import type { Runtime } from "../core/account.ts";
import type { HostStorage } from "../core/host.ts";

const UPLOAD_CHUNK_BYTES = 64 * 1024;

// Outside Inkscape's profile, which people copy and share.
const STORAGE_DIRECTORY = path.join(
  process.env.XDG_CONFIG_HOME || path.join(homedir(), ".config"),
  "cropmark",
);

function getItemPath(key: string): string {
  return path.join(STORAGE_DIRECTORY, `${hash("sha256", key)}.json`);
}

const storage: HostStorage = {
  getItem: async (key) =>
    existsSync(getItemPath(key)) ? readFile(getItemPath(key), "utf8") : null,
  async setItem(key, value) {
    await mkdir(STORAGE_DIRECTORY, { recursive: true, mode: 0o700 });
    await writeFile(getItemPath(key), value, { mode: 0o600 });
  },
};

/** Streams the body in chunks, so that progress keeps a slow upload from timing out. */
function uploadFile({
  method,
  url,
  headers,
  signal,
  file,
  onProgress,
}: UploadRequest<ArrayBuffer>): Promise<HttpResponse> {
  const totalBytes = file.source.byteLength;
  let sentBytes = 0;
  const body = new ReadableStream({
    pull(controller) {
      const chunk = new Uint8Array(file.source).subarray(sentBytes, sentBytes + UPLOAD_CHUNK_BYTES);
      sentBytes += chunk.length;
      onProgress({ sentBytes, totalBytes });
      if (chunk.length > 0) controller.enqueue(chunk);
      else controller.close();
    },
  });
  const request = { method, url, headers, signal, body, duplex: "half" };
  return sendWithFetch(request);
}

export const runtime: Runtime = { storage, transport: { send: sendWithFetch, upload: uploadFile } };

import { createHash } from "node:crypto";
import { Readable } from "node:stream";
import { MAX_FILE_BYTES } from "@cropmark/contract/files/schemas";
import { ApiError } from "@cropmark/contract/http/errors";
import { DETECTION_BYTE_COUNT, detectMimeType } from "@cropmark/render/file-format";
import { withStrayFileCheck } from "../../cleanup/stray-files.ts";
import type { Services } from "../../services.ts";
import { generateOriginalKey } from "../storage-keys.ts";
import type { VersionRow } from "../tables.ts";

export type StoredOriginal = Pick<VersionRow, "storagePath" | "mimeType" | "sizeBytes" | "sha256">;

type Content = AsyncIterable<Uint8Array>;

export function checkFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new ApiError({ code: "too_large", message: "This file is over the limit of 200 MB" });
  }
}

async function requireSupportedType(headChunks: Uint8Array[]): Promise<string> {
  const head = Buffer.concat(headChunks).subarray(0, DETECTION_BYTE_COUNT);
  const mimeType = await detectMimeType(head);
  if (mimeType) return mimeType;
  const problem = head.length === 0 ? "This file is empty" : "This type of file isn’t supported";
  throw new ApiError({
    code: "unsupported_file",
    message: `${problem}. Use JPEG, PNG, WebP, TIFF, PDF, SVG, PSD, PSB, AI, HEIC, AVIF or GIF.`,
  });
}

/** Streams `content` to storage, and stops as soon as it proves too large or unsupported. */
async function storeOriginal(
  { storage }: Services,
  { storagePath, content }: { storagePath: string; content: Content },
): Promise<StoredOriginal> {
  const hash = createHash("sha256");
  const headChunks: Uint8Array[] = [];
  let sizeBytes = 0;
  let mimeType = "";

  async function* inspectContent(): Content {
    for await (const chunk of content) {
      sizeBytes += chunk.length;
      checkFileSize(sizeBytes);
      if (!mimeType) headChunks.push(chunk);
      if (sizeBytes >= DETECTION_BYTE_COUNT) mimeType ||= await requireSupportedType(headChunks);
      hash.update(chunk);
      yield chunk;
    }
    mimeType ||= await requireSupportedType(headChunks);
  }

  await storage.write(storagePath, Readable.from(inspectContent(), { objectMode: false }));
  return { storagePath, mimeType, sizeBytes, sha256: hash.digest("hex") };
}

/**
 * Stores `content` outside any transaction and passes it to `commit`, which calls `addVersion` in
 * a write. The file is removed again if no version refers to it afterwards.
 */
export function withStoredOriginal<Result>(
  services: Services,
  upload: { content: Content; commit(original: StoredOriginal): Promise<Result> },
): Promise<Result> {
  const storagePath = generateOriginalKey();
  return withStrayFileCheck(services, storagePath, async () =>
    upload.commit(await storeOriginal(services, { storagePath, content: upload.content })),
  );
}

import { pipeline } from "node:stream/promises";
import { detectMimeType } from "@cropmark/render/file-format";
import contentDisposition from "content-disposition";
import type { Response } from "express";
import type { Services } from "../services.ts";
import type { Storage, StoredFile } from "../storage/storage.ts";

const IMMUTABLE_CACHE_CONTROL = "private, max-age=31536000, immutable";

interface Attachment {
  storagePath: string;
  fileName: string;
  mimeType: string;
}

export async function requireFile(storage: Storage, key: string): Promise<StoredFile> {
  const file = await storage.read(key);
  if (!file) throw new Error(`Storage has no file at key ${key}`);
  return file;
}

export async function sendImage(
  response: Response,
  { image, cacheControl = IMMUTABLE_CACHE_CONTROL }: { image: Buffer; cacheControl?: string },
): Promise<void> {
  response.set({ "Content-Type": await detectMimeType(image), "Cache-Control": cacheControl });
  response.send(image);
}

export async function sendAttachment(
  { storage }: Services,
  { response, file }: { response: Response; file: Attachment },
): Promise<void> {
  const { stream, sizeBytes } = await requireFile(storage, file.storagePath);
  const asciiFileName = file.fileName.replaceAll(/[^ -~]/gu, "_");
  response.set({
    "Content-Type": file.mimeType,
    "Content-Length": String(sizeBytes),
    "Content-Disposition": contentDisposition(file.fileName, { fallback: asciiFileName }),
    "Content-Security-Policy": "default-src 'none'; sandbox",
  });
  await pipeline(stream, response);
}

import type { FileHandle } from "node:fs/promises";

const CHUNK_BYTES = 8 * 1024 * 1024;

/** Reads chunks concurrently, because filling fresh memory on one thread limits a large read. */
export async function readFileRange(
  file: FileHandle,
  { position, length }: { position: number; length: number },
): Promise<Buffer> {
  const bytes = Buffer.alloc(length);
  const reads = Array.from({ length: Math.ceil(length / CHUNK_BYTES) }, (_, index) => {
    const offset = index * CHUNK_BYTES;
    return file.read(bytes, offset, Math.min(CHUNK_BYTES, length - offset), position + offset);
  });
  await Promise.all(reads);
  return bytes;
}

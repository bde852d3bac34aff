import { closeSync, fstatSync, openSync, readSync } from "node:fs";

const BLOCK_BYTES = 16 * 1024;
const MAX_DICTIONARY_BYTES = 2048;

const STREAM_HEADER_PATTERN = /^obj\s*(<<.*?>>)\s*stream\r?\n/s;
const DIRECT_LENGTH_PATTERN = /\/Length\s+(\d+)\s*[/>]/;
const STREAM_END_PATTERN = /^\s*endstream/;

/** Matches object streams, ICC profiles and cross-reference streams. */
const REQUIRED_STREAM_PATTERN = /\/(?:N|XRef)\b/;

/** The end of the last stream that starts in `bytes`, unless its data is required. */
function findSkippableStreamEnd(bytes: Buffer): number {
  const objectStart = bytes.lastIndexOf(" obj") + 1;
  const text = bytes.toString("latin1", objectStart, objectStart + MAX_DICTIONARY_BYTES);
  const [header = "", dictionary = ""] = STREAM_HEADER_PATTERN.exec(text) ?? [];
  const length = DIRECT_LENGTH_PATTERN.exec(dictionary)?.[1];
  if (length === undefined || REQUIRED_STREAM_PATTERN.test(dictionary)) return 0;
  return objectStart + header.length + Number(length);
}

function isStreamEnd(descriptor: number, position: number): boolean {
  const bytes = Buffer.alloc(16);
  readSync(descriptor, bytes, { position });
  return STREAM_END_PATTERN.test(bytes.toString("latin1"));
}

/**
 * A PDF's bytes with long image, font and content data left as zeros. The object parser needs one
 * buffer of the whole file, and the parts that are never written cost neither time nor memory.
 */
export function readObjectBytes(filePath: string): Buffer {
  const descriptor = openSync(filePath, "r");
  try {
    const bytes = Buffer.alloc(fstatSync(descriptor).size);
    for (let position = 0; position < bytes.length;) {
      const block = bytes.subarray(position, position + BLOCK_BYTES);
      readSync(descriptor, block, { position });
      const streamEnd = findSkippableStreamEnd(block);
      const canSkip = streamEnd > block.length && isStreamEnd(descriptor, position + streamEnd);
      position += canSkip ? streamEnd : block.length;
    }
    return bytes;
  } finally {
    closeSync(descriptor);
  }
}

/** Reads the file's bytes for `view`, a subarray of the result of `readObjectBytes`. */
export function readSkippedBytes(filePath: string, view: Uint8Array): Buffer {
  const descriptor = openSync(filePath, "r");
  try {
    const bytes = Buffer.alloc(view.length);
    readSync(descriptor, bytes, { position: view.byteOffset });
    return bytes;
  } finally {
    closeSync(descriptor);
  }
}

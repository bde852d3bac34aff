import { once } from "node:events";
import type { Readable } from "node:stream";
import { ApiError, createFieldError } from "@cropmark/contract/http/errors";
import busboy, { type Busboy } from "busboy";
import { noop } from "es-toolkit";
import type { Request } from "express";

interface Upload {
  content: AsyncIterable<Uint8Array>;
  /** Complete once `content` has ended, because a field may follow the file. */
  fields: Record<string, string | undefined>;
}

const MULTIPART_LIMITS = { fields: 20, fieldSize: 4096 };

/** Stopping early must not destroy the socket, on which the refusal is still to be sent. */
function readChunks(stream: Readable): AsyncIterable<Uint8Array> {
  return stream.iterator({ destroyOnReturn: false });
}

/** Resolves with the first file, or with nothing when the parser closes without one. */
function waitForFile(parser: Busboy): Promise<Readable | void> {
  return new Promise((resolve) => {
    parser.once("file", (_name, stream) => resolve(stream)).once("close", resolve);
  });
}

async function* readMultipart(request: Request, fields: Upload["fields"]): Upload["content"] {
  const { headers } = request;
  const parser = busboy({ headers, defParamCharset: "utf8", limits: MULTIPART_LIMITS });
  let fileCount = 0;
  parser.on("field", (name, value) => {
    if (value) fields[name] = value;
  });
  parser.on("file", (_name, stream, { filename }) => {
    fields.fileName ??= filename;
    // The parser reports the same error.
    stream.on("error", noop);
    if (++fileCount > 1) stream.resume();
  });
  // A malformed part header is reported without ending the parser.
  parser.on("error", (error: Error) => parser.destroy(error));
  request.on("error", (error) => parser.destroy(error)).pipe(parser);

  const file = await waitForFile(parser);
  if (file) yield* readChunks(file);
  if (!parser.closed) await once(parser, "close");
  if (parser.errored) throw parser.errored;
  if (fileCount !== 1) throw createFieldError({ field: "file", message: "Send exactly one file" });
}

async function* readBody(request: Request, fields: Upload["fields"]): Upload["content"] {
  try {
    yield* request.is("multipart") ? readMultipart(request, fields) : readChunks(request);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    const message = "The upload was cut off or malformed. Nothing was saved.";
    throw new ApiError({ code: "invalid", message });
  } finally {
    // Browsers and phones read the response only after they have sent the whole body.
    request.unpipe().resume();
  }
}

/** Reads a file that was sent as a multipart form or as the raw request body. */
export function readUpload(request: Request): Upload {
  const fields = {};
  return { content: readBody(request, fields), fields };
}

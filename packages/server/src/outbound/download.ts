import path from "node:path";
import { unescape } from "node:querystring";
import type { Readable } from "node:stream";
import contentDisposition from "content-disposition";
import { attempt, noop } from "es-toolkit";
import type { Dispatcher } from "undici";
import { MINUTE_MS } from "../durations.ts";
import { OutboundError, rethrowNetworkError } from "./errors.ts";
import { openRequest, type OutboundSettings } from "./open-request.ts";
import { requireSuccess } from "./send-request.ts";

const MAX_REDIRECTS = 5;
const DOWNLOAD_TIMEOUT_MS = 10 * MINUTE_MS;
const REDIRECT_STATUSES = new Set([301, 302, 303, 307, 308]);

interface Download {
  content: AsyncIterable<Uint8Array>;
  /** The name in Content-Disposition, if there is one. */
  fileName: string | undefined;
  /** 0 when the server does not say. */
  declaredSizeBytes: number;
}

export function getUrlFileName(url: string): string {
  return unescape(path.posix.basename(new URL(url).pathname));
}

async function followRedirects(
  settings: OutboundSettings,
  firstUrl: string,
): Promise<Dispatcher.ResponseData> {
  const signal = AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS);
  const headers = { accept: "*/*", "accept-encoding": "identity" };
  let url = firstUrl;
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECTS; redirectCount += 1) {
    const response = await openRequest(settings, { url, method: "GET", headers, signal });
    if (!REDIRECT_STATUSES.has(response.statusCode)) return response;
    await response.body.dump();
    const target = URL.parse(String(response.headers.location ?? ""), url);
    if (!target || !/^https?:$/.test(target.protocol)) break;
    url = target.href;
  }
  throw new OutboundError("This address redirects without reaching a file", { kind: "permanent" });
}

async function* readContent(body: Readable): AsyncIterable<Uint8Array> {
  try {
    yield* body;
  } catch (error) {
    rethrowNetworkError(error);
  }
}

/** Streams the file at `url` to `consume`, applying the address rule to every redirect. */
export async function withDownload<Result>(
  settings: OutboundSettings,
  { url, consume }: { url: string; consume(download: Download): Promise<Result> },
): Promise<Result> {
  const { statusCode, headers, body } = await followRedirects(settings, url);
  try {
    requireSuccess({ statusCode, headers, text: "" });
    const [, disposition] = attempt(() =>
      contentDisposition.parse(String(headers["content-disposition"])),
    );
    return await consume({
      content: readContent(body),
      fileName: disposition?.parameters.filename,
      declaredSizeBytes: Number(headers["content-length"] ?? 0),
    });
  } finally {
    // Destroying an unread body emits an abort error.
    body.on("error", noop).destroy();
  }
}

import { STATUS_CODES } from "node:http";
import { clamp } from "es-toolkit";
import type { Dispatcher } from "undici";
import { DAY_MS } from "../durations.ts";
import { OutboundError, rethrowNetworkError } from "./errors.ts";
import { openRequest, type OutboundRequest, type OutboundSettings } from "./open-request.ts";

const REQUEST_TIMEOUT_MS = 15_000;
const MAX_REPLY_BYTES = 64 * 1024;
const MAX_QUOTED_REPLY_LENGTH = 120;
const MAX_RETRY_AFTER_MS = DAY_MS;

export interface Reply extends Pick<Dispatcher.ResponseData, "statusCode" | "headers"> {
  /** The start of the body. */
  text: string;
}

async function readReply({ statusCode, headers, body }: Dispatcher.ResponseData): Promise<Reply> {
  const chunks: Buffer[] = [];
  let sizeBytes = 0;
  try {
    for await (const chunk of body) {
      chunks.push(chunk);
      sizeBytes += chunk.length;
      if (sizeBytes >= MAX_REPLY_BYTES) break;
    }
  } catch (error) {
    rethrowNetworkError(error);
  }
  return { statusCode, headers, text: Buffer.concat(chunks).toString() };
}

/** POSTs `body` as JSON, or GETs when there is none. Resolves for any status. */
export async function sendRequest(
  settings: OutboundSettings,
  { url, headers, body }: Omit<OutboundRequest, "method" | "signal">,
): Promise<Reply> {
  const response = await openRequest(settings, {
    url,
    body,
    method: body === undefined ? "GET" : "POST",
    headers: { "content-type": "application/json", ...headers },
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  return readReply(response);
}

/** Reads either form of Retry-After: a number of seconds or an HTTP date. */
export function parseRetryAfterMs(header: unknown, now: number): number | undefined {
  if (typeof header !== "string") return undefined;
  const delayMs = /^[\d.]+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - now;
  return Number.isNaN(delayMs) ? undefined : clamp(delayMs, 0, MAX_RETRY_AFTER_MS);
}

export function classifyStatus(statusCode: number): OutboundError["kind"] {
  return statusCode >= 500 || statusCode === 408 || statusCode === 429 ? "temporary" : "permanent";
}

/** Throws an OutboundError unless the status is 2xx. */
export function requireSuccess(
  { statusCode, headers, text }: Reply,
  classify: typeof classifyStatus = classifyStatus,
): void {
  if (statusCode >= 200 && statusCode < 300) return;
  const isReadable = !text.trimStart().startsWith("<");
  const quote = isReadable
    ? text
        .replaceAll(/[\s\p{Cc}]+/gu, " ")
        .trim()
        .slice(0, MAX_QUOTED_REPLY_LENGTH)
    : "";
  const status = `${statusCode} ${STATUS_CODES[statusCode] ?? ""}`.trim();
  throw new OutboundError(`The other server answered ${status}${quote && `: ${quote}`}`, {
    kind: classify(statusCode),
    retryAfterMs: parseRetryAfterMs(headers["retry-after"], Date.now()),
  });
}

import { ApiError } from "@cropmark/contract/http/errors";

/** The server sent no response within the timeout. */
export class TimeoutError extends Error {
  override readonly name = "TimeoutError";

  constructor(timeoutMs: number) {
    super(`No response or upload progress within ${timeoutMs} ms`);
  }
}

/** The request failed below HTTP, or something other than the API answered it. */
export class ConnectionError extends Error {
  override readonly name = "ConnectionError";

  constructor(cause: unknown) {
    super("The API server is unreachable", { cause });
  }
}

/** The caller's AbortSignal ended the request. */
export class CancelledError extends Error {
  override readonly name = "CancelledError";

  constructor() {
    super("The request was aborted by its signal");
  }
}

/** True when a failed write may still have been applied, so its retry must reuse the key. */
export function isTransientError(error: unknown): boolean {
  if (error instanceof ApiError) return error.status >= 500;
  return error instanceof TimeoutError || error instanceof ConnectionError;
}

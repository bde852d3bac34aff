import { CancelledError, ConnectionError, TimeoutError } from "./errors.ts";
import type { HttpResponse } from "./transport.ts";

const DEFAULT_TIMEOUT_MS = 20_000;

export interface TimeoutOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

/** Runs one HTTP exchange. An upload calls `restartTimer` on progress, so only a stall ends it. */
export async function sendWithTimeout(
  send: (signal: AbortSignal, restartTimer: () => void) => Promise<HttpResponse>,
  { signal, timeoutMs = DEFAULT_TIMEOUT_MS }: TimeoutOptions,
): Promise<HttpResponse> {
  if (signal?.aborted) throw new CancelledError();

  // React Native's AbortSignal has neither `any` nor `timeout`.
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let timer = setTimeout(abort, timeoutMs);
  signal?.addEventListener("abort", abort);

  try {
    return await send(controller.signal, () => {
      clearTimeout(timer);
      timer = setTimeout(abort, timeoutMs);
    });
  } catch (error) {
    if (signal?.aborted) throw new CancelledError();
    throw controller.signal.aborted ? new TimeoutError(timeoutMs) : new ConnectionError(error);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener("abort", abort);
  }
}

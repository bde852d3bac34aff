import { CancelledError, ConnectionError, TimeoutError } from "./errors.ts";
import type { HttpResponse } from "./transport.ts";

const DEFAULT_TIMEOUT_MS = 20_000;
const TICKS_PER_TIMEOUT = 20;

export interface TimeoutOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

/**
 * Counts ticks instead of elapsed time. A phone suspends timers in the background while an upload
 * continues, so a plain timeout would abort it on return. Returns the function that stops the timer.
 */
function startTimer(onTimeout: () => void, timeoutMs: number): () => void {
  let tickCount = 0;
  const interval = setInterval(() => {
    tickCount += 1;
    if (tickCount === TICKS_PER_TIMEOUT) onTimeout();
  }, timeoutMs / TICKS_PER_TIMEOUT);
  return () => clearInterval(interval);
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
  let stopTimer = startTimer(abort, timeoutMs);
  signal?.addEventListener("abort", abort);

  try {
    return await send(controller.signal, () => {
      stopTimer();
      stopTimer = startTimer(abort, timeoutMs);
    });
  } catch (error) {
    if (signal?.aborted) throw new CancelledError();
    throw controller.signal.aborted ? new TimeoutError(timeoutMs) : new ConnectionError(error);
  } finally {
    stopTimer();
    signal?.removeEventListener("abort", abort);
  }
}

import { HOUR_MS, MINUTE_MS } from "../../durations.ts";
import { toApiError } from "../../http/error-handler.ts";
import { OutboundError } from "../../outbound/errors.ts";
import { classifyStatus } from "../../outbound/send-request.ts";
import type { Services } from "../../services.ts";
import { fitText } from "../fit-text.ts";

const MAX_JITTER = 0.1;
const MAX_MESSAGE_LENGTH = 1_000;

/** The schedule that Standard Webhooks suggests. */
const RETRY_DELAYS_MS = [
  5000,
  5 * MINUTE_MS,
  30 * MINUTE_MS,
  ...[2, 5, 10, 14, 20, 24].map((hours) => hours * HOUR_MS),
];

export type Failure = Pick<OutboundError, "kind" | "message" | "retryAfterMs">;

function classifyError({ logger }: Services, error: unknown): Failure {
  if (error instanceof OutboundError) return error;
  const { code, status, message, retryAfterSeconds } = toApiError(error);
  if (status >= 500) logger.error({ err: error }, "integration failed");
  const kind = code === "conflict" ? "temporary" : classifyStatus(status);
  return { kind, message, retryAfterMs: retryAfterSeconds && retryAfterSeconds * 1000 };
}

/** Reduces any error to a message for the admin, and whether a retry could help. */
export function toFailure(services: Services, error: unknown): Failure {
  const { kind, message, retryAfterMs } = classifyError(services, error);
  // The message can quote outside text. One that could not be stored would block its queue.
  return { kind, retryAfterMs, message: fitText(message, MAX_MESSAGE_LENGTH) };
}

/** Gives undefined when the delivery is not to be attempted again. */
export function getRetryDelayMs(failure: Failure, attemptCount: number): number | undefined {
  const delayMs = RETRY_DELAYS_MS[attemptCount - 1];
  if (failure.kind !== "temporary" || delayMs === undefined) return undefined;
  if (failure.retryAfterMs === undefined) return delayMs * (1 + Math.random() * MAX_JITTER);
  // Trailing the schedule by one step keeps a short Retry-After from using up every attempt at once.
  return Math.max(failure.retryAfterMs, RETRY_DELAYS_MS[attemptCount - 2] ?? 0);
}

import { runPrepared } from "../../database/rows.ts";
import type { Services } from "../../services.ts";
import type { Write } from "../../writes/write.ts";
import type { DeliveryRow, IntegrationRow } from "../tables.ts";
import type { DeliveryResult } from "./delivery-attempt.ts";
import { getRetryDelayMs, type Failure } from "./failures.ts";
import { scheduleDrain } from "./queue-delivery.ts";

interface FailedAttempt {
  delivery: DeliveryRow;
  integration: IntegrationRow;
  failure: Failure;
}

function getInstantAfter(delayMs: number | undefined): string | undefined {
  return delayMs === undefined ? undefined : new Date(Date.now() + delayMs).toISOString();
}

// An import of the delivery's files can have failed it already.
const RECORD_SUCCESS_SQL = `
  with delivery as (
    update deliveries
    set state = 'succeeded', summary = coalesce(:summary, summary), last_error = null,
      attempt_count = :attemptCount
    where id = :id and state = 'queued'
    returning integration_id
  )
  update integrations
  set last_error = null, last_used_at = now(), paused_until = coalesce(:pausedUntil, paused_until)
  where id = (select integration_id from delivery)`;

export async function recordSuccess(
  { database }: Services,
  { delivery, summary, pauseMs }: DeliveryResult & { delivery: DeliveryRow },
): Promise<void> {
  const update = database.raw(RECORD_SUCCESS_SQL, {
    id: delivery.id,
    attemptCount: delivery.attemptCount + 1,
    summary: summary ?? null,
    pausedUntil: getInstantAfter(pauseMs) ?? null,
  });
  await runPrepared("recordDeliverySuccess", update);
}

async function disableIntegration(
  write: Write,
  { integration, failure }: FailedAttempt,
): Promise<void> {
  const { id, name, workspaceId } = integration;
  await write.database("integrations").where({ id }).update({ active: false });
  await write
    .database("deliveries")
    .where({ integrationId: id, state: "queued" })
    .update({ state: "failed", lastError: failure.message });
  write.recordEvent(
    { workspaceId, projectId: null },
    { type: "integration.disabled", payload: { integrationId: id, name } },
  );
}

export async function recordFailure(write: Write, attempt: FailedAttempt): Promise<void> {
  const { delivery, failure } = attempt;
  const attemptCount = delivery.attemptCount + 1;
  const nextAttemptAt = getInstantAfter(getRetryDelayMs(failure, attemptCount));
  const lastError = failure.message;
  await write
    .database("deliveries")
    .where({ id: delivery.id })
    .update({ state: nextAttemptAt ? "queued" : "failed", attemptCount, nextAttemptAt, lastError });
  const pausedUntil =
    delivery.direction === "out" ? getInstantAfter(failure.retryAfterMs) : undefined;
  await write
    .database("integrations")
    .where({ id: delivery.integrationId })
    .update({ lastError, pausedUntil });
  if (nextAttemptAt) await scheduleDrain(write, { ...delivery, runAt: new Date(nextAttemptAt) });
  if (failure.kind === "gone") await disableIntegration(write, attempt);
}

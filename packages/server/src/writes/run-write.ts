import { randomUUID } from "node:crypto";
import type { Knex } from "knex";
import { type Actor, SYSTEM_ACTOR } from "../access/callers.ts";
import { isConnectionLost } from "../database/errors.ts";
import { DAY_MS } from "../durations.ts";
import type { Services } from "../services.ts";
import { createReceipt, type Idempotency, runOrReplay } from "./receipts.ts";
import { storeEffects } from "./store-effects.ts";
import { createWrite, type Write, type WriteEffects } from "./write.ts";

export const RECEIPT_RETENTION_MS = 30 * DAY_MS;

export type Operation<Result> = (write: Write) => Promise<Result>;

interface WriteOptions {
  actor: Actor;
  idempotency: Idempotency | undefined;
  /**
   * Set when the operation changes rows through `deferInsert` alone. The whole write is then one
   * statement, which is atomic without the two round trips of BEGIN and COMMIT.
   */
  appendOnly?: boolean;
}

/** Makes up for writes that may have committed without their broadcast and dispatch. */
export function recoverUnannouncedWrites({ broadcaster, triggerDispatch }: Services): void {
  broadcaster.requestResync();
  triggerDispatch();
}

/**
 * The write path. The operation's changes, its events, its jobs and its receipt commit together
 * or not at all. Broadcasts follow the commit.
 */
export async function runWrite<Result>(
  services: Services,
  { actor, idempotency, appendOnly }: WriteOptions,
  operation: Operation<Result>,
): Promise<Result> {
  const key = idempotency?.key ?? randomUUID();
  const effects: WriteEffects = { events: [], jobs: [], inserts: [], commitCallbacks: [] };

  async function runOperation(database: Knex): Promise<Result> {
    const write = createWrite({ ...services, database }, { actor, key, effects });
    const result = await operation(write);
    const receipts = idempotency ? [createReceipt(services, idempotency, result)] : [];
    await storeEffects(database, effects, receipts);
    return result;
  }

  function handleFailure(error: unknown): never {
    const mayHaveCommitted = effects.events.length > 0 && isConnectionLost(error);
    if (mayHaveCommitted) recoverUnannouncedWrites(services);
    throw error;
  }

  const commit = appendOnly
    ? runOperation(services.database)
    : services.database.transaction(runOperation);
  const committedResult = await commit.catch(handleFailure);
  for (const event of effects.events) services.broadcaster.broadcastEvent(event);
  if (effects.events.length > 0) services.triggerDispatch();
  for (const callback of effects.commitCallbacks) callback();
  return committedResult;
}

interface JobWriteOptions {
  actor?: Actor;
  /** A UUID that is the same on every attempt. With it, a job that runs twice writes once. */
  key?: string;
}

/** The write path for a job, which has no request to authorise. */
export function runJobWrite<Result>(
  services: Services,
  operation: Operation<Result>,
  { actor = SYSTEM_ACTOR, key }: JobWriteOptions = {},
): Promise<Result> {
  const idempotency = key
    ? { key, fingerprint: "job", retentionMs: RECEIPT_RETENTION_MS }
    : undefined;
  return runOrReplay(services, idempotency, () =>
    runWrite(services, { actor, idempotency }, operation),
  );
}

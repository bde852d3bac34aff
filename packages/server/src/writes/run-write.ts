import { randomUUID } from "node:crypto";
import type { Knex } from "knex";
import { type Actor, SYSTEM_ACTOR } from "../access/callers.ts";
import { runPrepared } from "../database/rows.ts";
import { buildAddJobsQuery } from "../jobs/add-jobs.ts";
import type { Services } from "../services.ts";
import { createReceipt, type Idempotency, runOrReplay, type WriteReceiptRow } from "./receipts.ts";
import { createWrite, type Write, type WriteEffects } from "./write.ts";

export const RECEIPT_RETENTION_MS = 30 * 24 * 60 * 60 * 1_000;

export type Operation<Result> = (write: Write) => Promise<Result>;

interface WriteOptions {
  actor: Actor;
  idempotency: Idempotency | undefined;
}

const STORE_EFFECTS_SQL = `
  with event as (
    insert into activity_events
      (id, workspace_id, project_id, actor, actor_kind, actor_id, type, payload, audience, created_at)
    select * from json_to_recordset(?::json) as event (
      id uuid, "workspaceId" uuid, "projectId" uuid, actor text, "actorKind" text, "actorId" uuid,
      type text, payload jsonb, audience text, "createdAt" timestamptz
    )
    returning sequence, id
  ), pending as (
    insert into pending_events (sequence, event_id) select * from event
  )
  insert into write_receipts (key, fingerprint, encrypted_result, expires_at)
  select * from json_to_recordset(?::json) as receipt (
    key uuid, fingerprint text, "encryptedResult" text, "expiresAt" timestamptz
  )`;

async function storeEffects(
  transaction: Knex,
  effects: WriteEffects,
  receipts: WriteReceiptRow[],
): Promise<void> {
  const bindings = [JSON.stringify(effects.events), JSON.stringify(receipts)];
  await runPrepared("storeEffects", transaction.raw(STORE_EFFECTS_SQL, bindings));
  if (effects.jobs.length > 0)
    await runPrepared("addJobs", buildAddJobsQuery(transaction, effects.jobs));
}

/**
 * The write path. The operation's changes, its events, its jobs and its receipt commit together
 * or not at all. Broadcasts follow the commit.
 */
export async function runWrite<Result>(
  services: Services,
  { actor, idempotency }: WriteOptions,
  operation: Operation<Result>,
): Promise<Result> {
  const key = idempotency?.key ?? randomUUID();
  const effects: WriteEffects = { events: [], jobs: [], commitCallbacks: [] };

  const committedResult = await services.database.transaction(async (transaction) => {
    const write = createWrite({ ...services, database: transaction }, { actor, key, effects });
    const result = await operation(write);
    const receipts = idempotency ? [createReceipt(services, idempotency, result)] : [];
    await storeEffects(transaction, effects, receipts);
    return result;
  });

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

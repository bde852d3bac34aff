import type { Knex } from "knex";
import { runPrepared } from "../database/rows.ts";
import { buildAddJobsQuery } from "../jobs/add-jobs.ts";
import type { WriteReceiptRow } from "./receipts.ts";
import type { WriteEffects } from "./write.ts";

const EVENT_AND_RECEIPT_CLAUSES = `
  event as (
    insert into activity_events
      (id, workspace_id, project_id, actor, actor_kind, actor_id, type, payload, audience, created_at)
    select * from json_to_recordset(?::json) as event (
      id uuid, "workspaceId" uuid, "projectId" uuid, actor text, "actorKind" text, "actorId" uuid,
      type text, payload jsonb, audience text, "createdAt" timestamptz
    )
    returning sequence, id
  ), pending as (
    insert into pending_events (sequence, event_id) select * from event
  ), receipt as (
    insert into write_receipts (key, fingerprint, encrypted_result, expires_at)
    select * from json_to_recordset(?::json) as receipt (
      key uuid, fingerprint text, "encryptedResult" text, "expiresAt" timestamptz
    )
  )`;

const NO_JOBS_QUERY = { sql: "select", bindings: [] };

/** Stores a write's deferred inserts, events, receipt and jobs in one statement. */
export async function storeEffects(
  database: Knex,
  { inserts, events, jobs }: WriteEffects,
  receipts: WriteReceiptRow[],
): Promise<void> {
  if ([inserts, events, jobs, receipts].every((effects) => effects.length === 0)) return;
  const hasJobs = jobs.length > 0;
  const jobsQuery = hasJobs ? buildAddJobsQuery(database, jobs).toSQL() : NO_JOBS_QUERY;
  const insertClauses = inserts.map(({ sql }, index) => `insert_${index} as (${sql}), `);
  const sql = `with ${insertClauses.join("")} ${EVENT_AND_RECEIPT_CLAUSES} ${jobsQuery.sql}`;
  const bindings = [
    ...inserts.flatMap((insert) => insert.bindings),
    JSON.stringify(events),
    JSON.stringify(receipts),
    ...jobsQuery.bindings,
  ];
  const statementName = ["effects", hasJobs, ...inserts.map(({ name }) => name)].join(":");
  await runPrepared(statementName, database.raw(sql, bindings));
}

import type { Knex } from "knex";

const FIND_FOREIGN_TRANSACTION_ID_SQL = `
  select from workspaces
  where (select transaction_id from activity_events where workspace_id = workspaces.id
         order by transaction_id desc limit 1) >= pg_snapshot_xmax(pg_current_snapshot())
  limit 1`;

/**
 * A backup restored into another cluster holds transaction ids that this one has yet to issue,
 * which would make the event feed skip events. Zeroing them leaves those events in sequence order,
 * before every new one.
 */
export async function resetRestoredTransactionIds(database: Knex): Promise<void> {
  const { rows } = await database.raw(FIND_FOREIGN_TRANSACTION_ID_SQL);
  if (rows.length === 0) return;
  // One query string is one transaction, so no other session sees the trigger disabled.
  await database.raw(`
    alter table activity_events disable trigger activity_events_append_only;
    update activity_events set transaction_id = '0';
    alter table activity_events enable trigger activity_events_append_only`);
}

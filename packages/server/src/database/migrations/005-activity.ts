import type { Knex } from "knex";
import { addCreationTimeColumn, addInstantColumn } from "../columns.ts";

export async function up(knex: Knex): Promise<void> {
  await knex.schema.createTable("activityEvents", (table) => {
    table.uuid("id").primary();
    table.specificType("sequence", "bigint generated always as identity");
    // Sequence values commit out of order. A feed that must not skip one orders by transaction.
    table.specificType("transactionId", "xid8 not null default pg_current_xact_id()");
    // No foreign keys: each check would lock the workspace's row on every write.
    table.uuid("workspaceId").notNullable();
    table.uuid("projectId");
    table.text("actor").notNullable();
    table.enum("actorKind", ["user", "guest", "integration", "system"]).notNullable();
    table.uuid("actorId");
    table.text("type").notNullable();
    table.jsonb("payload").notNullable();
    table.enum("audience", ["team", "everyone"]).notNullable();
    addCreationTimeColumn(table);
    table.index(["projectId", "sequence"]);
    table.index(["workspaceId", "transactionId", "sequence"]);
  });

  await knex.raw(`
    create function reject_modification() returns trigger language plpgsql as $$
    begin
      raise exception '% is not allowed: table % is append-only', tg_op, tg_table_name;
    end $$;

    create trigger activity_events_append_only
      before update or delete or truncate on activity_events
      for each statement execute function reject_modification();
  `);

  // The events that subscribers have yet to receive.
  await knex.schema.createTable("pendingEvents", (table) => {
    table.bigInteger("sequence").primary();
    table.uuid("eventId").notNullable();
  });

  await knex.schema.createTable("writeReceipts", (table) => {
    table.uuid("key").primary();
    table.text("fingerprint").notNullable();
    table.text("encryptedResult").notNullable();
    addInstantColumn(table, "expiresAt").notNullable().index();
  });
}

export async function down(knex: Knex): Promise<void> {
  await knex.raw(
    "drop table write_receipts, pending_events, activity_events; drop function reject_modification",
  );
}

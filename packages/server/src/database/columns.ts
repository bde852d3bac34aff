import type { Knex } from "knex";

// Shared by the migrations. A change here would rewrite history, so only add to this file.

/** Millisecond precision, so that a value survives a round trip through an ISO string. */
export function addInstantColumn(table: Knex.TableBuilder, name: string): Knex.ColumnBuilder {
  return table.timestamp(name, { precision: 3 });
}

/** Uses the clock, not the transaction's start, so rows order correctly after a lock wait. */
export function addCreationTimeColumn(table: Knex.TableBuilder, name = "createdAt"): void {
  table.specificType(name, "timestamptz(3) not null default clock_timestamp()");
}

import type { Knex } from "knex";
import { addCreationTimeColumn } from "../columns.ts";

export async function up(knex: Knex): Promise<void> {
  await knex.schema.createTable("decisions", (table) => {
    table.uuid("id").primary();
    table.uuid("projectId").notNullable().references("projects.id");
    table.uuid("versionId").notNullable().references("versions.id").index();
    table.uuid("reviewerId").notNullable().references("reviewers.id");
    table.bigInteger("sequence").notNullable().defaultTo(knex.raw("nextval('review_sequence')"));
    table.enum("kind", ["approved", "changes_requested"]).notNullable();
    table.text("note");
    // The user or guest who acted for the reviewer.
    table.uuid("deciderId").notNullable();
    // Copied at the time of the decision, because the reviewer's row changes later.
    table.text("reviewerName").notNullable();
    table.text("reviewerEmail").notNullable();
    table.enum("confirmation", ["account", "personal_link", "code", "none"]).notNullable();
    addCreationTimeColumn(table);
    table.index(["projectId", "sequence"]);
  });

  await knex.raw(`
    create trigger decisions_append_only
      before update or delete or truncate on decisions
      for each statement execute function reject_modification();
  `);
}

export async function down(knex: Knex): Promise<void> {
  await knex.raw("drop table decisions");
}

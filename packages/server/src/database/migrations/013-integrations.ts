import type { Knex } from "knex";
import { addCreationTimeColumn, addInstantColumn } from "../columns.ts";

export async function up(knex: Knex): Promise<void> {
  await knex.schema.createTable("integrations", (table) => {
    table.uuid("id").primary();
    table.uuid("workspaceId").notNullable().references("workspaces.id").index();
    table.enum("kind", ["chat", "store", "automation", "api_key"]).notNullable();
    table.text("name").notNullable();
    table.jsonb("config").notNullable();
    // Set for an API key.
    table.text("tokenHash").unique();
    table.boolean("canWrite").notNullable().defaultTo(false);
    table.boolean("active").notNullable().defaultTo(true);
    addInstantColumn(table, "lastUsedAt");
    addCreationTimeColumn(table);
  });
}

export async function down(knex: Knex): Promise<void> {
  await knex.raw("drop table integrations");
}

import type { Knex } from "knex";
import { addCreationTimeColumn } from "../columns.ts";

export async function up(knex: Knex): Promise<void> {
  await knex.schema.createTable("notifications", (table) => {
    table.uuid("id").primary();
    table.uuid("userId").notNullable().references("users.id");
    table.text("type").notNullable();
    table.uuid("targetId").notNullable();
    table.boolean("read").notNullable().defaultTo(false);
    addCreationTimeColumn(table);
    table.index(["userId", "createdAt", "id"]);
  });
}

export async function down(knex: Knex): Promise<void> {
  await knex.raw("drop table notifications");
}

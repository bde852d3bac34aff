import type { Knex } from "knex";
import { addCreationTimeColumn } from "../columns.ts";

export async function up(knex: Knex): Promise<void> {
  await knex.schema.createTable("pushDevices", (table) => {
    table.uuid("sessionId").primary().references("sessions.id").onDelete("cascade");
    table.enum("platform", ["ios", "android"]).notNullable();
    table.text("deviceToken").notNullable().unique();
    addCreationTimeColumn(table);
  });
}

export async function down(knex: Knex): Promise<void> {
  await knex.raw("drop table push_devices");
}

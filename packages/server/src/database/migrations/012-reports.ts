import type { Knex } from "knex";
import { addCreationTimeColumn } from "../columns.ts";

export async function up(knex: Knex): Promise<void> {
  await knex.schema.createTable("reports", (table) => {
    table.uuid("id").primary();
    table.uuid("projectId").notNullable().references("projects.id").index();
    table.enum("trigger", ["request", "approval"]).notNullable();
    table.boolean("includeInternal").notNullable();
    table.enum("state", ["pending", "ready", "failed"]).notNullable().defaultTo("pending");
    table.text("fileName").notNullable();
    // The project as JSON at the time of the request. It is dropped once the PDF exists.
    table.text("snapshot");
    table.text("storagePath").unique();
    table.integer("pageCount").notNullable().defaultTo(0);
    addCreationTimeColumn(table);
  });

  await knex.raw(`
    create trigger reports_final before update or delete on reports
      for each row when (old.state = 'ready') execute function reject_modification();
  `);
}

export async function down(knex: Knex): Promise<void> {
  await knex.raw("drop table reports");
}

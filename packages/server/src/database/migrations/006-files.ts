import type { Knex } from "knex";
import { addCreationTimeColumn, addInstantColumn } from "../columns.ts";

export async function up(knex: Knex): Promise<void> {
  // Orders uploads, decisions and reopenings against each other, where timestamps could tie.
  await knex.raw("create sequence review_sequence");

  await knex.schema.createTable("assets", (table) => {
    table.uuid("id").primary();
    table.uuid("projectId").notNullable().references("projects.id").index();
    table.text("title").notNullable();
    table.uuid("currentVersionId").notNullable();
    table
      .enum("status", ["active", "changes_requested", "approved"])
      .notNullable()
      .defaultTo("active");
    addCreationTimeColumn(table);
    addInstantColumn(table, "withdrawnAt");
  });

  await knex.schema.createTable("versions", (table) => {
    table.uuid("id").primary();
    table.uuid("assetId").notNullable().references("assets.id");
    table.uuid("projectId").notNullable().references("projects.id").index();
    table.integer("number").notNullable();
    table.bigInteger("sequence").notNullable().defaultTo(knex.raw("nextval('review_sequence')"));
    table.text("fileName").notNullable();
    table.text("storagePath").notNullable().unique();
    table.text("mimeType").notNullable();
    table.integer("sizeBytes").notNullable();
    table.text("sha256").notNullable();
    table.integer("pageCount").notNullable().defaultTo(0);
    table.enum("renderState", ["pending", "ready", "failed"]).notNullable().defaultTo("pending");
    table.text("renderError");
    table.boolean("hasFailedPage").notNullable().defaultTo(false);
    table.uuid("uploadedBy").notNullable();
    table.text("uploaderName").notNullable();
    addCreationTimeColumn(table);
    table.unique(["assetId", "number"]);
  });

  await knex.schema.alterTable("assets", (table) => {
    table.foreign("currentVersionId").references("versions.id").deferrable("deferred");
  });

  await knex.schema.createTable("pages", (table) => {
    table.uuid("versionId").notNullable().references("versions.id");
    table.integer("number").notNullable();
    table.jsonb("info");
    table.text("renderError");
    table.primary(["versionId", "number"]);
    table.check("(info is null) <> (render_error is null)");
  });
  await knex.raw(`
    create index pages_awaiting_press_view on pages (version_id)
    where info->>'pressView' = 'unavailable'`);
}

export async function down(knex: Knex): Promise<void> {
  await knex.raw("drop table pages, versions, assets; drop sequence review_sequence");
}

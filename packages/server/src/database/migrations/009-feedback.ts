import type { Knex } from "knex";
import { addCreationTimeColumn, addInstantColumn } from "../columns.ts";

function addMessageColumns(table: Knex.TableBuilder): void {
  table.uuid("id").primary();
  table.uuid("projectId").notNullable().references("projects.id");
  // A user or an integration. Null when guestId is set.
  table.uuid("authorId");
  table.uuid("guestId").references("guests.id");
  table.text("authorName").notNullable();
  table.text("body").notNullable();
  table.specificType("mentions", "uuid[]").notNullable().defaultTo("{}");
  addCreationTimeColumn(table);
  addInstantColumn(table, "editedAt");
  addInstantColumn(table, "deletedAt");
}

export async function up(knex: Knex): Promise<void> {
  await knex.schema.createTable("annotations", (table) => {
    addMessageColumns(table);
    table.uuid("versionId").notNullable().references("versions.id");
    table.boolean("teamOnly").notNullable();
    table.integer("number").notNullable();
    table.integer("page").notNullable();
    table.enum("shape", ["rect", "circle", "arrow", "freehand", "pin"]).notNullable();
    table.jsonb("geometry").notNullable();
    table.text("color").notNullable();
    table.boolean("resolved").notNullable().defaultTo(false);
    table.unique(["versionId", "teamOnly", "number"]);
  });

  await knex.schema.createTable("comments", (table) => {
    addMessageColumns(table);
    table.uuid("annotationId").references("annotations.id").index();
    table.uuid("parentId").references("comments.id");
    table.index(["projectId", "createdAt", "id"]);
  });
}

export async function down(knex: Knex): Promise<void> {
  await knex.raw("drop table comments, annotations");
}

import type { Knex } from "knex";
import { addCreationTimeColumn, addInstantColumn } from "../columns.ts";

function addMessageColumns(table: Knex.TableBuilder): void {
  table.uuid("id").primary();
  // No foreign key: concurrent comments would each take a shared lock on the project's row.
  table.uuid("projectId").notNullable();
  table.enum("authorKind", ["member", "guest", "integration"]).notNullable();
  // A user or an integration. Null when guestId is set.
  table.uuid("authorId");
  table.uuid("guestId").references("guests.id");
  table.text("authorName").notNullable();
  table.text("body").notNullable();
  table.specificType("mentions", "uuid[]").notNullable().defaultTo("{}");
  table.specificType("mentionNames", "text[]").notNullable().defaultTo("{}");
  addCreationTimeColumn(table);
  addInstantColumn(table, "editedAt");
  addInstantColumn(table, "deletedAt");
  table.index(["projectId", "createdAt", "id"]);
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
    table.text("resolvedByName");
    table.unique(["versionId", "teamOnly", "number"]);
    table.index(["versionId", "createdAt", "id"]);
  });

  await knex.schema.createTable("comments", (table) => {
    addMessageColumns(table);
    table.uuid("annotationId").references("annotations.id");
    table.uuid("parentId").references("comments.id");
    // The annotation or Discussion message that began the thread, which may be this comment.
    table.uuid("threadId").notNullable();
    table.index(["threadId", "createdAt", "id"], "comments_replies", {
      predicate: knex.whereRaw("thread_id <> id"),
    });
    table.index(["projectId", "createdAt", "id"], "comments_discussion_threads", {
      predicate: knex.whereRaw("thread_id = id"),
    });
  });

  // One row for each person who has yet to see a message, so a count never scans read history.
  await knex.schema.createTable("unreadMessages", (table) => {
    table.uuid("projectId").notNullable();
    // A user, a reviewer or a guest.
    table.uuid("readerId").notNullable();
    table.uuid("threadId").notNullable();
    table.uuid("messageId").notNullable();
    table.primary(["projectId", "readerId", "threadId", "messageId"]);
  });
}

export async function down(knex: Knex): Promise<void> {
  await knex.raw("drop table unread_messages, comments, annotations");
}

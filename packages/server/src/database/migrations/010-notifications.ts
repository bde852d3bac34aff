import type { Knex } from "knex";
import { addCreationTimeColumn } from "../columns.ts";

export async function up(knex: Knex): Promise<void> {
  await knex.schema.createTable("notifications", (table) => {
    table.uuid("id").primary().defaultTo(knex.fn.uuid());
    table.uuid("recipientId").notNullable();
    table.enum("recipientKind", ["user", "reviewer", "guest"]).notNullable();
    table.enum("type", ["mention", "reply", "comment", "version", "decision"]).notNullable();
    table.uuid("targetId").notNullable();
    table.uuid("projectId").notNullable();
    table.uuid("versionId");
    table.uuid("annotationId");
    table.uuid("actorId");
    table.text("actorName").notNullable();
    table.boolean("read").notNullable();
    // Set until a digest for this address takes the notification.
    table.text("mailTo");
    addCreationTimeColumn(table);
    table.index(["recipientId", "createdAt", "id"]);
    table.index(["recipientId", "targetId"], "notifications_unread", {
      predicate: knex.whereRaw("not read"),
    });
    table.index(["mailTo"], "notifications_unmailed", { predicate: knex.whereNotNull("mailTo") });
  });

  await knex.schema.createTable("projectFollowers", (table) => {
    table.uuid("projectId").notNullable().references("projects.id");
    table.uuid("userId").notNullable().references("users.id");
    table.primary(["projectId", "userId"]);
  });

  // Keyed by address, so that one choice covers a reviewer's every project and a later account.
  await knex.schema.createTable("mailPreferences", (table) => {
    table.text("email").primary();
    table.specificType("mutedTopics", "text[]").notNullable();
  });

  await knex.schema.createTable("guestMailOptIns", (table) => {
    table.uuid("guestId").primary().references("guests.id");
    addCreationTimeColumn(table);
  });
}

export async function down(knex: Knex): Promise<void> {
  await knex.raw(
    "drop table guest_mail_opt_ins, mail_preferences, project_followers, notifications",
  );
}

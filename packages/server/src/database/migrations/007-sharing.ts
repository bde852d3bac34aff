import type { Knex } from "knex";
import { addCreationTimeColumn, addInstantColumn } from "../columns.ts";

export async function up(knex: Knex): Promise<void> {
  await knex.schema.createTable("reviewers", (table) => {
    table.uuid("id").primary();
    table.uuid("projectId").notNullable().references("projects.id");
    table.text("email").notNullable();
    table.text("name").notNullable();
    table.uuid("userId").references("users.id").index();
    // Null for a person who became a reviewer by deciding.
    addInstantColumn(table, "invitedAt");
    // True while the reviewer is required and has not decided on every current version.
    table.boolean("isAwaited").notNullable().defaultTo(false);
    addCreationTimeColumn(table);
    addInstantColumn(table, "removedAt");
    table.unique(["projectId", "email"]);
  });

  await knex.schema.createTable("shareLinks", (table) => {
    table.uuid("id").primary();
    table.uuid("projectId").notNullable().references("projects.id").index();
    // Set on a personal link, which the team never sees.
    table.uuid("reviewerId").references("reviewers.id").index();
    table.text("tokenHash").notNullable().unique();
    table.text("encryptedToken").notNullable();
    table.enum("permission", ["view", "comment"]).notNullable();
    table.boolean("allowDownload").notNullable().defaultTo(false);
    addInstantColumn(table, "expiresAt");
    table.boolean("revoked").notNullable().defaultTo(false);
    table.uuid("createdBy");
    addCreationTimeColumn(table);
  });

  await knex.schema.createTable("guests", (table) => {
    table.uuid("id").primary();
    table.uuid("shareLinkId").notNullable().references("shareLinks.id").index();
    table.uuid("reviewerId").references("reviewers.id").index();
    table.text("name").notNullable();
    table.text("email").notNullable();
    addInstantColumn(table, "confirmedAt");
    addCreationTimeColumn(table);
  });

  await knex.schema.createTable("guestTokens", (table) => {
    table.text("tokenHash").primary();
    table.uuid("guestId").notNullable().references("guests.id").index();
    addCreationTimeColumn(table);
  });
}

export async function down(knex: Knex): Promise<void> {
  await knex.raw("drop table guest_tokens, guests, share_links, reviewers");
}

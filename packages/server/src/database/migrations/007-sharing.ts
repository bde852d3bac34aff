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
    table.text("invitationMessage");
    table.integer("step").notNullable().defaultTo(1);
    table.boolean("isHeld").notNullable().defaultTo(false);
    // True while the reviewer is required and has not decided on every current version.
    table.boolean("isAwaited").notNullable().defaultTo(false);
    // The latest upload or reopening that the reviewer knows of. Null until the invitation is mailed.
    table.bigInteger("notifiedSequence");
    table.uuid("lastMailId").references("outgoingMails.id").onDelete("set null").index();
    table.enum("lastMailPurpose", ["invitation", "new_version", "reopened", "reminder"]);
    table.integer("reminderCount").notNullable().defaultTo(0);
    // When the reviewer was last mailed, last decided or became awaited.
    addInstantColumn(table, "silentSince");
    addInstantColumn(table, "openedAt");
    addInstantColumn(table, "confirmedAt");
    addCreationTimeColumn(table);
    addInstantColumn(table, "removedAt");
    table.text("removalReason");
    // A removed reviewer keeps their row, so that inviting them again revives no old decision.
    table.unique(["projectId", "email"], { predicate: knex.whereNull("removedAt") });
    table.index(["projectId"]);
    table.index(["projectId"], "reviewers_held", { predicate: knex.whereRaw("is_held") });
    table.index(["userId"], "reviewers_awaited", { predicate: knex.whereRaw("is_awaited") });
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
    table.text("creatorName").notNullable();
    table.boolean("isCreatedByUser").notNullable();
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
    addInstantColumn(table, "removedAt");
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

import type { Knex } from "knex";
import { addCreationTimeColumn, addInstantColumn } from "../columns.ts";

export async function up(knex: Knex): Promise<void> {
  await knex.schema.createTable("users", (table) => {
    table.uuid("id").primary();
    table.text("email").notNullable().unique();
    table.text("displayName").notNullable();
    table.text("passwordHash");
    table.text("phoneNumber");
    table.uuid("avatarId");
    addCreationTimeColumn(table);
    addInstantColumn(table, "deletedAt");
  });

  await knex.schema.createTable("sessions", (table) => {
    table.uuid("id").primary();
    table.uuid("userId").notNullable().references("users.id").index();
    addCreationTimeColumn(table);
  });

  await knex.schema.createTable("sessionTokens", (table) => {
    table.text("tokenHash").primary();
    table.uuid("sessionId").notNullable().references("sessions.id").onDelete("cascade").index();
    table.enum("kind", ["access", "refresh"]).notNullable();
    // The number of rotations since sign-in.
    table.integer("generation").notNullable();
    addInstantColumn(table, "expiresAt").notNullable();
  });

  await knex.schema.createTable("verificationCodes", (table) => {
    table.text("purpose").notNullable();
    table.text("address").notNullable();
    table.text("codeHash").notNullable();
    addInstantColumn(table, "expiresAt").notNullable();
    table.primary(["purpose", "address"]);
  });
}

export async function down(knex: Knex): Promise<void> {
  await knex.raw("drop table verification_codes, session_tokens, sessions, users");
}

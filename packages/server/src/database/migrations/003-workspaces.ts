import type { Knex } from "knex";
import { addCreationTimeColumn, addInstantColumn } from "../columns.ts";

export async function up(knex: Knex): Promise<void> {
  await knex.schema.createTable("workspaces", (table) => {
    table.uuid("id").primary();
    table.text("name").notNullable();
    table.uuid("ownerId").notNullable().references("users.id");
    table.boolean("requireDecisionCode").notNullable().defaultTo(false);
    table.boolean("remindersEnabled").notNullable().defaultTo(true);
    addCreationTimeColumn(table);
  });

  await knex.schema.createTable("memberships", (table) => {
    table.uuid("workspaceId").notNullable().references("workspaces.id");
    table.uuid("userId").notNullable().references("users.id").index();
    table.enum("role", ["owner", "admin", "member"]).notNullable();
    addCreationTimeColumn(table, "joinedAt");
    table.primary(["workspaceId", "userId"]);
  });

  await knex.schema.createTable("memberInvitations", (table) => {
    table.uuid("id").primary();
    table.uuid("workspaceId").notNullable().references("workspaces.id");
    table.text("email").notNullable().index();
    table.enum("role", ["admin", "member"]).notNullable();
    table.text("inviterName").notNullable();
    table.uuid("mailId").references("outgoingMails.id").onDelete("set null").index();
    addInstantColumn(table, "expiresAt").notNullable();
    table.unique(["workspaceId", "email"]);
  });

  await knex.schema.createTable("stages", (table) => {
    table.uuid("id").primary();
    table.uuid("workspaceId").notNullable().references("workspaces.id").index();
    table.text("name").notNullable();
    table.integer("position").notNullable();
    table.boolean("isFinal").notNullable().defaultTo(false);
    table.unique(["workspaceId"], {
      indexName: "stages_one_final",
      predicate: knex.whereRaw("is_final"),
    });
  });
}

export async function down(knex: Knex): Promise<void> {
  await knex.raw("drop table stages, member_invitations, memberships, workspaces");
}

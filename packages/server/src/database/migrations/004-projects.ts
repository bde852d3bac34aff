import type { Knex } from "knex";
import { addCreationTimeColumn } from "../columns.ts";

export async function up(knex: Knex): Promise<void> {
  await knex.schema.createTable("projects", (table) => {
    table.uuid("id").primary();
    table.uuid("workspaceId").notNullable().references("workspaces.id");
    table.text("name").notNullable();
    table.text("orderNumber");
    table.text("description");
    table.uuid("stageId").notNullable().references("stages.id");
    table.specificType("rank", 'text collate "C"').notNullable();
    table
      .enum("status", ["active", "changes_requested", "approved", "archived"])
      .notNullable()
      .defaultTo("active");
    table.date("dueDate");
    table.uuid("stageIdBeforeApproval").references("stages.id").onDelete("set null");
    // Decisions with a lower review_sequence value no longer stand.
    table.bigInteger("reopenedSequence").notNullable().defaultTo(0);
    table.integer("requiredReviewerCount").notNullable().defaultTo(0);
    table.integer("approvedReviewerCount").notNullable().defaultTo(0);
    table.uuid("createdBy").notNullable();
    addCreationTimeColumn(table);
    addCreationTimeColumn(table, "updatedAt");
    table.unique(["workspaceId", "orderNumber"], { indexName: "projects_order_number_unique" });
    table.index(["stageId", "rank", "id"]);
  });
}

export async function down(knex: Knex): Promise<void> {
  await knex.raw("drop table projects");
}

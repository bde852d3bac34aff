import type { Knex } from "knex";
import { addCreationTimeColumn } from "../columns.ts";

const REVIEW_STATUSES = ["active", "changes_requested", "approved"];

export async function up(knex: Knex): Promise<void> {
  await knex.raw("create extension if not exists pg_trgm; create sequence project_rank_sequence");

  await knex.schema.createTable("projects", (table) => {
    table.uuid("id").primary();
    table.uuid("workspaceId").notNullable().references("workspaces.id");
    table.text("name").notNullable();
    table.text("orderNumber");
    table.text("searchText").notNullable();
    table.text("description");
    table.uuid("stageId").notNullable().references("stages.id");
    // A stage lists its highest rank first, so the default puts a card at the top.
    table.specificType("rank", "numeric not null default nextval('project_rank_sequence')");
    table
      .enum("status", [...REVIEW_STATUSES, "archived"])
      .notNullable()
      .defaultTo("active");
    table.enum("statusBeforeArchive", REVIEW_STATUSES);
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
    table.index(["workspaceId", "createdAt", "id"]);
    table.index(["stageId", "status", "rank", "id"]);
  });

  await knex.raw(`
    create index projects_on_board on projects (stage_id, rank, id) where status <> 'archived';
    create index projects_open_with_due_date on projects (stage_id, rank, id, due_date)
      where status in ('active', 'changes_requested') and due_date is not null;

    -- With fastupdate, every search would also scan the list of pending entries.
    create index projects_search on projects using gin (search_text gin_trgm_ops)
      with (fastupdate = off);

    -- Trigrams cannot find a term of one or two characters, which in Chinese is a whole word.
    create function list_short_substrings(value text) returns text[] language sql immutable as $$
      select array_agg(substr(value, start, length))
      from generate_series(1, char_length(value)) as start, generate_series(1, 2) as length
    $$;
    create index projects_short_search on projects using gin (list_short_substrings(search_text))
      with (fastupdate = off);
  `);
}

export async function down(knex: Knex): Promise<void> {
  await knex.raw(
    "drop table projects; drop function list_short_substrings; drop sequence project_rank_sequence",
  );
}

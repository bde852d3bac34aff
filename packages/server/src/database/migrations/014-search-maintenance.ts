import type { Knex } from "knex";

const SEARCH_INDEXES = ["projects_search", "projects_short_search"];

/** Every move of a project rewrites its entries in both search indexes. This makes that cheaper. */
export async function up(knex: Knex): Promise<void> {
  // Every search scans the pending list, so it has the minimum size, which is 64 kB.
  for (const index of SEARCH_INDEXES)
    await knex.raw("alter index ?? set (fastupdate = on, gin_pending_list_limit = 64)", [index]);

  // Returns the same set of substrings as before, so the index stays valid.
  await knex.raw(`
    create or replace function list_short_substrings(value text) returns text[]
    language sql immutable as $$
      select string_to_array(value, null)
        || array(select substr(value, generate_series(1, char_length(value) - 1), 2))
    $$`);
}

export async function down(knex: Knex): Promise<void> {
  for (const index of SEARCH_INDEXES)
    await knex.raw("alter index ?? set (fastupdate = off)", [index]);
}

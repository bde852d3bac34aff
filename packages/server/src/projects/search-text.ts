import { foldText } from "@cropmark/contract/projects/fold-text";
import type { ProjectInput } from "@cropmark/contract/projects/schemas";
import type { Knex } from "knex";

const LIKE_SYNTAX_PATTERN = /[\\%_]/g;
const TRIGRAM_LENGTH = 3;

/** Folded text has no line break, so a search term cannot match across the two fields. */
export function buildSearchText({ name, orderNumber }: ProjectInput): string {
  return `${foldText(name)}\n${foldText(orderNumber ?? "")}`;
}

/** Narrows `query` to the projects whose name or order number contains `term`. */
export function applySearch(query: Knex.QueryBuilder, term: string): void {
  const foldedTerm = foldText(term);
  if (Array.from(foldedTerm).length >= TRIGRAM_LENGTH) {
    query.whereLike("searchText", `%${foldedTerm.replace(LIKE_SYNTAX_PATTERN, "\\$&")}%`);
    return;
  }
  // Both select the same rows: the first is cheap per row, and the second has an index. With LIKE
  // as the first, the planner would multiply two small estimates and sort thousands of rows.
  query
    .whereRaw("strpos(search_text, ?) <> 0", [foldedTerm])
    .whereRaw("list_short_substrings(search_text) @> array[?]", [foldedTerm]);
}

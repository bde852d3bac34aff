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
  query.whereLike("searchText", `%${foldedTerm.replace(LIKE_SYNTAX_PATTERN, "\\$&")}%`);
  if (Array.from(foldedTerm).length < TRIGRAM_LENGTH) {
    // Selects the same rows as the LIKE, but has an index.
    query.whereRaw("list_short_substrings(search_text) @> array[?]", [foldedTerm]);
  }
}

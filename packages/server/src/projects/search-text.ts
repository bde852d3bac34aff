import { foldText } from "@cropmark/contract/projects/fold-text";
import type { ProjectInput } from "@cropmark/contract/projects/schemas";

/** Folded text has no line break, so a search term cannot match across the two fields. */
export function buildSearchText({ name, orderNumber }: ProjectInput): string {
  return `${foldText(name)}\n${foldText(orderNumber ?? "")}`;
}

/** A LIKE pattern that finds `term` anywhere, with the term's own wildcards escaped. */
export function buildSearchPattern(term: string): string {
  return `%${foldText(term).replace(/[\\%_]/g, "\\$&")}%`;
}

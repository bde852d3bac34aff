import type { Annotation } from "@cropmark/contract/feedback/schemas";
import { isOpen } from "@/features/canvas/marks/canvas-mark";

export const MARK_FILTERS = ["all", "open", "resolved", "own", "page", "teamOnly"] as const;

export type MarkFilter = (typeof MARK_FILTERS)[number];

export function matchesFilter(
  annotation: Annotation,
  { filter, pageNumber }: { filter: MarkFilter; pageNumber: number },
): boolean {
  switch (filter) {
    case "all":
      return true;
    case "open":
      return isOpen(annotation);
    case "resolved":
      return annotation.resolved;
    case "own":
      return annotation.isOwn;
    case "page":
      return annotation.page === pageNumber;
    case "teamOnly":
      return annotation.teamOnly;
  }
}

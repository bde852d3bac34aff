import type { Annotation } from "./schemas.ts";

/** Team-only annotations have their own series, so guests see no gap in the numbers. */
export function formatAnnotationLabel(annotation: Pick<Annotation, "number" | "teamOnly">): string {
  return `${annotation.teamOnly ? "T" : ""}${annotation.number}`;
}

import type { Annotation } from "@cropmark/contract/feedback/schemas";
import type { Box, Mark, Point } from "@cropmark/contract/geometry/schemas";

// Sizes in the viewport, which no zoom changes.
export const LABEL_SIZE = 26;
export const STROKE_WIDTH = 2.5;
export const ARROW_HEAD_LENGTH = 14;

const MAX_UNCROWDED_MARK_COUNT = 40;

export type CanvasMark = Mark & {
  id: string;
  color: string;
  /** The mark's number. Null makes it a highlight, which is outlined around its bounds. */
  label: string | null;
  emphasis: "dimmed" | "normal" | "selected";
};

/** A tap on the canvas, with the page's frame at that moment. Both are in viewport coordinates. */
export interface CanvasTap {
  point: Point;
  frame: Box;
}

export function isCrowded(marks: readonly CanvasMark[]): boolean {
  return marks.filter((mark) => mark.label !== null).length > MAX_UNCROWDED_MARK_COUNT;
}

/** A deleted annotation stays on the page only while other people's replies refer to it. */
export function isDrawn(annotation: Annotation): boolean {
  return annotation.deletedAt === null || annotation.replyCount > 0;
}

export function isOpen(annotation: Annotation): boolean {
  return isDrawn(annotation) && !annotation.resolved;
}

/** Returns the marks of the annotations on one page. */
export function getPageMarks(
  annotations: readonly Annotation[],
  { pageNumber, selectedId }: { pageNumber: number; selectedId: string | undefined },
): CanvasMark[] {
  return annotations
    .filter((annotation) => annotation.page === pageNumber && isDrawn(annotation))
    .map((annotation) => {
      if (annotation.id === selectedId) return { ...annotation, emphasis: "selected" };
      return { ...annotation, emphasis: annotation.resolved ? "dimmed" : "normal" };
    });
}

import { findMarksAtPoint } from "@cropmark/contract/geometry/hit-testing";
import type { Box, Mark, Point } from "@cropmark/contract/geometry/schemas";
import { hasFinePointer } from "@/device/pointer";

// Sizes in the viewport, which no zoom changes.
export const LABEL_SIZE = 26;
export const STROKE_WIDTH = 2.5;
export const ARROW_HEAD_LENGTH = 14;
const HIT_TOLERANCE = hasFinePointer ? 4 : 10;

export type CanvasMark = Mark & {
  id: string;
  color: string;
  /** The mark's number. A mark without a label is only an outline. */
  label: string | null;
  emphasis: "dimmed" | "normal" | "selected";
};

/** A tap on the canvas, with the page's frame at that moment. Both are in viewport coordinates. */
export interface CanvasTap {
  point: Point;
  frame: Box;
}

export function findTappedMarks<T extends Mark>(marks: readonly T[], tap: CanvasTap): T[] {
  return findMarksAtPoint(marks, { ...tap, tolerance: HIT_TOLERANCE, labelSize: LABEL_SIZE });
}

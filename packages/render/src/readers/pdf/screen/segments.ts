import { applyToPoints, type Matrix } from "transformation-matrix";

export interface Point {
  x: number;
  y: number;
}

/** The two points of a line, or the four of a cubic Bézier curve. */
export type Segment = Point[];

export interface SegmentLimit {
  /** From the segment's space to the page's. */
  matrix: Matrix;
  /** In the page's space. */
  maxLength: number;
}

/** Bounds the work for a stray point far outside the page. */
const MAX_LENGTH_RATIO = 256;

function measureRange(values: number[]): number {
  return Math.max(...values) - Math.min(...values);
}

/** The bounding box's longer side, or 0 for an axis-aligned line, which clamping cannot bend. */
export function measureSegment(segment: Segment): number {
  const width = measureRange(segment.map(({ x }) => x));
  const height = measureRange(segment.map(({ y }) => y));
  return width > 0 && height > 0 ? Math.max(width, height) : 0;
}

/** De Casteljau's algorithm. */
function bisectSegment(segment: Segment): [Segment, Segment] {
  if (segment.length === 1) return [segment, segment];
  const midpoints = segment.slice(1).map((point, index) => {
    const previous = segment[index] ?? point;
    return { x: (previous.x + point.x) / 2, y: (previous.y + point.y) / 2 };
  });
  const [head, tail] = bisectSegment(midpoints);
  return [segment.slice(0, 1).concat(head), tail.concat(segment.slice(-1))];
}

/** Gives segments that trace the same path and are each within `limit`. */
export function splitSegment(segment: Segment, limit: SegmentLimit): Segment[] {
  const lengthRatio = measureSegment(applyToPoints(limit.matrix, segment)) / limit.maxLength;
  return lengthRatio > 1 && lengthRatio <= MAX_LENGTH_RATIO
    ? bisectSegment(segment).flatMap((half) => splitSegment(half, limit))
    : [segment];
}

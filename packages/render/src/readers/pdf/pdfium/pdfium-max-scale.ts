// PDFium clamps path coordinates to 32,000 px from a tile. That bends any longer curve or diagonal
// that crosses the tile, so a page is exact only up to a scale that its longest segment sets.
import { applyToPoint, compose, identity, type Matrix } from "transformation-matrix";
import { measureSegment, type Segment } from "../screen/segments.ts";
import { allocateMemory, pdfium, runtime } from "./pdfium.ts";

interface Inspection {
  /** From the objects' space to the page's. */
  matrix: Matrix;
  /** Smaller objects cannot hold a segment that is too long. */
  safeLength: number;
  /** Many objects share one clip path, which is recognised by its first segment. */
  seenClipPaths: Set<number>;
}

export const MAX_SEGMENT_PIXELS = 31_000;

// Constants of fpdf_edit.h.
const OBJECT_TYPES = { text: 1, path: 2, form: 5 };
const SEGMENT_TYPES = { bezier: 1, move: 2 };

const scratch = allocateMemory(6 * Float32Array.BYTES_PER_ELEMENT);

function readFloat(index: number): number {
  return runtime.HEAPF32[scratch / 4 + index] ?? 0;
}

function findMax(count: number, measure: (index: number) => number): number {
  let max = 0;
  for (let index = 0; index < count; index++) max = Math.max(max, measure(index));
  return max;
}

function readMatrix(object: number): Matrix {
  pdfium.FPDFPageObj_GetMatrix(object, scratch);
  return { a: readFloat(0), b: readFloat(1), c: readFloat(2), d: readFloat(3), e: 0, f: 0 };
}

function getClosingLine(subpath: Segment[]): Segment {
  const points = subpath.flat();
  return [...points.slice(-1), ...points.slice(0, 1)];
}

/** PDFium lists a path point by point, so a curve takes three entries of `pathPoints`. */
function measurePath(pathPoints: number[], style: { matrix: Matrix; isFilled: boolean }): number {
  const subpaths: Segment[][] = [];
  let segment: Segment = [];
  for (const pathPoint of pathPoints) {
    const type = pdfium.FPDFPathSegment_GetType(pathPoint);
    pdfium.FPDFPathSegment_GetPoint(pathPoint, scratch, scratch + 4);
    const point = applyToPoint(style.matrix, { x: readFloat(0), y: readFloat(1) });
    segment.push(point);
    if (type === SEGMENT_TYPES.bezier && segment.length < 4) continue;
    if (type === SEGMENT_TYPES.move) subpaths.push([]);
    else subpaths.at(-1)?.push(segment);
    segment = [point];
  }
  const segments = subpaths.flat().concat(style.isFilled ? subpaths.map(getClosingLine) : []);
  return segments.reduce((longest, points) => Math.max(longest, measureSegment(points)), 0);
}

function measureClipPaths(object: number, { matrix, seenClipPaths }: Inspection): number {
  const clip = pdfium.FPDFPageObj_GetClipPath(object);
  return findMax(pdfium.FPDFClipPath_CountPaths(clip), (pathIndex) => {
    const firstSegment = pdfium.FPDFClipPath_GetPathSegment(clip, pathIndex, 0);
    if (seenClipPaths.has(firstSegment)) return 0;
    seenClipPaths.add(firstSegment);
    const length = pdfium.FPDFClipPath_CountPathSegments(clip, pathIndex);
    const pathPoints = Array.from({ length }, (_, index) =>
      pdfium.FPDFClipPath_GetPathSegment(clip, pathIndex, index),
    );
    return measurePath(pathPoints, { matrix, isFilled: true });
  });
}

function measureContent(object: number, inspection: Inspection): number {
  pdfium.FPDFPageObj_GetBounds(object, scratch, scratch + 4, scratch + 8, scratch + 12);
  const { a, b, c, d } = inspection.matrix;
  const width = (readFloat(2) - readFloat(0)) * Math.hypot(a, b);
  const height = (readFloat(3) - readFloat(1)) * Math.hypot(c, d);
  if (width + height <= inspection.safeLength) return 0;

  const type = pdfium.FPDFPageObj_GetType(object);
  // The narrow side of a line of text is the size of its letters.
  if (type === OBJECT_TYPES.text) return Math.min(width, height);
  const matrix = compose(inspection.matrix, readMatrix(object));
  if (type === OBJECT_TYPES.form) {
    return findMax(pdfium.FPDFFormObj_CountObjects(object), (index) =>
      measureObject(pdfium.FPDFFormObj_GetObject(object, index), { ...inspection, matrix }),
    );
  }
  if (type !== OBJECT_TYPES.path) return 0;
  const length = pdfium.FPDFPath_CountSegments(object);
  const pathPoints = Array.from({ length }, (_, index) =>
    pdfium.FPDFPath_GetPathSegment(object, index),
  );
  pdfium.FPDFPath_GetDrawMode(object, scratch, scratch + 4);
  return measurePath(pathPoints, { matrix, isFilled: runtime.HEAP32[scratch / 4] !== 0 });
}

function measureObject(object: number, inspection: Inspection): number {
  return Math.max(measureClipPaths(object, inspection), measureContent(object, inspection));
}

/** Lowers `scale`, in pixels per user space unit, to the highest at which the page is exact. */
export function limitPageScale(pageHandle: number, scale: number): number {
  const safeLength = MAX_SEGMENT_PIXELS / scale;
  const inspection = { matrix: identity(), safeLength, seenClipPaths: new Set<number>() };
  const longestLength = findMax(pdfium.FPDFPage_CountObjects(pageHandle), (index) =>
    measureObject(pdfium.FPDFPage_GetObject(pageHandle, index), inspection),
  );
  return Math.min(scale, MAX_SEGMENT_PIXELS / longestLength);
}

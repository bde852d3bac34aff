import { PdfStream, type PdfDict } from "@libpdf/core";
import { compose, identity, type Matrix } from "transformation-matrix";
import {
  createOperationPattern,
  listPageStreams,
  NAME_PATTERN,
  readOperators,
  writePageOperators,
} from "../structure/content-operators.ts";
import { readNumbers, type PageContent, type Resolver } from "../structure/pdf-objects.ts";
import { splitSegment, type Point, type Segment, type SegmentLimit } from "./segments.ts";

interface StreamContext extends SegmentLimit {
  resources: PdfDict;
  /** The forms that enclose the stream. */
  ancestors: PdfStream[];
  resolve: Resolver;
}

const OPERATION_PATTERN = createOperationPattern([
  String.raw`${NAME_PATTERN}(\s+Do\b)?`,
  String.raw`((?:[-+.\d]+\s+){0,6})([A-Za-z]+)`,
]);

/** These close the current subpath with a line. Their starred forms match too. */
const CLOSING_OPERATORS = new Set(["h", "s", "b", "f", "F", "W"]);

function createMatrix([a = 1, b = 0, c = 0, d = 1]: number[]): Matrix {
  return { a, b, c, d, e: 0, f: 0 };
}

function createPoints(coordinates: number[]): Point[] {
  return coordinates.flatMap((y, index) =>
    index % 2 ? { x: coordinates[index - 1] ?? 0, y } : [],
  );
}

function formatPoints(points: Point[]): string {
  return points.map(({ x, y }) => `${x.toFixed(6)} ${y.toFixed(6)}`).join(" ");
}

function formatSegments(segments: Segment[]): string {
  return segments
    .map(([, ...points]) => ` ${formatPoints(points)} ${points[1] ? "c" : "l"} `)
    .join("");
}

/** Only a rotated or skewed rectangle has sides to split. */
function subdivideRectangle(operands: number[], limit: SegmentLimit): string | undefined {
  const [x = 0, y = 0, width = 0, height = 0] = operands;
  const corners = createPoints([x, y, x + width, y, x + width, y + height, x, y + height, x, y]);
  const pieces = [0, 1, 2, 3].flatMap((index) =>
    splitSegment(corners.slice(index, index + 2), limit),
  );
  return pieces.length > 4 ? ` ${formatPoints([{ x, y }])} m${formatSegments(pieces)}h` : undefined;
}

function subdivideForm(name: string, context: StreamContext): void {
  const { resolve, ancestors } = context;
  const form = context.resources.getDict("XObject", resolve)?.get(name, resolve);
  if (!(form instanceof PdfStream) || !form.has("BBox") || ancestors.includes(form)) return;
  const operators = readOperators([form], resolve);
  const subdividedOperators = subdivideOperators(operators, {
    ...context,
    matrix: compose(context.matrix, createMatrix(readNumbers(form.getArray("Matrix", resolve)))),
    resources: form.getDict("Resources", resolve) ?? context.resources,
    ancestors: [...ancestors, form],
  });
  if (subdividedOperators !== operators) form.setData(Buffer.from(subdividedOperators, "latin1"));
}

function subdivideOperators(operators: string, initialContext: StreamContext): string {
  const context = { ...initialContext };
  const savedMatrices: Matrix[] = [];
  let startPoint: Point = { x: 0, y: 0 };
  let currentPoint = startPoint;

  /** Gives the pieces of the segment from the current point through `points`. */
  function appendSegment(points: Point[]): Segment[] {
    const pieces = splitSegment([currentPoint, ...points], context);
    currentPoint = points.at(-1) ?? currentPoint;
    return pieces;
  }

  /** Gives undefined for an operation that stays as it is. */
  function rewriteOperation(operator: string, operands: number[]): string | undefined {
    const points = createPoints(operands);
    if (operator === "q") savedMatrices.push(context.matrix);
    if (operator === "Q") context.matrix = savedMatrices.pop() ?? context.matrix;
    if (operator === "cm") context.matrix = compose(context.matrix, createMatrix(operands));
    if (operator === "m" || operator === "re")
      startPoint = currentPoint = points[0] ?? currentPoint;
    if (operator === "re") return subdivideRectangle(operands, context);
    if (CLOSING_OPERATORS.has(operator)) {
      const pieces = appendSegment([startPoint]);
      return pieces.length > 1 ? formatSegments(pieces.slice(0, -1)) + operator : undefined;
    }
    if (!["l", "c", "v", "y"].includes(operator)) return undefined;
    // These two leave out a control point that repeats an end point.
    if (operator === "v") points.unshift(currentPoint);
    if (operator === "y") points.push(...points.slice(-1));
    const pieces = appendSegment(points);
    return pieces.length > 1 ? formatSegments(pieces) : undefined;
  }

  return operators.replaceAll(OPERATION_PATTERN, (text, ...groups: (string | undefined)[]) => {
    const [name, drawOperator, operands = "", operator] = groups;
    if (name && drawOperator) subdivideForm(name, context);
    if (!operator) return text;
    return rewriteOperation(operator, operands.trim().split(/\s+/).map(Number)) ?? text;
  });
}

/** Splits each curve and diagonal of the page that is longer than `maxLength` user space units. */
export function subdividePaths(content: PageContent, maxLength: number): void {
  const { page, resolve } = content;
  const operators = subdivideOperators(readOperators(listPageStreams(content), resolve), {
    matrix: identity(),
    maxLength,
    resources: page.getResources(),
    ancestors: [],
    resolve,
  });
  writePageOperators(content, operators);
}

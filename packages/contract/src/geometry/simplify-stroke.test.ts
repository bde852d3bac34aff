import fc from "fast-check";
import { expect, test } from "vitest";
import {
  frameArbitrary,
  pagePointArbitrary,
} from "../../../../test/support/geometry-arbitraries.ts";
import { toFramePoint } from "./frames.ts";
import { findMarksAtPoint } from "./hit-testing.ts";
import { markSchema, type Mark } from "./schemas.ts";
import { simplifyStroke } from "./simplify-stroke.ts";

const squareFrame = { x: 0, y: 0, width: 1000, height: 1000 };

test("reduces a straight stroke to its end points", () => {
  const points = Array.from({ length: 101 }, (_, index) => ({ x: index / 100, y: 0.5 }));
  expect(simplifyStroke(points, squareFrame)).toEqual([points[0], points[100]]);
});

test("keeps the stroke within 1 px of every original point", () => {
  const strokeArbitrary = fc.array(pagePointArbitrary, { minLength: 2, maxLength: 50 });
  fc.assert(
    fc.property(strokeArbitrary, frameArbitrary, (points, frame) => {
      const mark: Mark = { shape: "freehand", geometry: { points: simplifyStroke(points, frame) } };
      for (const point of points) {
        const options = { point: toFramePoint(point, frame), frame, tolerance: 1, labelSize: 0 };
        expect(findMarksAtPoint([mark], options)).toHaveLength(1);
      }
    }),
  );
});

test("brings a scribble of 20,000 points within the point limit", () => {
  const scribble = Array.from({ length: 20_000 }, (_, index) => ({
    x: 0.5 + 0.4 * Math.sin(index / 7),
    y: 0.5 + 0.4 * Math.cos(index / 11),
  }));
  const geometry = { points: simplifyStroke(scribble, squareFrame) };
  expect(markSchema.safeParse({ shape: "freehand", geometry }).success).toBe(true);
});

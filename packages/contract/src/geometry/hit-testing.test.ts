import fc from "fast-check";
import { expect, test } from "vitest";
import { frameArbitrary, markArbitrary } from "../../../../test/support/geometry-arbitraries.ts";
import { toFramePoint } from "./frames.ts";
import { findMarksAtPoint } from "./hit-testing.ts";
import { getLabelPlacement } from "./labels.ts";
import type { Mark, Point } from "./schemas.ts";

const sizes = { tolerance: 10, labelSize: 24 };

function hitTest(marks: Mark[], point: Point) {
  const frame = { x: 0, y: 0, width: 1000, height: 1000 };
  return findMarksAtPoint(marks, { ...sizes, frame, point });
}

const largeBox = { x: 0.1, y: 0.1, width: 0.8, height: 0.8 };

test("every mark is found at its label anchor, whatever covers it", () => {
  fc.assert(
    fc.property(markArbitrary, fc.array(markArbitrary), frameArbitrary, (mark, others, frame) => {
      const point = toFramePoint(getLabelPlacement(mark).anchor, frame);
      expect(findMarksAtPoint([mark, ...others], { ...sizes, frame, point })).toContain(mark);
    }),
  );
});

test("ranks a small mark before the large one around it", () => {
  const large: Mark = { shape: "rect", geometry: largeBox };
  const small: Mark = { shape: "circle", geometry: { x: 0.4, y: 0.4, width: 0.2, height: 0.2 } };
  expect(hitTest([large, small], { x: 500, y: 500 })).toEqual([small, large]);
});

test("ranks the nearer of two adjacent pins first", () => {
  const left: Mark = { shape: "pin", geometry: { x: 0.5, y: 0.5 } };
  const right: Mark = { shape: "pin", geometry: { x: 0.52, y: 0.5 } };
  expect(hitTest([left, right], { x: 528, y: 488 })).toEqual([right, left]);
});

test("lists all pins stacked on one point in their given order", () => {
  const pins = [1, 2, 3, 4, 5].map((number) => ({
    number,
    shape: "pin" as const,
    geometry: { x: 0.5, y: 0.5 },
  }));
  expect(hitTest(pins, { x: 500, y: 500 })).toEqual(pins);
});

test("misses a circle in the corner of its box", () => {
  expect(hitTest([{ shape: "circle", geometry: largeBox }], { x: 880, y: 880 })).toEqual([]);
});

test("hits an arrow near its shaft only", () => {
  const geometry = { from: { x: 0.1, y: 0.1 }, to: { x: 0.9, y: 0.9 } };
  const arrow: Mark = { shape: "arrow", geometry };
  expect(hitTest([arrow], { x: 505, y: 495 })).toEqual([arrow]);
  expect(hitTest([arrow], { x: 600, y: 400 })).toEqual([]);
});

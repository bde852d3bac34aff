import fc from "fast-check";
import { expect, test } from "vitest";
import {
  frameArbitrary,
  pagePointArbitrary,
} from "../../../../test/support/geometry-arbitraries.ts";
import { toFramePoint, toPagePoint } from "./frames.ts";

test("toPagePoint inverts toFramePoint in any frame", () => {
  fc.assert(
    fc.property(pagePointArbitrary, frameArbitrary, (point, frame) => {
      const result = toPagePoint(toFramePoint(point, frame), frame);
      expect(result).toEqual({ x: expect.closeTo(point.x, 9), y: expect.closeTo(point.y, 9) });
    }),
  );
});

test("toPagePoint clamps a point outside the frame to the page's edge", () => {
  const frame = { x: 100, y: 100, width: 200, height: 400 };
  expect(toPagePoint({ x: 20, y: 900 }, frame)).toEqual({ x: 0, y: 1 });
});

import fc from "fast-check";
import { expect, test } from "vitest";
import { markArbitrary } from "../../../../test/support/geometry-arbitraries.ts";
import { containsPoint, doBoxesOverlap, expandBox, getBoundingBox } from "./boxes.ts";
import { getLabelCenter, getLabelPlacement } from "./labels.ts";
import { getMarkBounds } from "./marks.ts";
import type { Mark } from "./schemas.ts";

const page = { x: 0, y: 0, width: 1, height: 1 };
const labelSize = 0.04;

/** Leaves out the label's edge, which touches the mark. */
function getLabelInterior(mark: Mark) {
  const center = getLabelCenter(getLabelPlacement(mark), { frame: page, labelSize });
  return expandBox(getBoundingBox([center]), labelSize / 2 - 1e-6);
}

test("a label's anchor lies within its mark's bounds", () => {
  fc.assert(
    fc.property(markArbitrary, (mark) =>
      containsPoint(expandBox(getMarkBounds(mark), 1e-9), getLabelPlacement(mark).anchor),
    ),
  );
});

test("a label stays on the page", () => {
  fc.assert(
    fc.property(markArbitrary, (mark) => {
      const { x, y, width, height } = getLabelInterior(mark);
      return Math.min(x, y) >= 0 && Math.max(x + width, y + height) <= 1;
    }),
  );
});

test("a label covers no part of a small rectangle, wherever it is on the page", () => {
  const position = fc.double({ min: 0, max: 0.98, noNaN: true });
  fc.assert(
    fc.property(position, position, (x, y) => {
      const geometry = { x, y, width: 0.02, height: 0.02 };
      return !doBoxesOverlap(getLabelInterior({ shape: "rect", geometry }), geometry);
    }),
  );
});

test("an arrow is labelled behind its tail", () => {
  const geometry = { from: { x: 0.9, y: 0.8 }, to: { x: 0.2, y: 0.1 } };
  expect(getLabelPlacement({ shape: "arrow", geometry })).toEqual({
    anchor: geometry.from,
    direction: { x: 1, y: 1 },
  });
});

import fc from "fast-check";
import { expect, test } from "vitest";
import { markArbitrary } from "../../../../test/support/geometry-arbitraries.ts";
import { containsPoint, expandBox } from "./boxes.ts";
import { getLabelAnchor, getMarkBounds } from "./marks.ts";
import { boxSchema } from "./schemas.ts";

test("a mark's bounds lie on the page", () => {
  fc.assert(fc.property(markArbitrary, (mark) => boxSchema.safeParse(getMarkBounds(mark)).success));
});

test("a mark's label anchor lies within its bounds", () => {
  fc.assert(
    fc.property(markArbitrary, (mark) =>
      containsPoint(expandBox(getMarkBounds(mark), 1e-9), getLabelAnchor(mark)),
    ),
  );
});

test("an arrow is labelled at its tail, away from its subject", () => {
  const geometry = { from: { x: 0.9, y: 0.8 }, to: { x: 0.2, y: 0.1 } };
  expect(getLabelAnchor({ shape: "arrow", geometry })).toEqual(geometry.from);
});

import fc from "fast-check";
import { expect, test } from "vitest";
import { frameArbitrary, markArbitrary } from "../../../../test/support/geometry-arbitraries.ts";
import { getMarkBounds } from "./marks.ts";
import { overlapsRegion } from "./overlap.ts";
import type { Mark } from "./schemas.ts";

const options = {
  region: { x: 0.4, y: 0.4, width: 0.2, height: 0.05 },
  pageSize: { width: 600, height: 800 },
};

test("every mark overlaps a region that covers its bounds", () => {
  fc.assert(
    fc.property(markArbitrary, frameArbitrary, (mark, pageSize) =>
      overlapsRegion(mark, { region: getMarkBounds(mark), pageSize }),
    ),
  );
});

test("a pin placed beside a region overlaps it", () => {
  expect(overlapsRegion({ shape: "pin", geometry: { x: 0.62, y: 0.42 } }, options)).toBe(true);
});

test("a rectangle drawn beside a region does not overlap it", () => {
  const geometry = { x: 0.62, y: 0.4, width: 0.2, height: 0.05 };
  expect(overlapsRegion({ shape: "rect", geometry }, options)).toBe(false);
});

test("an arrow overlaps the region at its tip, and not the one at its tail", () => {
  const inside = { x: 0.5, y: 0.42 };
  const outside = { x: 0.1, y: 0.9 };
  const inward: Mark = { shape: "arrow", geometry: { from: outside, to: inside } };
  const outward: Mark = { shape: "arrow", geometry: { from: inside, to: outside } };
  expect(overlapsRegion(inward, options)).toBe(true);
  expect(overlapsRegion(outward, options)).toBe(false);
});

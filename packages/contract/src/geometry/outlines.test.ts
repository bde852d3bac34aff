import fc from "fast-check";
import { expect, test } from "vitest";
import { frameArbitrary, markArbitrary } from "../../../../test/support/geometry-arbitraries.ts";
import { getOutlinePath } from "./outlines.ts";

const options = { frame: { x: 10, y: 20, width: 200, height: 100 }, arrowHeadLength: 12 };
const box = { x: 0.1, y: 0.2, width: 0.5, height: 0.4 };

test("draws a rectangle in the frame's units", () => {
  expect(getOutlinePath({ shape: "rect", geometry: box }, options)).toBe(
    "M30 40L130 40L130 80L30 80Z",
  );
});

test("draws a circle as the ellipse inscribed in its box", () => {
  const arc = "A50 20 0 0 1 ";
  expect(getOutlinePath({ shape: "circle", geometry: box }, options)).toBe(
    `M30 60${arc}80 40${arc}130 60${arc}80 80${arc}30 60Z`,
  );
});

test("an arrow's head has the same length in any frame", () => {
  const geometry = { from: { x: 0.1, y: 0.1 }, to: { x: 0.9, y: 0.7 } };
  fc.assert(
    fc.property(frameArbitrary, (frame) => {
      const path = getOutlinePath({ shape: "arrow", geometry }, { frame, arrowHeadLength: 12 });
      const [tipX, tipY, cornerX, cornerY] = path.split(/[ML ]/).slice(-4).map(Number);
      expect(Math.hypot(cornerX - tipX, cornerY - tipY)).toBeCloseTo(12, 0);
    }),
  );
});

test("path data holds only commands and plain decimal numbers", () => {
  fc.assert(
    fc.property(markArbitrary, frameArbitrary, (mark, frame) => {
      expect(getOutlinePath(mark, { frame, arrowHeadLength: 12 })).toMatch(/^[MLAZ\d .-]*$/);
    }),
  );
});

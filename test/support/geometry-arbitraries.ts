import { getBoundingBox } from "@cropmark/contract/geometry/boxes";
import type { Mark } from "@cropmark/contract/geometry/schemas";
import fc from "fast-check";

/** Uniform over the range, whereas `fc.double` yields mostly values near zero. */
export function numberBetween(min: number, max: number) {
  return fc.integer({ min: 0, max: 100_000 }).map((step) => min + ((max - min) * step) / 100_000);
}

export const pagePointArbitrary = fc
  .tuple(numberBetween(0, 1), numberBetween(0, 1))
  .map(([x, y]) => ({ x, y }));

export const pageBoxArbitrary = fc
  .tuple(pagePointArbitrary, pagePointArbitrary)
  .map(getBoundingBox);

export const frameArbitrary = fc.record({
  x: numberBetween(-5000, 5000),
  y: numberBetween(-5000, 5000),
  width: numberBetween(50, 20_000),
  height: numberBetween(50, 20_000),
});

export const markArbitrary: fc.Arbitrary<Mark> = fc.oneof(
  fc.record({ shape: fc.constant("pin"), geometry: pagePointArbitrary }),
  fc.record({ shape: fc.constant("rect"), geometry: pageBoxArbitrary }),
  fc.record({ shape: fc.constant("circle"), geometry: pageBoxArbitrary }),
  fc.record({
    shape: fc.constant("arrow"),
    geometry: fc.record({ from: pagePointArbitrary, to: pagePointArbitrary }),
  }),
  fc.record({
    shape: fc.constant("freehand"),
    geometry: fc.record({ points: fc.array(pagePointArbitrary, { minLength: 2 }) }),
  }),
);

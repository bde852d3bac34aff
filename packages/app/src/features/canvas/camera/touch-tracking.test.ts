import fc from "fast-check";
import { expect, test } from "vitest";
import { numberBetween } from "../../../../../../test/support/geometry-arbitraries";
import { followTouches, getSwipeStep, projectMomentum } from "./touch-tracking";

const layout = {
  content: { width: 1000, height: 2000 },
  area: { x: 0, y: 0, width: 400, height: 800 },
  fitScale: 0.4,
  minScale: 0.4,
  maxScale: 8,
};
const camera = { x: -300, y: -500, scale: 1 };

function toContentPoint({ x, y, scale }, point) {
  return { x: (point.x - x) / scale, y: (point.y - y) / scale };
}

test("the content under each finger stays under it through a pinch and a pan", () => {
  const point = fc.record({ x: numberBetween(0, 400), y: numberBetween(0, 800) });
  fc.assert(
    fc.property(point, point, numberBetween(0.5, 6), (first, offset, ratio) => {
      const touches = [first, { x: first.x + 40, y: first.y + 70 }];
      const moved = touches.map(({ x, y }) => ({
        x: x * ratio + offset.x,
        y: y * ratio + offset.y,
      }));
      const result = followTouches(moved, { baseline: { camera, touches }, layout });
      for (const [index, touch] of touches.entries()) {
        const expected = toContentPoint(camera, touch);
        expect(toContentPoint(result, moved[index])).toEqual({
          x: expect.closeTo(expected.x, 6),
          y: expect.closeTo(expected.y, 6),
        });
      }
    }),
  );
});

test("one finger pans without zooming", () => {
  const baseline = { camera, touches: [{ x: 100, y: 100 }] };
  const result = followTouches([{ x: 130, y: 60 }], { baseline, layout });
  expect(result).toEqual({ x: -270, y: -540, scale: 1 });
});

test("momentum continues in the direction of the release and stops at the page's edge", () => {
  const result = projectMomentum(camera, { velocity: { x: 4000, y: -400 }, layout });
  expect(result).toEqual({ x: 0, y: -600, scale: 1 });
});

test.each([
  [{ x: -120, y: 20 }, 1],
  [{ x: 120, y: -20 }, -1],
  [{ x: -40, y: 0 }, 0],
  [{ x: -120, y: 100 }, 0],
])("a drag by %o turns %i pages", (translation, expected) => {
  expect(getSwipeStep(translation)).toBe(expected);
});

import fc from "fast-check";
import { expect, test } from "vitest";
import { frameArbitrary, markArbitrary } from "../../../../../../test/support/geometry-arbitraries";
import { clusterLabels, findClusterAtPoint } from "./label-clusters";

const phoneFrame = { x: 12, y: 12, width: 366, height: 518 };

function toCanvasMarks(marks) {
  return marks.map((mark, index) => ({ label: String(index + 1), emphasis: "normal", ...mark }));
}

function createPin(x, details = {}) {
  return { shape: "pin", geometry: { x, y: 0.5 }, ...details };
}

function listNumbers(marks, frame = phoneFrame) {
  return clusterLabels(toCanvasMarks(marks), frame).map(({ mark, mergedMarks }) =>
    [mark, ...mergedMarks].map(({ label }) => Number(label)),
  );
}

test("every mark belongs to exactly one label", () => {
  fc.assert(
    fc.property(
      fc.array(markArbitrary, { maxLength: 60, size: "max" }),
      frameArbitrary,
      (marks, frame) => {
        const numbers = listNumbers(marks, frame).flat();
        expect(numbers.toSorted((first, second) => first - second)).toEqual(
          marks.map((_, index) => index + 1),
        );
      },
    ),
  );
});

test("500 marks on a phone share at most 50 labels", () => {
  expect(listNumbers(fc.sample(markArbitrary, 500)).length).toBeLessThanOrEqual(50);
});

test("zooming in separates merged labels", () => {
  const pins = [createPin(0.5), createPin(0.52)];
  expect(listNumbers(pins)).toEqual([[1, 2]]);
  expect(listNumbers(pins, { x: 0, y: 0, width: 1464, height: 2072 })).toEqual([[1], [2]]);
});

test("the selected mark keeps its own label", () => {
  const pins = [createPin(0.5), createPin(0.5, { emphasis: "selected" }), createPin(0.5)];
  expect(listNumbers(pins)).toEqual([[1, 3], [2]]);
});

test("a shared label shows an open mark's number before a resolved one's", () => {
  expect(listNumbers([createPin(0.5, { emphasis: "dimmed" }), createPin(0.5)])).toEqual([[2, 1]]);
});

test("a tap on a shared label's count finds it", () => {
  const clusters = clusterLabels(toCanvasMarks([createPin(0.5), createPin(0.5)]), phoneFrame);
  const [{ center }] = clusters;
  const point = { x: phoneFrame.x + center.x + 30, y: phoneFrame.y + center.y };
  expect(findClusterAtPoint(clusters, { point, frame: phoneFrame, tolerance: 0 })).toBe(
    clusters[0],
  );
});

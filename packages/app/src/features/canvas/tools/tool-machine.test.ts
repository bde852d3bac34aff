import { markSchema } from "@cropmark/contract/geometry/schemas";
import fc from "fast-check";
import { expect, test } from "vitest";
import { numberBetween } from "../../../../../../test/support/geometry-arbitraries";
import { IDLE, transitionTool } from "./tool-machine";

const frame = { x: 100, y: 100, width: 400, height: 800 };
const DRAG_SHAPES = ["rect", "circle", "arrow", "freehand"];

function createDragEvents(shape, coordinates) {
  const [origin, ...points] = coordinates.map(([x, y]) => ({ x, y }));
  return [
    { type: "press", press: { shape, origin, frame } },
    ...points.map((point) => ({ type: "move", point })),
    { type: "release" },
  ];
}

function getFinishedMark(events) {
  const state = events.reduce(transitionTool, IDLE);
  return state.name === "finished" ? state.mark : null;
}

function drawMark(shape, ...coordinates) {
  return getFinishedMark(createDragEvents(shape, coordinates));
}

const shapeArbitrary = fc.constantFrom("pin", ...DRAG_SHAPES);
const pathArbitrary = fc.array(fc.tuple(numberBetween(0, 600), numberBetween(0, 1000)), {
  minLength: 1,
});

test("a pin lands where the finger went down, despite a tremor", () => {
  expect(drawMark("pin", [200, 500], [203, 504]).geometry).toEqual({ x: 0.25, y: 0.5 });
});

test("a drag with the pin tool leaves no pin", () => {
  expect(drawMark("pin", [200, 500], [260, 500], [200, 500])).toBeNull();
});

test.each(["rect", "circle"])("a %s can be dragged up and to the left", (shape) => {
  const geometry = { x: 0.25, y: 0.25, width: 0.5, height: 0.25 };
  expect(drawMark(shape, [400, 500], [200, 300])).toEqual({ shape, geometry });
});

test("an arrow points to where the drag ends", () => {
  const { geometry } = drawMark("arrow", [400, 500], [200, 300]);
  expect(geometry).toEqual({ from: { x: 0.75, y: 0.5 }, to: { x: 0.25, y: 0.25 } });
});

test("a freehand stroke starts at touch-down and keeps only its corners", () => {
  const { geometry } = drawMark("freehand", [200, 300], [300, 300], [400, 300], [400, 500]);
  expect(geometry.points).toEqual([
    { x: 0.25, y: 0.25 },
    { x: 0.75, y: 0.25 },
    { x: 0.75, y: 0.5 },
  ]);
});

test.each(DRAG_SHAPES)("a tap with the %s tool leaves no mark", (shape) => {
  expect(drawMark(shape, [200, 500], [202, 501])).toBeNull();
});

test.each(DRAG_SHAPES)("a %s drawn beside the page leaves no mark", (shape) => {
  expect(drawMark(shape, [20, 200], [80, 600])).toBeNull();
});

test("every finished mark is valid for the API", () => {
  fc.assert(
    fc.property(shapeArbitrary, pathArbitrary, (shape, path) => {
      const mark = drawMark(shape, ...path);
      fc.pre(mark !== null);
      return markSchema.safeParse(mark).success;
    }),
  );
});

test("an interruption at any moment leaves no mark", () => {
  fc.assert(
    fc.property(shapeArbitrary, pathArbitrary, fc.nat(), (shape, path, index) => {
      const events = createDragEvents(shape, path);
      events.splice(1 + (index % path.length), 0, { type: "interrupt" });
      expect(getFinishedMark(events)).toBeNull();
    }),
  );
});

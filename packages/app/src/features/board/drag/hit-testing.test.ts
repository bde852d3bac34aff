import { expect, test } from "vitest";
import { findCardAt, findDropTarget, getAutoScrollVelocity } from "./hit-testing";

/** Cards are 200 × 90 px and 10 px apart. The first is partly scrolled under the header. */
function createColumn(stageId: string, x: number, cardIds: string[]) {
  const cardFrames = cardIds.map((id, index) => ({
    card: { id },
    x,
    y: index * 100,
    width: 200,
    height: 90,
  }));
  return { stageId, centerX: x + 100, cardFrames };
}

const COLUMNS = [
  createColumn("1", 0, ["a", "b", "c"]),
  createColumn("2", 220, ["d"]),
  createColumn("3", 440, []),
];

test.each([
  { name: "on a card", point: { x: 50, y: 150 }, expected: "b" },
  { name: "between cards", point: { x: 50, y: 95 }, expected: undefined },
  { name: "on the header", point: { x: 50, y: 20 }, expected: undefined },
])("a press $name finds $expected", ({ point, expected }) => {
  expect(findCardAt(COLUMNS, point)?.card.id).toBe(expected);
});

test.each([
  { name: "a card's upper half", x: 300, y: 40, expected: { stageId: "2", afterProjectId: null } },
  { name: "a card's lower half", x: 50, y: 280, expected: { stageId: "1", afterProjectId: "c" } },
  {
    name: "the space past the last column",
    x: 900,
    y: 500,
    expected: { stageId: "3", afterProjectId: null },
  },
  { name: "the gap above itself", x: 50, y: 95, expected: null },
  { name: "the gap below itself", x: 50, y: 195, expected: null },
])("dragging b over $name targets $expected", ({ x, y, expected }) => {
  expect(findDropTarget(COLUMNS, { card: { id: "b" }, point: { x, y } })).toEqual(expected);
});

test.each([
  { position: 10, direction: -1 },
  { position: 200, direction: 0 },
  { position: 380, direction: 1 },
])("auto-scroll at $position of 390 px has direction $direction", ({ position, direction }) => {
  expect(Math.sign(getAutoScrollVelocity(position, 390))).toBe(direction);
});

test("auto-scroll gets no faster beyond the edge", () => {
  expect(getAutoScrollVelocity(2_000, 390)).toBe(getAutoScrollVelocity(390, 390));
});

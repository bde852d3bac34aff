import fc from "fast-check";
import { expect, test } from "vitest";
import { appendPage, applyMove } from "./column-updates";

function createColumn(stageId: string, cardIds: string[]) {
  const items = cardIds.map((id) => ({ id, stageId }));
  return { stage: { id: stageId }, items, cardCount: items.length, nextCursor: null };
}

const COLUMNS = [
  createColumn("1", ["a", "b", "c"]),
  createColumn("2", ["d"]),
  createColumn("3", []),
];

const cardIdArbitrary = fc.constantFrom("a", "b", "c", "d", "unloaded");

const moveArbitrary = fc.record({
  projectId: cardIdArbitrary,
  stageId: fc.constantFrom("1", "2", "3"),
  afterProjectId: fc.option(cardIdArbitrary),
});

test("a move puts the card below afterProjectId and updates both counts", () => {
  expect(applyMove(COLUMNS, { projectId: "d", stageId: "1", afterProjectId: "a" })).toEqual([
    createColumn("1", ["a", "d", "b", "c"]),
    createColumn("2", []),
    createColumn("3", []),
  ]);
});

test("moves never lose or duplicate a card", () => {
  fc.assert(
    fc.property(fc.array(moveArbitrary), (moves) => {
      const cards = moves.reduce(applyMove, COLUMNS).flatMap((column) => column.items);
      expect(cards.map(({ id }) => id).toSorted()).toEqual(["a", "b", "c", "d"]);
    }),
  );
});

test("a pending move changes nothing on a board that already includes it", () => {
  fc.assert(
    fc.property(moveArbitrary, (move) => {
      const movedColumns = applyMove(COLUMNS, move);
      expect(applyMove(movedColumns, move)).toEqual(movedColumns);
    }),
  );
});

test("a card that is on two pages is listed once", () => {
  const { items } = appendPage(COLUMNS[0], createColumn("1", ["c", "e"]));

  expect(items.map(({ id }) => id)).toEqual(["a", "b", "c", "e"]);
});

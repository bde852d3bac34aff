import { expect, test } from "vitest";
import { getTileKey, selectTiles } from "./tile-selection";

const page = {
  fullSize: { width: 8192, height: 8192 },
  previewSize: { width: 2048, height: 2048 },
};

function selectTileKeys(frameSide, loadedTiles = []) {
  const frame = { x: 0, y: 0, width: frameSide, height: frameSide };
  const viewport = { width: 400, height: 200 };
  return selectTiles(page, { frame, viewport, pixelRatio: 2, loadedTiles }).map(getTileKey);
}

const coarseTile = { level: 1, column: 0, row: 0 };

test("selects no tiles while the preview is sharp enough", () => {
  expect(selectTileKeys(1000, [coarseTile])).toEqual([]);
});

test("selects only the tiles in the viewport", () => {
  expect(selectTileKeys(4096)).toEqual(["0/0/0", "0/1/0"]);
});

test("keeps visible tiles of the previous level underneath while the new level loads", () => {
  const offscreenTile = { level: 1, column: 5, row: 5 };
  expect(selectTileKeys(4096, [coarseTile, offscreenTile])).toEqual(["1/0/0", "0/0/0", "0/1/0"]);
});

test("releases the previous level once the new level has loaded", () => {
  const fineTiles = [0, 1].map((column) => ({ level: 0, column, row: 0 }));
  expect(selectTileKeys(4096, [coarseTile, ...fineTiles])).toEqual(["0/0/0", "0/1/0"]);
});

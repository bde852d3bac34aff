import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  getTileBox,
  getTileLevelCount,
  getTileRegion,
  getTileUrl,
  hasTile,
  listTilesInBox,
  selectTileLevel,
} from "./tiles.ts";

function createPage(width, height) {
  const scale = Math.min(1, 2048 / Math.max(width, height));
  const previewSize = { width: Math.round(width * scale), height: Math.round(height * scale) };
  return { fullSize: { width, height }, previewSize };
}

const side = fc.integer({ min: 2049, max: 12_000 });
const largePage = fc.tuple(side, side).map(([width, height]) => createPage(width, height));

describe("tile grid", () => {
  test("an image no larger than its preview has no tiles", () => {
    const page = createPage(2048, 900);

    expect(getTileLevelCount(page)).toBe(0);
    expect(selectTileLevel(page, 10_000)).toBeNull();
  });

  test("the preview is enough until the page is displayed wider than it", () => {
    const page = createPage(8000, 6000);

    expect([2048, 2049, 4000, 4001, 99_000].map((width) => selectTileLevel(page, width))).toEqual([
      null,
      1,
      1,
      0,
      0,
    ]);
  });

  test("the tiles of a level cover every pixel once", () => {
    const box = { x: -1, y: -1, width: 3, height: 3 };
    fc.assert(
      fc.property(largePage, (page) => {
        const regions = listTilesInBox(page, { level: 0, box }).map((tile) =>
          getTileRegion(page, tile),
        );
        const pixelCount = regions.reduce((sum, { width, height }) => sum + width * height, 0);

        expect(pixelCount).toBe(page.fullSize.width * page.fullSize.height);
      }),
    );
  });

  test("every tile at the selected level exists", () => {
    const box = { x: 0.9, y: 0.9, width: 0.5, height: 0.5 };
    fc.assert(
      fc.property(largePage, fc.integer({ min: 2049, max: 50_000 }), (page, displayWidth) => {
        const tiles = listTilesInBox(page, { level: selectTileLevel(page, displayWidth), box });

        expect(tiles).not.toHaveLength(0);
        expect(tiles.filter((tile) => !hasTile(page, tile))).toEqual([]);
      }),
    );
  });

  test("a box beside the page has no tiles", () => {
    const box = { x: 1.5, y: 0, width: 1, height: 1 };

    expect(listTilesInBox(createPage(8000, 6000), { level: 0, box })).toEqual([]);
  });

  test("a tile's box is its share of the page", () => {
    const box = getTileBox(createPage(4096, 2048), { level: 0, column: 7, row: 1 });

    expect(box).toEqual({ x: 0.875, y: 0.25, width: 0.125, height: 0.25 });
  });

  test("a tile's URL fills in the template", () => {
    const page = { tileUrlTemplate: "/tiles/{level}/{column}/{row}?grant=a" };

    expect(getTileUrl(page, { level: 1, column: 2, row: 3 })).toBe("/tiles/1/2/3?grant=a");
  });
});

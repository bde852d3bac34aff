import type { Page } from "@cropmark/contract/files/schemas";
import {
  getTileBox,
  listTilesInBox,
  selectTileLevel,
  type Tile,
} from "@cropmark/contract/files/tiles";
import { doBoxesOverlap } from "@cropmark/contract/geometry/boxes";
import type { Box, Size } from "@cropmark/contract/geometry/schemas";

interface TileSelectionOptions {
  /** The page's box in the viewport. */
  frame: Box;
  viewport: Size;
  pixelRatio: number;
  loadedTiles: readonly Tile[];
}

export function getTileKey({ level, column, row }: Tile): string {
  return `${level}/${column}/${row}`;
}

/**
 * Returns the tiles to mount, in painting order. Loaded tiles of other levels stay underneath until
 * every visible tile of the right level has loaded, so a zoom never falls back to the preview.
 */
export function selectTiles(
  page: Pick<Page, "fullSize" | "previewSize">,
  { frame, viewport, pixelRatio, loadedTiles }: TileSelectionOptions,
): Tile[] {
  const level = selectTileLevel(page, frame.width * pixelRatio);
  if (level === null) return [];
  const box = {
    x: -frame.x / frame.width,
    y: -frame.y / frame.height,
    width: viewport.width / frame.width,
    height: viewport.height / frame.height,
  };
  const visibleTiles = listTilesInBox(page, { level, box });
  const loadedKeys = new Set(loadedTiles.map(getTileKey));
  if (visibleTiles.every((tile) => loadedKeys.has(getTileKey(tile)))) return visibleTiles;

  const fallbackTiles = loadedTiles.filter(
    (tile) => tile.level !== level && doBoxesOverlap(getTileBox(page, tile), box),
  );
  fallbackTiles.sort((first, second) => second.level - first.level);
  return [...fallbackTiles, ...visibleTiles];
}

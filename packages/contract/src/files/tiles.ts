import type { Box, Size } from "../geometry/schemas.ts";

/** The side of a tile in pixels. Tiles in the last column and row are smaller. */
export const TILE_SIZE = 512;

/** Level 0 is the page at its `fullSize`, and each further level halves both sides. */
export interface Tile {
  level: number;
  column: number;
  row: number;
}

/** A tile's pixels within the page scaled to `pageWidth` × `pageHeight` pixels. */
interface TileRegion extends Size {
  left: number;
  top: number;
  pageWidth: number;
  pageHeight: number;
}

interface TiledPage {
  fullSize: Size;
  previewSize: Size;
}

function getLevelSize(page: TiledPage, level: number): Size {
  return {
    width: Math.ceil(page.fullSize.width / 2 ** level),
    height: Math.ceil(page.fullSize.height / 2 ** level),
  };
}

/** Only the levels that are sharper than the preview exist, so a small image has none. */
export function getTileLevelCount({ fullSize, previewSize }: TiledPage): number {
  const fullSide = Math.max(fullSize.width, fullSize.height);
  const previewSide = Math.max(previewSize.width, previewSize.height);
  return Math.max(0, Math.ceil(Math.log2(fullSide / previewSide)));
}

/**
 * The coarsest level that is sharp when the whole page is `displayWidth` device pixels wide, or
 * null when no level would improve on the preview.
 */
export function selectTileLevel(page: TiledPage, displayWidth: number): number | null {
  const levelCount = getTileLevelCount(page);
  if (levelCount === 0 || displayWidth <= page.previewSize.width) return null;
  const level = Math.floor(Math.log2(page.fullSize.width / displayWidth));
  return Math.min(Math.max(level, 0), levelCount - 1);
}

/** The indexes of the tiles that overlap the fractions `start` to `end` of one axis. */
function listTileIndexes(axis: { start: number; end: number; pixelCount: number }): number[] {
  const firstIndex = Math.floor((Math.max(axis.start, 0) * axis.pixelCount) / TILE_SIZE);
  const endIndex = Math.ceil((Math.min(axis.end, 1) * axis.pixelCount) / TILE_SIZE);
  return Array.from({ length: endIndex - firstIndex }, (_, offset) => firstIndex + offset);
}

/** The tiles of `level` that overlap `box`, which is in page coordinates and may exceed 0–1. */
export function listTilesInBox(page: TiledPage, area: { level: number; box: Box }): Tile[] {
  const { level, box } = area;
  const size = getLevelSize(page, level);
  const columns = listTileIndexes({ start: box.x, end: box.x + box.width, pixelCount: size.width });
  const rows = listTileIndexes({ start: box.y, end: box.y + box.height, pixelCount: size.height });
  return rows.flatMap((row) => columns.map((column) => ({ level, column, row })));
}

export function getTileRegion(page: TiledPage, tile: Tile): TileRegion {
  const size = getLevelSize(page, tile.level);
  const left = tile.column * TILE_SIZE;
  const top = tile.row * TILE_SIZE;
  return {
    pageWidth: size.width,
    pageHeight: size.height,
    left,
    top,
    width: Math.min(TILE_SIZE, size.width - left),
    height: Math.min(TILE_SIZE, size.height - top),
  };
}

export function hasTile(page: TiledPage, tile: Tile): boolean {
  const region = getTileRegion(page, tile);
  return tile.level < getTileLevelCount(page) && region.width > 0 && region.height > 0;
}

/** The part of the page that `tile` covers, in page coordinates from 0 to 1. */
export function getTileBox(page: TiledPage, tile: Tile): Box {
  const region = getTileRegion(page, tile);
  return {
    x: region.left / region.pageWidth,
    y: region.top / region.pageHeight,
    width: region.width / region.pageWidth,
    height: region.height / region.pageHeight,
  };
}

export function getTileUrl(page: { tileUrlTemplate: string }, tile: Tile): string {
  return page.tileUrlTemplate
    .replace("{level}", String(tile.level))
    .replace("{column}", String(tile.column))
    .replace("{row}", String(tile.row));
}

import { randomUUID } from "node:crypto";
import type { Tile } from "@cropmark/contract/files/tiles";
import type { RenderedPage } from "./tables.ts";

export type PageImageKind = "preview" | "thumbnail";

/** Random rather than the version's id, so that a repeated upload cannot overwrite an original. */
export function generateOriginalKey(): string {
  return `originals/${randomUUID()}`;
}

/** A page that is redrawn in press view gets new keys, so its old images are never served. */
function getPagePath({ versionId, number, info }: RenderedPage): string {
  return `${versionId}/${number}-${info.pressView}`;
}

export function getPageImageKey(page: RenderedPage, kind: PageImageKind): string {
  return `pages/${getPagePath(page)}/${kind}`;
}

/** Everything under `tiles/` is a cache and can be deleted at any time. */
export function getTileKey(page: RenderedPage, { level, column, row }: Tile): string {
  return `tiles/${getPagePath(page)}/${level}-${column}-${row}`;
}

export function getComparisonKey(older: RenderedPage, newer: RenderedPage): string {
  return `tiles/${getPagePath(newer)}/comparisons/${getPagePath(older)}`;
}

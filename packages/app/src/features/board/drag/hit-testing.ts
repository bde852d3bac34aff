import { containsPoint } from "@cropmark/contract/geometry/boxes";
import type { Box, Point } from "@cropmark/contract/geometry/schemas";
import type { Card } from "@cropmark/contract/projects/board";
import { minBy } from "es-toolkit/array";
import { clamp } from "es-toolkit/math";
import type { CardPosition } from "@/features/projects/use-move-project";
import { COLUMN_HEADER_HEIGHT } from "../board-layout";

// All coordinates are pixels from the top left corner of the board's visible area.

const AUTO_SCROLL_MARGIN = 56;
const MAX_AUTO_SCROLL_PIXELS_PER_MS = 0.7;

export interface CardFrame extends Box {
  card: Card;
}

export interface ColumnFrame {
  stageId: string;
  centerX: number;
  cardFrames: CardFrame[];
}

export function findCardAt(columns: ColumnFrame[], point: Point): CardFrame | undefined {
  // A card that has scrolled under the header cannot be grabbed there.
  if (point.y < COLUMN_HEADER_HEIGHT) return undefined;
  return columns
    .flatMap((column) => column.cardFrames)
    .find((frame) => containsPoint(frame, point));
}

/** The gap nearest to `point`, or null when that is where `card` already is. */
export function findDropTarget(
  columns: ColumnFrame[],
  { card, point }: { card: Card; point: Point },
): CardPosition | null {
  const column = minBy(columns, ({ centerX }) => Math.abs(centerX - point.x));
  if (!column) return null;

  const { stageId, cardFrames } = column;
  const gapIndex = cardFrames.filter(({ y, height }) => y + height / 2 < point.y).length;
  const [cardAbove, cardBelow] = [cardFrames[gapIndex - 1]?.card, cardFrames[gapIndex]?.card];
  if (cardAbove?.id === card.id || cardBelow?.id === card.id) return null;
  return { stageId, afterProjectId: cardAbove?.id ?? null };
}

/** Pixels per millisecond along one axis. It rises from 0 as `position` nears either edge. */
export function getAutoScrollVelocity(position: number, extent: number): number {
  const nearestRestingPosition = clamp(position, AUTO_SCROLL_MARGIN, extent - AUTO_SCROLL_MARGIN);
  const depth = clamp((position - nearestRestingPosition) / AUTO_SCROLL_MARGIN, -1, 1);
  return depth * MAX_AUTO_SCROLL_PIXELS_PER_MS;
}

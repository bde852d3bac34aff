import type { List } from "@cropmark/contract/http/pagination";
import type { Card, Column } from "@cropmark/contract/projects/board";
import { uniqBy } from "es-toolkit/array";
import type { CardMove } from "@/features/projects/use-move-project";

function removeCard(column: Column, projectId: string): Column {
  const items = column.items.filter((card) => card.id !== projectId);
  if (items.length === column.items.length) return column;
  return { ...column, items, cardCount: column.cardCount - 1 };
}

/** Predicts the server's result of `move`. Applying it a second time changes nothing. */
export function applyMove(columns: Column[], move: CardMove): Column[] {
  const { projectId, stageId, afterProjectId } = move;
  const movedCard = columns.flatMap((column) => column.items).find(({ id }) => id === projectId);
  if (!movedCard) return columns;

  return columns
    .map((column) => removeCard(column, projectId))
    .map((column) => {
      if (column.stage.id !== stageId) return column;
      const index = column.items.findIndex(({ id }) => id === afterProjectId) + 1;
      const items = column.items.toSpliced(index, 0, { ...movedCard, stageId });
      return { ...column, items, cardCount: column.cardCount + 1 };
    });
}

/** A card that moved between the two requests can be on both pages, and is kept once. */
export function appendPage(column: Column, { items, nextCursor }: List<Card>): Column {
  return { ...column, items: uniqBy([...column.items, ...items], ({ id }) => id), nextCursor };
}

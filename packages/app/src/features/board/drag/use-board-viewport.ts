import type { Point } from "@cropmark/contract/geometry/schemas";
import type { Card, Column } from "@cropmark/contract/projects/board";
import type { FlashListRef } from "@shopify/flash-list";
import { type Ref, useRef, useState } from "react";
import type { LayoutRectangle, ScrollView, ScrollViewProps } from "react-native";
import { createStore } from "zustand";
import { BOARD_PADDING, CARD_GAP, COLUMN_GAP, COLUMN_HEADER_HEIGHT } from "../board-layout";
import { type ColumnFrame, getAutoScrollVelocity } from "./hit-testing";

export interface BoardViewport {
  measureColumns: () => ColumnFrame[];
  /** Scrolls the board, and the column under `point`, while `point` is near an edge. */
  scrollNearEdges: (point: Point, elapsedMs: number) => void;
  /** Scrolls a partly hidden column into view. */
  revealColumn: (stageId: string) => void;
  /** Whether at least half of a column is visible. */
  isColumnInView: (stageId: string) => boolean;
  subscribeToScroll: (listener: () => void) => () => void;
  scrollColumnToTop: (stageId: string) => void;
}

interface ViewportOptions {
  columns: Column[];
  columnWidth: number;
  size: LayoutRectangle;
}

interface ViewportBindings {
  viewport: BoardViewport;
  scrollViewProps: ScrollViewProps & { ref: Ref<ScrollView> };
  registerList: (stageId: string, list: FlashListRef<Card> | null) => void;
}

/** Measures and scrolls the board. Frames come from the lists, so off-screen cards have one too. */
export function useBoardViewport({
  columns,
  columnWidth,
  size,
}: ViewportOptions): ViewportBindings {
  const scrollViewRef = useRef<ScrollView>(null);
  // A store rather than state, so that scrolling does not render the columns again.
  const [scrollXStore] = useState(() => createStore(() => 0));
  const listsRef = useRef(new Map<string, FlashListRef<Card> | null>());
  const columnStride = columnWidth + COLUMN_GAP;

  function findColumnIndex(stageId: string): number {
    return columns.findIndex(({ stage }) => stage.id === stageId);
  }

  function getColumnX(columnIndex: number): number {
    return BOARD_PADDING + columnIndex * columnStride - scrollXStore.getState();
  }

  function measureColumn({ stage, items }: Column, columnIndex: number): ColumnFrame {
    const list = listsRef.current.get(stage.id);
    const columnX = getColumnX(columnIndex);
    const listY = COLUMN_HEADER_HEIGHT - (list?.getAbsoluteLastScrollOffset() ?? 0);
    const cardFrames = items.flatMap((card, cardIndex) => {
      const cell = list?.getLayout(cardIndex);
      if (!cell) return [];
      return {
        card,
        x: columnX + CARD_GAP,
        y: listY + cell.y,
        width: cell.width - 2 * CARD_GAP,
        height: cell.height - CARD_GAP,
      };
    });
    return { stageId: stage.id, centerX: columnX + columnWidth / 2, cardFrames };
  }

  function scrollNearEdges({ x, y }: Point, elapsedMs: number): void {
    const deltaX = getAutoScrollVelocity(x, size.width) * elapsedMs;
    if (deltaX !== 0) {
      scrollViewRef.current?.scrollTo({ x: scrollXStore.getState() + deltaX, animated: false });
    }

    const deltaY = getAutoScrollVelocity(y, size.height) * elapsedMs;
    const column = columns[Math.floor((x - getColumnX(0)) / columnStride)];
    const list = column && listsRef.current.get(column.stage.id);
    if (deltaY !== 0) {
      list?.scrollToOffset({
        offset: list.getAbsoluteLastScrollOffset() + deltaY,
        animated: false,
      });
    }
  }

  function revealColumn(stageId: string): void {
    const columnIndex = findColumnIndex(stageId);
    const columnX = getColumnX(columnIndex);
    const isVisible = columnX >= 0 && columnX + columnWidth <= size.width;
    if (!isVisible) scrollViewRef.current?.scrollTo({ x: columnIndex * columnStride });
  }

  function isColumnInView(stageId: string): boolean {
    const centerX = getColumnX(findColumnIndex(stageId)) + columnWidth / 2;
    return centerX >= 0 && centerX <= size.width;
  }

  return {
    viewport: {
      measureColumns: () => columns.map(measureColumn),
      scrollNearEdges,
      revealColumn,
      isColumnInView,
      subscribeToScroll: scrollXStore.subscribe,
      scrollColumnToTop: (stageId) => listsRef.current.get(stageId)?.scrollToTop(),
    },
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 1,
      onScroll: ({ nativeEvent }) => scrollXStore.setState(nativeEvent.contentOffset.x),
    },
    registerList: (stageId, list) => void listsRef.current.set(stageId, list),
  };
}

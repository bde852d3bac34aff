import type { Point } from "@cropmark/contract/geometry/schemas";
import type { Card } from "@cropmark/contract/projects/board";
import { isEqual } from "es-toolkit/predicate";
import { useEffect, useEffectEvent } from "react";
import type { ComposedGesture } from "react-native-gesture-handler";
import { playHaptic } from "@/device/haptics";
import type { CardPosition } from "@/features/projects/use-move-project";
import { useDismissKey } from "@/keyboard/use-dismiss-key";
import { clearDrag, useDragStore } from "./drag-store";
import { findCardAt, findDropTarget } from "./hit-testing";
import type { BoardViewport } from "./use-board-viewport";
import { type DragPointer, useDragGesture } from "./use-drag-gesture";

interface CardDragOptions {
  viewport: BoardViewport;
  enabled: boolean;
  onDrop: (card: Card, position: CardPosition) => void;
}

interface CardDrag {
  gesture: ComposedGesture;
  pointer: DragPointer;
  isDragging: boolean;
}

/** One gesture serves the whole board, because a list may recycle a card while it is dragged. */
export function useCardDrag({ viewport, enabled, onDrop }: CardDragOptions): CardDrag {
  const isDragging = useDragStore((state) => state.source !== null);

  function liftCard(point: Point): void {
    const source = findCardAt(viewport.measureColumns(), point);
    if (!source) return;
    useDragStore.setState({ source });
    playHaptic("impact");
  }

  function updateTarget(point: Point): void {
    const { source, target: previousTarget } = useDragStore.getState();
    if (!source) return;
    const target = findDropTarget(viewport.measureColumns(), { card: source.card, point });
    if (isEqual(target, previousTarget)) return;
    useDragStore.setState({ target });
    if (target?.stageId !== previousTarget?.stageId) playHaptic("selection");
  }

  function dropCard(point: Point): void {
    updateTarget(point);
    const { source, target } = useDragStore.getState();
    clearDrag();
    if (!source || !target) return;
    onDrop(source.card, target);
    viewport.revealColumn(target.stageId);
    playHaptic("impact");
  }

  const { gesture, pointer } = useDragGesture({
    enabled,
    onStart: liftCard,
    onDrop: dropCard,
    onCancel: clearDrag,
  });
  useDismissKey(clearDrag, isDragging);

  // Runs on every frame, because the board keeps scrolling under a pointer that rests at an edge.
  const followPointer = useEffectEvent((elapsedMs: number) => {
    const point = pointer.get().position;
    viewport.scrollNearEdges(point, elapsedMs);
    updateTarget(point);
  });
  useEffect(() => {
    if (!isDragging) return undefined;
    let previousTime: number | undefined;
    let frameId = requestAnimationFrame(handleFrame);
    function handleFrame(time: number): void {
      followPointer(time - (previousTime ?? time));
      previousTime = time;
      frameId = requestAnimationFrame(handleFrame);
    }
    return () => {
      cancelAnimationFrame(frameId);
      clearDrag();
    };
  }, [isDragging]);

  return { gesture, pointer, isDragging };
}

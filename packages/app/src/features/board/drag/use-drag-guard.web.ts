import { type RefObject, useEffect } from "react";
import type { View } from "react-native";
import { useDragStore } from "./drag-store";

function isDragging(): boolean {
  return useDragStore.getState().source !== null;
}

/** Stops the browser from scrolling under a dragging finger, and from treating a drop as a click. */
export function useDragGuard(boardRef: RefObject<View | null>): void {
  useEffect(() => {
    const board = boardRef.current;
    if (!(board instanceof HTMLElement)) return undefined;
    let hasPressDragged = false;

    function preventScroll(event: TouchEvent): void {
      if (isDragging() && event.cancelable) event.preventDefault();
    }
    function startPress(): void {
      hasPressDragged = false;
    }
    function suppressDropClick(event: MouseEvent): void {
      // A click from the keyboard has a detail of 0.
      if (hasPressDragged && event.detail > 0) event.stopPropagation();
    }

    const controller = new AbortController();
    const options = { capture: true, passive: false, signal: controller.signal };
    board.addEventListener("touchmove", preventScroll, options);
    board.addEventListener("pointerdown", startPress, options);
    board.addEventListener("click", suppressDropClick, options);
    const unsubscribe = useDragStore.subscribe(() => {
      if (isDragging()) hasPressDragged = true;
    });
    return () => {
      controller.abort();
      unsubscribe();
    };
  }, [boardRef]);
}

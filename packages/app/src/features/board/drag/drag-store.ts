import { create } from "zustand";
import type { CardPosition } from "@/features/projects/use-move-project";
import type { CardFrame } from "./hit-testing";

interface DragState {
  /** The dragged card, with its frame at the start of the drag. */
  source: CardFrame | null;
  /** Null while a drop would leave the card where it is. */
  target: CardPosition | null;
}

/** A store, so that a change of target renders only the cards and columns that it affects. */
export const useDragStore = create<DragState>(() => ({ source: null, target: null }));

export function clearDrag(): void {
  useDragStore.setState({ source: null, target: null });
}

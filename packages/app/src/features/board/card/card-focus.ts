import { type RefObject, useEffect, useRef } from "react";
import type { View } from "react-native";
import { create } from "zustand";
import { moveFocus } from "@/keyboard/move-focus";

const useFollowedCardId = create<string | null>(() => null);

/** Keeps focus on a card until `move` settles, through the move and through its rollback. */
export async function followCard(cardId: string, move: Promise<void>): Promise<void> {
  useFollowedCardId.setState(cardId);
  await move;
  useFollowedCardId.setState((id) => (id === cardId ? null : id));
}

/** Returns the ref of the view that takes focus whenever a followed card mounts or changes index. */
export function useCardFocus(cardId: string, index: number): RefObject<View | null> {
  const ref = useRef<View>(null);
  const followedIndex = useFollowedCardId((id) => (id === cardId ? index : null));
  useEffect(() => {
    if (followedIndex !== null) moveFocus(ref.current);
  }, [followedIndex]);
  return ref;
}

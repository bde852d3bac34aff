import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect, useRef, useState } from "react";

/** How much of the preceding item stays visible. */
const CONTEXT_LENGTH = 56;

interface ScrollingListProps<Item> {
  ref: RefObject<FlashListRef<Item> | null>;
  onLoad: () => void;
}

/** Returns the FlashList props that keep the item at `index` in view. -1 stands for no item. */
export function useScrollToIndex<Item>(index: number): ScrollingListProps<Item> {
  const ref = useRef<FlashListRef<Item>>(null);
  const [loadCount, setLoadCount] = useState(0);
  useEffect(() => {
    const list = ref.current;
    if (!list || loadCount === 0 || index < 0) return;
    // The first and last visible items may be cut off.
    const { startIndex, endIndex } = list.computeVisibleIndices();
    if (index > startIndex && index < endIndex) return;
    void list.scrollToIndex({ index, viewOffset: -CONTEXT_LENGTH });
  }, [loadCount, index]);
  return { ref, onLoad: () => setLoadCount((count) => count + 1) };
}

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
    if (loadCount > 0 && index >= 0)
      void ref.current?.scrollToIndex({ index, viewOffset: -CONTEXT_LENGTH });
  }, [loadCount, index]);
  return { ref, onLoad: () => setLoadCount((count) => count + 1) };
}

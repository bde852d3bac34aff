import { useEffect, useEffectEvent, useRef, useState } from "react";
import type { ScrollView, View } from "react-native";

const POLL_INTERVAL_MS = 250;

/** Returns the scroll view through which the rows are seen, which may be any of their ancestors. */
export type ScrollViewGetter = () => ScrollView | null | undefined;

interface VisibleRows {
  visibleIds: string[];
  registerRow: (id: string, row: View | null) => void;
}

function measureEdges(
  view: Pick<View, "measureInWindow">,
): Promise<{ top: number; bottom: number }> {
  return new Promise((resolve) => {
    view.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height }));
  });
}

/** Reports which of `watchedIds` are in view. It polls, because an ancestor moves without an event. */
export function useVisibleRows(watchedIds: string[], getScrollView: ScrollViewGetter): VisibleRows {
  const rowsById = useRef(new Map<string, View | null>());
  const [visibleIds, setVisibleIds] = useState<string[]>([]);

  const measureRows = useEffectEvent(async () => {
    const scrollView = getScrollView()?.getNativeScrollRef();
    if (!scrollView) return;
    const viewport = await measureEdges(scrollView);
    const visibility = await Promise.all(
      watchedIds.map(async (id) => {
        const row = rowsById.current.get(id);
        if (!row) return false;
        const { top, bottom } = await measureEdges(row);
        return top < viewport.bottom && bottom > viewport.top;
      }),
    );
    const ids = watchedIds.filter((_id, index) => visibility[index]);
    if (ids.join() !== visibleIds.join()) setVisibleIds(ids);
  });

  const isWatching = watchedIds.length > 0;
  useEffect(() => {
    if (!isWatching) return undefined;
    const interval = setInterval(() => void measureRows(), POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isWatching]);

  return { visibleIds, registerRow: (id, row) => void rowsById.current.set(id, row) };
}

import { useEffect, useState } from "react";

/**
 * Keeps an element mounted for `exitDurationMs` after `isOpen` turns false. Returns a React key that
 * changes on each opening, or null when the element should be unmounted.
 */
export function usePresence(isOpen: boolean, exitDurationMs: number): number | null {
  const [state, setState] = useState({ isOpen, isMounted: isOpen, key: 0 });
  if (state.isOpen !== isOpen) {
    setState({ isOpen, isMounted: true, key: isOpen ? state.key + 1 : state.key });
  }

  const isExiting = state.isMounted && !isOpen;
  useEffect(() => {
    if (!isExiting) return undefined;
    const timer = setTimeout(
      () => setState((current) => ({ ...current, isMounted: false })),
      exitDurationMs,
    );
    return () => clearTimeout(timer);
  }, [isExiting, exitDurationMs]);

  return state.isMounted ? state.key : null;
}

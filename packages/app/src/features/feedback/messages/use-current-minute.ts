import { useMemo, useSyncExternalStore } from "react";

const MINUTE_MS = 60_000;

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, MINUTE_MS);
  return () => clearInterval(timer);
}

function getMinuteIndex(): number {
  return Math.floor(Date.now() / MINUTE_MS);
}

/** The start of the current minute. It keeps relative times fresh on a screen that stays open. */
export function useCurrentMinute(): Date {
  const minuteIndex = useSyncExternalStore(subscribeToClock, getMinuteIndex);
  return useMemo(() => new Date(minuteIndex * MINUTE_MS), [minuteIndex]);
}

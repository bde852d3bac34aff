import { useMemo, useSyncExternalStore } from "react";
import { toCalendarDate } from "@/i18n/format";

const MINUTE_MS = 60_000;

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, MINUTE_MS);
  return () => clearInterval(timer);
}

function getMinuteIndex(): number {
  return Math.floor(Date.now() / MINUTE_MS);
}

function getToday(): string {
  return toCalendarDate(new Date());
}

/** The start of the current minute. It keeps relative times fresh on a screen that stays open. */
export function useCurrentMinute(): Date {
  const minuteIndex = useSyncExternalStore(subscribeToClock, getMinuteIndex);
  return useMemo(() => new Date(minuteIndex * MINUTE_MS), [minuteIndex]);
}

/** The calendar date on this device. It updates on a screen that stays open past midnight. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, getToday);
}

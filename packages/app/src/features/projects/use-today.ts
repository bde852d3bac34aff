import { useSyncExternalStore } from "react";
import { toCalendarDate } from "@/i18n/format";

const POLL_INTERVAL_MS = 60_000;

function getToday(): string {
  return toCalendarDate(new Date());
}

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** The calendar date on this device. It updates on a screen that stays open past midnight. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, getToday);
}

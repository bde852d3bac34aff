import { DAY_MS, HOUR_MS } from "../../durations.ts";

/** For one reviewer, between two uploads. Reminders sent by hand count too. */
export const MAX_REMINDER_COUNT = 5;

/** The shortest time from any mail or decision to an automatic reminder. */
export const MIN_SILENCE_MS = 20 * HOUR_MS;

const SILENCE_TIMEOUT_MS = 3 * DAY_MS;

/** From midnight UTC on the due date: 09:00 on the day before, and 13:00 on the day after, when the date has passed in every zone. */
const DUE_DATE_OFFSETS_MS = [9 * HOUR_MS - DAY_MS, 13 * HOUR_MS + DAY_MS];

interface ReminderState {
  silentSince: string | null;
  reminderCount: number;
  dueDate: string | null;
}

/** Returns epoch milliseconds, or Infinity when no further reminder will be sent. */
export function getNextReminderTime({
  silentSince,
  reminderCount,
  dueDate,
}: ReminderState): number {
  if (silentSince === null || reminderCount >= MAX_REMINDER_COUNT) return Infinity;
  const silenceStart = Date.parse(silentSince);
  const dueDateTimes = dueDate
    ? DUE_DATE_OFFSETS_MS.map((offset) => Date.parse(dueDate) + offset)
    : [];
  const times = dueDateTimes.filter((time) => time >= silenceStart + MIN_SILENCE_MS);
  // Silence must not use up the reminders that the due date still needs.
  if (reminderCount + times.length < MAX_REMINDER_COUNT) {
    times.push(silenceStart + SILENCE_TIMEOUT_MS);
  }
  return Math.min(...times);
}

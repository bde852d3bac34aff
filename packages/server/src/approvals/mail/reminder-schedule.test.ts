import fc from "fast-check";
import { expect, test } from "vitest";
import { getNextReminderTime, MAX_REMINDER_COUNT } from "./reminder-schedule.ts";

const INVITED_AT = "2030-03-01T10:00:00.000Z";
const DAY_MS = 24 * 60 * 60 * 1_000;

/** The times of all reminders to a reviewer who never answers. */
function listReminderTimes(dueDate: string | null) {
  const times: string[] = [];
  for (;;) {
    const silentSince = times.at(-1) ?? INVITED_AT;
    const time = getNextReminderTime({ silentSince, reminderCount: times.length, dueDate });
    if (time === Infinity) return times;
    times.push(new Date(time).toISOString());
  }
}

test("without a due date, a reminder follows every three silent days, five times", () => {
  expect(listReminderTimes(null).map((time) => time.slice(5, 10))).toEqual([
    "03-04",
    "03-07",
    "03-10",
    "03-13",
    "03-16",
  ]);
});

test("no reminder follows on the day of the invitation", () => {
  expect(listReminderTimes("2030-03-02")[0]).toBe("2030-03-03T13:00:00.000Z");
});

test("any later due date gets a reminder the day before and the day after, within the cap", () => {
  fc.assert(
    fc.property(fc.integer({ min: 2, max: 400 }), (dayCount) => {
      const [dayBefore, dueDate, dayAfter] = [-1, 0, 1].map((offset) =>
        new Date(Date.parse(INVITED_AT) + (dayCount + offset) * DAY_MS).toISOString().slice(0, 10),
      );
      const dates = listReminderTimes(dueDate).map((time) => time.slice(0, 10));

      expect(dates).toEqual(expect.arrayContaining([dayBefore, dayAfter]));
      expect(dates.length).toBeLessThanOrEqual(MAX_REMINDER_COUNT);
    }),
  );
});

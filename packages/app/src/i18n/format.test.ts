import "./i18n";
import fc from "fast-check";
import { afterEach, expect, test, vi } from "vitest";
import { formatFileSize, formatRelativeTime, parseDate, toCalendarDate } from "./format";

afterEach(() => vi.unstubAllEnvs());

const calendarDates = fc
  .date({ min: new Date("2012-01-01"), max: new Date("2100-01-01"), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));

test.each(["Pacific/Kiritimati", "Pacific/Pago_Pago", "America/Sao_Paulo", "Asia/Kathmandu"])(
  "a calendar date does not shift in %s",
  (timeZone) => {
    vi.stubEnv("TZ", timeZone);
    fc.assert(fc.property(calendarDates, (date) => toCalendarDate(parseDate(date)) === date));
  },
);

test.each([
  ["2030-01-10T12:00:30Z", "Just now"],
  ["2030-01-10T11:59:01Z", "Just now"],
  ["2030-01-10T11:01:00Z", "59 min ago"],
  ["2030-01-10T11:00:00Z", "1 hour ago"],
  ["2030-01-07T12:00:00Z", "3 days ago"],
])("at noon on 10 January, %s is %s", (timestamp, expected) => {
  expect(formatRelativeTime(timestamp, new Date("2030-01-10T12:00:00Z"))).toBe(expected);
});

test.each([
  [0, "0 B"],
  [1_600, "2 KB"],
  [209_715_200, "200 MB"],
  [3 * 1024 ** 3, "3 GB"],
])("%i bytes are %s", (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});

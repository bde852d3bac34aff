// Hermes has Intl.DateTimeFormat and Intl.NumberFormat, but no Intl.RelativeTimeFormat.
import { t } from "i18next";

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const SIZE_UNITS = ["B", "KB", "MB", "GB"] as const;

const dayOptions = { day: "numeric", month: "short" } as const;
const dateOptions = { ...dayOptions, year: "numeric" } as const;
const timeOptions = { hour: "numeric", minute: "2-digit" } as const;
const dayFormat = new Intl.DateTimeFormat(undefined, dayOptions);
const dateFormat = new Intl.DateTimeFormat(undefined, dateOptions);
const timeFormat = new Intl.DateTimeFormat(undefined, timeOptions);
const dateTimeFormat = new Intl.DateTimeFormat(undefined, { ...dateOptions, ...timeOptions });
const sizeFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 1 });

/** Parses an ISO timestamp, or a calendar date (YYYY-MM-DD) as local noon so that it never shifts. */
export function parseDate(value: string): Date {
  return new Date(value.includes("T") ? value : `${value}T12:00:00`);
}

/** Returns the calendar date (YYYY-MM-DD) of `date` in the device's time zone. */
export function toCalendarDate(date: Date): string {
  const localTime = date.getTime() - date.getTimezoneOffset() * MINUTE_MS;
  return new Date(localTime).toISOString().slice(0, 10);
}

/** Formats a timestamp or a calendar date, omitting the year when it is the year of `now`. */
export function formatDate(value: string, now: Date = new Date()): string {
  const date = parseDate(value);
  return (date.getFullYear() === now.getFullYear() ? dayFormat : dateFormat).format(date);
}

export function formatTime(timestamp: string): string {
  return timeFormat.format(new Date(timestamp));
}

export function formatDateTime(timestamp: string): string {
  return dateTimeFormat.format(new Date(timestamp));
}

/** Formats the age of `timestamp`, or its date when it is more than a week old. */
export function formatRelativeTime(timestamp: string, now: Date = new Date()): string {
  const ageMs = now.getTime() - Date.parse(timestamp);
  if (ageMs < MINUTE_MS) return t("common.time.now");
  if (ageMs < HOUR_MS) return t("common.time.minutesAgo", { count: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < DAY_MS) return t("common.time.hoursAgo", { count: Math.floor(ageMs / HOUR_MS) });
  if (ageMs < 7 * DAY_MS) return t("common.time.daysAgo", { count: Math.floor(ageMs / DAY_MS) });
  return formatDate(timestamp, now);
}

/** Formats in powers of 1024, as the upload limit is stated: 209,715,200 bytes are "200 MB". */
export function formatFileSize(sizeBytes: number): string {
  const unit = SIZE_UNITS.find((_, index) => sizeBytes < 1024 ** (index + 1)) ?? "GB";
  const size = sizeBytes / 1024 ** SIZE_UNITS.indexOf(unit);
  return t(`common.fileSize.${unit}`, {
    size: sizeFormat.format(unit === "KB" ? Math.round(size) : size),
  });
}

import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createRoomActivity } from "./room-activity.ts";

let activity;

beforeEach(() => {
  vi.useFakeTimers();
  activity = createRoomActivity();
  activity.resetIdleTimes();
  vi.advanceTimersByTime(5_000);
});

afterEach(() => vi.useRealTimers());

test("rooms are idle since the latest message to any of them", () => {
  activity.recordMessage(["project:label"]);
  vi.advanceTimersByTime(200);

  expect(activity.getIdleMs(["user:sam", "project:label"])).toBe(200);
});

test("a room with no message is idle since the reset", () => {
  activity.recordMessage(["project:label"]);

  expect(activity.getIdleMs(["guests:label"])).toBe(5_000);
});

test("no room is idle before the first reset", () => {
  const newActivity = createRoomActivity();
  vi.advanceTimersByTime(200);

  expect(newActivity.getIdleMs(["project:label"])).toBe(0);
});

test("the idle time stays a lower bound after a room's entry has expired", () => {
  activity.recordMessage(["project:label"]);
  vi.advanceTimersByTime(60_000);
  activity.recordMessage(["project:poster"]);

  expect(activity.getIdleMs(["project:label"])).toBeLessThanOrEqual(60_000);
});

import { expect, test } from "vitest";
import { selectSlot } from "./select-slot.ts";

const UNSTARTED = { isBusy: false, usedAt: 0 };

function createSlot(filePath, { pageNumber = 1, isBusy = false, usedAt = 1 } = {}) {
  return { page: { filePath, pageNumber }, isBusy, usedAt };
}

test("a page returns to the process that has it open", () => {
  const slots = [createSlot("a"), createSlot("b", { usedAt: 9 })];

  expect(selectSlot(slots, { filePath: "b", pageNumber: 1 })).toBe(slots[1]);
});

test("a page waits for its own process rather than being parsed again", () => {
  const slots = [createSlot("a", { isBusy: true }), UNSTARTED, UNSTARTED];

  expect(selectSlot(slots, { filePath: "a", pageNumber: 1 })).toBeUndefined();
});

test("another copy of a page does not wait for the first", () => {
  const slots = [createSlot("a", { isBusy: true }), UNSTARTED, UNSTARTED];

  expect(selectSlot(slots, { filePath: "a", pageNumber: 1, copyIndex: 1 })).toBe(slots[1]);
});

test("a new page takes the least recently used process that is already warm", () => {
  const slots = [UNSTARTED, createSlot("a", { usedAt: 9 }), createSlot("b", { usedAt: 2 })];

  expect(selectSlot(slots, { filePath: "c", pageNumber: 1 })).toBe(slots[2]);
});

test("the last free process is kept for another file", () => {
  const slots = [createSlot("a", { isBusy: true }), UNSTARTED];

  expect(selectSlot(slots, { filePath: "a", pageNumber: 2 })).toBeUndefined();
  expect(selectSlot(slots, { filePath: "b", pageNumber: 1 })).toBe(slots[1]);
});

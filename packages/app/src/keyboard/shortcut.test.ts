import { expect, test } from "vitest";
import { findShortcut } from "./shortcut";

const NO_MODIFIERS = { altKey: false, ctrlKey: false, metaKey: false, shiftKey: false };

function isTriggered(shortcut, press) {
  return findShortcut([shortcut], { ...NO_MODIFIERS, ...press }) === shortcut;
}

test.each([
  ["r", { key: "R" }, true],
  ["r", { key: "R", shiftKey: true }, false],
  ["r", { key: "r", ctrlKey: true }, false],
  ["mod+k", { key: "k", metaKey: true }, true],
  ["mod+k", { key: "k", ctrlKey: true }, true],
  ["mod+k", { key: "k" }, false],
  ["?", { key: "?", shiftKey: true }, true],
  ["mod++", { key: "+", ctrlKey: true }, true],
  [["+", "="], { key: "=" }, true],
  ["space", { key: " " }, true],
])("keys %j match %j: %s", (keys, press, expected) => {
  expect(isTriggered({ keys }, press)).toBe(expected);
});

test("typing triggers only a shortcut that opts in", () => {
  const press = { key: "r", isTyping: true };
  expect(isTriggered({ keys: "r" }, press)).toBe(false);
  expect(isTriggered({ keys: "r", whileTyping: true }, press)).toBe(true);
});

test("an open modal blocks every shortcut that does not opt in", () => {
  const press = { key: "r", isModalOpen: true };
  expect(isTriggered({ keys: "r" }, press)).toBe(false);
  expect(isTriggered({ keys: "r", inModal: true }, press)).toBe(true);
});

test("a disabled shortcut is skipped", () => {
  expect(isTriggered({ keys: "r", enabled: false }, { key: "r" })).toBe(false);
});

import fc from "fast-check";
import { expect, test } from "vitest";
import { truncateText } from "./truncate-text.ts";

test("keeps text that is exactly at the limit", () => {
  expect(truncateText("🎨🎨🎨", 3)).toBe("🎨🎨🎨");
});

test("never exceeds the limit or splits a surrogate pair", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary" }), fc.integer({ min: 1, max: 8 }), (text, limit) => {
      const truncated = truncateText(text, limit);

      expect(Array.from(truncated).length).toBeLessThanOrEqual(limit);
      expect(truncated.isWellFormed()).toBe(true);
    }),
  );
});

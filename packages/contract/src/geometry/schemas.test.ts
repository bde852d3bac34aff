import fc from "fast-check";
import { expect, test } from "vitest";
import { markArbitrary } from "../../../../test/support/geometry-arbitraries.ts";
import { markSchema, MAX_FREEHAND_POINTS } from "./schemas.ts";

test("accepts every mark that lies on the page", () => {
  fc.assert(fc.property(markArbitrary, (mark) => markSchema.safeParse(mark).success));
});

const center = { x: 0.5, y: 0.5 };
const tooManyPoints = Array.from({ length: MAX_FREEHAND_POINTS + 1 }, () => center);

test.each([
  ["pin", { x: 120, y: 80 }, "Coordinates run from 0 to 1 across the page"],
  ["rect", { ...center, width: 0.6, height: 0.1 }, "The shape must stay on the page"],
  ["freehand", { points: [center] }, "A freehand mark needs at least 2 points"],
  ["freehand", { points: tooManyPoints }, "A freehand mark can have up to 2,000 points"],
])("names the cause when it rejects a %s (case %#)", (shape, geometry, message) => {
  expect(markSchema.safeParse({ shape, geometry }).error?.issues[0]?.message).toBe(message);
});

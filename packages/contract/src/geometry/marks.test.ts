import fc from "fast-check";
import { test } from "vitest";
import { markArbitrary } from "../../../../test/support/geometry-arbitraries.ts";
import { getMarkBounds } from "./marks.ts";
import { boxSchema } from "./schemas.ts";

test("a mark's bounds lie on the page", () => {
  fc.assert(fc.property(markArbitrary, (mark) => boxSchema.safeParse(getMarkBounds(mark)).success));
});

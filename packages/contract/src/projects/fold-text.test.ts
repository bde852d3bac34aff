import fc from "fast-check";
import { expect, test } from "vitest";
import { foldText } from "./fold-text.ts";

const nameArbitrary = fc.string({ unit: fc.constantFrom(..."aZ9 #éÜñøŁßσςΣόйЖ中が") });

test.each([
  { variant: "upper case", transform: (text) => text.toUpperCase() },
  { variant: "lower case", transform: (text) => text.toLowerCase() },
  { variant: "decomposed form", transform: (text) => text.normalize("NFD") },
])("a name folds like its $variant", ({ transform }) => {
  fc.assert(
    fc.property(nameArbitrary, (name) => {
      expect(foldText(transform(name))).toBe(foldText(name));
    }),
  );
});

test("any part of a name is still part of it after folding", () => {
  fc.assert(
    fc.property(nameArbitrary, nameArbitrary, nameArbitrary, (prefix, part, suffix) => {
      expect(foldText(prefix + part + suffix)).toContain(foldText(part));
    }),
  );
});

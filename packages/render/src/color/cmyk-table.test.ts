import fc from "fast-check";
import { expect, test } from "vitest";
import { tabulateCmykConversion } from "./cmyk-table.ts";

/** Each ink absorbs one primary, and black absorbs all three. */
function convertExactly(cmyk) {
  return Uint8Array.from({ length: (cmyk.length / 4) * 3 }, (_, offset) => {
    const start = 4 * Math.floor(offset / 3);
    return Math.round(((255 - cmyk[start + (offset % 3)]) * (255 - cmyk[start + 3])) / 255);
  });
}

const convert = tabulateCmykConversion(convertExactly);

test("paper and every combination of solid inks are exact", () => {
  const solidInks = fc.array(fc.constantFrom(0, 255), { minLength: 4, maxLength: 4 });

  fc.assert(
    fc.property(solidInks, (inks) => {
      expect(convert(Uint8Array.from(inks))).toEqual(convertExactly(inks));
    }),
  );
});

test("any tint is within two levels of the exact conversion", () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 4, maxLength: 4 }), (inks) => {
      const expected = convertExactly(inks);
      const errors = convert(inks).map((value, channel) => Math.abs(value - expected[channel]));

      expect(Math.max(...errors)).toBeLessThanOrEqual(2);
    }),
  );
});

import fc from "fast-check";

// No fragment holds a slash or a colon, so generated text never names a host for the server to call.
const FRAGMENTS = [
  ..."\0 \t\n\r\"'\\%_?$&<>{}[](),;@#.-=*a1é",
  ..."\uD800\u200B\u202E\uFEFF\u0301ﷺ😀中ßİ",
  "__proto__",
  "constructor",
  "null",
  "$1",
  "{{ a }}",
  "@Sam",
  "sam@example.com",
];

/** Text made of what escaping, normalising and storing tend to get wrong. */
export function createTextArbitrary(extraFragments: string[] = []) {
  const unit = fc.constantFrom(...FRAGMENTS, ...extraFragments);
  const longText = fc
    .tuple(unit, fc.constantFrom(40, 80, 120, 255, 5_000, 5_001))
    .map(([fragment, count]) => fragment.repeat(count));
  return fc.oneof({ arbitrary: fc.string({ unit }), weight: 5 }, longText);
}

export const textArbitrary = createTextArbitrary();

export const numberArbitrary = fc.constantFrom(
  0,
  -1,
  1,
  2,
  0.5,
  5e-324,
  2 ** 15,
  2 ** 31,
  Number.MAX_SAFE_INTEGER,
  1e308,
);

/** Any JSON value whose strings and keys come from `text`. */
export function createJsonArbitrary(text = textArbitrary) {
  return fc.letrec((tie) => ({
    value: fc.oneof(
      { maxDepth: 2 },
      text,
      numberArbitrary,
      fc.constantFrom(null, true, false),
      fc.array(tie("value"), { maxLength: 3 }),
      fc.dictionary(text, tie("value"), { maxKeys: 3 }),
    ),
  })).value;
}

import fc from "fast-check";
import { expect, test } from "vitest";
import { splitBody } from "./split-body";

function splitIntoTexts(body: string) {
  const segments = splitBody({ body, mentions: ["sam"], mentionNames: ["Sam Lee"] });
  return segments.map(({ kind, start, end }) => [kind, body.slice(start, end)]);
}

test("only the names of mentioned people become mentions", () => {
  expect(splitIntoTexts("@Sam ask @Kim")).toEqual([
    ["mention", "@Sam"],
    ["text", " ask @Kim"],
  ]);
});

test("a link leaves out the sentence's punctuation", () => {
  expect(splitIntoTexts("(https://example.com/a?b=@sam).")).toEqual([
    ["text", "("],
    ["link", "https://example.com/a?b=@sam"],
    ["text", ")."],
  ]);
});

test("no other scheme becomes a link", () => {
  expect(splitIntoTexts("javascript://alert(1)")).toEqual([["text", "javascript://alert(1)"]]);
});

test("the segments add up to the body", () => {
  const partArbitrary = fc.oneof(
    fc.constantFrom(" @Sam", "@Sam Lee", " https://a.b/"),
    fc.string(),
  );
  fc.assert(
    fc.property(fc.array(partArbitrary), (parts) => {
      const body = parts.join("");
      expect(
        splitIntoTexts(body)
          .map(([, text]) => text)
          .join(""),
      ).toBe(body);
    }),
  );
});

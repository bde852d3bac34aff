import fc from "fast-check";
import { expect, test } from "vitest";
import { deriveNameFromAddress, parseRecipient, splitRecipientList } from "./recipients.ts";

const ANN = { email: "ann@example.com", name: null };
const BOB = { email: "bob@example.com", name: null };

function parseList(text: string) {
  return splitRecipientList(text).map((entry) => parseRecipient(entry) ?? entry);
}

test.each([
  ["commas", "ann@example.com,bob@example.com,"],
  ["semicolons", " ann@example.com ; bob@example.com; "],
  ["Windows line breaks", "ann@example.com\r\n\r\nbob@example.com\r\n"],
  ["a spreadsheet row", "ann@example.com\tbob@example.com"],
  ["a no-break space", "ann@example.com\u00A0bob@example.com"],
  ["full-width punctuation", "ann＠example.com，bob@example.com"],
  ["direction marks", "\u202Aann@example.com\u202C, \u200Ebob@example.com"],
  ["capitals", "Ann@Example.com, BOB@EXAMPLE.COM"],
  ["mailto links and quotes", "mailto:ann@example.com, 'bob@example.com'"],
  ["bare angle brackets", "<ann@example.com><bob@example.com>"],
  [
    "addresses repeated as names",
    `"Ann@example.com" <ann@example.com>; bob@example.com <bob@example.com>`,
  ],
  ["Outlook's plain-text links", "ann@example.com<mailto:ann@example.com>; bob@example.com"],
])("reads a list with %s", (_form, text) => {
  expect(parseList(text)).toEqual([ANN, BOB]);
});

test.each([
  ["Ann Lee <ann@example.com>", "Ann Lee"],
  ['"Lee, Ann (Legal)" <ann@example.com>', "Lee, Ann (Legal)"],
  ["Lee, Ann <ann@example.com>", "Lee, Ann"],
  ["Ann O'Neil<ann@example.com>", "Ann O'Neil"],
  ["李安 <ann@example.com>", "李安"],
])("keeps the name in %s", (entry, name) => {
  expect(parseList(`bob@example.com, ${entry}; bob@example.com`)).toEqual([
    BOB,
    { ...ANN, name },
    BOB,
  ]);
});

test.each([
  "ann.example.com",
  "ann@",
  "ann@example",
  "ann lee@example.com",
  "Ann <ann@example.com",
])("keeps the bad entry %s apart from its neighbours", (entry) => {
  expect(parseList(`bob@example.com, ${entry}, bob@example.com`)).toEqual([BOB, entry, BOB]);
});

test("one entry with two addresses is refused instead of losing one", () => {
  expect(parseRecipient("ann@example.com, Bob <bob@example.com>")).toBeNull();
});

test("any mix of forms and separators yields each address once, in order", () => {
  const itemArbitrary = fc.record({
    email: fc.stringMatching(/^[a-z]{1,6}(\.[a-z]{1,4})?(\+[a-z])?@[a-z]{1,6}\.com$/),
    template: fc.constantFrom("#", "<#>", "Ann Lee <#>", '"Lee; Ann" <#>', "Lee, Ann <#>"),
    separator: fc.constantFrom(",", ", ", ";", "\n", "\r\n", " ", "\t"),
  });
  fc.assert(
    fc.property(fc.array(itemArbitrary), (items) => {
      const text = items
        .map((item) => item.template.replace("#", item.email) + item.separator)
        .join("");
      expect(parseList(text)).toMatchObject(items.map(({ email }) => ({ email })));
    }),
  );
});

test("a derived name does not reveal the address", () => {
  expect(deriveNameFromAddress("ann.lee+proofs@example.com")).toBe("Ann Lee");
});

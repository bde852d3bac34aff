import fc from "fast-check";
import { expect, test } from "vitest";
import { readPropertyValue } from "./item-properties.ts";

const FILE_URL = "https://cdn.example.com/a.png";

test.each([
  ["plain", FILE_URL, [FILE_URL]],
  ["padded", ` ${FILE_URL}\n`, [FILE_URL]],
  ["protocol-relative", "//cdn.example.com/a.png", [FILE_URL]],
  ["without an extension", "https://cdn.example.com/f?id=1", ["https://cdn.example.com/f?id=1"]],
  [
    "with a comma in its path",
    "https://cdn.example.com/w_9,h_9/a.png",
    ["https://cdn.example.com/w_9,h_9/a.png"],
  ],
  [
    "with a space in its name",
    "https://cdn.example.com/my logo.png",
    ["https://cdn.example.com/my%20logo.png"],
  ],
  [
    "in a list",
    `${FILE_URL}, ${FILE_URL}?2,${FILE_URL}?3`,
    [FILE_URL, `${FILE_URL}?2`, `${FILE_URL}?3`],
  ],
  [
    "linked around a thumbnail",
    `<a href="${FILE_URL}?a=1&amp;b=2"><img src="https://cdn.example.com/t.png"></a>`,
    [`${FILE_URL}?a=1&b=2`],
  ],
  ["nested", { files: [{ url: FILE_URL }] }, [FILE_URL]],
  ["in a JSON string", JSON.stringify({ url: FILE_URL }).replaceAll("/", "\\/"), [FILE_URL]],
])("finds an artwork URL that is %s", (_form, value, expected) => {
  expect(readPropertyValue(value)).toEqual({ artworkUrls: expected, texts: [] });
});

test.each([
  "Ann // Bob",
  "https://example.com",
  "Visit https://example.com/menu today",
  "I <3 you",
  '{"unclosed',
])("%s is text to print", (text) => {
  expect(readPropertyValue(text)).toEqual({ artworkUrls: [], texts: [text] });
});

test("any JSON value yields only http and https URLs", () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.jsonValue(), fc.webUrl({ validSchemes: ["file", "ftp", "https"] })),
      (value) => {
        expect(
          readPropertyValue(value).artworkUrls.filter((url) => !/^https?:\/\//.test(url)),
        ).toEqual([]);
      },
    ),
  );
});

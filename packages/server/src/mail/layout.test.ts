import { expect, test } from "vitest";
import { composeMail } from "./layout.ts";

test("markup in any field stays text in the HTML part", () => {
  const text = '"><img src=x>';
  const link = { label: text, url: text };
  const { html } = composeMail({
    to: "a@example.com",
    subject: text,
    blocks: [
      { type: "heading", text },
      { type: "paragraph", text },
      { type: "code", text },
      { type: "quote", text, author: text, link },
      { type: "facts", facts: [{ label: text, value: text }] },
      { type: "button", ...link },
      { type: "footer", text, link },
    ],
  });

  expect(html).toContain("&quot;&gt;&lt;img src=x&gt;");
  expect(html).not.toContain("<img");
});

test("the text part quotes every line, and gives a code and a URL lines of their own", () => {
  const { text } = composeMail({
    to: "a@example.com",
    subject: "Subject",
    blocks: [
      { type: "quote", author: "Sam", text: "One\r\nTwo" },
      { type: "code", text: "12345678" },
      { type: "button", label: "Open", url: "https://example.com/?a=1&b=2" },
    ],
  });

  expect(text).toBe("Sam:\n> One\n> Two\n\n12345678\n\nOpen:\nhttps://example.com/?a=1&b=2\n");
});

import fc from "fast-check";
import { expect, test } from "vitest";
import { renderTemplate } from "./templates.ts";

test("any text comes out as the same text, in quotes or through the json filter", () => {
  const template =
    '{"quoted": "{{ text }}", "filtered": {{ text | json }}, "echoed": "{% echo text %}"}';

  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: "binary" }), fc.json(), fc.constant("{{ 7 | times: 7 }}")),
      (text) => {
        expect(renderTemplate(template, { text })).toEqual({
          quoted: text,
          filtered: text,
          echoed: text,
        });
      },
    ),
  );
});

test("a missing value is blank in quotes and null through the json filter", () => {
  expect(renderTemplate('["{{ a.b }}", {{ a.b | json }}, {{ count }}]', { count: 3 })).toEqual([
    "",
    null,
    3,
  ]);
});

test("inherited properties are out of reach", () => {
  expect(renderTemplate('"{{ data.constructor.name }}"', { data: {} })).toBe("");
});

test.each([
  ["reads a file", '{% include "package.json" %}'],
  ["captures output", '{% capture text %}x{% endcapture %}""'],
  ["skips escaping", '"{{ text | raw }}"'],
  ["counts to a billion", '{% for index in (1..1000000000) %}{% endfor %}""'],
  [
    "doubles a string",
    '{% for index in (1..40) %}{% assign text = text | append: text %}{% endfor %}""',
  ],
  ["repeats a large value", '"{% for index in (1..10000) %}{{ text }}{% endfor %}"'],
  ["is over the output limit", '"{{ text }}{{ text }}{{ text }}"'],
])("a template that %s is refused", (_behaviour, template) => {
  expect(() => renderTemplate(template, { text: "x".repeat(100_000) })).toThrow(/^The template/);
});

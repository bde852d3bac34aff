import { parseServerAddress } from "@cropmark/client/server-address";
import { findMentions } from "@cropmark/contract/feedback/mentions";
import { ApiError } from "@cropmark/contract/http/errors";
import { emailSchema } from "@cropmark/contract/http/fields";
import { projectImportSchema } from "@cropmark/contract/integrations/project-import";
import { projectInputSchema } from "@cropmark/contract/projects/schemas";
import { parseRecipient, splitRecipientList } from "@cropmark/contract/sharing/recipients";
import { renderTemplate } from "@cropmark/server/integrations/automation/templates";
import { describeOrder } from "@cropmark/server/integrations/stores/describe-order";
import { readPropertyValue } from "@cropmark/server/integrations/stores/item-properties";
import { STORE_PLATFORMS } from "@cropmark/server/integrations/stores/platforms/platform-table";
import { attempt, compact, isPlainObject, mapValues } from "es-toolkit";
import fc from "fast-check";
import { expect, test } from "vitest";
import { createShopifyOrder } from "../../support/stand-ins/shopify-store.ts";
import { createWooCommerceOrder } from "../../support/stand-ins/woocommerce-store.ts";
import { RUN_COUNT } from "./support/run-count.ts";
import { createJsonArbitrary, createTextArbitrary } from "./support/values.ts";

const URL_FRAGMENTS = [
  "https://",
  "//",
  "example.com",
  "/a.png",
  ' href="',
  " src='",
  "mailto:",
  ":",
];
const TEMPLATE_FRAGMENTS = [
  "{{ a",
  "}}",
  "{%",
  "%}",
  ".b",
  "[0]",
  " | json",
  " | date: a",
  " | split: ''",
  " | times: a",
  "{% if a %}",
  "{% endif %}",
  "{% for a in (1..9) %}",
  "{% endfor %}",
];
const PEOPLE = ["Sam", "Sam Okafor", "İ", "ß", "中", "😀"].map((name) => ({ id: name, name }));

const textArbitrary = createTextArbitrary(URL_FRAGMENTS);
const jsonArbitrary = createJsonArbitrary(textArbitrary);

function checkProperty(arbitrary, check) {
  fc.assert(fc.property(arbitrary, check), { numRuns: 10 * RUN_COUNT });
}

/** `example`, with other text in its strings and now and then any JSON in place of a part. */
function createMutationArbitrary(example) {
  let similar =
    typeof example === "string"
      ? fc.oneof(fc.constant(example), textArbitrary)
      : fc.constant(example);
  if (Array.isArray(example))
    similar = fc.array(createMutationArbitrary(example[0]), { maxLength: 3 });
  if (isPlainObject(example)) similar = fc.record(mapValues(example, createMutationArbitrary));
  return fc.oneof({ arbitrary: similar, weight: 20 }, jsonArbitrary);
}

/** Gives null when `parse` refuses its input, and rethrows any other error. */
function parseUnlessRefused(parse) {
  const [error, value] = attempt(parse);
  if (error && !(error instanceof ApiError && error.status === 400)) throw error;
  return value;
}

test("a pasted list yields only valid addresses", () => {
  checkProperty(textArbitrary, (text) => {
    const emails = compact(splitRecipientList(text).map(parseRecipient)).map(({ email }) => email);
    expect(emails.map((email) => emailSchema.parse(email))).toEqual(emails);
  });
});

test("a server address is an HTTP origin or null", () => {
  checkProperty(textArbitrary, (text) => {
    expect(String(parseServerAddress(text))).toMatch(/^(null|https?:\/\/[^/\s@]+)$/);
  });
});

test("mentions lie within the text and never overlap", () => {
  checkProperty(textArbitrary, (text) => {
    const indexes = [
      0,
      ...findMentions(text, PEOPLE).flatMap(({ start, end }) => [start, end]),
      text.length,
    ];
    expect(indexes).toEqual(indexes.toSorted((first, second) => first - second));
  });
});

test.each([
  ["shopify", createShopifyOrder({ properties: { Artwork: "https://example.com/a.png" } })],
  ["woocommerce", createWooCommerceOrder()],
])("a %s order is refused or makes a valid project", (platform, example) => {
  checkProperty(createMutationArbitrary(example), (body) => {
    const notice = parseUnlessRefused(() => STORE_PLATFORMS[platform].parseNotice("", body));
    fc.pre(notice?.kind === "order");
    expect(projectInputSchema.safeParse(describeOrder(notice.order)).error).toBeUndefined();
  });
});

test.each([
  [1_000, 1, true],
  [1_001, 1, false],
  [1, 250, true],
  [1, 251, false],
])(
  "an order of %i items with %i properties is accepted: %s",
  (itemCount, propertyCount, expected) => {
    const properties = Array.from({ length: propertyCount }, () => ({}));
    const body = {
      line_items: Array.from({ length: itemCount }, () => ({ properties, meta_data: properties })),
    };
    for (const { parseNotice } of Object.values(STORE_PLATFORMS)) {
      expect(parseUnlessRefused(() => parseNotice("", body)) !== null).toBe(expected);
    }
  },
);

test("an order whose only title cannot be stored is named by its number", () => {
  const { order } = STORE_PLATFORMS.shopify.parseNotice("", {
    name: "#7",
    line_items: [{ name: "\uD800" }],
  });
  expect(describeOrder(order).name).toBe("Order #7");
});

test("an import is refused or names only HTTP files", () => {
  const example = {
    name: "Menu",
    files: ["https://example.com/a.png"],
    reviewers: "sam@example.com",
  };
  checkProperty(createMutationArbitrary(example), (body) => {
    const files = projectImportSchema.safeParse(body).data?.files ?? [];
    expect(files.filter(({ url }) => !new URL(url).protocol.startsWith("http"))).toEqual([]);
  });
});

test("a template is refused or gives JSON", () => {
  checkProperty(fc.tuple(createTextArbitrary(TEMPLATE_FRAGMENTS), jsonArbitrary), ([text, a]) => {
    expect(JSON.stringify(parseUnlessRefused(() => renderTemplate(`"${text}"`, { a })))).toBeTypeOf(
      "string",
    );
  });
});

// Quadratic work on a million characters would exceed the test's timeout.
test.each([
  ["an address", (text) => emailSchema.safeParse(text)],
  ["an import's reviewers", (reviewers) => projectImportSchema.safeParse({ reviewers })],
  ["an order's property", readPropertyValue],
])("%s can be a million repeated characters", (_case, parse) => {
  for (const fragment of [...URL_FRAGMENTS, ...'a ,<"@.[', "a.", "a@a.", '["', "//a,"]) {
    const text = "".padEnd(1_000_000, fragment);
    expect(() => [text, `https://${text}`].map((each) => parse(each))).not.toThrow();
  }
});

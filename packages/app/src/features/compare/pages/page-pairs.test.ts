import { range } from "es-toolkit/math";
import fc from "fast-check";
import { expect, test } from "vitest";
import { addPageLink, listPagePairs } from "./page-pairs";

function formatPairs(pageCounts, links) {
  return listPagePairs(pageCounts, links).map(
    ({ older, newer }) => `${older ?? ""}:${newer ?? ""}`,
  );
}

test("pairs pages by number, and leaves the longer version's last pages alone", () => {
  expect(formatPairs({ older: 2, newer: 3 }, [])).toEqual(["1:1", "2:2", ":3"]);
});

test("one link after an inserted page shifts all later pages", () => {
  const links = [{ older: 2, newer: 3 }];
  expect(formatPairs({ older: 3, newer: 4 }, links)).toEqual(["1:1", ":2", "2:3", "3:4"]);
});

const pageCounts = { older: 7, newer: 9 };
const linksArbitrary = fc.array(
  fc.record({ older: fc.integer({ min: 1, max: 7 }), newer: fc.integer({ min: 1, max: 9 }) }),
  { minLength: 1 },
);

test("every page appears once and in order, whatever the user pairs", () => {
  fc.assert(
    fc.property(linksArbitrary, (links) => {
      const pairs = listPagePairs(pageCounts, links.reduce(addPageLink, []));
      expect(pairs.flatMap(({ older }) => older ?? [])).toEqual(range(1, 8));
      expect(pairs.flatMap(({ newer }) => newer ?? [])).toEqual(range(1, 10));
    }),
  );
});

test("the latest link always holds", () => {
  fc.assert(
    fc.property(linksArbitrary, (links) => {
      expect(listPagePairs(pageCounts, links.reduce(addPageLink, []))).toContainEqual(links.at(-1));
    }),
  );
});

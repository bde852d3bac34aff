import { getReviewAppLink } from "@cropmark/contract/app-paths";
import { expect, test } from "vitest";
import { resolveDeepLink } from "./resolve-deep-link";

const SERVER_URL = "https://proofs.example.com";

test.each([
  [`${SERVER_URL}/review/abc?page=2`, "/review/abc?page=2"],
  ["cropmark://review/abc", "/review/abc"],
  ["cropmark:///", "/"],
  [getReviewAppLink("abc", SERVER_URL), "/review/abc"],
  [`cropmark://notifications?server=${SERVER_URL}`, "/notifications"],
])("the link %s opens %s", (link, expected) => {
  expect(resolveDeepLink(link, SERVER_URL)).toBe(expected);
});

test.each([
  "https://other.example/review/abc",
  "cropmark://review/abc?server=https://other.example",
])("the link %s asks before changing servers", (link) => {
  expect(decodeURIComponent(resolveDeepLink(link, SERVER_URL))).toBe(
    "/server?address=https://other.example&next=/review/abc",
  );
});

test("a link that arrives before any server is set is kept for afterwards", () => {
  expect(decodeURIComponent(resolveDeepLink("cropmark://review/abc", ""))).toBe(
    "/server?address=&next=/review/abc",
  );
});

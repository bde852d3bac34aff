import { expect, test } from "vitest";
import { parseServerAddress } from "./server-address.ts";

const SERVER_URL = "https://proofs.example.com";

test.each([
  ["proofs.example.com", SERVER_URL],
  [" HTTPS://Proofs.Example.com/ \n", SERVER_URL],
  [`${SERVER_URL}/review/abc?page=2`, SERVER_URL],
  ["proofs.example.com:8443", `${SERVER_URL}:8443`],
  ["http://192.0.2.7:3000", "http://192.0.2.7:3000"],
  ["", null],
  ["my server", null],
  ["sam@example.com", null],
  ["ftp://example.com", null],
])("the typed address %j is %s", (text, expected) => {
  expect(parseServerAddress(text)).toBe(expected);
});

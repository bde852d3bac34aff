import { afterEach, expect, test, vi } from "vitest";
import { copyTextAutomatically } from "./automatic-copy.web";

afterEach(() => vi.unstubAllGlobals());

test.each([
  ["accepts the text", true, { writeText: () => Promise.resolve() }],
  ["refuses the text", false, { writeText: () => Promise.reject(new Error("NotAllowedError")) }],
  ["has no Clipboard API", false, undefined],
])("a browser that %s gives %s", async (_description, expected, clipboard) => {
  vi.stubGlobal("navigator", { clipboard });

  expect(await copyTextAutomatically("https://example.com")).toBe(expected);
});

import { expect, test } from "vitest";
import { setUpTemporaryFiles } from "../../../../../../test/support/render/temporary-files.ts";
import { readObjectBytes } from "./read-object-bytes.ts";

const DATA = "x".repeat(100_000);
const NEXT_OBJECT = "endstream\nendobj\n2 0 obj\n<</Type/Page>>\nendobj\n";

const { saveFile } = setUpTemporaryFiles();

function readStreamFile(entries) {
  return readObjectBytes(
    saveFile(`%PDF-1.7\n1 0 obj\n<<${entries}>>stream\r\n${DATA}\n${NEXT_OBJECT}`),
  );
}

test("skips an image's data and reads the objects that follow it", () => {
  const bytes = readStreamFile("/Subtype/Image/Length 100000");

  expect(bytes.includes(DATA)).toBe(false);
  expect(bytes.includes(NEXT_OBJECT)).toBe(true);
});

test.each([
  ["an object stream", "/Type/ObjStm/N 200/Length 100000"],
  ["a cross-reference stream", "/Length 100000/Type/XRef"],
  ["an ICC profile", "/Length 100000/N 4"],
  ["a stream with an indirect length", "/Length 100000 0 R"],
  ["a stream with a wrong length", "/Length 100030"],
])("reads all of %s", (_description, entries) => {
  expect(readStreamFile(entries).includes(`${DATA}\n${NEXT_OBJECT}`)).toBe(true);
});

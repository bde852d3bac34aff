import { expect, test } from "vitest";
import { buildPdf } from "../../../../../../test/support/render/pdf-files.ts";
import { setUpTemporaryFiles } from "../../../../../../test/support/render/temporary-files.ts";
import { openPdfiumDocument } from "./pdfium-document.ts";
import { openPdfiumPage } from "./pdfium-page.ts";

const { saveFile } = setUpTemporaryFiles();

async function readWords(entries) {
  const page = {
    content: "BT /F 10 Tf 10 80 Td (Net wt.) Tj 0 -70 Td (250 g) Tj ET",
    Resources: { Font: { F: { Type: "Font", Subtype: "Type1", BaseFont: "Helvetica" } } },
    ...entries,
  };
  return openPdfiumPage(
    openPdfiumDocument(saveFile(await buildPdf({ pages: [page] }))),
    1,
  ).readWords();
}

test("words come in reading order", async () => {
  expect((await readWords()).map((word) => word.text)).toEqual(["Net", "wt.", "250", "g"]);
});

test("a word's box follows the page's rotation", async () => {
  const { box } = (await readWords({ Rotate: 90 })).find((word) => word.text === "Net");

  expect(Object.values(box).map((value) => Math.round(value * 100))).toEqual([80, 11, 7, 15]);
});

test("words outside the CropBox are left out", async () => {
  const words = await readWords({ CropBox: [0, 50, 100, 100] });

  expect(words.map((word) => word.text)).toEqual(["Net", "wt."]);
});

import { PDFDocument } from "@cantoo/pdf-lib";
import { containsPoint, getBoxCenter } from "@cropmark/contract/geometry/boxes";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { drawBusinessCard } from "../../../../dev/artwork/business-card.ts";
import { drawCircle } from "../../../../dev/artwork/drawing.ts";
import { encodePdf } from "../../../../dev/artwork/encode-pdf.ts";
import { encodePng } from "../../../../dev/artwork/encode-png.ts";
import { createPng } from "../../../../test/support/artwork.ts";
import { createEditedPair, EDITS, EXPORT_PAIRS } from "../../../../test/support/edited-artwork.ts";
import { setUpRenderer } from "../../../../test/support/render/test-renderer.ts";

const card = drawBusinessCard()[1];
const { comparePages } = setUpRenderer();

async function compareFiles(older, newer) {
  return comparePages(await older, await newer);
}

async function modifyCardPdf(modifyPage) {
  const document = await PDFDocument.load(await encodePdf([card]));
  modifyPage(document.getPage(0));
  return document.save();
}

function expectOneRegionWithin({ regions }, expectedBox) {
  expect(regions.map((region) => containsPoint(expectedBox, getBoxCenter(region.older)))).toEqual([
    true,
  ]);
}

describe.each(Object.entries(EXPORT_PAIRS))(
  "exported as %s",
  (_name, [exportOlder, exportNewer]) => {
    const { before, after, editedBox } = createEditedPair(card, "digit 5 to 6");

    test("unedited artwork has no changes", async () => {
      const { regions } = await compareFiles(exportOlder(before), exportNewer(before));
      expect(regions).toEqual([]);
    });

    test("one altered digit of 6 pt text is one change", async () => {
      expectOneRegionWithin(await compareFiles(exportOlder(before), exportNewer(after)), editedBox);
    });
  },
);

test.each(Object.keys(EDITS))("finds an edit through re-compression: %s", async (editName) => {
  const [exportOlder, exportNewer] = EXPORT_PAIRS["JPEG 90, then JPEG 70"];
  const { before, after, editedBox } = createEditedPair(card, editName);
  expectOneRegionWithin(await compareFiles(exportOlder(before), exportNewer(after)), editedBox);
});

test("a PDF whose content moved by one CSS pixel has no changes", async () => {
  const shifted = modifyCardPdf((page) => page.translateContent(0.75, -0.75));
  expect((await compareFiles(encodePdf([card]), shifted)).regions).toEqual([]);
});

test("added bleed is reported at the edges, and the artwork is aligned", async () => {
  const withBleed = modifyCardPdf((page) =>
    page.setMediaBox(-9, -9, card.width + 18, card.height + 18),
  );
  const { regions, alignment } = await compareFiles(encodePdf([card]), withBleed);
  expect(regions.map(({ older }) => older.width * older.height)).toEqual([0, 0, 0, 0]);
  expect(alignment.x).toBeCloseTo(-9 / card.width);
  expect(alignment.height).toBeCloseTo((card.height + 18) / card.height);
});

test("an edit to a white logo on transparency is found", async () => {
  const [older, newer] = [20, 24].map((radius) =>
    encodePng({
      width: 100,
      height: 100,
      background: "transparent",
      shapes: [drawCircle([50, 50, radius], "#fff")],
    }),
  );
  expect((await compareFiles(older, newer)).regions).toHaveLength(1);
});

test("transparent artwork equals its export on white", async () => {
  const transparent = await encodePng({ ...card, background: "transparent" });
  const opaque = sharp(transparent).flatten({ background: "#fff" }).toBuffer();
  expect((await compareFiles(transparent, opaque)).regions).toEqual([]);
});

test.each([1, 3, 64])("a recoloured page of %i px is one region", async (side) => {
  const size = { width: side, height: side };
  const { regions } = await compareFiles(
    createPng({ ...size, color: "#c00" }),
    createPng({ ...size, color: "#0c0" }),
  );
  expect(regions.map((region) => region.newer)).toEqual([{ x: 0, y: 0, width: 1, height: 1 }]);
});

test.each([
  ["digit 5 to 6", [["250", "260"]]],
  ["word removed", [["g", undefined]]],
  ["tint changed", []],
])("lists the words of a PDF edit: %s", async (editName, expected) => {
  const { before, after } = createEditedPair(card, editName);
  const { textChanges } = await compareFiles(encodePdf([before]), encodePdf([after]));
  expect(textChanges.map(({ removed, added }) => [removed?.text, added?.text])).toEqual(expected);
});

test("words are not compared when one version is a picture", async () => {
  expect((await compareFiles(encodePdf([card]), encodePng(card))).textChanges).toBeNull();
});

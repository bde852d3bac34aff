import { constants, deflateSync } from "node:zlib";
import { PDFRef } from "@cantoo/pdf-lib";
import { expect, test } from "vitest";
import { PdfStreamSource } from "../../../../../../test/support/render/pdf-files.ts";
import {
  buildStripPdf,
  createImage,
  IMAGE_SIDE,
  NOISE_SAMPLES,
  overwriteMiddle,
  truncateData,
} from "../../../../../../test/support/render/pdf-images.ts";
import { setUpRenderer } from "../../../../../../test/support/render/test-renderer.ts";

const { renderPreview } = setUpRenderer();

const MISSING_OBJECT = PDFRef.of(999);
const HIDDEN_FLAG = 2;

const flate = deflateSync(NOISE_SAMPLES);
const damagedImage = createImage(truncateData(flate), "FlateDecode");
const damagedResources = { XObject: { "Placed photo": damagedImage } };
const longOperators = `%${NOISE_SAMPLES.toString("hex")}\n0 0 100 100 re f`;

function createDamagedForm(entries = {}) {
  const form = { Subtype: "Form", BBox: [0, 0, 1, 1], Resources: damagedResources };
  return new PdfStreamSource("/Placed#20photo Do", { ...form, ...entries });
}

function createAnnotation(entries) {
  return { Subtype: "Stamp", Rect: [0, 0, 100, 100], AP: { N: createDamagedForm() }, ...entries };
}

function createInlineImage(data, entries = "/CS /RGB") {
  const header = `BI /W ${IMAGE_SIDE} /H ${IMAGE_SIDE} /BPC 8 ${entries} ID `;
  return Buffer.concat([header, data, "\nEI\n"].map((part) => Buffer.from(part)));
}

function createFlatePage(data) {
  return { Contents: new PdfStreamSource(data, { Filter: "FlateDecode" }) };
}

function createTextPage(FontFile2) {
  const Font = { Brand: { Subtype: "TrueType", FontDescriptor: { FontFile2 } } };
  return { content: "BT /Brand 1 Tf (a) Tj ET", Resources: { Font } };
}

async function renderPage(page) {
  return renderPreview(await buildStripPdf({ content: "", ...page }));
}

test.each([
  [
    "a missing image object",
    { content: "/Photo Do", Resources: { XObject: { Photo: MISSING_OBJECT } } },
  ],
  ["an image that its resources do not list", { content: "/Photo Do" }],
  [
    "a damaged image in a form",
    { content: "/Form Do", Resources: { XObject: { Form: createDamagedForm() } } },
  ],
  [
    "a damaged image in a pattern",
    {
      content: "/Pattern cs /Tile scn 0 0 1 1 re f",
      Resources: {
        Pattern: { Tile: createDamagedForm({ PatternType: 1, PaintType: 1, XStep: 1, YStep: 1 }) },
      },
    },
  ],
  [
    "a damaged image in a soft mask group",
    {
      content: "/Fade gs 0 0 1 1 re f",
      Resources: { ExtGState: { Fade: { SMask: { S: "Luminosity", G: createDamagedForm() } } } },
    },
  ],
  [
    "a damaged image in a Type 3 font",
    {
      content: "BT /Emoji 1 Tf (a) Tj ET",
      Resources: { Font: { Emoji: { Subtype: "Type3", CharProcs: { a: createDamagedForm() } } } },
    },
  ],
  ["a damaged image in a stamp", { Annots: [createAnnotation({})] }],
  [
    "a damaged image in a ticked box",
    {
      Annots: [
        createAnnotation({ Subtype: "Widget", AS: "On", AP: { N: { On: createDamagedForm() } } }),
      ],
    },
  ],
  ["a truncated inline image", { content: createInlineImage(truncateData(NOISE_SAMPLES)) }],
  [
    "a corrupt inline image",
    { content: createInlineImage(overwriteMiddle(flate), "/CS /RGB /F /Fl") },
  ],
  [
    "operators that end inside an inline image",
    { content: truncateData(createInlineImage(NOISE_SAMPLES)) },
  ],
  ["a missing embedded font", createTextPage(MISSING_OBJECT)],
  [
    "a corrupt embedded font",
    createTextPage(new PdfStreamSource(overwriteMiddle(flate), { Filter: "FlateDecode" })),
  ],
  ["a missing content stream", { Contents: MISSING_OBJECT }],
  ["a truncated content stream", createFlatePage(truncateData(deflateSync(longOperators)))],
  ["a corrupt content stream", createFlatePage(overwriteMiddle(deflateSync(longOperators)))],
])("a page with %s fails as damaged", async (_description, page) => {
  await expect(renderPage(page)).rejects.toMatchObject({ code: "damaged" });
});

test.each([
  ["an uncompressed inline image", { content: createInlineImage(NOISE_SAMPLES) }],
  [
    "an inline image whose data holds its end operator",
    { content: createInlineImage(Buffer.from(NOISE_SAMPLES).fill(" EI ", 1000, 1004)) },
  ],
  [
    "an inline image with two filters",
    { content: createInlineImage(`${flate.toString("hex")}>`, "/CS/RGB/F[/AHx/Fl]") },
  ],
  [
    "an inline image in a named colour space",
    {
      content: createInlineImage(flate, "/CS /Photo /F /Fl"),
      Resources: { ColorSpace: { Photo: "DeviceRGB" } },
    },
  ],
  [
    "an image object in a named colour space",
    {
      content: "/Photo Do",
      Resources: {
        XObject: { Photo: createImage(flate, "FlateDecode", { ColorSpace: "Photo" }) },
        ColorSpace: { Photo: "DeviceRGB" },
      },
    },
  ],
  [
    "an inline image with a palette",
    { content: "BI /W 1 /H 1 /BPC 8 /CS [/I /RGB 0 <102030>] ID \0 EI" },
  ],
  [
    "a content stream that lacks only its checksum",
    createFlatePage(deflateSync(longOperators).subarray(0, -4)),
  ],
  [
    "a content stream that was flushed but not closed",
    createFlatePage(deflateSync(longOperators, { finishFlush: constants.Z_SYNC_FLUSH })),
  ],
  [
    "damaged images that it does not draw",
    {
      content: "0 0 1 1 re f",
      Resources: { XObject: { Unused: damagedImage, Missing: MISSING_OBJECT } },
      Annots: [createAnnotation({ F: HIDDEN_FLAG })],
    },
  ],
])("a page with %s is shown", async (_description, page) => {
  const { picture } = await renderPage(page);

  expect(picture.getColor()[0]).toBeLessThan(128);
});

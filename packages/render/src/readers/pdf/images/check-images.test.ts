import { deflateSync } from "node:zlib";
import { PDFRef } from "@cantoo/pdf-lib";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import {
  buildPdf,
  PdfStreamSource,
  shouldTestPressView,
} from "../../../../../../test/support/render/pdf-files.ts";
import { setUpRenderer } from "../../../../../../test/support/render/test-renderer.ts";

const { renderPreview } = setUpRenderer();

const SIDE = 256;

/** Dark noise, which stays long enough after compression for the structure reader to skip it. */
const pixels = Uint8Array.from(
  { length: 3 * SIDE * SIDE },
  (_, index) => (index ** 2 % 65_521) % 100,
);
const raw = { width: SIDE, height: SIDE, channels: 3 };
const jpeg = await sharp(pixels, { raw }).jpeg({ quality: 95 }).toBuffer();
const progressiveJpeg = await sharp(pixels, { raw }).jpeg({ progressive: true }).toBuffer();
const flate = deflateSync(pixels);

/** The start markers of a codestream and of its first tile. */
const truncatedJpx = Buffer.from("ff4fff51ff90000a", "hex");

function createImage(data, Filter, entries = {}) {
  const format = { Width: SIDE, Height: SIDE, BitsPerComponent: 8, ColorSpace: "DeviceRGB" };
  return new PdfStreamSource(data, { Subtype: "Image", ...format, Filter, ...entries });
}

function truncateData(data) {
  return data.subarray(0, Math.floor(0.9 * data.length));
}

function overwriteMiddle(data) {
  const start = Math.floor(data.length / 2);
  return Buffer.from(data).fill(flate, start, start + 4096);
}

const truncatedJpeg = createImage(truncateData(jpeg), "DCTDecode");

describe.each([
  { view: "screen view", catalog: {}, isEnabled: true },
  {
    view: "press view",
    catalog: { OutputIntents: [{ S: "GTS_PDFX" }] },
    isEnabled: shouldTestPressView,
  },
])("in $view", ({ catalog, isEnabled }) => {
  /** Renders a page that draws the entry `Drawn` of `XObject`. */
  async function renderPage(XObject, encryption = undefined) {
    const page = {
      content: "100 0 0 100 0 0 cm /Drawn Do",
      CropBox: [0, 49, 100, 51],
      Resources: { XObject },
    };
    return renderPreview(await buildPdf({ pages: [page], catalog, encryption }));
  }

  describe.runIf(isEnabled)("a page", () => {
    test.each([
      ["a missing image object", PDFRef.of(999)],
      ["a truncated JPEG", truncatedJpeg],
      ["a truncated progressive JPEG", createImage(truncateData(progressiveJpeg), "DCTDecode")],
      ["a JPEG with corrupt scan data", createImage(overwriteMiddle(jpeg), "DCTDecode")],
      ["a JPEG with a corrupt header", createImage(Buffer.from(jpeg).fill(0, 0, 64), "DCTDecode")],
      ["a JPEG with corrupt tables", createImage(Buffer.from(jpeg).fill(0, 64, 512), "DCTDecode")],
      ["a truncated JPEG 2000", createImage(truncatedJpx, "JPXDecode")],
      ["a truncated Flate image", createImage(truncateData(flate), "FlateDecode")],
      ["a corrupt Flate image", createImage(overwriteMiddle(flate), "FlateDecode")],
      ["a truncated soft mask", createImage(jpeg, "DCTDecode", { SMask: truncatedJpeg })],
      [
        "a truncated JPEG in a form",
        new PdfStreamSource("/Placed#20photo Do", {
          Subtype: "Form",
          BBox: [0, 0, 1, 1],
          Resources: { XObject: { "Placed photo": truncatedJpeg } },
        }),
      ],
    ])("with %s fails as damaged", async (_description, Drawn) => {
      await expect(renderPage({ Drawn })).rejects.toMatchObject({ code: "damaged" });
    });

    test.each([
      ["a JPEG that lacks only its end marker", createImage(jpeg.subarray(0, -2), "DCTDecode")],
      [
        "a JPEG with padding before its end marker",
        createImage(
          Buffer.concat([jpeg.subarray(0, -2), Buffer.alloc(16), jpeg.subarray(-2)]),
          "DCTDecode",
        ),
      ],
      [
        "a progressive JPEG that lacks only its end marker",
        createImage(progressiveJpeg.subarray(0, -2), "DCTDecode"),
      ],
      ["a deflated JPEG", createImage(deflateSync(jpeg), ["FlateDecode", "DCTDecode"])],
      [
        "a Flate image that lacks only its checksum",
        createImage(flate.subarray(0, -4), "FlateDecode"),
      ],
    ])("shows %s", async (_description, Drawn) => {
      const { picture } = await renderPage({ Drawn });

      expect(picture.getColor()[0]).toBeLessThan(128);
    });

    test("shows an encrypted image", async () => {
      const Drawn = createImage(flate, "FlateDecode");

      const { picture } = await renderPage({ Drawn }, { ownerPassword: "secret" });

      expect(picture.getColor()[0]).toBeLessThan(128);
    });

    test("ignores damaged images that it does not draw", async () => {
      const Drawn = createImage(jpeg, "DCTDecode");

      const { picture } = await renderPage({
        Drawn,
        Unused: truncatedJpeg,
        Missing: PDFRef.of(999),
      });

      expect(picture.getColor()[0]).toBeLessThan(128);
    });
  });
});

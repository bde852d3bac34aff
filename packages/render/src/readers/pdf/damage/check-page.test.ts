import { deflateSync } from "node:zlib";
import { PDFRef } from "@cantoo/pdf-lib";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import {
  PdfStreamSource,
  shouldTestPressView,
} from "../../../../../../test/support/render/pdf-files.ts";
import {
  encodeBlackGroup3,
  encodeGroup4,
  encodeJpx,
  encodeLzw,
  wrapInJbig2,
} from "../../../../../../test/support/render/pdf-image-data.ts";
import {
  buildStripPdf,
  createImage,
  IMAGE_SIDE,
  NOISE_SAMPLES,
  overwriteMiddle,
  RAW_FORMAT,
  truncateData,
} from "../../../../../../test/support/render/pdf-images.ts";
import { setUpRenderer } from "../../../../../../test/support/render/test-renderer.ts";

const { renderPreview } = setUpRenderer();

const raw = RAW_FORMAT;
const jpeg = await sharp(NOISE_SAMPLES, { raw }).jpeg({ quality: 95 }).toBuffer();
const progressiveJpeg = await sharp(NOISE_SAMPLES, { raw }).jpeg({ progressive: true }).toBuffer();
const flate = deflateSync(NOISE_SAMPLES);
const jpx = encodeJpx(NOISE_SAMPLES, raw);
const cmykJpx = encodeJpx(Buffer.alloc(4 * IMAGE_SIDE ** 2, 200), { ...raw, channels: 4 });
const lzw = await encodeLzw(NOISE_SAMPLES, raw);
/** Each pair of bytes repeats black 128 times. */
const runLength = Buffer.alloc(NOISE_SAMPLES.length / 64, "8100", "hex");
const group4 = await encodeGroup4(
  NOISE_SAMPLES.map((sample) => (sample > 90 ? 255 : 0)),
  raw,
);
const group3 = encodeBlackGroup3(IMAGE_SIDE);
const jbig2 = wrapInJbig2(group4, raw);

const BILEVEL = { ColorSpace: "DeviceGray", BitsPerComponent: 1 };
const GROUP_4 = { ...BILEVEL, DecodeParms: { K: -1, Columns: IMAGE_SIDE } };
const GROUP_3 = { ...BILEVEL, DecodeParms: { Columns: IMAGE_SIDE, EncodedByteAlign: true } };
const MISSING_OBJECT = PDFRef.of(999);

const truncatedJpeg = createImage(truncateData(jpeg), "DCTDecode");

function removeMiddle(data) {
  const start = Math.floor(data.length / 2);
  return Buffer.concat([data.subarray(0, start), data.subarray(start + 512)]);
}

async function renderImage(Drawn, options = {}) {
  const page = { content: "/Drawn Do", Resources: { XObject: { Drawn } } };
  return renderPreview(await buildStripPdf(page, options));
}

test.each([
  ["a truncated JPEG", truncatedJpeg],
  ["a truncated progressive JPEG", createImage(truncateData(progressiveJpeg), "DCTDecode")],
  ["a JPEG with corrupt scan data", createImage(overwriteMiddle(jpeg), "DCTDecode")],
  ["a JPEG with a corrupt header", createImage(Buffer.from(jpeg).fill(0, 0, 64), "DCTDecode")],
  ["a JPEG with corrupt tables", createImage(Buffer.from(jpeg).fill(0, 64, 512), "DCTDecode")],
  ["a truncated JPEG 2000", createImage(truncateData(jpx), "JPXDecode")],
  ["a JPEG 2000 that has lost its middle", createImage(removeMiddle(jpx), "JPXDecode")],
  ["a JPEG 2000 with corrupt packets", createImage(overwriteMiddle(jpx), "JPXDecode")],
  ["a JPEG 2000 with a corrupt size", createImage(Buffer.from(jpx).fill(0, 8, 40), "JPXDecode")],
  ["a truncated Flate image", createImage(truncateData(flate), "FlateDecode")],
  ["a corrupt Flate image", createImage(overwriteMiddle(flate), "FlateDecode")],
  ["a truncated LZW image", createImage(truncateData(lzw), "LZWDecode")],
  ["a corrupt LZW image", createImage(overwriteMiddle(lzw), "LZWDecode")],
  ["a truncated run-length image", createImage(truncateData(runLength), "RunLengthDecode")],
  ["a truncated uncompressed image", createImage(truncateData(NOISE_SAMPLES))],
  ["a truncated Group 4 fax", createImage(truncateData(group4), "CCITTFaxDecode", GROUP_4)],
  ["a corrupt Group 4 fax", createImage(overwriteMiddle(group4), "CCITTFaxDecode", GROUP_4)],
  ["a truncated Group 3 fax", createImage(truncateData(group3), "CCITTFaxDecode", GROUP_3)],
  ["a truncated JBIG2", createImage(truncateData(jbig2), "JBIG2Decode", BILEVEL)],
  [
    "a JBIG2 with a corrupt size",
    createImage(Buffer.from(jbig2).fill(0xff, 41, 49), "JBIG2Decode", BILEVEL),
  ],
  ["an image in an unknown compression", createImage(flate, "UnknownDecode")],
  ["an image whose filter is null", createImage(NOISE_SAMPLES, null)],
  ["an image without a width", createImage(jpeg, "DCTDecode", { Width: MISSING_OBJECT })],
  [
    "a missing colour profile",
    createImage(jpeg, "DCTDecode", { ColorSpace: ["ICCBased", MISSING_OBJECT] }),
  ],
  ["an unknown colour space", createImage(jpeg, "DCTDecode", { ColorSpace: "Unknown" })],
  ["a missing soft mask", createImage(jpeg, "DCTDecode", { SMask: MISSING_OBJECT })],
  ["a truncated soft mask", createImage(jpeg, "DCTDecode", { SMask: truncatedJpeg })],
])("a page with %s fails as damaged", async (_description, image) => {
  await expect(renderImage(image)).rejects.toMatchObject({ code: "damaged" });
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
  ["a Flate image that lacks only its checksum", createImage(flate.subarray(0, -4), "FlateDecode")],
  ["a JPEG 2000", createImage(jpx, "JPXDecode")],
  [
    "a JPEG 2000 that states its own colour space",
    new PdfStreamSource(jpx, {
      Subtype: "Image",
      Width: IMAGE_SIDE,
      Height: IMAGE_SIDE,
      Filter: "JPXDecode",
    }),
  ],
  ["a CMYK JPEG 2000", createImage(cmykJpx, "JPXDecode", { ColorSpace: "DeviceCMYK" })],
  ["an LZW image", createImage(lzw, "LZWDecode")],
  ["a run-length image", createImage(runLength, "RunLengthDecode")],
  ["an uncompressed image", createImage(NOISE_SAMPLES)],
  ["a Group 4 fax", createImage(group4, "CCITTFaxDecode", GROUP_4)],
  ["a Group 3 fax", createImage(group3, "CCITTFaxDecode", GROUP_3)],
  ["a JBIG2", createImage(jbig2, "JBIG2Decode", BILEVEL)],
])("a page shows %s", async (_description, image) => {
  const { picture } = await renderImage(image);

  expect(picture.getColor()[0]).toBeLessThan(128);
});

test("a page shows an encrypted image", async () => {
  const encryption = { ownerPassword: "secret" };

  const { picture } = await renderImage(createImage(flate, "FlateDecode"), { encryption });

  expect(picture.getColor()[0]).toBeLessThan(128);
});

describe.runIf(shouldTestPressView)("a page in press view", () => {
  const catalog = { OutputIntents: [{ S: "GTS_PDFX" }] };

  test("fails with a damaged image", async () => {
    await expect(renderImage(truncatedJpeg, { catalog })).rejects.toMatchObject({
      code: "damaged",
    });
  });

  test.each([
    ["a JPEG that lacks only its end marker", createImage(jpeg.subarray(0, -2), "DCTDecode")],
    [
      "a Flate image that lacks only its checksum",
      createImage(flate.subarray(0, -4), "FlateDecode"),
    ],
    ["a JPEG 2000", createImage(jpx, "JPXDecode")],
  ])("shows %s", async (_description, image) => {
    const { picture } = await renderImage(image, { catalog });

    expect(picture.getColor()[0]).toBeLessThan(128);
  });
});

import { expect, test } from "vitest";
import { buildPdf, PdfStreamSource } from "../../../../../../test/support/render/pdf-files.ts";
import { encodeJpx } from "../../../../../../test/support/render/pdf-image-data.ts";
import { createImage } from "../../../../../../test/support/render/pdf-images.ts";
import { BLACK, expectColor, WHITE } from "../../../../../../test/support/render/picture.ts";
import { setUpRenderer } from "../../../../../../test/support/render/test-renderer.ts";

const { renderPreview } = setUpRenderer();

/** Columns of one pixel that alternate between black and white, and so blur to grey. */
function createStripes({ width, height, levelCount }) {
  const samples = Buffer.alloc(width * height, "00ff", "hex");
  const data = encodeJpx(samples, { width, height, channels: 1, levelCount });
  return createImage(data, "JPXDecode", { Width: width, Height: height, ColorSpace: "DeviceGray" });
}

function wrapInGroup(Photo) {
  const Group = { S: "Transparency", I: true };
  const entries = { Subtype: "Form", BBox: [0, 0, 1, 1], Group, Resources: { XObject: { Photo } } };
  return new PdfStreamSource("/Photo Do", entries);
}

/** `Photo` fills the top left `share` of each side of a page of 1,024 × 16 pt. */
async function renderPhoto(Photo, { share, blendMode }) {
  const page = {
    content: `/Blend gs ${1024 * share} 0 0 ${16 * share} 0 ${16 * (1 - share)} cm /Photo Do`,
    MediaBox: [0, 0, 1024, 16],
    Resources: { XObject: { Photo }, ExtGState: { Blend: { BM: blendMode } } },
  };
  return renderPreview(await buildPdf({ pages: [page] }));
}

const sharpImage = createStripes({ width: 4096, height: 64, levelCount: 5 });

test.each([
  ["on the page", sharpImage, "Normal"],
  ["in a transparency group", wrapInGroup(sharpImage), "Multiply"],
])("a JPEG 2000 %s has its full resolution in a tile", async (_description, photo, blendMode) => {
  const { renderTile } = await renderPhoto(photo, { share: 1, blendMode });

  const area = { left: 0, top: 0, width: 16, height: 16, pageWidth: 4096, pageHeight: 64 };
  const tile = await renderTile(area);

  expectColor(tile.getColor(4 / 16), BLACK);
  expectColor(tile.getColor(5 / 16), WHITE);
});

test.each([
  { levelCount: 0, share: 1 / 2 },
  { levelCount: 0, share: 1 / 32 },
  { levelCount: 2, share: 1 / 64 },
  { levelCount: 5, share: 1 / 64 },
  { levelCount: 5, share: 1 / 512 },
])(
  "a JPEG 2000 with $levelCount levels is shown where it is drawn small",
  async ({ levelCount, share }) => {
    const photo = wrapInGroup(createStripes({ width: 4096, height: 64, levelCount }));

    const { picture } = await renderPhoto(photo, { share, blendMode: "Multiply" });

    expect(picture.getColor(share / 2, 0)[0]).toBeLessThan(160);
    expectColor(picture.getColor(0.75), WHITE);
  },
);

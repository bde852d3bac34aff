import { expect, test } from "vitest";
import {
  BLUE,
  expectColor,
  PROCESS_CYAN,
  RED,
} from "../../../../../test/support/render/picture.ts";
import {
  buildTiff,
  createChannelResources,
  TIFF_PHOTOMETRICS,
} from "../../../../../test/support/render/raster-files.ts";
import { setUpRenderer } from "../../../../../test/support/render/test-renderer.ts";

const { renderPreview } = setUpRenderer();
const { gray, cmyk, lab } = TIFF_PHOTOMETRICS;

test.each([
  ["untagged CMYK", { photometric: cmyk, samples: [255, 0, 0, 0] }, PROCESS_CYAN],
  ["16-bit CMYK", { photometric: cmyk, bitDepth: 16, samples: [65_535, 0, 0, 0] }, PROCESS_CYAN],
  [
    "CMYK with a spot channel",
    {
      photometric: cmyk,
      samples: [255, 0, 0, 0, 0],
      extraSamples: [0],
      resources: createChannelResources({ color: [0, 0xffff, 0xffff, 0, 0] }),
    },
    [0, 174, 0],
  ],
  [
    "CMYK with a saved selection",
    { photometric: cmyk, samples: [255, 0, 0, 0, 0], extraSamples: [0] },
    PROCESS_CYAN,
  ],
  [
    "CMYK with alpha",
    { photometric: cmyk, samples: [255, 0, 0, 0, 128], extraSamples: [2] },
    [...PROCESS_CYAN, 128],
  ],
  [
    "gray with a saved selection",
    { photometric: gray, samples: [90, 0], extraSamples: [0] },
    [90, 90, 90],
  ],
  [
    "premultiplied alpha and a saved selection",
    { samples: [128, 0, 0, 128, 0], extraSamples: [1, 0] },
    [...RED, 128],
  ],
  ["8-bit Lab", { photometric: lab, samples: [119, 24, -64] }, [90, 100, 220]],
  [
    "16-bit Lab",
    { photometric: lab, bitDepth: 16, samples: [30567, 6147, -16388] },
    [90, 100, 220],
  ],
  ["32-bit linear light", { bitDepth: 32, samples: [0.5, 4, 0] }, [188, 255, 0]],
  ["tiles of separate planes", { hasTiledPlanes: true, samples: [10, 120, 230] }, [10, 120, 230]],
])("shows %s", async (_description, image, expectedColor) => {
  const { picture } = await renderPreview(buildTiff(image));

  expectColor(picture.getColor(), expectedColor);
});

test("a separation into six inks fails", async () => {
  const file = buildTiff({ photometric: cmyk, samples: [0, 0, 0, 0, 255, 0] });

  await expect(renderPreview(file)).rejects.toMatchObject({ code: "unsupported_color" });
});

test("a directory that links to itself fails", async () => {
  const file = buildTiff({ samples: RED, isThumbnail: true });
  file.writeUInt32BE(file.readUInt32BE(4), file.length - 4);

  await expect(renderPreview(file)).rejects.toMatchObject({ code: "damaged" });
});

test("every image but an embedded thumbnail is a page", async () => {
  const file = buildTiff({ samples: RED }, { samples: RED, isThumbnail: true }, { samples: BLUE });

  const { pageCount, picture } = await renderPreview(file, 2);

  expect(pageCount).toBe(2);
  expectColor(picture.getColor(), BLUE);
});

import { expect, test } from "vitest";
import {
  BLACK,
  BLUE,
  expectColor,
  PROCESS_CYAN,
  RED,
  WHITE,
} from "../../../../../test/support/render/picture.ts";
import {
  buildPsd,
  createChannelResources,
  PSD_MODES,
  readBuiltInProfile,
} from "../../../../../test/support/render/raster-files.ts";
import { setUpRenderer } from "../../../../../test/support/render/test-renderer.ts";

const { renderPreview } = setUpRenderer();
const { bitmap, gray, indexed, cmyk, duotone, lab } = PSD_MODES;

const palette = Buffer.alloc(768).fill(255, 512 + 7, 512 + 8);
const displayP3 = await readBuiltInProfile("p3");

test.each([
  ["RGB", { samples: RED }, RED],
  ["a large document", { samples: RED, isLargeDocument: true }, RED],
  ["a profile", { samples: [186, 88, 67], resources: { 1039: displayP3 } }, [200, 80, 60]],
  ["16 bits", { samples: [0xffff, 0x80ff, 0], bitDepth: 16 }, [255, 128, 0]],
  ["32-bit linear light", { samples: [0.5, 4, 0], bitDepth: 32 }, [188, 255, 0]],
  ["untagged CMYK", { mode: cmyk, samples: [0, 255, 255, 255] }, PROCESS_CYAN],
  ["gray", { mode: gray, samples: [90] }, [90, 90, 90]],
  ["a bitmap", { mode: bitmap, bitDepth: 1, samples: [0xff] }, BLACK],
  ["indexed colour", { mode: indexed, palette, samples: [7] }, BLUE],
  ["Lab", { mode: lab, samples: [119, 152, 64] }, [90, 100, 220]],
  [
    "transparency without its white matte",
    { samples: [255, 127, 127, 128], layerCount: -1 },
    [...RED, 128],
  ],
  ["a saved selection as opaque", { samples: [...RED, 0] }, RED],
])("shows %s", async (_description, options, expectedColor) => {
  const { picture } = await renderPreview(buildPsd(options));

  expectColor(picture.getColor(), expectedColor);
});

const BLUE_INK = [0, 0, 0, 0xffff, 0];
const BOOK_INK = [3000, 1, 2, 3, 0];

test.each([
  ["an RGB ink", [...WHITE, 0], [{ color: BLUE_INK }], BLUE],
  ["an HSB ink", [...WHITE, 0], [{ color: [1, 0xaaaa, 0xffff, 0xffff, 0] }], BLUE],
  ["a CMYK ink", [...WHITE, 0], [{ color: [2, 0, 0xffff, 0xffff, 0xffff] }], PROCESS_CYAN],
  [
    "a colour book ink",
    [...WHITE, 0],
    [{ color: BOOK_INK, alternateColor: [7, 4667, 2400, -6400, 0] }],
    [90, 100, 220],
  ],
  ["a 50% tint", [...WHITE, 128], [{ color: BLUE_INK }], [128, 128, 255]],
  ["a transparent ink over artwork", [...RED, 0], [{ color: BLUE_INK }], BLACK],
  ["an opaque ink over artwork", [...RED, 0], [{ color: BLUE_INK, solidity: 100 }], BLUE],
  ["no ink, before a saved selection", [...RED, 255, 0], [{ color: BLUE_INK }, {}], RED],
])("shows a spot channel with %s", async (_description, samples, channels, expectedColor) => {
  const resources = createChannelResources(...channels);

  const { picture } = await renderPreview(buildPsd({ samples, resources }));

  expectColor(picture.getColor(), expectedColor);
});

test("a spot ink prints where the layers are transparent", async () => {
  const resources = createChannelResources({}, { color: BLUE_INK });

  const { picture } = await renderPreview(
    buildPsd({ samples: [...WHITE, 0, 127], layerCount: -1, resources }),
  );

  expectColor(picture.getColor(), [...BLUE, 128]);
});

test("an embedded CMYK profile replaces the default", async () => {
  const magenta = { mode: cmyk, samples: [255, 0, 255, 255] };
  const resources = { 1039: await readBuiltInProfile("cmyk") };

  const untagged = await renderPreview(buildPsd(magenta));
  const tagged = await renderPreview(buildPsd({ ...magenta, resources }));

  expect(tagged.picture.getColor()).not.toEqual(untagged.picture.getColor());
});

test.each([
  [
    "no composite",
    buildPsd({ samples: RED, resources: { 1057: [0, 0, 0, 1, 0] } }),
    "no_composite",
  ],
  ["duotone inks", buildPsd({ mode: duotone, samples: [90] }), "unsupported_color"],
  [
    "a spot ink of unknown colour",
    buildPsd({ samples: [...RED, 0], resources: createChannelResources({ color: BOOK_INK }) }),
    "undefined_spot_color",
  ],
  ["225 megapixels", buildPsd({ samples: RED, declaredSide: 15_000 }), "too_many_decoded_pixels"],
  ["a cut-off composite", buildPsd({ samples: RED }).subarray(0, -10), "damaged"],
  ["a cut-off header", buildPsd({ samples: RED }).subarray(0, 30), "damaged"],
])("a file with %s fails", async (_description, file, code) => {
  await expect(renderPreview(file)).rejects.toMatchObject({ code });
});

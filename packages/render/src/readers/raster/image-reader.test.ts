import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { createPng } from "../../../../../test/support/artwork.ts";
import {
  BLUE,
  decodePicture,
  expectColor,
  RED,
} from "../../../../../test/support/render/picture.ts";
import { addPngChunk } from "../../../../../test/support/render/raster-files.ts";
import { setUpRenderer } from "../../../../../test/support/render/test-renderer.ts";

const { renderPreview } = setUpRenderer();

const BRICK = [200, 80, 60];
const brickPng = await createPng({ color: `rgb(${BRICK})` });

describe("formats", () => {
  test.each(["jpeg", "png", "webp", "gif", "avif"])(
    "%s keeps its size and colour",
    async (format) => {
      const { info, picture } = await renderPreview(
        await sharp(brickPng).toFormat(format).toBuffer(),
      );

      expect(info).toMatchObject({ width: 320, height: 240, backdrop: null });
      expectColor(picture.getColor(), BRICK);
    },
  );

  test.each(["gif", "webp"])("an animated %s shows its first frame", async (format) => {
    const frames = await Promise.all(["red", "blue"].map((color) => createPng({ color })));
    const animation = await sharp(frames, { join: { animated: true } })
      .toFormat(format)
      .toBuffer();

    const { pageCount, picture } = await renderPreview(animation);

    expect(pageCount).toBe(1);
    expectColor(picture.getColor(0.5, 0.9), RED);
  });

  test.each(["jpeg", "png", "webp", "gif"])("a cut-off %s fails", async (format) => {
    const noise = { type: "gaussian", mean: 128, sigma: 30 };
    const photo = sharp({ create: { width: 100, height: 100, channels: 3, noise } });
    const file = await photo.toFormat(format).toBuffer();

    const rendering = renderPreview(file.subarray(0, file.length / 2));

    await expect(rendering).rejects.toMatchObject({ code: "damaged" });
  });

  test.each([
    ["baseline", 0xc0, 22_400, "too_many_pixels"],
    ["progressive", 0xc2, 14_200, "too_many_decoded_pixels"],
  ])("a %s JPEG over its pixel limit fails", async (kind, frameMarker, side, code) => {
    const jpeg = await sharp(brickPng)
      .jpeg({ progressive: kind === "progressive" })
      .toBuffer();
    const frameOffset = jpeg.indexOf(Buffer.of(0xff, frameMarker));
    jpeg.writeUInt16BE(side, frameOffset + 5);
    jpeg.writeUInt16BE(side, frameOffset + 7);

    await expect(renderPreview(jpeg)).rejects.toMatchObject({ code });
  });
});

describe.each([1, 2, 3, 4, 5, 6, 7, 8])("EXIF orientation %i", (orientation) => {
  test("is upright in the preview and in tiles", async () => {
    const input = await createPng({ width: 300, height: 40, color: "red" });
    const file = await sharp(await createPng({ width: 2400, height: 100, color: "blue" }))
      .composite([{ input, gravity: "northwest" }])
      .withMetadata({ orientation })
      .toBuffer();
    const expected = await decodePicture(await sharp(file).autoOrient().toBuffer());

    const { info, picture, renderTile } = await renderPreview(file);

    expect(info.fullSize).toEqual({ width: expected.width, height: expected.height });
    for (const [x, y] of [
      [0, 0],
      [1, 0],
      [0, 1],
      [1, 1],
    ]) {
      const corner = { left: x * (expected.width - 8), top: y * (expected.height - 8) };
      const tile = await renderTile({ ...corner, width: 8, height: 8 });
      expectColor(picture.getColor(x, y), expected.getColor(x, y));
      expectColor(tile.getColor(), expected.getColor(x, y));
    }
  });
});

describe("colour", () => {
  test.each(["jpeg", "png", "webp", "avif", "tiff"])(
    "a Display P3 %s is converted",
    async (format) => {
      const file = await sharp(brickPng).withIccProfile("p3").toFormat(format).toBuffer();

      expectColor((await renderPreview(file)).picture.getColor(), BRICK);
    },
  );

  test("16 bits a channel are reduced to 8", async () => {
    const file = await sharp(brickPng).toColourspace("rgb16").toBuffer();

    expectColor((await renderPreview(file)).picture.getColor(), BRICK);
  });

  test("a PNG's linear gamma is honoured", async () => {
    const linearGamma = { type: "gAMA", data: [0, 1, 0x86, 0xa0] };
    const file = addPngChunk(await createPng({ color: "#808080" }), linearGamma);

    expectColor((await renderPreview(file)).picture.getColor(), [188, 188, 188]);
  });

  test("a PNG's Display P3 code points are honoured", async () => {
    const brickInP3 = await createPng({ color: "rgb(186, 88, 67)" });
    const file = addPngChunk(brickInP3, { type: "cICP", data: [12, 13, 0, 1] });

    expectColor((await renderPreview(file)).picture.getColor(), BRICK);
  });

  test("an HDR image fails rather than look washed out", async () => {
    const file = addPngChunk(brickPng, { type: "cICP", data: [9, 16, 0, 1] });

    await expect(renderPreview(file)).rejects.toMatchObject({ code: "unsupported_color" });
  });

  test("a malformed profile is ignored", async () => {
    const file = await sharp(await createPng({ color: "blue" }))
      .withIccProfile("srgb")
      .jpeg()
      .toBuffer();
    file.write("????", file.indexOf("acsp"));

    expectColor((await renderPreview(file)).picture.getColor(), BLUE);
  });
});

describe("physical size", () => {
  test.each(["jpeg", "png", "tiff"])("follows a %s's resolution", async (format) => {
    const file = await sharp(brickPng)
      .withMetadata({ density: 254 })
      .toFormat(format, { xres: 10, yres: 10 })
      .toBuffer();

    const { physicalSize } = (await renderPreview(file)).info;

    expect(physicalSize).toEqual({ widthMm: expect.closeTo(32), heightMm: expect.closeTo(24) });
  });

  test.each(["jpeg", "png", "webp", "gif"])(
    "is absent from a %s that states none",
    async (format) => {
      const file = await sharp(brickPng).toFormat(format).toBuffer();

      expect((await renderPreview(file)).info.physicalSize).toBeNull();
    },
  );
});

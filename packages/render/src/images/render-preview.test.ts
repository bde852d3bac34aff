import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { createPng } from "../../../../test/support/artwork.ts";
import { decodePicture, expectColor, WHITE } from "../../../../test/support/render/picture.ts";
import { setUpRenderer } from "../../../../test/support/render/test-renderer.ts";

const { renderPreview } = setUpRenderer();

async function createLogo(color) {
  const margins = { top: 50, bottom: 50, left: 50, right: 50, background: "transparent" };
  return sharp(await createPng({ color }))
    .extend(margins)
    .toBuffer();
}

function createPhoto() {
  const noise = { type: "gaussian", mean: 128, sigma: 30 };
  return sharp({ create: { width: 300, height: 200, channels: 3, noise } });
}

describe("a preview", () => {
  test("is at most 2,048 px on its long side", async () => {
    const { picture, info } = await renderPreview(await createPng({ width: 1000, height: 4000 }));

    expect(picture).toMatchObject({ width: 512, height: 2048 });
    expect(info.fullSize).toEqual({ width: 1000, height: 4000 });
  });

  test("of flat art is lossless", async () => {
    const { preview, picture } = await renderPreview(await createPng({ color: "#e30613" }));

    expect(await sharp(preview).metadata()).toMatchObject({ format: "png" });
    expect(picture.getColor()).toEqual([0xe3, 0x06, 0x13, 255]);
  });

  test("of a photograph keeps its full colour resolution", async () => {
    const { preview } = await renderPreview(await createPhoto().png().toBuffer());

    const metadata = await sharp(preview).metadata();
    expect(metadata).toMatchObject({ format: "jpeg", chromaSubsampling: "4:4:4" });
  });

  test("carries none of the original's metadata", async () => {
    const photo = createPhoto().withExif({ IFD0: { Artist: "Private Name" } });

    const { preview, thumbnail } = await renderPreview(await photo.jpeg().toBuffer());

    expect(Buffer.concat([preview, thumbnail]).includes("Private Name")).toBe(false);
  });
});

describe("a logo on transparency", () => {
  test("keeps its transparency in the preview", async () => {
    const { picture } = await renderPreview(await createLogo("white"));

    expect(picture.getColor(0, 0)[3]).toBe(0);
  });

  test("is visible in its thumbnail when it is white", async () => {
    const { info, thumbnail } = await renderPreview(await createLogo("white"));

    const picture = await decodePicture(thumbnail);
    expect(info.backdrop).toBe("dark");
    expectColor(picture.getColor(), WHITE);
    expectColor(picture.getColor(0, 0), [92, 92, 92]);
  });

  test("gets a light backdrop when it is dark", async () => {
    const { info } = await renderPreview(await createLogo("navy"));

    expect(info.backdrop).toBe("light");
  });
});

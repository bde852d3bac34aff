import { describe, expect, test } from "vitest";
import { buildPdf, PdfStreamSource } from "../../../../../../test/support/render/pdf-files.ts";
import { BLACK, expectColor, WHITE } from "../../../../../../test/support/render/picture.ts";
import { setUpRenderer } from "../../../../../../test/support/render/test-renderer.ts";

const { renderPreview } = setUpRenderer();

/** 80 inches, which is 192,000 px at 2,400 dpi. */
const SIDE = 5760;
const PIXELS_PER_POINT = 2400 / 72;
const TILE_SIDE = 16;

/** A tile of the highest zoom, centred on a point in user space. */
async function renderTileAt(page, [x, y]) {
  const { info, renderTile } = await renderPreview(
    await buildPdf({ pages: [{ ...page, MediaBox: [0, 0, SIDE, SIDE / 4] }] }),
  );
  expect(info.fullSize.width).toBe(192_000);
  return renderTile({
    left: Math.round(x * PIXELS_PER_POINT - TILE_SIDE / 2),
    top: Math.round((SIDE / 4 - y) * PIXELS_PER_POINT - TILE_SIDE / 2),
    width: TILE_SIDE,
    height: TILE_SIDE,
  });
}

const Logo = new PdfStreamSource("0 0 m 4 1 l 4 0 l f", {
  Subtype: "Form",
  BBox: [0, 0, 4, 1],
  Matrix: [10, 0, 0, 10, 0, 0],
});

describe("on a 2 m sheet at 2,400 dpi", () => {
  test.each([
    ["a diagonal", "0 0 m 5760 1440 l 5760 0 l f", [600, 150]],
    ["a closing line", "5760 1440 m 5760 0 l 0 0 l f*", [600, 150]],
    ["a curve", "0 0 m 1920 1600 3840 1600 5760 0 c f", [1440, 900]],
    ["a curve without its first control point", "0 0 m 3840 1280 5760 0 v f", [630, 180]],
    ["a clip", "0 0 m 5760 1440 l 5760 0 l W n 0 0 5760 1440 re f", [600, 150]],
    ["a skewed rectangle", "1 .25 0 1 0 0 cm 0 -2000 5760 2000 re f", [600, 150]],
    ["enlarged placed artwork", "q 2 0 0 2 0 0 cm Q 144 0 0 144 0 0 cm/Logo Do", [600, 150]],
  ])("%s has a sharp edge in the right position", async (_description, content, edgePoint) => {
    const tile = await renderTileAt({ content, Resources: { XObject: { Logo } } }, edgePoint);

    expectColor(tile.getColor(0.5, 6 / TILE_SIDE), WHITE);
    expectColor(tile.getColor(0.5, 9 / TILE_SIDE), BLACK);
  });

  test("a live letter that fills the sheet keeps the shape it has in the preview", async () => {
    const Font = { F: { Type: "Font", Subtype: "Type1", BaseFont: "Helvetica" } };
    const page = {
      content: "BT /F 8000 Tf (V) Tj ET",
      MediaBox: [0, 0, SIDE, SIDE / 4],
      Resources: { Font },
    };
    const { info, picture, renderTile } = await renderPreview(await buildPdf({ pages: [page] }));
    const fractions = Array.from({ length: picture.width }, (_, column) => column / picture.width);
    const edgeFraction = fractions.find((fraction) => picture.getColor(fraction)[0] < 128);

    const tile = await renderTile({
      left: Math.round(edgeFraction * info.fullSize.width) - 256,
      top: info.fullSize.height / 2 - 256,
    });

    expectColor(tile.getColor(0), WHITE);
    expectColor(tile.getColor(1), BLACK);
  });
});

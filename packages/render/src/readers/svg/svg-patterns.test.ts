import { expect, test } from "vitest";
import { BLUE, expectColor, RED } from "../../../../../test/support/render/picture.ts";
import { setUpRenderer } from "../../../../../test/support/render/test-renderer.ts";

const { renderPreview } = setUpRenderer();

/** Red and blue stripes of 5 mm each, from red at the left edge to blue at the right. */
function createStripedSvg({ widthMm, tile = 'width="10" height="10"', offset = 0 }) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${widthMm}mm" height="20mm" viewBox="0 0 ${widthMm} 20">
    <pattern id="p" patternUnits="userSpaceOnUse" ${tile}>
      <rect width="10" height="10" fill="blue"/><rect width="5" height="10" fill="red"/>
    </pattern>
    <rect x="${offset}" width="${widthMm}" height="20" transform="translate(${-offset})" fill="url(#p)"/>
  </svg>`;
}

test("a pattern as wide as an A3 sheet zooms to 2,400 dpi", async () => {
  const { info } = await renderPreview(createStripedSvg({ widthMm: 420 }));

  expect(info.fullSize.width).toBe(39_685);
});

test.each([
  ["an A3 sheet", { widthMm: 420 }],
  ["a banner", { widthMm: 2000 }],
  ["a shape that was moved", { widthMm: 420, offset: 600 }],
  [
    "a sheet whose tile is measured in points",
    { widthMm: 420, tile: 'width="7.5pt" height="7.5pt"' },
  ],
])("a pattern reaches both ends of %s at full zoom", async (_description, options) => {
  const { info, renderTile } = await renderPreview(createStripedSvg(options));
  const area = { top: 16, width: 16, height: 16 };

  const firstTile = await renderTile({ ...area, left: 16 });
  const lastTile = await renderTile({ ...area, left: info.fullSize.width - 32 });

  expectColor(firstTile.getColor(), RED);
  expectColor(lastTile.getColor(), BLUE);
});

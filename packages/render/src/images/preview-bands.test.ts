import { expect, test } from "vitest";
import { buildPdf, PdfStreamSource } from "../../../../test/support/render/pdf-files.ts";
import { setUpRenderer } from "../../../../test/support/render/test-renderer.ts";

const ANTI_ALIASING_TOLERANCE = 16;

const wholeRenderer = setUpRenderer();
const bandRenderer = setUpRenderer({ processCount: 3 });

/** Long enough to count as dense, with curves and text that cross from one band to the next. */
function createDensePage() {
  const shapes = Array.from({ length: 10_000 }, (_, index) => {
    const position = `${(index * 37) % 100} ${(index * 0.731).toFixed(3) % 10}`;
    return `q 1 0 0 1 ${position} cm ${index % 2} 0 0.5 rg 0 0 m 0.1 0.2 0.2 0.2 0.3 0 c f Q`;
  });
  const Contents = new PdfStreamSource(
    `${shapes.join("\n")} BT /F 9 Tf 2 2 Td (Harbour map) Tj ET`,
  );
  const Font = { F: { Type: "Font", Subtype: "Type1", BaseFont: "Helvetica" } };
  return { Contents, MediaBox: [0, 0, 100, 10], Resources: { Font } };
}

test("a dense page looks the same in bands as drawn whole", async () => {
  const pdf = await buildPdf({ pages: [createDensePage()] });

  const whole = await wholeRenderer.renderPreview(pdf);
  const banded = await bandRenderer.renderPreview(pdf);

  expect(banded.info).toEqual(whole.info);
  const changedSamples = banded.picture.data.filter(
    (sample, index) => Math.abs(sample - whole.picture.data[index]) > ANTI_ALIASING_TOLERANCE,
  );
  expect(changedSamples.length).toBe(0);
});

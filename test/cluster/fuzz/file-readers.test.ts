import { RenderError } from "@cropmark/render/render-error";
import fc from "fast-check";
import { expect, test } from "vitest";
import { createPng } from "../../support/artwork.ts";
import { buildPdf } from "../../support/render/pdf-files.ts";
import {
  addPngChunk,
  buildPsd,
  buildTiff,
  PSD_MODES,
  readBuiltInProfile,
  TIFF_PHOTOMETRICS,
} from "../../support/render/raster-files.ts";
import { setUpRenderer } from "../../support/render/test-renderer.ts";
import { RUN_COUNT } from "./support/run-count.ts";

const SVG = `<!DOCTYPE svg [<!ENTITY ink "red">]>
  <svg xmlns="http://www.w3.org/2000/svg" width="90mm" height="2mm" viewBox="0 0 90 2">
  <style>svg { --ink: &ink; }</style><text y="1" font-family="Arial" fill="var(--ink, blue)">Proof</text></svg>`;
const NUMBERS = ["0", "-1", "1", "0.5", "90", "1e-30", "1e30", "1e999", "NaN", ""];
/** geotiff refuses a file with a RangeError, which is caught but has the code of a crash. */
const PROCESS_FAILURE_PATTERN = /^(crashed(?!: RangeError)|timeout|out_of_memory)/;
const SAMPLES = [200, 100, 50, 255];

const { renderPreview } = setUpRenderer({ processCount: 1, timeoutMs: 30_000 });

function expectPreviewOrRefusal(fileArbitrary) {
  const property = fc.asyncProperty(fileArbitrary, async (content) => {
    const outcome = await renderPreview(content).then(
      () => "rendered",
      (error) => `${error instanceof RenderError ? error.code : "crashed"}: ${error.message}`,
    );
    expect(outcome).not.toMatch(PROCESS_FAILURE_PATTERN);
  });
  return fc.assert(property, { numRuns: RUN_COUNT, endOnFailure: true });
}

/** Overwrites a few bytes, and sometimes cuts the file short. */
function createDamageArbitrary(file) {
  const offset = fc.noBias(fc.nat(file.length - 1));
  const edit = fc.tuple(
    fc.oneof(offset, fc.nat(40)),
    fc.oneof(fc.nat(255), fc.constantFrom(0, 1, 255)),
  );
  return fc
    .tuple(
      fc.array(edit, { minLength: 1, maxLength: 3 }),
      fc.oneof(offset, { arbitrary: fc.constant(file.length), weight: 4 }),
    )
    .map(([edits, length]) => {
      const bytes = Buffer.from(file);
      for (const [index, value] of edits) bytes[index] = value;
      return bytes.subarray(0, length);
    });
}

test.each([
  [
    "PSD",
    buildPsd({
      samples: SAMPLES,
      layerCount: -1,
      resources: { 1039: await readBuiltInProfile("p3") },
    }),
  ],
  ["PSB", buildPsd({ samples: SAMPLES, mode: PSD_MODES.cmyk, isLargeDocument: true })],
  [
    "TIFF",
    buildTiff(
      { samples: [100], photometric: TIFF_PHOTOMETRICS.gray },
      { samples: [0], isThumbnail: true },
    ),
  ],
  ["tiled TIFF", buildTiff({ samples: SAMPLES, extraSamples: [0], hasTiledPlanes: true })],
  [
    "PNG",
    addPngChunk(await createPng({ width: 16, height: 16 }), { type: "cICP", data: [12, 13, 0, 1] }),
  ],
  ["PDF", await buildPdf({ pages: [{ MediaBox: [0, 0, 90, 2], content: "0 0 9 1 re f" }] })],
  ["SVG", Buffer.from(SVG)],
])("a damaged %s gets a preview or a refusal", (_format, file) =>
  expectPreviewOrRefusal(createDamageArbitrary(file)),
);

test("an SVG with any numbers gets a preview or a refusal", () => {
  const numbersArbitrary = fc.array(fc.constantFrom(...NUMBERS), { minLength: 6, maxLength: 6 });
  return expectPreviewOrRefusal(
    numbersArbitrary.map(
      ([width, height, boxSide, scale, radius, strokeWidth]) =>
        `<svg width="${width}mm" height="${height}" viewBox="0 0 ${boxSide} 1">
          <circle transform="scale(${scale})" r="${radius}" stroke="red" stroke-width="${strokeWidth}"/></svg>`,
    ),
  );
});

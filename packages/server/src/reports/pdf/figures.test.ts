import { memoize } from "es-toolkit";
import { beforeAll, describe, expect, test } from "vitest";
import { drawCircle } from "../../../../../dev/artwork/drawing.ts";
import { encodePng } from "../../../../../dev/artwork/encode-png.ts";
import { createProof } from "../../../../../dev/scenario/proofs.ts";
import { createTeam } from "../../../../../dev/scenario/team.ts";
import { addMark } from "../../../../../test/support/feedback.ts";
import { buildPdf } from "../../../../../test/support/render/pdf-files.ts";
import { decodePicture, RED } from "../../../../../test/support/render/picture.ts";
import { generateReport } from "../../../../../test/support/reports.ts";
import { setUpTestServer } from "../../../../../test/support/test-server.ts";

const GREEN = [0, 255, 0];

const server = await setUpTestServer();
const team = await createTeam(server);

/** Makes the report of `file`, with a red pin at `positions[n]` on page n + 1. */
async function createPinnedReport(file, positions) {
  const { project, version } = await createProof(team, { file });
  for (const [index, geometry] of positions.entries())
    await addMark(team.owner, version.id, { page: index + 1, geometry, color: "#ff0000" });
  const { spans, filePath } = await generateReport(team, project.id);

  const renderPage = memoize(async (pageNumber) => {
    const { preview, info } = await server.services.renderer.renderPreview({
      filePath,
      pageNumber,
    });
    return { info, picture: await decodePicture(preview) };
  });
  return { spans, renderPage };
}

/** The positions, in points, at which the figure of comment `number` is near `color`. */
async function findFigurePixels(report, { number, color }) {
  const heading = report.spans.find((span) => span.text.startsWith(`Comment ${number}`));
  const { info, picture } = await report.renderPage(heading.pageNumber);
  const positions = { x: [], y: [] };
  for (let y = -12; y < 90; y += 0.4) {
    for (let x = 48; x < 198; x += 0.4) {
      const actual = picture.getColor(x / info.width, heading.baseline + y / info.height);
      if (color.some((value, channel) => Math.abs(actual[channel] - value) > 24)) continue;
      positions.x.push(x);
      positions.y.push(y);
    }
  }
  return positions;
}

/** The distance, in points, from the red pin's tip to the centre of the green detail. */
async function measurePinError(report, number) {
  const detail = await findFigurePixels(report, { number, color: GREEN });
  const pin = await findFigurePixels(report, { number, color: RED });
  return Math.hypot(
    Math.min(...pin.x) - (Math.min(...detail.x) + Math.max(...detail.x)) / 2,
    Math.max(...pin.y) - (Math.min(...detail.y) + Math.max(...detail.y)) / 2,
  );
}

describe("a white logo on transparency", () => {
  let report;

  beforeAll(async () => {
    const shapes = [drawCircle([50, 50, 45], "#ffffff"), drawCircle([70, 30, 1.5], "#00ff00")];
    const content = await encodePng({ width: 100, height: 100, background: "transparent", shapes });
    report = await createPinnedReport({ name: "logo.png", content }, [{ x: 0.7, y: 0.3 }]);
  });

  test("has the pin's tip on the detail that it marks", async () => {
    expect(await measurePinError(report, 1)).toBeLessThan(1);
  });

  test("stands on a dark backdrop", async () => {
    const backdrop = await findFigurePixels(report, { number: 1, color: [92, 92, 92] });
    expect(backdrop.x.length).toBeGreaterThan(2_000);
  });
});

describe("a PDF page", () => {
  // Both show 200 × 100 pt, with a green square 140 pt from the left and 20 pt from the top.
  const pagesByBox = {
    "no CropBox": { MediaBox: [0, 0, 200, 100], content: "0 1 0 rg 138 78 4 4 re f" },
    "an offset CropBox": {
      MediaBox: [0, 0, 300, 200],
      CropBox: [40, 30, 240, 130],
      content: "0 1 0 rg 178 108 4 4 re f",
    },
  };
  const cases = Object.keys(pagesByBox).flatMap((box) => [
    [box, 0, { x: 0.7, y: 0.2 }],
    [box, 90, { x: 0.8, y: 0.7 }],
    [box, 180, { x: 0.3, y: 0.8 }],
    [box, 270, { x: 0.2, y: 0.3 }],
  ]);
  let report;

  beforeAll(async () => {
    const pages = cases.map(([box, Rotate]) => ({ Rotate, ...pagesByBox[box] }));
    const positions = cases.map(([, , position]) => position);
    report = await createPinnedReport(
      { name: "box.pdf", content: await buildPdf({ pages }) },
      positions,
    );
  });

  test.each(cases.map(([box, rotation], index) => [box, rotation, index + 1]))(
    "with %s and a rotation of %i° has the pin's tip on the detail that it marks",
    async (_box, _rotation, number) => {
      expect(await measurePinError(report, number)).toBeLessThan(1);
    },
  );
});

import { beforeAll, expect, test } from "vitest";
import { drawCircle } from "../../../../../dev/artwork/drawing.ts";
import { encodePng } from "../../../../../dev/artwork/encode-png.ts";
import { createProof } from "../../../../../dev/scenario/proofs.ts";
import { createTeam } from "../../../../../dev/scenario/team.ts";
import { addComment, addMark } from "../../../../../test/support/feedback.ts";
import { decodePicture } from "../../../../../test/support/render/picture.ts";
import { generateReport } from "../../../../../test/support/reports.ts";
import { setUpTestServer } from "../../../../../test/support/test-server.ts";

const FILE_NAME = "中文 ü #1 50%.png";
const SCRIPT_SAMPLES = [
  "Zażółć gęślą",
  "Καλημέρα",
  "Привет",
  "山田さんの確認",
  "안녕하세요",
  "שלום",
  "مرحبا",
  "👍",
];
const LONG_COMMENT = `${"lorem ".repeat(700)}${"x".repeat(796)} end`;

const server = await setUpTestServer();
let report;

beforeAll(async () => {
  const team = await createTeam(server);
  const shapes = [drawCircle([50, 50, 45], "#ffffff"), drawCircle([70, 30, 1.5], "#00ff00")];
  const whiteLogo = await encodePng({ width: 100, height: 100, background: "transparent", shapes });
  const { project, version } = await createProof(team, {
    file: { name: FILE_NAME, content: whiteLogo },
  });
  const { id: annotationId } = await addMark(team.owner, version.id, {
    geometry: { x: 0.7, y: 0.3 },
    color: "#ff0000",
    body: SCRIPT_SAMPLES.join("\n"),
  });
  for (const body of [LONG_COMMENT, "Cuneiform 𒀀"]) {
    await addComment(team.owner, project.id, { annotationId, body });
  }
  report = await generateReport(team, project.id);
});

/** The positions, in points, at which the mark's figure is near `color`. */
async function findFigurePixels(color) {
  const { pageNumber, baseline } = report.spans.find((span) => span.text.startsWith("Comment 1"));
  const input = { filePath: report.filePath, pageNumber };
  const { preview, info } = await server.services.renderer.runTask({
    name: "renderPreview",
    input,
  });
  const picture = await decodePicture(preview);
  const positions = { x: [], y: [] };
  for (let y = -12; y < 90; y += 0.4) {
    for (let x = 48; x < 198; x += 0.4) {
      const actual = picture.getColor(x / info.width, baseline + y / info.height);
      if (color.some((value, channel) => Math.abs(actual[channel] - value) > 24)) continue;
      positions.x.push(x);
      positions.y.push(y);
    }
  }
  return positions;
}

test.each(SCRIPT_SAMPLES)("%s is selectable text", (sample) => {
  expect(report.text).toContain(sample);
});

test("a file keeps its name", () => {
  expect(report.text).toContain(FILE_NAME);
});

test("a character that no font has is written as its code point", () => {
  expect(report.text).toContain("Cuneiform [U+12000]");
});

test("a 5,000-character comment is complete", () => {
  expect(report.text.match(/lorem/g)).toHaveLength(700);
  expect(report.text.match(/\bx+\b/g).join("")).toHaveLength(796);
});

test("no text crosses the right margin", () => {
  expect(Math.max(...report.spans.map((span) => span.right))).toBeLessThan(0.925);
});

test("a pin's tip touches the detail that it marks", async () => {
  const dot = await findFigurePixels([0, 255, 0]);
  const pin = await findFigurePixels([255, 0, 0]);
  const dotCenter = {
    x: (Math.min(...dot.x) + Math.max(...dot.x)) / 2,
    y: (Math.min(...dot.y) + Math.max(...dot.y)) / 2,
  };
  expect(
    Math.hypot(Math.min(...pin.x) - dotCenter.x, Math.max(...pin.y) - dotCenter.y),
  ).toBeLessThan(1);
});

test("a white logo on transparency stands on a dark backdrop", async () => {
  expect((await findFigurePixels([92, 92, 92])).x.length).toBeGreaterThan(2_000);
});

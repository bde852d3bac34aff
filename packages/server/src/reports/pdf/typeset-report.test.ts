import { beforeAll, expect, test } from "vitest";
import { createProof } from "../../../../../dev/scenario/proofs.ts";
import { createTeam } from "../../../../../dev/scenario/team.ts";
import { createPng } from "../../../../../test/support/artwork.ts";
import { addComment, addMark } from "../../../../../test/support/feedback.ts";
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
  const { project, version } = await createProof(team, {
    file: { name: FILE_NAME, content: await createPng() },
  });
  const { id: annotationId } = await addMark(team.owner, version.id, {
    body: SCRIPT_SAMPLES.join("\n"),
  });
  for (const body of [LONG_COMMENT, "Cuneiform 𒀀"]) {
    await addComment(team.owner, project.id, { annotationId, body });
  }
  report = await generateReport(team, project.id);
});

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

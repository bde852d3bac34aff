import { degrees, PDFDocument, rgb } from "@cantoo/pdf-lib";
import { getComparePath, getViewerPath } from "@cropmark/contract/app-paths";
import { expandBox, getBoundingBox, getBoxCenter } from "@cropmark/contract/geometry/boxes";
import { toFramePoint } from "@cropmark/contract/geometry/frames";
import { expect } from "@playwright/test";
import sharp from "sharp";
import { createProof, uploadVersion } from "../../dev/scenario/proofs.ts";
import { downloadFile } from "../support/browser/controls.ts";
import { test } from "../support/browser/fixtures.ts";
import { readGreyLevel, readGreyLevels } from "../support/browser/pixels.ts";
import { zoomInAt } from "../support/browser/pointer.ts";
import { signIn } from "../support/browser/sign-in.ts";
import {
  drawMark,
  expectWithinOnePixel,
  getPinTip,
  getProofFrame,
  openViewer,
  postComment,
} from "../support/browser/viewer.ts";

/** Where the one dot appears on the page at each quarter turn. */
const DOT_POSITIONS = [
  { x: 0.2, y: 0.1 },
  { x: 0.9, y: 0.2 },
  { x: 0.8, y: 0.9 },
  { x: 0.1, y: 0.8 },
];

async function createRotatedPages() {
  const document = await PDFDocument.create();
  for (const quarterTurns of DOT_POSITIONS.keys()) {
    const sheet = document.addPage([600, 800]);
    sheet.setCropBox(100, 150, 400, 500);
    sheet.setRotation(degrees(90 * quarterTurns));
    sheet.drawCircle({ x: 180, y: 600, size: 2, color: rgb(0, 0, 0) });
  }
  return document.save();
}

test(
  "on rotated and cropped pages, a pin hits the same dot in the Viewer and in Compare",
  { tag: "@desktop" },
  async ({ page, team }) => {
    const file = { name: "Rotated.pdf", content: await createRotatedPages() };
    const { project, version } = await createProof(team, { file });
    await openViewer(page, { account: team.owner, version });

    async function expectPinOnDot(index) {
      const frame = await getProofFrame(page, `Page ${index + 1} of version 1`);
      const tip = await getPinTip(page, String(index + 1));
      expectWithinOnePixel(tip, toFramePoint(DOT_POSITIONS[index], frame));
      await page.keyboard.press("h");
      await expect.poll(() => readGreyLevel(page, tip)).toBeLessThan(40);
      await page.keyboard.press("h");
      await page.keyboard.press("ArrowRight");
    }

    for (const [index, position] of DOT_POSITIONS.entries()) {
      await getProofFrame(page, `Page ${index + 1} of version 1`);
      await drawMark(page, { tool: "Pin", path: [position] });
      await postComment(page, "This dot");
      await expectPinOnDot(index);
    }

    const newer = await uploadVersion(team.owner, {
      projectId: project.id,
      assetId: version.assetId,
      file,
    });
    await page.goto(
      getComparePath(project.id, { olderVersionId: version.id, newerVersionId: newer.id }),
    );
    for (const index of DOT_POSITIONS.keys()) await expectPinOnDot(index);
  },
);

test.describe("on a small phone", { tag: "@phone" }, () => {
  test.use({ viewport: { width: 360, height: 640 } });

  test("4 pt text on a 1 m sheet is sharp when zoomed, and the decision button shows both ways up", async ({
    page,
    team,
  }) => {
    const side = 2835;
    const document = await PDFDocument.create();
    document
      .addPage([side, side])
      .drawText("Terms apply", { x: side / 2 - 10, y: side / 2 - 1, size: 4 });
    const name = "Station poster, one metre square, with a long file name.pdf";
    const { version } = await createProof(team, { file: { name, content: await document.save() } });
    const center = getBoxCenter(await openViewer(page, { account: team.owner, version }));

    for (let pinch = 0; pinch < 4; pinch++) await zoomInAt(page, center);

    // In the preview this text is 3 px high, so only tiles can give it solid strokes.
    async function getSolidInkShare() {
      const levels = await readGreyLevels(page, expandBox(getBoundingBox([center]), 60));
      const ink = levels.filter((level) => level < 235);
      return ink.filter((level) => level < 40).length / ink.length;
    }
    await expect.poll(getSolidInkShare).toBeGreaterThan(0.5);

    const decideButton = page.getByRole("button", { name: "Decide" });
    await expect(decideButton).toBeInViewport({ ratio: 1 });
    await page.setViewportSize({ width: 640, height: 360 });
    await expect(decideButton).toBeInViewport({ ratio: 1 });
  });

  test("a white logo on transparency opens on a dark backdrop, which can be switched", async ({
    page,
    team,
  }) => {
    const logo =
      '<svg width="600" height="600"><circle cx="300" cy="300" r="150" fill="#fff"/></svg>';
    const content = await sharp(Buffer.from(logo)).png().toBuffer();
    const { version } = await createProof(team, { file: { name: "Logo.png", content } });
    const frame = await openViewer(page, { account: team.owner, version });
    const transparentPoint = toFramePoint({ x: 0.1, y: 0.5 }, frame);

    await expect.poll(() => readGreyLevel(page, transparentPoint)).toBeLessThan(40);
    expect(await readGreyLevel(page, getBoxCenter(frame))).toBe(255);

    await page.getByRole("button", { name: "Backdrop" }).tap();
    await page.getByRole("menuitem", { name: "Grey" }).tap();
    await expect.poll(() => readGreyLevel(page, transparentPoint)).toBe(128);
  });

  test("a file that cannot be rendered says why, and offers the original", async ({
    page,
    team,
  }) => {
    const file = { name: "Damaged.pdf", content: Buffer.from("%PDF-1.7\ncut off") };
    const { project, version } = await createProof(team, { file });
    await signIn(page, team.owner);
    await page.goto(getViewerPath(project.id, { versionId: version.id }));

    await expect(page.getByText("Preview unavailable")).toBeVisible();
    await expect(page.getByText(version.renderError)).toBeVisible();
    const download = await downloadFile(page, "Download original");
    expect(download.suggestedFilename()).toBe("Damaged.pdf");
  });
});

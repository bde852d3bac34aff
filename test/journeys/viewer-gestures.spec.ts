import { getBoundingBox, getBoxCenter } from "@cropmark/contract/geometry/boxes";
import { toFrameBox, toFramePoint, toPagePoint } from "@cropmark/contract/geometry/frames";
import { expect } from "@playwright/test";
import { createProof } from "../../dev/scenario/proofs.ts";
import { createPdf } from "../support/artwork.ts";
import { test } from "../support/browser/fixtures.ts";
import { createTouchScreen, dragAlong, tapAt, zoomInAt } from "../support/browser/pointer.ts";
import {
  drawMark,
  expectWithinOnePixel,
  getCommentInput,
  getPinTip,
  getProofFrame,
  openViewer,
  postComment,
} from "../support/browser/viewer.ts";

test.use({ reducedMotion: "no-preference" });

async function openPoster(page, team) {
  const content = await createPdf({ pageCount: 2, width: 595, height: 842 });
  const { version } = await createProof(team, { file: { name: "Poster.pdf", content } });
  return openViewer(page, { account: team.owner, version });
}

function toPath(...coordinates) {
  return coordinates.map(([x, y]) => ({ x, y }));
}

const PIN = { tool: "Pin", color: "Red", path: toPath([0.52, 0.43]) };
// Each outline has its own colour, because the canvas merges the paths of one colour.
const OUTLINES = [
  {
    tool: "Rectangle",
    color: "Yellow",
    stroke: "#facc15",
    path: toPath([0.4, 0.44], [0.47, 0.48]),
  },
  { tool: "Circle", color: "Green", stroke: "#15803d", path: toPath([0.6, 0.5], [0.53, 0.46]) },
  { tool: "Arrow", color: "Blue", stroke: "#2563eb", path: toPath([0.4, 0.5], [0.47, 0.55]) },
  {
    tool: "Freehand",
    color: "Black",
    stroke: "#18181b",
    path: toPath([0.5, 0.55], [0.55, 0.51], [0.6, 0.56]),
  },
];

async function expectMarksInPlace(page) {
  const frame = await getProofFrame(page);
  expectWithinOnePixel(await getPinTip(page, "1"), toFramePoint(PIN.path[0], frame));
  for (const { stroke, path } of OUTLINES) {
    const { left, top, right, bottom } = await page
      .getByTestId("mark-outlines")
      .locator(`path[stroke="${stroke}"]`)
      .evaluate((element) => element.getBoundingClientRect().toJSON());
    const { x, y, width, height } = toFrameBox(getBoundingBox(path), frame);
    expectWithinOnePixel({ x: left, y: top }, { x, y });
    expectWithinOnePixel({ x: right, y: bottom }, { x: x + width, y: y + height });
  }
}

test("all five shapes, drawn while zoomed, stay within 1 px through resize, rotation and another pixel ratio", async ({
  page,
  team,
  openBrowser,
}) => {
  const frame = await openPoster(page, team);
  await zoomInAt(page, getBoxCenter(frame));
  for (const mark of [PIN, ...OUTLINES]) {
    await page.getByRole("button", { name: "Colour" }).click();
    await page.getByRole("button", { name: mark.color, exact: true }).click();
    await drawMark(page, mark);
    await postComment(page, "Please check");
  }
  await expectMarksInPlace(page);

  for (const [width, height] of [
    [700, 1000],
    [1000, 700],
  ]) {
    await page.setViewportSize({ width, height });
    await expectMarksInPlace(page);
  }

  const otherDevice = await openBrowser(team.owner, { deviceScaleFactor: 2.625 });
  await otherDevice.goto(page.url());
  await expectMarksInPlace(otherDevice);
});

test.describe("on a tablet", { tag: "@phone" }, () => {
  test.use({ viewport: { width: 820, height: 1180 }, deviceScaleFactor: 1 });

  test("touch alone draws, saves, pans and reopens, and a second finger zooms without a mark", async ({
    page,
    team,
  }) => {
    const fitted = await openPoster(page, team);
    const screen = await createTouchScreen(page);

    await page.getByRole("button", { name: "Freehand" }).tap();
    await screen.pressFingers({ x: 300, y: 500 });
    await screen.moveFingers(toPath([300, 500], [360, 500]));
    await screen.pressFingers({ x: 360, y: 500 }, { x: 440, y: 500 });
    await screen.moveFingers(toPath([360, 500], [300, 500]), toPath([440, 500], [500, 500]));
    await screen.liftFingers();
    const zoomed = await getProofFrame(page);
    const focalPoint = { x: 400, y: 500 };
    expect(zoomed.width).toBeCloseTo(2.5 * fitted.width, 0);
    expectWithinOnePixel(toFramePoint(toPagePoint(focalPoint, fitted), zoomed), focalPoint);
    await expect(getCommentInput(page)).toBeHidden();

    await dragAlong(page, toPath([300, 500], [400, 560]));
    await getCommentInput(page).fill("Smoother curve");
    await page.getByRole("button", { name: "Post" }).tap();
    await expect(getCommentInput(page)).toBeHidden();

    const beforePan = await getProofFrame(page);
    await dragAlong(page, toPath([300, 800], [250, 700]));
    const panned = await getProofFrame(page);
    expectWithinOnePixel(panned, { x: beforePan.x - 50, y: beforePan.y - 100 });

    await tapAt(page, toFramePoint(toPagePoint({ x: 350, y: 530 }, zoomed), panned));
    await expect(page.getByRole("article")).toContainText("Smoother curve");
  });
});

test("a swipe turns the page and a double tap zooms", { tag: "@phone" }, async ({ page, team }) => {
  await openPoster(page, team);
  const screen = await createTouchScreen(page);

  await dragAlong(page, toPath([300, 400], [100, 400]));
  const fitted = await getProofFrame(page, "Page 2 of version 1");

  // Sent without waiting in between, so that a slow machine cannot separate the two taps.
  const center = getBoxCenter(fitted);
  await Promise.all([1, 2].flatMap(() => [screen.pressFingers(center), screen.liftFingers()]));
  const zoomed = await getProofFrame(page);
  expect(zoomed.width).toBeCloseTo(3 * fitted.width, 0);
  await expect(getCommentInput(page)).toBeHidden();
});

test(
  "a trackpad zooms with a pinch and pans with a scroll",
  { tag: "@desktop" },
  async ({ page, team }) => {
    const fitted = await openPoster(page, team);
    const center = getBoxCenter(fitted);
    await page.mouse.move(center.x, center.y);

    await page.keyboard.down("Control");
    for (let step = 0; step < 5; step++) await page.mouse.wheel(0, -20);
    await page.keyboard.up("Control");
    const zoomed = await getProofFrame(page);
    expect(zoomed.width).toBeGreaterThan(2 * fitted.width);

    await page.mouse.wheel(12, 30);
    expectWithinOnePixel(await getProofFrame(page), { x: zoomed.x - 12, y: zoomed.y - 30 });

    await page.keyboard.press("1");
    await expect(page.getByRole("button", { name: "Zoom, 100%" })).toBeVisible();
    expect((await getProofFrame(page)).width).toBeCloseTo(595, 0);
  },
);

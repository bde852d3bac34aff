import { getViewerPath } from "@cropmark/contract/app-paths";
import type { Version } from "@cropmark/contract/files/schemas";
import { toFramePoint } from "@cropmark/contract/geometry/frames";
import type { Box, Point } from "@cropmark/contract/geometry/schemas";
import { expect, type Page } from "@playwright/test";
import type { Account } from "../../../dev/scenario/team.ts";
import { dragAlong, tapAt } from "./pointer.ts";
import { signIn } from "./sign-in.ts";

/** Longer than the delay before the canvas renders a camera that has come to rest. */
const SETTLE_INTERVAL_MS = 150;

type ToolName = "Pin" | "Rectangle" | "Circle" | "Arrow" | "Freehand";

/** Waits until the proof has stopped moving, and returns its box in the window. */
export async function getProofFrame(page: Page, name: string | RegExp = /^Page \d+ of version/) {
  const image = page.getByRole("img", { name });
  await image.waitFor();
  let frame = await image.boundingBox();
  await expect(async () => {
    const previous = frame;
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
    // On a busy machine the interval can pass without an animation frame.
    await page.evaluate(() => new Promise(requestAnimationFrame));
    frame = await image.boundingBox();
    expect(frame).toEqual(previous);
  }).toPass({ intervals: [0] });
  return frame as Box;
}

/** Chooses a tool and draws along `path`, which is in page coordinates. */
export async function drawMark(page: Page, { tool, path }: { tool: ToolName; path: Point[] }) {
  await page.getByRole("button", { name: tool, exact: true }).click();
  const frame = await getProofFrame(page);
  const points = path.map((point) => toFramePoint(point, frame));
  if (tool === "Pin") await tapAt(page, points[0]);
  else await dragAlong(page, points);
}

export function getCommentInput(page: Page) {
  return page.getByRole("textbox", { name: "Comment", exact: true });
}

/** Writes and posts the comment of the mark that has just been drawn. */
export async function postComment(page: Page, text: string) {
  await getCommentInput(page).fill(text);
  await page.getByRole("button", { name: "Post" }).click();
  await expect(getCommentInput(page)).toBeHidden();
}

export async function addPin(page: Page, text: string) {
  await drawMark(page, { tool: "Pin", path: [{ x: 0.5, y: 0.4 }] });
  await postComment(page, text);
}

/** Opens the list of marks if it is collapsed, and returns it. */
export async function openCommentList(page: Page) {
  const toggle = page.getByRole("button", { name: /^Comments, \d+/ });
  if ((await toggle.getAttribute("aria-expanded")) === "false") await toggle.click();
  return page.getByRole("region", { name: "Comments" });
}

/** Locates a mark's number on the proof. */
export function getMarkLabel(page: Page, label: string) {
  return page
    .getByTestId("mark-labels")
    .getByText(label, { exact: true })
    .locator("..")
    .filter({ visible: true });
}

/** Returns the point of a pin, which is the bottom left corner of its label. */
export async function getPinTip(page: Page, label: string) {
  const { x, y, height } = (await getMarkLabel(page, label).boundingBox())!;
  return { x, y: y + height };
}

export function expectWithinOnePixel(actual: Point, expected: Point) {
  expect(Math.abs(actual.x - expected.x), "horizontal error").toBeLessThanOrEqual(1);
  expect(Math.abs(actual.y - expected.y), "vertical error").toBeLessThanOrEqual(1);
}

/** Signs in as `account`, opens `version` and returns the proof's box in the window. */
export async function openViewer(
  page: Page,
  { account, version }: { account: Account; version: Version },
) {
  await signIn(page, account);
  await page.goto(getViewerPath(version.projectId, { versionId: version.id }));
  return getProofFrame(page);
}

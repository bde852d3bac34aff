import { getBoxCenter } from "@cropmark/contract/geometry/boxes";
import { toFramePoint } from "@cropmark/contract/geometry/frames";
import { expect } from "@playwright/test";
import { createProof } from "../../dev/scenario/proofs.ts";
import { inviteReviewer } from "../../dev/scenario/reviewers.ts";
import { addMember } from "../../dev/scenario/team.ts";
import { createPdf } from "../support/artwork.ts";
import { expectAccessible } from "../support/browser/accessibility.ts";
import { test } from "../support/browser/fixtures.ts";
import { tapAt, zoomInAt } from "../support/browser/pointer.ts";
import {
  drawMark,
  expectWithinOnePixel,
  getCommentInput,
  getMarkLabel,
  getPinTip,
  getProofFrame,
  openCommentList,
  openViewer,
  postComment,
} from "../support/browser/viewer.ts";
import { addComment, addMark } from "../support/feedback.ts";

test.use({ reducedMotion: "no-preference" });

async function createBrochure(team) {
  const content = await createPdf({ pageCount: 3, width: 595, height: 842 });
  return createProof(team, { file: { name: "Brochure.pdf", content } });
}

test("a rectangle is listed with its author, and stays over its area after a zoom", async ({
  page,
  team,
}) => {
  const { version } = await createBrochure(team);
  const fitted = await openViewer(page, { account: team.owner, version });
  const corner = { x: 0.6, y: 0.4 };

  await drawMark(page, { tool: "Rectangle", path: [corner, { x: 0.4, y: 0.5 }] });
  await page.getByRole("button", { name: "Post" }).click();
  await expect(page.getByText("Write a comment")).toBeVisible();
  await postComment(page, "Logo too small");

  await zoomInAt(page, getBoxCenter(await getProofFrame(page)));
  const zoomed = await getProofFrame(page);
  const label = await getMarkLabel(page, "1").boundingBox();
  expect(zoomed.width).toBeGreaterThan(2.5 * fitted.width);
  expect(label.height).toBeCloseTo(26);
  expectWithinOnePixel(await getPinTip(page, "1"), toFramePoint(corner, zoomed));

  const row = (await openCommentList(page)).getByRole("button", { name: "Logo too small" });
  await expect(row).toContainText(team.owner.user.displayName);
});

test("a mark chosen in the list comes into view, and its link opens it again", async ({
  page,
  context,
  team,
}) => {
  const { version } = await createBrochure(team);
  for (let index = 1; index <= 30; index++) await addMark(team.owner, version.id);
  const geometry = { x: 0.9, y: 0.95 };
  await addMark(team.owner, version.id, { page: 3, geometry, body: "Old price", teamOnly: true });
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await openViewer(page, { account: team.owner, version });

  const list = await openCommentList(page);
  await page.getByRole("button", { name: "Filter: All" }).click();
  await page.getByRole("menuitem", { name: "Team only" }).click();
  await expect(getMarkLabel(page, "1 +29")).toBeHidden();
  await list.getByRole("button", { name: "Old price" }).click();
  await expect(page.getByRole("button", { name: "Page 3 of 3" })).toBeVisible();
  await expect(getMarkLabel(page, "T1")).toBeInViewport({ ratio: 0.99 });

  await page.getByRole("button", { name: "Copy link" }).click();
  await page.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await expect(page.getByRole("heading", { name: "Comment T1" })).toBeInViewport();
  await expect(getMarkLabel(page, "T1")).toBeInViewport({ ratio: 0.99 });
});

test(
  "five pins on one point can each be opened by touch",
  { tag: "@phone" },
  async ({ page, team }) => {
    const { version } = await createBrochure(team);
    const numbers = [1, 2, 3, 4, 5];
    for (const number of numbers)
      await addMark(team.owner, version.id, { body: `Remark ${number}` });
    const frame = await openViewer(page, { account: team.owner, version });
    await expect(getMarkLabel(page, "1 +4")).toBeVisible();

    await tapAt(page, getBoxCenter(frame));

    for (const number of numbers) {
      await page.getByRole("button", { name: `Comment ${number}` }).tap();
      await expect(page.getByRole("article")).toContainText(`Remark ${number}`);
    }
  },
);

test(
  "a guest's draft stays in view above the keyboard, and survives a rotation and a reload",
  { tag: "@phone" },
  async ({ page, team }) => {
    const { project } = await createBrochure(team);
    await page.goto((await inviteReviewer(team, project.id)).reviewPath);
    await expect(page.getByText("Tap the design to comment")).toBeVisible();
    const point = { x: 0.8, y: 0.8 };

    async function expectDraft() {
      await expect(getCommentInput(page)).toHaveValue("Wrong postcode");
      const frame = await getProofFrame(page);
      await expect(getMarkLabel(page, "+")).toBeInViewport({ ratio: 0.99 });
      expectWithinOnePixel(await getPinTip(page, "+"), toFramePoint(point, frame));
    }

    await tapAt(page, toFramePoint(point, await getProofFrame(page)));
    await expect(getCommentInput(page)).toBeFocused();
    await page.keyboard.type("Wrong postcode");
    // An on-screen keyboard shortens the viewport.
    await page.setViewportSize({ width: 390, height: 420 });
    await expectDraft();

    await page.setViewportSize({ width: 844, height: 390 });
    await expectDraft();

    await page.reload();
    await expectDraft();
  },
);

test(
  "a keyboard alone places a pin and opens each thread",
  { tag: "@desktop" },
  async ({ page, team }) => {
    const { version } = await createBrochure(team);
    await addMark(team.owner, version.id, { page: 2, body: "Darker blue" });
    const center = getBoxCenter(await openViewer(page, { account: team.owner, version }));

    await page.keyboard.press("c");
    await expect(getCommentInput(page)).toBeFocused();
    await page.keyboard.type("Move this up");
    for (const key of ["Shift+Tab", "ArrowRight", "ArrowRight", "ArrowUp", "Tab", "Enter"]) {
      await page.keyboard.press(key);
    }
    await expect(getCommentInput(page)).toBeHidden();
    expectWithinOnePixel(await getPinTip(page, "2"), { x: center.x + 32, y: center.y - 16 });

    for (const text of ["Darker blue", "Move this up"]) {
      await page.keyboard.press("j");
      await expect(page.getByRole("article")).toContainText(text);
    }
    await expectAccessible(page);
    await page.keyboard.press("?");
    await expect(page.getByRole("dialog")).toContainText("Comment at the centre of the view");
  },
);

test("a reply in a long thread becomes read only once it is on screen", async ({ page, team }) => {
  const sam = await addMember(team);
  const { project, version } = await createProof(team);
  const mark = await addMark(sam, version.id);
  for (let number = 1; number <= 25; number++) {
    await addComment(sam, project.id, { annotationId: mark.id, body: `Reply ${number}.` });
  }
  async function listUnreadBodies() {
    const input = { params: { id: project.id }, query: { threadId: mark.id } };
    const replies = await team.owner.api.listAll("listComments", input);
    return replies.filter(({ isUnread }) => isUnread).map(({ body }) => body);
  }
  await openViewer(page, { account: team.owner, version });

  await (await openCommentList(page)).getByRole("button", { name: mark.body }).click();
  await expect.poll(listUnreadBodies).not.toContain("Reply 1.");
  expect(await listUnreadBodies()).toContain("Reply 25.");

  await page.getByText("Reply 25.").scrollIntoViewIfNeeded();
  await expect.poll(listUnreadBodies).not.toContain("Reply 25.");
});

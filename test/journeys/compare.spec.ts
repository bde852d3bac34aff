import { PDFDocument } from "@cantoo/pdf-lib";
import { getComparePath } from "@cropmark/contract/app-paths";
import { getBoxCenter } from "@cropmark/contract/geometry/boxes";
import { toFramePoint } from "@cropmark/contract/geometry/frames";
import { expect } from "@playwright/test";
import { createProof, uploadVersion } from "../../dev/scenario/proofs.ts";
import { createPng } from "../support/artwork.ts";
import { expectAccessible } from "../support/browser/accessibility.ts";
import { test } from "../support/browser/fixtures.ts";
import { readGreyLevel } from "../support/browser/pixels.ts";
import { dragAlong, zoomInAt } from "../support/browser/pointer.ts";
import { signIn } from "../support/browser/sign-in.ts";
import { getMarkLabel, getProofFrame, openViewer } from "../support/browser/viewer.ts";
import { addMark } from "../support/feedback.ts";

/** Sets the lines of each square page at a quarter, a half and three quarters of its height. */
async function createMenu(...pages) {
  const document = await PDFDocument.create();
  for (const lines of pages) {
    document
      .addPage([400, 400])
      .drawText(lines.join("\n"), { x: 60, y: 300, size: 14, lineHeight: 100 });
  }
  return { name: "Menu.pdf", content: await document.save() };
}

function markLine(lineNumber, body) {
  const geometry = { x: 0.1, y: lineNumber / 4 - 0.05, width: 0.5, height: 0.08 };
  return { shape: "rect", geometry, body };
}

async function openCompare(page, team, [olderFile, newerFile]) {
  const { version: older } = await createProof(team, { file: olderFile });
  const { projectId, assetId } = older;
  const newer = await uploadVersion(team.owner, { projectId, assetId, file: newerFile });
  await signIn(page, team.owner);
  await page.goto(
    getComparePath(projectId, { olderVersionId: older.id, newerVersionId: newer.id }),
  );
}

test("a new version becomes current, and Compare checks the older marks against it", async ({
  page,
  team,
}) => {
  const file = await createMenu(["Soup 6.50", "Salad 8.00", "Cake 4.00"]);
  const { version } = await createProof(team, { file });
  await addMark(team.owner, version.id, markLine(1, "The soup costs 7.50"));
  await addMark(team.owner, version.id, markLine(2, "Say which salad"));
  await openViewer(page, { account: team.owner, version });

  await uploadVersion(team.owner, {
    projectId: version.projectId,
    assetId: version.assetId,
    file: await createMenu(["Soup 7.50", "Salad 8.00", "Cake 9.00"]),
  });
  await expect(page.getByText("This is an old version.")).toBeVisible();
  await page.getByRole("button", { name: "Open v2" }).click();
  await expect(page.getByText(/2 open (comments )?on v1/)).toBeVisible();
  await expect(getMarkLabel(page, "1")).toBeHidden();

  await page.getByRole("button", { name: "Compare" }).click();
  await expect(page.getByRole("button", { name: "Older version: v1" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Newer version: v2" })).toBeVisible();
  await expect(getMarkLabel(page, "2")).toBeVisible();
  await expect(page.getByRole("button", { name: "The soup costs" })).toContainText("Area changed");
  await expect(page.getByRole("button", { name: "which salad" })).toContainText("No change found");
  await expect(page.getByRole("button", { name: /^Change \d Page 1 / })).toHaveText([/^Change 2/]);
  await expect(page.getByRole("button", { name: "Removed: 4.00, Added: 9.00" })).toBeAttached();
  await expectAccessible(page);

  await page.getByRole("button", { name: "Resolve", exact: true }).first().click();
  await expect(getMarkLabel(page, "1")).not.toHaveCSS("opacity", "1");
  await page.getByRole("button", { name: "Next change" }).click();
  await expect(page.getByText("Change 1 of 2")).toBeVisible();
});

test("versions of different formats and sizes meet under the slider and zoom together", async ({
  page,
  team,
}) => {
  const content = await createPng({ width: 1600, height: 1600, color: "#000000" });
  await openCompare(page, team, [await createMenu(["Soup"]), { name: "Menu.png", content }]);
  await expect(page.getByText("1 change", { exact: true })).toBeVisible();

  await page.getByRole("radio", { name: "Slider" }).click();
  const frame = await getProofFrame(page, "Page 1 of version 1");
  const probe = toFramePoint({ x: 0.7, y: 0.1 }, frame);
  await expect.poll(() => readGreyLevel(page, probe)).toBe(0);
  const handle = getBoxCenter(await page.getByRole("slider").boundingBox());
  await dragAlong(page, [handle, toFramePoint({ x: 0.9, y: 0.5 }, frame)]);
  await expect.poll(() => readGreyLevel(page, probe)).toBe(255);
  await page.getByRole("button", { name: "Next change" }).click();
  await expect.poll(() => readGreyLevel(page, probe)).toBe(0);

  await page.getByRole("radio", { name: "Side by side" }).click();
  const fitted = await getProofFrame(page, "Page 1 of version 2");
  await zoomInAt(page, getBoxCenter(fitted));
  const older = await getProofFrame(page, "Page 1 of version 1");
  const newer = await getProofFrame(page, "Page 1 of version 2");
  expect(newer.width).toBeGreaterThan(2.5 * fitted.width);
  expect(older.width).toBeCloseTo(newer.width, 0);
});

test(
  "pages can be paired again after one was inserted",
  { tag: "@phone" },
  async ({ page, team }) => {
    const files = [
      await createMenu(["Food"], ["Drinks"]),
      await createMenu(["Food"], ["Offers"], ["Drinks"]),
    ];
    await openCompare(page, team, files);

    await page.getByRole("button", { name: "Go to next page" }).tap();
    await expect(page.getByText("1 change", { exact: true })).toBeVisible();
    await page.getByRole("button", { name: "Pair pages" }).tap();
    await page.getByRole("navigation", { name: "Version 2" }).getByLabel("Page 3").tap();
    await page.getByRole("button", { name: "Compare these pages" }).tap();

    await expect(page.getByText("v2 · Page 3")).toBeVisible();
    await expect(page.getByText("No changes found")).toBeVisible();
    await page.reload();
    await page.getByRole("button", { name: "Go to next page" }).tap();
    await expect(page.getByText("Page only in v2")).toBeVisible();
  },
);

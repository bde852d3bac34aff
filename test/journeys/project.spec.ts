import { getProjectPath } from "@cropmark/contract/app-paths";
import { expect, type Page } from "@playwright/test";
import { createProof, uploadVersion } from "../../dev/scenario/proofs.ts";
import { createPng } from "../support/artwork.ts";
import { expectAccessible } from "../support/browser/accessibility.ts";
import {
  chooseFiles,
  chooseMenuItem,
  clickButton,
  downloadFile,
  fillField,
} from "../support/browser/controls.ts";
import { test } from "../support/browser/fixtures.ts";
import { signIn } from "../support/browser/sign-in.ts";
import { addMark } from "../support/feedback.ts";
import { createDecidedProof } from "../support/projects.ts";

test.beforeEach(({ page, team }) => signIn(page, team.owner));

async function createDataTransfer(page: Page, fileName: string) {
  const file = { name: fileName, bytes: [...(await createPng())] };
  return page.evaluateHandle(({ name, bytes }) => {
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File([new Uint8Array(bytes)], name));
    return dataTransfer;
  }, file);
}

test(
  "a new version becomes current, and the earlier one can be downloaded",
  { tag: "@phone" },
  async ({ page, team }) => {
    const { project } = await createProof(team);
    await page.goto(getProjectPath({ projectId: project.id }));

    await chooseFiles(page, "New version of label.png", [
      { name: "b.png", content: await createPng() },
    ]);
    await expect(page.getByText("v2 · Ready")).toBeVisible();

    await clickButton(page, "History of label.png");
    const download = await downloadFile(page, "Download v1");
    expect(download.suggestedFilename()).toBe("label.png");
  },
);

test(
  "files can be dropped, dropped as a version, pasted and renamed",
  { tag: "@desktop" },
  async ({ page, team }) => {
    const { project } = await createProof(team);
    await page.goto(getProjectPath({ projectId: project.id }));
    const tiles = page.getByRole("listitem");

    await tiles
      .getByText("label.png")
      .dispatchEvent("drop", { dataTransfer: await createDataTransfer(page, "label-2.png") });
    await page
      .getByRole("heading", { name: "1 file" })
      .dispatchEvent("drop", { dataTransfer: await createDataTransfer(page, "dropped.png") });
    await page.evaluate(
      (clipboardData) =>
        document.body.dispatchEvent(new ClipboardEvent("paste", { clipboardData, bubbles: true })),
      await createDataTransfer(page, "image.png"),
    );
    await chooseMenuItem(page, "Actions for image.png", "Rename");
    await fillField(page, "Name", "Screenshot");
    await clickButton(page, "Save");

    await expect(tiles).toHaveText([/label\.pngv2/, /dropped\.pngv1/, /Screenshotv1/]);
  },
);

test(
  "withdrawing the only unapproved file warns that it approves the project",
  { tag: "@desktop" },
  async ({ page, team }) => {
    const { project } = await createDecidedProof(team, "approved");
    const file = { name: "extra.png", content: await createPng() };
    await uploadVersion(team.owner, { projectId: project.id, file });
    await page.goto(getProjectPath({ projectId: project.id }));

    await chooseMenuItem(page, "Actions for extra.png", "Withdraw");
    await clickButton(page, "Withdraw file");
    await clickButton(page, "Withdraw and approve");

    await expect(page.getByRole("button", { name: "Move stage: Approved" })).toBeVisible();
    await expect(page.getByRole("button", { name: /^extra\.png Withdrawn/ })).toBeVisible();
  },
);

test("an activity sentence opens its subject", { tag: "@phone" }, async ({ page, team }) => {
  const { project, version } = await createProof(team);
  const annotation = await addMark(team.owner, version.id);
  await page.goto(getProjectPath({ projectId: project.id, tab: "activity" }));
  await expect(page.getByText("Alex Moreau created the project")).toBeVisible();
  await expectAccessible(page);

  await page
    .getByRole("link", { name: "Alex Moreau added comment 1 on label.png v1 Logo too small" })
    .click();

  await expect(page).toHaveURL(new RegExp(`/versions/${version.id}.*annotation=${annotation.id}`));
});

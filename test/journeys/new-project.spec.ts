import { expect, type Page } from "@playwright/test";
import { createProject } from "../../dev/scenario/proofs.ts";
import { createPng } from "../support/artwork.ts";
import { expectAccessible } from "../support/browser/accessibility.ts";
import { getCard, getColumn, openBoard } from "../support/browser/board.ts";
import { chooseFiles, clickButton, fillField } from "../support/browser/controls.ts";
import { test } from "../support/browser/fixtures.ts";
import { listCardNames } from "../support/projects.ts";

test.beforeEach(async ({ page, team }) => {
  await openBoard(page, team);
  await clickButton(page, "New project");
});

async function fillForm(page: Page, fileNames: string[]) {
  const content = await createPng();
  await fillField(page, "Name", "Spring label");
  await chooseFiles(
    page,
    "Choose files",
    fileNames.map((name) => ({ name, content })),
  );
}

test("a project with one PNG is in Initiated, with v1 ready", async ({ page }) => {
  await fillForm(page, ["label.png"]);
  await expectAccessible(page);

  await clickButton(page, "Create project");

  await expect(page.getByRole("listitem")).toContainText("label.pngv1 · Ready");
  await expectAccessible(page);
  await clickButton(page, "Back");
  await expect(getCard(getColumn(page, "Initiated"), "Spring label")).toBeVisible();
});

test(
  "each problem is shown beside its field, and nothing is lost",
  { tag: "@phone" },
  async ({ page, team }) => {
    await createProject(team, { name: "Poster", orderNumber: "#1001" });

    await clickButton(page, "Create project");
    await expect(page.getByText("Enter a project name")).toBeVisible();
    await expect(page.getByText("Add at least one file")).toBeVisible();

    await fillForm(page, ["label.png"]);
    await fillField(page, "Order number", "#1001");
    await clickButton(page, "Create project");
    await expect(page.getByRole("textbox", { name: "Order number" })).toHaveAccessibleDescription(
      /has this order number/,
    );

    await fillField(page, "Order number", "#1002");
    await clickButton(page, "Create project");
    await expect(page.getByRole("listitem")).toContainText("label.png");
  },
);

test(
  "a retry after a lost response makes no second project",
  { tag: "@desktop" },
  async ({ page, team }) => {
    await fillForm(page, ["label.png"]);
    await page.route(
      "**/api/v1/workspaces/*/projects",
      (route) => route.fetch().then(() => route.abort()),
      { times: 1 },
    );
    await clickButton(page, "Create project");
    await expect(page.getByText("No connection — try again")).toBeVisible();

    await fillField(page, "Name", "Summer label");
    await clickButton(page, "Create project");

    await expect(page.getByRole("heading", { name: "Summer label" })).toBeVisible();
    expect(await listCardNames(team)).toEqual([["Summer label"], [], [], []]);
  },
);

test(
  "one upload is cancelled and another retried, while the rest go on",
  { tag: "@phone" },
  async ({ page }) => {
    await fillForm(page, ["stalled.png", "failed.png", "sent.png"]);
    let uploadCount = 0;
    await page.route("**/api/v1/projects/*/assets", async (route) => {
      uploadCount++;
      if (uploadCount === 2) await route.abort();
      if (uploadCount > 2) await route.continue();
    });
    await clickButton(page, "Create project");
    await expect(page.getByRole("progressbar", { name: "Uploading stalled.png" })).toBeVisible();

    await clickButton(page, "Cancel upload of stalled.png");
    await expect(page.getByText("No connection — try again")).toBeVisible();
    await clickButton(page, "Retry upload of failed.png");

    await expect(page.getByRole("listitem")).toHaveText([/sent\.png/, /failed\.png/]);
  },
);

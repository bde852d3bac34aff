import { getBoardPath } from "@cropmark/contract/app-paths";
import { expect } from "@playwright/test";
import { expectAccessible } from "../support/browser/accessibility.ts";
import { test } from "../support/browser/fixtures.ts";
import { signIn } from "../support/browser/sign-in.ts";

test.use({ reducedMotion: "no-preference" });

test.beforeEach(({ page, team }) => signIn(page, team.owner));

test(
  "going back from another tab returns to the board",
  { tag: "@phone" },
  async ({ page, team }) => {
    await page.goto(getBoardPath(team.workspace.id));
    await page.getByRole("link", { name: "Settings" }).click();
    await page.getByRole("link", { name: "Notifications" }).click();
    await expect(page).toHaveTitle("Notifications · Cropmark");

    await page.goBack();
    await expect(page).toHaveURL(getBoardPath(team.workspace.id));
  },
);

test(
  "a menu opens at its trigger and works by keyboard",
  { tag: "@desktop" },
  async ({ page, team }) => {
    await page.goto(getBoardPath(team.workspace.id));
    const trigger = page.getByRole("button", { name: `Switch workspace: ${team.workspace.name}` });
    await trigger.press("Enter");
    const { y, height } = await trigger.boundingBox();
    await expect
      .poll(async () => Math.abs((await page.getByRole("menu").boundingBox()).y - y - height))
      .toBeLessThan(8);
    await expectAccessible(page);

    await page.keyboard.press("ArrowUp");
    await expect(page.getByRole("menuitem", { name: "All workspaces" })).toBeFocused();
    await page.keyboard.press("Escape");
    await expect(trigger).toBeFocused();
  },
);

test("a sheet keeps the caret while typing, and asks before discarding the text", async ({
  page,
}) => {
  await page.goto("/workspaces");
  await page.getByRole("button", { name: "Create workspace" }).click();
  const input = page.getByRole("textbox", { name: "Workspace name" });
  await input.pressSequentially("Studio");
  await input.press("Home");
  await input.pressSequentially("North ");

  await page.keyboard.press("Escape");
  await page.getByRole("button", { name: "Keep editing" }).click();
  await expect(input).toHaveValue("North Studio");
  await expect(input).toBeFocused();
});

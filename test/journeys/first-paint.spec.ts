import { getReviewPath } from "@cropmark/contract/app-paths";
import { expect } from "@playwright/test";
import { createProof } from "../../dev/scenario/proofs.ts";
import { createShareLink, inviteReviewer } from "../../dev/scenario/reviewers.ts";
import { test } from "../support/browser/fixtures.ts";

const ARTWORK_SELECTOR = "#first-paint img";

test.describe("before any script runs", { tag: "@phone" }, () => {
  test.use({ javaScriptEnabled: false });

  test("a personal link shows its artwork", async ({ page, team }) => {
    const { project } = await createProof(team);
    const { reviewPath } = await inviteReviewer(team, project.id);
    await page.goto(reviewPath);

    await expect(page.locator(ARTWORK_SELECTOR)).toBeVisible();
    await expect(page.locator(ARTWORK_SELECTOR)).toHaveJSProperty("naturalWidth", 600);
  });

  test("a shared link shows its artwork", async ({ page, team }) => {
    const { project } = await createProof(team);
    const { token } = await createShareLink(team, project.id);
    await page.goto(getReviewPath(token));

    await expect(page.locator(ARTWORK_SELECTOR)).toBeVisible();
    await expect(page.locator(ARTWORK_SELECTOR)).toHaveJSProperty("naturalWidth", 600);
  });

  test("a revoked link shows no artwork", async ({ page, team }) => {
    const { project } = await createProof(team);
    const { id, token } = await createShareLink(team, project.id);
    await team.owner.api.call("revokeShareLink", { params: { id } });
    await page.goto(getReviewPath(token));

    await expect(page).toHaveTitle("Cropmark");
    await expect(page.locator(ARTWORK_SELECTOR)).toHaveCount(0);
  });
});

test(
  "the artwork does not cover a link's load error",
  { tag: "@phone" },
  async ({ page, team }) => {
    const { project } = await createProof(team);
    const { token } = await createShareLink(team, project.id);
    await page.route("**/review-links/*", (route) => route.abort());
    await page.goto(getReviewPath(token));

    await expect(page.getByRole("alert")).toContainText("No connection — try again");
    expect(await page.locator(ARTWORK_SELECTOR).isVisible()).toBe(false);
  },
);

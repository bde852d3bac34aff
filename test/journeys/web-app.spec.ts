import { expect } from "@playwright/test";
import { test } from "../support/browser/fixtures.ts";

test(
  "the bundle arrives compressed and is cached for a year",
  { tag: "@desktop" },
  async ({ page }) => {
    const bundleResponse = page.waitForResponse(/\/_expo\/static\/js\//);
    await page.goto("/");

    expect((await bundleResponse).headers()).toMatchObject({
      "content-encoding": "br",
      "cache-control": "public, max-age=31536000, immutable",
    });
    await expect(page.getByRole("button", { name: "Sign in", exact: true })).toBeVisible();
  },
);

import type { Session } from "@cropmark/contract/accounts/schemas";
import type { Page } from "@playwright/test";

/** Stores a session that the API issued where the web app looks for it. */
export async function signIn(page: Page, { token, refreshToken, user }: Session) {
  const storedValue = JSON.stringify({
    state: { session: { token, refreshToken, user } },
    version: 0,
  });
  // The cheapest document on the app's origin.
  await page.goto("/api/v1/health");
  await page.evaluate((value) => localStorage.setItem("cropmark.session", value), storedValue);
}

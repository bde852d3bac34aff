import type { Page } from "@playwright/test";
import { generateEmail } from "../../../dev/scenario/team.ts";

export async function submitGuestEntry(page: Page, email = generateEmail("guest")) {
  await page.getByLabel("Your name").fill("Gail Guest");
  await page.getByLabel("E-mail").fill(email);
  await page.getByRole("button", { name: "Open proof" }).click();
}

import type { Locator, Page } from "@playwright/test";
import type { ProofFile } from "../../../dev/scenario/proofs.ts";

export function clickButton(scope: Page | Locator, name: string) {
  return scope.getByRole("button", { name, exact: true }).click();
}

export async function clickButtons(page: Page, ...names: string[]) {
  for (const name of names) await clickButton(page, name);
}

export function fillField(scope: Page | Locator, name: string, value: string) {
  return scope.getByRole("textbox", { name, exact: true }).fill(value);
}

export async function chooseMenuItem(page: Page, menuName: string, itemName: string) {
  await clickButton(page, menuName);
  await page.getByRole("menuitem", { name: itemName }).click();
}

export async function chooseFiles(page: Page, buttonName: string, files: ProofFile[]) {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    page.getByRole("button", { name: buttonName }).click(),
  ]);
  await chooser.setFiles(
    files.map(({ name, content }) => ({
      name,
      mimeType: "application/octet-stream",
      buffer: Buffer.from(content),
    })),
  );
}

export async function downloadFile(page: Page, buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    clickButton(page, buttonName),
  ]);
  return download;
}

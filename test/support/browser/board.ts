import { getBoardPath } from "@cropmark/contract/app-paths";
import { getBoxCenter } from "@cropmark/contract/geometry/boxes";
import { expect, type Locator, type Page } from "@playwright/test";
import type { ProofFile } from "../../../dev/scenario/proofs.ts";
import type { Team } from "../../../dev/scenario/team.ts";
import { clickButton } from "./forms.ts";
import { signIn } from "./sign-in.ts";

export async function openBoard(page: Page, { owner, workspace }: Team) {
  await signIn(page, owner);
  await page.goto(getBoardPath(workspace.id));
}

export function getColumn(page: Page, stageName: string) {
  return page.getByRole("region", { name: stageName, exact: true });
}

export function getCard(scope: Page | Locator, projectName: string) {
  return scope.getByRole("button", { name: new RegExp(`^${projectName} `) });
}

export async function getCenter(locator: Locator) {
  await expect(locator).toBeVisible();
  return getBoxCenter((await locator.boundingBox())!);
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

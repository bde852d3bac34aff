import { getBoardPath } from "@cropmark/contract/app-paths";
import { getBoxCenter } from "@cropmark/contract/geometry/boxes";
import { expect, type Locator, type Page } from "@playwright/test";
import type { Team } from "../../../dev/scenario/team.ts";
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

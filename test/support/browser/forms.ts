import type { Locator, Page } from "@playwright/test";

export function clickButton(scope: Page | Locator, name: string) {
  return scope.getByRole("button", { name, exact: true }).click();
}

export function fillField(scope: Page | Locator, name: string, value: string) {
  return scope.getByRole("textbox", { name, exact: true }).fill(value);
}

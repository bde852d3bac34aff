import { expect, type Page } from "@playwright/test";
import { extractCode, extractLink, waitForMail } from "../../dev/scenario/mail.ts";
import { createProof } from "../../dev/scenario/proofs.ts";
import { createTeam, generateEmail, signUp } from "../../dev/scenario/team.ts";
import { expectAccessible } from "../support/browser/accessibility.ts";
import { clickButton, fillField } from "../support/browser/controls.ts";
import { test } from "../support/browser/fixtures.ts";
import { signIn } from "../support/browser/sign-in.ts";

const PASSWORD = "correct horse battery";

async function requestCode(page: Page, server, email: string) {
  const fromIndex = server.sentMail.length;
  await expect(page.getByRole("button", { name: "Send code" })).toBeVisible();
  await fillField(page, "E-mail", email);
  await clickButton(page, "Send code");
  return waitForMail(server, { to: email, fromIndex });
}

async function submitPassword(page: Page, email: string, password: string) {
  await fillField(page, "E-mail", email);
  await fillField(page, "Password", password);
  await clickButton(page, "Sign in");
}

test("a new account creates a workspace with the four default stages", async ({ page, server }) => {
  await page.goto("/");
  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible();
  await expectAccessible(page);
  await clickButton(page, "Create account");
  await fillField(page, "Code", extractCode(await requestCode(page, server, generateEmail())));
  await fillField(page, "Your name", "Noor Haddad");
  await fillField(page, "New password", PASSWORD);
  await clickButton(page, "Create account");

  await clickButton(page, "Create workspace");
  const dialog = page.getByRole("dialog");
  await fillField(dialog, "Workspace name", "N");
  await clickButton(dialog, "Create workspace");
  await expect(dialog.getByText("Use at least 2 characters")).toBeVisible();
  await fillField(dialog, "Workspace name", "Noor Studio");
  await clickButton(dialog, "Create workspace");

  await expect(page.getByText("No projects yet — create your first one.")).toBeVisible();
  for (const name of ["Initiated", "Under Review", "Client Feedback", "Approved"]) {
    await expect(page.getByRole("heading", { name })).toBeAttached();
  }
});

test(
  "signing in explains each failure, then opens the target",
  { tag: "@phone" },
  async ({ page, context, server }) => {
    const { owner, workspace } = await createTeam(server, { password: PASSWORD });
    const targetPath = `/workspaces/${workspace.id}/settings/members?from=mail`;
    await page.goto(targetPath);

    await submitPassword(page, owner.user.email, "wrong password");
    await expect(page.getByRole("alert")).toHaveText("Wrong e-mail or password");
    await context.setOffline(true);
    await submitPassword(page, owner.user.email, PASSWORD);
    await expect(page.getByRole("alert")).toHaveText("No connection — try again");
    await context.setOffline(false);
    await clickButton(page, "Sign in");

    await expect(page).toHaveURL(targetPath);
  },
);

test(
  "a magic link still works after a mail scanner has opened it",
  { tag: "@phone" },
  async ({ page, context, request, server, openBrowser }) => {
    await page.goto("/sign-in");
    await clickButton(page, "Use a magic link instead");
    const link = extractLink(await requestCode(page, server, generateEmail()));

    await expect(await request.head(link)).toBeOK();
    await expect(await request.get(link)).toBeOK();
    const scanner = await openBrowser();
    await scanner.goto(link, { waitUntil: "networkidle" });
    await expect(scanner.getByRole("button", { name: "Sign in" })).toBeVisible();

    const secondTab = await context.newPage();
    await secondTab.goto(link);
    await clickButton(secondTab, "Sign in");
    await fillField(secondTab, "Your name", "Olive Marsh");
    await clickButton(secondTab, "Continue");
    await expect(secondTab).toHaveURL("/workspaces");
    await expect(page).toHaveURL("/workspaces");
  },
);

test(
  "a password reset signs other devices out",
  { tag: "@desktop" },
  async ({ page, server, openBrowser }) => {
    const account = await signUp(server, { password: PASSWORD });
    const otherDevice = await openBrowser(account);
    await page.goto("/sign-in");

    await clickButton(page, "Forgot password?");
    await page.goto(extractLink(await requestCode(page, server, account.user.email)));
    await fillField(page, "New password", "a new password");
    await clickButton(page, "Set password");
    await expect(page).toHaveURL("/workspaces");

    await otherDevice.goto("/");
    await submitPassword(otherDevice, account.user.email, "a new password");
    await expect(otherDevice).toHaveURL("/workspaces");
  },
);

test(
  "two tabs renew an expired token, and sign out together",
  { tag: "@desktop" },
  async ({ page, context, team }) => {
    await signIn(page, { ...team.owner, token: "cms_expired" });
    const tabs = [page, await context.newPage()];

    await Promise.all(tabs.map((tab) => tab.goto("/workspaces")));
    for (const tab of tabs)
      await expect(tab.getByRole("button", { name: team.workspace.name })).toBeVisible();

    await clickButton(page, "Account");
    await page.getByRole("menuitem", { name: "Sign out" }).click();
    for (const tab of tabs)
      await expect(tab.getByRole("heading", { name: "Sign in" })).toBeVisible();
    await expect
      .poll(() => team.owner.api.call("getProfile", {}).catch((error) => error.status))
      .toBe(401);
  },
);

test(
  "signing out leaves no picture in the browser's HTTP cache",
  { tag: "@desktop" },
  async ({ page, team }) => {
    const { version } = await createProof(team);
    await signIn(page, team.owner);
    await page.goto("/workspaces");
    const fetchPictureType = () =>
      page.evaluate(async (url) => (await (await fetch(url)).blob()).type, version.thumbnailUrl);
    expect(await fetchPictureType()).toMatch(/^image/);

    await clickButton(page, "Account");
    await page.getByRole("menuitem", { name: "Sign out" }).click();

    await expect.poll(fetchPictureType).toContain("application/json");
  },
);

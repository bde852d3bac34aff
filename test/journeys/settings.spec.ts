import { expect, type Page } from "@playwright/test";
import { CODE_PATTERN, extractCode, extractLink, waitForMail } from "../../dev/scenario/mail.ts";
import { createProject } from "../../dev/scenario/proofs.ts";
import { addMember, generateEmail } from "../../dev/scenario/team.ts";
import { createPng } from "../support/artwork.ts";
import { expectAccessible } from "../support/browser/accessibility.ts";
import {
  chooseFiles,
  chooseMenuItem,
  clickButton,
  fillField,
} from "../support/browser/controls.ts";
import { test } from "../support/browser/fixtures.ts";
import { signIn } from "../support/browser/sign-in.ts";

async function openSection(page: Page, { owner, workspace }, section: string) {
  await signIn(page, owner);
  await page.goto(`/workspaces/${workspace.id}/settings/${section}`);
}

async function selectRowAction(page: Page, rowName: string, action: string) {
  await chooseMenuItem(page, `Actions for ${rowName}`, action);
  await expect(page.getByRole("menu")).toBeHidden();
}

async function listStageNames({ owner, workspace }) {
  const stages = await owner.api.listAll("listStages", { params: { id: workspace.id } });
  return stages.map(({ name, isFinal }) => (isFinal ? `${name} (final)` : name));
}

test("deleting a stage that holds two projects asks where to move them", async ({ page, team }) => {
  await createProject(team, { name: "Spring label" });
  await createProject(team, { name: "Summer poster" });
  await openSection(page, team, "stages");

  await selectRowAction(page, "Initiated", "Delete");
  await clickButton(page, "Delete stage");
  await page.getByRole("radio", { name: "Client Feedback" }).click();
  await expectAccessible(page);
  await clickButton(page, "Move projects and delete");

  await expect(page.getByText("Initiated")).toHaveCount(0);
  const projects = await team.owner.api.listAll("listProjects", {
    params: { id: team.workspace.id },
  });
  expect(projects.map(({ stageId }) => stageId)).toEqual([team.stages[2].id, team.stages[2].id]);
});

test(
  "a tablet can return from Settings to the board",
  { tag: "@phone" },
  async ({ page, team }) => {
    await page.setViewportSize({ width: 820, height: 1180 });
    await openSection(page, team, "profile");

    await page.getByRole("link", { name: "Board" }).click();

    await expect(page.getByRole("button", { name: "New project" })).toBeVisible();
  },
);

test("a stage is added, moved and marked as final", { tag: "@desktop" }, async ({ page, team }) => {
  await openSection(page, team, "stages");

  await clickButton(page, "Add stage");
  await fillField(page, "Stage name", "At the printer");
  await page.keyboard.press("Enter");
  await selectRowAction(page, "At the printer", "Mark as final");
  await selectRowAction(page, "At the printer", "Move up");

  await expect
    .poll(() => listStageNames(team))
    .toEqual([
      "Initiated",
      "Under Review",
      "Client Feedback",
      "At the printer (final)",
      "Approved",
    ]);
});

test(
  "saving again after a lost reply adds one stage",
  { tag: "@desktop" },
  async ({ page, team }) => {
    await openSection(page, team, "stages");
    await clickButton(page, "Add stage");
    await fillField(page, "Stage name", "Legal");
    await page.route("**/api/**/stages", (route) => route.fetch().then(() => route.abort()), {
      times: 1,
    });
    const dialog = page.getByRole("dialog");

    await clickButton(dialog, "Add stage");
    await expect(dialog.getByRole("alert")).toHaveText("No connection — try again");
    await clickButton(dialog, "Add stage");

    await expect(dialog).toBeHidden();
    expect((await listStageNames(team)).slice(4)).toEqual(["Legal"]);
  },
);

test("a stage is dragged by its handle", { tag: "@desktop" }, async ({ page, team }) => {
  await openSection(page, team, "stages");
  const source = await page.getByText("Initiated").boundingBox();
  const target = await page.getByText("Client Feedback").boundingBox();
  const handleX = source.x - 20;

  await page.mouse.move(handleX, source.y + source.height / 2);
  await page.mouse.down();
  await page.mouse.move(handleX, target.y + target.height, { steps: 20 });
  await page.mouse.up();

  await expect
    .poll(() => listStageNames(team))
    .toEqual(["Under Review", "Client Feedback", "Initiated", "Approved (final)"]);
});

test(
  "an invited colleague creates an account and joins",
  { tag: "@phone" },
  async ({ page, server, team, openBrowser }) => {
    const email = generateEmail();
    await openSection(page, team, "members");
    await clickButton(page, "Invite");
    await fillField(page, "E-mail", email);
    await clickButton(page, "Send invitation");

    const colleague = await openBrowser();
    await colleague.goto(extractLink(await waitForMail(server, { to: email })));
    await clickButton(colleague, "Create account");
    await fillField(
      colleague,
      "Code",
      extractCode(await waitForMail(server, { to: email, matching: CODE_PATTERN })),
    );
    await fillField(colleague, "Your name", "Noor Haddad");
    await fillField(colleague, "New password", "correct horse battery");
    await clickButton(colleague, "Create account");
    await clickButton(colleague, "Join");

    await expect(colleague).toHaveURL(`/workspaces/${team.workspace.id}`);
    await expect(page.getByText("Noor Haddad")).toBeVisible();
  },
);

test(
  "an owner hands the workspace over and leaves",
  { tag: "@desktop" },
  async ({ page, team, openBrowser }) => {
    const memberPage = await openBrowser(await addMember(team, { displayName: "Sam Okafor" }));
    await memberPage.goto(`/workspaces/${team.workspace.id}/settings/stages`);
    await expect(memberPage.getByText("You don’t have permission to see this")).toBeVisible();
    await openSection(page, team, "members");

    await selectRowAction(page, "Sam Okafor", "Transfer ownership");
    await clickButton(page, "Transfer ownership");
    await expect(memberPage.getByRole("button", { name: "Add stage" })).toBeVisible();
    await page.getByRole("link", { name: "Workspace", exact: true }).click();
    await clickButton(page, "Leave workspace");
    await clickButton(page.getByRole("dialog"), "Leave workspace");

    await expect(page.getByText("Welcome to Cropmark")).toBeVisible();
  },
);

test("a new name and picture are saved", { tag: "@phone" }, async ({ page, team }) => {
  await openSection(page, team, "");
  await clickButton(page, "Profile");

  await page.getByRole("button", { name: "Your name" }).click();
  await fillField(page, "Your name", "Alexandra Moreau");
  await clickButton(page, "Save");
  await chooseFiles(page, "Upload", [{ name: "me.png", content: await createPng() }]);

  await expect(page.getByRole("button", { name: "Remove picture" })).toBeVisible();
  await expectAccessible(page);
  expect(await team.owner.api.call("getProfile", {})).toMatchObject({
    displayName: "Alexandra Moreau",
    avatarUrl: expect.stringContaining("/avatars/"),
  });
});

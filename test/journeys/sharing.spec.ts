import { expect } from "@playwright/test";
import { extractLink, waitForMail } from "../../dev/scenario/mail.ts";
import { createProject, createProof, uploadVersion } from "../../dev/scenario/proofs.ts";
import { createShareLink, inviteReviewer } from "../../dev/scenario/reviewers.ts";
import { generateEmail } from "../../dev/scenario/team.ts";
import { expectAccessible } from "../support/browser/accessibility.ts";
import { clickButton, clickButtons } from "../support/browser/controls.ts";
import { test } from "../support/browser/fixtures.ts";
import { submitGuestEntry } from "../support/browser/guest-entry.ts";
import { signIn } from "../support/browser/sign-in.ts";
import { addPin, getProofFrame, openCommentList } from "../support/browser/viewer.ts";
import { approveVersion, inviteByMail, listReviewers } from "../support/reviews.ts";

test("a guest's pin through a shared link reaches the team under the guest's name", async ({
  page,
  team,
  openBrowser,
}) => {
  const { project, version } = await createProof(team);
  await signIn(page, team.owner);
  await page.goto(`/projects/${project.id}`);
  await clickButton(page, "Share");
  await clickButton(page, "Create link");
  const url = await page.getByText(/\/review\//).innerText();
  await expectAccessible(page);

  const guestPage = await openBrowser();
  await guestPage.goto(url);
  await expect(guestPage.getByRole("heading", { name: project.name })).toBeVisible();
  await expectAccessible(guestPage);
  await submitGuestEntry(guestPage);
  await addPin(guestPage, "Logo too small");

  await page.goto(`/projects/${project.id}/versions/${version.id}`);
  await expect(await openCommentList(page)).toContainText(
    /Gail Guest.*unconfirmed.*Logo too small/,
  );
});

test(
  "a returning guest skips the form and can still edit their comment",
  { tag: "@phone" },
  async ({ page, context, team }) => {
    const { project } = await createProof(team);
    const link = await createShareLink(team, project.id);
    await page.goto(link.url);
    await submitGuestEntry(page);
    await addPin(page, "Logo too small");
    await page.close();

    const laterPage = await context.newPage();
    await laterPage.goto(link.url);
    await (await openCommentList(laterPage)).getByText("Logo too small").click();
    await laterPage.getByRole("button", { name: "Comment actions" }).click();
    await expect(laterPage.getByRole("menuitem", { name: "Edit" })).toBeVisible();
  },
);

test(
  "the Viewer reuses the picture that loaded while the guest typed",
  { tag: "@phone" },
  async ({ page, team }) => {
    const { project } = await createProof(team);
    await page.goto((await createShareLink(team, project.id)).url);
    const source = await page.getByRole("img", { name: "First page" }).getAttribute("src");

    await submitGuestEntry(page);
    await expect(page.getByRole("img", { name: /^Page 1/ })).toHaveAttribute("src", source!);
  },
);

test(
  "a link to one file still opens that file after the form",
  { tag: "@desktop" },
  async ({ page, team }) => {
    const { project } = await createProof(team);
    const second = await uploadVersion(team.owner, { projectId: project.id });
    await page.goto(`${(await createShareLink(team, project.id)).url}?version=${second.id}`);

    await submitGuestEntry(page);
    await expect(page.getByText("File 2 of 2")).toBeVisible();
  },
);

test("a view-only guest can neither mark nor decide", { tag: "@phone" }, async ({ page, team }) => {
  const { project } = await createProof(team);
  await page.goto((await createShareLink(team, project.id, { permission: "view" })).url);
  await submitGuestEntry(page);
  await getProofFrame(page);

  await expect(page.getByRole("button", { name: /^(Pin|Decide)$/ })).toHaveCount(0);
});

test("a view-only guest sees who decided", { tag: "@phone" }, async ({ page, team }) => {
  const { project, version } = await createProof(team);
  await approveVersion(await inviteReviewer(team, project.id, { name: "Rita Vale" }), version);
  await page.goto((await createShareLink(team, project.id, { permission: "view" })).url);
  await submitGuestEntry(page);

  await clickButton(page, "Approved. Show decisions");

  await expect(page.getByRole("dialog")).toContainText("Approved by Rita Vale");
});

test("an expired link says that it is no longer active, and whom to ask", async ({
  page,
  team,
}) => {
  const { project } = await createProof(team);
  await page.goto(
    (await createShareLink(team, project.id, { expiresAt: "2020-01-01T00:00:00Z" })).url,
  );

  await expect(page.getByText("This link is no longer active")).toBeVisible();
  await expect(page.getByText("Ask Alex Moreau at Fieldnote Studio")).toBeVisible();
  await expect(page.locator("img")).toHaveCount(0);
});

test(
  "a link that is revoked in the middle of a review ends it",
  { tag: "@desktop" },
  async ({ page, team, openBrowser }) => {
    const { project } = await createProof(team);
    await page.goto((await createShareLink(team, project.id)).url);
    await submitGuestEntry(page);
    await getProofFrame(page);

    const ownerPage = await openBrowser(team.owner);
    await ownerPage.goto(`/projects/${project.id}`);
    await clickButtons(ownerPage, "Share", "Revoke", "Revoke link");
    await expect(ownerPage.getByText("Revoked", { exact: true })).toBeVisible();

    // Returning to the tab refetches at once, ahead of the socket's periodic access check.
    await page.locator("body").dispatchEvent("visibilitychange");
    await expect(page.getByText("Ask Alex Moreau")).toBeVisible();
    await expect(page.locator("img")).toHaveCount(0);
  },
);

test(
  "a pasted list points out each bad address, and invites once it is corrected",
  { tag: "@phone" },
  async ({ page, team }) => {
    const { project } = await createProof(team);
    const addresses = `"Lee, Ann" <${generateEmail()}>;\n${generateEmail()}`;
    await signIn(page, team.owner);
    await page.goto(`/projects/${project.id}`);
    await page.getByRole("button", { name: "Invite" }).last().click();

    await page.getByLabel("E-mail addresses").fill(`bob@example, ${addresses}, cy.example.com`);
    await clickButton(page, "Send invitation");
    await expect(page.getByRole("dialog")).toContainText(
      /“bob@example” is not.*“cy.example.com” is not/s,
    );

    await page.getByLabel("E-mail addresses").fill(addresses);
    await clickButton(page, "Send invitation");
    await expect(page.getByRole("group", { name: "Lee, Ann" })).toContainText("Invitation sent");
    await expect(page.getByText("0 of 2 approved")).toBeVisible();
  },
);

test(
  "a mail scanner leaves a personal link working and decides nothing",
  { tag: "@phone" },
  async ({ page, server, team, openBrowser }) => {
    const { project } = await createProof(team);
    const email = generateEmail();
    await inviteByMail(team, project.id, email);
    const url = extractLink(await waitForMail(server, { to: email }));

    for (const method of ["HEAD", "GET"]) await fetch(url, { method });
    const scannerPage = await openBrowser();
    await scannerPage.goto(url);
    await getProofFrame(scannerPage);

    await page.goto(url);
    await expect(page.getByRole("button", { name: "Decide" })).toBeVisible();
    expect(await listReviewers(team, project.id)).toMatchObject([{ state: "undecided" }]);
  },
);

test(
  "a link to a project with no file shows the proof once it is uploaded",
  { tag: "@phone" },
  async ({ page, team }) => {
    const project = await createProject(team);
    await page.goto(`/review/${await inviteByMail(team, project.id, generateEmail())}`);
    await expect(page.getByText("Nothing to review yet")).toBeVisible();

    await uploadVersion(team.owner, { projectId: project.id });
    await expect(page.getByRole("img", { name: /^Page 1/ })).toBeVisible();
  },
);

test(
  "an invitation that SMTP refuses shows as failed until it is resent",
  { tag: "@desktop" },
  async ({ page, server, team }) => {
    const project = await createProject(team);
    const email = generateEmail();
    server.mailRefusals.set(email, 550);
    await team.owner.api.call("inviteReviewers", {
      params: { id: project.id },
      body: { emails: [email] },
    });
    await signIn(page, team.owner);
    await page.goto(`/projects/${project.id}`);
    await expect(page.getByText("Invitation failed to send")).toBeVisible();

    server.mailRefusals.delete(email);
    await clickButton(page, "Resend");
    await expect(page.getByText("Invitation sent")).toBeVisible();
    expect(server.sentMail.filter(({ to }) => to === email)).toHaveLength(1);
  },
);

test(
  "a guest moves on to another file when theirs is withdrawn",
  { tag: "@phone" },
  async ({ page, team }) => {
    const { project, version } = await createProof(team);
    const second = await uploadVersion(team.owner, { projectId: project.id });
    await page.goto(`/review/${await inviteByMail(team, project.id, generateEmail())}`);
    await getProofFrame(page);

    await team.owner.api.call("withdrawAsset", { params: { id: version.assetId } });
    await expect(page).toHaveURL(new RegExp(second.id));
    await expect(page.getByRole("img", { name: /^Page 1/ })).toBeVisible();
  },
);

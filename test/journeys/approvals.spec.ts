import { expect } from "@playwright/test";
import { CODE_PATTERN, extractCode, waitForMail } from "../../dev/scenario/mail.ts";
import { createProof, uploadVersion } from "../../dev/scenario/proofs.ts";
import { enterAsGuest, inviteReviewer } from "../../dev/scenario/reviewers.ts";
import { generateEmail } from "../../dev/scenario/team.ts";
import { createPdf } from "../support/artwork.ts";
import { expectAccessible } from "../support/browser/accessibility.ts";
import { chooseMenuItem, clickButton, clickButtons } from "../support/browser/controls.ts";
import { test } from "../support/browser/fixtures.ts";
import { submitGuestEntry } from "../support/browser/guest-entry.ts";
import { signIn } from "../support/browser/sign-in.ts";
import { addPin } from "../support/browser/viewer.ts";
import { approveVersion, getProjectState, inviteByMail } from "../support/reviews.ts";

test(
  "invitation to approval takes three taps and earns a receipt",
  { tag: "@phone" },
  async ({ page, server, team }) => {
    const { project, version } = await createProof(team);
    await uploadVersion(team.owner, { projectId: project.id });
    const email = generateEmail();
    await inviteByMail(team, project.id, email);
    await page.setContent((await waitForMail(server, { to: email })).html!);

    await page.getByRole("link", { name: "Open the proof" }).tap();
    await page.getByRole("button", { name: "Decide" }).tap();
    await page.getByRole("button", { name: "Approve 2 files" }).tap();

    await expect(page.getByText("The project is signed off")).toBeVisible();
    await expectAccessible(page);
    const receipt = await waitForMail(server, { to: email, matching: /^Receipt/ });
    expect(receipt.text).toContain(version.sha256);
  },
);

test("a request for changes shows on the team's chip and in the activity log", async ({
  page,
  team,
  openBrowser,
}) => {
  const { project } = await createProof(team);
  const reviewer = await inviteReviewer(team, project.id, { name: "Rita Vale" });
  const ownerPage = await openBrowser(team.owner);
  await ownerPage.goto(`/projects/${project.id}?tab=activity`);

  await page.goto(reviewer.reviewPath);
  await clickButton(page, "Decide");
  await page.getByLabel("Note").fill("Make the logo larger");
  await expectAccessible(page);
  await clickButton(page, "Request changes");

  await expect(page.getByText("You requested changes", { exact: true })).toBeVisible();
  await expect(ownerPage.getByText(/Rita Vale requested changes/)).toBeVisible();
  await ownerPage.getByRole("tab", { name: "Files" }).click();
  await expect(ownerPage.getByText("Changes requested", { exact: true }).first()).toBeVisible();
});

test("the second approval of version 2 moves the card to the final stage", async ({
  page,
  team,
  openBrowser,
}) => {
  const { project, version } = await createProof(team);
  const first = await inviteReviewer(team, project.id);
  const second = await inviteReviewer(team, project.id);
  await uploadVersion(team.owner, version);
  const ownerPage = await openBrowser(team.owner);
  await ownerPage.goto(`/workspaces/${team.workspace.id}`);
  const approvedCard = ownerPage
    .getByRole("region", { name: "Approved" })
    .getByRole("button", { name: /^Spring label/ });

  await page.goto(first.reviewPath);
  await clickButtons(page, "Decide", "Approve");
  await expect(page.getByText("once the other reviewers agree")).toBeVisible();
  await expect(approvedCard).toHaveCount(0);

  await page.goto(second.reviewPath);
  await clickButtons(page, "Decide", "Approve");
  await expect(approvedCard).toContainText("Approved");
});

test(
  "approving in a stale tab is refused and leads to the new version",
  { tag: "@phone" },
  async ({ page, team }) => {
    const { project, version } = await createProof(team);
    const reviewer = await inviteReviewer(team, project.id);
    // A socket that never reaches the server keeps the tab from hearing of the upload.
    await page.routeWebSocket(/socket\.io/, () => {});
    await page.goto(reviewer.reviewPath);
    await clickButton(page, "Decide");
    await page.getByLabel("Note").fill("Good to print");
    await uploadVersion(team.owner, version);

    await clickButton(page, "Approve");
    await expect(page.getByText("Your decision was not recorded")).toBeVisible();
    await clickButton(page, "Show version 2");
    await expect(page.getByRole("img", { name: "Page 1 of version 2" })).toBeVisible();
    await clickButton(page, "Decide");
    await expect(page.getByLabel("Note")).toHaveValue("Good to print");
    expect(await getProjectState(team, project.id)).toMatchObject({ status: "active" });
  },
);

test(
  "the Decision sheet points out open marks and unseen pages",
  { tag: "@desktop" },
  async ({ page, team }) => {
    const file = { name: "brochure.pdf", content: await createPdf({ pageCount: 3 }) };
    const { project } = await createProof(team, { file });
    await page.goto((await inviteReviewer(team, project.id)).reviewPath);
    await addPin(page, "Wrong date");
    await clickButton(page, "Decide");

    const sheet = page.getByRole("dialog", { name: "Your decision" });
    await expect(sheet).toContainText("1 comment is still open");
    await expect(sheet).toContainText("You haven’t seen 2 of its 3 pages");
  },
);

test(
  "a guest who typed an invited address confirms a code to approve",
  { tag: "@phone" },
  async ({ page, server, team }) => {
    const { project } = await createProof(team);
    const { email } = await inviteReviewer(team, project.id);
    await page.goto((await enterAsGuest(team, project.id)).reviewPath);
    await submitGuestEntry(page, email);
    await clickButtons(page, "Decide", "Approve");

    const mail = await waitForMail(server, { to: email, matching: CODE_PATTERN });
    await page.getByLabel("Code").fill(extractCode(mail));
    await clickButton(page, "Confirm and approve");
    await expect(page.getByText("The project is signed off")).toBeVisible();
  },
);

test(
  "a member's invitation leads to their own account",
  { tag: "@desktop" },
  async ({ page, team }) => {
    const { project } = await createProof(team);
    await signIn(page, team.owner);
    await page.goto(`/review/${await inviteByMail(team, project.id, team.owner.user.email)}`);
    await clickButtons(page, "Decide", "Approve", "Done");

    const decisions = await team.owner.api.listAll("listDecisions", { params: { id: project.id } });
    expect(decisions).toMatchObject([{ confirmation: "account" }]);
  },
);

test(
  "removing the last silent reviewer asks before it approves the project",
  { tag: "@phone" },
  async ({ page, team }) => {
    const { project, version } = await createProof(team);
    await inviteReviewer(team, project.id, { name: "Sid Lent" });
    await approveVersion(await inviteReviewer(team, project.id), version);
    await signIn(page, team.owner);
    await page.goto(`/projects/${project.id}`);

    await chooseMenuItem(page, "Actions for Sid Lent", "Remove reviewer");
    await page.getByLabel("Reason").fill("On leave");
    await clickButtons(page, "Remove reviewer", "Remove and approve");

    await expect(page.getByRole("button", { name: "Move stage: Approved" })).toBeVisible();
  },
);

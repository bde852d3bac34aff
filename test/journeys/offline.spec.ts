import { getBoardPath, getProjectPath, getViewerPath } from "@cropmark/contract/app-paths";
import { expect } from "@playwright/test";
import { createProject, createProof } from "../../dev/scenario/proofs.ts";
import { inviteReviewer } from "../../dev/scenario/reviewers.ts";
import { expectAccessible } from "../support/browser/accessibility.ts";
import { test } from "../support/browser/fixtures.ts";
import { signIn } from "../support/browser/sign-in.ts";
import { addPin, openCommentList } from "../support/browser/viewer.ts";

test.use({ serviceWorkers: "allow" });

function readStoredText(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

function countCachedPreviews(page) {
  return page.evaluate(async () => (await (await caches.open("cropmark-previews")).keys()).length);
}

async function waitUntilCached(page, text) {
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe("activated");
  await expect.poll(() => readStoredText(page)).toContain(text);
}

async function reloadOffline(page) {
  // Without the HTTP cache, only the service worker can answer.
  const session = await page.context().newCDPSession(page);
  await session.send("Network.clearBrowserCache");
  await page.context().setOffline(true);
  await page.reload();
}

async function expectProofLoaded(page) {
  await expect(page.getByRole("img", { name: /^Page 1 of/ })).toHaveJSProperty("naturalWidth", 600);
}

async function openDiscussion(page, team) {
  const project = await createProject(team);
  await signIn(page, team.owner);
  await page.goto(getProjectPath({ projectId: project.id, tab: "discussion" }));
  await expect(page.getByText("No messages yet")).toBeVisible();
  return project;
}

async function sendMessage(page, text) {
  await page.getByRole("textbox", { name: "Message" }).fill(text);
  await page.getByRole("button", { name: "Send", exact: true }).click();
  await expect(page.getByRole("textbox", { name: "Message" })).toHaveValue("");
}

async function listMessages(team, project) {
  const threads = await team.owner.api.listAll("listDiscussionThreads", {
    params: { id: project.id },
  });
  return threads.map((thread) => thread.body).toReversed();
}

function getPendingBadges(page) {
  return page.getByText("Pending", { exact: true });
}

test("offline comments survive a reload and a second tab, and arrive once and in order", async ({
  page,
  context,
  team,
}) => {
  const project = await openDiscussion(page, team);
  await waitUntilCached(page, "listDiscussionThreads");
  await context.setOffline(true);
  await sendMessage(page, "First");
  await sendMessage(page, "Second");
  await expect(getPendingBadges(page)).toHaveCount(2);
  await expectAccessible(page);

  await reloadOffline(page);
  await expect(getPendingBadges(page)).toHaveCount(2);
  const secondTab = await context.newPage();
  await secondTab.goto(page.url());
  await expect(getPendingBadges(secondTab)).toHaveCount(2);

  await context.setOffline(false);
  await expect(getPendingBadges(page)).toHaveCount(0);
  await expect(getPendingBadges(secondTab)).toHaveCount(0);
  await expect(page.getByText("Second", { exact: true })).toHaveCount(1);
  expect(await listMessages(team, project)).toEqual(["First", "Second"]);
});

test(
  "a comment whose response is lost is not duplicated",
  { tag: "@phone" },
  async ({ page, team }) => {
    const project = await openDiscussion(page, team);
    let attemptCount = 0;
    await page.route("**/comments", async (route) => {
      const response = await route.fetch();
      await (++attemptCount === 1 ? route.abort() : route.fulfill({ response }));
    });

    await sendMessage(page, "Logo too small");
    await expect.poll(() => attemptCount).toBe(2);
    await expect(getPendingBadges(page)).toHaveCount(0);
    await expect(page.getByText("Logo too small")).toHaveCount(1);
    expect(await listMessages(team, project)).toEqual(["Logo too small"]);
  },
);

test(
  "the board and an opened proof load after an offline start",
  { tag: "@phone" },
  async ({ page, team }) => {
    const { project, version } = await createProof(team);
    await signIn(page, team.owner);
    await page.goto(getViewerPath(project.id, { versionId: version.id }));
    await addPin(page, "Logo too small");
    await waitUntilCached(page, "authorName");
    await expect.poll(() => countCachedPreviews(page)).toBe(1);
    await page.goto(getBoardPath(team.workspace.id));
    await waitUntilCached(page, "getBoard");

    await reloadOffline(page);
    await page.getByRole("button", { name: /^Spring label/ }).click();
    await page.getByRole("button", { name: /^(Open )?label\.png/ }).click();

    await expectProofLoaded(page);
    await expect(await openCommentList(page)).toContainText("Logo too small");
  },
);

test(
  "a guest marks up offline, and losing access clears the device",
  { tag: "@phone" },
  async ({ page, context, team }) => {
    const { project } = await createProof(team);
    const { reviewPath } = await inviteReviewer(team, project.id);
    await page.goto(reviewPath);
    await waitUntilCached(page, "previewUrl");
    await expect.poll(() => countCachedPreviews(page)).toBe(1);

    await reloadOffline(page);
    await expectProofLoaded(page);
    await addPin(page, "Logo too small");
    await team.owner.api.call("archiveProject", { params: { id: project.id } });
    await context.setOffline(false);

    await expect(page.getByText("1 comment couldn’t be sent.")).toBeVisible();
    await page.getByRole("button", { name: "Show", exact: true }).click();
    await expect(page.getByRole("dialog")).toContainText("Logo too small");
    await expect(page.getByRole("dialog")).toContainText("This link is no longer active");
    await expect.poll(() => countCachedPreviews(page)).toBe(0);
    await expect.poll(() => readStoredText(page)).not.toContain("label.png");
  },
);

test(
  "signing out warns of an unsent comment, then clears the device",
  { tag: "@desktop" },
  async ({ page, context, team }) => {
    await openDiscussion(page, team);
    await waitUntilCached(page, "Spring label");
    await context.setOffline(true);
    await sendMessage(page, "Logo too small");

    await page.getByRole("button", { name: /^Account/ }).click();
    await page.getByRole("menuitem", { name: "Sign out" }).click();
    await expect(page.getByRole("dialog", { name: "1 comment hasn’t been sent" })).toBeVisible();
    await page.getByRole("button", { name: "Discard and sign out" }).click();

    await expect(page).toHaveURL(/sign-in/);
    await expect.poll(() => readStoredText(page)).not.toMatch(/Spring label|Logo too small/);
  },
);

import { getProjectPath } from "@cropmark/contract/app-paths";
import { expect, type Page } from "@playwright/test";
import { createProject } from "../../dev/scenario/proofs.ts";
import { inviteReviewer } from "../../dev/scenario/reviewers.ts";
import { addMember, type Team } from "../../dev/scenario/team.ts";
import { expectAccessible } from "../support/browser/accessibility.ts";
import { test } from "../support/browser/fixtures.ts";
import { signIn } from "../support/browser/sign-in.ts";
import { addComment } from "../support/feedback.ts";

async function openDiscussion(page: Page, team: Team, projectId: string) {
  await signIn(page, team.owner);
  await page.goto(getProjectPath({ projectId, tab: "discussion" }));
  return page.getByRole("textbox", { name: "Message" });
}

function pressSend(page: Page) {
  return page.getByRole("button", { name: "Send", exact: true }).last().click();
}

async function listMentionNames({ owner }: Team, projectId: string) {
  const comments = await owner.api.listAll("listComments", { params: { id: projectId } });
  return comments.map((comment) => comment.mentionNames);
}

test("a mention notifies Sam at once, and the notification opens the thread", async ({
  page,
  team,
  openBrowser,
}) => {
  const project = await createProject(team);
  const samPage = await openBrowser(await addMember(team));
  await samPage.goto("/notifications");
  await expect(samPage.getByText("No notifications yet")).toBeVisible();

  await (await openDiscussion(page, team, project.id)).fill("@Sam check");
  await pressSend(page);
  await expect(samPage.getByRole("link", { name: /^Notifications.*1 unread/ })).toBeVisible();
  await expectAccessible(samPage);
  await samPage.getByRole("link", { name: /Alex Moreau mentioned you/ }).click();

  const thread = samPage.getByRole("region", { name: "Thread" });
  await expect(thread.getByRole("article")).toContainText("@Sam check");
  await thread.getByRole("textbox", { name: "Reply" }).fill("Looks right");
  await pressSend(samPage);
  await expect(page.getByRole("button", { name: "1 reply 1 unread" })).toBeVisible();
});

test(
  "the keyboard picks a mention, breaks a line and sends",
  { tag: "@desktop" },
  async ({ page, team }) => {
    await addMember(team, { displayName: "Sam Lee" });
    await addMember(team, { displayName: "Sam Ortiz" });
    const project = await createProject(team);
    const input = await openDiscussion(page, team, project.id);

    await input.pressSequentially("please");
    await input.press("Home");
    await input.pressSequentially("@sa");
    await expect(page.getByRole("menuitem")).toHaveCount(2);
    for (const key of ["ArrowDown", "Enter", "Shift+Enter"]) await input.press(key);
    await expect(input).toHaveValue("@Sam Ortiz \nplease");
    await input.press("Enter");
    await expect.poll(() => listMentionNames(team, project.id)).toEqual([["Sam Ortiz"]]);
  },
);

test(
  "an ambiguous name and an outside reviewer are asked about before sending",
  { tag: "@phone" },
  async ({ page, team }) => {
    await addMember(team, { displayName: "Sam Lee" });
    await addMember(team, { displayName: "Sam Ortiz" });
    const project = await createProject(team);
    await inviteReviewer(team, project.id, { name: "Dana Fox" });

    await (await openDiscussion(page, team, project.id)).fill("@Sam, @Dana hates it");
    await pressSend(page);
    await expect(page.getByText("Who do you mean by @Sam?")).toBeVisible();
    await page.getByRole("menuitem", { name: "Sam Ortiz" }).click();
    await expect(page.getByText("E-mail this message to Dana Fox?")).toBeVisible();
    await page.getByRole("button", { name: "Send without mention" }).click();
    await expect.poll(() => listMentionNames(team, project.id)).toEqual([["Sam Ortiz"]]);
  },
);

test("a draft survives a reload until it is sent", { tag: "@phone" }, async ({ page, team }) => {
  const input = await openDiscussion(page, team, (await createProject(team)).id);
  await input.fill("Half a thought");
  await page.reload();
  await expect(input).toHaveValue("Half a thought");

  await pressSend(page);
  await expect(input).toBeEmpty();
  await page.reload();
  await expect(page.getByRole("article")).toContainText("Half a thought");
  await expect(input).toBeEmpty();
});

test(
  "a failed edit keeps its text, and changes leave traces",
  { tag: "@desktop" },
  async ({ page, team }) => {
    const project = await createProject(team);
    await addComment(team.owner, project.id, { body: "Print 500" });
    await openDiscussion(page, team, project.id);
    const message = page.getByRole("article");

    await message.getByRole("button", { name: "Comment actions" }).click();
    await page.getByRole("menuitem", { name: "Edit" }).click();
    await message.getByRole("textbox").fill("Print 5,000");
    await page.context().route("**/api/v1/comments/*", (route) => route.abort(), { times: 1 });
    await message.getByRole("button", { name: "Save" }).click();
    await expect(message.getByRole("alert")).toHaveText("No connection — try again");
    await message.getByRole("button", { name: "Save" }).click();
    await expect(message).toContainText(/Edited.*Print 5,000/);

    await message.getByRole("button", { name: "Comment actions" }).click();
    await page.getByRole("menuitem", { name: "Delete" }).click();
    await page.getByRole("button", { name: "Delete comment" }).click();
    await expect(message).toContainText("This comment was deleted");
  },
);

test(
  "a long Discussion opens at its end, and only what is on screen becomes read",
  { tag: "@desktop" },
  async ({ page, team }) => {
    const sam = await addMember(team);
    const project = await createProject(team);
    for (let number = 1; number <= 60; number++)
      await addComment(sam, project.id, { body: `Note ${number}.` });
    async function listUnreadBodies() {
      const comments = await team.owner.api.listAll("listComments", { params: { id: project.id } });
      return comments.filter(({ isUnread }) => isUnread).map(({ body }) => body);
    }

    await openDiscussion(page, team, project.id);
    await expect(page.getByText("Note 60.")).toBeInViewport();
    await expect.poll(listUnreadBodies).not.toContain("Note 60.");
    expect((await listUnreadBodies()).slice(0, 40).at(-1)).toBe("Note 40.");

    await page.getByText("Note 60.").hover();
    await expect(async () => {
      await page.mouse.wheel(0, -1_500);
      await expect(page.getByText("Note 1.")).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [0] });
  },
);

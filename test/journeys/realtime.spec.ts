import { getProjectPath, getViewerPath } from "@cropmark/contract/app-paths";
import { expect, type Page, type WebSocketRoute } from "@playwright/test";
import { createProject, createProof, uploadVersion } from "../../dev/scenario/proofs.ts";
import { inviteReviewer } from "../../dev/scenario/reviewers.ts";
import { addMember } from "../../dev/scenario/team.ts";
import { getCard, getColumn, openBoard } from "../support/browser/board.ts";
import { test } from "../support/browser/fixtures.ts";
import { openCommentList, openViewer } from "../support/browser/viewer.ts";
import { addComment, addMark } from "../support/feedback.ts";
import { updateProject } from "../support/projects.ts";

/** Proxies the page's socket. HTTP keeps working, so only a reconnection can cause a refetch. */
async function interceptSocket(page: Page) {
  const sockets: WebSocketRoute[] = [];
  let isBlocked = false;
  await page.routeWebSocket(/socket\.io/, async (socket) => {
    if (isBlocked) await socket.close();
    else sockets.push(socket, socket.connectToServer());
  });
  return {
    async block() {
      isBlocked = true;
      await Promise.all(sockets.map((socket) => socket.close()));
    },
    unblock() {
      isBlocked = false;
    },
  };
}

test(
  "two browsers see a third person's changes without a reload",
  { tag: "@desktop" },
  async ({ page: board, team, openBrowser }) => {
    const [sam, kim] = [await addMember(team), await addMember(team, { displayName: "Kim Lee" })];
    const { project, version } = await createProof(team);
    const reviewer = await inviteReviewer(team, project.id);
    const params = { id: project.id };
    const detail = await openBrowser(sam);
    await detail.goto(getProjectPath({ projectId: project.id }));
    await openBoard(board, team);
    const card = getCard(board, "Spring label");
    await expect(card).toBeVisible();
    await expect(detail.getByText("v1 · Ready")).toBeVisible();

    await test.step("comment.created and notification.created", async () => {
      const mentions = [team.owner.user.id, sam.user.id];
      await addComment(kim, project.id, { body: "@Alex @Sam please check", mentions });
      await expect(card).toHaveAccessibleName(/1 unread/);
      await expect(detail.getByRole("tab", { name: "Discussion 1" })).toBeVisible();
      await expect(board.getByRole("link", { name: "Notifications, 1 unread" })).toBeVisible();
    });

    await test.step("project.moved", async () => {
      await kim.api.call("updateProject", { params, body: { stageId: team.stages[1].id } });
      await expect(getCard(getColumn(board, "Under Review"), "Spring label")).toBeVisible();
      await expect(detail.getByRole("button", { name: "Move stage: Under Review" })).toBeVisible();
    });

    await test.step("decision.created", async () => {
      const body = { versionId: version.id, kind: "changes_requested" } as const;
      await reviewer.api.call("createDecision", { params, body });
      await expect(card).toContainText("Changes requested");
      await expect(detail.getByRole("listitem").first()).toContainText("Changes requested");
    });

    await test.step("version.created", async () => {
      await uploadVersion(kim, { projectId: project.id, assetId: version.assetId });
      await expect(card).toContainText("Active");
      await expect(detail.getByText("v2 · Ready")).toBeVisible();
    });
  },
);

test(
  "two browsers see a mark made and resolved without a reload",
  { tag: "@phone" },
  async ({ team, openBrowser }) => {
    const sam = await addMember(team);
    const { project, version } = await createProof(team);
    const [viewer, activity] = [await openBrowser(team.owner), await openBrowser(sam)];
    await viewer.goto(getViewerPath(project.id, { versionId: version.id }));
    await activity.goto(getProjectPath({ projectId: project.id, tab: "activity" }));
    const comments = await openCommentList(viewer);
    await expect(activity.getByText("created the project")).toBeVisible();

    const { id } = await addMark(sam, version.id);
    await expect(comments).toContainText("Logo too small");
    await expect(activity.getByText("Sam Okafor added comment 1")).toBeVisible();

    await sam.api.call("updateAnnotation", { params: { id }, body: { resolved: true } });
    await expect(comments.getByRole("button", { name: /Logo too small/ })).toHaveAccessibleName(
      /Resolved/,
    );
    await expect(activity.getByText("Sam Okafor resolved comment 1")).toBeVisible();
  },
);

test(
  "the board catches up after its socket was disconnected",
  { tag: "@phone" },
  async ({ page, team }) => {
    const project = await createProject(team);
    const socket = await interceptSocket(page);
    await openBoard(page, team);
    await expect(getCard(page, "Spring label")).toBeVisible();
    await createProject(team, { name: "Poster" });
    await expect(getCard(page, "Poster")).toBeVisible();

    await socket.block();
    await createProject(team, { name: "Mug" });
    await updateProject(team, project.id, { stageId: team.stages[1].id });
    socket.unblock();

    await expect(getCard(page, "Mug")).toBeVisible();
    await expect(getCard(getColumn(page, "Under Review"), "Spring label")).toBeVisible();
  },
);

test(
  "other people's feedback appears in the Viewer without refetching the list",
  { tag: "@desktop" },
  async ({ page, team }) => {
    const sam = await addMember(team);
    const { project, version } = await createProof(team);
    await openViewer(page, { account: team.owner, version });
    const list = await openCommentList(page);
    await addMark(sam, version.id, { body: "First" });
    await expect(list).toContainText("First");

    const requestedUrls: string[] = [];
    page.on("request", (request) => requestedUrls.push(request.url()));
    const { id } = await addMark(sam, version.id, { body: "Second" });
    await addComment(sam, project.id, { annotationId: id });
    await expect(list).toContainText(/Second.*1 reply/);
    await list.getByText("Second").click();
    await sam.api.call("updateAnnotation", { params: { id }, body: { resolved: true } });
    await expect(page.getByText("Resolved by Sam Okafor")).toBeVisible();
    expect(requestedUrls.filter((url) => url.includes(`${version.id}/annotations`))).toEqual([]);
  },
);

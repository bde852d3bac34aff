import { expect, test } from "vitest";
import { uploadVersion } from "../../../../dev/scenario/proofs.ts";
import { enterAsGuest, inviteReviewer } from "../../../../dev/scenario/reviewers.ts";
import { type Account, addMember } from "../../../../dev/scenario/team.ts";
import { addComment, addMark, createReview, markRead } from "../../../../test/support/feedback.ts";
import { setUpTestServer } from "../../../../test/support/test-server.ts";

const server = await setUpTestServer();

async function listNotifications({ api }: Account) {
  await server.waitForJobs();
  return api.listAll("listNotifications", {});
}

async function countUnread({ api }: Account) {
  await server.waitForJobs();
  return (await api.call("countUnreadNotifications", {})).count;
}

test("a mention notifies that person with the path of the thread", async () => {
  const { owner, sam, project } = await createReview(server);
  const { id } = await addComment(owner, project.id, { body: "@Sam check" });

  expect(await listNotifications(sam)).toMatchObject([
    {
      type: "mention",
      userId: sam.user.id,
      targetId: id,
      read: false,
      actorName: "Alex Moreau",
      projectName: "Spring label",
      body: "@Sam check",
      path: `/projects/${project.id}?tab=discussion&comment=${id}`,
    },
  ]);
});

test("nobody is notified of their own actions", async () => {
  const { owner, project } = await createReview(server);
  await addComment(owner, project.id, { body: "@Alex remember this" });
  expect(await listNotifications(owner)).toEqual([]);
});

test("a reply notifies participants and followers, and no other member", async () => {
  const { team, owner, sam, project, version } = await createReview(server);
  const kim = await addMember(team, { displayName: "Kim Roy" });
  const { id } = await addMark(sam, version.id);
  await addComment(await enterAsGuest(team, project.id), project.id, { annotationId: id });

  expect(await listNotifications(sam)).toMatchObject([
    {
      type: "reply",
      annotationLabel: "1",
      isActorUnconfirmed: true,
      path: `/projects/${project.id}/versions/${version.id}?page=1&annotation=${id}`,
    },
  ]);
  expect(await listNotifications(owner)).toMatchObject([{ type: "comment" }, { type: "comment" }]);
  expect(await listNotifications(kim)).toEqual([]);
});

test("a reply that also mentions a participant notifies once", async () => {
  const { owner, sam, project } = await createReview(server);
  await addComment(owner, project.id, {
    parentId: (await addComment(sam, project.id)).id,
    body: "@Sam yes",
  });
  expect(await listNotifications(sam)).toMatchObject([{ type: "mention" }]);
});

test("an edit notifies only of the mentions that it adds", async () => {
  const { team, owner, sam, project } = await createReview(server);
  const kim = await addMember(team, { displayName: "Kim Roy" });
  const comment = await addComment(owner, project.id, { body: "@Sam check" });
  await markRead(kim, comment);
  await owner.api.call("updateComment", {
    params: { id: comment.id },
    body: { body: "@Sam @Kim check" },
  });

  expect(await listNotifications(sam)).toMatchObject([{ body: "@Sam @Kim check" }]);
  expect(await listNotifications(kim)).toMatchObject([{ type: "mention", read: false }]);
});

test("a new version notifies those who took part in the project", async () => {
  const { owner, sam, project, version } = await createReview(server);
  await addMark(sam, version.id);
  await server.waitForJobs();
  const { id } = await uploadVersion(owner, { projectId: project.id, assetId: version.assetId });
  expect(await listNotifications(sam)).toMatchObject([
    { type: "version", versionNumber: 2, path: `/projects/${project.id}/versions/${id}` },
  ]);
});

test("a decision notifies the project's creator with its note", async () => {
  const { team, owner, project, version } = await createReview(server);
  const dana = await inviteReviewer(team, project.id, { name: "Dana Fox" });
  const body = { versionId: version.id, kind: "changes_requested", note: "Wrong price" } as const;
  await dana.api.call("createDecision", { params: { id: project.id }, body });

  expect(await listNotifications(owner)).toMatchObject([
    {
      type: "decision",
      actorName: "Dana Fox",
      decisionKind: "changes_requested",
      body: "Wrong price",
    },
  ]);
});

test("admins are notified when no member follows the project", async () => {
  const { team, owner, sam } = await createReview(server);
  const params = { id: team.workspace.id };
  const project = await sam.api.call("createProject", { params, body: { name: "Orphan" } });
  const version = await uploadVersion(sam, { projectId: project.id });
  await owner.api.call("removeMember", { params: { ...params, userId: sam.user.id } });
  await addMark(await enterAsGuest(team, project.id), version.id);
  expect(await listNotifications(owner)).toMatchObject([
    { type: "comment", projectName: "Orphan" },
  ]);
});

test("reading a message reads its notification, whichever is stored first", async () => {
  const { owner, sam, project } = await createReview(server);
  await Promise.all(
    Array.from({ length: 20 }, async () => markRead(owner, await addComment(sam, project.id))),
  );
  expect(await listNotifications(owner)).toHaveLength(20);
  expect(await countUnread(owner)).toBe(0);
});

test("notifications are marked as read by id or all at once", async () => {
  const { owner, sam, project } = await createReview(server);
  await Promise.all([1, 2, 3].map(() => addComment(sam, project.id)));
  const ids = [(await listNotifications(owner))[0]!.id];

  await owner.api.call("markNotificationsRead", { body: { ids } });
  expect(await countUnread(owner)).toBe(2);
  await owner.api.call("markNotificationsRead", { body: {} });
  expect(await countUnread(owner)).toBe(0);
});

test("another account cannot mark a notification as read", async () => {
  const { owner, sam, project } = await createReview(server);
  await addComment(sam, project.id);
  await sam.api.call("markNotificationsRead", {
    body: { ids: (await listNotifications(owner)).map(({ id }) => id) },
  });
  expect(await countUnread(owner)).toBe(1);
});

test("deleting a message removes its notification", async () => {
  const { owner, sam, project } = await createReview(server);
  await sam.api.call("deleteComment", { params: { id: (await addComment(sam, project.id)).id } });
  expect([await listNotifications(owner), await countUnread(owner)]).toEqual([[], 0]);
});

test("a removed member keeps no notification from the workspace", async () => {
  const { team, owner, sam, project } = await createReview(server);
  await addComment(owner, project.id, { body: "@Sam check" });
  await server.waitForJobs();
  await owner.api.call("removeMember", { params: { id: team.workspace.id, userId: sam.user.id } });
  expect([await listNotifications(sam), await countUnread(sam)]).toEqual([[], 0]);
});

test("a notification never quotes another project's comment that has its target's id", async () => {
  const [foreign, { owner, sam, version }] = [
    await createReview(server),
    await createReview(server),
  ];
  const { id } = await addComment(foreign.owner, foreign.project.id, { body: "Secret" });
  await server.services.database("writeReceipts").where({ key: id }).delete();
  const body = { page: 1, shape: "pin", geometry: { x: 0, y: 0 }, color: "#ff0000", body: "@Sam" };
  await owner.api.call("createAnnotation", { params: version, body }, { idempotencyKey: id });
  await server.waitForJobs();
  expect(await sam.api.listAll("listNotifications", {})).toMatchObject([{ body: "@Sam" }]);
});

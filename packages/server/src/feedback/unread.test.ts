import { expect, test } from "vitest";
import { type Account, addMember } from "../../../../dev/scenario/team.ts";
import { addComment, addMark, createReview, markRead } from "../../../../test/support/feedback.ts";
import { setUpTestServer } from "../../../../test/support/test-server.ts";

const server = await setUpTestServer();

/** The count on the project's card, which is the only one on its board. */
async function countUnread({ api }: Account, projectId: string) {
  const { stageId, status } = await api.call("getProject", { params: { id: projectId } });
  const [card] = await api.listAll("listCards", { params: { id: stageId }, query: { status } });
  return card.unreadCount;
}

test("annotations, replies and Discussion messages by others count as unread", async () => {
  const { owner, sam, project, version } = await createReview(server);
  await addComment(sam, project.id, { annotationId: (await addMark(sam, version.id)).id });
  await addComment(sam, project.id);

  expect([await countUnread(owner, project.id), await countUnread(sam, project.id)]).toEqual([
    3, 0,
  ]);
  expect(await owner.api.call("getUnreadCounts", { params: { id: project.id } })).toEqual({
    discussionCount: 1,
    versions: [{ versionId: version.id, assetId: version.assetId, count: 2 }],
  });
});

test("reading an annotation leaves its replies unread", async () => {
  const { owner, sam, project, version } = await createReview(server);
  const pin = await addMark(sam, version.id);
  await addComment(sam, project.id, { annotationId: pin.id });
  await markRead(owner, pin);
  expect(await owner.api.call("getAnnotation", { params: { id: pin.id } })).toMatchObject({
    isUnread: false,
    unreadReplyCount: 1,
  });
});

test("a read mark affects only its reader", async () => {
  const { team, owner, sam, project } = await createReview(server);
  const kim = await addMember(team, { displayName: "Kim Roy" });
  await server.waitForJobs();
  await markRead(kim, await addComment(sam, project.id));
  expect([await countUnread(kim, project.id), await countUnread(owner, project.id)]).toEqual([
    0, 1,
  ]);
});

test("a deleted message no longer counts", async () => {
  const { owner, sam, project } = await createReview(server);
  await sam.api.call("deleteComment", { params: { id: (await addComment(sam, project.id)).id } });
  expect(await countUnread(owner, project.id)).toBe(0);
});

test("earlier messages are unread for a new member", async () => {
  const { team, sam, project, version } = await createReview(server);
  await addMark(sam, version.id);
  await addComment(sam, project.id);
  const kim = await addMember(team, { displayName: "Kim Roy" });
  await server.waitForJobs();
  expect(await countUnread(kim, project.id)).toBe(2);
});

test("messages can be read in an archived project", async () => {
  const { owner, sam, project } = await createReview(server);
  const comment = await addComment(sam, project.id);
  await owner.api.call("archiveProject", { params: { id: project.id } });
  await markRead(owner, comment);
  expect(await countUnread(owner, project.id)).toBe(0);
});

import { expect, test } from "vitest";
import { enterAsGuest, inviteReviewer } from "../../../../dev/scenario/reviewers.ts";
import { addComment, addMark, createReview } from "../../../../test/support/feedback.ts";
import { setUpTestServer } from "../../../../test/support/test-server.ts";

const server = await setUpTestServer();

/** One shared thread, one team-only thread and one Discussion message. */
async function createThreads() {
  const review = await createReview(server);
  const { team, owner, project, version } = review;
  const guest = await enterAsGuest(team, project.id);
  const sharedPin = await addMark(owner, version.id);
  const teamPin = await addMark(owner, version.id, { teamOnly: true });
  return {
    ...review,
    guest,
    sharedPin,
    teamPin,
    sharedReply: await addComment(owner, project.id, { annotationId: sharedPin.id }),
    teamReply: await addComment(owner, project.id, { annotationId: teamPin.id }),
    discussionMessage: await addComment(owner, project.id),
  };
}

test("a guest's lists hold only shared threads", async () => {
  const { guest, project, version, sharedPin, sharedReply, teamPin } = await createThreads();
  const params = { id: project.id };
  expect(await guest.api.listAll("listAnnotations", { params: { id: version.id } })).toMatchObject([
    { id: sharedPin.id },
  ]);
  expect(await guest.api.listAll("listComments", { params })).toMatchObject([
    { id: sharedReply.id },
  ]);
  expect(
    await guest.api.listAll("listComments", { params, query: { threadId: teamPin.id } }),
  ).toEqual([]);
});

test("a hidden id in the path answers 404", async () => {
  const { guest, teamPin, teamReply, discussionMessage } = await createThreads();
  await expect(
    guest.api.call("getAnnotation", { params: { id: teamPin.id } }),
  ).rejects.toMatchObject({ status: 404 });
  for (const { id } of [teamReply, discussionMessage]) {
    await expect(guest.api.call("getComment", { params: { id } })).rejects.toMatchObject({
      status: 404,
    });
  }
});

test("a hidden id in the body answers 404", async () => {
  const { guest, project, sharedPin, teamPin, teamReply, discussionMessage } =
    await createThreads();
  const targets = [
    { annotationId: teamPin.id },
    { parentId: teamReply.id },
    { parentId: discussionMessage.id },
    { annotationId: sharedPin.id, parentId: discussionMessage.id },
  ];
  for (const target of targets) {
    await expect(addComment(guest, project.id, target)).rejects.toMatchObject({ status: 404 });
  }
});

test("a guest can neither read nor post in the Discussion", async () => {
  const { guest, project } = await createThreads();
  await expect(
    guest.api.call("listDiscussionThreads", { params: { id: project.id } }),
  ).rejects.toMatchObject({ status: 403 });
  await expect(addComment(guest, project.id)).rejects.toMatchObject({ status: 403 });
});

test("a guest cannot add a team-only annotation", async () => {
  const { guest, version } = await createThreads();
  await expect(addMark(guest, version.id, { teamOnly: true })).rejects.toMatchObject({
    status: 403,
  });
});

test("withdrawing a file hides its threads from guests", async () => {
  const { owner, guest, project, version, sharedPin } = await createThreads();
  await owner.api.call("withdrawAsset", { params: { id: version.assetId } });
  expect(await guest.api.listAll("listComments", { params: { id: project.id } })).toEqual([]);
  await expect(addComment(guest, project.id, { annotationId: sharedPin.id })).rejects.toMatchObject(
    { status: 404 },
  );
});

test("only events of shared threads have guests in their audience", async () => {
  const { owner, project, sharedPin, teamPin, teamReply, discussionMessage } =
    await createThreads();
  for (const { id } of [teamReply, discussionMessage]) {
    await owner.api.call("updateComment", { params: { id }, body: { body: "Edited" } });
    await owner.api.call("deleteComment", { params: { id } });
  }
  await owner.api.call("updateAnnotation", {
    params: { id: teamPin.id },
    body: { body: "Edited", resolved: true },
  });
  await owner.api.call("deleteAnnotation", { params: { id: teamPin.id } });

  const events = await server.services
    .database("activityEvents")
    .where({ projectId: project.id, audience: "everyone" })
    .where("type", "~", "^(annotation|comment)");
  const sharedEvent = { payload: { annotationId: sharedPin.id } };
  expect(events).toMatchObject([sharedEvent, sharedEvent]);
});

test("a view-only guest cannot annotate or reply", async () => {
  const { team, project, version, sharedPin } = await createThreads();
  const viewer = await enterAsGuest(team, project.id, { permission: "view" });
  await expect(addMark(viewer, version.id)).rejects.toMatchObject({ status: 403 });
  await expect(
    addComment(viewer, project.id, { annotationId: sharedPin.id }),
  ).rejects.toMatchObject({ status: 403 });
});

test("a guest resolves only their own annotations", async () => {
  const { guest, version, sharedPin } = await createThreads();
  const body = { resolved: true };
  const { id } = await addMark(guest, version.id);
  expect(await guest.api.call("updateAnnotation", { params: { id }, body })).toMatchObject(body);
  await expect(
    guest.api.call("updateAnnotation", { params: { id: sharedPin.id }, body }),
  ).rejects.toMatchObject({ status: 403 });
});

test("typing a reviewer's name and address inherits neither their label nor their annotations", async () => {
  const { team, project, version } = await createReview(server);
  const dana = await inviteReviewer(team, project.id, { name: "Dana Fox" });
  const guest = await enterAsGuest(team, project.id, { name: "Dana Fox", email: dana.email });
  await addMark(dana, version.id);
  await addMark(guest, version.id);

  expect(await guest.api.listAll("listAnnotations", { params: { id: version.id } })).toMatchObject([
    { authorKind: "guest", isOwn: false },
    { authorKind: "unconfirmed_guest", isOwn: true },
  ]);
});

test("no address reaches a guest through the mention candidates", async () => {
  const { team, guest, project } = await createThreads();
  await inviteReviewer(team, project.id);
  const candidates = await guest.api.listAll("listMentionCandidates", {
    params: { id: project.id },
  });

  expect(candidates).toHaveLength(3);
  expect(JSON.stringify(candidates)).not.toContain("@");
});

test("a reviewer cannot be mentioned in a team-only thread", async () => {
  const { team, owner, project, version } = await createReview(server);
  await inviteReviewer(team, project.id, { name: "Dana Fox" });
  const { mentions } = await addMark(owner, version.id, { body: "@Dana" });

  expect((await addMark(owner, version.id, { body: "@Dana", teamOnly: true })).mentions).toEqual(
    [],
  );
  await expect(addMark(owner, version.id, { mentions, teamOnly: true })).rejects.toMatchObject({
    status: 400,
  });
});

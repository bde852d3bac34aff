import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { createProject } from "../../../../dev/scenario/proofs.ts";
import { inviteReviewer } from "../../../../dev/scenario/reviewers.ts";
import { addMember, createTeam, signUp } from "../../../../dev/scenario/team.ts";
import { addComment, addMark, createReview } from "../../../../test/support/feedback.ts";
import { listEvents } from "../../../../test/support/projects.ts";
import { setUpTestServer } from "../../../../test/support/test-server.ts";

const server = await setUpTestServer();

async function postBody(body: string) {
  const team = await createTeam(server);
  return addComment(team.owner, (await createProject(team)).id, { body });
}

describe("body", () => {
  test.each([
    ["markup", `<img src=x onerror="alert(1)"> '); drop table comments; -- :id ?`],
    ["5,000 letters", "a".repeat(5_000)],
    ["5,000 emoji", "🙂".repeat(5_000)],
  ])("%s is stored trimmed and otherwise unchanged", async (_name, body) => {
    expect((await postBody(` ${body}\n`)).body).toBe(body);
  });

  test.each([
    ["blank text", " \n\t", "Write a comment"],
    ["5,001 letters", "a".repeat(5_001), "Use at most 5,000 characters"],
    ["NUL", "a\0b", "This text contains a character that can’t be saved"],
  ])("%s is refused", async (_name, body, message) => {
    await expect(postBody(body)).rejects.toMatchObject({ status: 400, fields: { body: message } });
  });
});

describe("threads", () => {
  test("the Discussion lists first messages, newest first, with reply counts", async () => {
    const { owner, sam, project, version } = await createReview(server);
    const first = await addComment(owner, project.id, { body: "First" });
    await addComment(owner, project.id, { body: "Second" });
    await addComment(sam, project.id, { parentId: first.id });
    await addComment(sam, project.id, { annotationId: (await addMark(sam, version.id)).id });

    expect(
      await owner.api.listAll("listDiscussionThreads", { params: { id: project.id } }),
    ).toMatchObject([
      { body: "Second", replyCount: 0, unreadReplyCount: 0 },
      { body: "First", replyCount: 1, unreadReplyCount: 1 },
    ]);
  });

  test("a reply to a reply stays in the annotation's thread", async () => {
    const { owner, project, version } = await createReview(server);
    const { id: annotationId } = await addMark(owner, version.id);
    const reply = await addComment(owner, project.id, { annotationId });
    const nestedReply = await addComment(owner, project.id, { parentId: reply.id });

    expect(nestedReply).toMatchObject({ annotationId, parentId: reply.id });
    expect(
      await owner.api.listAll("listComments", {
        params: { id: project.id },
        query: { threadId: annotationId },
      }),
    ).toEqual([reply, nestedReply]);
  });

  test("ids from another project answer 404", async () => {
    const { team, owner, project, version } = await createReview(server);
    const { id: otherProjectId } = await createProject(team);
    const targets = [
      { annotationId: (await addMark(owner, version.id)).id },
      { parentId: (await addComment(owner, project.id)).id },
    ];
    for (const target of targets) {
      await expect(addComment(owner, otherProjectId, target)).rejects.toMatchObject({
        status: 404,
      });
    }
  });

  test("parentId and annotationId must name one thread", async () => {
    const { owner, project, version } = await createReview(server);
    const target = {
      annotationId: (await addMark(owner, version.id)).id,
      parentId: (await addComment(owner, project.id)).id,
    };
    await expect(addComment(owner, project.id, target)).rejects.toMatchObject({ status: 400 });
  });

  test("a resent comment is stored and logged once", async () => {
    const { owner, project } = await createReview(server);
    const params = { id: project.id };
    const options = { idempotencyKey: randomUUID() };
    await Promise.all(
      [1, 2, 3].map(() =>
        owner.api.call("createComment", { params, body: { body: "Once" } }, options),
      ),
    );

    expect(await owner.api.listAll("listComments", { params })).toHaveLength(1);
    expect(
      (await listEvents(owner.api, project.id)).filter(({ type }) => type === "comment.created"),
    ).toHaveLength(1);
  });

  test("an edit and a deletion each leave a trace in the log", async () => {
    const { owner, project } = await createReview(server);
    const params = { id: (await addComment(owner, project.id)).id };
    await owner.api.call("updateComment", { params, body: { body: "Not agreed" } });

    expect(await owner.api.call("deleteComment", { params })).toMatchObject({
      body: "",
      deletedAt: expect.any(String),
    });
    expect((await listEvents(owner.api, project.id)).slice(-2)).toMatchObject([
      { type: "comment.edited", payload: { previousBody: "Agreed", body: "Not agreed" } },
      { type: "comment.deleted", payload: { commentId: params.id } },
    ]);
  });

  test("a deleted comment cannot be edited", async () => {
    const { owner, project } = await createReview(server);
    const params = { id: (await addComment(owner, project.id)).id };
    await owner.api.call("deleteComment", { params });
    await expect(
      owner.api.call("updateComment", { params, body: { body: "Back" } }),
    ).rejects.toMatchObject({ status: 409 });
  });

  test("only the author can edit or delete a comment", async () => {
    const { owner, sam, project } = await createReview(server);
    const params = { id: (await addComment(sam, project.id)).id };
    await expect(
      owner.api.call("updateComment", { params, body: { body: "Mine" } }),
    ).rejects.toMatchObject({ status: 403 });
    await expect(owner.api.call("deleteComment", { params })).rejects.toMatchObject({
      status: 403,
    });
  });
});

describe("mentions", () => {
  test("a typed name resolves without an id", async () => {
    const { owner, sam, project } = await createReview(server);
    expect(await addComment(owner, project.id, { body: "@Sam check" })).toMatchObject({
      mentions: [sam.user.id],
      mentionNames: ["Sam Okafor"],
    });
  });

  test("an ambiguous name mentions only the chosen id", async () => {
    const { team, owner, project } = await createReview(server);
    const mentions = [(await addMember(team, { displayName: "Sam Lee" })).user.id];
    expect((await addComment(owner, project.id, { body: "@Sam" })).mentions).toEqual([]);
    expect((await addComment(owner, project.id, { body: "@Sam", mentions })).mentions).toEqual(
      mentions,
    );
  });

  test("the id of someone outside the project is refused", async () => {
    const { owner, project } = await createReview(server);
    const mentions = [(await signUp(server)).user.id];
    await expect(addComment(owner, project.id, { mentions })).rejects.toMatchObject({
      status: 400,
      fields: { mentions: expect.any(String) },
    });
  });

  test("an invited reviewer is not offered their own name", async () => {
    const { team, project } = await createReview(server);
    const dana = await inviteReviewer(team, project.id, { name: "Dana Fox" });
    await inviteReviewer(team, project.id, { name: "Eli Stone" });
    const candidates = await dana.api.listAll("listMentionCandidates", {
      params: { id: project.id },
    });

    expect(candidates.filter(({ kind }) => kind === "reviewer")).toMatchObject([
      { name: "Eli Stone" },
    ]);
  });

  test("a member who is also a reviewer is one candidate", async () => {
    const { team, owner, sam, project } = await createReview(server);
    const params = { id: project.id };
    await owner.api.call("inviteReviewers", { params, body: { emails: [sam.user.email] } });
    await inviteReviewer(team, project.id, { name: "Dana Fox" });

    expect(await owner.api.listAll("listMentionCandidates", { params })).toMatchObject([
      { name: "Alex Moreau", kind: "member" },
      { name: "Dana Fox", kind: "reviewer" },
      { id: sam.user.id, kind: "member", email: sam.user.email },
    ]);
  });
});

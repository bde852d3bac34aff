import { MAIL_TOPICS } from "@cropmark/contract/notifications/schemas";
import { describe, expect, test } from "vitest";
import { createNodeClient } from "../../../../dev/scenario/client.ts";
import { extractLink } from "../../../../dev/scenario/mail.ts";
import { uploadVersion } from "../../../../dev/scenario/proofs.ts";
import { enterAsGuest, inviteReviewer } from "../../../../dev/scenario/reviewers.ts";
import { addComment, addMark, createReview, markRead } from "../../../../test/support/feedback.ts";
import { requestChanges } from "../../../../test/support/reviews.ts";
import { setUpTestServer } from "../../../../test/support/test-server.ts";

const server = await setUpTestServer();

/** Ends every digest delay, and returns all the digests that `email` has been sent. */
async function collectDigests(email: string) {
  await server.waitForJobs();
  await server.runScheduledJobs();
  return server.sentMail.filter(
    ({ to, text }) => to === email && text.includes("Answer in Cropmark"),
  );
}

describe("members", () => {
  test("thirty comments make one mail", async () => {
    const { owner, sam, version } = await createReview(server);
    for (let index = 0; index < 30; index++) await addMark(sam, version.id);
    expect(await collectDigests(owner.user.email)).toMatchObject([
      { subject: "30 comments in “Spring label”" },
    ]);
  });

  test("a digest waits at least five minutes for more notifications", async () => {
    const { owner, sam, project } = await createReview(server);
    const { createdAt } = await addComment(sam, project.id);
    await server.waitForJobs();
    const job = await server.services
      .database("graphile_worker.jobs")
      .where({ key: `digest:${owner.user.email}` })
      .first();
    expect(Date.parse(job.runAt) - Date.parse(createdAt)).toBeGreaterThan(5 * 60_000);
  });

  test("a mailed notification is left out of the next digest", async () => {
    const { owner, sam, project } = await createReview(server);
    await addComment(owner, project.id, { body: "@Sam first" });
    await collectDigests(sam.user.email);
    await addComment(owner, project.id, { body: "@Sam second" });

    const digests = await collectDigests(sam.user.email);
    expect(digests.map(({ text }) => text.match(/@Sam \w+/g))).toEqual([
      ["@Sam first"],
      ["@Sam second"],
    ]);
  });

  test("a message that was read or deleted is not mailed", async () => {
    const { owner, sam, project } = await createReview(server);
    const [readComment, deletedComment] = [
      await addComment(sam, project.id),
      await addComment(sam, project.id),
    ];
    await server.waitForJobs();
    await markRead(owner, readComment);
    await sam.api.call("deleteComment", { params: { id: deletedComment.id } });
    expect(await collectDigests(owner.user.email)).toEqual([]);
  });

  test("opening a version leaves only its unread messages to be mailed", async () => {
    const { owner, sam, project } = await createReview(server);
    const version = await uploadVersion(sam, { projectId: project.id });
    await requestChanges(sam, version);
    await addMark(sam, version.id);
    await server.waitForJobs();
    await owner.api.call("markVersionRead", { params: { id: version.id } });
    expect(await collectDigests(owner.user.email)).toMatchObject([
      { subject: "Sam Okafor commented in “Spring label”" },
    ]);
  });

  test("a muted topic is not mailed", async () => {
    const { owner, sam, project } = await createReview(server);
    await owner.api.call("setMailPreferences", { body: { mutedTopics: ["comment"] } });
    await addComment(sam, project.id);
    await addComment(sam, project.id, { body: "@Alex check" });
    expect(await collectDigests(owner.user.email)).toMatchObject([
      { subject: "Sam Okafor mentioned you in “Spring label”" },
    ]);
  });

  test("markup in a comment stays text", async () => {
    const { owner, sam, project } = await createReview(server);
    await addComment(sam, project.id, { body: "<b>bold</b>" });
    expect((await collectDigests(owner.user.email))[0]?.html).toContain("&lt;b&gt;bold&lt;/b&gt;");
  });
});

async function createInvitedReview() {
  const review = await createReview(server);
  const dana = await inviteReviewer(review.team, review.project.id, { name: "Dana Fox" });
  const [reviewer] = await review.owner.api.listAll("listReviewers", {
    params: { id: review.project.id },
  });
  return { ...review, dana, reviewerId: reviewer!.id };
}

describe("reviewers without an account", () => {
  test("a reply reaches the reviewer with a link to their annotation", async () => {
    const { owner, dana, project, version } = await createInvitedReview();
    const { id } = await addMark(dana, version.id);
    await addComment(owner, project.id, { annotationId: id, body: "Will do" });

    const digests = await collectDigests(dana.email);
    expect(digests).toMatchObject([
      {
        subject: "Alex Moreau replied in “Spring label”",
        text: expect.stringContaining("> Will do"),
      },
    ]);
    expect(extractLink(digests[0]!)).toBe(
      `${server.url}${dana.reviewPath}?version=${version.id}&page=1&annotation=${id}`,
    );
  });

  test("a reply that the reviewer has read is not mailed", async () => {
    const { owner, dana, project, version } = await createInvitedReview();
    await markRead(
      dana,
      await addComment(owner, project.id, { annotationId: (await addMark(dana, version.id)).id }),
    );
    expect(await collectDigests(dana.email)).toEqual([]);
  });

  test("a typed name in the Discussion or a team-only thread mails nothing", async () => {
    const { owner, dana, project, version } = await createInvitedReview();
    await addComment(owner, project.id, { body: "@Dana is slow" });
    await addMark(owner, version.id, { body: "@Dana is wrong", teamOnly: true });
    expect(await collectDigests(dana.email)).toEqual([]);
  });

  test("a chosen mention in the Discussion mails that message and none of its thread", async () => {
    const { owner, sam, dana, reviewerId, project } = await createInvitedReview();
    const { id: parentId } = await addComment(sam, project.id, { body: "Internal question" });
    await addComment(owner, project.id, {
      parentId,
      body: "@Dana which stock?",
      mentions: [reviewerId],
    });
    await addComment(sam, project.id, { parentId, body: "Internal answer" });

    const digests = await collectDigests(dana.email);
    expect(digests.map(({ text }) => text.match(/^> .*/gm))).toEqual([["> @Dana which stock?"]]);
  });

  test("a removed reviewer is not mailed", async () => {
    const { owner, dana, reviewerId, version } = await createInvitedReview();
    await addMark(owner, version.id, { body: "@Dana check" });
    await server.waitForJobs();
    await owner.api.call("removeReviewer", {
      params: { id: reviewerId },
      body: { reason: "Left" },
    });
    expect(await collectDigests(dana.email)).toEqual([]);
  });

  test("an invited reviewer's digest leaves new versions to the approval steps", async () => {
    const { owner, dana, project, version } = await createInvitedReview();
    await uploadVersion(owner, { projectId: project.id, assetId: version.assetId });
    expect(await collectDigests(dana.email)).toEqual([]);
  });
});

async function replyToGuest({ isOptedIn }: { isOptedIn: boolean }) {
  const { team, owner, project, version } = await createReview(server);
  const guest = await enterAsGuest(team, project.id);
  if (isOptedIn) await guest.api.call("setGuestMailOptIn", { body: { isGiven: true } });
  await addComment(owner, project.id, { annotationId: (await addMark(guest, version.id)).id });
  await uploadVersion(owner, { projectId: project.id, assetId: version.assetId });
  await server.waitForJobs();
  return { owner, project, guest };
}

describe("unconfirmed guests", () => {
  test("get no mail by default", async () => {
    const { guest } = await replyToGuest({ isOptedIn: false });
    expect(await collectDigests(guest.email)).toEqual([]);
  });

  test("get replies and new versions after opting in", async () => {
    const { guest } = await replyToGuest({ isOptedIn: true });
    expect(await collectDigests(guest.email)).toMatchObject([
      { subject: "1 reply and 1 new version in “Spring label”" },
    ]);
  });

  test("get no waiting digest after opting out", async () => {
    const { guest } = await replyToGuest({ isOptedIn: true });
    await guest.api.call("setGuestMailOptIn", { body: { isGiven: false } });
    expect(await collectDigests(guest.email)).toEqual([]);
  });

  test("get no mail once their link is revoked", async () => {
    const { owner, project, guest } = await replyToGuest({ isOptedIn: true });
    const [link] = await owner.api.listAll("listShareLinks", { params: { id: project.id } });
    await owner.api.call("revokeShareLink", { params: { id: link!.id } });
    expect(await collectDigests(guest.email)).toEqual([]);
  });
});

async function receiveDigest() {
  const { owner, sam, project } = await createReview(server);
  await addComment(sam, project.id);
  const [digest] = await collectDigests(owner.user.email);
  return { owner, unsubscribeUrl: digest!.unsubscribeUrl! };
}

describe("unsubscribing", () => {
  test("the one-click POST mutes every topic", async () => {
    const { owner, unsubscribeUrl } = await receiveDigest();
    const body = new URLSearchParams({ "List-Unsubscribe": "One-Click" });
    expect((await fetch(unsubscribeUrl, { method: "POST", body })).status).toBe(200);
    expect((await owner.api.call("getMailPreferences", {})).mutedTopics).toEqual(MAIL_TOPICS);
  });

  test("a scanner's HEAD or GET changes nothing", async () => {
    const { owner, unsubscribeUrl } = await receiveDigest();
    for (const method of ["HEAD", "GET"]) await fetch(unsubscribeUrl, { method });
    expect((await owner.api.call("getMailPreferences", {})).mutedTopics).toEqual([]);
  });

  test("a token that the server did not issue answers 404", async () => {
    const api = createNodeClient(server.url);
    for (const token of ["AAAA", server.services.cipher.encrypt("sam@example.com")]) {
      await expect(
        api.call("getMailPreferencesByToken", { params: { token } }),
      ).rejects.toMatchObject({ status: 404 });
    }
  });
});

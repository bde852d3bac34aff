import { describe, expect, test } from "vitest";
import { createNodeClient } from "../../../../../dev/scenario/client.ts";
import { waitForMail } from "../../../../../dev/scenario/mail.ts";
import { createProof, uploadVersion } from "../../../../../dev/scenario/proofs.ts";
import { createShareLink, inviteReviewer } from "../../../../../dev/scenario/reviewers.ts";
import { createTeam, generateEmail } from "../../../../../dev/scenario/team.ts";
import {
  approveVersion,
  listReviewers,
  requestChanges,
} from "../../../../../test/support/reviews.ts";
import { setUpTestServer } from "../../../../../test/support/test-server.ts";
import { runJobWrite } from "../../writes/run-write.ts";
import { MAX_REMINDER_COUNT } from "./reminder-schedule.ts";
import { queueDueReminders } from "./reminders.ts";

const server = await setUpTestServer();

async function createReview() {
  const team = await createTeam(server);
  const { project, version } = await createProof(team);
  const reviewer = await inviteReviewer(team, project.id);
  return { team, api: team.owner.api, params: { id: project.id }, version, reviewer };
}

async function createReviewWithSecondStep() {
  const review = await createReview();
  const client = { email: generateEmail("client") };
  await review.api.call("inviteReviewers", {
    params: review.params,
    body: { emails: [client.email], step: 2 },
  });
  return { ...review, client };
}

async function countMail({ email }: { email: string }, subjectPattern: RegExp) {
  await server.runScheduledJobs();
  return server.sentMail.filter((mail) => mail.to === email && subjectPattern.test(mail.subject))
    .length;
}

/** Backdates the project's reviewers, then runs the hourly search for due reminders. */
async function advanceDays({ id: projectId }: { id: string }, dayCount: number) {
  const { database } = server.services;
  const silentSince = database.raw("silent_since - make_interval(days => ?)", [dayCount]);
  await database("reviewers").where({ projectId }).update({ silentSince });
  await runJobWrite(server.services, queueDueReminders);
  await server.waitForJobs();
}

describe("notices", () => {
  test("several uploads in a row make one notice", async () => {
    const { team, version, reviewer } = await createReview();
    await uploadVersion(team.owner, version);
    await uploadVersion(team.owner, version);
    expect(await countMail(reviewer, /^New version/)).toBe(1);
  });

  test("reopening asks the reviewers to decide again", async () => {
    const { team, api, params, version, reviewer } = await createReview();
    await approveVersion(reviewer, version);
    await api.call("updateProject", { params, body: { stageId: team.stages[0].id } });
    expect(await countMail(reviewer, /again$/)).toBe(1);
  });

  test("a project that was archived meanwhile sends none", async () => {
    const { team, api, params, version, reviewer } = await createReview();
    await uploadVersion(team.owner, version);
    await api.call("archiveProject", { params });
    expect(await countMail(reviewer, /^New version/)).toBe(0);
  });
});

describe("a later step", () => {
  test("is invited when the earlier step approves, not when it requests changes", async () => {
    const { version, reviewer, client } = await createReviewWithSecondStep();
    await requestChanges(reviewer, version);
    expect(await countMail(client, /^/)).toBe(0);
    await approveVersion(reviewer, version);
    expect(await countMail(client, /^Please review/)).toBe(1);
  });

  test("hears of a new version only when the earlier step has approved it", async () => {
    const { team, version, reviewer, client } = await createReviewWithSecondStep();
    await approveVersion(reviewer, version);
    await server.waitForJobs();
    const newVersion = await uploadVersion(team.owner, version);

    expect(await countMail(client, /^New version/)).toBe(0);
    await approveVersion(reviewer, newVersion);
    expect(await countMail(client, /^New version/)).toBe(1);
  });

  test("is invited when it is moved to the first step", async () => {
    const { team, api, params, client } = await createReviewWithSecondStep();
    const [, { id }] = await listReviewers(team, params.id);
    await api.call("updateReviewer", { params: { id }, body: { step: 1 } });
    expect(await countMail(client, /^Please review/)).toBe(1);
  });

  test("gets no reminders while it waits", async () => {
    const { params, client } = await createReviewWithSecondStep();
    await advanceDays(params, 10);
    expect(await countMail(client, /^/)).toBe(0);
  });
});

describe("reminders", () => {
  test("start after three silent days", async () => {
    const { params, reviewer } = await createReview();
    await advanceDays(params, 2);
    expect(await countMail(reviewer, /^Reminder/)).toBe(0);
    await advanceDays(params, 1);
    expect(await countMail(reviewer, /^Reminder/)).toBe(1);
  });

  test("are capped", async () => {
    const { params, reviewer } = await createReview();
    for (let round = 0; round < MAX_REMINDER_COUNT + 2; round += 1) await advanceDays(params, 3);
    expect(await countMail(reviewer, /^Reminder/)).toBe(MAX_REMINDER_COUNT);
  });

  test("stop on a decision", async () => {
    const { params, version, reviewer } = await createReview();
    await requestChanges(reviewer, version);
    await advanceDays(params, 10);
    expect(await countMail(reviewer, /^Reminder/)).toBe(0);
  });

  test("continue for someone who approved only some of the files", async () => {
    const { team, params, version, reviewer } = await createReview();
    await uploadVersion(team.owner, { projectId: params.id });
    await approveVersion(reviewer, version);
    await advanceDays(params, 3);
    expect(await countMail(reviewer, /^Reminder/)).toBe(1);
  });

  test("resume for a new version, although a request on another file stands", async () => {
    const { team, params, version, reviewer } = await createReview();
    await requestChanges(reviewer, await uploadVersion(team.owner, { projectId: params.id }));
    await advanceDays(params, 3);
    expect(await countMail(reviewer, /^Reminder/)).toBe(0);

    await uploadVersion(team.owner, version);
    await advanceDays(params, 3);
    expect(await countMail(reviewer, /^Reminder/)).toBe(1);
  });

  test("can be turned off for the workspace", async () => {
    const { team, api, params, reviewer } = await createReview();
    await api.call("updateWorkspace", {
      params: { id: team.workspace.id },
      body: { remindersEnabled: false },
    });
    await advanceDays(params, 10);
    expect(await countMail(reviewer, /^Reminder/)).toBe(0);
  });

  test("stop when their recipient unsubscribes", async () => {
    const { params, reviewer } = await createReview();
    await advanceDays(params, 3);
    const reminder = await waitForMail(server, { to: reviewer.email, matching: /^Reminder/ });
    await fetch(reminder.unsubscribeUrl!, { method: "POST" });
    await advanceDays(params, 3);
    expect(await countMail(reviewer, /^Reminder/)).toBe(1);
  });

  test.each([
    { mailOptIn: false, expectedCount: 0 },
    { mailOptIn: true, expectedCount: 1 },
  ])(
    "reach an unconfirmed guest only on request: $mailOptIn",
    async ({ mailOptIn, expectedCount }) => {
      const team = await createTeam(server);
      const { project, version } = await createProof(team);
      const link = await createShareLink(team, project.id);
      const body = { token: link.token, name: "Gail", email: generateEmail(), mailOptIn };
      const { token, guest } = await createNodeClient(server.url).call("enterAsGuest", { body });
      await requestChanges({ api: createNodeClient(server.url, token) }, version);
      await uploadVersion(team.owner, version);

      await advanceDays(project, 4);
      expect(await countMail(guest, /^Reminder/)).toBe(expectedCount);
    },
  );

  test("can be sent by hand", async () => {
    const { team, api, params, reviewer } = await createReview();
    const [{ id }] = await listReviewers(team, params.id);
    await api.call("remindReviewer", { params: { id } });
    expect(await countMail(reviewer, /^Reminder/)).toBe(1);
  });
});

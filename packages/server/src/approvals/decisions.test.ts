import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { waitForMail } from "../../../../dev/scenario/mail.ts";
import { createProof, uploadVersion } from "../../../../dev/scenario/proofs.ts";
import { enterAsGuest, inviteReviewer } from "../../../../dev/scenario/reviewers.ts";
import { createTeam } from "../../../../dev/scenario/team.ts";
import { createPng } from "../../../../test/support/artwork.ts";
import { addMark } from "../../../../test/support/feedback.ts";
import { listEvents } from "../../../../test/support/projects.ts";
import {
  approveVersion,
  getProjectState,
  requestChanges,
} from "../../../../test/support/reviews.ts";
import { setUpTestServer } from "../../../../test/support/test-server.ts";

const server = await setUpTestServer();
const team = await createTeam(server);
const { api } = team.owner;

async function createReview() {
  const { project, version } = await createProof(team);
  const reviewer = await inviteReviewer(team, project.id, { name: "Rita Vale" });
  return { project, version, reviewer, params: { id: project.id } };
}

test("a decision records who made it and how their address was proven", async () => {
  const { version, reviewer, params } = await createReview();
  await approveVersion(reviewer, version);
  await reviewer.api.call("renameGuest", { body: { name: "Someone Else" } });

  expect(await api.listAll("listDecisions", { params })).toMatchObject([
    {
      reviewerName: "Rita Vale",
      reviewerEmail: reviewer.email,
      confirmation: "personal_link",
      outdated: false,
    },
  ]);
});

test("a change request sets the status and is logged", async () => {
  const { project, version, reviewer } = await createReview();
  await requestChanges(reviewer, version);

  expect(await getProjectState(team, project.id)).toEqual({
    status: "changes_requested",
    stage: "Initiated",
  });
  const events = await listEvents(api, project.id);
  expect(events.find(({ type }) => type === "decision.created")).toMatchObject({
    actor: "Rita Vale",
    payload: { kind: "changes_requested", sha256: version.sha256 },
  });
});

test("a changed decision stays on the record", async () => {
  const { version, reviewer, params } = await createReview();
  await approveVersion(reviewer, version);
  await requestChanges(reviewer, version);

  expect(await api.listAll("listDecisions", { params })).toMatchObject([
    { kind: "approved", outdatedReason: "changed" },
    { kind: "changes_requested", outdatedReason: null },
  ]);
});

test("a repeated request records one decision", async () => {
  const { version, reviewer, params } = await createReview();
  const idempotencyKey = randomUUID();
  const input = { params, body: { versionId: version.id, kind: "approved" } } as const;
  await Promise.all(
    [1, 2, 3].map(() => reviewer.api.call("createDecision", input, { idempotencyKey })),
  );

  expect(await api.listAll("listDecisions", { params })).toMatchObject([{ id: idempotencyKey }]);
});

test("the database refuses to change a decision", async () => {
  const update = server.services.database("decisions").update({ kind: "approved" });
  await expect(update).rejects.toThrow("append-only");
});

describe("a decision is refused", () => {
  test("on a replaced version", async () => {
    const { version, reviewer } = await createReview();
    await uploadVersion(team.owner, version);
    await expect(approveVersion(reviewer, version)).rejects.toMatchObject({
      status: 409,
      code: "version_outdated",
    });
  });

  test("on a version that is still rendering", async () => {
    const { version, reviewer } = await createReview();
    await server.waitForJobs();
    await server.services
      .database("versions")
      .where({ id: version.id })
      .update({ renderState: "pending" });
    await expect(approveVersion(reviewer, version)).rejects.toMatchObject({
      status: 409,
      code: "version_not_ready",
    });
  });

  test("on a withdrawn file", async () => {
    const { version, reviewer } = await createReview();
    await api.call("withdrawAsset", { params: { id: version.assetId } });
    await expect(approveVersion(reviewer, version)).rejects.toMatchObject({ status: 404 });
    await expect(approveVersion(team.owner, version)).rejects.toMatchObject({ status: 409 });
  });

  test("on another project's version", async () => {
    const { project, reviewer } = await createReview();
    const other = await createProof(team);
    const decision = approveVersion(reviewer, { ...other.version, projectId: project.id });
    await expect(decision).rejects.toMatchObject({ status: 404 });
  });

  test("from a view-only guest", async () => {
    const { project, version } = await createProof(team);
    const guest = await enterAsGuest(team, project.id, { permission: "view" });
    await expect(approveVersion(guest, version)).rejects.toMatchObject({ code: "forbidden" });
  });

  test("on every file of a batch when one was replaced", async () => {
    const { project, version, reviewer, params } = await createReview();
    const second = await uploadVersion(team.owner, { projectId: project.id });
    await uploadVersion(team.owner, second);

    const body = { versionIds: [version.id, second.id], kind: "approved" as const };
    await expect(reviewer.api.call("createDecisionBatch", { params, body })).rejects.toMatchObject({
      status: 409,
    });
    expect(await api.listAll("listDecisions", { params })).toEqual([]);
  });
});

describe("receipts", () => {
  test("one receipt names each file of a batch with its version and SHA-256", async () => {
    const { project, version, reviewer, params } = await createReview();
    const file = { name: "中文 ü #1 50%.png", content: await createPng({ width: 8, height: 8 }) };
    const second = await uploadVersion(team.owner, { projectId: project.id, file });
    const body = { versionIds: [version.id, second.id], kind: "approved" as const };
    await reviewer.api.call("createDecisionBatch", { params, body });

    const { text } = await waitForMail(server, { to: reviewer.email, matching: /^Receipt/ });
    for (const { fileName, sha256 } of [version, second]) {
      expect(text).toContain(`File: ${fileName}\nVersion: v1\nSHA-256: ${sha256}`);
    }
    expect(text).toMatch(/Recorded: .* UTC/);
  });

  test("an unconfirmed address gets none", async () => {
    const { project, version } = await createProof(team);
    const guest = await enterAsGuest(team, project.id);
    await approveVersion(guest, version);
    await server.waitForJobs();
    expect(server.sentMail.filter(({ to }) => to === guest.email)).toEqual([]);
  });
});

describe("a guest", () => {
  test("sees others' decisions by name, without their address", async () => {
    const { project, version, reviewer, params } = await createReview();
    await approveVersion(reviewer, version);
    const guest = await enterAsGuest(team, project.id);

    const decisions = await guest.api.listAll("listDecisions", { params });
    const summary = await guest.api.call("getDecisionSummary", { params });
    expect(decisions).toMatchObject([{ reviewerName: "Rita Vale" }]);
    expect(JSON.stringify([decisions, summary])).not.toContain(reviewer.email);
  });

  test("sees no decision on a withdrawn file", async () => {
    const { version, reviewer, params } = await createReview();
    await approveVersion(reviewer, version);
    await api.call("withdrawAsset", { params: { id: version.assetId } });
    expect(await reviewer.api.listAll("listDecisions", { params })).toEqual([]);
  });

  test("is told of open marks, but not of team-only ones", async () => {
    const { version, reviewer, params } = await createReview();
    for (const teamOnly of [false, true]) await addMark({ api }, version.id, { teamOnly });
    const { openMarkCounts } = await reviewer.api.call("getDecisionSummary", { params });
    expect(openMarkCounts).toEqual([{ versionId: version.id, count: 1 }]);
  });
});

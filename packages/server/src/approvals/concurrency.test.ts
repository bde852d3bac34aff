import type { ActivityEvent } from "@cropmark/contract/activity/schemas";
import { ApiError } from "@cropmark/contract/http/errors";
import fc from "fast-check";
import { expect, test } from "vitest";
import { createProof, uploadVersion } from "../../../../dev/scenario/proofs.ts";
import { enterAsGuest, inviteReviewer } from "../../../../dev/scenario/reviewers.ts";
import { addMember, createTeam } from "../../../../dev/scenario/team.ts";
import { createPng } from "../../../../test/support/artwork.ts";
import { getProjectState, listReviewers } from "../../../../test/support/reviews.ts";
import { setUpTestServer } from "../../../../test/support/test-server.ts";

const EXPECTED_REFUSAL_STATUSES = new Set([403, 404, 409, 410]);

const server = await setUpTestServer();
const team = await createTeam(server);
const { api } = team.owner;
const member = await addMember(team);
const file = { name: "dot.png", content: await createPng({ width: 8, height: 8 }) };

const actionArbitrary = fc.record({
  type: fc.oneof(
    { weight: 3, arbitrary: fc.constant("approve") },
    {
      weight: 2,
      arbitrary: fc.constantFrom(
        "requestChanges",
        "addFile",
        "addVersion",
        "withdraw",
        "invite",
        "remove",
        "move",
      ),
    },
  ),
  index: fc.nat(11),
});

async function createReview() {
  const { project } = await createProof(team, { file });
  const people = [
    await inviteReviewer(team, project.id),
    await enterAsGuest(team, project.id),
    { api: member.api, email: member.user.email },
  ];
  return { projectId: project.id, people };
}

function bindAction(targets, action) {
  return (index: number) => targets.length > 0 && action(targets[index % targets.length]);
}

/** The actions see the state from before their batch, as stale clients would. */
async function loadActions({ projectId, people }) {
  const params = { id: projectId };
  const assets = (await api.listAll("listAssets", { params })).filter(
    (asset) => !asset.withdrawnAt,
  );
  const reviewers = await listReviewers(team, projectId);
  const versionIds = assets.map((asset) => asset.currentVersionId);
  const query = { allowApproval: "true" };

  function bindDecision(kind: string) {
    return bindAction(assets.length > 0 ? people : [], (person) =>
      person.api.call("createDecisionBatch", { params, body: { versionIds, kind } }),
    );
  }
  return {
    approve: bindDecision("approved"),
    requestChanges: bindDecision("changes_requested"),
    addFile: () => uploadVersion(team.owner, { projectId, file }),
    addVersion: bindAction(assets, ({ id }) =>
      uploadVersion(team.owner, { projectId, assetId: id, file }),
    ),
    withdraw: bindAction(assets, ({ id }) => api.call("withdrawAsset", { params: { id }, query })),
    invite: bindAction(people, ({ email }) =>
      api.call("inviteReviewers", { params, body: { emails: [email] } }),
    ),
    remove: bindAction(reviewers, ({ id }) =>
      api.call("removeReviewer", { params: { id }, query, body: { reason: "Left" } }),
    ),
    move: bindAction(team.stages, ({ id }) =>
      api.call("updateProject", { params, body: { stageId: id } }),
    ),
  };
}

/** An oracle that shares no code with the status function: it replays the activity log. */
function isApprovedByLog(events: ActivityEvent[]) {
  const versionIdsByAsset = new Map();
  const reviewerIds = new Set();
  const invitedIds = new Set();
  let decisions = [];
  for (const { type, payload } of events) {
    if (type === "version.created") versionIdsByAsset.set(payload.assetId, payload.versionId);
    if (type === "asset.withdrawn") versionIdsByAsset.delete(payload.assetId);
    if (type === "project.reopened") decisions = [];
    if (type === "decision.created") decisions.push(payload);
    if (type === "reviewer.invited") invitedIds.add(payload.reviewerId);
    if (type === "reviewer.invited" || type === "decision.created")
      reviewerIds.add(payload.reviewerId);
    if (type === "reviewer.removed")
      [reviewerIds, invitedIds].forEach((ids) => ids.delete(payload.reviewerId));
  }

  const pairs = [...reviewerIds].flatMap((reviewerId) =>
    [...versionIdsByAsset.values()].map((versionId) => ({ reviewerId, versionId })),
  );
  function isSatisfied({ reviewerId, versionId }) {
    const isInvited = invitedIds.has(reviewerId);
    const kind = decisions
      .filter((decision) => decision.reviewerId === reviewerId && decision.versionId === versionId)
      .findLast((decision) => !isInvited || decision.confirmation !== "none")?.kind;
    return isInvited || invitedIds.size === 0 ? kind === "approved" : kind !== "changes_requested";
  }
  return pairs.length > 0 && pairs.every(isSatisfied);
}

function ignoreExpectedRefusal(error: unknown) {
  if (!(error instanceof ApiError && EXPECTED_REFUSAL_STATUSES.has(error.status))) throw error;
}

test("concurrent changes never approve a project without every standing approval", async () => {
  let approvedStateCount = 0;

  async function runBatch(review, batch) {
    const actions = await loadActions(review);
    await Promise.all(
      batch.map(({ type, index }) =>
        Promise.resolve(actions[type](index)).catch(ignoreExpectedRefusal),
      ),
    );

    const events = (
      await api.listAll("listActivity", { params: { id: review.projectId } })
    ).toReversed();
    const { status, stage } = await getProjectState(team, review.projectId);
    const unfoundedApprovals = events.filter(
      ({ type }, index) => type === "project.approved" && !isApprovedByLog(events.slice(0, index)),
    );
    expect(unfoundedApprovals).toEqual([]);
    expect(status === "approved").toBe(isApprovedByLog(events));
    if (status !== "approved") return;
    expect(stage).toBe("Approved");
    approvedStateCount += 1;
  }

  const batchArbitrary = fc.array(actionArbitrary, { minLength: 2, maxLength: 5 });
  await fc.assert(
    fc.asyncProperty(fc.array(batchArbitrary, { minLength: 6, maxLength: 10 }), async (batches) => {
      const review = await createReview();
      for (const batch of batches) await runBatch(review, batch);
    }),
    { numRuns: 15, endOnFailure: true },
  );
  // Guards against a generator that never reaches the state under test.
  expect(approvedStateCount).toBeGreaterThan(5);
}, 180_000);

import { describe, expect, test } from "vitest";
import { createProof, uploadVersion } from "../../../../dev/scenario/proofs.ts";
import { inviteReviewer } from "../../../../dev/scenario/reviewers.ts";
import { createTeam } from "../../../../dev/scenario/team.ts";
import { listEvents } from "../../../../test/support/projects.ts";
import {
  approveVersion,
  getProjectState,
  requestChanges,
} from "../../../../test/support/reviews.ts";
import { setUpTestServer } from "../../../../test/support/test-server.ts";

const APPROVED = { status: "approved", stage: "Approved" };

const server = await setUpTestServer();

/** A project in Client Feedback with one file and one invited reviewer. */
async function createReview() {
  const team = await createTeam(server);
  const { api } = team.owner;
  const { project, version } = await createProof(team);
  const params = { id: project.id };

  function moveCard(stageName: string) {
    const stageId = team.stages.find(({ name }) => name === stageName)!.id;
    return api.call("updateProject", { params, body: { stageId } });
  }
  async function listEventsOfType(type: string) {
    return (await listEvents(api, project.id)).filter((event) => event.type === type);
  }

  await moveCard("Client Feedback");
  const reviewer = await inviteReviewer(team, project.id);
  const getState = () => getProjectState(team, project.id);
  return { team, api, params, version, reviewer, moveCard, listEventsOfType, getState };
}

async function createApprovedReview() {
  const review = await createReview();
  return { ...review, decision: await approveVersion(review.reviewer, review.version) };
}

test("the last required approval moves the card to the final stage", async () => {
  const { team, params, version, reviewer, getState } = await createReview();
  const secondReviewer = await inviteReviewer(team, params.id);

  await approveVersion(reviewer, version);
  expect(await getState()).toEqual({ status: "active", stage: "Client Feedback" });
  await approveVersion(secondReviewer, version);
  expect(await getState()).toEqual(APPROVED);
});

test("the approval event names the exact versions and decisions", async () => {
  const { version, decision, listEventsOfType } = await createApprovedReview();
  expect(await listEventsOfType("project.approved")).toMatchObject([
    {
      payload: {
        versions: [{ versionId: version.id, sha256: version.sha256 }],
        decisionIds: [decision.id],
      },
    },
  ]);
});

test("moving a card into the final stage approves nothing", async () => {
  const { moveCard, getState } = await createReview();
  await moveCard("Approved");
  expect(await getState()).toEqual({ status: "active", stage: "Approved" });
});

test("a new version outdates the decisions on that file alone", async () => {
  const { team, api, params, version, reviewer } = await createApprovedReview();
  await approveVersion(reviewer, await uploadVersion(team.owner, { projectId: params.id }));
  await uploadVersion(team.owner, version);

  expect(await api.listAll("listAssets", { params })).toMatchObject([
    { status: "active" },
    { status: "approved" },
  ]);
  expect(await api.listAll("listDecisions", { params })).toMatchObject([
    { outdatedReason: "version_replaced" },
    { outdatedReason: null },
  ]);
});

describe("an approved project", () => {
  test("returns to the stage it came from on a new version", async () => {
    const { team, version, getState, listEventsOfType } = await createApprovedReview();
    await uploadVersion(team.owner, version);

    expect(await getState()).toEqual({ status: "active", stage: "Client Feedback" });
    expect(await listEventsOfType("project.approval_lost")).toHaveLength(1);
  });

  test("returns to the first stage when the one it came from was deleted", async () => {
    const { team, api, version, reviewer, getState } = await createApprovedReview();
    await api.call("deleteStage", { params: { id: team.stages[2].id } });
    await requestChanges(reviewer, version);
    expect(await getState()).toEqual({ status: "changes_requested", stage: "Initiated" });
  });

  test("stops being approved when another reviewer is invited", async () => {
    const { team, params, getState } = await createApprovedReview();
    await inviteReviewer(team, params.id);
    expect(await getState()).toEqual({ status: "active", stage: "Client Feedback" });
  });

  test("is reopened in the stage that its card is moved to", async () => {
    const { api, params, moveCard, getState } = await createApprovedReview();
    await moveCard("Under Review");

    expect(await getState()).toEqual({ status: "active", stage: "Under Review" });
    expect(await api.listAll("listDecisions", { params })).toMatchObject([
      { outdatedReason: "project_reopened" },
    ]);
  });

  test("can be approved again after it was reopened", async () => {
    const { version, reviewer, moveCard, getState } = await createApprovedReview();
    await moveCard("Under Review");
    await approveVersion(reviewer, version);
    expect(await getState()).toEqual(APPROVED);
  });

  test("is not announced as approved again when it is restored", async () => {
    const { api, params, getState, listEventsOfType } = await createApprovedReview();
    await api.call("archiveProject", { params });
    await api.call("restoreProject", { params });

    expect(await getState()).toEqual(APPROVED);
    expect(await listEventsOfType("project.approved")).toHaveLength(1);
  });
});

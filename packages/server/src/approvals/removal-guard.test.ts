import { describe, expect, test } from "vitest";
import { createProof, uploadVersion } from "../../../../dev/scenario/proofs.ts";
import { inviteReviewer } from "../../../../dev/scenario/reviewers.ts";
import { createTeam } from "../../../../dev/scenario/team.ts";
import { waitUntil } from "../../../../dev/scenario/wait-until.ts";
import {
  approveVersion,
  getProjectState,
  listReviewers,
} from "../../../../test/support/reviews.ts";
import { setUpTestServer } from "../../../../test/support/test-server.ts";

const server = await setUpTestServer();
const { database } = server.services;
const team = await createTeam(server);
const { api } = team.owner;

async function addSilentReviewer(projectId: string) {
  const { email } = await inviteReviewer(team, projectId);
  const { id } = (await listReviewers(team, projectId)).find((each) => each.email === email)!;
  return (query = {}) =>
    api.call("removeReviewer", { params: { id }, query, body: { reason: "On leave" } });
}

async function addUndecidedFile(projectId: string) {
  const { assetId } = await uploadVersion(team.owner, { projectId });
  return (query = {}) => api.call("withdrawAsset", { params: { id: assetId }, query });
}

function waitForBlockedRequests(count: number) {
  return waitUntil(`${count} requests to wait for the project's lock`, async () => {
    const { rowCount } = await database.raw(
      `select from pg_stat_activity
       where datname = current_database() and wait_event_type = 'Lock' and query like '%member_role%'`,
    );
    return rowCount === count;
  });
}

describe.each([
  ["removing the last silent reviewer", addSilentReviewer],
  ["withdrawing the last undecided file", addUndecidedFile],
])("%s", (_action, addRemovable) => {
  async function createReview() {
    const { project, version } = await createProof(team);
    const reviewer = await inviteReviewer(team, project.id);
    const remove = await addRemovable(project.id);
    return { projectId: project.id, remove, approve: () => approveVersion(reviewer, version) };
  }

  test("approves the project when allowApproval is set", async () => {
    const { projectId, remove, approve } = await createReview();
    await approve();

    await remove({ allowApproval: "true" });

    expect(await getProjectState(team, projectId)).toEqual({
      status: "approved",
      stage: "Approved",
    });
  });

  test("is refused otherwise, even if the other approval commits while it waits", async () => {
    const { projectId, remove, approve } = await createReview();
    const lock = await database.transaction();
    await lock("projects").where({ id: projectId }).forNoKeyUpdate();
    const approval = approve();
    await waitForBlockedRequests(1);
    const removal = remove().catch((error) => error);
    await waitForBlockedRequests(2);

    await Promise.all([lock.commit(), approval]);

    expect(await removal).toMatchObject({ status: 409, code: "would_approve" });
    expect((await getProjectState(team, projectId)).status).toBe("active");
  });
});

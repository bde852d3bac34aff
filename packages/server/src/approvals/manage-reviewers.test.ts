import { expect, test } from "vitest";
import { createProof } from "../../../../dev/scenario/proofs.ts";
import { enterAsGuest, inviteReviewer } from "../../../../dev/scenario/reviewers.ts";
import { createTeam } from "../../../../dev/scenario/team.ts";
import { listEvents } from "../../../../test/support/projects.ts";
import {
  approveVersion,
  getProjectState,
  listReviewers,
} from "../../../../test/support/reviews.ts";
import { setUpTestServer } from "../../../../test/support/test-server.ts";

const REASON = "On leave until March";

const server = await setUpTestServer();
const team = await createTeam(server);

async function removeReviewer(projectId: string, { email }: { email: string }) {
  const { id } = (await listReviewers(team, projectId)).find((each) => each.email === email)!;
  await team.owner.api.call("removeReviewer", {
    params: { id },
    query: { allowApproval: "true" },
    body: { reason: REASON },
  });
}

test("removing a silent reviewer approves the project and logs the reason", async () => {
  const { project, version } = await createProof(team);
  const silentReviewer = await inviteReviewer(team, project.id, { name: "Sid Lent" });
  await approveVersion(await inviteReviewer(team, project.id), version);
  await removeReviewer(project.id, silentReviewer);

  expect(await getProjectState(team, project.id)).toEqual({
    status: "approved",
    stage: "Approved",
  });
  const events = await listEvents(team.owner.api, project.id);
  expect(events.find(({ type }) => type === "reviewer.removed")?.payload).toMatchObject({
    reviewerName: "Sid Lent",
    reason: REASON,
  });
});

test.each([
  ["personal", inviteReviewer],
  ["shared", enterAsGuest],
])("removal ends the calls and media of a reviewer with a %s link", async (_kind, enter) => {
  const { project, version } = await createProof(team);
  const reviewer = await enter(team, project.id);
  await approveVersion(reviewer, version);
  const page = await reviewer.api.call("getPage", { params: { id: version.id, page: 1 } });
  await removeReviewer(project.id, reviewer);

  await expect(approveVersion(reviewer, version)).rejects.toMatchObject({ status: 410 });
  expect((await fetch(page.previewUrl)).status).toBe(410);
});

test("inviting a removed reviewer again revives neither their approval nor their link", async () => {
  const { project, version } = await createProof(team);
  const reviewer = await inviteReviewer(team, project.id);
  await approveVersion(reviewer, version);
  await removeReviewer(project.id, reviewer);
  await server.waitForJobs();
  await inviteReviewer(team, project.id, { email: reviewer.email });

  expect(await getProjectState(team, project.id)).toMatchObject({ status: "active" });
  await expect(approveVersion(reviewer, version)).rejects.toMatchObject({ status: 410 });
});

test("a guest cannot list the reviewers", async () => {
  const { project } = await createProof(team);
  const reviewer = await inviteReviewer(team, project.id);
  const request = reviewer.api.listAll("listReviewers", { params: { id: project.id } });
  await expect(request).rejects.toMatchObject({ status: 403 });
});

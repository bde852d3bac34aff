import { expect, test } from "vitest";
import { createProof } from "../../../../dev/scenario/proofs.ts";
import { enterAsGuest, inviteReviewer } from "../../../../dev/scenario/reviewers.ts";
import { createTeam } from "../../../../dev/scenario/team.ts";
import { addMark } from "../../../../test/support/feedback.ts";
import { setUpTestServer } from "../../../../test/support/test-server.ts";

const server = await setUpTestServer();

test("only a guest whose address is unproven is marked as unconfirmed", async () => {
  const team = await createTeam(server);
  const { project, version } = await createProof(team);
  const reviewer = await inviteReviewer(team, project.id, { name: "Rita Reviewer" });
  const guest = await enterAsGuest(team, project.id, { name: "Gail Guest" });
  for (const author of [team.owner, reviewer, guest]) await addMark(author, version.id);

  const events = await team.owner.api.listAll("listActivity", { params: { id: project.id } });

  expect(events.filter(({ type }) => type === "annotation.created")).toMatchObject([
    { actor: "Gail Guest", isActorUnconfirmed: true },
    { actor: "Rita Reviewer", isActorUnconfirmed: false },
    { actor: "Alex Moreau", isActorUnconfirmed: false },
  ]);
});
